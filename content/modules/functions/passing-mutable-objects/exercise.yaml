id: restock-the-shelf
title: Restock the shelf
estMinutes: 4
task: |
  Make `refill_stock` change the caller's dictionary.

  A shop keeps its stock in a dictionary, such as `{"jam": 1, "tea": 8}`. The function `refill_stock` should raise every count that is below `minimum` up to `minimum`. It runs without an error, but the shop's dictionary never changes.

  Fix it so that it changes **the caller's own dictionary**. It does not need to return anything.
starterCode: |
  def refill_stock(stock, minimum):
      filled = {}
      for item, count in stock.items():
          count = max(count, minimum)
          filled[item] = count
      stock = filled
solutionCode: |
  def refill_stock(stock, minimum):
      for item, count in stock.items():
          if count < minimum:
              stock[item] = minimum
solutionNote: It changes the dictionary that it was given, so there's nothing to copy or return.
wrongAnswers:
  - code: |
      def refill_stock(stock, minimum):
          filled = {}
          for item, count in stock.items():
              count = max(count, minimum)
              filled[item] = count
          return filled
    message: The caller's dictionary hasn't changed. Building a new dictionary leaves the old one as it was, even if you return the new one.
  - code: |
      def refill_stock(stock, minimum):
          for item in stock:
              stock[item] = minimum
    message: Counts that were already high enough are lowered. Change only those below the minimum.
distractorLines:
  - '            count = minimum'
  - '    stock = stock.copy()'
hints:
  - '`stock = filled` moves only the local name. The caller still has the old dictionary.'
  - You do not need a second dictionary. Assigning to `stock[item]` mutates the one that the caller passed in.
cases:
  - testCode: |
      shelf = {"jam": 1, "tea": 8}
      refill_stock(shelf, 5)
      shelf
    expectedValue: '{"jam": 5, "tea": 8}'
  - testCode: |
      fridge = {"milk": 0, "eggs": 2}
      refill_stock(fridge, 3)
      fridge
    expectedValue: '{"milk": 3, "eggs": 3}'
  - testCode: |
      shelf = {"rice": 9}
      refill_stock(shelf, 4)
      shelf
    expectedValue: '{"rice": 9}'
  - testCode: |
      shelf = {"oil": 6, "salt": 5, "nuts": 7}
      refill_stock(shelf, 6)
      shelf
    expectedValue: '{"oil": 6, "salt": 6, "nuts": 7}'
    isHidden: true
equivalentMutants:
  - from: 'if count < minimum:'
    to: 'if count <= minimum:'
    reason: A count that equals the minimum is replaced with the same number.
