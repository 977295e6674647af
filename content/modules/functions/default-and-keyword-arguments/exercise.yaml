id: hire-a-bike
title: Hire a bike
estMinutes: 3
task: |
  Return the price of renting a bike, with two optional parameters.

  A bike costs `rate` pounds a day to rent. A helmet adds £4 to the total, for any number of days.

  Change `get_price` so that it returns the total, and has these parameters in this order:

  - `rate`, which is required
  - `days`, which is `1` unless given
  - `helmet`, which is `False` unless given
starterCode: |
  def get_price(rate, days):
      return rate * days
solutionCode: |
  def get_price(
      rate, days=1, helmet=False
  ):
      price = rate * days
      if helmet:
          price += 4
      return price
solutionNote: The defaults cover the usual rental, so a caller gives only what is different.
wrongAnswers:
  - code: |
      def get_price(rate, days, helmet):
          price = rate * days
          if helmet:
              price += 4
          return price
    message: A call that leaves out `days` or `helmet` fails. Every parameter is required unless the definition gives it a value to use.
  - code: |
      def get_price(
          rate, days=1, helmet=False
      ):
          price = rate * days
          if helmet:
              price += 4 * days
          return price
    message: The helmet is charged for every day. It adds £4 only once.
distractorLines:
  - '    days=1, helmet=False, rate'
hints:
  - A default value goes in the definition, as in `days=1`.
  - Add `helmet=False` as the third parameter. In the body, add 4 to the price only `if helmet`.
cases:
  - { testCode: 'get_price(10)', expectedValue: '10' }
  - { testCode: 'get_price(10, 3)', expectedValue: '30' }
  - { testCode: 'get_price(8, helmet=True)', expectedValue: '12' }
  - { testCode: 'get_price(days=2, rate=7)', expectedValue: '14' }
  - { testCode: 'get_price(9, 2, True)', expectedValue: '22' }
  - { testCode: 'get_price(5, 4, helmet=False)', expectedValue: '20', isHidden: true }
