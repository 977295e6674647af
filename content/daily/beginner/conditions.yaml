- id: daily-double-equals-changes-nothing
  lessonId: comparisons-and-booleans
  category: concept
  stem: What is the result of running this program?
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

- id: daily-equality-across-types
  lessonId: comparisons-and-booleans
  category: output
  stem: What is the result of running this program?
  code: |
    size = 7
    print(size == 7.0, size == "7")
  optionFormat: code
  options:
    - True False
    - False False
    - False True
    - True True
  correctIndex: 0
  explanation: An integer and a float are both numbers, so they are equal when they are the same amount. `"7"` prints just like 7, but it is a string, and a string never equals a number.
  proof: { kind: output }

- id: daily-condition-for-odd-number
  lessonId: if-and-else
  category: problem-solving
  stem: Houses with odd numbers are on the left of the street. Which condition makes this print `Left`?
  code: |
    house = 17
    if ____:
        print("Left")
    else:
        print("Right")
  optionFormat: code
  options:
    - house // 2 == 1
    - house % 2 = 1
    - house % 2 == 1
    - house / 2 == 1
  correctIndex: 2
  explanation: An odd number leaves a remainder of 1 when it is divided by 2, and `==` asks whether it does. `house % 2 = 1` reads the same aloud, but a single `=` assigns and cannot be a condition.
  proof: { kind: completion, expectedOutput: Left }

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
  stem: This is meant to flip a light switch. What is the result of running this program?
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
  stem: What is the result of running this program?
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

- id: daily-elif-after-else
  lessonId: elif-and-nesting
  category: syntax
  stem: A branch for amber has been added at the bottom. What is the result of running this program?
  code: |
    light = "amber"
    if light == "green":
        print("Go")
    else:
        print("Stop")
    elif light == "amber":
        print("Wait")
  optionFormat: code
  options:
    - SyntaxError
    - Stop
    - Wait
    - "Stop\nWait"
  correctIndex: 0
  explanation: '`else` takes everything that is left, so it must be the last branch, and Python refuses an `elif` after it. To get `Wait`, move the new branch above the `else`.'
  proof: { kind: output }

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
  stem: What is the result of running this program?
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

- id: daily-or-with-bare-string
  lessonId: and-or-not
  category: output
  stem: This is meant to ask whether a shirt is small or large. What is the value of `fits`?
  code: |
    size = "M"
    fits = size == "S" or "L"
  optionFormat: code
  options:
    - 'False'
    - 'True'
    - "'M'"
    - "'L'"
  correctIndex: 3
  explanation: 'The two sides are `size == "S"` and plain `"L"`. The first is false, so `or` gives back the second, just as it is. To get `False`, write a whole comparison there too: `size == "L"`.'
  proof: { kind: value, expression: fits }

- id: daily-and-before-or
  lessonId: and-or-not
  category: logic
  stem: What is the result of running this program?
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
  explanation: '`and` groups more tightly than `or`, so the first test means `staff or (guest and paid)`, and being staff is enough. Reading it from left to right would give `False`, but that takes the parentheses of the second.'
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

- id: daily-not-on-strings
  lessonId: and-or-not
  category: concept
  stem: One guest left the form blank, and another wrote `no`. What is the result of running this program?
  code: |
    first = ""
    second = "no"
    print(not first, not second)
  optionFormat: code
  options:
    - True True
    - True False
    - False True
    - False False
  correctIndex: 1
  explanation: The empty string is falsy, so `not` turns it into `True`. Any other string is truthy, whatever it says, so `not "no"` is `False` even though it sounds like a yes.
  proof: { kind: output }

- id: daily-capture-pattern-overwrites-name
  lessonId: match
  category: logic
  stem: You need a 6 to start the game. What is the result of running this program?
  code: |
    needed = 6
    roll = 2
    match roll:
        case 1:
            print("Miss a turn")
        case needed:
            print("Start on", needed)
  optionFormat: code
  options:
    - (no output)
    - Start on 6
    - Start on 2
    - Miss a turn
  correctIndex: 2
  explanation: A plain name in a pattern matches anything and is assigned the value, so `needed` becomes 2. The roll is never compared with 6. For no output, you would need a test such as `roll == needed`.
  proof: { kind: output }

- id: daily-match-without-fitting-case
  lessonId: match
  category: concept
  stem: What is the result of running this program?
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
