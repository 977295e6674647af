- id: daily-misspelt-attribute-is-created
  lessonId: classes-and-instances
  category: output
  stem: One line uses the American spelling. What is the result?
  code: |
    class Door:
        pass


    door = Door()
    door.colour = "red"
    door.color = "blue"
    print(door.colour)
  optionFormat: code
  options:
    - 'None'
    - red
    - blue
    - AttributeError
  correctIndex: 1
  explanation: Assigning to an attribute that does not exist creates it, so the door now has both `colour` and `color`. Only reading a missing name raises `AttributeError`, which makes this slip a quiet one.
  proof: { kind: output }

- id: daily-repeated-list-shares-instance
  lessonId: classes-and-instances
  category: problem-solving
  stem: Which expression gives the gym two separate lockers, so that this prints `False`?
  code: |
    class Locker:
        pass


    row = ____
    print(row[0] is row[1])
  optionFormat: code
  options:
    - '[Locker for _ in range(2)]'
    - '[Locker()] * 2'
    - '[Locker] * 2'
    - '[Locker() for _ in range(2)]'
  correctIndex: 3
  explanation: Only calling the class makes an instance, and the comprehension calls it on each pass. `[Locker()] * 2` calls it once, then puts that one locker in both slots.
  proof:
    kind: completion
    expectedOutput: 'False'

- id: daily-function-mutates-then-rebinds-instance
  lessonId: classes-and-instances
  category: logic
  stem: What is the value of `(mine.fuel, hired.fuel)` at the end?
  code: |
    class Car:
        pass


    def swap_car(car):
        car.fuel = 0
        car = Car()
        car.fuel = 50
        return car


    mine = Car()
    mine.fuel = 20
    hired = swap_car(mine)
  optionFormat: code
  options:
    - (0, 50)
    - (20, 50)
    - (20, 20)
    - (50, 50)
  correctIndex: 0
  explanation: The function first drains the very car that you passed in, so `mine` does not keep its 20. Then `car = Car()` moves only the local name, and the 50 goes into the new car.
  proof:
    kind: value
    expression: (mine.fuel, hired.fuel)

- id: daily-instance-is-to-class
  lessonId: classes-and-instances
  category: concept
  stem: After `rex = Dog()`, `rex` is to `Dog` as which of these?
  optionFormat: text
  options:
    - '`list` is to `[1, 2]`'
    - '`sqrt` is to `math`'
    - '`"h"` is to `"hello"`'
    - '`"hello"` is to `str`'
  correctIndex: 3
  explanation: A class is a type, and an instance is one value of that type, as `"hello"` is one string. An instance is not a part kept inside its class, in the way that `sqrt` is kept in `math`.

- id: daily-initialiser-with-single-underscores
  lessonId: init-and-attributes
  category: syntax
  stem: Which line makes this program print `Emma`?
  code: |
    class Book:
        ____
            self.title = title


    print(Book("Emma").title)
  optionFormat: code
  options:
    - 'def __init__(title, self):'
    - 'def _init_(self, title):'
    - 'def __init__(self, title):'
    - 'def _init_(title, self):'
  correctIndex: 2
  explanation: Python calls the method with two underscores on each side, and passes the new instance first. With single underscores it is an ordinary method that nobody calls, so the class accepts no arguments.
  proof:
    kind: completion
    expectedOutput: Emma

- id: daily-initialiser-keeps-callers-list
  lessonId: init-and-attributes
  category: logic
  stem: Two teams are made from one list. What does this print?
  code: |
    class Team:
        def __init__(self, names):
            self.names = names


    squad = ["Mia"]
    quiz = Team(squad)
    darts = Team(squad)
    quiz.names.append("Raj")
    print(len(darts.names), len(squad))
  optionFormat: code
  options:
    - 1 2
    - 2 1
    - 2 2
    - 1 1
  correctIndex: 2
  explanation: '`self.names = names` is an assignment, and assignment never copies, so all three names lead to one list. Writing `self.names = list(names)` would give each team its own, and print `1 1`.'
  proof: { kind: output }

- id: daily-parameter-changed-after-storing
  lessonId: init-and-attributes
  category: output
  stem: What goes on the name badge?
  code: |
    class Badge:
        def __init__(self, name):
            self.name = name
            name = name.upper()
            self.initial = name[0]


    badge = Badge("zara")
    print(badge.initial, badge.name)
  optionFormat: code
  options:
    - z zara
    - Z zara
    - Z ZARA
    - z ZARA
  correctIndex: 1
  explanation: '`name` and `self.name` are separate names. Moving the local one to a string of capitals affects the initial, but the attribute was stored already and does not become `ZARA`.'
  proof: { kind: output }

