id: validate-gift-card-payment
title: Guard the gift card
estMinutes: 4
task: |
  Raise a `ValueError` for a payment that isn't allowed.

  `charge_card(balance, amount)` returns what is left on a gift card after a payment. At the moment it accepts anything.

  Make it raise a `ValueError`, with a message of your choice, when `amount` is zero or less, or is more than `balance`. Spending the whole balance is allowed.
starterCode: |
  def charge_card(balance, amount):
      return balance - amount
solutionCode: |
  def charge_card(balance, amount):
      if not 0 < amount <= balance:
          message = f"refused {amount}"
          raise ValueError(message)
      return balance - amount
solutionNote: It checks before it subtracts, and the message says which amount was refused.
wrongAnswers:
  - code: |
      def charge_card(balance, amount):
          if not 0 < amount <= balance:
              print("amount out of range")
          return balance - amount
    message: A bad payment still goes through. A printed warning doesn't stop the function, and the caller never finds out about it.
  - code: |
      def charge_card(balance, amount):
          if not 0 <= amount <= balance:
              message = f"refused {amount}"
              raise ValueError(message)
          return balance - amount
    message: A payment of exactly 0 is accepted. The task refuses zero as well as negative amounts.
  - code: |
      def charge_card(balance, amount):
          if not 0 < amount < balance:
              message = f"refused {amount}"
              raise ValueError(message)
          return balance - amount
    message: Spending the whole balance is refused. Only an amount above the balance is too much.
distractorLines:
  - '        return ValueError(message)'
hints:
  - Check `amount` with an `if` before you subtract it. There are two ways for it to be wrong.
  - Use `raise ValueError("...")`, and leave the catching to the caller.
cases:
  - { testCode: 'charge_card(50, 20)', expectedValue: '30' }
  - { testCode: 'charge_card(15, 15)', expectedValue: '0' }
  - { testCode: 'charge_card(15, 16)', expectedError: ValueError }
  - { testCode: 'charge_card(50, 0)', expectedError: ValueError }
  - { testCode: 'charge_card(50, -5)', expectedError: ValueError }
  - { testCode: 'charge_card(50, 1)', expectedValue: '49', isHidden: true }
  - { testCode: 'charge_card(5, 0.5)', expectedValue: '4.5', isHidden: true }
