title: A calculator pipeline
kind: build
difficulty: hard
lessonId: generators
estMinutes: 25
task: |
  Work out a calculation such as `20 - 3*4` with a chain of generators.

  The text has whole numbers with `+`, `-` or `*` between them, and may have spaces. It starts and ends with a number. Define three functions:

  - `generate_tokens(text)` yields each number as an integer, and each operator as a string: `20`, `"-"`, `3`, `"*"`, `4`. It skips spaces, and raises `ValueError` for any other character.
  - `generate_terms(tokens)` takes any iterable of those tokens, and yields the amounts to add up. Numbers joined by `*` are multiplied into one amount, and an amount after `-` is negative: `20`, `-12`.
  - `evaluate_text(text)` returns the total, `8`.

  The first two are generator functions. Don't use `eval`.
solutionCode: |
  def generate_tokens(text):
      digits = ""
      for char in text + " ":
          if char.isdigit():
              digits += char
              continue
          if digits:
              yield int(digits)
              digits = ""
          if char in "+-*":
              yield char
          elif char != " ":
              raise ValueError(char)


  def generate_terms(tokens):
      term = 1
      for token in tokens:
          if token in ("+", "-"):
              yield term
              term = 1 if token == "+" else -1
          elif token != "*":
              term *= token
      yield term


  def evaluate_text(text):
      tokens = generate_tokens(text)
      return sum(generate_terms(tokens))
solutionNote: Each stage has one job, and multiplying inside a term makes `*` happen before `+` and `-`.
wrongAnswers:
  - code: |
      def generate_tokens(text):
          digits = ""
          for char in text:
              if char.isdigit():
                  digits += char
                  continue
              if digits:
                  yield int(digits)
                  digits = ""
              if char in "+-*":
                  yield char
              elif char != " ":
                  raise ValueError(char)


      def generate_terms(tokens):
          term = 1
          for token in tokens:
              if token in ("+", "-"):
                  yield term
                  term = 1 if token == "+" else -1
              elif token != "*":
                  term *= token
          yield term


      def evaluate_text(text):
          tokens = generate_tokens(text)
          return sum(generate_terms(tokens))
    message: The last number of the text never comes out. No character follows it to show that it has ended.
  - code: |
      def generate_tokens(text):
          digits = ""
          for char in text + " ":
              if char.isdigit():
                  digits += char
                  continue
              if digits:
                  yield int(digits)
                  digits = ""
              if char in "+-*":
                  yield char
              elif char != " ":
                  raise ValueError(char)


      def generate_terms(tokens):
          term = 1
          for token in tokens:
              if token in ("+", "-"):
                  yield term
                  term = 1 if token == "+" else -1
              elif token != "*":
                  term *= token


      def evaluate_text(text):
          tokens = generate_tokens(text)
          return sum(generate_terms(tokens))
    message: The last amount is missing. No `+` or `-` comes after it, so it is still waiting when the loop ends.
  - code: |
      def generate_tokens(text):
          digits = ""
          for char in text + " ":
              if char.isdigit():
                  digits += char
                  continue
              if digits:
                  yield int(digits)
                  digits = ""
              if char in "+-*":
                  yield char
              elif char != " ":
                  raise ValueError(char)


      def generate_terms(tokens):
          term = 1
          for token in tokens:
              if token in ("+", "-"):
                  yield term
                  term = 1
              elif token != "*":
                  term *= token
          yield term


      def evaluate_text(text):
          tokens = generate_tokens(text)
          return sum(generate_terms(tokens))
    message: An amount after `-` is still positive, so it is added instead of subtracted.
hints:
  - Write and try one stage at a time. How do you know that a number such as `20` has ended?
  - Collect digits in a string, and yield their number when something else arrives or the text ends.
  - Start a term at `1`, and multiply it by each number. At `+` or `-`, yield it and start again from `1` or `-1`. Yield the last term after the loop.
cases:
  - { testCode: 'list(generate_tokens("20 - 3*4"))', expectedValue: '[20, "-", 3, "*", 4]' }
  - testCode: |
      tokens = iter([20, "-", 3, "*", 4])
      terms = generate_terms(tokens)
      (next(terms), list(terms))
    expectedValue: '(20, [-12])'
  - { testCode: 'evaluate_text("20 - 3*4")', expectedValue: '8' }
  - { testCode: 'evaluate_text(" 2*3*4-0*9-5+100 ")', expectedValue: '119', isHidden: true }
  - { testCode: 'next(generate_tokens("507"))', expectedValue: '507', isHidden: true }
  - { testCode: 'list(generate_tokens("8 / 2"))', expectedError: ValueError, isHidden: true }
  - testCode: 'list(generate_terms([2, "*", 0, "+", 1]))'
    expectedValue: '[0, 1]'
    isHidden: true
  - description: Uses `yield`, and doesn't use `eval`
    requiresAnyOf: [yield]
    forbids: [eval()]
