- id: daily-halve-then-double
  lessonId: arithmetic
  category: logic
  stem: You halve a recipe, then change your mind. What is the value of `eggs` at the end?
  code: |
    eggs = 6
    eggs /= 2
    eggs *= 2
  optionFormat: code
  options:
    - '12'
    - '12.0'
    - '6.0'
    - '6'
  correctIndex: 2
  explanation: Division always gives a float, so line 2 makes 3.0, and a float times 2 is still a float. You are back at the same amount, but not at the integer `6`.
  proof:
    kind: value
    expression: eggs

- id: daily-add-variable-to-itself
  lessonId: arithmetic
  category: logic
  stem: Gran matches your savings, and then so does Grandad. What is the result of running this program?
  code: |
    savings = 5
    savings += savings
    savings += savings
    print(savings)
  optionFormat: code
  options:
    - '15'
    - '10'
    - '25'
    - '20'
  correctIndex: 3
  explanation: Each line uses the value that `savings` has at that moment, so 5 becomes 10 and 10 becomes 20. The total would be 15 only if the original 5 were added both times.
  proof: { kind: output }

- id: daily-update-before-assignment
  lessonId: arithmetic
  category: concept
  stem: What is the result of running this program?
  code: |
    steps += 500
    steps += 250
    print(steps)
  optionFormat: code
  options:
    - '500250'
    - NameError
    - '750'
    - '250'
  correctIndex: 1
  explanation: '`steps += 500` needs an old value to add to, and `steps` has none. Python does not assume 0. Put `steps = 0` at the top, and the program prints 750.'
  proof: { kind: output }

- id: daily-minus-equals-order
  lessonId: arithmetic
  category: syntax
  stem: Which line takes 30 off the charge, so that the program prints `70`?
  code: |
    charge = 100
    ____
    print(charge)
  optionFormat: code
  options:
    - charge =- 30
    - charge -- 30
    - charge - 30
    - charge -= 30
  correctIndex: 3
  explanation: The operator goes before the equals sign. `charge =- 30` runs too, but Python reads it as `charge = -30` and forgets the 100.
  proof:
    kind: completion
    expectedOutput: '70'

- id: daily-remainder-stays-below-divisor
  lessonId: division-and-remainders
  category: concept
  stem: Four children share a bag of sweets. However many sweets there are, which value can `sweets % 4` never have?
  optionFormat: code
  options:
    - '0'
    - '1'
    - '3'
    - '4'
  correctIndex: 3
  explanation: 'Four spare sweets would make another full round, so the remainder is always less than 4. A remainder of 0 is possible: it means that the sweets were shared out exactly.'

- id: daily-whose-turn-next
  lessonId: division-and-remainders
  category: problem-solving
  stem: Players 0, 1, 2 and 3 take turns in order, and player 0 has turn 0. What goes in the gap to print who has turn 14?
  code: |
    turn = 14
    print(____)
  optionFormat: code
  options:
    - turn // 3
    - '4 % turn'
    - turn % 4
    - turn // 4
  correctIndex: 2
  explanation: The remainder goes round 0, 1, 2, 3 just as the players do, and `14 % 4` is 2. `turn // 4` gives 3, the number of complete rounds played so far.
  proof:
    kind: completion
    expectedOutput: '2'

- id: daily-round-down-to-whole-notes
  lessonId: division-and-remainders
  category: problem-solving
  stem: A cash machine has only £20 notes. What goes in the gap to print the most that you can take out, `120`?
  code: |
    balance = 135
    print(____)
  optionFormat: code
  options:
    - balance / 20 * 20
    - balance % 20 * 20
    - balance // 20 * 20
    - balance // 20 + 20
  correctIndex: 2
  explanation: Floor division counts the 6 whole notes, and multiplying turns them back into pounds. A single `/` keeps the fraction of a note, so it leads straight back to `135.0`.
  proof: { kind: completion, expectedOutput: '120' }

