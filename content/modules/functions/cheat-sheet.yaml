sections:
  - id: define
    title: Define and return
    rows:
      - id: def
        code: |
          def ring_bell():
              print("Ding dong")

          ring_bell()
        output: Ding dong
        explanation: '`def` defines a function. Its body runs only when you call it, with parentheses.'
        lessonId: defining-functions
      - id: parameter
        code: |
          def greet_guest(name):
              print("Hello,", name)

          greet_guest("Amara")
        output: Hello, Amara
        explanation: The parameter `name` refers to the argument that the call passes in.
        lessonId: parameters-and-return
      - id: return
        code: |
          def split_bill(total, people):
              return total / people

          split_bill(60, 4)
        value: '15.0'
        explanation: '`return` gives a value back to the caller.'
        lessonId: parameters-and-return
      - id: early-return
        code: |
          def get_fare(age):
              if age < 5:
                  return 0
              return 4

          get_fare(3)
        value: '0'
        explanation: "`return` exits the function at once, so the lines after it don't run."
        lessonId: parameters-and-return
      - id: return-several
        code: |
          def get_limits(a):
              return min(a), max(a)

          low, high = get_limits([4, 9])
        variables: { low: '4', high: '9' }
        explanation: To return multiple values, return a tuple and unpack it.
        lessonId: parameters-and-return
      - id: no-return
        code: |
          def show_tip(bill):
              print(bill / 10)

          tip = show_tip(40)
        output: '4.0'
        variables: { tip: None }
        explanation: Printing isn't returning. A function without a `return` gives back `None`.
        lessonId: parameters-and-return
      - id: docstring
        code: |
          def get_tip(bill):
              """Return 10% of bill."""
              return bill / 10

          get_tip.__doc__
        value: "'Return 10% of bill.'"
        explanation: A docstring, first in the body, says what a function does.
        lessonId: parameters-and-return
      - id: help
        code: |
          def get_tip(bill):
              """Return 10% of bill."""
              return bill / 10

          help(get_tip)
        output: |
          Help on function get_tip in module __main__:

          get_tip(bill)
              Return 10% of bill.
        explanation: '`help` shows the parameters and docstring of any function, including a built-in one.'
        lessonId: finding-things-out
    traps:
      - text: A function's name alone doesn't call it. `ring_bell` does nothing, and gives no error. Write `ring_bell()`.
        proof:
          code: |
            def ring_bell():
                print("Ding dong")

            ring_bell
            print("End")
          output: End
      - text: A `def` must run before the first call, or you get a `NameError`. Put your definitions at the top.
        proof:
          code: |
            ring_bell()

            def ring_bell():
                pass
          error: "NameError: name 'ring_bell' is not defined"

  - id: arguments
    title: Arguments
    setupCode: |
      def brew_tea(kind, sugars=0):
          print(kind, sugars)
    rows:
      - id: positional
        code: brew_tea("mint", 2)
        output: mint 2
        explanation: Positional arguments fill the parameters in order.
        lessonId: default-and-keyword-arguments
      - id: default
        code: brew_tea("mint")
        output: mint 0
        explanation: A parameter with a default value is optional.
        lessonId: default-and-keyword-arguments
      - id: keyword
        code: brew_tea(sugars=1, kind="chai")
        output: chai 1
        explanation: Keyword arguments name their parameters, so they can come in any order.
        lessonId: default-and-keyword-arguments
      - id: missing-argument
        code: brew_tea(sugars=1)
        error: "TypeError: brew_tea() missing 1 required positional argument: 'kind'"
        explanation: A parameter without a default is required.
        lessonId: default-and-keyword-arguments
      - id: repeated-argument
        code: brew_tea("mint", kind="chai")
        error: "TypeError: brew_tea() got multiple values for argument 'kind'"
        explanation: Each parameter takes one value. Here `kind` gets one by position and another by name.
        lessonId: default-and-keyword-arguments
    traps:
      - text: In a call, positional arguments go first. `brew_tea(sugars=1, "mint")` is a `SyntaxError`.
        proof:
          code: brew_tea(sugars=1, "mint")
          error: 'SyntaxError: positional argument follows keyword argument'
      - text: In a definition, required parameters go first. `def brew_tea(sugars=0, kind):` is a `SyntaxError`.
        proof:
          code: |
            def brew_tea(sugars=0, kind):
                pass
          error: 'SyntaxError: parameter without a default follows parameter with a default'

  - id: args-and-kwargs
    title: '*args and **kwargs'
    rows:
      - id: args
        code: |
          def show_order(*args):
              print(args)

          show_order("ham", "leek")
        output: ('ham', 'leek')
        explanation: '`*args` accepts any number of positional arguments, and packs them into a tuple.'
        lessonId: args-and-kwargs
      - id: kwargs
        code: |
          def show_order(**kwargs):
              print(kwargs)

          show_order(size=9, hot=True)
        output: "{'size': 9, 'hot': True}"
        explanation: '`**kwargs` packs any extra keyword arguments into a dictionary.'
        lessonId: args-and-kwargs
      - id: unpack-list
        code: |
          date = [25, 12, 2030]
          print(*date, sep="/")
        output: 25/12/2030
        explanation: In a call, `*` unpacks a list into separate arguments.
        lessonId: args-and-kwargs
      - id: unpack-dictionary
        code: |
          options = {"sep": ":"}
          print(9, 45, **options)
        output: 9:45
        explanation: In a call, `**` unpacks a dictionary into keyword arguments.
        lessonId: args-and-kwargs
      - id: keyword-only
        code: |
          def make_pie(size, *, hot):
              print(size, hot)

          make_pie(9, hot=True)
        output: 9 True
        explanation: 'Parameters after a `*` are keyword-only: the call must name them.'
        lessonId: args-and-kwargs
    traps:
      - text: A list is one argument, however long it is. Without a star in the call, `args` is a tuple with your list inside it.
        proof:
          code: |
            def get_args(*args):
                return args

            get_args([4, 3])
          value: ([4, 3],)

  - id: scope
    title: Scope
    setupCode: score = 50
    rows:
      - id: read-global
        code: |
          def show_score():
              print(score)

          show_score()
        output: '50'
        explanation: A function can read a global variable.
        lessonId: scope
      - id: shadow
        code: |
          def reset_score():
              score = 0

          reset_score()
        variables: { score: '50' }
        explanation: Assigning in a function makes a local variable. It shadows the global one, which doesn't change.
        lessonId: scope
      - id: local
        code: |
          def set_bonus():
              bonus = 10

          set_bonus()
          print(bonus)
        error: "NameError: name 'bonus' is not defined"
        explanation: A local variable exists only inside its function. Return its value to use it outside.
        lessonId: scope
      - id: global
        code: |
          def add_bonus():
              global score
              score += 10

          add_bonus()
        variables: { score: '60' }
        explanation: '`global` lets a function change a global variable. A parameter and a `return` are usually clearer.'
        lessonId: scope
    traps:
      - text: Without `global`, `score += 10` in a function is an `UnboundLocalError`. Assigning to a name makes it local in the whole body.
        proof:
          code: |
            def add_bonus():
                score += 10

            add_bonus()
          error: "UnboundLocalError: cannot access local variable 'score' where it is not associated with a value"

  - id: mutable-arguments
    title: Passing a list
    setupCode: a = ["map"]
    rows:
      - id: mutate
        code: |
          def add_hat(bag):
              bag.append("hat")

          add_hat(a)
        variables: { a: "['map', 'hat']" }
        changes: [a]
        explanation: A function receives the caller's own list, not a copy, so the caller sees the change.
        lessonId: passing-mutable-objects
      - id: rebind
        code: |
          def empty_bag(bag):
              bag = []

          empty_bag(a)
        variables: { a: "['map']" }
        explanation: Assigning to a parameter moves only the local name. `bag.clear()` would empty the caller's list.
        lessonId: passing-mutable-objects
      - id: return-new-list
        code: |
          def add_hat(bag):
              return bag + ["hat"]

          add_hat(a)
        value: "['map', 'hat']"
        variables: { a: "['map']" }
        explanation: To keep the original unchanged, return a new list.
        lessonId: passing-mutable-objects
      - id: none-default
        code: |
          def pack_bag(item, bag=None):
              if bag is None:
                  bag = []
              bag.append(item)
              return bag

          pack_bag("hat")
          pack_bag("pen")
        value: "['pen']"
        explanation: Use `None` in place of a mutable default argument, so each call makes its own list.
        lessonId: passing-mutable-objects
    traps:
      - text: A default is created once, when the `def` runs. With `bag=[]`, every call that uses the default shares one list.
        proof:
          code: |
            def pack_bag(item, bag=[]):
                bag.append(item)
                return bag

            pack_bag("hat")
            pack_bag("pen")
          value: "['hat', 'pen']"
