- id: daily-double-equals-changes-nothing
  lessonId: comparisons-and-booleans
  category: concept
  stem: What does this program give, as output or as an error?
  code: |
    volume = 3
    volume == 11
    print(volume)
  optionFormat: code
  options:
    - '3'
    - 'False'
    - '11'
    - SyntaxError
  correctIndex: 0
  explanation: Line 2 asks whether `volume` is 11, and the answer is thrown away. It would take a single `=` to turn the volume up to 11.
  proof: { kind: output }

- id: daily-at-least-operator
  lessonId: comparisons-and-booleans
  category: syntax
  stem: You must be at least 17 to drive. What goes in the gap to print `True`?
  code: |
    age = 17
    print(____)
  optionFormat: code
  options:
    - age => 17
    - age >= 17
    - age > 17
    - '17 =< age'
  correctIndex: 1
  explanation: 'Write the signs in the order that you say them: greater than, or equal to. `=>` is not an operator in Python, and plain `>` leaves out someone of exactly 17.'
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-first-in-string-order
  lessonId: comparisons-and-booleans
  category: logic
  stem: Which word makes this program print `True`?
  code: |
    print(____ < "lemon")
  optionFormat: code
  options:
    - '"lemons"'
    - '"lime"'
    - '"Plum"'
    - '"melon"'
  correctIndex: 2
  explanation: Every capital from `A` to `Z` comes before every small letter, so `P` beats `l`. `"lime"` is shorter than `"lemon"`, but the first difference decides, and `i` comes after `e`.
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-chain-with-boundary
  lessonId: comparisons-and-booleans
  category: output
  stem: A fridge should be from 1 to 5 degrees. What does this print?
  code: |
    degrees = 5
    print(1 <= degrees < 5, degrees != 1)
  optionFormat: code
  options:
    - False True
    - False False
    - True False
    - True True
  correctIndex: 0
  explanation: A chain is true only if both parts are. `1 <= degrees` holds, but that is not enough, because 5 is not less than 5. The second test is true, since 5 differs from 1.
  proof: { kind: output }

- id: daily-name-assigned-in-skipped-branch
  lessonId: if-and-else
  category: logic
  stem: What does this program give, as output or as an error?
  code: |
    spend = 30
    if spend > 50:
        discount = 5
    print(spend - discount)
  optionFormat: code
  options:
    - (no output)
    - '30'
    - NameError
    - '25'
  correctIndex: 2
  explanation: The block is skipped, so `discount` is never created. Python does not treat a missing name as 0 and print 30. An `else` that sets `discount = 0` would fix it.
  proof: { kind: output }

- id: daily-fill-an-empty-branch
  lessonId: if-and-else
  category: syntax
  stem: What can stand in the gap, so that the program runs and prints only `Next`?
  code: |
    has_paid = True
    if has_paid:
        ____
    print("Next")
  optionFormat: code
  options:
    - skip
    - pass
    - end
    - '# later'
  correctIndex: 1
  explanation: A block needs at least one statement, and `pass` is the statement that does nothing. A comment is not a statement, so `# later` would leave the block empty.
  proof:
    kind: completion
    expectedOutput: Next

- id: daily-conditional-expression-fee
  lessonId: if-and-else
  category: output
  stem: What is the value of `fee`?
  code: |
    days_late = 0
    fee = 2 if days_late > 3 else 1
  optionFormat: code
  options:
    - '2'
    - 'False'
    - '0'
    - '1'
  correctIndex: 3
  explanation: The condition in the middle is false, so the result is the value after `else`. The 2 is written first, but it is chosen only when the condition is true.
  proof:
    kind: value
    expression: fee

- id: daily-toggle-with-two-ifs
  lessonId: if-and-else
  category: logic
  stem: This is meant to flip a light switch. What does it print?
  code: |
    light = "on"
    if light == "on":
        light = "off"
        print("Click")
    if light == "off":
        light = "on"
    print(light)
  optionFormat: code
  options:
    - "Click\non"
    - 'on'
    - 'off'
    - "Click\noff"
  correctIndex: 0
  explanation: The first `if` turns the light off. The second is a separate statement, tested afterwards, so it turns the light straight back on. With `else` in its place, the light would end up `off`.
  proof: { kind: output }

- id: daily-else-belongs-to-last-if
  lessonId: elif-and-nesting
  category: output
  stem: What does this program print?
  code: |
    mark = 85
    if mark >= 80:
        print("Merit")
    if mark == 100:
        print("Perfect")
    else:
        print("Retry")
  optionFormat: code
  options:
    - "Merit\nRetry"
    - Retry
    - Merit
    - Perfect
  correctIndex: 0
  explanation: There are two separate statements here, and the `else` belongs only to the second. 85 is not 100, so `Retry` is printed too. To get `Merit` alone, the second `if` must be an `elif`.
  proof: { kind: output }

- id: daily-elif-spelling
  lessonId: elif-and-nesting
  category: syntax
  stem: Which line completes this program so that it prints `Wait`?
  code: |
    light = "amber"
    if light == "green":
        print("Go")
    ____
        print("Wait")
  optionFormat: code
  options:
    - 'elif light == "amber":'
    - 'else if light == "amber":'
    - 'elseif light == "amber":'
    - 'else light == "amber":'
  correctIndex: 0
  explanation: Python shortens "else if" to the one keyword `elif`. Many other languages write `else if`, but here `else` must be followed at once by its colon.
  proof:
    kind: completion
    expectedOutput: Wait

