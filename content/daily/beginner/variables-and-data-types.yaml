- id: daily-variable-named-print
  lessonId: naming-and-reassigning
  category: concept
  stem: A photo shop stores the size of a print. What is the result of running this program?
  code: |
    print = "A4"
    print("Ready")
  optionFormat: code
  options:
    - Ready
    - TypeError
    - "A4\nReady"
    - A4
  correctIndex: 1
  explanation: Line 1 points the name `print` at a string, so line 2 tries to call that string and fails. Python does not protect the names of its functions. Call the variable `print_size`, and you get `Ready`.
  proof: { kind: output }

- id: daily-assignment-is-silent
  lessonId: variables
  category: concept
  stem: What is the result of running this program?
  code: |
    starter = 6
    main = 14
    bill = starter + main
  optionFormat: code
  options:
    - (no output)
    - bill = 20
    - "6\n14\n20"
    - '20'
  correctIndex: 0
  explanation: An assignment points a name at a value and shows nothing. `bill` does refer to 20, but you would see that only with `print(bill)`.
  proof: { kind: output }

- id: daily-quoted-name-on-the-right
  lessonId: variables
  category: output
  stem: What is the result of running this program?
  code: |
    winner = "Priya"
    captain = "winner"
    print(captain)
  optionFormat: code
  options:
    - Priya
    - captain
    - NameError
    - winner
  correctIndex: 3
  explanation: 'The quotation marks on line 2 make `"winner"` plain text, with no link to the variable. To get `Priya`, write the name bare: `captain = winner`.'
  proof: { kind: output }

- id: daily-variables-between-runs
  lessonId: variables
  category: concept
  stem: You run a program that sets `coins = 50`. Then you replace all of it with the single line `print(coins)` and run again. What happens?
  optionFormat: text
  options:
    - It prints a starting value, `0`
    - It prints the word `coins`
    - It stops with a `NameError`
    - It prints the old value, `50`
  correctIndex: 2
  explanation: Every run starts with none of your variables. The 50 was forgotten when the first program ended, so nothing in this run has given `coins` a value.

- id: daily-swap-loses-a-value
  lessonId: naming-and-reassigning
  category: logic
  stem: Two friends try to swap drinks. What is the result of running this program?
  code: |
    mine = "tea"
    yours = "cola"
    mine = yours
    yours = mine
    print(mine, yours)
  optionFormat: code
  options:
    - tea cola
    - cola tea
    - cola cola
    - tea tea
  correctIndex: 2
  explanation: Line 3 points `mine` at `"cola"`, and no name refers to the tea any more. Line 4 uses that new value. To end with `cola tea`, you would first save the tea under a third name.
  proof: { kind: output }

- id: daily-capital-makes-new-name
  lessonId: naming-and-reassigning
  category: output
  stem: What is the result of running this program?
  code: |
    lives = 3
    Lives = lives - 1
    print(lives, Lives)
  optionFormat: code
  options:
    - NameError
    - '3 2'
    - '2 1'
    - '2 2'
  correctIndex: 1
  explanation: Capitals matter, so line 2 creates a second variable and leaves `lives` alone. You would see `2 2` only if the two spellings were one name.
  proof: { kind: output }

- id: daily-keyword-as-name
  lessonId: naming-and-reassigning
  category: syntax
  stem: You are naming the parts of a gift label. Which line does Python refuse?
  optionFormat: code
  options:
    - for = "Gran"
    - gift_for = "Gran"
    - name2 = "Gran"
    - to = "Gran"
  correctIndex: 0
  explanation: '`for` is a keyword, one of the few words that Python keeps for itself. `gift_for` is fine: a name may contain a keyword, as long as it is not exactly that word.'
  proof:
    kind: completion
    template: ____
    expectedError: SyntaxError

- id: daily-top-up-travel-card
  lessonId: naming-and-reassigning
  category: problem-solving
  stem: Which line tops up this travel card by £10, so that it prints `14`?
  code: |
    credit = 4
    ____
    print(credit)
  optionFormat: code
  options:
    - credit = 10
    - credit + 10
    - credit = credit + 10
    - credit = + 10
  correctIndex: 2
  explanation: Python works out `credit + 10` and then points `credit` at the result. On a line by itself, `credit + 10` also makes 14, but no name is moved, so the card still holds 4.
  proof:
    kind: completion
    expectedOutput: '14'

- id: daily-comma-in-large-number
  lessonId: basic-types
  category: output
  stem: A stadium holds twelve thousand five hundred people. What is the result of running this program?
  code: |
    print(12,500)
  optionFormat: code
  options:
    - '12500'
    - '12 500'
    - '12,500'
    - '12.5'
  correctIndex: 1
  explanation: 'A comma separates arguments, so Python sees the two integers 12 and 500 and prints a space between them. It does not read `12,500` as one number: write `12500` for that.'
  proof: { kind: output }

- id: daily-type-for-phone-number
  lessonId: basic-types
  category: problem-solving
  stem: Which value keeps this dialling code whole, so that it prints as `01632`?
  code: |
    area_code = ____
    print(area_code)
  optionFormat: code
  options:
    - '01632'
    - '"0" + 1632'
    - '"01632"'
    - '0 + 1632'
  correctIndex: 2
  explanation: A string keeps every character, including a zero at the front. A code is not an amount, and Python refuses `01632` as a way to write an integer.
  proof:
    kind: completion
    expectedOutput: '01632'

