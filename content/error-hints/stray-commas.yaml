# These hints read the code, so they precede those that read only the message.

- id: trailing-comma
  exceptionType: TypeError
  messagePattern: \btuple\b
  statementPattern: &trailing-comma '^([\w.]+) *=(?!=).+,$'
  hintTemplate: &trailing-comma-hint The line that sets `$1` ends with a comma, which turns its value into a tuple. If you did not mean to make a tuple, remove that comma.
  lessonId: tuples
  sampleCode: |
    price = 4,
    print(price + 1)

- id: trailing-comma-attribute
  exceptionType: AttributeError
  messagePattern: ^'tuple' object
  statementPattern: *trailing-comma
  hintTemplate: *trailing-comma-hint
  lessonId: tuples
  sampleCode: |
    city = "oslo",
    print(city.title())

- id: comma-in-number
  exceptionType: TypeError
  messagePattern: ^(?:unsupported|can only concatenate|'[<>]=?' not supported).*\btuple\b|^can't multiply sequence
  statementPattern: '^([\w.]+) *= *(\d+(?:,\d{2,3})+)$'
  hintTemplate: '`$1` is set to `$2`, and the comma makes that a tuple of separate numbers. For one number, use a dot for decimals, as in `2.50`, and no commas for thousands, as in `1000`.'
  lessonId: basic-types
  sampleCode: |
    price = 2,50
    print(price + 1)