- id: daily-hour-from-clock-number
  lessonId: division-and-remainders
  category: output
  stem: A timetable stores a quarter to eight in the evening as `1945`. What is the result of running this program?
  code: |
    time = 1945
    print(time // 100)
  optionFormat: code
  options:
    - '19'
    - '45'
    - '19.45'
    - '9'
  correctIndex: 0
  explanation: There are 19 full hundreds in 1945, so floor division drops the last two digits and leaves the hour. The 45 is the remainder, which `time % 100` would give.
  proof: { kind: output }

- id: daily-minus-before-power
  lessonId: order-of-operations
  category: output
  stem: What is the result of running this program?
  code: |
    change = -4
    print(change ** 2, -4 ** 2)
  optionFormat: code
  options:
    - '16 -16'
    - '-16 -16'
    - '-16 16'
    - '16 16'
  correctIndex: 0
  explanation: '`change` already refers to -4, so the whole negative number is squared. In `-4 ** 2`, the power goes before the minus sign, so it means `-(4 ** 2)` and is not 16.'
  proof: { kind: output }

- id: daily-spaces-do-not-group
  lessonId: order-of-operations
  category: concept
  stem: What is the result of running this program?
  code: |
    print(10-4 / 2)
  optionFormat: code
  options:
    - '8'
    - '3'
    - '8.0'
    - '3.0'
  correctIndex: 2
  explanation: Division goes first and gives the float 2.0, which is taken from 10. Squeezing `10-4` together makes it look like a group, but only parentheses would give `3.0`.
  proof: { kind: output }

- id: daily-multiplication-needs-star
  lessonId: order-of-operations
  category: syntax
  stem: A lawn is 5 m by 3 m. What goes in the gap to print the distance round it, `16`?
  code: |
    print(____)
  optionFormat: code
  options:
    - (2 * 5 + 3)
    - '2 x (5 + 3)'
    - '2 * (5 + 3)'
    - '2(5 + 3)'
  correctIndex: 2
  explanation: The parentheses add the two sides first, and the `*` doubles the result. On paper you can write `2(5 + 3)`, but Python reads that as a call, and a number is not a function.
  proof:
    kind: completion
    expectedOutput: '16'

- id: daily-remainder-before-addition
  lessonId: order-of-operations
  category: logic
  stem: This should give the hour on a 24-hour clock, five hours after 21:00. What is `hour` really?
  code: |
    hour = 21 + 5 % 24
  optionFormat: code
  options:
    - '5'
    - '26'
    - '2'
    - '21'
  correctIndex: 1
  explanation: '`%` ranks with multiplying, so `5 % 24` goes first and is still 5. To wrap round to 2, the addition needs parentheses: `(21 + 5) % 24`.'
  proof:
    kind: value
    expression: hour

- id: daily-exact-float
  lessonId: floats-and-rounding
  category: concept
  stem: Which of these numbers can a float store exactly?
  optionFormat: code
  options:
    - '0.99'
    - '0.75'
    - '0.2'
    - '0.1'
  correctIndex: 1
  explanation: Floats are binary, in which halves and quarters come out exactly, and 0.75 is a half plus a quarter. 0.1 looks tidier, but in binary a tenth goes on for ever.

- id: daily-rounding-too-early
  lessonId: floats-and-rounding
  category: logic
  stem: Three parcels weigh 1.4 kg each. What is the result of running this program?
  code: |
    weight = 1.4
    early = round(weight) * 3
    late = round(weight * 3)
    print(early, late)
  optionFormat: code
  options:
    - '4 4'
    - '4 3'
    - '3 4'
    - '3 3'
  correctIndex: 2
  explanation: Rounding first loses 0.4 from every parcel and gives 3. Rounding last starts from about 4.2 and gives 4. The two do not agree, which is why you round once, at the end.
  proof: { kind: output }

- id: daily-distance-from-guess
  lessonId: floats-and-rounding
  category: problem-solving
  stem: A jar holds 50 sweets. Which function, used in both gaps, prints how far out each guess was, `12 8`?
  code: |
    low = 38 - 50
    high = 58 - 50
    print(____(low), ____(high))
  optionFormat: code
  options:
    - abs
    - int
    - max
    - round
  correctIndex: 0
  explanation: '`abs` gives the size of a number without its sign, so a guess counts the same on either side. `round` only deals with decimal places, and would leave -12 negative.'
  proof:
    kind: completion
    expectedOutput: '12 8'

- id: daily-round-adds-no-zeros
  lessonId: floats-and-rounding
  category: output
  stem: What is the result of running this program?
  code: |
    print(round(5 / 2, 2))
  optionFormat: code
  options:
    - '2.50'
    - '3.00'
    - '2.5'
    - '2'
  correctIndex: 2
  explanation: '2.5 already fits in two decimal places, so `round` has nothing to change. It returns a number, and a float is printed without spare zeros, so you do not see `2.50`.'
  proof: { kind: output }

- id: daily-cap-daily-fare
  lessonId: maths-and-random-numbers
  category: problem-solving
  stem: Bus fares are capped at £8 a day. Monday's came to £5 and Tuesday's to £11. What goes in both gaps to print what you pay?
  code: |
    import math

    print(____(5, 8), ____(11, 8))
  optionFormat: code
  options:
    - min
    - math.ceil
    - max
    - math.floor
  correctIndex: 0
  explanation: You pay whichever is smaller, the fares or the cap, so `min` gives 5 and 8. A cap is a maximum in everyday speech, but `max` would make £8 the least that you could pay.
  proof:
    kind: completion
    expectedOutput: '5 8'

- id: daily-one-roll-used-twice
  lessonId: maths-and-random-numbers
  category: logic
  stem: Which of these numbers could this program print?
  code: |
    import random

    roll = random.randint(1, 6)
    print(roll + roll)
  optionFormat: code
  options:
    - '0'
    - '11'
    - '7'
    - '12'
  correctIndex: 3
  explanation: The die is rolled once and that number is doubled, and `randint` can return 6 itself. A 7 would be likely with two separate rolls, but using `roll` again does not roll again.

- id: daily-pi-takes-no-brackets
  lessonId: maths-and-random-numbers
  category: syntax
  stem: A pizza is 30 cm across. What goes in the gap to print the length of its crust, `94`?
  code: |
    import math

    print(round(30 * ____))
  optionFormat: code
  options:
    - math.pi
    - pi()
    - pi
    - math.pi()
  correctIndex: 0
  explanation: The name lives inside the module, so it needs `math.` in front. It is a value, not a function, so the parentheses in `math.pi()` would try to call a float.
  proof:
    kind: completion
    expectedOutput: '94'
