order: 3
title: Numbers and operators
summary: Calculate with whole numbers and decimals, and trust the result.
level: beginner
lessons:
  - id: arithmetic
    introduces: [arithmetic, power, augmented-assignment]
  - id: division-and-remainders
    introduces: [floor-division, modulo, divmod()]
  - id: order-of-operations
  - id: floats-and-rounding
    introduces: [round(), abs()]
  - id: maths-and-random-numbers
    introduces: [import, min(), max(), module:math, module:random]
