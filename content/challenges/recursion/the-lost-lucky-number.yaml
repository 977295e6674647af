title: The lost lucky number
kind: debug
difficulty: easy
lessonId: thinking-recursively
estMinutes: 4
task: |
  Fix the function that turns a birth year into a lucky digit.

  To find it, add up the number's digits. If the total has more than one digit, do the same again. So 2009 gives 11, and 11 gives 2.

  `get_lucky(7)` returns `7`, which is right. `get_lucky(2009)` should return `2`, but it returns `None`. Keep the function recursive.
starterCode: |
  def get_lucky(number):
      if number < 10:
          return number
      total = 0
      for digit in str(number):
          total += int(digit)
      get_lucky(total)
solutionCode: |
  def get_lucky(number):
      if number < 10:
          return number
      total = 0
      for digit in str(number):
          total += int(digit)
      return get_lucky(total)
solutionNote: Every call returns what the next call gave it, so the answer travels all the way back to the first caller.
wrongAnswers:
  - code: |
      def get_lucky(number):
          if number < 10:
              return number
          total = 0
          for digit in str(number):
              total += int(digit)
          get_lucky(total)
    message: The last call finds the answer, but it never reaches you. Each call hands its result only to the call that made it.
  - code: |
      def get_lucky(number):
          if number < 10:
              return number
          total = 0
          for digit in str(number):
              total += int(digit)
          get_lucky(total)
          return total
    message: The digits are added only once, so the result can still have two digits. The answer from the inner call isn't used.
hints:
  - '`get_lucky(11)` calls `get_lucky(2)`, which returns 2. What does `get_lucky(11)` do with that 2?'
  - A function that reaches its end gives back `None`. Every path through it needs a `return`.
cases:
  - { testCode: get_lucky(2009), expectedValue: '2' }
  - { testCode: get_lucky(7), expectedValue: '7' }
  - { testCode: get_lucky(10), expectedValue: '1', isHidden: true }
  - { testCode: get_lucky(2016), expectedValue: '9', isHidden: true }
  - { testCode: get_lucky(1999), expectedValue: '1', isHidden: true }
  - { description: Has a function that calls itself, requiresAnyOf: [recursion] }
