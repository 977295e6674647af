- id: daily-stray-comma-makes-tuple
  lessonId: tuples
  category: output
  stem: Look closely at the end of line 1. What is the result of running this program?
  code: |
    price = 5,
    print(price * 2)
  optionFormat: code
  options:
    - SyntaxError
    - (10,)
    - (5, 5)
    - '10'
  correctIndex: 2
  explanation: It is the comma that makes a tuple, with or without parentheses, so `price` is `(5,)`. Multiplying a sequence repeats it. Without the comma, you would get 10.
  proof: { kind: output }

- id: daily-list-inside-tuple
  lessonId: tuples
  category: concept
  stem: What is the result of running this program?
  code: |
    team = ("Owls", ["Jo"])
    team[1].append("Raj")
    print(team[1])
  optionFormat: code
  options:
    - '[''Raj'']'
    - '[''Jo'']'
    - TypeError
    - '[''Jo'', ''Raj'']'
  correctIndex: 3
  explanation: The tuple's slot still refers to the same list, and that list is free to grow. A `TypeError` would come only from refilling the slot, as in `team[1] = []`.
  proof: { kind: output }

- id: daily-date-order-for-comparing
  lessonId: tuples
  category: problem-solving
  stem: You want dates to sort from earliest to latest. How should each tuple be laid out?
  optionFormat: code
  options:
    - (month, day, year)
    - (year, day, month)
    - (year, month, day)
    - (day, month, year)
  correctIndex: 2
  explanation: Tuples compare from the left, so the biggest unit must come first and the smallest last. With the day first, 1 December would come before 2 January of the same year.
  proof:
    kind: completion
    template: |
      dates = []
      for year, month, day in [(2029, 12, 31), (2030, 1, 20), (2030, 2, 5)]:
          dates.append(____)
      print(dates == sorted(dates))
    expectedOutput: 'True'

- id: daily-sort-list-made-from-tuple
  lessonId: tuples
  category: logic
  stem: What is the result of running this program?
  code: |
    dice = (5, 2, 6)
    ordered = list(dice)
    ordered.sort()
    print(dice)
  optionFormat: code
  options:
    - '[2, 5, 6]'
    - (5, 2, 6)
    - TypeError
    - (2, 5, 6)
  correctIndex: 1
  explanation: '`list` builds a separate list from the tuple''s items, and only that list is sorted. To see `(2, 5, 6)`, you would make a new tuple with `tuple(ordered)`.'
  proof: { kind: output }

- id: daily-unpack-a-string
  lessonId: unpacking
  category: output
  stem: What is the result of running this program?
  code: |
    square = "e4"
    column, row = square
    print(row, column)
  optionFormat: code
  options:
    - ValueError
    - e4 e4
    - e 4
    - '4 e'
  correctIndex: 3
  explanation: A string is a sequence, so its two characters go to the two names, and `print` shows them the other way round. There would be a `ValueError` only if the numbers differed, as with `"e10"`.
  proof: { kind: output }

- id: daily-unpack-any-length-name
  lessonId: unpacking
  category: problem-solving
  stem: Which names pick out the first and last words of both `"Ada King"` and `"Mary Ann Evans"`?
  code: |
    ____ = name.split()
    print(first, last)
  optionFormat: code
  options:
    - first, *last
    - first, last
    - first, middle, last
    - first, *middle, last
  correctIndex: 3
  explanation: A starred name takes however many words are left over, even none. Plain `middle` needs exactly one, so it suits Mary but causes a `ValueError` for Ada.
  proof:
    kind: completion
    template: |
      for name in ["Ada King", "Mary Ann Evans"]:
          ____ = name.split()
          print(first, last)
    expectedOutput: "Ada King\nMary Evans"

- id: daily-underscore-takes-one-item
  lessonId: unpacking
  category: syntax
  stem: You need only the town. What goes in the gap to print `Hull`?
  code: |
    train = ("09:15", "Hull", 4)
    ____ = train
    print(town)
  optionFormat: code
  options:
    - _, town
    - _, town, _
    - town, _, _
    - _, _, town
  correctIndex: 1
  explanation: Three items need three names, and the town is in the middle. `_` is an ordinary name that takes one item, so `_, town` leaves the 4 with nowhere to go and causes a `ValueError`.
  proof: { kind: completion, expectedOutput: Hull }

- id: daily-rotate-three-names
  lessonId: unpacking
  category: logic
  stem: Three players change positions. What is the result of running this program?
  code: |
    bat, bowl, rest = "Al", "Bo", "Cy"
    bat, bowl, rest = rest, bat, bowl
    print(bat, bowl, rest)
  optionFormat: code
  options:
    - Cy Cy Cy
    - Bo Cy Al
    - Cy Al Bo
    - Cy Bo Al
  correctIndex: 2
  explanation: The right-hand side becomes `("Cy", "Al", "Bo")` before any name moves. Three separate assignments would overwrite values still needed, and give `Cy Cy Cy`.
  proof: { kind: output }

- id: daily-distinct-letters
  lessonId: sets
  category: output
  stem: What is `len(tiles)`, or which error stops the program?
  code: |
    tiles = set("pepper")
  optionFormat: code
  options:
    - '6'
    - '3'
    - '1'
    - TypeError
  correctIndex: 1
  explanation: '`set` steps through the string and keeps one each of `p`, `e` and `r`. A set with the whole word as its 1 member would be written `{"pepper"}`.'
  proof:
    kind: value
    expression: len(tiles)

