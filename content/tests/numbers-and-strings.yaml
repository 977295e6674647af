order: 2
title: Numbers and strings
difficulty: beginner
moduleIds:
  - numbers-and-operators
  - strings
questions:
  - id: calculation-that-gives-an-integer
    lessonId: arithmetic
    category: concept
    stem: Each of these comes to six. Which one gives an `int` rather than a `float`?
    optionFormat: code
    options:
      - 12 / 2
      - 1.5 * 4
      - 2 * 3
      - 7.0 - 1
    correctIndex: 2
    explanation: Multiplying two integers gives an integer. `12 / 2` also has two integers and divides exactly, but `/` always gives a float.
    proof:
      kind: completion
      template: print(type(____))
      expectedOutput: <class 'int'>

  - id: volume-of-a-cube
    lessonId: arithmetic
    category: syntax
    stem: A cube has sides of 5 cm. What goes in the gap to print its volume, 5 to the power of 3?
    code: |
      side = 5
      print(____)
    optionFormat: code
    options:
      - side ^ 3
      - 3 ** side
      - 3 ^ side
      - side ** 3
    correctIndex: 3
    explanation: Two stars raise the number on the left to the power on the right, giving 125. A calculator uses `^` for this, but in Python that symbol does an unrelated job.
    proof:
      kind: completion
      expectedOutput: '125'

  - id: apostrophe-inside-a-string
    lessonId: creating-strings
    category: syntax
    stem: Which line prints `We're shut`?
    optionFormat: code
    options:
      - print("We're shut")
      - print('We'\re shut')
      - print('We/'re shut')
      - print('We're shut')
    correctIndex: 0
    explanation: Double quotation marks can hold an apostrophe. Between single marks the apostrophe ends the string early, unless a backslash comes just before it.
    proof:
      kind: completion
      template: ____
      expectedOutput: We're shut

  - id: index-from-both-ends
    lessonId: string-indexing
    category: output
    stem: What is the result of running this program?
    code: |
      city = "Bristol"
      print(city[1], city[-2])
    optionFormat: code
    options:
      - B t
      - r o
      - B o
      - r t
    correctIndex: 1
    explanation: Indexes start at 0, so index 1 is `r` and not `B`. From the other end, -1 is `l` and -2 is `o`.
    proof:
      kind: output

  - id: change-after-coffees
    lessonId: order-of-operations
    category: output
    stem: What is the result of running this program?
    code: |
      print(20 - 4 * 3 + 2)
    optionFormat: code
    options:
      - '10'
      - '6'
      - '80'
      - '50'
    correctIndex: 0
    explanation: Multiplying comes first, leaving 20 - 12 + 2, which is worked from the left. You would get 6 by adding first, but `+` does not outrank `-`.
    proof:
      kind: output

  - id: meaning-of-immutable-string
    lessonId: string-methods
    category: concept
    stem: '`name` refers to the string `"priya"`. What does the call `name.upper()` do?'
    optionFormat: text
    options:
      - It changes the string and also returns it
      - It returns a new string and leaves `name` alone
      - It changes the string and returns nothing at all
      - It makes a new string and moves `name` to it
    correctIndex: 1
    explanation: 'Strings are immutable, so the method can only build a new one and return it. `name` does not move to that string unless you assign it: `name = name.upper()`.'

  - id: call-a-function-in-math
    lessonId: maths-and-random-numbers
    category: syntax
    stem: A square lawn covers 49 square metres. What goes in the gap to print the length of a side, `7.0`?
    code: |
      import math

      print(____)
    optionFormat: code
    options:
      - math.sqrt(49)
      - sqrt.math(49)
      - math(sqrt(49))
      - sqrt(49)
    correctIndex: 0
    explanation: Write the module's name, a dot and then the function. `import math` gives you only the name `math`, so `sqrt(49)` alone is a `NameError`.
    proof:
      kind: completion
      expectedOutput: '7.0'

  - id: days-beyond-whole-weeks
    lessonId: division-and-remainders
    category: problem-solving
    stem: A trip lasts 45 days. What goes in the gap to print how many days are left over after the whole weeks?
    code: |
      days = 45
      print(____)
    optionFormat: code
    options:
      - 7 % days
      - 7 // days
      - days // 7
      - days % 7
    correctIndex: 3
    explanation: '`%` gives the remainder: six weeks use 42 days and leave 3. `days // 7` counts the whole weeks instead.'
    proof:
      kind: completion
      expectedOutput: '3'

  - id: slice-middle-of-booking-code
    lessonId: slicing
    category: problem-solving
    stem: Which slice prints the room number, `204`?
    code: |
      booking = "RM204B"
      print(____)
    optionFormat: code
    options:
      - booking[2:5]
      - booking[2:4]
      - booking[3:4]
      - booking[3:5]
    correctIndex: 0
    explanation: The digits are at indexes 2, 3 and 4, and a slice ends just before its stop index. `booking[2:4]` therefore gives only `20`.
    proof:
      kind: completion
      expectedOutput: '204'

  - id: f-string-fills-only-braces
    lessonId: f-strings
    category: output
    stem: What is the result of running this program?
    code: |
      nights = 3
      print(f"nights: {nights * 2}")
    optionFormat: code
    options:
      - '3: 6'
      - 'nights: 6'
      - 'nights: 3 * 2'
      - '3: 3 * 2'
    correctIndex: 1
    explanation: The whole expression in braces is worked out, so you see `6` rather than `3 * 2`. Outside the braces, `nights` is ordinary text.
    proof:
      kind: output

  - id: why-float-sum-has-extra-digits
    lessonId: floats-and-rounding
    category: concept
    stem: '`print(1.1 + 2.2)` shows `3.3000000000000003`. Why?'
    optionFormat: text
    options:
      - '`+` always rounds a float up, to be on the safe side'
      - Python adds a small random amount to each float
      - Most decimals cannot be stored exactly in binary
      - '`print` pads every float to the same length'
    correctIndex: 2
    explanation: 'Each number is stored as the nearest float, and the tiny differences can show in a sum. `print` adds no padding: `print(1.5 + 2.25)` shows just `3.75`.'

  - id: purpose-of-a-random-seed
    lessonId: maths-and-random-numbers
    category: concept
    stem: A raffle program calls `random.seed(4)` once, then draws three numbers with `random.randint(1, 90)`. What does the seed do?
    optionFormat: text
    options:
      - The first number in every run is a 4
      - Every run draws the same three numbers
      - The three numbers in a run are all equal
      - None of the three numbers is below 4
    correctIndex: 1
    explanation: A seed is the starting point of the calculation, so the whole series repeats on each run. Within a run, each call still moves on and picks afresh.

  - id: round-to-one-place-then-truncate
    lessonId: floats-and-rounding
    category: output
    stem: What is the result of running this program?
    code: |
      miles = 7.96
      shown = round(miles, 1)
      print(shown, int(miles))
    optionFormat: code
    options:
      - 8.0 8
      - 8.0 7
      - 7.9 8
      - 7.9 7
    correctIndex: 1
    explanation: To one decimal place, 7.96 is nearest to 8.0. `round` leaves `miles` as it was, and `int` cuts off the decimal part, so it gives 7 and not 8.
    proof:
      kind: output

  - id: strip-keeps-inner-space
    lessonId: string-methods
    category: logic
    stem: There is one space at each end of this string, and one in the middle. What is the result of running this program?
    code: |
      entry = " ice tea "
      tidy = entry.strip()
      print(len(entry), len(tidy))
    optionFormat: code
    options:
      - 6 6
      - 9 7
      - 9 6
      - 7 7
    correctIndex: 1
    explanation: '`strip` returns a new string without the two outer spaces, and keeps the one in the middle. `entry` itself is unchanged, so its length is still 9 and not 7.'
    proof:
      kind: output

  - id: division-result-used-as-index
    lessonId: string-indexing
    category: logic
    stem: What is the result of running this program?
    code: |
      river = "Tyne"
      half = len(river) / 2
      print(river[half])
    optionFormat: code
    options:
      - n
      - Ty
      - TypeError
      - y
    correctIndex: 2
    explanation: '`/` always gives a float, and an index must be an `int`, so even `2.0` is refused. With `//`, the index would be 2 and the program would print `n`.'
    proof:
      kind: output

  - id: format-spec-for-a-deposit
    lessonId: f-strings
    category: syntax
    stem: What goes in the gap to print `1,250.50`?
    code: |
      deposit = 1250.5
      print(____)
    optionFormat: code
    options:
      - f"{deposit}:,.2f"
      - f"{deposit}:.2f,"
      - f"{deposit:.2f,}"
      - f"{deposit:,.2f}"
    correctIndex: 3
    explanation: The format spec goes inside the braces, with the comma before the decimal places. `.2f,` has the parts in the wrong order, and Python refuses it.
    proof:
      kind: completion
      expectedOutput: 1,250.50

  - id: find-after-replace
    lessonId: searching-and-replacing
    category: logic
    stem: What is the result of running this program?
    code: |
      code = "12-34-56"
      code = code.replace("-", "")
      print(code.find("5"), code.find("-"))
    optionFormat: code
    options:
      - 4 -1
      - 6 2
      - 5 -1
      - 5 4
    correctIndex: 0
    explanation: '`replace` removes every hyphen, leaving `123456`. The `5` is at index 4, and `find` gives -1 for text that is missing. `5 4` assumes that only the first hyphen goes.'
    proof:
      kind: output

  - id: minute-hand-after-a-bake
    lessonId: order-of-operations
    category: problem-solving
    stem: A cake goes into the oven at 50 minutes past the hour and bakes for 35 minutes. What goes in the gap to print how many minutes past the hour it comes out?
    code: |
      start = 50
      bake = 35
      print(____)
    optionFormat: code
    options:
      - start + bake % 60
      - start + bake // 60
      - (start + bake) // 60
      - (start + bake) % 60
    correctIndex: 3
    explanation: The total is 85, and `% 60` takes away the full hour to leave 25. Without parentheses, `%` goes first and applies only to `bake`, so the answer stays at 85.
    proof:
      kind: completion
      expectedOutput: '25'

  - id: slice-then-reverse
    lessonId: slicing
    category: logic
    stem: What is the result of running this program?
    code: |
      word = "sports"
      middle = word[1:-1]
      print(middle[::-1])
    optionFormat: code
    options:
      - port
      - strop
      - trop
      - trops
    correctIndex: 2
    explanation: '`[1:-1]` drops the first and last characters to leave `port`, and a step of -1 reverses that. `strop` would need the slice to include its stop index.'
    proof:
      kind: output

  - id: surname-after-the-space
    lessonId: searching-and-replacing
    category: problem-solving
    stem: '`name` holds a first name, one space and a surname. What goes in the gap to get exactly the surname, however long each part is?'
    code: |
      gap = name.find(" ")
      surname = ____
    optionFormat: code
    options:
      - name[gap + 1:]
      - name[gap + 1:-1]
      - name[gap:]
      - name[-gap:]
    correctIndex: 0
    explanation: The surname starts one index after the space, and an open stop runs to the very end. `name[gap:]` starts at the space itself, and so keeps it.
    proof:
      kind: completion
      template: |
        for name in ["Sofia Khan", "Ben Li"]:
            gap = name.find(" ")
            print(____ + "|")
      expectedOutput: |-
        Khan|
        Li|
