- id: daily-misspelt-attribute-is-created
  lessonId: classes-and-instances
  category: output
  stem: One line uses the American spelling. What is the result of running this program?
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
  explanation: Assigning to an attribute that does not exist creates it, so `blue` goes into a new `color` and leaves `colour` alone. Only reading a missing name raises `AttributeError`, which makes this slip a quiet one.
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

- id: daily-parameter-changed-after-storing
  lessonId: init-and-attributes
  category: output
  stem: You are making a name badge. What is the result of running this program?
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
    - Z ZARA
    - Z zara
    - z ZARA
  correctIndex: 2
  explanation: '`name` and `self.name` are separate names. Moving the local one to a string of capitals affects the initial, but the attribute was stored already and does not become `ZARA`.'
  proof: { kind: output }

- id: daily-refused-instance-never-arrives
  lessonId: init-and-attributes
  category: logic
  stem: One bag is over the limit. What is the value of `[bag.kilos for bag in hold]`, or which error stops the program?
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
    - '[12]'
    - '[30, 12]'
  correctIndex: 2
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
    - TypeError
    - 'off'
    - 'on'
    - 'None'
  correctIndex: 1
  explanation: Without parentheses, `lamp.switch_on` finds the method and then does nothing with it. That is perfectly legal, so there is no error, but the lamp comes on only with `lamp.switch_on()`.
  proof: { kind: output }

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
    - return Pizza
    - return Pizza()
    - return self.price
    - return self
  correctIndex: 3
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
    - (600, 0)
    - (0, 100)
    - (0, 600)
    - (500, 0)
  correctIndex: 0
  explanation: "`self` is the cup, because it stands before the dot, and `other` is the jug. A parameter refers to the caller's own object and not to a copy, so the jug does not stay at 500."
  proof:
    kind: value
    expression: (jug.ml, cup.ml)

- id: daily-bare-name-skips-the-instance
  lessonId: methods-and-self
  category: output
  stem: What is the result of running this program?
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
    - York
    - Hull
    - Leeds
    - NameError
  correctIndex: 1
  explanation: 'A bare name in a method is looked up as in any function: local, then global. Python searches neither the instance nor the class, so York would need `self.town`.'
  proof: { kind: output }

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
    - '1'
    - '0'
    - '3'
    - '4'
  correctIndex: 0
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
    - cls.minutes = hours * 60
    - self.minutes = hours * 60
    - return cls(hours * 60)
  correctIndex: 3
  explanation: '`cls` is the class, so calling it makes a film, which the method must return. Unlike `__init__`, a class method is handed no instance to fill in, so there is no `self.minutes` to set.'
  proof:
    kind: completion
    expectedOutput: '120'

- id: daily-getter-alone-is-read-only
  lessonId: properties
  category: output
  stem: A diner tries to adjust the bill. What is the result of running this program?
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

- id: daily-underscore-is-only-a-request
  lessonId: properties
  category: concept
  stem: A setter refuses a negative `balance`, and stores good values in `_balance`. What does `account._balance = -5` do outside the class?
  optionFormat: text
  options:
    - It fails, as the name is private
    - It stores -5, and the setter never runs
    - It runs the setter, which refuses
    - It is ignored without any error
  correctIndex: 1
  explanation: The property guards only the name `balance`. A leading underscore asks other programmers to leave an attribute alone, but Python does not make it private.

- id: daily-attribute-and-parameter-names-differ
  lessonId: init-and-attributes
  category: syntax
  stem: Which expression makes this program print `4`?
  code: |
    class Tent:
        def __init__(self, people):
            self.berths = people


    print(____)
  optionFormat: code
  options:
    - Tent(berths=4).berths
    - Tent(berths=4).people
    - Tent(people=4).berths
    - Tent(people=4).people
  correctIndex: 2
  explanation: A keyword argument names a parameter of `__init__`, while the dot reads an attribute. The two often share a spelling, but here the call knows nothing of `berths`.
  proof:
    kind: completion
    expectedOutput: '4'

