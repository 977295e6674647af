id: extend-the-wallet
title: A wallet that can pay
estMinutes: 4
task: |
  Define your own exception, and a wallet that raises it.

  Define an exception called `FundsError` that is a subclass of `ValueError`.

  Then define `PhoneWallet`, a subclass of `Wallet`, with a method `pay_bill(amount)` that subtracts the amount from `balance`. If the amount is more than the balance, it raises `FundsError` instead.
starterCode: |
  class Wallet:
      def __init__(self, balance):
          self.balance = balance
solutionCode: |
  class Wallet:
      def __init__(self, balance):
          self.balance = balance


  class FundsError(ValueError):
      pass


  class PhoneWallet(Wallet):
      def pay_bill(self, amount):
          if amount > self.balance:
              raise FundsError("top up")
          self.balance -= amount
solutionNote: Both classes inherit almost everything, and add only what is new.
wrongAnswers:
  - code: |
      class Wallet:
          def __init__(self, balance):
              self.balance = balance


      class FundsError:
          pass


      class PhoneWallet(Wallet):
          def pay_bill(self, amount):
              if amount > self.balance:
                  raise FundsError()
              self.balance -= amount
    message: "Python doesn't see `FundsError` as an exception. Its name isn't enough: that depends on the class that it inherits from."
  - code: |
      class Wallet:
          def __init__(self, balance):
              self.balance = balance


      class FundsError(Exception):
          pass


      class PhoneWallet(Wallet):
          def pay_bill(self, amount):
              if amount > self.balance:
                  raise FundsError("top up")
              self.balance -= amount
    message: "`FundsError` is an exception, but a handler for `ValueError` wouldn't catch it."
  - code: |
      class Wallet:
          def __init__(self, balance):
              self.balance = balance


      class FundsError(ValueError):
          pass


      class PhoneWallet(Wallet):
          def pay_bill(self, amount):
              if amount >= self.balance:
                  raise FundsError("top up")
              self.balance -= amount
    message: Paying the whole balance is refused. Only an amount above the balance is too much.
distractorLines:
  - 'class FundsError:'
  - 'class Wallet(PhoneWallet):'
hints:
  - The base class goes in parentheses after the new name. `FundsError` needs only `pass` in its block.
  - '`PhoneWallet` inherits `__init__`, so `pay_bill` can already use `self.balance`.'
cases:
  - testCode: |
      wallet = PhoneWallet(20)
      wallet.pay_bill(8)
      wallet.balance
    expectedValue: '12'
  - testCode: |
      wallet = PhoneWallet(5)
      wallet.pay_bill(5)
      try:
          wallet.pay_bill(1)
      except FundsError:
          print("Left:", wallet.balance)
    expectedOutput: 'Left: 0'
  - testCode: issubclass(PhoneWallet, Wallet)
    expectedValue: 'True'
  - testCode: issubclass(FundsError, ValueError)
    expectedValue: 'True'
  - { testCode: 'PhoneWallet(10).pay_bill(11)', expectedError: FundsError, isHidden: true }
