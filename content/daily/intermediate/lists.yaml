- id: daily-list-times-two
  lessonId: creating-lists
  category: output
  stem: A cook tries to double a recipe. What is the result of running this program?
  code: |
    grams = [50, 80]
    print(grams * 2)
  optionFormat: code
  options:
    - TypeError
    - '[100, 160]'
    - '[50, 50, 80, 80]'
    - '[50, 80, 50, 80]'
  correctIndex: 3
  explanation: '`*` repeats the whole list end to end, as it repeats a string. It never reaches inside to the items, so `[100, 160]` would take a loop.'
  proof: { kind: output }

- id: daily-slice-of-one-item
  lessonId: creating-lists
  category: concept
  stem: What is the result of running this program?
  code: |
    floors = [4, 7, 9]
    print(floors[1], floors[1:2])
  optionFormat: code
  options:
    - '4 [4]'
    - '7 7'
    - '7 [7]'
    - '4 4'
  correctIndex: 2
  explanation: An index gives an item, but a slice always gives a list. This one stops before index 2, so it holds a single item, and is still `[7]` rather than a bare 7.
  proof: { kind: output }

- id: daily-list-items-evaluated-once
  lessonId: creating-lists
  category: logic
  stem: The price goes up after the list is made. What is the result of running this program?
  code: |
    single = 3
    fares = [single, single * 2]
    single = 5
    print(fares)
  optionFormat: code
  options:
    - '[5, 10]'
    - '[5, 6]'
    - '[3, 10]'
    - '[3, 6]'
  correctIndex: 3
  explanation: Both values are worked out when the list is built, and its slots refer to 3 and 6. A slot has no link to the name `single`, so moving that name does not turn the list into `[5, 10]`.
  proof: { kind: output }

- id: daily-append-whole-list
  lessonId: changing-a-list
  category: logic
  stem: What is `len(bag)` at the end, or which error stops the program?
  code: |
    bag = ["towel"]
    bag.append(["cap", "goggles"])
  optionFormat: code
  options:
    - '1'
    - '3'
    - TypeError
    - '2'
  correctIndex: 3
  explanation: '`append` adds exactly one item, and here that item is itself a list. To add the two things separately and reach 3, use `extend`.'
  proof:
    kind: value
    expression: len(bag)

- id: daily-rotate-the-rota
  lessonId: changing-a-list
  category: output
  stem: What is the result of running this program?
  code: |
    rota = ["Ali", "Bo", "Cat"]
    rota.append(rota.pop(0))
    print(rota)
  optionFormat: code
  options:
    - '[''Bo'', ''Cat'']'
    - '[''Bo'', ''Cat'', ''Ali'']'
    - '[''Bo'', ''Cat'', 0]'
    - '[''Bo'', ''Cat'', None]'
  correctIndex: 1
  explanation: '`pop(0)` takes Ali off the front and returns the name, and `append` puts it at the back. Unlike `remove`, `pop` hands back the item, so it is not `None` that joins the rota.'
  proof: { kind: output }

- id: daily-assign-to-missing-slot
  lessonId: changing-a-list
  category: concept
  stem: What is the result of running this program?
  code: |
    podium = []
    podium[0] = "Mo"
    print(podium)
  optionFormat: code
  options:
    - IndexError
    - '[0, ''Mo'']'
    - '[''Mo'']'
    - '[]'
  correctIndex: 0
  explanation: Assigning to an index replaces an item, and an empty list has no slot 0 to refill. To get `['Mo']`, make the list longer with `append`.
  proof: { kind: output }

- id: daily-delete-by-index
  lessonId: changing-a-list
  category: syntax
  stem: Which line takes out the advert, leaving `['Intro', 'Finale']`?
  code: |
    tracks = ["Intro", "Advert", "Finale"]
    ____
    print(tracks)
  optionFormat: code
  options:
    - del tracks[1]
    - tracks.remove(1)
    - tracks.pop[1]
    - tracks.del(1)
  correctIndex: 0
  explanation: '`del` is a statement, followed by the slot to delete. `remove` works by value, so `tracks.remove(1)` searches for the number 1 and fails to find it.'
  proof:
    kind: completion
    expectedOutput: '[''Intro'', ''Finale'']'

- id: daily-plus-equals-through-alias
  lessonId: aliases-and-copies
  category: logic
  stem: What is the result of running this program?
  code: |
    home = ["milk"]
    shop = home
    shop += ["jam"]
    shop = shop + ["tea"]
    print(len(home), len(shop))
  optionFormat: code
  options:
    - '3 3'
    - '1 3'
    - '1 2'
    - '2 3'
  correctIndex: 3
  explanation: On a list, `+=` works in place, so the jam goes into the shared list and `home` does not stay at one item. Plain `+` then builds a new list, and only `shop` moves to it.
  proof: { kind: output }

- id: daily-backup-before-change
  lessonId: aliases-and-copies
  category: problem-solving
  stem: What goes in the gap so that the backup survives, and the program prints `[3, 8]`?
  code: |
    scores = [3, 8]
    backup = ____
    scores.pop()
    print(backup)
  optionFormat: code
  options:
    - scores
    - '[scores]'
    - scores.copy
    - scores[:]
  correctIndex: 3
  explanation: A full slice builds a new list with the same items. Plain `scores` would make an alias, which loses the 8 too, and `copy` does its job only when it is called with parentheses.
  proof:
    kind: completion
    expectedOutput: '[3, 8]'

