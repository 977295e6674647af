- id: operator
  term: Operator
  definition: A symbol that does something with values, such as `+`, `-`, `*` or `/`. The values that it works on are its operands.
  lessonId: arithmetic
  aliases: ['+', '-', '*', '/', operand, arithmetic, add, subtract, multiply, divide]
  code: |
    print(6 * 2, 6 / 2)
  expectedOutput: |
    12 3.0
- id: power
  term: Power
  definition: Repeated multiplication, written with `**`. `2 ** 3` is `2 * 2 * 2`. The `^` symbol does not do this in Python.
  lessonId: arithmetic
  aliases: ['**', exponent, exponentiation, squared, pow]
  code: |
    print(5 ** 2)
  expectedOutput: |
    25
- id: augmented-assignment
  term: Augmented assignment
  definition: A short way to update a variable from its own value. For numbers, `total += 5` means `total = total + 5`.
  lessonId: arithmetic
  aliases: ['+=', '-=', '*=', '/=', '++', increment, decrement, compound assignment]
  code: |
    laps = 4
    laps += 1
    print(laps)
  expectedOutput: |
    5
- id: floor-division
  term: Floor division
  definition: Division that rounds down to a whole number, written `//`. It counts how many full groups fit.
  lessonId: division-and-remainders
  aliases: ['//', integer division, quotient, div, divmod]
  code: |
    print(20 // 6)
  expectedOutput: |
    3
- id: modulo
  term: Modulo
  definition: The `%` operator, which gives the remainder after floor division. The remainder is 0 when the division is exact.
  lessonId: division-and-remainders
  aliases: ['%', remainder, mod, modulus, percent sign, even, odd]
  code: |
    print(20 % 6)
  expectedOutput: |
    2
- id: precedence
  term: Precedence
  definition: The ranking that decides which operator goes first. Powers come before multiplying and dividing, which come before adding and subtracting. Parentheses change that order.
  lessonId: order-of-operations
  aliases: [order of operations, BODMAS, BIDMAS, PEMDAS, brackets, parentheses]
  code: |
    print(1 + 2 * 4, (1 + 2) * 4)
  expectedOutput: |
    9 12
- id: rounding
  term: Rounding
  definition: Replacing a number with a nearby, shorter one. `round(x, 2)` keeps two decimal places. `round(x)` gives the nearest integer, and sends an exact half to the even one.
  lessonId: floats-and-rounding
  aliases: [round(), decimal places, banker's rounding, toFixed, precision]
  code: |
    print(round(2 / 3, 2), round(2.5))
  expectedOutput: |
    0.67 2
- id: absolute-value
  term: Absolute value
  definition: The size of a number without its minus sign. `abs(a - b)` is the distance between two numbers.
  lessonId: floats-and-rounding
  aliases: [abs(), magnitude, fabs]
  code: |
    print(abs(3 - 10))
  expectedOutput: |
    7
- id: built-in-function
  term: Built-in function
  definition: A function that every program can use without an import, such as `print`, `round`, `min` or `max`.
  lessonId: maths-and-random-numbers
  aliases: [builtin, min(), max(), minimum, maximum]
  code: |
    print(min(8, 3, 5), max(8, 3, 5))
  expectedOutput: |
    3 8
- id: module
  term: Module
  definition: A named collection of ready-made functions and values. `import` makes it available, and a dot reaches the names inside it.
  lessonId: maths-and-random-numbers
  aliases: [import, library, math, sqrt, include, require]
  code: |
    import math

    print(math.sqrt(49))
  expectedOutput: |
    7.0
- id: random-seed
  term: Random seed
  definition: The starting point from which the `random` module calculates its numbers. The same seed gives the same numbers on every run.
  lessonId: maths-and-random-numbers
  aliases: [seed, random, randint, pseudorandom, rand, RNG, dice]
- id: zero-division-error
  term: ZeroDivisionError
  definition: The error caused by dividing by zero with `/`, `//` or `%`.
  lessonId: division-and-remainders
  aliases: [division by zero, divide by zero]
- id: binary
  term: Binary
  definition: The way that a computer writes numbers, with only the digits 0 and 1. A tenth never ends in binary, so the float `0.1` is not exact.
  lessonId: floats-and-rounding
  aliases: [base 2, rounding error, floating-point error]
  code: |
    print(0.1 + 0.2)
  expectedOutput: |
    0.30000000000000004
- id: standard-library
  term: Standard library
  definition: The modules that come with Python, such as `math` and `random`. They need an `import`, but no download.
  lessonId: maths-and-random-numbers
  aliases: [stdlib, built-in modules]
