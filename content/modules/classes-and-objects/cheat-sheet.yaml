sections:
  - id: define
    title: Define a class
    rows:
      - id: class
        code: |
          class Pet:
              pass

          pet = Pet()
          type(pet)
        value: <class '__main__.Pet'>
        explanation: '`class` defines a new type. Call it to create an object, or instance.'
        lessonId: classes-and-instances
      - id: init
        code: |
          class Pet:
              def __init__(self, name):
                  self.name = name

          Pet("Milo").name
        value: "'Milo'"
        explanation: '`__init__`, the initialiser or constructor, sets up each new object. `self` is that object.'
        lessonId: init-and-attributes
      - id: default
        code: |
          class Pet:
              def __init__(self, age=0):
                  self.age = age

          print(Pet().age, Pet(3).age)
        output: 0 3
        explanation: A default value makes an argument optional.
        lessonId: init-and-attributes
      - id: own-list
        code: |
          class Pet:
              def __init__(self):
                  self.toys = []

          cat, dog = Pet(), Pet()
          cat.toys.append("ball")
        variables: { cat.toys: "['ball']", dog.toys: '[]' }
        explanation: A list made in `__init__` is new for each instance.
        lessonId: init-and-attributes
    traps:
      - text: In `__init__`, write `self.name = name`. Without `self.`, the value isn't stored, and reading it later is an `AttributeError`.
        proof:
          code: |
            class Pet:
                def __init__(self, name):
                    name = name

            Pet("Milo").name
          error: "AttributeError: 'Pet' object has no attribute 'name'"
      - text: "`pet = Pet` makes no object. It's a second name for the class. Write `pet = Pet()`."
        proof:
          code: |
            class Pet:
                pass

            pet = Pet
            pet is Pet
          value: 'True'
      - text: '`__init__` has two underscores on each side. Python never calls a method named `_init_` for you.'
        proof:
          code: |
            class Pet:
                def _init_(self, name):
                    self.name = name

            Pet("Milo")
          error: 'TypeError: Pet() takes no arguments'

  - id: attributes
    title: Attributes
    setupCode: |
      class Pet:
          def __init__(self, age):
              self.age = age

      pet = Pet(3)
    rows:
      - id: read-attribute
        code: pet.age
        value: '3'
        explanation: A dot reads an attribute, or instance variable.
        lessonId: classes-and-instances
      - id: set-attribute
        code: pet.age = 4
        variables: { pet.age: '4' }
        changes: [pet]
        explanation: Assign to change an attribute, or to add one. `setattr(pet, "age", 4)` does the same.
        lessonId: classes-and-instances
      - id: missing-attribute
        code: pet.name
        error: "AttributeError: 'Pet' object has no attribute 'name'"
        explanation: The object has no such attribute. Check its spelling, and that `__init__` sets it.
        lessonId: init-and-attributes
      - id: hasattr
        code: hasattr(pet, "name")
        value: 'False'
        explanation: Checks whether an object has an attribute. Give the name as a string.
        lessonId: more-on-classes
      - id: getattr
        code: getattr(pet, "name", "Milo")
        value: "'Milo'"
        explanation: Reads the attribute that a string names, or returns your default if it's missing.
        lessonId: more-on-classes
      - id: own-attributes
        code: pet.__dict__
        value: "{'age': 3}"
        explanation: All of an object's own attributes, as a dictionary. `vars(pet)` gives the same.
        lessonId: more-on-classes
      - id: isinstance
        code: isinstance(pet, Pet)
        value: 'True'
        explanation: Checks whether an object is an instance of a class.
        lessonId: classes-and-instances
      - id: class-name
        code: type(pet).__name__
        value: "'Pet'"
        explanation: The name of an object's class, as a string.
        lessonId: more-on-classes
      - id: alias
        code: |
          other = pet
          other.age = 9
        variables: { pet.age: '9' }
        changes: [pet]
        explanation: '`=` makes an alias: a second name for the same object.'
        lessonId: classes-and-instances
      - id: copy
        code: |
          import copy
          other = copy.copy(pet)
          other.age = 9
        variables: { pet.age: '3', other.age: '9' }
        explanation: Copies an object. Use `copy.deepcopy` to copy any lists inside it too.
        lessonId: aliases-and-copies
    traps:
      - text: A misspelt name in an assignment gives no error. `pet.aeg = 4` adds a new attribute, and `pet.age` stays 3.
        proof:
          code: pet.aeg = 4
          variables: { pet.age: '3' }
      - text: "`Pet(3) == Pet(3)` is `False`. Unless the class defines `__eq__`, `==` asks whether they're the same object."
        proof:
          code: Pet(3) == Pet(3)
          value: 'False'

  - id: methods
    title: Methods
    setupCode: |
      class Card:
          def __init__(self):
              self.stamps = 0

          def add_stamps(self, n):
              self.stamps += n

          def has_reward(self):
              return self.stamps >= 6

      card = Card()
    rows:
      - id: call-method
        code: card.add_stamps(2)
        variables: { card.stamps: '2' }
        changes: [card]
        explanation: Calls a method. `self` is the object before the dot, and 2 goes to `n`.
        lessonId: methods-and-self
      - id: return-value
        code: |
          card.add_stamps(6)
          card.has_reward()
        value: 'True'
        changes: [card]
        explanation: A method can return a value. The object keeps its state between calls.
        lessonId: methods-and-self
      - id: self
        code: Card.add_stamps(card, 2)
        variables: { card.stamps: '2' }
        changes: [card]
        explanation: The long form of `card.add_stamps(2)`, which shows how `self` is passed.
        lessonId: methods-and-self
    traps:
      - text: An ordinary method needs `self` as its first parameter. Without it, a call fails with "takes 0 positional arguments but 1 was given".
        proof:
          code: |
            class Card:
                def show_offer():
                    pass

            Card().show_offer()
          error: 'TypeError: Card.show_offer() takes 0 positional arguments but 1 was given'
      - text: Inside a method, call another one as `self.has_reward()`. Plain `has_reward()` is a `NameError`.
        proof:
          code: |
            class Card:
                def has_reward(self):
                    return True

                def claim_reward(self):
                    return has_reward()

            Card().claim_reward()
          error: "NameError: name 'has_reward' is not defined. Did you mean: 'self.has_reward'?"
      - text: '`if card.has_reward:` is always true, because it tests the method itself. Add the parentheses to call it.'
        proof:
          code: bool(card.has_reward)
          value: 'True'

  - id: class-attributes
    title: Class attributes
    setupCode: |
      class Member:
          fee = 30

      ana = Member()
      ben = Member()
    rows:
      - id: class-attribute
        code: print(Member.fee, ana.fee)
        output: 30 30
        explanation: A class attribute, or class variable, is stored once and shared by every instance.
        lessonId: class-attributes
      - id: change-class-attribute
        code: Member.fee = 35
        variables: { ana.fee: '35', ben.fee: '35' }
        changes: [Member]
        explanation: Assign through the class to change the shared value.
        lessonId: class-attributes
      - id: shadow
        code: ben.fee = 15
        variables: { ana.fee: '30', ben.fee: '15' }
        changes: [ben]
        explanation: Assigning through an instance gives only that object its own value, which shadows the shared one.
        lessonId: class-attributes
      - id: count-instances
        code: |
          class Guest:
              count = 0

              def __init__(self):
                  Guest.count += 1

          guests = [Guest(), Guest()]
          Guest.count
        value: '2'
        explanation: Counts the instances, with a counter that belongs to the class.
        lessonId: class-attributes
      - id: classmethod
        code: |
          class Club:
              fee = 30

              @classmethod
              def get_cost(cls, people):
                  return cls.fee * people

          Club.get_cost(2)
        value: '60'
        explanation: A class method receives the class as `cls`, instead of an instance.
        lessonId: class-attributes
      - id: staticmethod
        code: |
          class Club:
              @staticmethod
              def is_adult(age):
                  return age >= 18

          Club.is_adult(16)
        value: 'False'
        explanation: A static method receives neither `self` nor `cls`, only what you pass.
        lessonId: more-on-classes
    traps:
      - text: A list made in the class's block is one list for all instances. Make it in `__init__` to give each its own.
        proof:
          code: |
            class Member:
                badges = []

            Member().badges.append("diving")
            Member().badges
          value: "['diving']"

  - id: properties
    title: Properties
    setupCode: |
      class Speaker:
          def __init__(self):
              self._volume = 3

          @property
          def volume(self):
              return self._volume

          @volume.setter
          def volume(self, n):
              self._volume = min(n, 9)

      speaker = Speaker()
    rows:
      - id: getter
        code: speaker.volume
        value: '3'
        explanation: Reading a property runs its getter. It takes no parentheses.
        lessonId: properties
      - id: setter
        code: speaker.volume = 500
        variables: { speaker.volume: '9' }
        changes: [speaker]
        explanation: Assigning runs the setter, which can validate the value. This one limits it to 9.
        lessonId: properties
      - id: private
        code: speaker._volume = 500
        variables: { speaker.volume: '500' }
        changes: [speaker]
        explanation: A leading underscore means private by custom. Python doesn't stop you from going around the setter.
        lessonId: properties
      - id: read-only
        code: |
          class Coffee:
              @property
              def price(self):
                  return 3

          Coffee().price = 1
        error: "AttributeError: property 'price' of 'Coffee' object has no setter"
        explanation: A property without a setter is read-only.
        lessonId: properties
    traps:
      - text: Store the value under another name, such as `_volume`. A setter that assigns to `self.volume` calls itself until there's a `RecursionError`.
        proof:
          code: |
            class Radio(Speaker):
                @Speaker.volume.setter
                def volume(self, n):
                    self.volume = n

            Radio().volume = 5
          error: 'RecursionError: maximum recursion depth exceeded'
      - text: Don't call a property. `speaker.volume()` tries to call the number 3, which is a `TypeError`.
        proof:
          code: speaker.volume()
          error: "TypeError: 'int' object is not callable"
