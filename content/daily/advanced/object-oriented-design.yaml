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
  stem: The speed limit changes after the subclass is defined. What does this print?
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

- id: daily-subclass-handler-misses-base
  lessonId: inheritance
  category: logic
  stem: The printer has a problem. What does this program print?
  code: |
    class PrinterError(Exception):
        pass


    class InkError(PrinterError):
        pass


    try:
        raise PrinterError("No paper")
    except InkError:
        print("Add ink")
    except Exception:
        print("Get help")
  optionFormat: code
  options:
    - Get help
    - Add ink
    - "Add ink\nGet help"
    - PrinterError
  correctIndex: 0
  explanation: A handler catches its own class and the classes below it, never those above. Every ink error is a printer error, but this printer error is not an ink error, so `Add ink` is skipped.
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
    - '45'
    - '95'
    - '50'
    - '90'
  correctIndex: 1
  explanation: 'Each `super()` goes one step up, and the answers come back down: 50, doubled to 100, less 5. It would be 45 only if `super()` jumped straight to the top class.'
  proof:
    kind: value
    expression: Sale().get_price()

- id: daily-late-super-init-overwrites
  lessonId: overriding-and-super
  category: output
  stem: What does this program print?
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
    - '3'
    - '2'
    - '5'
  correctIndex: 2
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
    - super().get_text()
    - self.get_text()
    - Note.get_text()
    - super().get_text(self)
  correctIndex: 0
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
    - The loop needs an `isinstance` test
    - The base class must list `Fragile`
    - The override must call `super()`
    - Nothing needs to change anywhere
  correctIndex: 3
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
    - return "2-1"
    - print("2-1")
  correctIndex: 2
  explanation: '`__str__` must return a string, and the caller does the printing. If it prints the text itself, it returns `None`, and Python raises `TypeError`.'
  proof:
    kind: completion
    expectedOutput: '2-1'

- id: daily-sorting-needs-less-than
  lessonId: special-methods
  category: problem-solving
  stem: Which method lets `sorted()` put the hills in order, so that this prints `978`?
  code: |
    class Hill:
        def __init__(self, top):
            self.top = top

        def ____(self, other):
            return self.top < other.top


    hills = [Hill(1085), Hill(978)]
    print(sorted(hills)[0].top)
  optionFormat: code
  options:
    - __sort__
    - __key__
    - __lt__
    - __eq__
  correctIndex: 2
  explanation: 'Sorting only ever asks whether one item is less than another, and `<` calls `__lt__`. There is no `__sort__`: the items compare themselves, and `sorted()` does the rest.'
  proof:
    kind: completion
    expectedOutput: '978'

- id: daily-membership-without-eq
  lessonId: special-methods
  category: logic
  stem: What does this program print?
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
    - True False
    - True True
    - False False
  correctIndex: 1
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

- id: daily-abstract-check-happens-at-creation
  lessonId: composition-and-interfaces
  category: concept
  stem: '`Shape` is an `ABC` with an abstract `get_area`. Its subclass `Circle` forgets to define that method. When does Python complain?'
  optionFormat: text
  options:
    - When `Shape` is imported
    - When `get_area()` is called
    - When `Circle` is defined
    - When `Circle()` is called
  correctIndex: 3
  explanation: Python refuses to create an instance while any abstract method is missing. Defining the class is allowed, because a further subclass might still supply the method.

- id: daily-swap-a-part-not-a-parent
  lessonId: composition-and-interfaces
  category: problem-solving
  stem: A game's `Knight` must be able to swap a `Sword` for a `Bow` in mid-battle. Both have a `strike()` method. Which design fits best?
  optionFormat: text
  options:
    - Both of the weapons inherit from `Knight`
    - '`Knight` keeps its weapon in an attribute'
    - '`Knight` inherits from both of the weapons'
    - '`Knight` has a subclass for each weapon'
  correctIndex: 1
  explanation: A knight has a weapon, so this is composition, and a swap is one assignment. With a subclass for each weapon, changing weapons would mean replacing the whole knight.

- id: daily-unannotated-name-is-no-field
  lessonId: dataclasses-and-enums
  category: output
  stem: Look closely at the two attributes. What does this print?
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

- id: daily-frozen-dataclass-in-a-set
  lessonId: dataclasses-and-enums
  category: problem-solving
  stem: You track the map squares that you have visited. Which line makes this print `1`?
  code: |
    from dataclasses import dataclass


    ____
    class Square:
        x: int
        y: int


    seen = {Square(2, 3), Square(2, 3)}
    print(len(seen))
  optionFormat: code
  options:
    - '@dataclass'
    - '@dataclass(unique=True)'
    - '@dataclass(frozen=True)'
    - '@dataclass(frozen=False)'
  correctIndex: 2
  explanation: A frozen instance cannot change, so it may go in a set, where equal squares merge. A plain `@dataclass` makes them equal too, but its instances can change, and a set refuses them with `TypeError`.
  proof:
    kind: completion
    expectedOutput: '1'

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

- id: daily-dataclass-field-order
  lessonId: dataclasses-and-enums
  category: logic
  stem: You ran 5 km in 30 minutes. What is the value of `(run.km, run.minutes)`?
  code: |
    from dataclasses import dataclass


    @dataclass
    class Run:
        minutes: int
        km: float = 1.0


    km = 5
    minutes = 30
    run = Run(km, minutes)
  optionFormat: code
  options:
    - (5.0, 30)
    - (30.0, 5)
    - (5, 30)
    - (30, 5)
  correctIndex: 3
  explanation: 'Fields become parameters in the order listed, so the 5 goes to `minutes`, and nothing converts the 30 to a float. The names of your variables play no part: for `(5, 30)`, write `Run(km=5, minutes=30)`.'
  proof:
    kind: value
    expression: (run.km, run.minutes)

- id: daily-getitem-receives-index-as-written
  lessonId: special-methods
  category: output
  stem: Each floor of this car park is three metres high. What is the result?
  code: |
    class Heights:
        def __len__(self):
            return 5

        def __getitem__(self, floor):
            return floor * 3


    print(Heights()[-1])
  optionFormat: code
  options:
    - '-3'
    - '15'
    - IndexError
    - '12'
  correctIndex: 0
  explanation: Square brackets pass whatever is inside them straight to `__getitem__`, so -1 is the basement. Counting from the end, which would give 12, is something that lists do in their own `__getitem__`.
  proof: { kind: output }
