title: The wrong excuse
kind: debug
difficulty: easy
lessonId: raising-exceptions
estMinutes: 4
task: |
  Make a calculator give the right message for each problem.

  `get_power(base, power)` takes two strings from a calculator's keys. `get_power("2", "3")` returns `8.0`. When there's no answer, it should return:

  - `"Not a number"` for text that isn't a number.
  - `"Divides by zero"` for 0 to a negative power.
  - `"Too big"` for a result that doesn't fit in a float.

  At the moment, `get_power("0", "-1")` returns `"Too big"`.
starterCode: |
  def get_power(base, power):
      try:
          number = float(base)
          return number ** float(power)
      except ValueError:
          return "Not a number"
      except ArithmeticError:
          return "Too big"
      except ZeroDivisionError:
          return "Divides by zero"
solutionCode: |
  def get_power(base, power):
      try:
          number = float(base)
          return number ** float(power)
      except ValueError:
          return "Not a number"
      except ZeroDivisionError:
          return "Divides by zero"
      except ArithmeticError:
          return "Too big"
solutionNote: The specific exception comes before the general one, so each handler can be reached.
wrongAnswers:
  - code: |
      def get_power(base, power):
          try:
              number = float(base)
              return number ** float(power)
          except ValueError:
              return "Not a number"
          except ArithmeticError:
              return "Too big"
          except ZeroDivisionError:
              return "Divides by zero"
    message: Dividing by zero still gives `Too big`. Python runs the first handler that matches, even when a later one fits better.
  - code: |
      def get_power(base, power):
          try:
              number = float(base)
              return number ** float(power)
          except ValueError:
              return "Not a number"
          except ZeroDivisionError:
              return "Divides by zero"
    message: Dividing by zero has the right message now, but nothing catches the exception for a huge result.
hints:
  - When two handlers both match an exception, which one runs?
  - Print `issubclass(ZeroDivisionError, ArithmeticError)`. A handler also catches the subclasses of its type.
  - The specific handler needs to come before the general one.
cases:
  - { testCode: 'get_power("2", "3")', expectedValue: '8.0' }
  - { testCode: 'get_power("0", "-1")', expectedValue: '"Divides by zero"' }
  - { testCode: 'get_power("10", "999")', expectedValue: '"Too big"' }
  - { testCode: 'get_power("two", "3")', expectedValue: '"Not a number"', isHidden: true }
  - { testCode: 'get_power("0.0", "-4")', expectedValue: '"Divides by zero"', isHidden: true }
  - { testCode: 'get_power("0", "2")', expectedValue: '0.0', isHidden: true }
  - { testCode: 'get_power("0", "0")', expectedValue: '1.0', isHidden: true }
