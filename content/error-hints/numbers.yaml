- id: division-by-zero
  exceptionType: ZeroDivisionError
  messagePattern: by zero
  hintTemplate: The program divided by zero, using `/`, `//` or `%`. Print the value on the right of the operator to see where the zero comes from, such as the length of an empty list. Use an `if` to deal with that case before you divide.
  lessonId: division-and-remainders
  sampleCode: |
    people = 0
    print(30 / people)

- id: zero-division-error
  exceptionType: ZeroDivisionError
  hintTemplate: This calculation amounts to dividing by zero, which has no answer. Find the value that is zero, and deal with that case first.
  lessonId: division-and-remainders
  sampleCode: |
    print(0 ** -1)

- id: integer-too-large
  exceptionType: OverflowError
  messagePattern: index-sized integer|too large to convert to C
  hintTemplate: A whole number here is too large to use as a size, a count or an index. Print it to check the calculation, and try a smaller one.
  lessonId: arithmetic
  sampleCode: |
    line = "-" * 10**20

- id: float-too-large
  exceptionType: OverflowError
  messagePattern: ^math range error|Result not representable|too large (?:for a|to convert to) float
  hintTemplate: A number here is too large for a float, which stops at about `1.8e308`. Check for a `**` that should be `*`, or a loop that keeps a value growing.
  lessonId: floats-and-rounding
  sampleCode: |
    print(2.0 ** 10000)

- id: overflow-error
  exceptionType: OverflowError
  hintTemplate: A value went outside the range that this operation can handle. Print the numbers on this line to see which one is larger than you expected.
  lessonId: floats-and-rounding
  sampleCode: |
    print(int(float("inf")))

- id: decimal-division-by-zero
  exceptionType: DivisionByZero
  hintTemplate: The program divided a `Decimal` by zero. Print the value on the right of the operator, and use an `if` to deal with zero before you divide.
  lessonId: division-and-remainders
  sampleCode: |
    from decimal import Decimal
    print(Decimal("30") / 0)

- id: invalid-decimal-text
  exceptionType: InvalidOperation
  messagePattern: ConversionSyntax
  hintTemplate: '`Decimal` was given text that it cannot read as a number. Use digits and a decimal point, as in `"4.50"`, with no currency sign or commas.'
  lessonId: converting-types
  sampleCode: |
    from decimal import Decimal
    price = Decimal("£4.50")

- id: too-few-data-points
  exceptionType: StatisticsError
  messagePattern: requires at least|empty data
  hintTemplate: There are too few values to work out this statistic. Print the collection to see what it holds, and check its length first.
  lessonId: creating-lists
  sampleCode: |
    from statistics import mean
    print(mean([]))
