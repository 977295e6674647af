- id: daily-count-instances-of-a-branch
  lessonId: inheritance
  category: logic
  stem: What is the value of `count` at the end?
  code: |
    class Boat:
        pass


    class Yacht(Boat):
        pass


    class Ketch(Yacht):
        pass


    count = 0
    for kind in [object, Boat, Yacht]:
        if isinstance(Ketch(), kind):
            count += 1
  optionFormat: code
  options:
    - '2'
    - '0'
    - '1'
    - '3'
  correctIndex: 3
  explanation: An object is an instance of every class above its own, however far up. A ketch is a yacht and a boat, and the count does not stop at 2, because `Boat` inherits from `object` without saying so.
  proof:
    kind: value
    expression: count

- id: daily-subclass-sees-later-base-change
  lessonId: inheritance
  category: concept
  stem: The speed limit changes after the subclass is defined. What is the result of running this program?
  code: |
    class Road:
        limit = 30


    class Lane(Road):
        pass


    lane = Lane()
    Road.limit = 20
    print(Lane.limit, lane.limit)
  optionFormat: code
  options:
    - 20 20
    - 30 30
    - 20 30
    - AttributeError
  correctIndex: 0
  explanation: Inheriting copies nothing. Each read searches upwards at that moment and finds the one `limit`, on `Road`. Neither `Lane` nor its instance ever held a 30 of its own.
  proof: { kind: output }

- id: daily-inherited-initialiser-needs-argument
  lessonId: inheritance
  category: output
  stem: What is the result of running this program?
  code: |
    class Drink:
        def __init__(self, size):
            self.size = size


    class Cocoa(Drink):
        price = 3


    print(Cocoa().price)
  optionFormat: code
  options:
    - TypeError
    - '0'
    - '3'
    - 'None'
  correctIndex: 0
  explanation: '`Cocoa` inherits `__init__` along with everything else, so it needs a `size`. The call `Cocoa()` fails before the price of 3 can be read.'
  proof: { kind: output }

- id: daily-super-through-three-levels
  lessonId: overriding-and-super
  category: logic
  stem: What is the value of `Sale().get_price()`?
  code: |
    class Room:
        def get_price(self):
            return 50


    class Suite(Room):
        def get_price(self):
            return super().get_price() * 2


    class Sale(Suite):
        def get_price(self):
            return super().get_price() - 5
  optionFormat: code
  options:
    - '95'
    - '45'
    - '50'
    - '90'
  correctIndex: 0
  explanation: 'Each `super()` goes one step up, and the answers come back down: 50, doubled to 100, less 5. It would be 45 only if `super()` jumped straight to the top class.'
  proof:
    kind: value
    expression: Sale().get_price()

- id: daily-late-super-init-overwrites
  lessonId: overriding-and-super
  category: output
  stem: What is the result of running this program?
  code: |
    class Cycle:
        def __init__(self):
            self.wheels = 2


    class Tricycle(Cycle):
        def __init__(self):
            self.wheels = 3
            super().__init__()


    print(Tricycle().wheels)
  optionFormat: code
  options:
    - TypeError
    - '2'
    - '3'
    - '5'
  correctIndex: 1
  explanation: Both initialisers work on the same object, and the later assignment wins. A subclass's 3 has no special priority, which is why you usually call `super().__init__()` first.
  proof: { kind: output }

- id: daily-extend-an-inherited-greeting
  lessonId: overriding-and-super
  category: syntax
  stem: Which expression makes this program print `Thanks, Mum`?
  code: |
    class Note:
        def get_text(self):
            return "Thanks"


    class Card(Note):
        def get_text(self):
            text = ____
            return text + ", Mum"


    print(Card().get_text())
  optionFormat: code
  options:
    - self.get_text()
    - Note.get_text()
    - super().get_text()
    - super().get_text(self)
  correctIndex: 2
  explanation: '`super()` finds the inherited method and passes the instance for you. `self.get_text()` starts the search at `Card` again, so the method would call itself until a `RecursionError`.'
  proof:
    kind: completion
    expectedOutput: Thanks, Mum

- id: daily-polymorphism-leaves-loop-alone
  lessonId: overriding-and-super
  category: concept
  stem: A loop calls `get_cost()` on every parcel. You add a subclass, `Fragile`, that overrides the method. What must change for the loop to use the new version?
  optionFormat: text
  options:
    - Nothing needs to change anywhere
    - The loop needs an `isinstance` test
    - The base class must list `Fragile`
    - The override must call `super()`
  correctIndex: 0
  explanation: Every call starts its search at the object's own class, so a fragile parcel answers in its own way. That is polymorphism, and it is what saves the loop from needing `isinstance`.

