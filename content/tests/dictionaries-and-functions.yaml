order: 5
title: Dictionaries and functions
difficulty: intermediate
moduleIds:
  - dictionaries
  - functions
questions:
  - id: remove-a-pair-and-keep-its-value
    lessonId: updating-a-dictionary
    category: syntax
    stem: Nia gives up her locker. What goes in the gap to print `14 {}`?
    code: |
      lockers = {"Nia": 14}
      free = ____
      print(free, lockers)
    optionFormat: code
    options:
      - del lockers["Nia"]
      - lockers.remove("Nia")
      - lockers.pop(14)
      - lockers.pop("Nia")
    correctIndex: 3
    explanation: "`pop` takes a key, removes its pair and returns the value. `del` removes a pair too, but it is a statement, so it has no value to assign."
    proof:
      kind: completion
      expectedOutput: 14 {}

  - id: what-def-does
    lessonId: defining-functions
    category: concept
    stem: What happens when the interpreter reaches a `def` statement?
    optionFormat: text
    options:
      - It runs the body once, and again at every later call
      - It runs the body once and stores the result under a name
      - It stores the body under a name, to run when called
      - It skips it, having stored every function at the start
    correctIndex: 2
    explanation: '`def` creates a function object and makes the name refer to it. The body does not run, even once, until something calls the function.'

  - id: zero-value-keeps-its-key
    lessonId: updating-a-dictionary
    category: output
    stem: What is the result of running this program?
    code: |
      seats = {"stalls": 4, "circle": 2}
      seats["circle"] -= 2
      print(len(seats), "circle" in seats)
    optionFormat: code
    options:
      - 1 False
      - 2 False
      - 2 True
      - 1 True
    correctIndex: 2
    explanation: The value drops to 0, but the pair stays, and `in` looks only at the keys. To get `1 False`, you would have to remove the pair itself.
    proof:
      kind: output

  - id: return-two-results
    lessonId: parameters-and-return
    category: syntax
    stem: What goes in the gap to print `3 9`?
    code: |
      def find_limits(marks):
          low = min(marks)
          high = max(marks)
          ____


      worst, best = find_limits([7, 3, 9])
      print(worst, best)
    optionFormat: code
    options:
      - return low, high
      - return low and high
      - |-
        return low
        return high
      - return (low high)
    correctIndex: 0
    explanation: The comma makes one tuple, which the caller unpacks. Two `return` statements do not work, because the first ends the call.
    proof:
      kind: completion
      expectedOutput: 3 9

  - id: mention-without-a-call
    lessonId: defining-functions
    category: output
    stem: What is the result of running this program?
    code: |
      def ring_bell():
          print("Ding", end=" ")


      ring_bell
      print("Doors", end=" ")
      ring_bell()
    optionFormat: code
    options:
      - Ding Doors Ding
      - Ding Doors
      - Doors Ding
      - Ding Ding Doors Ding
    correctIndex: 2
    explanation: Only the last line calls the function. Without parentheses, `ring_bell` merely mentions it, so there is no `Ding` before `Doors`.
    proof:
      kind: output

  - id: get-does-not-store-its-default
    lessonId: keys-and-values
    category: concept
    stem: What is the result of running this program?
    code: |
      points = {"Ana": 12}
      bonus = points.get("Leo", 0) + 5
      print(points["Leo"])
    optionFormat: code
    options:
      - '5'
      - None
      - KeyError
      - '0'
    correctIndex: 2
    explanation: '`get` only reads, so `"Leo"` is still missing when the square brackets ask for it. The default, 0, was returned for the sum but never stored in the dictionary.'
    proof:
      kind: output

  - id: total-distance-in-a-dictionary
    lessonId: looping-over-dictionaries
    category: problem-solving
    stem: The keys are days of the month, and the values are kilometres walked. What goes in the gap to print the total distance?
    code: |
      walks = {1: 5, 2: 8, 4: 4}
      print(____)
    optionFormat: code
    options:
      - sum(walks)
      - sum(walks.values())
      - sum(walks).values()
      - sum(walks.items())
    correctIndex: 1
    explanation: '`values()` gives the distances, which add up to 17. `sum(walks)` goes through the keys, and so adds up the days instead.'
    proof:
      kind: completion
      expectedOutput: '17'

  - id: printed-but-not-returned
    lessonId: parameters-and-return
    category: output
    stem: What is the result of running this program?
    code: |
      def double_recipe(eggs):
          print(eggs * 2)


      needed = double_recipe(3)
      print(needed)
    optionFormat: code
    options:
      - |-
        6
        None
      - |-
        6
        6
      - |-
        6
        3
      - |-
        None
        6
    correctIndex: 0
    explanation: The call prints 6, but the function has no `return`, so `needed` is `None`. Printing a value does not hand it to the caller, so 6 does not appear twice.
    proof:
      kind: output

  - id: path-to-second-track
    lessonId: nested-data
    category: problem-solving
    stem: What goes in the gap to print `Tide`?
    code: |
      albums = [
          {"songs": ["Dawn", "Tide"]},
          {"songs": ["Moss", "Fern"]},
      ]
      print(____)
    optionFormat: code
    options:
      - albums["songs"][0][1]
      - albums[1]["songs"][0]
      - albums[0]["songs"][1]
      - albums[0][1]["songs"]
    correctIndex: 2
    explanation: 'Work from the outside in: an index for the list, a key for the record and an index for its songs. `albums["songs"]` fails, because the outer object is a list.'
    proof:
      kind: completion
      expectedOutput: Tide

  - id: keyword-skips-a-default
    lessonId: default-and-keyword-arguments
    category: output
    stem: What is the result of running this program?
    code: |
      def get_bill(food, tip=2, voucher=0):
          return food + tip - voucher


      print(get_bill(20, voucher=5))
    optionFormat: code
    options:
      - '15'
      - '17'
      - '25'
      - TypeError
    correctIndex: 1
    explanation: The 5 goes to `voucher` by name and `tip` keeps its default, so the bill is 20 + 2 - 5. It would be 25 if the 5 were matched by position.
    proof:
      kind: output

  - id: spread-a-dictionary-in-a-call
    lessonId: args-and-kwargs
    category: syntax
    stem: What goes in the gap to print `Ava 3`?
    code: |
      def print_badge(name, desk):
          print(name, desk)


      visitor = {"desk": 3, "name": "Ava"}
      print_badge(____)
    optionFormat: code
    options:
      - '**visitor'
      - '*visitor'
      - visitor.items()
      - '*visitor.values()'
    correctIndex: 0
    explanation: Two stars turn each pair into a keyword argument, so the order of the keys does not matter. One star spreads only the keys, and prints `desk name`.
    proof:
      kind: completion
      expectedOutput: Ava 3

  - id: global-applies-to-one-function
    lessonId: scope
    category: logic
    stem: What is the result of running this program?
    code: |
      def raise_volume():
          global volume
          volume += 3


      def mute_sound():
          volume = 0


      volume = 4
      raise_volume()
      mute_sound()
      print(volume)
    optionFormat: code
    options:
      - "7"
      - "0"
      - "4"
      - "3"
    correctIndex: 0
    explanation: "`global` lets `raise_volume` take the outer `volume` from 4 to 7. It applies to that function alone, so the 0 in `mute_sound` goes to a local variable."
    proof:
      kind: output

  - id: count-packed-arguments
    lessonId: args-and-kwargs
    category: output
    stem: What is the result of running this program?
    code: |
      def order_wrap(size, *args, **kwargs):
          print(len(args), len(kwargs))


      order_wrap("big", "feta", hot=True)
    optionFormat: code
    options:
      - 4 1
      - 1 1
      - 2 1
      - 2 0
    correctIndex: 1
    explanation: '`size` takes `"big"` first, which leaves one item for the tuple `args` rather than two. The keyword argument makes one pair in `kwargs`.'
    proof:
      kind: output

  - id: tally-with-wrong-default
    lessonId: counting-and-grouping
    category: logic
    stem: This tally has a bug. What is the result of running this program?
    code: |
      sold = {}
      for cake in ["bun", "tart", "bun"]:
          sold[cake] = sold.get(cake, 1) + 1
      print(sold["bun"], sold["tart"])
    optionFormat: code
    options:
      - 4 2
      - 2 2
      - 2 1
      - 3 2
    correctIndex: 3
    explanation: A new key starts from the default of 1, so each count is one too high. The default is ignored once the key exists, so `bun` reaches 3 and not 4.
    proof:
      kind: output

  - id: max-of-a-dictionary
    lessonId: looping-over-dictionaries
    category: logic
    stem: What is the result of running this program?
    code: |
      goals = {"Ali": 9, "Zoe": 2, "Kim": 5}
      print(max(goals))
    optionFormat: code
    options:
      - Ali
      - '2'
      - '9'
      - Zoe
    correctIndex: 3
    explanation: Going through a dictionary gives its keys, so `max` compares the names and picks the last in the alphabet. It never sees the values, so it cannot know that `Ali` scored most.
    proof:
      kind: output

  - id: return-in-both-branches
    lessonId: parameters-and-return
    category: logic
    stem: What is the result of running this program?
    code: |
      def find_bargain(prices):
          for price in prices:
              if price < 10:
                  return price
              return 0


      print(find_bargain([12, 8, 5]))
    optionFormat: code
    options:
      - '8'
      - '0'
      - '5'
      - None
    correctIndex: 1
    explanation: '`return 0` is inside the loop, so it ends the call as soon as 12 fails the test. The function would reach 8 only if that line came after the loop.'
    proof:
      kind: output

  - id: group-pupils-by-year
    lessonId: counting-and-grouping
    category: problem-solving
    stem: "Which line makes this program print `{7: ['Jo', 'Al']}`?"
    code: |
      pupils = [("Jo", 7), ("Al", 7)]
      groups = {}
      for name, age in pupils:
          ____
          group.append(name)
      print(groups)
    optionFormat: code
    options:
      - group = groups.get(age, [])
      - group = groups.setdefault(age, [name])
      - group = groups.get(age, [name])
      - group = groups.setdefault(age, [])
    correctIndex: 3
    explanation: '`setdefault` stores an empty list for a new key and returns the stored list, ready for the `append`. `get` returns its default without storing it, so `groups` would stay empty.'
    proof:
      kind: completion
      expectedOutput: "{7: ['Jo', 'Al']}"

  - id: two-keys-share-one-list
    lessonId: nested-data
    category: logic
    stem: What is the result of running this program?
    code: |
      kit = ["map"]
      bags = {"Una": kit, "Rex": kit}
      bags["Una"].append("rope")
      print(len(bags["Rex"]), len(kit))
    optionFormat: code
    options:
      - 2 2
      - 1 1
      - 1 2
      - 2 1
    correctIndex: 0
    explanation: Both keys and the name `kit` refer to one list, so all of them see the rope. Putting a list in a dictionary does not copy it, as `1 1` would require.
    proof:
      kind: output

  - id: read-before-local-assignment
    lessonId: scope
    category: concept
    stem: What is the result of running this program?
    code: |
      def reset_timer():
          previous = minutes
          minutes = 0
          return previous


      minutes = 25
      print(reset_timer())
    optionFormat: code
    options:
      - '25'
      - UnboundLocalError
      - '0'
      - None
    correctIndex: 1
    explanation: Assigning to `minutes` anywhere in the body makes it local throughout, so the first line reads a local that has no value yet. Without that assignment, it would read the global 25.
    proof:
      kind: output

  - id: default-list-between-calls
    lessonId: passing-mutable-objects
    category: logic
    stem: What is the result of running this program?
    code: |
      def add_stop(stop, route=[]):
          route.append(stop)
          return route


      add_stop("Ely")
      add_stop("Rye", [])
      print(add_stop("Ayr"))
    optionFormat: code
    options:
      - "['Ely', 'Rye', 'Ayr']"
      - "['Rye', 'Ayr']"
      - "['Ayr']"
      - "['Ely', 'Ayr']"
    correctIndex: 3
    explanation: The default list is made once, and the first and third calls share it; the second brings its own. You would get `['Ayr']` only if the default were new on each call.
    proof:
      kind: output
