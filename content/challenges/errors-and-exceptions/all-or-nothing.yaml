title: All or nothing
kind: write
difficulty: hard
lessonId: raising-exceptions
estMinutes: 12
task: |
  Make a list of payments, or none of them if one fails.

  Define `pay_all(bank, payments)`. `bank` is a dictionary from names to balances, and the function changes it. Each payment is a tuple: `("Al", "Bo", 4)` moves 4 from Al to Bo.

  Make the payments in order. A payment fails with:

  - `KeyError` if either name isn't in the bank.
  - `ValueError` if the sender has less than the amount at that moment.

  No payment has both problems. After a failure, the exception must reach the caller, and `bank` must be exactly as it was before the call.

  The payment above turns `{"Al": 10, "Bo": 2}` into `{"Al": 6, "Bo": 6}`.
solutionCode: |
  def pay_all(bank, payments):
      draft = bank.copy()
      for sender, receiver, amount in payments:
          if amount > draft[sender]:
              raise ValueError("low balance")
          draft[sender] -= amount
          draft[receiver] += amount
      bank.update(draft)
solutionNote: It works on a copy and changes the real balances only at the end, so a failure leaves nothing to undo.
wrongAnswers:
  - code: |
      def pay_all(bank, payments):
          draft = bank
          for sender, receiver, amount in payments:
              if amount > draft[sender]:
                  raise ValueError("low balance")
              draft[sender] -= amount
              draft[receiver] += amount
          bank.update(draft)
    message: The exception is right, but money that moved before the failure stays moved.
  - code: |
      def pay_all(bank, payments):
          draft = bank.copy()
          for sender, receiver, amount in payments:
              if amount > draft[sender]:
                  raise ValueError("low balance")
              draft[sender] -= amount
              draft[receiver] += amount
          bank = draft
    message: The caller's balances don't change after good payments. Assigning to a parameter only moves your function's own name.
  - code: |
      def pay_all(bank, payments):
          draft = bank.copy()
          for sender, receiver, amount in payments:
              if amount >= draft[sender]:
                  raise ValueError("low balance")
              draft[sender] -= amount
              draft[receiver] += amount
          bank.update(draft)
    message: Sending a whole balance is refused. A payment fails only when the sender has less than the amount.
hints:
  - Undoing payments is hard. Where could you try them first, without touching the real balances?
  - Make every payment in a copy of the dictionary. A missing name raises `KeyError` without any help.
  - If the loop reaches its end, all went well. `update()` can then put the new balances into `bank`.
cases:
  - testCode: |
      bank = {"Al": 10, "Bo": 2}
      pay_all(bank, [("Al", "Bo", 4)])
      bank
    expectedValue: '{"Al": 6, "Bo": 6}'
  - testCode: |
      bank = {"Al": 10, "Bo": 2}
      batch = [
          ("Al", "Bo", 4),
          ("Al", "Bo", 7),
      ]
      try:
          pay_all(bank, batch)
      except ValueError:
          print(bank["Al"], bank["Bo"])
    expectedOutput: '10 2'
  - testCode: |
      bank = {"Al": 10, "Bo": 2}
      batch = [
          ("Al", "Bo", 10),
          ("Bo", "Al", 9),
      ]
      pay_all(bank, batch)
      bank
    expectedValue: '{"Al": 9, "Bo": 3}'
    isHidden: true
  - testCode: |
      bank = {"Al": 10, "Bo": 2}
      batch = [
          ("Al", "Bo", 4),
          ("Bo", "Cy", 1),
      ]
      try:
          pay_all(bank, batch)
      except KeyError:
          print(bank["Al"], bank["Bo"])
    expectedOutput: '10 2'
    isHidden: true
  - testCode: |
      bank = {"Al": 10, "Bo": 2}
      batch = [
          ("Al", "Bo", 4),
          ("Cy", "Al", 1),
      ]
      try:
          pay_all(bank, batch)
      except KeyError:
          print(bank["Al"], bank["Bo"])
    expectedOutput: '10 2'
    isHidden: true
  - testCode: |
      bank = {"Al": 10, "Bo": 2}
      batch = [
          ("Bo", "Al", 5),
          ("Al", "Bo", 9),
      ]
      try:
          pay_all(bank, batch)
      except ValueError:
          print(bank["Al"], bank["Bo"])
    expectedOutput: '10 2'
    isHidden: true
  - testCode: |
      bank = {"Al": 10, "Bo": 2}
      batch = [("Al", "Bo", 4)] * 3
      try:
          pay_all(bank, batch)
      except ValueError:
          print(bank["Al"], bank["Bo"])
    expectedOutput: '10 2'
    isHidden: true