- id: daily-str-must-return-text
  lessonId: special-methods
  category: syntax
  stem: Which line makes this program print `2-1` and end without an error?
  code: |
    class Score:
        def __str__(self):
            ____


    print(Score())
  optionFormat: code
  options:
    - print(2-1)
    - return 2-1
    - print("2-1")
    - return "2-1"
  correctIndex: 3
  explanation: '`__str__` must return a string, and the caller does the printing. If it prints the text itself, it returns `None`, and Python raises `TypeError`.'
  proof:
    kind: completion
    expectedOutput: '2-1'

- id: daily-membership-without-eq
  lessonId: special-methods
  category: logic
  stem: What is the result of running this program?
  code: |
    class Stamp:
        def __init__(self, pence):
            self.pence = pence


    rare = Stamp(1)
    page = [rare, Stamp(5)]
    print(rare in page, Stamp(5) in page)
  optionFormat: code
  options:
    - TypeError
    - True True
    - True False
    - False False
  correctIndex: 2
  explanation: '`in` compares with `==`, and without `__eq__` an instance equals only itself. `rare` is the very object in the list, but the second `Stamp(5)` is a new one, however alike they look.'
  proof: { kind: output }

- id: daily-delegate-to-the-part
  lessonId: composition-and-interfaces
  category: syntax
  stem: A phone has a camera. Which expression makes this print `Click`?
  code: |
    class Camera:
        def take_photo(self):
            print("Click")


    class Phone:
        def __init__(self):
            self.camera = Camera()

        def press_button(self):
            ____


    Phone().press_button()
  optionFormat: code
  options:
    - self.take_photo()
    - super().take_photo()
    - self.camera.take_photo()
    - camera.take_photo()
  correctIndex: 2
  explanation: The phone delegates to the object in its `camera` attribute. Having a part does not give you its methods, so `self.take_photo()` would work only if `Phone` inherited from `Camera`.
  proof:
    kind: completion
    expectedOutput: Click

- id: daily-duck-typing-needs-only-the-method
  lessonId: composition-and-interfaces
  category: concept
  stem: This function relies on duck typing. Which argument does **not** fit, and raises `AttributeError`?
  code: |
    def add_guest(guests):
        guests.append("Noor")


    class Clipboard:
        def append(self, name):
            print(name)


    add_guest(____)
  optionFormat: code
  options:
    - '["Ali", "Bea"]'
    - ("Ali", "Bea")
    - Clipboard()
    - '"Ali Bea".split()'
  correctIndex: 1
  explanation: The function needs only an `append` method, and a tuple has none, however much it resembles a list. A `Clipboard` is no kind of list, yet it fits because it has that method.
  proof:
    kind: completion
    expectedError: AttributeError

- id: daily-swap-a-part-not-a-parent
  lessonId: composition-and-interfaces
  category: problem-solving
  stem: A game's `Knight` must be able to swap a `Sword` for a `Bow` in mid-battle. Both have a `strike()` method. Which design fits best?
  optionFormat: text
  options:
    - Both of the weapons inherit from `Knight`
    - '`Knight` inherits from both of the weapons'
    - '`Knight` keeps its weapon in an attribute'
    - '`Knight` has a subclass for each weapon'
  correctIndex: 2
  explanation: A knight has a weapon, so this is composition, and a swap is one assignment. With a subclass for each weapon, changing weapons would mean replacing the whole knight.

- id: daily-unannotated-name-is-no-field
  lessonId: dataclasses-and-enums
  category: output
  stem: Look closely at the two attributes. What is the result of running this program?
  code: |
    from dataclasses import dataclass


    @dataclass
    class Tea:
        cups: int = 2
        sugars = 1


    print(Tea())
  optionFormat: code
  options:
    - Tea(cups=2, sugars=1)
    - Tea(cups=2)
    - Tea(2, 1)
    - TypeError
  correctIndex: 1
  explanation: Only annotated names become fields. `sugars` has no annotation, so it is an ordinary class attribute, and the generated `__init__` and `__repr__` both leave it out.
  proof: { kind: output }

