sections:
  - id: inheritance
    title: Inheritance
    setupCode: |
      class Pet:
          def get_sound(self):
              return "Hello"

      class Cat(Pet):
          pass
    rows:
      - id: inherit
        code: Cat().get_sound()
        value: "'Hello'"
        explanation: A subclass, or child class, inherits the methods of its base class, or parent.
        lessonId: inheritance
      - id: isinstance
        code: isinstance(Cat(), Pet)
        value: 'True'
        explanation: An instance of a subclass is also an instance of the base class.
        lessonId: inheritance
      - id: issubclass
        code: issubclass(Cat, Pet)
        value: 'True'
        explanation: Checks whether the first class inherits from the second. Every class leads back to `object`.
        lessonId: inheritance
      - id: bases
        code: Cat.__bases__
        value: (<class '__main__.Pet'>,)
        explanation: The direct base classes, or superclasses, as a tuple.
        lessonId: more-on-classes
      - id: method-resolution-order
        code: |
          for cls in Cat.__mro__:
              print(cls.__name__)
        output: |
          Cat
          Pet
          object
        explanation: 'The method resolution order, or MRO: the classes that Python searches for a method, in order.'
        lessonId: more-on-classes
      - id: multiple-inheritance
        code: |
          class Robot:
              def get_sound(self):
                  return "Beep"

          class RobotCat(Robot, Cat):
              pass

          RobotCat().get_sound()
        value: "'Beep'"
        explanation: Multiple inheritance lists several base classes. Python searches them from left to right.
        lessonId: more-on-classes
      - id: custom-exception
        code: |
          class PetError(Exception):
              pass

          raise PetError("no food")
        error: 'PetError: no food'
        explanation: Inherit from `Exception` to define a custom exception.
        lessonId: inheritance
    traps:
      - text: '`type(cat) == Pet` is `False` for a `Cat`, because it ignores inheritance. Use `isinstance(cat, Pet)`.'
        proof:
          code: type(Cat()) == Pet
          value: 'False'

  - id: override
    title: Override and super
    setupCode: |
      class Ticket:
          def __init__(self):
              self.port = "Oban"

          def get_fare(self):
              return 20
    rows:
      - id: override
        code: |
          class Child(Ticket):
              def get_fare(self):
                  return 5

          Child().get_fare()
        value: '5'
        explanation: A method with the same name overrides the inherited one.
        lessonId: overriding-and-super
      - id: super
        code: |
          class Cabin(Ticket):
              def get_fare(self):
                  n = super().get_fare()
                  return n + 30

          Cabin().get_fare()
        value: '50'
        explanation: "`super()` calls the parent class's version, so that you can build on it."
        lessonId: overriding-and-super
      - id: super-init
        code: |
          class Cabin(Ticket):
              def __init__(self, beds):
                  super().__init__()
                  self.beds = beds

          cabin = Cabin(2)
        variables: { cabin.port: "'Oban'", cabin.beds: '2' }
        explanation: Call the parent's `__init__` first, then add your own attributes.
        lessonId: overriding-and-super
      - id: polymorphism
        code: |
          class Child(Ticket):
              def get_fare(self):
                  return 5

          for item in [Ticket(), Child()]:
              print(item.get_fare())
        output: |
          20
          5
        explanation: "Polymorphism: the same call works on different types, and each object's class decides the answer."
        lessonId: overriding-and-super
    traps:
      - text: Your `__init__` replaces the inherited one. Without `super().__init__()`, the base class's attributes are never set.
        proof:
          code: |
            class Cabin(Ticket):
                def __init__(self):
                    self.beds = 2

            Cabin().port
          error: "AttributeError: 'Cabin' object has no attribute 'port'"
      - text: Don't pass `self` through `super()`. `super().get_fare(self)` passes it twice, which is a `TypeError`.
        proof:
          code: |
            class Cabin(Ticket):
                def get_fare(self):
                    return super().get_fare(self)

            Cabin().get_fare()
          error: 'TypeError: Ticket.get_fare() takes 1 positional argument but 2 were given'

  - id: special-methods
    title: Special methods
    setupCode: |
      class Load:
          def __init__(self, kg):
              self.kg = kg
    rows:
      - id: str
        code: |
          class Bag(Load):
              def __str__(self):
                  return f"{self.kg} kg"

          print(Bag(5))
        output: 5 kg
        explanation: '`__str__` is the text for printing an object. Special methods are also called dunder or magic methods.'
        lessonId: special-methods
      - id: repr
        code: |
          class Bag(Load):
              def __repr__(self):
                  return f"Bag({self.kg})"

          [Bag(5), Bag(2)]
        value: '[Bag(5), Bag(2)]'
        explanation: "`__repr__` is the text for programmers. `print` also uses it when there's no `__str__`."
        lessonId: special-methods
      - id: eq
        code: |
          class Bag(Load):
              def __eq__(self, b):
                  if isinstance(b, Bag):
                      kg = self.kg
                      return kg == b.kg
                  return NotImplemented

          Bag(5) == Bag(5)
        value: 'True'
        explanation: "`__eq__` decides when two objects are equal. Return `NotImplemented` for a type that you don't know."
        lessonId: special-methods
      - id: lt
        code: |
          class Bag(Load):
              def __lt__(self, b):
                  return self.kg < b.kg

          min(Bag(5), Bag(2)).kg
        value: '2'
        explanation: '`__lt__` defines `<`, which lets `sorted`, `min` and `max` compare your objects.'
        lessonId: special-methods
      - id: add
        code: |
          class Bag(Load):
              def __add__(self, b):
                  kg = self.kg + b.kg
                  return Bag(kg)

          (Bag(5) + Bag(2)).kg
        value: '7'
        explanation: 'Operator overloading: `__add__` defines `+`. `__sub__` and `__mul__` define `-` and `*`.'
        lessonId: special-methods
      - id: custom-size
        code: |
          class Week:
              def __len__(self):
                  return 7

          len(Week())
        value: '7'
        explanation: '`len` calls `__len__`.'
        lessonId: special-methods
      - id: getitem
        code: |
          class Week:
              def __getitem__(self, i):
                  return "MTWTFSS"[i]

          Week()[4]
        value: "'F'"
        explanation: Square brackets call `__getitem__`, with the index or key.
        lessonId: special-methods
      - id: contains
        code: |
          class Month:
              def __contains__(self, day):
                  return 1 <= day <= 30

          31 in Month()
        value: 'False'
        explanation: '`in` calls `__contains__`.'
        lessonId: special-methods
    traps:
      - text: '`__str__` must return a string. If it prints the text instead, you get a `TypeError`.'
        proof:
          code: |
            class Bag(Load):
                def __str__(self):
                    print(self.kg)

            str(Bag(5))
          output: '5'
          error: 'TypeError: __str__ returned non-string (type NoneType)'
      - text: A list shows its items with `__repr__`, never `__str__`. If you write only one, choose `__repr__`.
        proof:
          code: |
            class Bag(Load):
                def __str__(self):
                    return "5 kg"

            "5 kg" in str([Bag(5)])
          value: 'False'
      - text: Once you define `__eq__`, your objects can't be set members or dictionary keys, unless you also define `__hash__`.
        proof:
          code: |
            class Bag(Load):
                def __eq__(self, other):
                    return self.kg == other.kg

            hash(Bag(5))
          error: "TypeError: unhashable type: 'Bag'"

  - id: composition
    title: Parts and interfaces
    setupCode: |
      import abc

      class Source(abc.ABC):
          @abc.abstractmethod
          def get_volts(self):
              pass

      class Battery(Source):
          def get_volts(self):
              return 3
    rows:
      - id: composition
        code: |
          class Lamp:
              def __init__(self, power):
                  self.power = power

          lamp = Lamp(Battery())
          lamp.power.get_volts()
        value: '3'
        explanation: 'Composition keeps one object inside another: a lamp has a battery.'
        lessonId: composition-and-interfaces
      - id: duck-typing
        code: |
          class Dynamo:
              def get_volts(self):
                  return 2

          for x in [Battery(), Dynamo()]:
              print(x.get_volts())
        output: |
          3
          2
        explanation: 'Duck typing: any object with the right method works, whatever its class.'
        lessonId: composition-and-interfaces
      - id: abstract-class
        code: Source()
        error: "TypeError: Can't instantiate abstract class Source without an implementation for abstract method 'get_volts'"
        explanation: An abstract base class describes an interface. Only subclasses that override every abstract method can have instances.
        lessonId: composition-and-interfaces
    traps:
      - text: Inherit only when you can say "is a". A lamp isn't a battery. It has one, so use composition.
      - text: '`@abstractmethod` stops nothing in an ordinary class. The class must also inherit from `ABC`.'
        proof:
          code: |
            class Source:
                @abc.abstractmethod
                def get_volts(self):
                    pass

            isinstance(Source(), Source)
          value: 'True'

  - id: dataclasses
    title: Dataclasses
    setupCode: |
      from dataclasses import (
          asdict, dataclass, field
      )

      @dataclass
      class Pie:
          name: str
          size: int = 9
    rows:
      - id: dataclass
        code: Pie("Leek")
        value: Pie(name='Leek', size=9)
        explanation: '`@dataclass` writes `__init__` and `__repr__` from the fields. Fields with defaults go last.'
        lessonId: dataclasses-and-enums
      - id: dataclass-equal
        code: Pie("Leek") == Pie("Leek", 9)
        value: 'True'
        explanation: It writes `__eq__` too, so instances with equal fields are equal.
        lessonId: dataclasses-and-enums
      - id: asdict
        code: asdict(Pie("Leek"))
        value: "{'name': 'Leek', 'size': 9}"
        explanation: Converts a dataclass instance to a dictionary.
        lessonId: dataclasses-and-enums
      - id: default-factory
        code: |
          @dataclass
          class Order:
              items: list = field(
                  default_factory=list
              )

          Order()
        value: Order(items=[])
        explanation: '`default_factory` makes a new list for each instance. A default of `[]` is a `ValueError`.'
        lessonId: dataclasses-and-enums
      - id: frozen
        code: |
          @dataclass(frozen=True)
          class Seat:
              number: int

          len({Seat(7), Seat(7)})
        value: '1'
        explanation: 'A frozen dataclass is immutable: assigning to a field is an error. This one can also go in a set.'
        lessonId: dataclasses-and-enums
    traps:
      - text: Nothing checks the types of the fields. `Pie(3, "big")` gives no error.
        proof:
          code: Pie(3, "big")
          value: Pie(name=3, size='big')
      - text: A field needs its annotation. Plain `size = 9` is a class attribute, and `__init__` won't accept it.
        proof:
          code: |
            @dataclass
            class Cake:
                size = 9

            Cake(size=12)
          error: "TypeError: Cake.__init__() got an unexpected keyword argument 'size'"

  - id: enums
    title: Enums
    setupCode: |
      from enum import Enum, auto

      class Size(Enum):
          SMALL = "s"
          LARGE = "l"
    rows:
      - id: member
        code: size = Size.SMALL
        variables: { size.name: "'SMALL'", size.value: "'s'" }
        explanation: An enum is a fixed set of named constants. Each member has a `name` and a `value`.
        lessonId: dataclasses-and-enums
      - id: from-value
        code: print(Size("s"))
        output: Size.SMALL
        explanation: Finds a member by value. An unknown value is a `ValueError`. `Size["SMALL"]` finds it by name.
        lessonId: dataclasses-and-enums
      - id: loop-members
        code: |
          for size in Size:
              print(size.name)
        output: |
          SMALL
          LARGE
        explanation: Loops over the members, in the order that you defined them.
        lessonId: dataclasses-and-enums
      - id: auto
        code: |
          class Light(Enum):
              RED = auto()
              GREEN = auto()

          Light.GREEN.value
        value: '2'
        explanation: '`auto` numbers the members for you, starting at 1.'
        lessonId: dataclasses-and-enums
    traps:
      - text: A member doesn't equal its value, so `Size.SMALL == "s"` is `False`. Compare members with members.
        proof:
          code: Size.SMALL == "s"
          value: 'False'
