- id: function-definition
  term: Function definition
  definition: A `def` statement. It stores an indented block, the body, under a name. The body runs only when the function is called.
  lessonId: defining-functions
  aliases: [def, define, function body, subroutine, procedure, func]
  code: |
    def ring_bell():
        print("Ding")


    ring_bell()
  expectedOutput: Ding
- id: frame
  term: Frame
  definition: The interpreter's record of one call. It holds the call's local names and where to go back to, and is discarded when the call returns.
  lessonId: defining-functions
  aliases: [stack frame, call frame, activation record]
- id: parameter
  term: Parameter
  definition: A name between the parentheses of a function definition. During a call, it refers to the argument that the caller supplied.
  lessonId: parameters-and-return
  aliases: [param, formal parameter]
- id: return-value
  term: Return value
  definition: The object that a call gives back with `return`. A function that ends without a `return` gives back `None`.
  lessonId: parameters-and-return
  aliases: [return, result, void]
  code: |
    def halve_bill(bill):
        return bill / 2


    print(halve_bill(30) + 1)
  expectedOutput: '16.0'
- id: docstring
  term: Docstring
  definition: A string placed first in a function's body, usually in triple quotation marks, that says what the function does.
  lessonId: parameters-and-return
  aliases: ['"""', documentation string, doc comment, javadoc]
- id: default-value
  term: Default value
  definition: The value that a parameter takes when a call leaves its argument out. It is created once, when the `def` runs.
  lessonId: default-and-keyword-arguments
  aliases: [default argument, default parameter, optional parameter]
  code: |
    def pour_tea(cups=1):
        print(cups)


    pour_tea()
  expectedOutput: '1'
- id: positional-argument
  term: Positional argument
  definition: An argument that is matched to a parameter by its position in the call. Positional arguments come before keyword arguments.
  lessonId: default-and-keyword-arguments
  aliases: [argument order, unnamed argument]
- id: args
  term: '*args'
  definition: A parameter with one star, which packs the leftover positional arguments into a tuple. In a call, one star unpacks a collection into separate arguments.
  lessonId: args-and-kwargs
  aliases: ['*', args, varargs, variadic, rest parameter, spread, splat]
  code: |
    def show_order(*args):
        print(args)


    show_order("tea", "bun")
  expectedOutput: ('tea', 'bun')
- id: kwargs
  term: '**kwargs'
  definition: A parameter with two stars, which packs the leftover keyword arguments into a dictionary. In a call, two stars unpack a dictionary into keyword arguments.
  lessonId: args-and-kwargs
  aliases: ['**', '**kwargs', kwargs, double star, double splat, options object]
  code: |
    def show_options(**kwargs):
        print(kwargs)


    show_options(sugars=2)
  expectedOutput: "{'sugars': 2}"
- id: scope
  term: Scope
  definition: The part of a program where a name can be used. Parameters and names assigned in a function are local to one call. Python looks for a name from the innermost scope outwards.
  lessonId: scope
  aliases: [local variable, shadowing, LEGB, UnboundLocalError, visibility]
- id: global-variable
  term: Global variable
  definition: A name assigned outside every function. Any function can read it, but must list it in a `global` statement to assign to it.
  lessonId: scope
  aliases: [global, module-level variable]
  code: |
    def count_visit():
        global visits
        visits += 1


    visits = 0
    count_visit()
    print(visits)
  expectedOutput: '1'
- id: side-effect
  term: Side effect
  definition: Anything lasting that a call does besides returning a value, such as mutating a list that was passed to it.
  lessonId: passing-mutable-objects
  aliases: [pass by reference, pass by value, call by sharing, mutable argument]
  code: |
    def add_milk(items):
        items.append("milk")


    basket = ["tea"]
    add_milk(basket)
    print(basket)
  expectedOutput: "['tea', 'milk']"
- id: namespace
  term: Namespace
  definition: A table that links names to objects. Each call has a local one, each module has a global one, and the built-in one holds names such as `print`.
  lessonId: scope
  aliases: [symbol table, name lookup, globals, locals]
- id: constant
  term: Constant
  definition: A variable that you set once and never reassign. Its name is in capitals by convention, but Python does not stop you from changing it.
  lessonId: scope
  aliases: [const, final, UPPER_CASE]
  code: |
    FEE = 2
    print(10 + FEE)
  expectedOutput: '12'
- id: caller
  term: Caller
  definition: The code that makes a call. It supplies the arguments, waits while the body runs, and receives the return value.
  lessonId: parameters-and-return
  aliases: [calling code, call site]