- id: daily-refused-instance-never-arrives
  lessonId: init-and-attributes
  category: logic
  stem: One bag is over the limit. What is the value of `[bag.kilos for bag in hold]`?
  code: |
    class Bag:
        def __init__(self, kilos):
            self.kilos = kilos
            if kilos > 23:
                raise ValueError("heavy")


    hold = []
    for kilos in [30, 12]:
        try:
            hold.append(Bag(kilos))
        except ValueError:
            pass
  optionFormat: code
  options:
    - '[]'
    - AttributeError
    - '[30, 12]'
    - '[12]'
  correctIndex: 3
  explanation: When `__init__` raises, the call hands nothing back and `append` never runs. The heavy bag did have its 30 stored, but the rest of the program never gets hold of it.
  proof:
    kind: value
    expression: '[bag.kilos for bag in hold]'

- id: daily-method-named-but-not-called
  lessonId: methods-and-self
  category: output
  stem: What is the result of running this program?
  code: |
    class Lamp:
        def __init__(self):
            self.state = "off"

        def switch_on(self):
            self.state = "on"


    lamp = Lamp()
    lamp.switch_on
    print(lamp.state)
  optionFormat: code
  options:
    - 'off'
    - TypeError
    - 'on'
    - 'None'
  correctIndex: 0
  explanation: Without brackets, `lamp.switch_on` finds the method and then does nothing with it. That is perfectly legal, so there is no error, but the lamp comes on only with `lamp.switch_on()`.
  proof: { kind: output }

- id: daily-method-call-in-long-form
  lessonId: methods-and-self
  category: concept
  stem: Which line means the same as `radio.set_dial(90)`?
  code: |
    class Radio:
        def set_dial(self, value):
            self.dial = value


    radio = Radio()
    ____
    print(radio.dial)
  optionFormat: code
  options:
    - Radio.set_dial(self, 90)
    - Radio.set_dial(radio, 90)
    - radio.set_dial(radio, 90)
    - radio.set_dial(self, 90)
  correctIndex: 1
  explanation: The object before the dot becomes the first argument of the function in the class. `self` is only the parameter's name inside the method, so out here you pass `radio`.
  proof:
    kind: completion
    expectedOutput: '90'

- id: daily-chain-calls-by-returning-self
  lessonId: methods-and-self
  category: problem-solving
  stem: Which line lets the calls be chained, so that this prints `11`?
  code: |
    class Pizza:
        def __init__(self):
            self.price = 8

        def add_extra(self, cost):
            self.price += cost
            ____


    pizza = Pizza()
    pizza.add_extra(1).add_extra(2)
    print(pizza.price)
  optionFormat: code
  options:
    - return self
    - return Pizza
    - return Pizza()
    - return self.price
  correctIndex: 0
  explanation: The second call is made on whatever the first returns, so that must be the same pizza. `return Pizza()` runs without complaint, but puts the second extra on a brand new one.
  proof:
    kind: completion
    expectedOutput: '11'

- id: daily-method-with-two-instances
  lessonId: methods-and-self
  category: logic
  stem: What is the value of `(jug.ml, cup.ml)` at the end?
  code: |
    class Vessel:
        def __init__(self, ml):
            self.ml = ml

        def move_water(self, other):
            other.ml += self.ml
            self.ml = 0


    jug = Vessel(500)
    cup = Vessel(100)
    cup.move_water(jug)
  optionFormat: code
  options:
    - (0, 100)
    - (0, 600)
    - (500, 0)
    - (600, 0)
  correctIndex: 3
  explanation: "`self` is the cup, because it stands before the dot, and `other` is the jug. A parameter refers to the caller's own object and not to a copy, so the jug does not stay at 500."
  proof:
    kind: value
    expression: (jug.ml, cup.ml)

- id: daily-bare-name-skips-the-instance
  lessonId: methods-and-self
  category: output
  stem: Where is this bus going?
  code: |
    class Bus:
        town = "Leeds"

        def __init__(self):
            self.town = "York"

        def show_sign(self):
            print(town)


    town = "Hull"
    Bus().show_sign()
  optionFormat: code
  options:
    - Hull
    - York
    - Leeds
    - NameError
  correctIndex: 0
  explanation: 'A bare name in a method is looked up as in any function: local, then global. Python searches neither the instance nor the class, so York would need `self.town`.'
  proof: { kind: output }

- id: daily-shadowed-price-misses-rise
  lessonId: class-attributes
  category: logic
  stem: One tenant signs for a fixed rent, and then the rent goes up. What does this print?
  code: |
    class Flat:
        rent = 700


    attic = Flat()
    garden = Flat()
    attic.rent = 700
    Flat.rent = 750
    print(attic.rent, garden.rent)
  optionFormat: code
  options:
    - 700 700
    - 700 750
    - 750 750
    - 750 700
  correctIndex: 1
  explanation: Assigning through `attic` gives it a `rent` of its own, even though the value matched the class's. That shadows the rise, so only `garden`, which still reads the class attribute, pays 750.
  proof: { kind: output }

