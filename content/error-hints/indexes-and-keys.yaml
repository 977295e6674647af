# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: list-index-out-of-range
  exceptionType: IndexError
  messagePattern: ^(list|tuple) index out of range
  hintTemplate: The $1 has no item at that index. Indexes start at 0, so the last of three items is at index 2, and an empty $1 has none at all. Print the index and the `len` of the $1 just before this line.
  lessonId: creating-lists
  sampleCode: |
    days = ["Mon", "Tue", "Wed"]
    print(days[3])

- id: string-index-out-of-range
  exceptionType: IndexError
  messagePattern: ^string index out of range
  hintTemplate: The string has no character at that index. Indexes start at 0, so the last one is the length minus 1, and an empty string has none at all. Print the index and the string just before this line.
  lessonId: string-indexing
  sampleCode: |
    word = "tea"
    print(word[len(word)])

- id: list-assignment-out-of-range
  exceptionType: IndexError
  messagePattern: ^list assignment index out of range
  hintTemplate: The list has no item at that index to replace or delete. Assigning to an index never makes a list longer, so use `append` to add an item. Remember that indexes start at 0.
  lessonId: changing-a-list
  sampleCode: |
    names = []
    names[0] = "Ada"

- id: pop-from-empty-collection
  exceptionType: IndexError
  messagePattern: ^pop from (?:an )?empty (list|deque)
  hintTemplate: The program tried to take an item from a $1 that is empty. Check that something is left first, with a test such as `if items:` or `while items:`.
  lessonId: changing-a-list
  sampleCode: |
    queue = []
    queue.pop()

- id: pop-index-out-of-range
  exceptionType: IndexError
  messagePattern: ^pop index out of range
  hintTemplate: '`pop` takes an index, counted from 0, and the list has no item at this one. To take an item out by its value, use `remove`.'
  lessonId: changing-a-list
  sampleCode: |
    scores = [10, 20, 30]
    scores.pop(20)

- id: choice-from-empty-sequence
  exceptionType: IndexError
  messagePattern: ^Cannot choose from an empty sequence
  hintTemplate: '`random.choice` was given nothing to choose from. Check that the list or string has been filled, and not emptied again, before this line.'
  lessonId: maths-and-random-numbers
  sampleCode: |
    import random
    print(random.choice([]))

- id: missing-format-argument
  exceptionType: IndexError
  messagePattern: ^Replacement index \d+ out of range
  hintTemplate: A pair of braces in the string has no matching value in the call to `format`. Pass one value for each pair, or use an f-string, as in `f"Hi {name}"`.
  lessonId: f-strings
  sampleCode: |
    print("{} and {}".format("Fish"))

- id: missing-regex-group
  exceptionType: IndexError
  messagePattern: ^no such group
  hintTemplate: The pattern has no group with that number or name. Groups are made with parentheses and counted from 1, while `group(0)` is the whole match.
  lessonId: regular-expressions
  sampleCode: |
    import re
    found = re.search(r"\d+", "Room 12")
    print(found.group(1))

- id: index-error
  exceptionType: IndexError
  hintTemplate: The program asked for a position that does not exist. Indexes start at 0 and stop one short of the length, so print both to compare them.
  lessonId: creating-lists
  sampleCode: |
    print(range(3)[5])

- id: pop-from-empty-set-or-dictionary
  exceptionType: KeyError
  messagePattern: "^'(?:pop from an empty (set)|popitem\\(\\): (dictionary) is empty)'$"
  hintTemplate: The program tried to take an item from a $1$2 that is empty. Check that something is left first, with a test such as `if items:`.
  lessonId: sets
  sampleCode: |
    guests = set()
    guests.pop()

- id: missing-number-key
  exceptionType: KeyError
  messagePattern: ^(-?\d+)$
  hintTemplate: The dictionary or set does not contain the number `$1`. A dictionary finds values by key, not by position, and `$1` is a different key from `"$1"`. Print it to see what it holds, or test with `in` first.
  lessonId: keys-and-values
  sampleCode: |
    prices = {"tea": 2, "cake": 3}
    print(prices[0])

- id: missing-string-key
  exceptionType: KeyError
  messagePattern: ^('.{0,80}'|".{0,80}")$
  hintTemplate: Python looked for the key `$1` and did not find it. Keys must match exactly, including capital letters and spaces. If it may be missing, test with `in` first, or use a dictionary's `get` method to supply a default.
  lessonId: keys-and-values
  sampleCode: |
    prices = {"tea": 2, "cake": 3}
    print(prices["Tea"])

- id: key-error
  exceptionType: KeyError
  hintTemplate: Python looked for a key and did not find it. Print the dictionary or set to see what it holds, and test with `in` before you use a key that may be missing.
  lessonId: keys-and-values
  sampleCode: |
    seats = {(1, 1): "Ada"}
    print(seats[(2, 1)])
