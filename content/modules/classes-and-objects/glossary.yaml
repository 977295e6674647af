- id: class
  term: Class
  definition: A type. The `class` statement defines a new one, and calling the class creates an object of that type.
  lessonId: classes-and-instances
  aliases: [custom type, struct, OOP, object-oriented programming]
  code: |
    class Plant:
        pass


    print(isinstance(Plant(), Plant))
  expectedOutput: |
    True
- id: instance
  term: Instance
  definition: An object made from a class. Each call to the class creates a new instance, with attributes of its own.
  lessonId: classes-and-instances
  aliases: [instantiate, new]
- id: attribute
  term: Attribute
  definition: A name that belongs to an object and is reached with a dot, as in `fern.height`.
  lessonId: classes-and-instances
  aliases: [instance attribute, instance variable, member variable, dot notation]
- id: initialiser
  term: Initialiser
  definition: The method `__init__`, which Python calls to set up each new instance. It fills the object in and does not return it.
  lessonId: init-and-attributes
  aliases: [__init__, init, initializer, constructor]
  code: |
    class Ticket:
        def __init__(self, seat):
            self.seat = seat


    print(Ticket("F7").seat)
  expectedOutput: |
    F7
- id: self
  term: self
  definition: The first parameter of a method. It receives the instance on which the method was called, the object before the dot.
  lessonId: methods-and-self
  aliases: [this, receiver, instance method, member function]
- id: object-state
  term: State
  definition: The values that an object's attributes hold at a given moment. They last from one method call to the next.
  lessonId: methods-and-self
- id: class-attribute
  term: Class attribute
  definition: An attribute stored once, on the class, and shared by its instances. An instance attribute with the same name hides it.
  lessonId: class-attributes
  aliases: [class variable, static field, static variable]
  code: |
    class Member:
        fee = 30


    print(Member.fee, Member().fee)
  expectedOutput: |
    30 30
- id: class-method
  term: Class method
  definition: A method marked with `@classmethod`, which receives the class as `cls`. It often provides another way to create an instance.
  lessonId: class-attributes
  aliases: ['@classmethod', cls, factory method, alternative constructor]
- id: property
  term: Property
  definition: An attribute whose value comes from a method, the getter, which runs each time the attribute is read.
  lessonId: properties
  aliases: ['@property', getter, accessor, computed attribute]
  code: |
    class Tile:
        side = 4

        @property
        def area(self):
            return self.side ** 2


    print(Tile().area)
  expectedOutput: |
    16
- id: setter
  term: Setter
  definition: The method that runs when you assign to a property. It can check or convert the value before storing it.
  lessonId: properties
  aliases: [.setter, mutator]
- id: encapsulation
  term: Encapsulation
  definition: Letting an object guard its own data through methods and properties. A leading underscore marks a name as being for the class's own use.
  lessonId: properties
  aliases: [private, protected, information hiding, leading underscore]
- id: attribute-error
  term: AttributeError
  definition: The exception raised when an object has no attribute or method with the name after the dot. Check the spelling, and that `__init__` stored it on `self`.
  lessonId: init-and-attributes
  aliases: [object has no attribute]
