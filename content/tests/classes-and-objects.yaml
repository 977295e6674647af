order: 8
title: Classes and objects
difficulty: advanced
moduleIds:
  - classes-and-objects
  - object-oriented-design
questions:
  - id: initialiser-with-a-default
    lessonId: init-and-attributes
    category: output
    stem: What is the result of running this program?
    code: |
      class Train:
          def __init__(self, coaches=2):
              self.seats = coaches * 50


      local = Train()
      express = Train(3)
      print(local.seats, express.seats)
    optionFormat: code
    options:
      - 100 150
      - 150 150
      - 100 100
      - TypeError
    correctIndex: 0
    explanation: Python fills in `self`, so the 3 goes to `coaches`, while the first call uses the default. Each instance keeps its own `seats`, so the second call does not make both 150.
    proof:
      kind: output

  - id: alias-of-an-instance
    lessonId: classes-and-instances
    category: output
    stem: What is the result of running this program?
    code: |
      class Lamp:
          pass


      desk = Lamp()
      hall = Lamp()
      desk.watts = 5
      hall.watts = 7
      spare = desk
      spare.watts = 9
      print(desk.watts, hall.watts)
    optionFormat: code
    options:
      - 5 9
      - 5 7
      - 9 9
      - 9 7
    correctIndex: 3
    explanation: '`spare` and `desk` are two names for one instance, while `hall` has attributes of its own. You would get `5 7` only if assignment copied the lamp.'
    proof:
      kind: output

  - id: ask-whether-a-canoe-is-a-boat
    lessonId: inheritance
    category: syntax
    stem: Which expression asks whether `hired` is a kind of boat, and prints `True`?
    code: |
      class Boat:
          pass


      class Canoe(Boat):
          pass


      hired = Canoe()
      print(____)
    optionFormat: code
    options:
      - issubclass(hired, Boat)
      - isinstance(Boat, hired)
      - issubclass(Boat, hired)
      - isinstance(hired, Boat)
    correctIndex: 3
    explanation: "`isinstance` takes the object and then a class, and a base class counts. `issubclass` compares two classes, so it refuses the instance `hired`."
    proof:
      kind: completion
      expectedOutput: "True"

  - id: long-form-of-a-method-call
    lessonId: methods-and-self
    category: concept
    stem: '`oven` is an instance of the class `Oven`. Which call does the same as `oven.set_heat(180)`?'
    optionFormat: code
    options:
      - oven.set_heat(oven, 180)
      - oven.set_heat(self, 180)
      - Oven.set_heat(oven, 180)
      - Oven.set_heat(self, 180)
    correctIndex: 2
    explanation: Python finds the function on the class and passes the object before the dot as its first argument. `oven.set_heat(oven, 180)` would pass the oven twice.
    proof:
      kind: completion
      template: |
        class Oven:
            def set_heat(self, degrees):
                self.degrees = degrees


        oven = Oven()
        ____
        print(oven.degrees)
      expectedOutput: '180'

  - id: has-a-relationship
    lessonId: composition-and-interfaces
    category: concept
    stem: A `Car` class needs to use the methods of an existing `Engine` class. Which design fits best?
    optionFormat: text
    options:
      - '`Engine` is rewritten as a subclass of `Car`'
      - '`Car` gets its own copy of each `Engine` method'
      - Each `Car` keeps an `Engine` in an attribute
      - '`Car` is written as a subclass of `Engine`'
    correctIndex: 2
    explanation: A car has an engine, which calls for composition. Inheriting from `Engine` would supply the methods too, but would claim that a car is a kind of engine.

  - id: local-name-in-a-method
    lessonId: methods-and-self
    category: logic
    stem: What is the result of running this program?
    code: |
      class Meter:
          def __init__(self):
              self.units = 10

          def add_units(self, extra):
              units = self.units + extra
              return units


      meter = Meter()
      meter.add_units(5)
      print(meter.add_units(2))
    optionFormat: code
    options:
      - '12'
      - UnboundLocalError
      - '17'
      - '10'
    correctIndex: 0
    explanation: '`units` is a local variable, so `self.units` stays at 10 and the second call returns 10 + 2. To reach 17, the method would have to assign to `self.units`.'
    proof:
      kind: output

  - id: dataclass-does-not-check-types
    lessonId: dataclasses-and-enums
    category: output
    stem: What is the result of running this program?
    code: |
      from dataclasses import dataclass


      @dataclass
      class Parcel:
          kilos: int = 1


      print(Parcel("2"))
    optionFormat: code
    options:
      - Parcel(kilos=1)
      - TypeError
      - Parcel(kilos='2')
      - Parcel(kilos=2)
    correctIndex: 2
    explanation: 'The generated `__init__` stores whatever it is given, and `__repr__` shows the string. The annotation only marks `kilos` as a field: it neither converts the value nor raises `TypeError`.'
    proof:
      kind: output

  - id: shadowed-rate-after-a-rise
    lessonId: class-attributes
    category: output
    stem: What is the result of running this program?
    code: |
      class Room:
          rate = 80


      attic = Room()
      suite = Room()
      attic.rate = 60
      Room.rate = 90
      print(attic.rate, suite.rate)
    optionFormat: code
    options:
      - 60 90
      - 90 80
      - 90 90
      - 60 80
    correctIndex: 0
    explanation: "`attic` has its own `rate`, which shadows the class's. `suite` has none and reads the class attribute as it is now; it never took a copy of the 80."
    proof:
      kind: output

  - id: header-of-a-class-method
    lessonId: class-attributes
    category: syntax
    stem: What goes in the gap to print `9`?
    code: |
      class Shop:
          opens = 9

          ____
              return cls.opens


      print(Shop.get_hour())
    optionFormat: code
    options:
      - |-
        @classmethod
        def get_hour(cls):
      - |-
        @classmethod
        def get_hour():
      - |-
        @property
        def get_hour(cls):
      - "def get_hour(cls):"
    correctIndex: 0
    explanation: "`@classmethod` makes Python pass the class, and the method needs a first parameter to receive it. Naming a parameter `cls` is not enough: without the decorator, this call passes nothing."
    proof:
      kind: completion
      expectedOutput: "9"

  - id: special-method-for-sorting
    lessonId: special-methods
    category: problem-solving
    stem: Which name lets `sorted` put the shortest walk first, so that this prints `3`?
    code: |
      class Walk:
          def __init__(self, km):
              self.km = km

          def ____(self, other):
              return self.km < other.km


      walks = sorted([Walk(8), Walk(3)])
      print(walks[0].km)
    optionFormat: code
    options:
      - __eq__
      - __key__
      - __sort__
      - __lt__
    correctIndex: 3
    explanation: '`sorted` compares items with `<`, which calls `__lt__`. There is no `__sort__` method: an object only has to say whether it is less than another.'
    proof:
      kind: completion
      expectedOutput: '3'

  - id: subclass-initialiser-replaces-base
    lessonId: overriding-and-super
    category: logic
    stem: What is the result of running this program?
    code: |
      class Drink:
          def __init__(self):
              self.price = 3


      class Mocha(Drink):
          def __init__(self):
              self.extra = 1


      order = Mocha()
      print(order.price + order.extra)
    optionFormat: code
    options:
      - '1'
      - AttributeError
      - '3'
      - '4'
    correctIndex: 1
    explanation: '`Mocha.__init__` overrides the inherited initialiser, so `price` is never stored. Python does not run both: to get 4, call `super().__init__()`.'
    proof:
      kind: output

  - id: enum-member-from-saved-value
    lessonId: dataclasses-and-enums
    category: problem-solving
    stem: '`saved` was read from a file. Which comparison recognises it, so that this prints `True`?'
    code: |
      from enum import Enum


      class Size(Enum):
          SMALL = "s"
          LARGE = "l"


      saved = "s"
      print(____)
    optionFormat: code
    options:
      - saved == Size.SMALL
      - Size(saved) is Size.SMALL
      - saved == Size.SMALL.name
      - Size(saved) == "SMALL"
    correctIndex: 1
    explanation: Calling the class turns a value into its member, which can then be compared with a member. `saved == Size.SMALL` is false, because a member does not equal its value.
    proof:
      kind: completion
      expectedOutput: 'True'

  - id: caught-exception-keeps-its-class
    lessonId: inheritance
    category: logic
    stem: What is the result of running this program?
    code: |
      class ShopError(Exception):
          advice = "Ask"


      class StockError(ShopError):
          advice = "Wait"


      class SizeError(StockError):
          pass


      try:
          raise SizeError("no large")
      except ShopError as error:
          print(error.advice)
    optionFormat: code
    options:
      - Ask
      - Wait
      - SizeError
      - AttributeError
    correctIndex: 1
    explanation: The handler catches every subclass of `ShopError`, but the object is still a `SizeError`. The search for `advice` starts there and stops at `StockError`, so it never reaches `Ask`.
    proof:
      kind: output

  - id: when-abstract-class-complains
    lessonId: composition-and-interfaces
    category: concept
    stem: '`Shape` inherits from `ABC` and has an abstract method, `get_area`. Its subclass `Circle` does not define that method. When does Python raise an error?'
    optionFormat: text
    options:
      - When `Circle()` tries to create an instance
      - When you first call `get_area` on a circle
      - When the `class Circle` statement runs
      - When you use the result of a circle's `get_area`
    correctIndex: 0
    explanation: A subclass stays abstract until it overrides every abstract method, and Python refuses to instantiate it. Defining it is allowed, since a further subclass could still supply the method.

  - id: instances-given-one-list
    lessonId: init-and-attributes
    category: logic
    stem: What is the result of running this program?
    code: |
      class Team:
          def __init__(self, players):
              self.players = players
              self.size = len(players)


      names = ["Ola"]
      team = Team(names)
      names.append("Kit")
      print(team.size, len(team.players))
    optionFormat: code
    options:
      - 2 2
      - 1 1
      - 2 1
      - 1 2
    correctIndex: 3
    explanation: "`size` was worked out once, in `__init__`, but `players` refers to the caller's own list and so sees the new name. `1 1` assumes that storing an argument copies it."
    proof:
      kind: output

  - id: subtraction-operands-in-a-chain
    lessonId: special-methods
    category: output
    stem: What is the result of running this program?
    code: |
      class Cash:
          def __init__(self, pence):
              self.pence = pence

          def __sub__(self, cost):
              return Cash(self.pence - cost)

          def __repr__(self):
              return f"{self.pence}p"


      purse = Cash(90)
      print(purse - 20 - 5, purse)
    optionFormat: code
    options:
      - 75p 90p
      - 65p 65p
      - TypeError
      - 65p 90p
    correctIndex: 3
    explanation: Each `-` calls `__sub__` on its left operand and returns a new `Cash`, which `print` shows with `__repr__`. Nothing assigns to the purse's own `pence`, so it does not drop to 65p.
    proof:
      kind: output

  - id: count-every-instance
    lessonId: class-attributes
    category: problem-solving
    stem: Which lines give each invoice the next number, so that this prints `1 2`?
    code: |
      class Invoice:
          count = 0

          def __init__(self):
              ____


      first = Invoice()
      second = Invoice()
      print(first.number, second.number)
    optionFormat: code
    options:
      - |-
        self.count += 1
        Invoice.number = self.count
      - |-
        Invoice.count += 1
        Invoice.number = self.count
      - |-
        self.count += 1
        self.number = self.count
      - |-
        Invoice.count += 1
        self.number = self.count
    correctIndex: 3
    explanation: The running count must be assigned on the class, and each number on its instance. `self.count += 1` creates an instance attribute and leaves the shared count at 0, so both invoices get 1.
    proof:
      kind: completion
      expectedOutput: 1 2

  - id: augmented-assignment-uses-setter
    lessonId: properties
    category: logic
    stem: What is the result of running this program?
    code: |
      class Tank:
          def __init__(self, litres):
              self.litres = litres

          @property
          def litres(self):
              return self._litres

          @litres.setter
          def litres(self, value):
              self._litres = max(value, 0)


      tank = Tank(-5)
      tank.litres += 8
      print(tank.litres)
    optionFormat: code
    options:
      - '0'
      - RecursionError
      - '8'
      - '3'
    correctIndex: 2
    explanation: The assignment in `__init__` goes through the setter, which stores 0, and `+=` then makes it 8. You would get 3 if the initialiser bypassed the setter.
    proof:
      kind: output

  - id: dataclass-as-set-member
    lessonId: dataclasses-and-enums
    category: problem-solving
    stem: Which line makes the two equal squares count as one member, so that this prints `1`?
    code: |
      from dataclasses import dataclass


      ____
      class Square:
          row: int
          column: int


      seen = {Square(2, 5), Square(2, 5)}
      print(len(seen))
    optionFormat: code
    options:
      - '@dataclass(frozen=False)'
      - '@dataclass(frozen=True)'
      - '@dataclass'
      - '@dataclass(unique=True)'
    correctIndex: 1
    explanation: A set needs hashable members, and a frozen dataclass gets a hash as well as `__eq__`. Plain `@dataclass` makes the squares equal but unhashable, so the set raises `TypeError`.
    proof:
      kind: completion
      expectedOutput: '1'

  - id: super-keeps-the-same-self
    lessonId: overriding-and-super
    category: logic
    stem: What is the result of running this program?
    code: |
      class Taxi:
          def get_rate(self):
              return 2

          def get_fare(self):
              return self.get_rate() * 10


      class NightTaxi(Taxi):
          def get_rate(self):
              return 3

          def get_fare(self):
              return super().get_fare() + 5


      print(NightTaxi().get_fare())
    optionFormat: code
    options:
      - '35'
      - '25'
      - '30'
      - RecursionError
    correctIndex: 0
    explanation: '`super()` runs the base method on the same object, so its `self.get_rate()` finds the night rate: 3 × 10 + 5. You would get 25 if the search started from `Taxi`.'
    proof:
      kind: output
