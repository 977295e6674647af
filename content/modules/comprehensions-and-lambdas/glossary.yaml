- id: list-comprehension
  term: List comprehension
  definition: An expression in square brackets that builds a new list from the items of a collection. An `if` at the end leaves some items out.
  lessonId: list-comprehensions
  aliases: [listcomp, '[x for x in]', one-line loop]
  code: |
    print([g * 2 for g in [50, 125]])
  expectedOutput: '[100, 250]'
- id: dict-comprehension
  term: Dict comprehension
  definition: An expression in braces that builds a dictionary, working out a key and a value for each item. A repeated key keeps its last value.
  lessonId: dict-and-set-comprehensions
  aliases: [dictionary comprehension, '{k: v for}', invert a dictionary]
  code: |
    print({w: len(w) for w in ["tea"]})
  expectedOutput: "{'tea': 3}"
- id: set-comprehension
  term: Set comprehension
  definition: An expression in braces, with no colon, that builds a set of the different results.
  lessonId: dict-and-set-comprehensions
  aliases: ['{x for x in}', distinct]
  code: |
    votes = ["Tea", "tea"]
    print({v.lower() for v in votes})
  expectedOutput: "{'tea'}"
- id: function-object
  term: Function object
  definition: The value that `def` creates. A function's name without parentheses gives this object, which you can assign, store or pass on.
  lessonId: functions-as-values
  aliases: [first-class function, callable, function pointer, function reference, delegate]
  code: |
    measure = len
    print(measure("tea"))
  expectedOutput: '3'
- id: higher-order-function
  term: Higher-order function
  definition: A function that takes another function as an argument, or returns one. The function passed in is often called a callback.
  lessonId: functions-as-values
  aliases: [callback, function as argument]
- id: lambda
  term: lambda
  definition: An expression that creates a small function with no name. The function returns the value of the one expression after the colon.
  lessonId: lambda-and-sort-keys
  aliases: [anonymous function, arrow function, '=>', inline function]
  code: |
    trips = [("air", 90), ("bus", 12)]
    print(min(trips, key=lambda t: t[1]))
  expectedOutput: ('bus', 12)
- id: key-function
  term: Key function
  definition: A function given to `sorted`, `.sort()`, `min` or `max` as `key`. It takes an item and returns the value to compare that item by.
  lessonId: lambda-and-sort-keys
  aliases: [key=, sort key, sort by, order by, comparator]
  code: |
    print(max(["Rye", "Bath"], key=len))
  expectedOutput: Bath
- id: map-function
  term: map()
  definition: A built-in function that calls a function on each item and gives the results one at a time.
  lessonId: map-filter-any-all
  aliases: [transform, apply to each]
  code: |
    print(list(map(int, ["18", "25"])))
  expectedOutput: '[18, 25]'
- id: filter-function
  term: filter()
  definition: A built-in function that gives, one at a time, the items for which a function returns a truthy value.
  lessonId: map-filter-any-all
  aliases: [where, predicate]
  code: |
    print(list(filter(len, ["hi", ""])))
  expectedOutput: "['hi']"
- id: any-and-all
  term: any() and all()
  definition: '`any` returns `True` if at least one item is truthy, and `all` returns `True` if none is falsy. Each stops as soon as it knows the answer.'
  lessonId: map-filter-any-all
  aliases: [some, every, exists, for all]
  code: |
    bags = [18, 25]
    print(any(b > 20 for b in bags))
    print(all(b > 20 for b in bags))
  expectedOutput: |
    True
    False
- id: generator-expression
  term: Generator expression
  definition: A comprehension in parentheses. It works out each item only when asked, and can be read only once.
  lessonId: map-filter-any-all
  aliases: [genexpr, '(x for x in)', tuple comprehension, lazy comprehension]
  code: |
    print(sum(b * 2 for b in [18, 25]))
  expectedOutput: '86'
- id: dispatch-table
  term: Dispatch table
  definition: A dictionary whose values are functions. Looking up a key chooses which one to call, in place of a chain of `if` and `elif`.
  lessonId: functions-as-values
  aliases: [dictionary of functions, jump table]
  code: |
    commands = {"best": max}
    print(commands["best"]([7, 12]))
  expectedOutput: '12'
