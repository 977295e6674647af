title: Factorial, step by step
kind: write
difficulty: easy
isClassic: true
lessonId: call-stack
estMinutes: 6
task: |
  Work out a factorial with recursion, and print each multiplication.

  Four friends can stand in a queue in 4 × 3 × 2 × 1 orders. That's the factorial of 4, and it's 4 times the factorial of 3.

  Define a recursive function `get_factorial(n)` that **returns** the factorial. For 0 and 1, it returns `1` and prints nothing. Every other call also **prints** its own multiplication just before it returns.

  `get_factorial(3)` prints `2 x 1 = 2` and then `3 x 2 = 6`, with the letter `x`. It returns `6`. For 4, the next line is `4 x 6 = 24`.
solutionCode: |
  def get_factorial(n):
      if n <= 1:
          return 1
      rest = get_factorial(n - 1)
      print(n, "x", rest, "=", n * rest)
      return n * rest
solutionNote: The `print` comes after the recursive call, so the lines appear as the stack shrinks, with the smallest first.
wrongAnswers:
  - code: |
      def get_factorial(n):
          if n == 1:
              return 1
          rest = get_factorial(n - 1)
          print(n, "x", rest, "=", n * rest)
          return n * rest
    message: The calls never stop for 0. Your base case has to cover both 0 and 1.
  - code: |
      def get_factorial(n):
          if n <= 1:
              return 1
          rest = get_factorial(n - 1)
          print(n, "x", rest, "=", n * rest)
          return n * get_factorial(n - 1)
    message: Some lines are printed more than once. Every recursive call prints its lines again, so make only one and keep its result.
  - code: |
      def get_factorial(n):
          if n == 0:
              return 1
          rest = get_factorial(n - 1)
          print(n, "x", rest, "=", n * rest)
          return n * rest
    message: There's an extra line for 1. That call should return at once, without printing.
hints:
  - First make it return the right number, with no printing. Which values of `n` need no recursive call?
  - Keep the result of `get_factorial(n - 1)` in a variable. You need it for both the line and the answer.
cases:
  - { testCode: get_factorial(3), expectedOutput: "2 x 1 = 2\n3 x 2 = 6", expectedValue: '6' }
  - { testCode: get_factorial(0), expectedValue: '1' }
  - { testCode: get_factorial(1), expectedOutput: '', expectedValue: '1', isHidden: true }
  - testCode: get_factorial(5)
    expectedOutput: |
      2 x 1 = 2
      3 x 2 = 6
      4 x 6 = 24
      5 x 24 = 120
    expectedValue: '120'
    isHidden: true
  - { description: Has a function that calls itself, requiresAnyOf: [recursion] }
