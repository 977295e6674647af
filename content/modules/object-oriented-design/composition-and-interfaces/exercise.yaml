id: pack-a-hamper
title: Pack a hamper
estMinutes: 4
task: |
  Write a class that prices a basket of any items.

  A hamper is a basket of gifts. Write a class `Hamper` that is created from a list of items, each of which has a `get_price()` method.

  Give the hamper a `get_price()` method too. It returns the total price of the items, plus `5` for the basket. Since a hamper has the same interface as its items, one hamper can go inside another.
starterCode: |
  class Jam:
      def get_price(self):
          return 3
solutionCode: |
  class Jam:
      def get_price(self):
          return 3


  class Hamper:
      def __init__(self, items):
          self.items = items

      def get_price(self):
          total = 5
          for item in self.items:
              total += item.get_price()
          return total
solutionNote: It asks each item for its price, so any class with `get_price` fits, even another hamper.
wrongAnswers:
  - code: |
      class Jam:
          def get_price(self):
              return 3


      class Hamper:
          def __init__(self, items):
              self.items = items

          def get_price(self):
              return 5 + 3 * len(self.items)
    message: Every item is priced as a jar of jam. Other items have other prices, and only each item knows its own.
  - code: |
      class Jam:
          def get_price(self):
              return 3


      class Hamper:
          def __init__(self, items):
              self.items = items

          def get_price(self):
              total = 0
              for item in self.items:
                  total += item.get_price()
              return total
    message: The items are added up, but the basket itself is free.
distractorLines:
  - '            total += item.price'
hints:
  - A hamper is not a kind of jam, so it needs no base class. Store the list in `__init__`.
  - Start a total at 5, and ask each item for its price with `item.get_price()`. You never need to know the item's type.
cases:
  - testCode: Hamper([Jam(), Jam()]).get_price()
    expectedValue: '11'
  - testCode: Hamper([]).get_price()
    expectedValue: '5'
  - testCode: |
      class Cheese:
          def get_price(self):
              return 7

      Hamper([Cheese()]).get_price()
    expectedValue: '12'
  - testCode: |
      small = Hamper([Jam()])
      Hamper([small, Jam()]).get_price()
    expectedValue: '16'
  - testCode: |
      hamper = Hamper([Jam()])
      (hamper.get_price(), hamper.get_price())
    expectedValue: '(8, 8)'
    isHidden: true
