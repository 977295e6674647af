order: 6
title: Recursion and comprehensions
difficulty: intermediate
moduleIds:
  - recursion
  - comprehensions-and-lambdas
questions:
  - id: lengths-by-comprehension
    lessonId: list-comprehensions
    category: output
    stem: What is the result of running this program?
    code: |
      towns = ["Ely", "Bath", "Ayr"]
      sizes = [len(t) for t in towns]
      print(sizes, towns[0])
    optionFormat: code
    options:
      - '[3, 4] Ely'
      - '[3, 4] 3'
      - '[3, 4, 3] 3'
      - '[3, 4, 3] Ely'
    correctIndex: 3
    explanation: The comprehension makes one result for every item, repeats included. It builds a new list, so `towns[0]` is still `Ely` and has not become 3.
    proof:
      kind: output

  - id: role-of-the-base-case
    lessonId: thinking-recursively
    category: concept
    stem: What is the base case of a recursive function for?
    optionFormat: text
    options:
      - It makes the first call, which starts all the other calls
      - It answers the smallest problem with no further call
      - It resets the local variables between the calls
      - It combines the answers from all the smaller calls
    correctIndex: 1
    explanation: 'The base case is where the calls stop, because its answer is known outright. It is reached last rather than first: the first call comes from outside the function.'

  - id: write-a-lambda-key
    lessonId: lambda-and-sort-keys
    category: syntax
    stem: What goes in the gap to compare the seats by their letter, and print `7B`?
    code: |
      seats = ["2F", "7B", "4D"]
      print(min(seats, key=____))
    optionFormat: code
    options:
      - lambda(s) = s[-1]
      - lambda(s) = return s[-1]
      - 'lambda s: s[-1]'
      - 'lambda s: return s[-1]'
    correctIndex: 2
    explanation: A lambda is its parameters, a colon and one expression, whose value is returned automatically. `return` is a statement, so it cannot appear in a lambda.
    proof:
      kind: completion
      expectedOutput: 7B

  - id: filter-goes-after-the-for
    lessonId: list-comprehensions
    category: syntax
    stem: Which comprehension leaves out the dry days, to print `[4, 7]`?
    code: |
      rain = [0, 4, 0, 7]
      print(____)
    optionFormat: code
    options:
      - '[r for r in rain if r > 0]'
      - '[r if r > 0 for r in rain]'
      - '[r if r else 0 for r in rain]'
      - '[r for r in rain if r else 0]'
    correctIndex: 0
    explanation: A filter is an `if` at the end, with no `else`. Before the `for`, an `if` starts a conditional expression, which needs an `else` and keeps every item.
    proof:
      kind: completion
      expectedOutput: '[4, 7]'

  - id: sort-digit-strings-by-size
    lessonId: lambda-and-sort-keys
    category: output
    stem: What is the result of running this program?
    code: |
      buses = ["9", "10", "2"]
      print(sorted(buses, key=int))
    optionFormat: code
    options:
      - "['2', '9', '10']"
      - "['10', '2', '9']"
      - "[2, 9, 10]"
      - "[10, 2, 9]"
    correctIndex: 0
    explanation: The items are put in order of their keys, the numbers 2, 9 and 10. The keys are then thrown away, so you get the original strings and not `[2, 9, 10]`.
    proof:
      kind: output

  - id: put-function-in-dispatch-table
    lessonId: functions-as-values
    category: syntax
    stem: What goes in the gap so that this prints `Paused` once, with no error?
    code: |
      def pause_song():
          print("Paused")


      ____
    optionFormat: code
    options:
      - |-
        keys = {"p": pause_song()}
        keys("p")
      - |-
        keys = {"p": pause_song()}
        keys["p"]()
      - |-
        keys = {"p": pause_song}
        keys("p")
      - |-
        keys = {"p": pause_song}
        keys["p"]()
    correctIndex: 3
    explanation: Store the function without parentheses, then look it up and call it. `pause_song()` would run at once and store `None`, which cannot be called.
    proof:
      kind: completion
      expectedOutput: Paused

  - id: count-different-initials
    lessonId: dict-and-set-comprehensions
    category: output
    stem: What is the result of running this program?
    code: |
      names = ["Mia", "Tom", "Max", "Mia"]
      initials = {n[0] for n in names}
      print(len(initials))
    optionFormat: code
    options:
      - '3'
      - '2'
      - '4'
      - SyntaxError
    correctIndex: 1
    explanation: Braces with no colon make a set, and the results `M`, `T`, `M` and `M` merge into two. There are three different names, but it is the results that must be unique.
    proof:
      kind: output

  - id: recursive-weekly-distance
    lessonId: thinking-recursively
    category: output
    stem: What is the result of running this program?
    code: |
      def get_distance(week):
          if week == 1:
              return 3
          last = get_distance(week - 1)
          return last * 2 - 1


      print(get_distance(3))
    optionFormat: code
    options:
      - '5'
      - '17'
      - '3'
      - '9'
    correctIndex: 3
    explanation: The base case returns 3, the call for week 2 makes that 5, and the call for week 3 makes it 9. A `return` ends only its own call, so the 3 is not the final answer.
    proof:
      kind: output

  - id: function-safe-to-cache
    lessonId: memoisation
    category: concept
    stem: Which function is safe to decorate with `@cache`?
    optionFormat: text
    options:
      - One that asks the user to answer a given question
      - One that appends a given song to a global list
      - One that counts a given word's vowels
      - One that picks a random letter of a given word
    correctIndex: 2
    explanation: 'Counting vowels is pure: the same word always gives the same result, with no side effect. The random picker also takes only a word, but once cached it would repeat its first pick for ever.'

  - id: price-table-from-pairs
    lessonId: dict-and-set-comprehensions
    category: problem-solving
    stem: Which line builds a table of prices, so that this prints `4`?
    code: |
      rows = [("tea", 2), ("pie", 4)]
      ____
      print(menu["pie"])
    optionFormat: code
    options:
      - 'menu = {r[0]: r[1] for r in rows}'
      - menu = {(r[0], r[1]) for r in rows}
      - 'menu = [{r[0]: r[1]} for r in rows]'
      - 'menu = {r[1]: r[0] for r in rows}'
    correctIndex: 0
    explanation: 'A dict comprehension has `key: value` in braces, and the dish must be the key. Putting `{r[0]: r[1]}` inside square brackets makes a list of small dictionaries instead.'
    proof:
      kind: completion
      expectedOutput: '4'

  - id: every-row-has-a-free-seat
    lessonId: map-filter-any-all
    category: problem-solving
    stem: Each row is a list of booleans, with `True` for a free seat. Which expression says that every row has at least one free seat?
    optionFormat: code
    options:
      - any(all(row) for row in rows)
      - all(any(row) for row in rows)
      - all(all(row) for row in rows)
      - any(any(row) for row in rows)
    correctIndex: 1
    explanation: '`any(row)` asks whether one row has a free seat, and `all` requires that of every row. With the two swapped, you ask whether some row is completely free.'
    proof:
      kind: completion
      template: |
        for rows in [
            [[True, False], [False, True]],
            [[True, True], [False, False]],
            [[False], [False]],
        ]:
            print(____)
      expectedOutput: |-
        True
        False
        False

  - id: print-before-and-after-recursion
    lessonId: call-stack
    category: output
    stem: What is the result of running this program?
    code: |
      def echo_word(word):
          if word:
              print(word[0], end="")
              echo_word(word[1:])
              print(word[0], end="")


      echo_word("no")
    optionFormat: code
    options:
      - nono
      - IndexError
      - noon
      - nnoo
    correctIndex: 2
    explanation: The letters print in order as the stack grows. Each frame keeps its own `word` and the newest finishes first, so they print in reverse on the way back, not as `nono`.
    proof:
      kind: output

  - id: list-of-functions-in-order
    lessonId: functions-as-values
    category: logic
    stem: What is the result of running this program?
    code: |
      def add_fee(price):
          return price + 3


      def run_steps(steps, value):
          for step in steps:
              value = step(value)
          return value


      print(run_steps([abs, add_fee], -10))
    optionFormat: code
    options:
      - TypeError
      - '7'
      - '-7'
      - '13'
    correctIndex: 3
    explanation: 'The loop calls each function on the result of the last: `abs` gives 10, and `add_fee` gives 13. You would get 7 if `add_fee` ran first.'
    proof:
      kind: output

  - id: recursion-with-unchanged-list
    lessonId: call-stack
    category: logic
    stem: What is the result of running this program?
    code: |
      def count_stops(stops):
          if not stops:
              return 0
          return 1 + count_stops(stops[:1])


      print(count_stops(["Ely", "Diss"]))
    optionFormat: code
    options:
      - '0'
      - '2'
      - RecursionError
      - '1'
    correctIndex: 2
    explanation: '`stops[:1]` keeps the first item, so the list never becomes empty and the calls pile up to the limit. `stops[1:]` would drop that item, and give 2.'
    proof:
      kind: output

  - id: generator-expression-read-twice
    lessonId: map-filter-any-all
    category: logic
    stem: What is the result of running this program?
    code: |
      fares = [2, 5, 3]
      doubled = (f * 2 for f in fares)
      print(max(doubled), sum(doubled))
    optionFormat: code
    options:
      - 10 0
      - 10 6
      - 10 20
      - TypeError
    correctIndex: 0
    explanation: '`max` has to read every item, and a generator expression can be read only once, so `sum` finds nothing and gives 0. A list comprehension would give `10 20`.'
    proof:
      kind: output

  - id: deepest-stack-in-a-tree-walk
    lessonId: recursion-on-nested-data
    category: logic
    stem: At most, how many frames of `show_box` are on the call stack at the same time?
    code: |
      def show_box(box):
          for item in box:
              if isinstance(item, list):
                  show_box(item)
              else:
                  print(item)


      show_box([[1, 2], [3, [4, 5]], [6]])
    optionFormat: text
    options:
      - "6"
      - "3"
      - "5"
      - "4"
    correctIndex: 1
    explanation: The stack is tallest inside `[4, 5]`, with a frame for that list and for each of the two around it. There are five calls in all, but each frame is popped when its list is finished.

  - id: sort-by-points-then-name
    lessonId: lambda-and-sort-keys
    category: problem-solving
    stem: Which key puts the most points first, and players who are level in alphabetical order?
    code: |
      points = {"Cy": 5, "Bo": 8, "Al": 5}


      def get_rank(n):
          return ____


      print(sorted(points, key=get_rank))
    optionFormat: code
    options:
      - (n, points[n])
      - (points[n], n)
      - (-points[n], n)
      - (n, -points[n])
    correctIndex: 2
    explanation: A tuple compares its first item first, and the minus sign brings the highest score to the front. With `n` first, the names settle everything and the points are never used.
    proof:
      kind: completion
      expectedOutput: "['Bo', 'Al', 'Cy']"

  - id: search-nested-bags
    lessonId: recursion-on-nested-data
    category: problem-solving
    stem: What goes in the gap so that the function says whether `"key"` is anywhere in a bag, however deeply the lists are nested?
    code: |
      def has_key(bag):
          if not isinstance(bag, list):
              return bag == "key"
          return ____
    optionFormat: code
    options:
      - any(b == "key" for b in bag)
      - all(has_key(b) for b in bag)
      - any(has_key(b) for b in bag)
      - all(b == "key" for b in bag)
    correctIndex: 2
    explanation: Each child is searched by a recursive call, and one success is enough. Comparing each child with `"key"` looks only one level down, and never opens an inner list.
    proof:
      kind: completion
      template: |
        def has_key(bag):
            if not isinstance(bag, list):
                return bag == "key"
            return ____


        print(has_key(["pen", [["key"]]]))
        print(has_key(["pen", ["map"]]))
      expectedOutput: |-
        True
        False

  - id: body-runs-with-a-cache
    lessonId: memoisation
    category: logic
    stem: What is the result of running this program?
    code: |
      from functools import cache

      calls = []


      @cache
      def count_pairs(month):
          calls.append(month)
          if month < 2:
              return 1
          old = count_pairs(month - 1)
          new = count_pairs(month - 2)
          return old + new


      count_pairs(3)
      count_pairs(4)
      print(calls)
    optionFormat: code
    options:
      - '[3, 4]'
      - '[3, 2, 1, 0, 1, 4]'
      - '[3, 2, 1, 0, 4, 3, 2]'
      - '[3, 2, 1, 0, 4]'
    correctIndex: 3
    explanation: The body runs once for each different argument, so the call with 4 finds 3 and 2 already stored. Recursive calls go through the cache too, which is why 1 is not recorded a second time.
    proof:
      kind: output

  - id: any-leaves-rest-of-map
    lessonId: map-filter-any-all
    category: logic
    stem: What is the result of running this program?
    code: |
      labels = ["8", "30", "12", "25"]
      weights = map(int, labels)
      if any(w > 20 for w in weights):
          print(list(weights))
    optionFormat: code
    options:
      - '[8, 30, 12, 25]'
      - '[]'
      - '[30, 25]'
      - '[12, 25]'
    correctIndex: 3
    explanation: '`any` takes 8 and 30 from the iterator and stops, which leaves 12 and 25 for `list`. The list would be empty only if `any` read on after it knew the answer.'
    proof:
      kind: output
