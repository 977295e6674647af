- id: variable
  term: Variable
  definition: A name that refers to a value. It is made of letters, digits and underscores, and cannot start with a digit.
  lessonId: variables
  aliases: [name, identifier, var, let]
  code: |
    ticket_price = 8
    print(ticket_price * 2)
  expectedOutput: |
    16
- id: assignment
  term: Assignment
  definition: A statement that calculates the value on the right of `=` and makes the name on the left refer to it. Assigning again moves the name to another value.
  lessonId: variables
  aliases: ['=', assign, reassign, reassignment, bind, declare]
  code: |
    lives = 3
    lives = lives - 1
    print(lives)
  expectedOutput: |
    2
- id: expression
  term: Expression
  definition: A piece of code that produces a value, such as `price * 3`.
  lessonId: variables
  aliases: [evaluate, formula, calculation]
- id: object
  term: Object
  definition: A value as Python keeps it in memory. Every object has a type, and names refer to objects.
  lessonId: variables
  aliases: [value, data]
- id: type
  term: Type
  definition: The kind of a value, such as text or whole number, which decides what you can do with it. `type()` tells you the type of any value.
  lessonId: basic-types
  aliases: [type(), data type, typeof]
  code: |
    print(type("7"))
  expectedOutput: |
    <class 'str'>
- id: integer
  term: Integer
  definition: A whole number, such as `42`, `0` or `-5`. Its type is `int`.
  lessonId: basic-types
  aliases: [int, whole number, long, bigint]
- id: float
  term: Float
  definition: A number with a decimal point, such as `2.5` or `3.0`. Floats are accurate to about 16 digits, so many are close approximations.
  lessonId: basic-types
  aliases: [floating point, decimal, double, real number]
- id: boolean
  term: Boolean
  definition: One of the two values `True` and `False`, which answer a yes-or-no question. Its type is `bool`.
  lessonId: basic-types
  aliases: [bool, 'True', 'False']
- id: none
  term: None
  definition: The special value that stands for "nothing here". It is not the same as zero or an empty string.
  lessonId: basic-types
  aliases: ['null', nil, undefined, NoneType]
  code: |
    winner = None
    print(winner)
  expectedOutput: |
    None
- id: type-conversion
  term: Type conversion
  definition: Making a value of one type from a value of another, with `int()`, `float()`, `str()` or `bool()`. The original is unchanged.
  lessonId: converting-types
  aliases: [cast, casting, convert, int(), float(), str(), bool(), parseInt, toString]
  code: |
    print(int("12") + 1)
    print(str(12) + "th")
  expectedOutput: |
    13
    12th
- id: input
  term: input()
  definition: The function that shows a prompt and returns one typed line, always as a string. In this app, it uses any lines in the Input field first.
  lessonId: asking-for-input
  aliases: [prompt, stdin, keyboard, user input, readline, scanf, EOFError]
- id: keyword
  term: Keyword
  definition: A word that Python keeps for itself, such as `if`, `for` or `class`. It cannot be used as a name.
  lessonId: naming-and-reassigning
  aliases: [reserved word]
- id: snake-case
  term: Snake case
  definition: Python's usual style for variable names, with small letters and an underscore between words, as in `home_goals`.
  lessonId: naming-and-reassigning
  aliases: [snake_case, camelCase, naming convention, underscore]
- id: type-error
  term: TypeError
  definition: The error caused by a value of the wrong type for the job, such as a number joined to a string with `+`.
  lessonId: basic-types
  aliases: [wrong type, can only concatenate, unsupported operand, object is not subscriptable, object is not callable]
- id: value-error
  term: ValueError
  definition: The error caused by a value that has an acceptable type but still cannot be used, as in `int("twelve")`.
  lessonId: converting-types
  aliases: [invalid literal, could not convert]
