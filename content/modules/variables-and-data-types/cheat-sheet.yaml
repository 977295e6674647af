sections:
  - id: variables
    title: Variables
    rows:
      - id: assign
        code: price = 8
        variables: { price: '8' }
        explanation: 'Creates a variable: the name on the left refers to the value on the right.'
        lessonId: variables
      - id: calculate
        code: |
          price = 8
          total = price * 3
        variables: { total: '24' }
        explanation: Python calculates the right-hand side first, then gives the result a name.
        lessonId: variables
      - id: reassign
        code: |
          leader = "Asha"
          leader = "Tom"
        variables: { leader: "'Tom'" }
        explanation: Assign again to change a variable's value.
        lessonId: naming-and-reassigning
      - id: increase
        code: |
          score = 10
          score = score + 5
        variables: { score: '15' }
        explanation: 'Adds to a variable: the old value is used to make the new one.'
        lessonId: naming-and-reassigning
      - id: second-name
        code: |
          score = 10
          best = score
          score = 0
        variables: { best: '10' }
        explanation: An assignment moves only the name on its left, so `best` stays at 10.
        lessonId: naming-and-reassigning
      - id: same-value
        code: home = away = 0
        variables: { home: '0', away: '0' }
        explanation: Gives several variables the same value.
        lessonId: naming-and-reassigning
      - id: swap
        code: |
          left = "tea"
          right = "jam"
          left, right = right, left
        variables: { left: "'jam'", right: "'tea'" }
        explanation: Swaps the values of two variables.
        lessonId: unpacking
    traps:
      - text: A variable doesn't recalculate like a spreadsheet cell. After `points = wins * 3`, changing `wins` leaves `points` as it was.
        proof:
          code: |
            wins = 2
            points = wins * 3
            wins = 5
          variables: { points: '6' }
      - text: Assign a variable before you use it, or you get a `NameError`.
        proof:
          code: |
            print(total)
            total = 5
          error: "NameError: name 'total' is not defined"

  - id: names
    title: Names
    rows:
      - id: snake-case
        code: top_score_2 = 95
        variables: { top_score_2: '95' }
        explanation: Variable names use letters, digits and underscores. Small letters joined by underscores are called snake case.
        lessonId: naming-and-reassigning
      - id: case-sensitive
        code: |
          score = 1
          Score = 2
        variables: { score: '1', Score: '2' }
        explanation: Names are case-sensitive, so these are two different variables.
        lessonId: naming-and-reassigning
      - id: digit-first
        code: 2nd_half = 45
        error: 'SyntaxError: invalid decimal literal'
        explanation: A name can't start with a digit, or hold a space or a hyphen.
        lessonId: naming-and-reassigning
      - id: keyword
        code: class = "7B"
        error: 'SyntaxError: invalid syntax'
        explanation: A keyword, or reserved word, such as `class`, `if` or `for`, can't be a name.
        lessonId: naming-and-reassigning
    traps:
      - text: Don't reuse a name that already has a job. After `print = 5`, you can't call `print` any more.
        proof:
          code: |
            print = 5
            print("Hi")
          error: "TypeError: 'int' object is not callable"

  - id: types
    title: Types
    rows:
      - id: str
        code: type("3")
        value: <class 'str'>
        explanation: '`type` checks the type of a value. Text is a string, or `str`.'
        lessonId: basic-types
      - id: int
        code: type(3)
        value: <class 'int'>
        explanation: A whole number is an integer, or `int`.
        lessonId: basic-types
      - id: float
        code: type(3.0)
        value: <class 'float'>
        explanation: A number with a decimal point is a `float`.
        lessonId: basic-types
      - id: bool
        code: type(True)
        value: <class 'bool'>
        explanation: The two booleans are `True` and `False`, each with a capital letter.
        lessonId: basic-types
      - id: none
        code: type(None)
        value: <class 'NoneType'>
        explanation: '`None` means "no value here". Some other languages call it null.'
        lessonId: basic-types
      - id: isinstance
        code: isinstance(3, int)
        value: 'True'
        explanation: Checks whether a value has a given type.
        lessonId: recursion-on-nested-data
      - id: concatenate
        code: '"2" + "14"'
        value: "'214'"
        explanation: The type decides what `+` does. It joins strings, but adds numbers.
        lessonId: basic-types
    traps:
      - text: '`"Room " + 12` is a `TypeError`, because `+` can''t join a string and a number. Write `"Room " + str(12)`.'
        proof:
          code: '"Room " + 12'
          error: 'TypeError: can only concatenate str (not "int") to str'

  - id: convert
    title: Convert
    rows:
      - id: string-to-int
        code: int("12")
        value: '12'
        explanation: Converts a string to an integer. Converting is also called casting.
        lessonId: converting-types
      - id: string-to-float
        code: float("2.5")
        value: '2.5'
        explanation: Converts a string to a float, a number with a decimal point.
        lessonId: converting-types
      - id: number-to-string
        code: '"£" + str(3)'
        value: "'£3'"
        explanation: Converts a number to a string, so that you can join it to text.
        lessonId: converting-types
      - id: float-to-int
        code: int(4.9)
        value: '4'
        explanation: Converts a float to an integer by cutting off the decimals. It doesn't round.
        lessonId: converting-types
      - id: int-to-float
        code: float(4)
        value: '4.0'
        explanation: Converts an integer to a float.
        lessonId: converting-types
      - id: to-bool
        code: bool(0)
        value: 'False'
        explanation: Zero, the empty string and `None` give `False`. Other numbers and strings give `True`.
        lessonId: converting-types
      - id: bool-to-int
        code: int(True)
        value: '1'
        explanation: As numbers, `True` is 1 and `False` is 0.
        lessonId: converting-types
      - id: invalid-literal
        code: int("2.5")
        error: "ValueError: invalid literal for int() with base 10: '2.5'"
        explanation: '`int` reads only whole numbers written in digits. For this text, use `float`.'
        lessonId: converting-types
    traps:
      - text: Converting doesn't change the original. `int(order)` alone leaves `order` a string. Write `order = int(order)`.
        proof:
          code: |
            order = "12"
            int(order)
          variables: { order: "'12'" }
      - text: '`bool("False")` and `bool("0")` are both `True`, because the strings aren''t empty.'
        proof:
          code: print(bool("False"), bool("0"))
          output: True True

  - id: input
    title: Input
    rows:
      - id: input
        code: town = input("Town? ")
        stdin: Bath
        output: Town? Bath
        variables: { town: "'Bath'" }
        explanation: Asks the user a question, and returns the typed answer as a string.
        lessonId: asking-for-input
      - id: input-int
        code: age = int(input("Age? "))
        stdin: '14'
        output: Age? 14
        variables: { age: '14' }
        explanation: Reads a whole number from the user.
        lessonId: asking-for-input
      - id: input-float
        code: km = float(input("How far? "))
        stdin: '2.5'
        output: How far? 2.5
        variables: { km: '2.5' }
        explanation: Reads a number that may have a decimal point.
        lessonId: asking-for-input
    traps:
      - text: '`input` always returns a string, even for digits. Adding the answers 2 and 1 gives `"21"` unless you convert them first.'
        proof:
          code: input() + input()
          stdin: |
            2
            1
          output: |
            2
            1
          value: "'21'"
