title: Vending machine
kind: build
difficulty: hard
lessonId: properties
estMinutes: 22
task: |
  Build a snack machine that takes coins and gives change.

  Define a class `Machine`. A new `Machine()` is empty, and its attribute `credit` is `0`.

  - `add_stock(name, price, count)` adds that many to any that are there already. The new price applies to them all.
  - `insert_coin(value)` adds to `credit`.
  - `buy_item(name)` sells one, sets `credit` to `0`, and returns the change.
  - `menu` is a property: a sorted list of the names that are in stock.

  When `buy_item` can't sell, it changes nothing and raises a `ValueError`. The message is `sold out` if the item is unknown or none is left. Otherwise it says how much is missing, as in `add 30`.

  If nuts cost `80` and you insert `50` twice, `buy_item("nuts")` returns `20`.
solutionCode: |
  class Machine:
      def __init__(self):
          self.credit = 0
          self.prices = {}
          self.counts = {}

      def add_stock(self, name, price, count):
          self.prices[name] = price
          old = self.counts.get(name, 0)
          self.counts[name] = old + count

      def insert_coin(self, value):
          self.credit += value

      def buy_item(self, name):
          if name not in self.menu:
              raise ValueError("sold out")
          change = self.credit - self.prices[name]
          if change < 0:
              raise ValueError(f"add {-change}")
          self.counts[name] -= 1
          self.credit = 0
          return change

      @property
      def menu(self):
          return sorted(
              name
              for name in self.counts
              if self.counts[name] > 0
          )
solutionNote: Both refusals come before any change, and the menu is calculated from the counts, so it is never out of date.
wrongAnswers:
  - code: |
      class Machine:
          def __init__(self):
              self.credit = 0
              self.prices = {}
              self.counts = {}

          def add_stock(self, name, price, count):
              self.prices[name] = price
              old = self.counts.get(name, 0)
              self.counts[name] = old + count

          def insert_coin(self, value):
              self.credit += value

          def buy_item(self, name):
              if name not in self.menu:
                  raise ValueError("sold out")
              change = self.credit - self.prices[name]
              if change <= 0:
                  raise ValueError(f"add {-change}")
              self.counts[name] -= 1
              self.credit = 0
              return change

          @property
          def menu(self):
              return sorted(
                  name
                  for name in self.counts
                  if self.counts[name] > 0
              )
    message: The machine refuses the exact price. A change of 0 is still a sale.
  - code: |
      class Machine:
          def __init__(self):
              self.credit = 0
              self.prices = {}
              self.counts = {}

          def add_stock(self, name, price, count):
              self.prices[name] = price
              old = self.counts.get(name, 0)
              self.counts[name] = count

          def insert_coin(self, value):
              self.credit += value

          def buy_item(self, name):
              if name not in self.menu:
                  raise ValueError("sold out")
              change = self.credit - self.prices[name]
              if change < 0:
                  raise ValueError(f"add {-change}")
              self.counts[name] -= 1
              self.credit = 0
              return change

          @property
          def menu(self):
              return sorted(
                  name
                  for name in self.counts
                  if self.counts[name] > 0
              )
    message: New stock replaces the items that were there, instead of adding to them.
  - code: |
      class Machine:
          def __init__(self):
              self.credit = 0
              self.prices = {}
              self.counts = {}

          def add_stock(self, name, price, count):
              self.prices[name] = price
              old = self.counts.get(name, 0)
              self.counts[name] = old + count

          def insert_coin(self, value):
              self.credit += value

          def buy_item(self, name):
              if name not in self.menu:
                  raise ValueError("sold out")
              change = self.credit - self.prices[name]
              if change < 0:
                  raise ValueError(f"add {-change}")
              self.counts[name] -= 1
              self.credit = change
              return change

          @property
          def menu(self):
              return sorted(
                  name
                  for name in self.counts
                  if self.counts[name] > 0
              )
    message: The change is paid out and also stays as credit, so the customer gets it twice.
hints:
  - What does the machine have to know about each snack? Write `__init__` and `add_stock` first.
  - Keep a dictionary of prices and a dictionary of counts. `menu` picks the names whose count is above 0.
  - In `buy_item`, raise both errors before you change anything. Work out the change before you reset the credit.
cases:
  - testCode: |
      shop = Machine()
      shop.add_stock("nuts", 80, 1)
      shop.insert_coin(50)
      shop.insert_coin(50)
      (shop.buy_item("nuts"), shop.credit)
    expectedValue: '(20, 0)'
  - testCode: |
      shop = Machine()
      shop.add_stock("nuts", 80, 1)
      shop.insert_coin(79)
      try:
          shop.buy_item("nuts")
      except ValueError as error:
          print(error)
      print(shop.credit, shop.menu)
    expectedOutput: "add 1\n79 ['nuts']"
  - testCode: |
      shop = Machine()
      shop.add_stock("nuts", 80, 1)
      shop.add_stock("gum", 30, 5)
      shop.menu
    expectedValue: '["gum", "nuts"]'
  - testCode: |
      shop = Machine()
      shop.add_stock("nuts", 80, 1)
      shop.insert_coin(80)
      print(shop.buy_item("nuts"), shop.menu)
      try:
          shop.buy_item("nuts")
      except ValueError as error:
          print(error)
    expectedOutput: "0 []\nsold out"
    isHidden: true
  - testCode: |
      shop = Machine()
      shop.add_stock("nuts", 80, 1)
      shop.add_stock("nuts", 60, 2)
      for _ in range(3):
          shop.insert_coin(100)
          print(shop.buy_item("nuts"), shop.menu)
    expectedOutput: "40 ['nuts']\n40 ['nuts']\n40 []"
    isHidden: true
  - testCode: |
      shop = Machine()
      shop.add_stock("nuts", 80, 1)
      try:
          Machine().buy_item("nuts")
      except ValueError as error:
          print(error)
    expectedOutput: sold out
    isHidden: true
  - testCode: |
      shop = Machine()
      shop.add_stock("nuts", 80, 1)
      shop.add_stock("gum", 30, 5)
      shop.insert_coin(100)
      try:
          shop.buy_item("tea")
      except ValueError as error:
          print(error)
      print(shop.buy_item("nuts"), shop.menu)
    expectedOutput: "sold out\n20 ['gum']"
    isHidden: true
