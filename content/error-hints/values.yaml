# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: int-from-empty-text
  exceptionType: ValueError
  messagePattern: "^invalid literal for int\\(\\) with base 10: '(?: |\\\\n)*'$"
  hintTemplate: '`int` was given blank text, so there was no number to read. If it came from `input`, look for an empty line among the answers. If it came from a file or from `split`, skip the blank pieces.'
  lessonId: converting-types
  sampleCode: |
    age = int("")

- id: int-from-decimal-text
  exceptionType: ValueError
  messagePattern: "^invalid literal for int\\(\\) with base 10: ' *(-?\\d*\\.\\d+)(?: |\\\\n)*'$"
  hintTemplate: '`int` reads only whole numbers from text, and `"$1"` has a decimal point. Use `float` to read it. If you then need a whole number, pass the result to `round` or `int`.'
  lessonId: converting-types
  sampleCode: |
    price = int("2.5")

- id: int-from-prompt
  exceptionType: ValueError
  messagePattern: "^(?:invalid literal for (int)\\(\\) with base 10|could not convert string to (float)): ('[A-Za-z].{0,80}[:?] ?')$"
  hintTemplate: '`$1$2` was given the text `$3`, which is not a number. If that is a question for the user, it needs to go through `input` first, as in `$1$2(input($3))`.'
  lessonId: asking-for-input
  sampleCode: |
    age = input(int("Age? "))

- id: int-from-several-numbers
  exceptionType: ValueError
  messagePattern: "^invalid literal for int\\(\\) with base 10: ('\\d+[ ,][\\d ,]*')$"
  hintTemplate: '`int` reads one whole number, with no commas or spaces inside it, but was given `$1`. If that is several numbers, `split` the text and convert each piece. If it is one number, leave out the separators.'
  lessonId: sort-split-and-join
  sampleCode: |
    total = int(input("Numbers? "))
  sampleStdin: |
    3 4

- id: int-from-invalid-text
  exceptionType: ValueError
  messagePattern: '^invalid literal for int\(\) with base 10: (.+)'
  hintTemplate: '`int` was given the text `$1`, which is not a whole number written in digits. Check where that text comes from, such as the order of the answers to `input`. To cope with bad answers, test with `isdigit` first or catch the `ValueError`.'
  lessonId: converting-types
  sampleCode: |
    age = int(input("Age? "))
  sampleStdin: |
    ten

- id: float-from-empty-text
  exceptionType: ValueError
  messagePattern: "^could not convert string to float: '(?: |\\\\n)*'$"
  hintTemplate: '`float` was given blank text, so there was no number to read. If it came from `input`, look for an empty line among the answers. If it came from a file or from `split`, skip the blank pieces.'
  lessonId: converting-types
  sampleCode: |
    price = float("")

- id: float-from-invalid-text
  exceptionType: ValueError
  messagePattern: '^could not convert string to float: (.{1,200})'
  hintTemplate: '`float` was given the text `$1`, which it cannot read as a number. It needs something like `4.5`, with a full stop for the decimal point and no commas, units or currency signs. Check where that text comes from.'
  lessonId: converting-types
  sampleCode: |
    price = float("£4.50")