- id: daily-enum-call-takes-the-value
  lessonId: dataclasses-and-enums
  category: syntax
  stem: Which expression makes this program print `Light.AMBER`?
  code: |
    from enum import Enum


    class Light(Enum):
        RED = "stop"
        AMBER = "wait"


    print(____)
  optionFormat: code
  options:
    - Light("AMBER")
    - Light.AMBER.name
    - Light.wait
    - Light("wait")
  correctIndex: 3
  explanation: Calling an enum looks a member up by its value, while the dot looks it up by name. `Light("AMBER")` mixes the two, and raises `ValueError` because no member has that value.
  proof:
    kind: completion
    expectedOutput: Light.AMBER

- id: daily-default-field-before-required
  lessonId: dataclasses-and-enums
  category: logic
  stem: Most of your runs are 5 km, so you make that the default. What is the result of running this program?
  code: |
    from dataclasses import dataclass


    @dataclass
    class Run:
        km: int = 5
        minutes: int


    print(Run(minutes=30).km)
  optionFormat: code
  options:
    - '5'
    - TypeError
    - '30'
    - AttributeError
  correctIndex: 1
  explanation: Fields become parameters in the order listed, and a required one cannot follow one with a default. The class is refused as it is defined, so naming `minutes` in the call is no help. Swap the fields to get 5.
  proof: { kind: output }

- id: daily-getitem-receives-index-as-written
  lessonId: special-methods
  category: output
  stem: Each floor of this car park is three metres high. What is the result of running this program?
  code: |
    class Heights:
        def __len__(self):
            return 5

        def __getitem__(self, floor):
            return floor * 3


    print(Heights()[-1])
  optionFormat: code
  options:
    - '15'
    - '-3'
    - IndexError
    - '12'
  correctIndex: 1
  explanation: Square brackets pass whatever is inside them straight to `__getitem__`, so -1 is the basement. Counting from the end, which would give 12, is something that lists do in their own `__getitem__`.
  proof: { kind: output }

- id: daily-one-method-for-all-text
  lessonId: special-methods
  category: problem-solving
  stem: You want to write only one method. Which name makes this print `C# [C#]`?
  code: |
    class Note:
        def ____(self):
            return "C#"


    print(Note(), [Note()])
  optionFormat: code
  options:
    - __str__
    - __print__
    - __repr__
    - __text__
  correctIndex: 2
  explanation: 'A list shows its items with `__repr__`, and `print` falls back on it when there is no `__str__`. It does not work the other way round: with only `__str__`, the list would show a memory address.'
  proof:
    kind: completion
    expectedOutput: C# [C#]

- id: daily-custom-error-carries-data
  lessonId: inheritance
  category: logic
  stem: This exception has an attribute of its own. What is the result of running this program?
  code: |
    class FareError(Exception):
        def __init__(self, paid, fare):
            self.short = fare - paid


    try:
        raise FareError(2, 5)
    except Exception as error:
        print(error.short)
  optionFormat: code
  options:
    - '-3'
    - AttributeError
    - (2, 5)
    - '3'
  correctIndex: 3
  explanation: An exception is an ordinary instance, and can carry data to its handler. Catching it as `Exception` does not turn it into a plain one, so its `short` is still there.
  proof: { kind: output }

- id: daily-abstract-methods-filled-in-stages
  lessonId: composition-and-interfaces
  category: concept
  stem: The `ABC` called `Vehicle` has two abstract methods. Its subclass `Van` defines one of them, and `Camper(Van)` defines only the other. Which can you create?
  optionFormat: text
  options:
    - Both a `Van` and a `Camper`
    - Neither a `Van` nor a `Camper`
    - A `Van`, but not a `Camper`
    - A `Camper`, but not a `Van`
  correctIndex: 3
  explanation: '`Van` still lacks a method, so it stays abstract. `Camper` may look just as unfinished, but it inherits the one that `Van` wrote, and inherited methods count.'

- id: daily-default-factory-takes-a-function
  lessonId: dataclasses-and-enums
  category: problem-solving
  stem: Every hiker should start with a map in a bag of their own. What makes this print `['map']`?
  code: |
    import dataclasses


    @dataclasses.dataclass
    class Hiker:
        bag: list = dataclasses.field(
            default_factory=____
        )


    print(Hiker().bag)
  optionFormat: code
  options:
    - 'lambda: ["map"]'
    - '["map"]'
    - list(["map"])
    - 'lambda bag: ["map"]'
  correctIndex: 0
  explanation: '`default_factory` needs a function that it can call, with no arguments, for each new hiker. `list(["map"])` has been called already, and the list that it gives cannot be called again.'
  proof:
    kind: completion
    expectedOutput: "['map']"
