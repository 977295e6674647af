order: 10
title: Final challenge
difficulty: expert
moduleIds:
  - getting-started
  - variables-and-data-types
  - numbers-and-operators
  - strings
  - conditions
  - loops
  - lists
  - tuples-and-sets
  - dictionaries
  - functions
  - recursion
  - comprehensions-and-lambdas
  - errors-and-exceptions
  - files
  - modules-and-the-library
  - classes-and-objects
  - object-oriented-design
  - advanced-python
questions:
  - id: truth-of-converted-text
    lessonId: converting-types
    category: output
    stem: What is the result of running this program?
    code: |
      answer = "0"
      print(bool(answer), bool(int(answer)))
    optionFormat: code
    options:
      - False False
      - False True
      - True True
      - True False
    correctIndex: 3
    explanation: Any string with a character in it converts to `True`, while the number 0 converts to `False`. `False False` assumes that `bool` reads what the string says.
    proof:
      kind: output

  - id: clock-time-before-midnight
    lessonId: division-and-remainders
    category: logic
    stem: It is 02:00 in London, and New York is five hours behind. What is the result of running this program?
    code: |
      hour = 2 - 5
      print(hour // 24, hour % 24)
    optionFormat: code
    options:
      - -1 -3
      - -1 21
      - 0 21
      - 0 -3
    correctIndex: 1
    explanation: "`//` rounds down, so -3 // 24 is -1. One day back is -24 hours, and it takes a remainder of 21 to reach -3. `0 -3` would come from rounding towards zero."
    proof:
      kind: output

  - id: misspelt-name-in-uncalled-function
    lessonId: reading-error-messages
    category: concept
    stem: '`print` is misspelt on line 2. What is the result of running this program?'
    code: |
      def cancel_order():
          prnit("Refunded")


      is_cancelled = False
      if is_cancelled:
          cancel_order()
      print("Sent")
    optionFormat: code
    options:
      - SyntaxError
      - NameError
      - (no output)
      - Sent
    correctIndex: 3
    explanation: A misspelt name is still valid syntax, and Python looks it up only when its line runs. The function is never called, so the `NameError` stays hidden.
    proof:
      kind: output

  - id: find-used-as-a-condition
    lessonId: searching-and-replacing
    category: logic
    stem: This filter has a bug. What is the result of running this program?
    code: |
      dishes = ["nut pie", "soup", "peanut"]
      print([
          dish for dish in dishes
          if dish.find("nut")
      ])
    optionFormat: code
    options:
      - "['soup']"
      - "['nut pie']"
      - "['soup', 'peanut']"
      - "['nut pie', 'peanut']"
    correctIndex: 2
    explanation: '`find` returns 0, -1 and 3, and only 0 is falsy, so the dish that starts with `nut` is the one left out. To get both nut dishes, test `"nut" in dish`.'
    proof:
      kind: output

  - id: fallback-that-keeps-zero
    lessonId: and-or-not
    category: problem-solving
    stem: '`volume` is a number, or `None` if it was never set. Which expression gives 5 for `None` and leaves every number, including 0, as it is?'
    optionFormat: code
    options:
      - volume if volume else 5
      - 5 if volume is None else volume
      - volume is None and 5
      - volume or 5
    correctIndex: 1
    explanation: Only a test for `None` itself tells a missing value from a muted one. `volume or 5` replaces every falsy value, and 0 is falsy too.
    proof:
      kind: completion
      template: |
        for volume in [0, None, 3]:
            print(____)
      expectedOutput: |-
        0
        5
        3

  - id: unpack-a-line-of-any-length
    lessonId: unpacking
    category: syntax
    stem: Which line makes this program print `Ada ['7', '9']`?
    code: |
      fields = "Ada,7,9,pass".split(",")
      ____
      print(name, marks)
    optionFormat: code
    options:
      - name, *marks, _ = fields
      - name, marks, *_ = fields
      - name, *marks, *_ = fields
      - name, [marks], _ = fields
    correctIndex: 0
    explanation: '`name` and `_` take the two ends, and the starred name collects what lies between in a list. Two starred names are a syntax error, because Python could not tell how to share the items.'
    proof:
      kind: completion
      expectedOutput: Ada ['7', '9']

  - id: dataclass-field-with-fresh-dict
    lessonId: dataclasses-and-enums
    category: syntax
    stem: What goes in the gap to give each player a separate, empty dictionary of scores?
    code: |
      from dataclasses import dataclass
      from dataclasses import field


      @dataclass
      class Player:
          scores: dict = field(____)


      Player().scores["darts"] = 180
      print(Player().scores)
    optionFormat: code
    options:
      - default_factory=dict
      - default_factory=dict()
      - default=dict
      - default=dict()
    correctIndex: 0
    explanation: '`default_factory` takes a function to call for each new instance, so pass `dict` without parentheses. `dict()` hands over one finished dictionary, which cannot be called.'
    proof:
      kind: completion
      expectedOutput: '{}'

  - id: loop-variable-aliases-inner-list
    lessonId: looping-over-lists
    category: logic
    stem: What is the result of running this program?
    code: |
      teams = [[5], [8]]
      for scores in teams:
          scores.append(1)
          scores = sorted(scores)
      print(teams)
    optionFormat: code
    options:
      - '[[5, 1], [8, 1]]'
      - '[[5, 1], [1, 8]]'
      - '[[5], [8]]'
      - '[[1, 5], [1, 8]]'
    correctIndex: 0
    explanation: '`scores` is an alias of each inner list, so the `append` shows in `teams`. `sorted` builds a new list and moves only the loop variable, so the inner lists do not become `[1, 5]` and `[1, 8]`.'
    proof:
      kind: output

  - id: key-with-the-highest-value
    lessonId: lambda-and-sort-keys
    category: problem-solving
    stem: What goes in the gap to print just the name of the person with the highest total?
    code: |
      laps = {"Ben": [4, 5], "Zoe": [7, 1]}
      winner = max(
          ____
      )
      print(winner)
    optionFormat: code
    options:
      - |-
        laps.items(),
        key=lambda n: n[1]
      - |-
        laps,
        key=lambda n: sum(laps[n])
      - |-
        laps,
        key=lambda n: laps[n]
      - |-
        laps.items(),
        key=lambda n: sum(n[1])
    correctIndex: 1
    explanation: '`max` returns the item that wins, so go through the names and use each total as the sort key. Going through `items()` finds the same person, but returns the whole pair.'
    proof:
      kind: completion
      expectedOutput: Ben

  - id: dictionary-key-that-is-hashable
    lessonId: keys-and-values
    category: concept
    stem: A timetable needs a key made of a day and two hours. Which key does Python accept?
    code: |
      rooms = {}
      rooms[____] = "Lab"
    optionFormat: code
    options:
      - ("Mon", (9, 10))
      - '["Mon", (9, 10)]'
      - ("Mon", [9, 10])
      - '["Mon", [9, 10]]'
    correctIndex: 0
    explanation: A key must be hashable, and a tuple qualifies only if everything in it does. `("Mon", [9, 10])` is a tuple, but the list inside could change, so it raises `TypeError`.
    proof:
      kind: completion

  - id: most-common-word-in-text
    lessonId: regular-expressions
    category: problem-solving
    stem: What goes in the gap to count words, ignoring capitals and punctuation, and print `[('tea', 3)]`?
    code: |
      import re
      from collections import Counter

      text = "Tea? Yes, tea. More tea!"
      words = ____
      print(Counter(words).most_common(1))
    optionFormat: code
    options:
      - re.findall(r"\w+", text).lower()
      - re.findall(r"\w+", text.lower())
      - re.findall(r"\w", text).lower()
      - re.findall(r"\w", text.lower())
    correctIndex: 1
    explanation: '`\w+` takes each whole run of letters and leaves the punctuation behind. The text must be put in lower case first, because `findall` returns a list, which has no `lower` method.'
    proof:
      kind: completion
      expectedOutput: "[('tea', 3)]"

  - id: augmented-assignment-on-arguments
    lessonId: aliases-and-copies
    category: output
    stem: What is the result of running this program?
    code: |
      def add_extra(items, label):
          items += ["jam"]
          label += "s"


      order = ["tea"]
      word = "item"
      add_extra(order, word)
      print(len(order), word)
    optionFormat: code
    options:
      - 2 items
      - 1 item
      - 1 items
      - 2 item
    correctIndex: 3
    explanation: On a list, `+=` mutates the caller's object; on a string, it builds a new one and moves only the local name. You would get `1 item` with `items = items + ["jam"]`.
    proof:
      kind: output

  - id: inner-loop-else-collects
    lessonId: break-and-continue
    category: logic
    stem: What is the result of running this program?
    code: |
      found = []
      for guests in [2, 9, 11]:
          for size in range(2, guests):
              if guests % size == 0:
                  break
          else:
              found.append(guests)
      print(found)
    optionFormat: code
    options:
      - '[11]'
      - '[2, 11]'
      - '[2]'
      - '[2, 9, 11]'
    correctIndex: 1
    explanation: The `else` belongs to the inner loop, and only 9 reaches a `break`. For 2 the range is empty, which also counts as finishing without a `break`, so the result is not just `[11]`.
    proof:
      kind: output

  - id: lazy-reader-after-file-closes
    lessonId: csv-files
    category: concept
    stem: What is the result of running this program?
    code: |
      import csv

      with open("pets.csv", "w") as file:
          file.write("name\nRex\nTib\n")

      with open("pets.csv") as file:
          rows = csv.DictReader(file)
      print(len(list(rows)))
    optionFormat: code
    options:
      - '0'
      - '2'
      - ValueError
      - '3'
    correctIndex: 2
    explanation: A reader fetches lines only when asked, and by then `with` has closed the file. Calling `list` inside the block would give the 2 rows.
    proof:
      kind: output

  - id: return-value-fixed-before-finally
    lessonId: else-and-finally
    category: output
    stem: What is the result of running this program?
    code: |
      def empty_till(till):
          try:
              return till["cash"]
          finally:
              till["cash"] = 0


      shop = {"cash": 40}
      print(empty_till(shop), shop["cash"])
    optionFormat: code
    options:
      - 40 0
      - 40 40
      - 0 40
      - 0 0
    correctIndex: 0
    explanation: The return value, 40, is worked out and remembered before `finally` runs. The block then empties the till, too late to turn the result into `0 0`.
    proof:
      kind: output

  - id: cached-list-is-shared
    lessonId: memoisation
    category: logic
    stem: What is the result of running this program?
    code: |
      from functools import cache


      @cache
      def list_seats(count):
          return list(range(count))


      list_seats(3).pop()
      list_seats(2).pop()
      print(list_seats(3))
    optionFormat: code
    options:
      - '[0]'
      - TypeError
      - '[0, 1, 2]'
      - '[0, 1]'
    correctIndex: 3
    explanation: The cache stores the list itself, so the first `pop` changes what later calls with 3 receive; the call with 2 has its own list. `[0, 1, 2]` would need the body to run again.
    proof:
      kind: output

  - id: class-list-shared-with-subclass
    lessonId: class-attributes
    category: logic
    stem: What is the result of running this program?
    code: |
      class Bus:
          stops = []

          def add_stop(self, stop):
              self.stops.append(stop)


      class Coach(Bus):
          def __init__(self):
              self.add_stop("Ely")
              self.stops = []


      coach = Coach()
      coach.add_stop("Rye")
      print(Bus.stops, coach.stops)
    optionFormat: code
    options:
      - AttributeError
      - "['Ely'] ['Rye']"
      - "[] ['Rye']"
      - "['Rye'] ['Rye']"
    correctIndex: 1
    explanation: The first `add_stop` finds no list on the instance, and mutates the one on `Bus`. The assignment then gives the coach its own list; it does not empty the shared one, as `[] ['Rye']` supposes.
    proof:
      kind: output

  - id: count-ways-to-pay
    lessonId: thinking-recursively
    category: problem-solving
    stem: There are three ways to pay 5p with any number of 1p and 2p coins. What goes in the gap to count the ways that use the first coin at least once, so that this prints `3`?
    code: |
      def count_ways(due, coins):
          if due == 0:
              return 1
          if due < 0 or not coins:
              return 0
          skip = count_ways(due, coins[1:])
          use = count_ways(____)
          return skip + use


      print(count_ways(5, [1, 2]))
    optionFormat: code
    options:
      - due - coins[0], coins[1:]
      - due - 1, coins
      - due - coins[0], coins
      - due - 1, coins[1:]
    correctIndex: 2
    explanation: Using the coin lowers the amount by its value, and the coin stays available. Passing `coins[1:]` would allow each coin only once, and 1p and 2p cannot then make 5p.
    proof:
      kind: completion
      expectedOutput: '3'

  - id: alias-keeps-earlier-wrapper
    lessonId: closures-and-decorators
    category: logic
    stem: What is the result of running this program?
    code: |
      def add_fee(function):
          return lambda: function() + 3


      def double_cost(function):
          return lambda: function() * 2


      @add_fee
      def get_fare():
          return 10


      get_single = get_fare
      get_fare = double_cost(get_fare)
      print(get_single(), get_fare())
    optionFormat: code
    options:
      - 26 26
      - 23 23
      - 13 26
      - 13 23
    correctIndex: 2
    explanation: '`get_single` refers to the first wrapper, which gives 13, and the second wrapper doubles that. Reassigning `get_fare` moves only that name, so `get_single` does not give 26 as well.'
    proof:
      kind: output

  - id: generator-yields-one-list
    lessonId: generators
    category: logic
    stem: What is the result of running this program?
    code: |
      def generate_routes(stops):
          route = []
          for stop in stops:
              route.append(stop)
              yield route


      lazy = generate_routes("ABC")
      stored = list(generate_routes("ABC"))
      print(sum(map(len, lazy)))
      print(sum(map(len, stored)))
    optionFormat: code
    options:
      - |-
        6
        9
      - |-
        9
        6
      - |-
        9
        9
      - |-
        6
        6
    correctIndex: 0
    explanation: 'Read lazily, the list is measured as it grows: 1 + 2 + 3. `stored` holds that one list three times, measured only when it is full: 3 + 3 + 3. Both would be 6 if each `yield` gave a copy.'
    proof:
      kind: output
