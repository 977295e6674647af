sections:
  - id: arithmetic
    title: Arithmetic
    rows:
      - id: add-and-subtract
        code: 20 - 6 + 2
        value: '16'
        explanation: '`+` adds and `-` subtracts, working from left to right.'
        lessonId: arithmetic
      - id: multiply
        code: 4 * 2.5
        value: '10.0'
        explanation: Multiplies. If either number is a float, so is the result.
        lessonId: arithmetic
      - id: divide
        code: 8 / 2
        value: '4.0'
        explanation: Divides. The result is a float, even when it's a whole number.
        lessonId: arithmetic
      - id: power
        code: 2 ** 3
        value: '8'
        explanation: Raises to a power, or exponent, as `pow(2, 3)` does. `x ** 2` is x squared.
        lessonId: arithmetic
      - id: augmented-assignment
        code: |
          score = 40
          score += 1
        variables: { score: '41' }
        explanation: 'Increments: short for `score = score + 1`. `-=`, `*=` and `/=` work in the same way.'
        lessonId: arithmetic
      - id: underscores
        code: 1_000_000
        value: '1000000'
        explanation: Underscores make a large number easier to read. Python ignores them.
        lessonId: arithmetic
      - id: scientific-notation
        code: '2.5e3'
        value: '2500.0'
        explanation: "Scientific notation: 2.5 times 10 to the power of 3. It's always a float."
        lessonId: money-and-decimal
    traps:
      - text: "`^` isn't a power. `4 ^ 2` gives 6, with no error. Write `4 ** 2`."
        proof:
          code: 4 ^ 2
          value: '6'
      - text: Python has no `score++`, and `score =+ 1` sets the score to 1. Write `score += 1`.
        proof:
          code: |
            score = 40
            score =+ 1
          variables: { score: '1' }

  - id: remainders
    title: Remainders
    rows:
      - id: floor-division
        code: 17 // 5
        value: '3'
        explanation: Floor division, or integer division, divides and rounds down.
        lessonId: division-and-remainders
      - id: modulo
        code: 17 % 5
        value: '2'
        explanation: Modulo gives the remainder. It's 0 when one number is divisible by the other.
        lessonId: division-and-remainders
      - id: divmod
        code: divmod(135, 60)
        value: (2, 15)
        explanation: 'Gives both answers at once: 135 minutes is 2 hours and 15 minutes.'
        lessonId: division-and-remainders
      - id: even-or-odd
        code: 7 % 2
        value: '1'
        explanation: Even or odd? An even number gives 0, and an odd number gives 1.
        lessonId: division-and-remainders
      - id: last-digit
        code: 2048 % 10
        value: '8'
        explanation: The last digit of a positive integer. `// 10` removes that digit.
        lessonId: division-and-remainders
    traps:
      - text: '`//` rounds down, not towards zero. So `-7 // 2` is -4, and `-7 % 2` is 1.'
        proof:
          code: print(-7 // 2, -7 % 2)
          output: -4 1
      - text: '`/`, `//` and `%` all stop with a `ZeroDivisionError` when the right-hand number is 0.'
        proof:
          code: 7 % 0
          error: 'ZeroDivisionError: division by zero'

  - id: precedence
    title: Order of operations
    rows:
      - id: precedence
        code: 3 + 2 * 5
        value: '13'
        explanation: 'Operator precedence: `**` goes first, then `*`, `/`, `//` and `%`, then `+` and `-`.'
        lessonId: order-of-operations
      - id: parentheses
        code: (20 + 30) / 2
        value: '25.0'
        explanation: Parentheses go before everything else. This is the average of two numbers.
        lessonId: order-of-operations
      - id: power-chain
        code: 2 ** 3 ** 2
        value: '512'
        explanation: Powers work from right to left, so this is `2 ** 9`.
        lessonId: order-of-operations
    traps:
      - text: A power goes before a minus sign in front of it. `-3 ** 2` is -9, but `(-3) ** 2` is 9.
        proof:
          code: print(-3 ** 2, (-3) ** 2)
          output: -9 9

  - id: round
    title: Round and compare
    rows:
      - id: round
        code: round(16.7)
        value: '17'
        explanation: Rounds to the nearest whole number.
        lessonId: floats-and-rounding
      - id: round-decimals
        code: round(50 / 3, 2)
        value: '16.67'
        explanation: Rounds to 2 decimal places.
        lessonId: floats-and-rounding
      - id: abs
        code: abs(-4)
        value: '4'
        explanation: "The absolute value: a number's size, without its minus sign."
        lessonId: floats-and-rounding
      - id: min
        code: min(85, 60, 72)
        value: '60'
        explanation: The minimum, or smallest, of several numbers.
        lessonId: maths-and-random-numbers
      - id: max
        code: max(85, 60, 72)
        value: '85'
        explanation: The maximum, or largest, of several numbers.
        lessonId: maths-and-random-numbers
      - id: float-error
        code: 0.1 + 0.2
        value: '0.30000000000000004'
        explanation: Most decimals can't be stored exactly, so floats have tiny rounding errors.
        lessonId: floats-and-rounding
      - id: decimal
        code: |
          from decimal import Decimal
          price = Decimal("0.10")
          print(price * 3)
        output: '0.30'
        explanation: A `Decimal` keeps its digits exactly, so use it for money. Make it from a string.
        lessonId: money-and-decimal
    traps:
      - text: An exact half rounds to the nearest even number. `round(2.5)` is 2, and `round(3.5)` is 4.
        proof:
          code: print(round(2.5), round(3.5))
          output: 2 4
      - text: '`int(19.99 * 100)` is 1998, because the float is slightly too small. Use `round` to turn a price into pennies.'
        proof:
          code: print(int(19.99 * 100), round(19.99 * 100))
          output: 1998 1999

  - id: math
    title: The math module
    setupCode: import math
    rows:
      - id: sqrt
        code: math.sqrt(81)
        value: '9.0'
        explanation: The square root, always as a float.
        lessonId: maths-and-random-numbers
      - id: ceil
        code: math.ceil(3.1)
        value: '4'
        explanation: 'Rounds up to a whole number: the ceiling.'
        lessonId: maths-and-random-numbers
      - id: floor
        code: math.floor(3.9)
        value: '3'
        explanation: Rounds down to a whole number. For a negative number, that's away from zero.
        lessonId: maths-and-random-numbers
      - id: trunc
        code: math.trunc(-3.9)
        value: '-3'
        explanation: 'Truncates: cuts off the decimals, as `int` does. `math.floor` would give -4.'
        lessonId: finding-things-out
      - id: pi
        code: math.pi
        value: '3.141592653589793'
        explanation: Pi is a value, so it takes no parentheses. A circle's area is `math.pi * r ** 2`.
        lessonId: maths-and-random-numbers
      - id: factorial
        code: math.factorial(4)
        value: '24'
        explanation: 'The factorial: 4 × 3 × 2 × 1.'
        lessonId: finding-things-out
      - id: hypot
        code: math.hypot(3, 4)
        value: '5.0'
        explanation: The hypotenuse, or longest side, of a right-angled triangle, by Pythagoras' theorem.
        lessonId: finding-things-out
      - id: gcd
        code: math.gcd(12, 18)
        value: '6'
        explanation: The greatest common divisor, or highest common factor. `math.lcm` gives the lowest common multiple.
        lessonId: maths-and-random-numbers
      - id: isclose
        code: math.isclose(0.1 + 0.2, 0.3)
        value: 'True'
        explanation: Checks whether two floats are equal, apart from a tiny rounding error.
        lessonId: maths-and-random-numbers
      - id: log
        code: math.log10(1000)
        value: '3.0'
        explanation: The logarithm to base 10. `math.log2` uses base 2, and `math.log` is the natural logarithm.
        lessonId: maths-and-random-numbers
      - id: sin
        code: math.sin(math.radians(90))
        value: '1.0'
        explanation: The sine of 90 degrees. `math.cos` and `math.tan` give the cosine and tangent.
        lessonId: maths-and-random-numbers
    traps:
      - text: After `import math`, write `math.sqrt(81)`. Plain `sqrt(81)` is a `NameError`.
        proof:
          code: sqrt(81)
          error: "NameError: name 'sqrt' is not defined"
      - text: "`sin`, `cos` and `tan` take radians, so `math.sin(90)` isn't 1. Convert degrees with `math.radians` first."
        proof:
          code: round(math.sin(90), 2)
          value: '0.89'

  - id: random
    title: Random numbers
    setupCode: import random
    rows:
      - id: randint
        code: random.randint(1, 6)
        value: '5'
        resultPattern: '[1-6]'
        explanation: A random whole number from 1 to 6, including both, like rolling dice.
        lessonId: maths-and-random-numbers
      - id: random
        code: random.random()
        value: '0.6229016948897019'
        resultPattern: 0\.\d+|\d(\.\d+)?e-\d+
        explanation: A random float from 0 up to, but not including, 1.
        lessonId: maths-and-random-numbers
      - id: randrange
        code: random.randrange(0, 20, 5)
        value: '10'
        resultPattern: 0|5|10|15
        explanation: "Picks 0, 5, 10 or 15: a start, a stop that's left out, and a step."
        lessonId: maths-and-random-numbers
      - id: uniform
        code: random.uniform(1, 5)
        value: '3.4916067795588077'
        resultPattern: "[1-5]\\.\\d+"
        explanation: A random float between two limits.
        lessonId: maths-and-random-numbers
      - id: choice
        code: random.choice(["tea", "jam"])
        value: "'jam'"
        resultPattern: "'(tea|jam)'"
        explanation: Picks one random item from a list, or one character from a string.
        lessonId: changing-a-list
      - id: sample
        code: random.sample([1, 2, 3, 4], 2)
        value: '[3, 4]'
        resultPattern: \[([1-4]), (?!\1)[1-4]\]
        explanation: Picks 2 random items, without picking the same one twice.
        lessonId: finding-things-out
      - id: shuffle
        code: |
          cards = [1, 2, 3, 4, 5]
          random.shuffle(cards)
        variables: { cards: '[4, 1, 5, 3, 2]' }
        resultPattern: cards is \[[1-5](, [1-5]){4}\]
        explanation: Shuffles the list itself into a random order, and returns `None`.
        lessonId: changing-a-list
      - id: seed
        code: |
          random.seed(7)
          random.randint(1, 6)
        value: '3'
        explanation: A seed gives you the same random numbers on every run.
        lessonId: maths-and-random-numbers
    traps:
      - text: '`randint(1, 6)` can give 6, but `randrange(1, 6)` never does.'
        proof:
          code: |
            random.seed(1)
            print(max(random.randint(1, 6) for _ in range(200)))
            print(max(random.randrange(1, 6) for _ in range(200)))
          output: |
            6
            5

  - id: bases
    title: Binary and hex
    rows:
      - id: bin
        code: bin(13)
        value: "'0b1101'"
        explanation: Converts an integer to a string of binary digits, after `0b`.
        lessonId: binary-and-bitwise
      - id: hex
        code: hex(255)
        value: "'0xff'"
        explanation: Converts an integer to hexadecimal, or base 16, after `0x`.
        lessonId: binary-and-bitwise
      - id: oct
        code: oct(64)
        value: "'0o100'"
        explanation: Converts an integer to octal, or base 8, after `0o`.
        lessonId: binary-and-bitwise
      - id: from-base
        code: int("1101", 2)
        value: '13'
        explanation: Converts a binary string to an integer. For hexadecimal, give the base 16.
        lessonId: binary-and-bitwise
      - id: base-literals
        code: print(0b10, 0o10, 0x10)
        output: 2 8 16
        explanation: A prefix lets you write an ordinary integer in binary, octal or hexadecimal.
        lessonId: binary-and-bitwise
      - id: bitwise
        code: print(6 & 3, 6 | 3, 6 ^ 3)
        output: 2 7 5
        explanation: Bitwise AND, OR and XOR compare two numbers one bit at a time.
        lessonId: binary-and-bitwise
      - id: shift
        code: print(5 << 1, 5 >> 1)
        output: 10 2
        explanation: Shifting the bits one place left doubles a number. Shifting right halves it, rounding down.
        lessonId: binary-and-bitwise
    traps:
      - text: '`bin`, `hex` and `oct` return strings, so `bin(1) + bin(2)` joins them. Calculate first: `bin(1 + 2)`.'
        proof:
          code: bin(1) + bin(2)
          value: "'0b10b10'"
