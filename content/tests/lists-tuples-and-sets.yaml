order: 4
title: Lists, tuples and sets
difficulty: intermediate
moduleIds:
  - lists
  - tuples-and-sets
questions:
  - id: index-and-length-of-a-list
    lessonId: creating-lists
    category: output
    stem: What is the result of running this program?
    code: |
      herbs = ["mint", "sage", "dill"]
      print(herbs[1], len(herbs))
    optionFormat: code
    options:
      - mint 12
      - sage 12
      - sage 3
      - mint 3
    correctIndex: 2
    explanation: Indexes start at 0, so index 1 is `sage` and not `mint`. `len` counts the three items, however many letters they hold.
    proof:
      kind: output

  - id: add-a-guest-at-the-front
    lessonId: changing-a-list
    category: syntax
    stem: Which line makes this program print `['Kit', 'Ola']`?
    code: |
      guests = ["Ola"]
      ____
      print(guests)
    optionFormat: code
    options:
      - guests.insert("Kit", 0)
      - guests.insert(0, "Kit")
      - guests[0] = "Kit"
      - guests[0].insert("Kit")
    correctIndex: 1
    explanation: "`insert` takes the index first and then the item, and moves the others along. Assigning to `guests[0]` would replace Ola instead of making room."
    proof:
      kind: completion
      expectedOutput: "['Kit', 'Ola']"

  - id: write-a-one-item-tuple
    lessonId: tuples
    category: syntax
    stem: What goes in the gap to make `sizes` a tuple with one item?
    code: |
      sizes = ____
      print(type(sizes))
    optionFormat: code
    options:
      - '[38]'
      - (38,)
      - '[38,]'
      - (38)
    correctIndex: 1
    explanation: It is the comma that makes a tuple. `(38)` is only the number 38 in parentheses, and square brackets make a list.
    proof:
      kind: completion
      expectedOutput: <class 'tuple'>

  - id: data-that-suits-a-set
    lessonId: sets
    category: concept
    stem: Which of these is best kept in a set?
    optionFormat: text
    options:
      - The stops on a bus route, first to last
      - Every mark in a class, to find the mean
      - The moves of a chess game, ready to replay
      - The countries that you have ever visited
    correctIndex: 3
    explanation: Each country counts once and the order does not matter, which is just what a set offers. A set of marks would drop the repeats and give the wrong mean.

  - id: languages-in-common
    lessonId: set-operations
    category: problem-solving
    stem: What goes in the gap to list only the languages that both people speak?
    code: |
      zara = {"Urdu", "French"}
      owen = {"Welsh", "Urdu"}
      print(sorted(____))
    optionFormat: code
    options:
      - zara and owen
      - zara | owen
      - zara & owen
      - zara ^ owen
    correctIndex: 2
    explanation: '`&` gives the intersection: the members that are in both sets. The word `and` does not compare members, and here gives the whole of `owen`.'
    proof:
      kind: completion
      expectedOutput: "['Urdu']"

  - id: pop-takes-an-index
    lessonId: changing-a-list
    category: output
    stem: What is the result of running this program?
    code: |
      floors = [3, 5, 1, 8]
      visited = floors.pop(1)
      print(visited, floors)
    optionFormat: code
    options:
      - 1 [3, 5, 1, 8]
      - 5 [3, 5, 1, 8]
      - 5 [3, 1, 8]
      - 1 [3, 5, 8]
    correctIndex: 2
    explanation: '`pop(1)` takes out the item at index 1, which is 5, and returns it. Taking out the value 1 is the job of `remove(1)`.'
    proof:
      kind: output

  - id: what-is-asks-about-lists
    lessonId: aliases-and-copies
    category: concept
    stem: For two lists, `mine == yours` is `True` and `mine is yours` is `False`. What does that tell you?
    optionFormat: text
    options:
      - They are one list with two different names
      - They are equally long, with different items
      - They hold equal items in a different order
      - They are separate lists with equal items
    correctIndex: 3
    explanation: '`==` compares the items in order, and `is` asks whether there is only one object. One list with two names would make both comparisons `True`.'

  - id: header-for-two-lists
    lessonId: looping-over-lists
    category: syntax
    stem: What goes in the gap to print `Ivy 7` and then `Sam 9`?
    code: |
      names = ["Ivy", "Sam"]
      ages = [7, 9]
      for name, age in ____:
          print(name, age)
    optionFormat: code
    options:
      - zip(names, ages)
      - (names + ages)
      - zip(names + ages)
      - (names, ages)
    correctIndex: 0
    explanation: '`zip` takes the two lists as separate arguments and pairs first with first. `(names, ages)` hands over one whole list at a time, and so prints `Ivy Sam`.'
    proof:
      kind: completion
      expectedOutput: |-
        Ivy 7
        Sam 9

  - id: sort-changes-list-and-returns-none
    lessonId: sort-split-and-join
    category: logic
    stem: What is the result of running this program?
    code: |
      bids = [15, 40]
      ranked = bids.sort(reverse=True)
      print(bids[0], ranked)
    optionFormat: code
    options:
      - 40 [40, 15]
      - 15 None
      - 15 [40, 15]
      - 40 None
    correctIndex: 3
    explanation: '`sort` rearranges `bids` itself, largest first, and returns `None`. `15 [40, 15]` is what you would get from `sorted`, which leaves the original alone.'
    proof:
      kind: output

  - id: starred-name-comes-first
    lessonId: unpacking
    category: output
    stem: What is the result of running this program?
    code: |
      *heats, final = (52, 50, 49)
      print(heats, final)
    optionFormat: code
    options:
      - 52 (50, 49)
      - '[52, 50] 49'
      - (52, 50) 49
      - 52 [50, 49]
    correctIndex: 1
    explanation: '`final` takes the last item and the starred name collects the rest. It always receives a list, so you do not get `(52, 50)` even though a tuple was unpacked.'
    proof:
      kind: output

  - id: update-one-item-of-a-tuple
    lessonId: tuples
    category: concept
    stem: What is the result of running this program?
    code: |
      score = (2, 1)
      score[0] += 1
      print(score)
    optionFormat: code
    options:
      - (3, 1)
      - TypeError
      - (3, 2)
      - (2, 1)
    correctIndex: 1
    explanation: "`+=` has to assign to slot 0, and a tuple's slots cannot be changed. To get `(3, 1)`, you would have to build a new tuple."
    proof:
      kind: output

  - id: set-ignores-exact-repeats
    lessonId: sets
    category: logic
    stem: What is the result of running this program?
    code: |
      tags = set(["sea", "Sea", "sea"])
      tags.add("sun")
      tags.add("sea")
      tags.discard("sky")
      print(len(tags))
    optionFormat: code
    options:
      - KeyError
      - '2'
      - '3'
      - '5'
    correctIndex: 2
    explanation: The members are `sea`, `Sea` and `sun`; repeats are ignored, and so is discarding a missing value. The answer is not 2, because a capital makes `Sea` a different string.
    proof:
      kind: output

  - id: title-to-web-address
    lessonId: sort-split-and-join
    category: problem-solving
    stem: What goes in the gap to print `easy-lemon-tart`?
    code: |
      title = "easy lemon tart"
      print(____)
    optionFormat: code
    options:
      - title.split("-").join(" ")
      - '" ".join(title.split("-"))'
      - '"-".join(title.split())'
      - title.split().join("-")
    correctIndex: 2
    explanation: '`split()` cuts at the spaces, and `join` is called on the new separator. `title.split().join("-")` reads well, but a list has no `join` method.'
    proof:
      kind: completion
      expectedOutput: easy-lemon-tart

  - id: alias-and-copy-after-append
    lessonId: aliases-and-copies
    category: logic
    stem: What is the result of running this program?
    code: |
      route = ["Ely", "Diss"]
      shared = route
      saved = route[:]
      route.append("Hull")
      print(len(shared), len(saved))
    optionFormat: code
    options:
      - 3 3
      - 2 2
      - 3 2
      - 2 3
    correctIndex: 2
    explanation: '`shared` is another name for the same list, so it sees the new stop, while the slice made a copy beforehand. `2 2` assumes that assignment copies too.'
    proof:
      kind: output

  - id: three-highest-scores
    lessonId: creating-lists
    category: problem-solving
    stem: Only a gymnast's three highest marks count. What goes in the gap to add them up?
    code: |
      marks = [4, 6, 7, 8, 9]  # in order
      print(sum(____))
    optionFormat: code
    options:
      - marks[-3:-1]
      - marks[-3:]
      - marks[3:]
      - marks[:-3]
    correctIndex: 1
    explanation: '`[-3:]` starts three from the end and runs to the very end, giving 7, 8 and 9. `[-3:-1]` stops before the last item and loses the best mark.'
    proof:
      kind: completion
      expectedOutput: '24'

  - id: enumerate-count-used-as-index
    lessonId: looping-over-lists
    category: logic
    stem: What is the result of running this program?
    code: |
      stops = ["Ayr", "Oban", "Wick"]
      for n, stop in enumerate(stops, 1):
          if stop == "Oban":
              print(n, stops[n])
    optionFormat: code
    options:
      - 1 Oban
      - 2 Oban
      - IndexError
      - 2 Wick
    correctIndex: 3
    explanation: The count starts at 1, so `Oban` is paired with 2. The list's own indexes still start at 0, so `stops[2]` is `Wick` and not `Oban`.
    proof:
      kind: output

  - id: ingredients-still-to-buy
    lessonId: set-operations
    category: problem-solving
    stem: What goes in the gap to list the ingredients that are in neither the fridge nor the larder?
    code: |
      recipe = {"egg", "leek", "rice"}
      fridge = {"egg", "milk"}
      larder = {"rice", "salt"}
      to_buy = ____
      print(sorted(to_buy))
    optionFormat: code
    options:
      - recipe - (fridge | larder)
      - (fridge | larder) - recipe
      - recipe - (fridge & larder)
      - (fridge & larder) - recipe
    correctIndex: 0
    explanation: The union is everything that you have, and taking it from `recipe` leaves the leek. `fridge & larder` holds only what is in both, which is nothing, so it removes nothing.
    proof:
      kind: completion
      expectedOutput: "['leek']"

  - id: swap-ends-of-a-team
    lessonId: unpacking
    category: logic
    stem: What is the result of running this program?
    code: |
      team = ["Al", "Bo", "Cy"]
      team[0], team[2] = team[2], team[0]
      print(team[0], team[2])
    optionFormat: code
    options:
      - Cy Al
      - Al Al
      - Cy Cy
      - Al Cy
    correctIndex: 0
    explanation: The right-hand side is worked out before either slot is assigned, so the two ends swap. `Cy Cy` is what two separate assignments would give, because the first would overwrite `Al`.
    proof:
      kind: output

  - id: removing-while-looping
    lessonId: looping-over-lists
    category: output
    stem: What is the result of running this program?
    code: |
      prices = [2, 3, 9, 4]
      for price in prices:
          if price < 5:
              prices.remove(price)
      print(prices)
    optionFormat: code
    options:
      - '[3, 9]'
      - '[9, 4]'
      - '[3, 9, 4]'
      - '[9]'
    correctIndex: 0
    explanation: Removing 2 shifts 3 into the slot that the loop has already visited, so 3 is never tested; 9 and 4 are. To get `[9]`, build a new list of the items to keep.
    proof:
      kind: output

  - id: shallow-copy-of-shelves
    lessonId: aliases-and-copies
    category: logic
    stem: What is the result of running this program?
    code: |
      shelves = [[1], [2]]
      plan = shelves.copy()
      plan[0].append(5)
      plan[1] = [7]
      print(shelves)
    optionFormat: code
    options:
      - '[[1], [2]]'
      - '[[1, 5], [2]]'
      - '[[1], [7]]'
      - '[[1, 5], [7]]'
    correctIndex: 1
    explanation: The copy is shallow, so both outer lists share the inner ones and the `append` shows in `shelves`. Assigning to `plan[1]` changes only a slot of the copy. `[[1], [2]]` would need the inner lists to be copied too.
    proof:
      kind: output