- id: daily-detect-double-booking
  lessonId: sets
  category: problem-solving
  stem: Which expression is `True` exactly when the list `seats` has a repeat in it?
  optionFormat: code
  options:
    - len(set(seats)) > 1
    - set(seats) != seats
    - len(set(seats)) < len(seats)
    - len(set(seats)) > len(seats)
  correctIndex: 2
  explanation: A set drops repeats, so it comes out shorter only if there were some. `set(seats) != seats` is always true, because a set never equals a list.
  proof:
    kind: completion
    template: |
      for seats in [[4, 9, 4], [4, 9, 5]]:
          print(____)
    expectedOutput: "True\nFalse"

- id: daily-set-has-no-first
  lessonId: sets
  category: concept
  stem: '`birds` is a set of three strings. Why does `birds[0]` fail?'
  optionFormat: text
  options:
    - It cannot be changed once made
    - Its members have no positions
    - Its indexes start from 1
    - It needs curly brackets, `birds{0}`
  correctIndex: 1
  explanation: 'A set stores each member according to its hash, so there is no first one to ask for. Being unchangeable is not the reason: a set can be changed with `add`, and a tuple cannot, yet has indexes.'

- id: daily-discard-absent-member
  lessonId: sets
  category: syntax
  stem: Sam asks to leave a mailing list that he never joined. Which line lets the program carry on and print `{'Mia'}`?
  code: |
    readers = {"Mia"}
    ____
    print(readers)
  optionFormat: code
  options:
    - readers.discard("Sam")
    - readers.pop("Sam")
    - del readers["Sam"]
    - readers.remove("Sam")
  correctIndex: 0
  explanation: '`discard` takes a member out if it is there, and otherwise does nothing. `remove` is stricter, and stops with an error when the value is missing.'
  proof:
    kind: completion
    expectedOutput: '{''Mia''}'

- id: daily-allergens-in-meal
  lessonId: set-operations
  category: problem-solving
  stem: Which expression finds everything in the meal that your guest must avoid, `['egg', 'nut']`?
  code: |
    pie = {"egg", "ham"}
    cake = {"nut", "jam"}
    avoid = {"egg", "nut", "soy"}
    print(sorted(____))
  optionFormat: code
  options:
    - (pie & cake) & avoid
    - (pie | cake) | avoid
    - (pie | cake) & avoid
    - (pie & cake) | avoid
  correctIndex: 2
  explanation: The union gathers the whole meal, and the intersection keeps the parts to avoid. You might say "pie and cake", but `pie & cake` holds only what is in both dishes, which is nothing.
  proof:
    kind: completion
    expectedOutput: '[''egg'', ''nut'']'

- id: daily-difference-leaves-original
  lessonId: set-operations
  category: logic
  stem: What is the result of running this program?
  code: |
    needed = {"egg", "jam", "oil"}
    bought = {"jam", "tea"}
    missing = needed - bought
    print(len(missing), len(needed))
  optionFormat: code
  options:
    - '2 3'
    - '1 3'
    - '1 1'
    - KeyError
  correctIndex: 0
  explanation: Only the jam is in both sets, so egg and oil are missing. The tea takes nothing away, so the answer is not 3 - 2 = 1. The result is a new set, and `needed` keeps all three.
  proof: { kind: output }

- id: daily-set-equality-ignores-order
  lessonId: set-operations
  category: concept
  stem: What is the result of running this program?
  code: |
    ticket = [7, 21, 30]
    draw = [30, 7, 21]
    print(ticket == draw)
    print(set(ticket) == set(draw))
  optionFormat: code
  options:
    - "False\nTrue"
    - "False\nFalse"
    - "True\nTrue"
    - "True\nFalse"
  correctIndex: 0
  explanation: Lists are equal only when their items are in the same order, so having the same numbers is not enough for the first test. Sets have no order, and the same members make them equal.
  proof: { kind: output }

- id: daily-changed-line-up
  lessonId: set-operations
  category: output
  stem: These are a team's shirt numbers before and after half-time. What is `changes`?
  code: |
    before = {1, 4, 9}
    after = {1, 4, 12}
    changes = sorted(before ^ after)
  optionFormat: code
  options:
    - '[12]'
    - '[1, 4, 9, 12]'
    - '[1, 4]'
    - '[9, 12]'
  correctIndex: 3
  explanation: '`^` keeps whatever is in exactly one set: 9 went off and 12 came on. To get only the newcomer, `[12]`, you would use `after - before`.'
  proof:
    kind: value
    expression: changes

- id: daily-spell-from-letters
  lessonId: set-operations
  category: logic
  stem: Which word makes this program print `True`?
  code: |
    stamps = set("listen")
    print(set(____) <= stamps)
  optionFormat: code
  options:
    - '"tennis"'
    - '"lion"'
    - '"listener"'
    - '"silk"'
  correctIndex: 0
  explanation: Every letter of `tennis` is among the stamps, and a set does not mind that the `n` is needed twice. `listener` contains all of `listen`, but its `r` means that it is not a subset.
  proof:
    kind: completion
    expectedOutput: 'True'
