sections:
  - id: lists
    title: List comprehensions
    setupCode: a = [1, 2, 3, 4]
    rows:
      - id: transform
        code: '[n * 2 for n in a]'
        value: '[2, 4, 6, 8]'
        explanation: A list comprehension builds a new list, with one result for each item.
        lessonId: list-comprehensions
      - id: from-range
        code: '[n ** 2 for n in range(5)]'
        value: '[0, 1, 4, 9, 16]'
        explanation: Makes a list of square numbers, like a `for` loop on one line.
        lessonId: list-comprehensions
      - id: condition
        code: '[n for n in a if n % 2 == 0]'
        value: '[2, 4]'
        explanation: An `if` at the end filters the list. This keeps the even numbers.
        lessonId: list-comprehensions
      - id: choose-value
        code: '[n if n > 2 else 0 for n in a]'
        value: '[0, 0, 3, 4]'
        explanation: A conditional expression chooses a value for every item, and goes before the `for`.
        lessonId: list-comprehensions
      - id: flatten
        code: |
          rows = [[1, 2], [3, 4]]
          [n for row in rows for n in row]
        value: '[1, 2, 3, 4]'
        explanation: Flattens a list of lists. Write the outer loop first.
        lessonId: list-comprehensions
      - id: grid
        code: '[[0] * 3 for _ in range(2)]'
        value: '[[0, 0, 0], [0, 0, 0]]'
        explanation: Builds a 2D list, or grid, in which each row is a separate list.
        lessonId: list-comprehensions
    traps:
      - text: An `if` at the end can't have an `else`. `[n for n in a if n > 2 else 0]` is a `SyntaxError`.
        proof:
          code: '[n for n in a if n > 2 else 0]'
          error: 'SyntaxError: invalid syntax'
      - text: The loop variable exists only inside the comprehension. Using it afterwards is a `NameError`.
        proof:
          code: |
            [n for n in a]
            print(n)
          error: "NameError: name 'n' is not defined"

  - id: dictionaries-and-sets
    title: Dicts and sets
    setupCode: 'd = {"tea": 2, "soup": 5}'
    rows:
      - id: dict-comprehension
        code: '{word: len(word) for word in d}'
        value: "{'tea': 3, 'soup': 4}"
        explanation: A dict comprehension builds a dictionary, with a key and a value for each item.
        lessonId: dict-and-set-comprehensions
      - id: change-values
        code: '{k: v + 1 for k, v in d.items()}'
        value: "{'tea': 3, 'soup': 6}"
        explanation: Makes a new dictionary with every value changed.
        lessonId: dict-and-set-comprehensions
      - id: filter-dictionary
        code: |
          cheap = {
              k: v for k, v in d.items()
              if v < 3
          }
        variables: { cheap: "{'tea': 2}" }
        explanation: Filters a dictionary, keeping the pairs that pass the test.
        lessonId: dict-and-set-comprehensions
      - id: invert
        code: '{v: k for k, v in d.items()}'
        value: "{2: 'tea', 5: 'soup'}"
        explanation: 'Inverts a dictionary: swaps its keys and values.'
        lessonId: dict-and-set-comprehensions
      - id: set-comprehension
        code: '{abs(n) for n in [-1, 1, 2]}'
        value: '{1, 2}'
        explanation: With no colon, it's a set comprehension, which keeps only the unique results.
        lessonId: dict-and-set-comprehensions
    traps:
      - text: 'A repeated key keeps only its last value. Inverting `{"Jo": 1, "Al": 1}` gives `{1: "Al"}`, and Jo is lost.'
        proof:
          code: '{v: k for k, v in {"Jo": 1, "Al": 1}.items()}'
          value: "{1: 'Al'}"
      - text: Looping over `d` gives only its keys. For `k, v`, you need `d.items()`.
        proof:
          code: '{k: v for k, v in d}'
          error: 'ValueError: too many values to unpack (expected 2)'

  - id: lambda
    title: Functions as values
    rows:
      - id: alias
        code: |
          measure_size = len
          measure_size("tea")
        value: '3'
        explanation: Without parentheses, a function is a value that you can assign to another name.
        lessonId: functions-as-values
      - id: lambda
        code: '(lambda a, b: a + b)(2, 3)'
        value: '5'
        explanation: 'A lambda is a small anonymous function: parameters, a colon and the expression to return.'
        lessonId: lambda-and-sort-keys
      - id: callback
        code: |
          def apply_offer(offer, price):
              return offer(price)

          apply_offer(lambda p: p - 3, 10)
        value: '7'
        explanation: A higher-order function takes another function, the callback, as an argument.
        lessonId: functions-as-values
      - id: dispatch-table
        code: |
          jobs = {"best": max, "all": sum}
          jobs["best"]([7, 12, 9])
        value: '12'
        explanation: A dispatch table is a dictionary of functions. Look one up, then call it.
        lessonId: functions-as-values
    traps:
      - text: 'Pass the function itself, without parentheses: `key=len`. Writing `key=len()` calls it too soon.'
        proof:
          code: sorted(["tea"], key=len())
          error: 'TypeError: len() takes exactly one argument (0 given)'
      - text: 'A lambda holds one expression and no statements. `lambda n: return n` is a `SyntaxError`.'
        proof:
          code: 'lambda n: return n'
          error: 'SyntaxError: invalid syntax'

  - id: sort-keys
    title: Sort keys
    setupCode: a = ["Rye", "bath", "Ely"]
    rows:
      - id: sort-by-length
        code: sorted(a, key=len)
        value: "['Rye', 'Ely', 'bath']"
        explanation: Sorts by length. Items with equal keys stay in their original order.
        lessonId: lambda-and-sort-keys
      - id: ignore-case
        code: sorted(a, key=str.lower)
        value: "['bath', 'Ely', 'Rye']"
        explanation: Sorts alphabetically, ignoring capitals.
        lessonId: lambda-and-sort-keys
      - id: sort-tuples
        code: |
          trips = [("air", 9), ("bus", 2)]
          trips.sort(key=lambda t: t[1])
        variables: { trips: "[('bus', 2), ('air', 9)]" }
        explanation: Sorts a list of tuples by the second item. For a list of dictionaries, use `t["price"]`.
        lessonId: lambda-and-sort-keys
      - id: several-keys
        code: |
          a.sort(
              key=lambda s: (-len(s), s)
          )
        variables: { a: "['bath', 'Ely', 'Rye']" }
        changes: [a]
        explanation: 'A tuple sorts by multiple keys: here longest first, then alphabetically.'
        lessonId: lambda-and-sort-keys
      - id: longest
        code: max(a, key=len)
        value: "'bath'"
        explanation: Finds the longest word. `min` takes a key too.
        lessonId: lambda-and-sort-keys
    traps:
      - text: With a tuple as the key, `reverse=True` reverses every rule. To reverse only a number, put a minus sign before it.
        proof:
          code: 'sorted(a, key=lambda s: (len(s), s), reverse=True)'
          value: "['bath', 'Rye', 'Ely']"

  - id: map-and-filter
    title: map, filter, any
    setupCode: a = [18, 25, 9]
    rows:
      - id: map
        code: list(map(int, ["4", "12"]))
        value: '[4, 12]'
        explanation: '`map` applies a function to every item. This converts a list of strings to integers.'
        lessonId: map-filter-any-all
      - id: filter
        code: 'list(filter(lambda n: n > 9, a))'
        value: '[18, 25]'
        explanation: '`filter` keeps the items for which the function returns a truthy value.'
        lessonId: map-filter-any-all
      - id: any
        code: any(n > 20 for n in a)
        value: 'True'
        explanation: Checks whether at least one item passes the test.
        lessonId: map-filter-any-all
      - id: all
        code: all(n > 20 for n in a)
        value: 'False'
        explanation: Checks whether every item passes the test.
        lessonId: map-filter-any-all
      - id: generator-expression
        code: sum(n * 2 for n in a)
        value: '104'
        explanation: A generator expression supplies its results one at a time, without building a list.
        lessonId: map-filter-any-all
      - id: count-matches
        code: sum(n > 10 for n in a)
        value: '2'
        explanation: Counts the items that meet a condition, because `True` counts as 1.
        lessonId: map-filter-any-all
      - id: join-numbers
        code: '", ".join(map(str, a))'
        value: "'18, 25, 9'"
        explanation: Joins a list of numbers into one string.
        lessonId: map-filter-any-all
    traps:
      - text: '`map`, `filter` and generator expressions can be read only once. To see the items, or use them twice, store them with `list`.'
        proof:
          code: |
            texts = map(str, a)
            list(texts)
            list(texts)
          value: '[]'
      - text: With no items, `any` gives `False`, but `all` gives `True`, because nothing failed the test.
        proof:
          code: print(any([]), all([]))
          output: False True