- id: daily-new-list-leaves-alias-behind
  lessonId: aliases-and-copies
  category: output
  stem: You start a fresh list of jobs. What is the result of running this program?
  code: |
    today = ["mop"]
    saved = today
    today = []
    today.append("dust")
    print(saved)
  optionFormat: code
  options:
    - "['mop']"
    - "['dust']"
    - "['mop', 'dust']"
    - '[]'
  correctIndex: 0
  explanation: '`today = []` moves one name to a new list, and `saved` stays with the old one. It does not empty the list that they shared, so `saved` neither loses `mop` nor gains `dust`.'
  proof: { kind: output }

- id: daily-meaning-of-is
  lessonId: aliases-and-copies
  category: concept
  stem: '`mine` and `yours` refer to lists, and `mine is yours` is `True`. What follows?'
  optionFormat: text
  options:
    - One was made as a copy of the other
    - Reassigning one reassigns the other
    - Neither list can be changed any more
    - Appending to one shows in the other
  correctIndex: 3
  explanation: '`is` says that there is one list with two names, so a change to it shows through both. Reassigning is different: it moves only the name on the left of the `=`.'

- id: daily-zip-with-next-item
  lessonId: looping-over-lists
  category: logic
  stem: These are three meter readings. What is the result of running this program?
  code: |
    meter = [10, 14, 21]
    for old, new in zip(meter, meter[1:]):
        print(new - old, end=" ")
  optionFormat: code
  options:
    - IndexError
    - '4 11'
    - '4 7'
    - '0 4 11'
  correctIndex: 2
  explanation: '`meter[1:]` is the same readings moved along by one, so `zip` pairs 10 with 14 and 14 with 21. Both variables advance together: `old` does not stay at 10 to give 11.'
  proof: { kind: output }

- id: daily-enumerate-count-comes-first
  lessonId: looping-over-lists
  category: syntax
  stem: Which line makes this print `0 Chop` and then `1 Fry`?
  code: |
    steps = ["Chop", "Fry"]
    ____
        print(index, step)
  optionFormat: code
  options:
    - 'for step, index in enumerate(steps):'
    - 'for step, index in steps.enumerate():'
    - 'for index, step in enumerate(steps):'
    - 'for index, step in steps.enumerate():'
  correctIndex: 2
  explanation: '`enumerate` is a function, and each of its pairs has the count first and the item second. Python goes by position, not by name, so `step, index` would print `Chop 0`.'
  proof:
    kind: completion
    expectedOutput: "0 Chop\n1 Fry"

- id: daily-update-slots-with-enumerate
  lessonId: looping-over-lists
  category: problem-solving
  stem: Which line doubles the recipe, so that this prints `[100, 160]`?
  code: |
    grams = [50, 80]
    for index, amount in enumerate(grams):
        ____
    print(grams)
  optionFormat: code
  options:
    - amount = grams[index] * 2
    - grams[index] = amount * 2
    - grams[amount] = index * 2
    - grams[index] = index * 2
  correctIndex: 1
  explanation: To change the list, assign to one of its slots, and `index` says which. `amount = grams[index] * 2` works out the right number, but moves only the loop variable to it.
  proof: { kind: completion, expectedOutput: '[100, 160]' }

- id: daily-reversed-keeps-original
  lessonId: looping-over-lists
  category: output
  stem: What is the result of running this program?
  code: |
    stops = ["Ayr", "Perth", "Oban"]
    for stop in reversed(stops):
        print(stop[0], end="")
    print("", stops[0])
  optionFormat: code
  options:
    - POA Perth
    - OPA Ayr
    - POA Ayr
    - OPA Oban
  correctIndex: 1
  explanation: '`reversed` visits the items from last to first, without sorting them. It leaves the list as it was, so index 0 is still `Ayr` and not `Oban`.'
  proof: { kind: output }

- id: daily-split-keeps-empty-field
  lessonId: sort-split-and-join
  category: output
  stem: This customer has no middle name. What is the value of `fields`?
  code: |
    fields = "Ann,,Lee".split(",")
  optionFormat: code
  options:
    - '[''Ann'', '',Lee'']'
    - '[''Ann'', ''Lee'']'
    - '[''Ann'', '''', ''Lee'']'
    - '[''Ann,'', ''Lee'']'
  correctIndex: 2
  explanation: Two commas make two cuts and so three pieces, and the middle one is the empty string. It is not dropped, which keeps the surname at index 2 for every customer.
  proof:
    kind: value
    expression: fields

- id: daily-join-needs-strings
  lessonId: sort-split-and-join
  category: concept
  stem: Which value of `score` makes this program print `2-1`?
  code: |
    score = ____
    print("-".join(score))
  optionFormat: code
  options:
    - '"2, 1"'
    - '["2, 1"]'
    - '[2, 1]'
    - '["2", "1"]'
  correctIndex: 3
  explanation: '`join` puts its separator between the items, and each item must be a string. It does not convert numbers as `print` does, so `[2, 1]` causes a `TypeError`.'
  proof:
    kind: completion
    expectedOutput: '2-1'

- id: daily-middle-house-price
  lessonId: sort-split-and-join
  category: problem-solving
  stem: Which expression finds the middle price by size, `250`?
  code: |
    prices = [250, 900, 180]
    print(____)
  optionFormat: code
  options:
    - prices.sorted()[1]
    - sorted(prices)[1]
    - prices.sort()[1]
    - sorted(prices[1])
  correctIndex: 1
  explanation: '`sorted` returns a new list in order, which you can index straight away. `prices.sort()` does sort the list, but it returns `None`, and that has no index 1.'
  proof:
    kind: completion
    expectedOutput: '250'