- id: daily-initialiser-reads-too-early
  lessonId: init-and-attributes
  category: logic
  stem: What is the result of running this program?
  code: |
    class Pool:
        def __init__(self, metres):
            self.lap = self.get_lap()
            self.metres = metres

        def get_lap(self):
            return self.metres * 2


    print(Pool(25).lap)
  optionFormat: code
  options:
    - '50'
    - 'None'
    - AttributeError
    - '0'
  correctIndex: 2
  explanation: An instance starts empty and gains its attributes one line at a time. `get_lap` asks for `self.metres` before it has been stored. Swap the two assignments and you get 50.
  proof: { kind: output }

- id: daily-stored-method-remembers-instance
  lessonId: methods-and-self
  category: concept
  stem: The method is stored now and called later. What is the result of running this program?
  code: |
    class Bell:
        def __init__(self, sound):
            self.sound = sound

        def play_sound(self):
            print(self.sound)


    bell = Bell("ding")
    press_button = bell.play_sound
    bell = Bell("buzz")
    press_button()
  optionFormat: code
  options:
    - TypeError
    - ding
    - 'None'
    - buzz
  correctIndex: 1
  explanation: '`self` is the object that stood before the dot, and the stored method keeps hold of it. Moving the name `bell` to another object afterwards does not make the button buzz.'
  proof: { kind: output }

- id: daily-class-method-called-on-instance
  lessonId: class-attributes
  category: logic
  stem: The class method is called through one clock. What is the result of running this program?
  code: |
    class Clock:
        zone = "GMT"

        @classmethod
        def set_zone(cls, zone):
            cls.zone = zone


    hall = Clock()
    oven = Clock()
    hall.set_zone("BST")
    print(hall.zone, oven.zone)
  optionFormat: code
  options:
    - BST BST
    - BST GMT
    - TypeError
    - GMT GMT
  correctIndex: 0
  explanation: A class method receives the class, even when an instance stands before the dot. So the shared attribute changes, and the oven does not stay on GMT.
  proof: { kind: output }

- id: daily-getter-reads-the-stored-name
  lessonId: properties
  category: syntax
  stem: Which expression makes this program print `2.5`?
  code: |
    class Parcel:
        def __init__(self, grams):
            self.grams = grams

        @property
        def kilos(self):
            return self.grams / 1000


    print(____)
  optionFormat: code
  options:
    - Parcel(2500).kilos()
    - Parcel.kilos(2500)
    - Parcel(2500).kilos
    - Parcel().kilos(2500)
  correctIndex: 2
  explanation: Reading a property on an instance is enough to run its getter. Parentheses after `kilos` would try to call the result, and 2.5 is not a function.
  proof:
    kind: completion
    expectedOutput: '2.5'

- id: daily-class-keeps-list-of-instances
  lessonId: class-attributes
  category: problem-solving
  stem: The class should keep a register of every hen. Which line makes this print `Dot`?
  code: |
    class Hen:
        flock = []

        def __init__(self, name):
            self.name = name
            ____


    Hen("Dot")
    Hen("Peg")
    print(Hen.flock[0].name)
  optionFormat: code
  options:
    - Hen.flock.append(self)
    - self.flock = [self]
    - Hen.flock.append(name)
    - self.flock = [name]
  correctIndex: 0
  explanation: Here one shared list is just what you want, and `self` is the hen to put in it. Appending `name` would store only a string, which has no `name` attribute.
  proof:
    kind: completion
    expectedOutput: Dot

- id: daily-property-builds-a-fresh-list
  lessonId: properties
  category: logic
  stem: You try to add a tag. What is the value of `post.tags` afterwards, or which error stops the program?
  code: |
    class Post:
        def __init__(self, text):
            self.text = text

        @property
        def tags(self):
            return self.text.split()


    post = Post("sea")
    post.tags.append("sun")
  optionFormat: code
  options:
    - AttributeError
    - "['sea', 'sun']"
    - "['sun']"
    - "['sea']"
  correctIndex: 3
  explanation: The getter builds a new list on every read, so `sun` goes into one that is then thrown away. There is no error, because nothing is assigned to the property.
  proof:
    kind: value
    expression: post.tags