- id: daily-number-each-new-instance
  lessonId: class-attributes
  category: problem-solving
  stem: Which line gives each raffle ticket the next number, so that this prints `1 2`?
  code: |
    class Ticket:
        sold = 0

        def __init__(self):
            ____
            self.number = self.sold


    first = Ticket()
    second = Ticket()
    print(first.number, second.number)
  optionFormat: code
  options:
    - Ticket().sold += 1
    - sold += 1
    - Ticket.sold += 1
    - self.sold += 1
  correctIndex: 2
  explanation: The running count must live on the class, where every ticket can see it. `self.sold += 1` would store a separate count on each instance, and everyone would hold ticket 1.
  proof:
    kind: completion
    expectedOutput: 1 2

- id: daily-class-block-runs-once
  lessonId: class-attributes
  category: concept
  stem: How many times is `pick_code` called?
  code: |
    calls = []


    def pick_code():
        calls.append("picked")
        return 4821


    class Safe:
        code = pick_code()


    safes = [Safe(), Safe(), Safe()]
  optionFormat: code
  options:
    - '0'
    - '3'
    - '1'
    - '4'
  correctIndex: 2
  explanation: A class's block runs once, when the class is defined, so all three safes share one code. For three calls and a code each, the line belongs in `__init__`.
  proof:
    kind: value
    expression: len(calls)

- id: daily-class-method-builds-instance
  lessonId: class-attributes
  category: syntax
  stem: Which line completes the class method, so that this prints `120`?
  code: |
    class Film:
        def __init__(self, minutes):
            self.minutes = minutes

        @classmethod
        def from_hours(cls, hours):
            ____


    print(Film.from_hours(2).minutes)
  optionFormat: code
  options:
    - return self(hours * 60)
    - return cls(hours * 60)
    - cls.minutes = hours * 60
    - self.minutes = hours * 60
  correctIndex: 1
  explanation: '`cls` is the class, so calling it makes a film, which the method must return. Unlike `__init__`, a class method is handed no instance to fill in, so there is no `self.minutes` to set.'
  proof:
    kind: completion
    expectedOutput: '120'

- id: daily-getter-alone-is-read-only
  lessonId: properties
  category: output
  stem: A diner tries to adjust the bill. What is the result?
  code: |
    class Bill:
        def __init__(self, prices):
            self.prices = prices

        @property
        def total(self):
            return sum(self.prices)


    bill = Bill([12, 8])
    bill.total = 5
    print(bill.total)
  optionFormat: code
  options:
    - AttributeError
    - '20'
    - '25'
    - '5'
  correctIndex: 0
  explanation: A property handles every assignment to its name, and with no setter it refuses. An ordinary class attribute could be shadowed by the 5, but a property takes priority over the instance.
  proof: { kind: output }

- id: daily-augmented-assignment-uses-setter
  lessonId: properties
  category: logic
  stem: This building has floors 0 to 9. What is the value of `lift.floor` at the end?
  code: |
    class Lift:
        @property
        def floor(self):
            return self._floor

        @floor.setter
        def floor(self, value):
            self._floor = min(value, 9)


    lift = Lift()
    lift.floor = 7
    lift.floor += 5
    lift.floor -= 1
  optionFormat: code
  options:
    - '11'
    - AttributeError
    - '8'
    - '9'
  correctIndex: 2
  explanation: '`+=` reads through the getter and assigns through the setter, so 12 is stored as 9, and one down is 8. The limit applies at each assignment, not just once at the end, which would leave 9.'
  proof:
    kind: value
    expression: lift.floor

- id: daily-mark-a-property-setter
  lessonId: properties
  category: syntax
  stem: Which decorator makes this program print `LS1`?
  code: |
    class Address:
        @property
        def code(self):
            return self._code

        ____
        def code(self, text):
            self._code = text.upper()


    home = Address()
    home.code = "ls1"
    print(home.code)
  optionFormat: code
  options:
    - '@code.setter'
    - '@property.setter'
    - '@setter'
    - '@_code.setter'
  correctIndex: 0
  explanation: A setter is attached to one particular property, so its decorator starts with that property's name. `@property.setter` does not say which property you mean.
  proof:
    kind: completion
    expectedOutput: LS1

- id: daily-underscore-is-only-a-request
  lessonId: properties
  category: concept
  stem: A setter refuses a negative `balance`, and stores good values in `_balance`. What does `account._balance = -5` do outside the class?
  optionFormat: text
  options:
    - It fails, as the name is private
    - It runs the setter, which refuses
    - It is ignored without any error
    - It stores -5 without any check
  correctIndex: 3
  explanation: The property guards only the name `balance`. A leading underscore asks other programmers to leave an attribute alone, but Python does not make it private.
