- id: daily-look-up-by-value
  lessonId: keys-and-values
  category: concept
  stem: What is the result of running this program?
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

- id: daily-key-in-variable-or-quotes
  lessonId: keys-and-values
  category: syntax
  stem: A kitchen shop looks up two prices. What is the result of running this program?
  code: |
    prices = {"dish": 4, "pan": 9}
    dish = "pan"
    print(prices[dish], prices["dish"])
  optionFormat: code
  options:
    - 9 4
    - 4 4
    - 9 9
    - pan 4
  correctIndex: 0
  explanation: Without quotation marks, `dish` is a variable, so the first key is its value, `"pan"`. Only the quoted `"dish"` means the key with that spelling, which is why the two prices are not both 4.
  proof: { kind: output }

- id: daily-get-stored-zero
  lessonId: keys-and-values
  category: logic
  stem: What is the result of running this program?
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

- id: daily-remove-key-not-value
  lessonId: updating-a-dictionary
  category: syntax
  stem: The shop has stopped selling figs. Which line makes this print `False`?
  code: |
    stock = {"fig": 3, "yam": 8}
    ____
    print("fig" in stock)
  optionFormat: code
  options:
    - stock["fig"] = None
    - del stock["fig"]
    - stock["fig"] = 0
    - stock.remove("fig")
  correctIndex: 1
  explanation: '`del` takes out the whole pair. Storing `0` or `None` changes only the value, and `in` looks at the keys, so it would still find `"fig"`.'
  proof: { kind: completion, expectedOutput: 'False' }

- id: daily-pop-twice-with-default
  lessonId: updating-a-dictionary
  category: logic
  stem: Someone tries the same voucher twice. What is the result of running this program?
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

- id: daily-move-value-to-new-key
  lessonId: updating-a-dictionary
  category: problem-solving
  stem: "Jo passes her booking to Al. Which line makes this print `{'Al': 4}`?"
  code: |
    seats = {"Jo": 4}
    ____
    print(seats)
  optionFormat: code
  options:
    - seats["Al"] = seats.get("Jo")
    - seats["Jo"] = seats.pop("Al")
    - seats["Al"] = seats.pop("Jo")
    - 'seats.update({"Jo": "Al"})'
  correctIndex: 2
  explanation: "`pop` removes Jo's pair and returns the 4, which is then stored under the new key. `get` also returns the 4, but only reads it, so both people would have a booking."
  proof: { kind: completion, expectedOutput: "{'Al': 4}" }

- id: daily-delete-keys-during-loop
  lessonId: looping-over-dictionaries
  category: problem-solving
  stem: "What goes in the gap to drop the spent gift card, and print `{'toys': 5}`?"
  code: |
    cards = {"books": 0, "toys": 5}
    for shop in ____:
        if cards[shop] == 0:
            del cards[shop]
    print(cards)
  optionFormat: code
  options:
    - list(cards)
    - cards.keys()
    - cards.items()
    - cards
  correctIndex: 0
  explanation: '`list(cards)` is a separate list of the keys, which stays the same while the dictionary shrinks. `cards.keys()` is only a view of the dictionary, so deleting during that loop causes a `RuntimeError`.'
  proof: { kind: completion, expectedOutput: "{'toys': 5}" }

- id: daily-items-with-one-variable
  lessonId: looping-over-dictionaries
  category: concept
  stem: What is the result of running this program?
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
  stem: This loop is meant to raise the fares. What does `fares["bus"]` give afterwards, or which error stops the program?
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

- id: daily-tally-words-not-characters
  lessonId: counting-and-grouping
  category: logic
  stem: What goes in the gap to count the words of this chant, and print `2`?
  code: |
    chant = "go team go"
    seen = {}
    for word in ____:
        seen[word] = seen.get(word, 0) + 1
    print(seen.get("go", 0))
  optionFormat: code
  options:
    - list(chant)
    - chant.split(",")
    - chant.split()
    - chant.strip()
  correctIndex: 2
  explanation: The keys of a tally are whatever the loop visits, and `split()` cuts the chant into words. `list(chant)` gives single characters, even to a loop variable called `word`, so `"go"` would never be a key.
  proof: { kind: completion, expectedOutput: '2' }

- id: daily-setdefault-keeps-first
  lessonId: counting-and-grouping
  category: concept
  stem: Two people try to claim the same desk. What is the result of running this program?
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
  stem: A crossword setter files words by length. What is the result of running this program?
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

- id: daily-total-of-one-column
  lessonId: nested-data
  category: output
  stem: Each row holds one day's sales of tea and of cake. What is the result of running this program?
  code: |
    sales = [[1, 2], [3, 4], [5, 6]]
    total = 0
    for day in sales:
        total += day[1]
    print(total)
  optionFormat: code
  options:
    - '12'
    - '7'
    - '9'
    - '21'
  correctIndex: 0
  explanation: '`day` is one inner list at a time, so `day[1]` picks 2, then 4, then 6. It is `sales[1]` that means the whole middle row, which adds up to 7.'
  proof: { kind: output }

- id: daily-length-of-nested-data
  lessonId: nested-data
  category: output
  stem: What is the result of running this program?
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
