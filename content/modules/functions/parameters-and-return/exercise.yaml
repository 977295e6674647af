id: pay-for-parking
title: Pay for parking
estMinutes: 3
task: |
  Return the charge for a stay in a car park.

  A car park charges by the hour, but never more than £12 for a stay.

  Define `get_charge` with two parameters: the number of `hours`, then the hourly `rate`. It must **return** the charge as a number. For example, `get_charge(3, 2)` returns `6` and `get_charge(9, 2)` returns `12`.
starterCode: |
  def get_charge():
      pass
solutionCode: |
  def get_charge(hours, rate):
      charge = hours * rate
      if charge > 12:
          return 12
      return charge
solutionNote: It returns the charge, so the caller can print it, add it up or compare it.
wrongAnswers:
  - code: |
      def get_charge(hours, rate):
          print(min(hours * rate, 12))
    message: Your function prints the charge, so the caller gets `None`. Printing shows a value on the screen, but doesn't hand it back.
  - code: |
      def get_charge(hours, rate):
          return hours * rate
    message: A long stay costs more than £12. Compare the charge with the limit before you return it.
distractorLines:
  - '    print(charge)'
  - 'def get_charge():'
hints:
  - Put `hours, rate` between the parentheses of the definition, and multiply them in the body.
  - If the result is more than 12, `return 12`. Otherwise return the result itself. Printing it is not enough.
cases:
  - { testCode: 'get_charge(3, 2)', expectedValue: '6' }
  - { testCode: 'get_charge(9, 2)', expectedValue: '12' }
  - { testCode: 'get_charge(5, 1.5)', expectedValue: '7.5' }
  - { testCode: 'get_charge(0, 4)', expectedValue: '0' }
  - { testCode: 'get_charge(5, 2.5)', expectedValue: '12', isHidden: true }
  - { testCode: 'get_charge(4, 3)', expectedValue: '12', isHidden: true }
  - { testCode: 'get_charge(23, 0.5)', expectedValue: '11.5', isHidden: true }
equivalentMutants:
  - from: 'if charge > 12:'
    to: 'if charge >= 12:'
    reason: A charge of exactly 12 is returned as 12 either way.
