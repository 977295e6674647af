id: pay-the-bus-fare
title: Pay the bus fare
estMinutes: 4
task: |
  Give a bus pass methods to add credit and pay a fare.

  Add two methods to `BusPass`.

  `add_credit(amount)` adds the amount to the pass's `credit`.

  `pay_fare(fare)` subtracts the fare, the price of the trip, from the credit and returns `True`. If there is too little credit, it changes nothing and returns `False`.
starterCode: |
  class BusPass:
      def __init__(self, credit):
          self.credit = credit
solutionCode: |
  class BusPass:
      def __init__(self, credit):
          self.credit = credit

      def add_credit(self, amount):
          self.credit += amount

      def pay_fare(self, fare):
          if fare > self.credit:
              return False
          self.credit -= fare
          return True
solutionNote: It checks before it subtracts, so a refused fare changes nothing.
wrongAnswers:
  - code: |
      class BusPass:
          def __init__(self, credit):
              self.credit = credit

          def add_credit(self, amount):
              self.credit += amount

          def pay_fare(self, fare):
              self.credit -= fare
              return self.credit >= 0
    message: A fare that is refused still comes off the credit. By the time you find that there's too little, it has already been taken.
  - code: |
      class BusPass:
          def __init__(self, credit):
              self.credit = credit

          def add_credit(self, amount):
              self.credit += amount

          def pay_fare(self, fare):
              if fare >= self.credit:
                  return False
              self.credit -= fare
              return True
    message: A fare that equals the credit is refused. Exactly enough credit is not too little.
distractorLines:
  - '    def pay_fare(fare):'
  - '        credit += amount'
hints:
  - Each method needs `self` as its first parameter, and reaches the credit as `self.credit`.
  - In `pay_fare`, compare before you subtract. Return `False` immediately if the fare is greater than the credit.
cases:
  - testCode: |
      card = BusPass(3)
      card.add_credit(10)
      card.credit
    expectedValue: '13'
  - testCode: |
      card = BusPass(5)
      (card.pay_fare(2), card.credit)
    expectedValue: (True, 3)
  - testCode: |
      card = BusPass(1)
      (card.pay_fare(2), card.credit)
    expectedValue: (False, 1)
  - testCode: |
      card = BusPass(4)
      (card.pay_fare(4), card.credit)
    expectedValue: (True, 0)
  - testCode: |
      card = BusPass(0)
      card.add_credit(4)
      card.add_credit(3)
      (card.pay_fare(5), card.pay_fare(5), card.credit)
    expectedValue: '(True, False, 2)'
    isHidden: true
