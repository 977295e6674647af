order: 1
title: First steps
difficulty: beginner
moduleIds:
  - getting-started
  - variables-and-data-types
questions:
  - id: blank-line-in-a-letter
    lessonId: printing-output
    category: syntax
    stem: What goes in the gap to leave one blank line between the two messages?
    code: |
      print("Dear Sam,")
      ____
      print("Thank you!")
    optionFormat: code
    options:
      - print
      - print(blank)
      - Print("")
      - print()
    correctIndex: 3
    explanation: With nothing between its parentheses, `print()` writes only a newline. Without the parentheses, `print` is never called, so no blank line appears.
    proof:
      kind: completion
      expectedOutput: |-
        Dear Sam,

        Thank you!

  - id: job-of-the-interpreter
    lessonId: first-program
    category: concept
    stem: What does the Python interpreter do with your program?
    optionFormat: text
    options:
      - It corrects the mistakes in your typing
      - It shows the source code on the screen
      - It sorts the lines into a sensible order
      - It carries out the statements in order
    correctIndex: 3
    explanation: The interpreter runs your statements from top to bottom. It may suggest a fix when it reports an error, but it never corrects the code for you.

  - id: using-a-variable-leaves-it-unchanged
    lessonId: variables
    category: output
    stem: What is the result of running this program?
    code: |
      locker = 27
      print(locker + 1)
      print(locker)
    optionFormat: code
    options:
      - |-
        28
        28
      - |-
        locker + 1
        locker
      - |-
        28
        27
      - |-
        27 + 1
        27
    correctIndex: 2
    explanation: Python looks up `locker` and works out the sum, 28. Only an assignment gives a name a new value, so the last line shows 27 and not 28.
    proof:
      kind: output

  - id: comment-ends-with-its-line
    lessonId: comments
    category: output
    stem: What is the result of running this program?
    code: |
      # print("Toast")
      print("Eggs")
      # print("Beans")
      print("Tea")  # no sugar
    optionFormat: code
    options:
      - |-
        Eggs
        Tea
      - (no output)
      - Eggs
      - Tea
    correctIndex: 0
    explanation: Each comment runs from its `#` to the end of that line, and code before a `#` still runs. Two hash signs do not form a pair, so the line between them prints `Eggs`.
    proof:
      kind: output

  - id: write-the-value-for-nothing
    lessonId: basic-types
    category: syntax
    stem: The race has no winner yet. Which line gives `winner` Python's special value for "nothing here"?
    optionFormat: code
    options:
      - winner = "None"
      - winner = none
      - winner = "none"
      - winner = None
    correctIndex: 3
    explanation: '`None` takes a capital letter and no quotation marks. With the marks, `"None"` is an ordinary string of four letters.'
    proof:
      kind: completion
      template: |
        ____
        print(winner is None)
      expectedOutput: "True"

  - id: type-of-a-whole-float
    lessonId: basic-types
    category: concept
    stem: What is the result of running this program?
    code: |
      distance = 10.0
      print(type(distance))
    optionFormat: code
    options:
      - <class 'bool'>
      - <class 'str'>
      - <class 'int'>
      - <class 'float'>
    correctIndex: 3
    explanation: A number written with a decimal point is a `float`. It is not an `int`, even though nothing but a zero follows the point.
    proof:
      kind: output

  - id: valid-name-for-a-prize
    lessonId: naming-and-reassigning
    category: syntax
    stem: Which of these can be the name of a variable?
    code: |
      ____ = 50
    optionFormat: code
    options:
      - top prize
      - top-prize
      - prize_1st
      - 1st_prize
    correctIndex: 2
    explanation: A name may hold letters, digits and underscores, but no space or minus sign. `1st_prize` uses the right characters, but a name cannot start with a digit.
    proof:
      kind: completion

  - id: separator-for-a-score
    lessonId: printing-output
    category: problem-solving
    stem: The match ended three goals to one. Which line prints exactly `3-1`?
    optionFormat: code
    options:
      - print(3, 1, sep="-")
      - print(3, 1, end="-")
      - print(3, "-", 1, sep=" ")
      - print(3, "-", 1, end="")
    correctIndex: 0
    explanation: '`sep` replaces the space between the values. `end` goes after the last value, so `end="-"` would print `3 1-`.'
    proof:
      kind: completion
      template: ____
      expectedOutput: 3-1

  - id: text-that-int-refuses
    lessonId: converting-types
    category: concept
    stem: Which call stops with a `ValueError`?
    optionFormat: code
    options:
      - int(8.75)
      - int("8 kg")
      - float("8")
      - str("8.75")
    correctIndex: 1
    explanation: '`int` can read a string only if it spells a whole number, and `kg` is no part of one. `int(8.75)` is fine: given a float, `int` cuts off the decimal part.'
    proof:
      kind: completion
      template: ____
      expectedError: ValueError

  - id: commented-out-top-up
    lessonId: comments
    category: logic
    stem: What is the result of running this program?
    code: |
      credit = 5
      # credit = credit + 10
      credit = credit + 2  # + 1 bonus
      print(credit)
    optionFormat: code
    options:
      - '8'
      - '17'
      - '7'
      - '5'
    correctIndex: 2
    explanation: Line 2 is commented out and `+ 1 bonus` is inside a comment, so the only sum is 5 + 2. You would get 17 only if line 2 ran.
    proof:
      kind: output

  - id: commented-out-block-is-empty
    lessonId: syntax-and-indentation
    category: syntax
    stem: What is the result of running this program?
    code: |
      if True:
          # print("Open")
      print("Bye")
    optionFormat: code
    options:
      - IndentationError
      - Bye
      - |-
        Open
        Bye
      - (no output)
    correctIndex: 0
    explanation: Python drops the comment, which leaves the block empty, and a block must hold a statement. That is found before anything runs, so not even `Bye` is printed.
    proof:
      kind: output

  - id: typed-digits-are-joined
    lessonId: asking-for-input
    category: output
    stem: The person types `15` and then `5`. What is the value of `total`? Quotation marks show a string.
    code: |
      meal = input("Meal? ")
      tip = input("Tip? ")
      total = meal + tip
    stdin: |
      15
      5
    optionFormat: code
    options:
      - "'155'"
      - '155'
      - '20'
      - "'20'"
    correctIndex: 0
    explanation: '`input` always returns a string, and `+` joins two strings into another string. To get the number 20, convert each answer with `int` first.'
    proof:
      kind: value
      expression: total

  - id: join-gate-letter-and-number
    lessonId: converting-types
    category: problem-solving
    stem: What goes in the gap to print the gate as `B7`?
    code: |
      zone = "B"
      gate = 7
      print(____)
    optionFormat: code
    options:
      - zone + int(gate)
      - zone + str(gate)
      - str(zone) + gate
      - str(zone + gate)
    correctIndex: 1
    explanation: '`+` joins only strings, so the number must be converted first. `str(zone + gate)` converts too late: the `+` inside the parentheses has already failed with a `TypeError`.'
    proof:
      kind: completion
      expectedOutput: B7

  - id: end-lasts-for-one-call
    lessonId: printing-output
    category: output
    stem: What is the result of running this program?
    code: |
      print("Ready", end="-")
      print("Steady")
      print("Go")
    optionFormat: code
    options:
      - Ready-Steady-Go
      - |-
        Ready-Steady
        Go
      - Ready-Steady-Go-
      - |-
        Ready-
        Steady
        Go
    correctIndex: 1
    explanation: The first call ends with a hyphen instead of a newline. That setting lasts for one call, so `Steady` is followed by the usual newline and not by another hyphen.
    proof:
      kind: output

  - id: skipped-block-of-extras
    lessonId: syntax-and-indentation
    category: logic
    stem: What is the result of running this program?
    code: |
      bill = 20
      if False:
          bill = bill + 5
          bill = bill + 3
      bill = bill - 1
      print(bill)
    optionFormat: code
    options:
      - '27'
      - '22'
      - '20'
      - '19'
    correctIndex: 3
    explanation: 'Both indented lines are skipped, and the unindented subtraction runs: 20 - 1. You would get 22 if `if False` skipped only the first line of its block.'
    proof:
      kind: output

  - id: wage-is-not-recalculated
    lessonId: naming-and-reassigning
    category: logic
    stem: What is the result of running this program?
    code: |
      hours = 4
      pay = hours * 10
      hours = hours + 2
      print(hours, pay)
    optionFormat: code
    options:
      - 4 40
      - 6 60
      - 6 40
      - 4 60
    correctIndex: 2
    explanation: '`pay` was worked out once, while `hours` was 4. Reassigning `hours` moves only that name, so `pay` does not become 60 as a spreadsheet cell would.'
    proof:
      kind: output

  - id: convert-answer-before-doubling
    lessonId: asking-for-input
    category: problem-solving
    stem: The person types `4` pairs. What goes in the gap so that `socks` is the number 8?
    code: |
      pairs = input("Pairs? ")
      socks = ____
    stdin: |
      4
    optionFormat: code
    options:
      - str(pairs) + str(pairs)
      - float(pairs + pairs)
      - int(pairs) + int(pairs)
      - int(pairs + pairs)
    correctIndex: 2
    explanation: Each `"4"` must become a number before the `+` runs. `int(pairs + pairs)` joins the strings first, and so gives 44.
    proof:
      kind: completion
      template: |
        pairs = input("Pairs? ")
        socks = ____
        assert socks == 8

  - id: name-changes-type
    lessonId: basic-types
    category: logic
    stem: What is the result of running this program?
    code: |
      table = "5"
      guests = 2
      guests = table
      table = 3
      print(guests + table)
    optionFormat: code
    options:
      - TypeError
      - '8'
      - '53'
      - '6'
    correctIndex: 0
    explanation: '`guests` now refers to the string `"5"` and `table` to the integer 3, and `+` refuses one of each. The type belongs to the object, so `guests` does not stay a number and give 8.'
    proof:
      kind: output

  - id: syntax-error-is-found-first
    lessonId: reading-error-messages
    category: concept
    stem: This program has a bug on every line. What is the result of running this program?
    code: |
      print(Welcome)
      print(12 / 0)
      print("Row " + 4)
      print("Enjoy the show)
    optionFormat: code
    options:
      - NameError
      - SyntaxError
      - TypeError
      - ZeroDivisionError
    correctIndex: 1
    explanation: Python checks the syntax of the whole program before it runs anything, and finds the unclosed string on line 4. Line 1 never runs, so its `NameError` is not reached.
    proof:
      kind: output

  - id: swap-with-a-spare-name
    lessonId: naming-and-reassigning
    category: problem-solving
    stem: Mia and Raj are swapping shifts. Which two lines make this print `Raj Mia`?
    code: |
      early = "Mia"
      late = "Raj"
      spare = early
      ____
      print(early, late)
    optionFormat: code
    options:
      - |-
        late = early
        early = spare
      - |-
        early = late
        late = spare
      - |-
        early = late
        late = early
      - |-
        late = spare
        early = late
    correctIndex: 1
    explanation: '`spare` keeps hold of `"Mia"`, so `early` can move to `"Raj"` and `late` can then take `spare`. Following `early = late` with `late = early` leaves both names on `"Raj"`.'
    proof:
      kind: completion
      expectedOutput: Raj Mia