- id: too-many-values
  exceptionType: ValueError
  messagePattern: ^too many values to unpack \(expected (\d+)
  hintTemplate: There are more values than names to unpack them into, as this line has room for only $1. Print what is being unpacked, and use one name for each value. In a `for` loop, pairs come from `items()` on a dictionary, or from `enumerate` or `zip`.
  lessonId: unpacking
  sampleCode: |
    name, age = "Ada", 36, "London"

- id: too-few-values
  exceptionType: ValueError
  messagePattern: ^not enough values to unpack \(expected ((?:at least )?\d+), got (\d+)
  hintTemplate: The names on this line need $1 values, but received $2. Print what is being unpacked to see what is missing. If it comes from `split`, check that the text contains the separator.
  lessonId: unpacking
  sampleCode: |
    first, last = "Ada".split()

- id: item-not-in-list
  exceptionType: ValueError
  messagePattern: "^(list|tuple)\\.(remove|index)\\(x\\): x not in"
  hintTemplate: '`$2` looked for a value that is not in the $1. It takes the item itself, not a position, and `"3"` is not the same as `3`. Test with `in` first if the item may be missing.'
  lessonId: changing-a-list
  sampleCode: |
    basket = ["milk", "eggs"]
    basket.remove("bread")

- id: substring-not-found
  exceptionType: ValueError
  messagePattern: ^substring not found
  hintTemplate: The text that you searched for is not in the string, and capital letters count. Test with `in` first, or use `find`, which returns `-1` when there is no match.
  lessonId: searching-and-replacing
  sampleCode: |
    print("teapot".index("T"))

- id: extreme-of-empty-collection
  exceptionType: ValueError
  messagePattern: ^(max|min)\(\) iterable argument is empty
  hintTemplate: '`$1` was given an empty collection, so it has nothing to pick. Check that the collection is filled before this line, or supply a fallback, as in `$1(values, default=0)`.'
  lessonId: creating-lists
  sampleCode: |
    scores = []
    print(max(scores))

- id: empty-separator
  exceptionType: ValueError
  messagePattern: ^empty separator
  hintTemplate: A string cannot be split at an empty separator. Use `list(text)` to get its characters, or `text.split()` to get its words.
  lessonId: sort-split-and-join
  sampleCode: |
    letters = "tea".split("")

- id: negative-maths-argument
  exceptionType: ValueError
  messagePattern: ^expected a nonnegative input|^factorial\(\) not defined for negative
  hintTemplate: This maths function does not work on negative numbers. Print the value that you pass to it, and use an `if` to deal with anything below zero.
  lessonId: maths-and-random-numbers
  sampleCode: |
    import math
    print(math.sqrt(-4))

- id: non-positive-logarithm
  exceptionType: ValueError
  messagePattern: ^expected a positive input
  hintTemplate: A logarithm needs a number greater than zero. Print the value that you pass in, and use an `if` to deal with zero and negative numbers.
  lessonId: maths-and-random-numbers
  sampleCode: |
    import math
    print(math.log(0))

- id: empty-random-range
  exceptionType: ValueError
  messagePattern: ^empty range (?:in|for) (randint|randrange)
  hintTemplate: '`$1` has no numbers to choose from between these limits. Put the smaller one first, as in `$1(1, 6)`. If a limit comes from `len`, check that the collection is not empty.'
  lessonId: maths-and-random-numbers
  sampleCode: |
    import random
    print(random.randint(6, 1))

- id: sample-too-large
  exceptionType: ValueError
  messagePattern: ^Sample larger than population
  hintTemplate: '`random.sample` never picks the same item twice, so the count must be between 0 and the number of items. Change the count, or use `random.choices` to allow repeats.'
  lessonId: maths-and-random-numbers
  sampleCode: |
    import random
    print(random.sample([1, 2], 3))

- id: zero-step
  exceptionType: ValueError
  messagePattern: ^(?:(range)\(\) arg 3 must not|(slice) step cannot) be zero
  hintTemplate: The third number of a $1$2 is its step, and a step of 0 would never move. Leave it out to go up in ones, or use `-1` to go backwards.
  lessonId: for-and-range
  sampleCode: |
    for number in range(1, 10, 0):
        print(number)

- id: number-format-on-string
  exceptionType: ValueError
  messagePattern: ^Unknown format code '[bdefgnox%]' for object of type 'str'|^Cannot specify '[,_]' with 's'
  hintTemplate: The format after the colon is for numbers, but the value is a string, even if it looks like a number. Convert it with `float` or `int` first.
  lessonId: f-strings
  sampleCode: |
    price = "4.5"
    print(f"{price:.2f}")

- id: integer-format-on-float
  exceptionType: ValueError
  messagePattern: ^Unknown format code '([bdoxX])' for object of type 'float'
  hintTemplate: The format `$1` is for whole numbers, but the value is a float, as the result of `/` is. Convert it with `round` or `int`, or use a format such as `.0f`.
  lessonId: f-strings
  sampleCode: |
    print(f"{10 / 2:d}")

- id: invalid-format-spec
  exceptionType: ValueError
  messagePattern: ^Invalid format specifier|^Format specifier missing precision|^Precision not allowed in integer|^Unknown format code
  hintTemplate: The format after the colon in the braces does not work for this value. For two decimal places, write `{price:.2f}`, with no space before the `}`. Any alignment, width and comma come first, as in `{price:>10,.2f}`.
  lessonId: f-strings
  sampleCode: |
    price = 4.5
    print(f"{price:2.f}")

- id: closed-file
  exceptionType: ValueError
  messagePattern: ^I/O operation on closed file
  hintTemplate: The file was already closed when this line tried to use it. A file closes when its `with` block ends or when you call `close`. Move this line before that point, or open the file again.
  lessonId: with-and-file-modes
  sampleCode: |
    with open("notes.txt", "w") as file:
        file.write("Milk")
    file.write("Eggs")

- id: invalid-file-mode
  exceptionType: ValueError
  messagePattern: "^invalid mode: '|^[Mm]ust have exactly one of create/read/write/append mode"
  hintTemplate: '`open` does not accept this mode. Use `"r"` to read, `"w"` to write a file afresh or `"a"` to add to its end.'
  lessonId: with-and-file-modes
  sampleCode: |
    file = open("notes.txt", "write")

- id: impossible-date
  exceptionType: ValueError
  messagePattern: ^(?:(day) -?\d+ must be in range|(month|year|hour|minute|second) must be in \d)
  hintTemplate: 'The value given for the $1$2 is outside the range that the message shows. Check the order of the numbers: a date takes the year, then the month, then the day, and any hours and minutes come after those.'
  lessonId: dates-and-times
  sampleCode: |
    from datetime import date
    print(date(25, 12, 2024))

- id: date-format-mismatch
  exceptionType: ValueError
  messagePattern: ^time data ('[^']*') does not match format ('[^']*')
  hintTemplate: The text `$1` does not fit the format `$2`. The parts must be in the same order, with the same separators. `%d` is the day, `%m` the month and `%Y` a four-digit year.
  lessonId: dates-and-times
  sampleCode: |
    from datetime import datetime
    datetime.strptime("25/12", "%Y-%m")

- id: invalid-iso-date
  exceptionType: ValueError
  messagePattern: '^Invalid isoformat string: (.{1,200})'
  hintTemplate: The text `$1` is not in the ISO form that `fromisoformat` reads, such as `2024-03-09` or `14:30`. Rewrite it that way, or use `datetime.strptime` with a format of your own.
  lessonId: dates-and-times
  sampleCode: |
    from datetime import date
    date.fromisoformat("9/3/2024")

- id: dictionary-from-non-pairs
  exceptionType: ValueError
  messagePattern: ^dictionary update sequence element
  hintTemplate: '`dict` and `update` need pairs of a key and a value, and were given something else. Pass a dictionary, as in `prices.update({"tea": 2})`, or set one entry with `prices["tea"] = 2`.'
  lessonId: updating-a-dictionary
  sampleCode: |
    prices = {}
    prices.update(["tea", 2])

- id: mutable-dataclass-default
  exceptionType: ValueError
  messagePattern: ^mutable default <class '(?:\w+\.)?([^']+)'> for field (\S+)
  hintTemplate: The default for `$2` would be one `$1` shared by every instance. Import `field` from `dataclasses` and write `field(default_factory=$1)`, so that each instance gets its own.
  lessonId: dataclasses-and-enums
  sampleCode: |
    from dataclasses import dataclass

    @dataclass
    class Basket:
        items: list = []

