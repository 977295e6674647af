- id: daily-look-up-by-value
  lessonId: keys-and-values
  category: concept
  stem: What does this program give, as output or as an error?
  code: |
    capitals = {"Peru": "Lima"}
    print(capitals["Lima"])
  optionFormat: code
  options:
    - KeyError
    - Peru
    - 'None'
    - 'Peru: Lima'
  correctIndex: 0
  explanation: Look-ups go one way, from key to value, and `"Lima"` is not a key. Python does not search the values to work back to `Peru`.
  proof: { kind: output }

- id: daily-dictionary-literal
  lessonId: keys-and-values
  category: syntax
  stem: What goes in the gap so that the program prints `44`?
  code: |
    codes = ____
    print(codes["UK"])
  optionFormat: code
  options:
    - '{"UK": 44}'
    - '["UK": 44]'
    - '["UK" = 44]'
    - '{"UK" = 44}'
  correctIndex: 0
  explanation: A dictionary is written in curly brackets, with a colon between each key and its value. Square brackets are for looking a key up, and `=` has no place inside the pair.
  proof:
    kind: completion
    expectedOutput: '44'

- id: daily-get-stored-zero
  lessonId: keys-and-values
  category: logic
  stem: What does this program print?
  code: |
    stock = {"figs": 0}
    print(stock.get("figs", 5))
    print(stock.get("plums"))
  optionFormat: code
  options:
    - "5\nNone"
    - "0\n0"
    - "0\nNone"
    - "5\n0"
  correctIndex: 2
  explanation: '`get` uses its default only when the key is missing, so a stored 0 is not replaced by 5. The plums are missing, and with no default given, the result is `None`.'
  proof: { kind: output }

- id: daily-translate-or-keep
  lessonId: keys-and-values
  category: problem-solving
  stem: Which expression expands the words it knows and keeps the rest, to print `see you soon`?
  code: |
    short = {"c": "see", "u": "you"}
    for word in ["c", "u", "soon"]:
        print(____, end=" ")
  optionFormat: code
  options:
    - short.get(word)
    - short.get(word, "word")
    - short.get(word, word)
    - short[word] or word
  correctIndex: 2
  explanation: The default can be the word itself, so an unknown word passes through unchanged. `short[word] or word` stops with a `KeyError` on `soon`, before `or` can help.
  proof:
    kind: completion
    expectedOutput: see you soon

- id: daily-overwrite-keeps-position
  lessonId: updating-a-dictionary
  category: output
  stem: What is `list(orders)` at the end?
  code: |
    orders = {"Zoe": "tea", "Al": "cola"}
    orders["Mo"] = "milk"
    orders["Zoe"] = "juice"
  optionFormat: code
  options:
    - '[''Al'', ''Mo'', ''Zoe'']'
    - '[''Zoe'', ''Al'', ''Mo'']'
    - '[''Zoe'', ''Mo'', ''Al'']'
    - '[''Zoe'', ''Al'', ''Mo'', ''Zoe'']'
  correctIndex: 1
  explanation: Keys stay in the order in which they were first added. Changing Zoe's drink overwrites her value, and does not send her to the back of the queue.
  proof:
    kind: value
    expression: list(orders)

- id: daily-pop-twice-with-default
  lessonId: updating-a-dictionary
  category: logic
  stem: Someone tries the same voucher twice. What is the result?
  code: |
    vouchers = {"SPRING": 5}
    first = vouchers.pop("SPRING", 0)
    second = vouchers.pop("SPRING", 0)
    print(first, second)
  optionFormat: code
  options:
    - '5 5'
    - KeyError
    - '5 0'
    - '0 0'
  correctIndex: 2
  explanation: The first `pop` returns 5 and removes the pair. The second finds no such key and returns its default. Only without that default would there be a `KeyError`.
  proof: { kind: output }

- id: daily-choices-over-defaults
  lessonId: updating-a-dictionary
  category: problem-solving
  stem: Which line applies the reader's choice and keeps the other setting, to print `18 dark`?
  code: |
    style = {"size": 12, "mode": "dark"}
    choice = {"size": 18}
    ____
    print(style["size"], style["mode"])
  optionFormat: code
  options:
    - choice.update(style)
    - style = choice
    - style = style.update(choice)
    - style.update(choice)
  correctIndex: 3
  explanation: '`update` changes the dictionary before the dot, and the argument''s values win. `choice.update(style)` goes the wrong way, and overwrites the reader''s 18 with 12.'
  proof:
    kind: completion
    expectedOutput: '18 dark'

- id: daily-add-a-new-pair
  lessonId: updating-a-dictionary
  category: syntax
  stem: 'Which line makes this program print `{''Ivy'': 7}`?'
  code: |
    ages = {}
    ____
    print(ages)
  optionFormat: code
  options:
    - ages.append("Ivy", 7)
    - ages.add("Ivy", 7)
    - ages["Ivy"] = 7
    - ages.get("Ivy", 7)
  correctIndex: 2
  explanation: Assigning to a key that is not there creates the pair. Dictionaries have no `add` or `append`, and `get` would return the 7 without storing it.
  proof:
    kind: completion
    expectedOutput: '{''Ivy'': 7}'

- id: daily-max-compares-keys
  lessonId: looping-over-dictionaries
  category: output
  stem: What does this program give, as output or as an error?
  code: |
    votes = {"Amy": 9, "Tom": 4}
    print(max(votes))
  optionFormat: code
  options:
    - Tom
    - ('Amy', 9)
    - Amy
    - TypeError
  correctIndex: 0
  explanation: Going through a dictionary gives its keys, so `max` compares the names, and `Tom` is later in the alphabet. Amy has more votes, but the values are never looked at.
  proof: { kind: output }

