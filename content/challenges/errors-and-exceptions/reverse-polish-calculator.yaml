title: Reverse Polish calculator
kind: build
difficulty: hard
isClassic: true
lessonId: raising-exceptions
estMinutes: 20
task: |
  Build a calculator in which each operator follows its numbers.

  In reverse Polish notation, `3 4 + 2 *` means `(3 + 4) * 2`. Define `evaluate_rpn(text)`, which returns `14.0` for that text.

  The parts are separated by spaces. Read them from the left, and keep a stack, which is a list of waiting numbers:

  - A number, such as `7` or `-2.5`, goes on the end as a float.
  - `+`, `-`, `*` or `/` replaces the last two numbers with their result. `9 4 -` means `9 - 4`.

  Return the one number that's left. Otherwise, raise a `ValueError` with one of these messages:

  - `too few numbers` if an operator doesn't have two, or the text is empty.
  - `too many numbers` if more than one is left.
  - `unknown: x` for any other part, where `x` is that part.

  Let a `ZeroDivisionError` propagate.
solutionCode: |
  operators = {
      "+": lambda a, b: a + b,
      "-": lambda a, b: a - b,
      "*": lambda a, b: a * b,
      "/": lambda a, b: a / b,
  }


  def pop_number(stack):
      if not stack:
          raise ValueError("too few numbers")
      return stack.pop()


  def parse_number(part):
      try:
          return float(part)
      except ValueError:
          raise ValueError(f"unknown: {part}")


  def evaluate_rpn(text):
      stack = []
      for part in text.split():
          if part in operators:
              b = pop_number(stack)
              a = pop_number(stack)
              value = operators[part](a, b)
          else:
              value = parse_number(part)
          stack.append(value)
      if len(stack) > 1:
          raise ValueError("too many numbers")
      return pop_number(stack)
solutionNote: Each small function checks one rule, so the main loop reads like the description of the calculator.
wrongAnswers:
  - code: |
      operators = {
          "+": lambda a, b: a + b,
          "-": lambda a, b: a - b,
          "*": lambda a, b: a * b,
          "/": lambda a, b: a / b,
      }


      def pop_number(stack):
          if not stack:
              raise ValueError("too few numbers")
          return stack.pop()


      def parse_number(part):
          try:
              return float(part)
          except ValueError:
              raise ValueError(f"unknown: {part}")


      def evaluate_rpn(text):
          stack = []
          for part in text.split():
              if part in operators:
                  b = pop_number(stack)
                  a = pop_number(stack)
                  value = operators[part](b, a)
              else:
                  value = parse_number(part)
              stack.append(value)
          if len(stack) > 1:
              raise ValueError("too many numbers")
          return pop_number(stack)
    message: Subtraction and division have their numbers the wrong way round. The last number on the stack belongs on the right of the operator.
  - code: |
      operators = {
          "+": lambda a, b: a + b,
          "-": lambda a, b: a - b,
          "*": lambda a, b: a * b,
          "/": lambda a, b: a / b,
      }


      def pop_number(stack):
          if not stack:
              raise ValueError("too few numbers")
          return stack.pop()


      def parse_number(part):
          try:
              return float(part)
          except ValueError:
              raise ValueError(f"unknown: {part}")


      def evaluate_rpn(text):
          stack = []
          for part in text.split():
              if part in operators:
                  b = pop_number(stack)
                  a = pop_number(stack)
                  value = operators[part](a, b)
              else:
                  value = parse_number(part)
              stack.append(value)
          return pop_number(stack)
    message: A calculation that leaves several numbers is accepted. Exactly one should be left at the end.
  - code: |
      operators = {
          "+": lambda a, b: a + b,
          "-": lambda a, b: a - b,
          "*": lambda a, b: a * b,
          "/": lambda a, b: a / b,
      }


      def pop_number(stack):
          return stack.pop()


      def parse_number(part):
          try:
              return float(part)
          except ValueError:
              raise ValueError(f"unknown: {part}")


      def evaluate_rpn(text):
          stack = []
          for part in text.split():
              if part in operators:
                  b = pop_number(stack)
                  a = pop_number(stack)
                  value = operators[part](a, b)
              else:
                  value = parse_number(part)
              stack.append(value)
          if len(stack) > 1:
              raise ValueError("too many numbers")
          return pop_number(stack)
    message: Taking a number from an empty list raises Python's own `IndexError`. The caller needs the `ValueError` from the task.
hints:
  - Start with text that has no mistakes. Write down the stack after each part of `3 4 + 2 *`.
  - 'Loop over `text.split()`. For an operator, `pop()` twice: the first number that comes off is the right-hand one.'
  - Then add the errors. Test the stack's length before you pop and after the loop, and catch the `ValueError` from `float()` to raise your own.
cases:
  - { testCode: 'evaluate_rpn("3 4 + 2 *")', expectedValue: '14.0' }
  - { testCode: 'evaluate_rpn("9 4 - 2 /")', expectedValue: '2.5' }
  - testCode: |
      try:
          evaluate_rpn("5 +")
      except ValueError as error:
          print(error)
    expectedOutput: too few numbers
  - { testCode: 'evaluate_rpn("10 -2.5 4 * -")', expectedValue: '20.0', isHidden: true }
  - testCode: |
      try:
          evaluate_rpn("1 2 3 +")
      except ValueError as error:
          print(error)
    expectedOutput: too many numbers
    isHidden: true
  - testCode: |
      try:
          evaluate_rpn("2 3 ^")
      except ValueError as error:
          print(error)
    expectedOutput: 'unknown: ^'
    isHidden: true
  - testCode: |
      try:
          evaluate_rpn("")
      except ValueError as error:
          print(error)
    expectedOutput: too few numbers
    isHidden: true
  - { testCode: 'evaluate_rpn("1 0 /")', expectedError: ZeroDivisionError, isHidden: true }
  - testCode: |
      try:
          evaluate_rpn("2 3 +-")
      except ValueError as error:
          print(error)
    expectedOutput: 'unknown: +-'
    isHidden: true
  - testCode: '(evaluate_rpn("7"), evaluate_rpn("2 2 -"))'
    expectedValue: '(7.0, 0.0)'
    isHidden: true