- id: daily-unreachable-branch
  lessonId: elif-and-nesting
  category: concept
  stem: '`wind` can be any whole number. Which word can this code never print?'
  code: |
    if wind > 60:
        print("Storm")
    elif wind > 10:
        print("Breeze")
    elif wind > 40:
        print("Gale")
    else:
        print("Calm")
  optionFormat: text
  options:
    - '`Calm`'
    - '`Gale`'
    - '`Storm`'
    - '`Breeze`'
  correctIndex: 1
  explanation: Any wind over 40 is also over 10, so an earlier branch always takes it before `Gale` is tested. `Calm` comes last, but it is still reached by any wind of 10 or less.

- id: daily-inner-if-never-tested
  lessonId: elif-and-nesting
  category: output
  stem: What does this program print?
  code: |
    is_open = False
    has_card = True
    if is_open:
        if has_card:
            print("Borrow")
        else:
            print("Browse")
  optionFormat: code
  options:
    - (no output)
    - Browse
    - "Borrow\nBrowse"
    - Borrow
  correctIndex: 0
  explanation: The library is shut, so Python skips the whole outer block. The `else` lines up with the inner `if` and is skipped along with it, so not even `Browse` is printed.
  proof: { kind: output }

- id: daily-or-replaces-zero
  lessonId: and-or-not
  category: output
  stem: A diner chooses to leave no tip. What is the value of `tip`?
  code: |
    chosen = 0
    tip = chosen or 10
  optionFormat: code
  options:
    - '0'
    - 'False'
    - 'True'
    - '10'
  correctIndex: 3
  explanation: Zero is falsy, so `or` moves on and gives back its right side. It cannot tell a deliberate 0 from a missing value, so take care with this kind of fallback when 0 is a real answer.
  proof:
    kind: value
    expression: tip

- id: daily-and-before-or
  lessonId: and-or-not
  category: logic
  stem: What does this program print?
  code: |
    staff = True
    guest = False
    paid = False
    print(staff or guest and paid)
    print((staff or guest) and paid)
  optionFormat: code
  options:
    - "True\nTrue"
    - "False\nFalse"
    - "False\nTrue"
    - "True\nFalse"
  correctIndex: 3
  explanation: '`and` groups more tightly than `or`, so the first test means `staff or (guest and paid)`, and being staff is enough. Reading it from left to right would give `False`, but that takes the brackets of the second.'
  proof: { kind: output }

- id: daily-neither-weekend-day
  lessonId: and-or-not
  category: problem-solving
  stem: Which condition is true on `"Mon"`, but false on both `"Sat"` and `"Sun"`?
  optionFormat: code
  options:
    - day != "Sat" or day != "Sun"
    - not (day == "Sat" or "Sun")
    - day != "Sat" and day != "Sun"
    - not day == "Sat" or day == "Sun"
  correctIndex: 2
  explanation: A weekday must differ from both, so the tests are joined with `and`. With `or` between the two `!=` tests, every day passes, because even Saturday is not Sunday.
  proof:
    kind: completion
    template: |
      for day in ["Mon", "Sat", "Sun"]:
          print(bool(____))
    expectedOutput: "True\nFalse\nFalse"

- id: daily-guard-empty-name
  lessonId: and-or-not
  category: concept
  stem: What does this program give, as output or as an error?
  code: |
    name = ""
    if name != "" and name[0] == "A":
        print("Front row")
    else:
        print("Back row")
  optionFormat: code
  options:
    - Front row
    - Back row
    - (no output)
    - IndexError
  correctIndex: 1
  explanation: The left side is false, so `and` stops there and the `else` runs. `name[0]` would be an `IndexError` on an empty string, but it is never worked out.
  proof: { kind: output }

- id: daily-match-alternatives-bar
  lessonId: match
  category: syntax
  stem: Which pattern completes this program so that it prints `Autumn`?
  code: |
    month = 10
    match month:
        case ____:
            print("Autumn")
  optionFormat: code
  options:
    - '9, 10, 11'
    - '9 or 10 or 11'
    - '9 | 10 | 11'
    - '9 <= month <= 11'
  correctIndex: 2
  explanation: A pattern lists its alternatives with `|`. You read the bar as "or", but the word `or` belongs in conditions and is a syntax error in a pattern.
  proof:
    kind: completion
    expectedOutput: Autumn

- id: daily-match-without-fitting-case
  lessonId: match
  category: concept
  stem: What does this program give, as output or as an error?
  code: |
    drink = "Tea"
    price = 0
    match drink:
        case "tea":
            price = 2
        case "cocoa":
            price = 3
    print(price)
  optionFormat: code
  options:
    - ValueError
    - '3'
    - '2'
    - '0'
  correctIndex: 3
  explanation: '`"Tea"` does not equal `"tea"`, so the price is not set to 2. When no case fits, Python carries on after the `match` without an error, and `price` keeps its first value.'
  proof: { kind: output }

- id: daily-guard-for-large-party
  lessonId: match
  category: problem-solving
  stem: Parties of more than 6 must book by phone. Which line makes this print `Phone us`?
  code: |
    guests = 9
    match guests:
        ____
            print("Phone us")
  optionFormat: code
  options:
    - 'case size if size > 6:'
    - 'case size > 6:'
    - 'case guests > 6:'
    - 'case size and size > 6:'
  correctIndex: 0
  explanation: A pattern cannot hold a comparison, so `case guests > 6` is a syntax error. Capture the value under a name, then test it in a guard that starts with `if`.
  proof:
    kind: completion
    expectedOutput: Phone us