- id: daily-items-with-one-variable
  lessonId: looping-over-dictionaries
  category: concept
  stem: What does this program give, as output or as an error?
  code: |
    tides = {"high": 6}
    for entry in tides.items():
        print(entry)
  optionFormat: code
  options:
    - high 6
    - ('high', 6)
    - ValueError
    - '{''high'': 6}'
  correctIndex: 1
  explanation: '`items` gives each pair as a tuple, and a single loop variable receives it whole. To print `high 6`, unpack it into two variables and print both.'
  proof: { kind: output }

- id: daily-search-the-values
  lessonId: looping-over-dictionaries
  category: problem-solving
  stem: Which expression finds out that Raj has a room, and prints `True`?
  code: |
    rooms = {101: "Una", 102: "Raj"}
    print(____)
  optionFormat: code
  options:
    - '"Raj" in rooms.values()'
    - '"Raj" in rooms.items()'
    - '"Raj" in rooms.keys()'
    - '"Raj" in rooms'
  correctIndex: 0
  explanation: The guests are the values, so that is the view to search. Plain `in rooms` looks only at the room numbers, and `items` holds whole pairs, none of which equals `"Raj"`.
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-loop-value-reassigned
  lessonId: looping-over-dictionaries
  category: logic
  stem: This loop is meant to raise the fares. What does `fares["bus"]` give afterwards?
  code: |
    fares = {"bus": 2, "tram": 3}
    for mode, fare in fares.items():
        fare += 1
  optionFormat: code
  options:
    - '4'
    - '2'
    - '3'
    - RuntimeError
  correctIndex: 1
  explanation: '`fare += 1` moves the loop variable to a new number, and the dictionary still refers to the old one. To make the bus cost 3, assign to `fares[mode]`.'
  proof:
    kind: value
    expression: fares["bus"]

- id: daily-tally-wrong-default
  lessonId: counting-and-grouping
  category: logic
  stem: This tally has a bug. What is `seen` at the end?
  code: |
    seen = {}
    for bird in ["owl", "jay", "owl"]:
        seen[bird] = seen.get(bird, 1) + 1
  optionFormat: code
  options:
    - '{''owl'': 2, ''jay'': 1}'
    - '{''owl'': 4, ''jay'': 2}'
    - '{''owl'': 3, ''jay'': 2}'
    - '{''owl'': 2, ''jay'': 2}'
  correctIndex: 2
  explanation: A new bird starts from the default, 1, and has 1 added at once, so every count is one too high. With a default of 0, you would get the true counts, 2 and 1.
  proof:
    kind: value
    expression: seen

- id: daily-setdefault-keeps-first
  lessonId: counting-and-grouping
  category: concept
  stem: Two people try to claim the same desk. What does this print?
  code: |
    desks = {}
    desks.setdefault(4, "Una")
    owner = desks.setdefault(4, "Raj")
    print(owner, desks[4])
  optionFormat: code
  options:
    - Una Una
    - Raj Raj
    - Raj Una
    - Una Raj
  correctIndex: 0
  explanation: '`setdefault` stores its default only when the key is missing, and then returns whatever the key holds. Unlike an assignment, the second call does not overwrite Una with Raj.'
  proof: { kind: output }

- id: daily-group-by-word-length
  lessonId: counting-and-grouping
  category: output
  stem: A crossword setter files words by length. What does this print?
  code: |
    words = {}
    for word in ["oak", "pine", "elm"]:
        size = len(word)
        words.setdefault(size, [])
        words[size].append(word)
    print(words[3])
  optionFormat: code
  options:
    - '[''elm'', ''oak'']'
    - '[''oak'', ''elm'']'
    - '[''oak'']'
    - '[''elm'']'
  correctIndex: 1
  explanation: Both three-letter words are appended to one list, in the order that they arrive. `setdefault` leaves an existing list alone, so `oak` is not wiped out when `elm` comes along.
  proof: { kind: output }

- id: daily-path-through-records
  lessonId: nested-data
  category: problem-solving
  stem: Which expression prints `1815`?
  code: |
    books = [
        {"title": "Kim", "year": 1901},
        {"title": "Emma", "year": 1815},
    ]
    print(____)
  optionFormat: code
  options:
    - books[1]["year"]
    - books[1][1]
    - books["Emma"]["year"]
    - books["year"][1]
  correctIndex: 0
  explanation: The outer object is a list, so the first step is an index, and the record inside takes a key. `books["Emma"]` fails, because a list cannot look a record up by its title.
  proof:
    kind: completion
    expectedOutput: '1815'

- id: daily-length-of-nested-data
  lessonId: nested-data
  category: output
  stem: What does this program print?
  code: |
    bands = {
        "Reeds": ["Al", "Bo", "Cy"],
        "Brass": ["Di"],
    }
    brass = bands["Brass"]
    brass.append("Ed")
    print(len(bands), len(bands["Brass"]))
  optionFormat: code
  options:
    - '2 2'
    - '2 1'
    - '4 1'
    - '5 2'
  correctIndex: 0
  explanation: '`len(bands)` counts only the two keys. `brass` is the very list inside the dictionary, not a copy, so that list does not stay at one player when Ed joins.'
  proof: { kind: output }