- id: daily-name-changes-type
  lessonId: basic-types
  category: concept
  stem: What is the result of running this program?
  code: |
    size = 10
    size = "large"
    print(type(size))
  optionFormat: code
  options:
    - TypeError
    - '<class ''str''>'
    - '<class ''large''>'
    - '<class ''int''>'
  correctIndex: 1
  explanation: The type belongs to the object, and `size` now refers to a string. A name is not tied to the type of its first value, so line 2 causes no `TypeError`.
  proof: { kind: output }

- id: daily-boolean-needs-capital
  lessonId: basic-types
  category: syntax
  stem: What goes in the gap to make `is_open` a boolean?
  code: |
    is_open = ____
    print(type(is_open))
  optionFormat: code
  options:
    - '"true"'
    - 'True'
    - '"True"'
    - 'true'
  correctIndex: 1
  explanation: The boolean takes a capital letter and no quotation marks. `"True"` looks the same when printed, but it is a string, and `true` is a name that Python does not know.
  proof:
    kind: completion
    expectedOutput: '<class ''bool''>'

- id: daily-join-then-convert
  lessonId: converting-types
  category: logic
  stem: What is the value of `total`, or which error stops the program?
  code: |
    total = int("1" + "5") + 5
  optionFormat: code
  options:
    - '11'
    - TypeError
    - '155'
    - '20'
  correctIndex: 3
  explanation: Inside the parentheses, `+` joins two strings into `"15"`. `int` turns that into 15, and the second `+` adds 5. You would get 11 only if each digit were converted separately.
  proof:
    kind: value
    expression: total

- id: daily-currency-sign-in-float
  lessonId: converting-types
  category: output
  stem: What is the result of running this program?
  code: |
    price = float("£4.50")
    print(price)
  optionFormat: code
  options:
    - '4.5'
    - '£4.50'
    - ValueError
    - '4.50'
  correctIndex: 2
  explanation: '`float` needs text that spells a number, and `£` is not part of one. It does not skip the sign to find 4.5, so the program stops with a `ValueError`.'
  proof: { kind: output }

- id: daily-which-value-is-false
  lessonId: converting-types
  category: concept
  stem: Which value makes this program print `False`?
  code: |
    print(bool(____))
  optionFormat: code
  options:
    - '0.0'
    - '" "'
    - '"no"'
    - '-1'
  correctIndex: 0
  explanation: Zero gives `False`, whether it is an integer or a float. `" "` looks empty, but a space is a character, and any string with a character in it gives `True`.
  proof:
    kind: completion
    expectedOutput: 'False'

- id: daily-conversion-loses-decimals
  lessonId: converting-types
  category: logic
  stem: A price is converted, and then converted back. What is the result of running this program?
  code: |
    price = 4.75
    pounds = int(price)
    print(float(pounds))
  optionFormat: code
  options:
    - '4.75'
    - '4.0'
    - '5.0'
    - '4'
  correctIndex: 1
  explanation: '`int` cuts off everything after the point, and `float` turns that 4 into 4.0. The integer keeps no record of where it came from, so converting back cannot recover 4.75.'
  proof: { kind: output }

- id: daily-inputs-follow-call-order
  lessonId: asking-for-input
  category: logic
  stem: The **Input** field holds `Ada` on its first line and `King` on its second. What is the value of `surname`?
  code: |
    surname = input("Surname? ")
    forename = input("Forename? ")
  stdin: |
    Ada
    King
  optionFormat: code
  options:
    - '''Ada'''
    - '''King'''
    - '''Ada King'''
    - '''Surname? '''
  correctIndex: 0
  explanation: Each call to `input` takes the next line, and the surname is asked for first. Python has no idea that `King` is the likelier surname, because only the order counts.
  proof:
    kind: value
    expression: surname

- id: daily-input-lines-run-out
  lessonId: asking-for-input
  category: concept
  stem: The **Input** field holds just one line, `3 4`. What does `height` become, or which error stops the program?
  code: |
    width = input("Width? ")
    height = input("Height? ")
  stdin: |
    3 4
  optionFormat: code
  options:
    - '''3 4'''
    - '''4'''
    - ''''''
    - EOFError
  correctIndex: 3
  explanation: The first `input` takes the whole line, space and all, so the second has nothing left to read. For `height` to be `'4'`, the 4 would need a line of its own.
  proof:
    kind: value
    expression: height

- id: daily-float-of-whole-answer
  lessonId: asking-for-input
  category: output
  stem: The person types `70`. What does `kilos` become, or which error stops the program?
  code: |
    kilos = float(input("Weight? "))
  stdin: |
    70
  optionFormat: code
  options:
    - '70'
    - '70.0'
    - '''70'''
    - ValueError
  correctIndex: 1
  explanation: '`float` accepts text with or without a decimal point, and always returns a float. The `ValueError` comes the other way round, when `int` is given text such as `"70.5"`.'
  proof:
    kind: value
    expression: kilos
