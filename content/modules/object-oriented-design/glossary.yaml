- id: inheritance
  term: Inheritance
  definition: Defining a class, the subclass, that receives the methods and class attributes of another, its base class.
  lessonId: inheritance
  aliases: [subclass, base class, superclass, parent class, child class, extends, is-a]
  code: |
    class Account:
        currency = "GBP"


    class Savings(Account):
        pass


    print(Savings().currency)
  expectedOutput: |
    GBP
- id: custom-exception
  term: Custom exception
  definition: A class of your own that inherits from `Exception` or one of its subclasses, so that it can be raised and caught by name.
  lessonId: inheritance
  aliases: [user-defined exception, custom error]
- id: overriding
  term: Overriding
  definition: Defining a method in a subclass with the same name as an inherited one, so that the new one runs instead.
  lessonId: overriding-and-super
  aliases: [override, virtual method]
- id: super
  term: super()
  definition: Inside a method, a way to reach the inherited version of a method. It continues the search from the next class in the method resolution order.
  lessonId: overriding-and-super
  aliases: [super().__init__, method resolution order, MRO]
- id: polymorphism
  term: Polymorphism
  definition: Making the same call on objects of different classes, each of which responds in its own way.
  lessonId: overriding-and-super
  aliases: [dynamic dispatch]
- id: special-method
  term: Special method
  definition: A method with double underscores around its name, which Python calls to carry out an operator or a built-in function.
  lessonId: special-methods
  aliases: [dunder, magic method, operator overloading, __str__, __repr__, __eq__, __add__, __lt__, __len__, __getitem__, toString]
  code: |
    class Train:
        def __len__(self):
            return 8


    print(len(Train()))
  expectedOutput: |
    8
- id: composition
  term: Composition
  definition: Building an object from others, which it keeps in its attributes and asks to do part of its work.
  lessonId: composition-and-interfaces
  aliases: [has-a, delegation, aggregation]
- id: interface
  term: Interface
  definition: The set of methods that an object must offer for some other code to use it.
  lessonId: composition-and-interfaces
  aliases: [protocol, implements, trait]
- id: duck-typing
  term: Duck typing
  definition: Accepting any object that has the methods you need, whatever its class.
  lessonId: composition-and-interfaces
- id: abstract-base-class
  term: Abstract base class
  definition: A class that inherits from `ABC` and marks the methods that a subclass must override before it can have instances.
  lessonId: composition-and-interfaces
  aliases: [ABC, '@abstractmethod', abstract method, pure virtual]
- id: dataclass
  term: Dataclass
  definition: A class marked with `@dataclass`, whose `__init__`, `__repr__` and `__eq__` are generated from its annotated fields.
  lessonId: dataclasses-and-enums
  aliases: ['@dataclass', data class, record, struct, field, frozen, default_factory]
  code: |
    from dataclasses import dataclass


    @dataclass
    class Seat:
        row: str
        number: int


    print(Seat("C", 4))
  expectedOutput: |
    Seat(row='C', number=4)
- id: enum
  term: Enum
  definition: A class with a fixed set of named instances, called members. Each has a `name` and a `value`.
  lessonId: dataclasses-and-enums
  aliases: [enumeration, enum member]
  code: |
    from enum import Enum


    class Spice(Enum):
        MILD = 1
        HOT = 2


    print(Spice(1))
  expectedOutput: |
    Spice.MILD