- id: unknown-csv-field
  exceptionType: ValueError
  messagePattern: '^dict contains fields not in fieldnames: (.{1,200})'
  hintTemplate: The CSV writer has no column for $1. Every key in a row must be listed in `fieldnames`, with the same spelling and capital letters.
  lessonId: csv-files
  sampleCode: |
    from csv import DictWriter

    file = open("pets.csv", "w")
    writer = DictWriter(file, ["name"])
    writer.writerow({"age": 3})

- id: invalid-enum-value
  exceptionType: ValueError
  messagePattern: ^(-?\d+|'[^']*') is not a valid ([A-Z][a-z]\w*)$
  hintTemplate: '`$2` does not accept the value `$1`. Calling an enum looks up a member by its value, which must match exactly. To look one up by its name, use square brackets.'
  lessonId: dataclasses-and-enums
  sampleCode: |
    from enum import Enum

    class Size(Enum):
        SMALL = 1

    print(Size("SMALL"))

- id: too-many-digits
  exceptionType: ValueError
  messagePattern: ^Exceeds the limit \((\d+) digits\)
  hintTemplate: This number has more than $1 digits, which is too long for Python to convert to or from text. Check for a `**` that should be `*`, or try smaller values.
  lessonId: arithmetic
  sampleCode: |
    print(10 ** 5000)

- id: value-error
  exceptionType: ValueError
  hintTemplate: A value was refused, and the message usually says why. Print the values used on this line to see which one it was. If your own `raise` did this on purpose, catch it with `try` and `except ValueError`.
  lessonId: try-and-except
  sampleCode: |
    raise ValueError("age is negative")
