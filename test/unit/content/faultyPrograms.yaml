# Model-written beginner programs, each ending in an exception, in course order.
# They were written without sight of the error hints; do not adapt them to the hints.
- id: unquoted-text
  code: |
    print(Good morning everyone)
- id: capitalised-print
  code: |
    Print("Welcome to my quiz")
- id: apostrophe-in-single-quotes
  code: |
    print('It's raining today')
- id: unclosed-nested-call
  code: |
    age = int(input("Age: ")
    print(age)
- id: stray-indent
  code: |
    city = "Leeds"
     print(city)
- id: space-in-variable-name
  code: |
    first name = "Amira"
    print(first name)
- id: reversed-assignment
  code: |
    price = 4
    count = 3
    price * count = total
- id: arithmetic-on-input
  code: |
    year = input("Birth year: ")
    print(2025 - year)
  stdin: '1999'
- id: decimal-input-to-int
  code: |
    height = int(input("Height in metres: "))
  stdin: '1.75'
- id: implied-multiplication
  code: |
    width = 3
    length = 5
    print(2(width + length))
- id: caret-as-power
  code: |
    height = 1.8
    print(70 / height ^ 2)
- id: missing-random-import
  code: |
    roll = random.randint(1, 6)
- id: currency-symbol-in-number
  code: |
    price = £4.50
    print(price)
- id: concatenated-float
  code: |
    total = 12.5
    print("You owe " + total + " pounds")
- id: string-item-assignment
  code: |
    name = "sam"
    name[0] = name[0].upper()
- id: float-middle-index
  code: |
    word = "level"
    print(word[len(word) / 2])
- id: float-format-on-string
  code: |
    price = input("Price: ")
    print(f"That is {price:.2f}")
  stdin: '3.5'
- id: uncalled-method-chain
  code: |
    answer = " Yes "
    print(answer.strip.lower())
- id: assignment-in-condition
  code: |
    colour = "red"
    if colour = "red":
        print("Stop")
- id: else-if
  code: |
    mark = 55
    if mark > 70:
        print("Merit")
    else if mark > 50:
        print("Pass")
- id: missing-comparison-operand
  code: |
    age = 15
    if age > 12 and < 20:
        print("Teenager")
- id: input-compared-with-number
  code: |
    guess = input("Guess: ")
    if guess < 7:
        print("Too low")
  stdin: '4'
- id: loop-over-length
  code: |
    word = "banana"
    for i in len(word):
        print(word[i])
- id: exhausted-input
  code: |
    password = ""
    while password != "open":
        password = input("Password: ")
  stdin: hello
- id: increment-operator
  code: |
    count = 0
    while count < 3:
        count++
- id: uninitialised-accumulator
  code: |
    for price in [3, 4, 5]:
        sum += price
    print(sum)
- id: neighbour-index-overrun
  code: |
    temps = [12, 15, 11]
    for i in range(len(temps)):
        print(temps[i + 1] - temps[i])
- id: reassigned-append-result
  code: |
    basket = []
    for item in ["tea", "milk"]:
        basket = basket.append(item)
- id: append-with-square-brackets
  code: |
    guests = ["Ola"]
    guests.append["Ben"]
- id: joined-integers
  code: |
    numbers = [4, 8, 15]
    print(", ".join(numbers))
- id: unpacked-single-word
  code: |
    first, last = input("Full name: ").split()
  stdin: Priya
- id: empty-braces-as-set
  code: |
    seen = {}
    seen.add("owl")
- id: count-without-default
  code: |
    counts = {}
    for word in "to be or not to be".split():
        counts[word] += 1
- id: dictionary-loop-without-items
  code: |
    ages = {"Maria": 31, "Tom": 28}
    for name, age in ages:
        print(name, age)
- id: deletion-during-iteration
  code: |
    stock = {"pens": 0, "pads": 4}
    for item in stock:
        if stock[item] == 0:
            del stock[item]
- id: print-instead-of-return
  code: |
    def add_tax(price):
        print(price * 1.2)

    print(round(add_tax(10), 2))
- id: global-counter-assignment
  code: |
    score = 0

    def add_point():
        score += 1

    add_point()
- id: missing-argument
  code: |
    def area(width, height):
        return width * height

    print(area([3, 4]))
- id: average-of-empty-list
  code: |
    def average(marks):
        return sum(marks) / len(marks)

    print(average([]))
- id: missing-base-case
  code: |
    def factorial(n):
        return n * factorial(n - 1)

    print(factorial(5))
- id: trailing-else-in-comprehension
  code: |
    changes = [3, -1, 2]
    print([n for n in changes if n > 0 else 0])
- id: length-of-filter
  code: |
    passes = filter(lambda m: m >= 50, [40, 65])
    print(len(passes))
- id: raised-string
  code: |
    age = -1
    if age < 0:
        raise "Age cannot be negative"
- id: read-after-with
  code: |
    with open("diary.txt", "w") as file:
        file.write("Monday")
    with open("diary.txt") as file:
        print("Opened")
    print(file.read())
- id: written-integer
  code: |
    with open("score.txt", "w") as file:
        file.write(120)
- id: json-loads-with-file
  code: |
    import json

    with open("user.json", "w") as file:
        json.dump({"name": "Kai"}, file)
    with open("user.json") as file:
        user = json.loads(file)
- id: datetime-module-as-class
  code: |
    import datetime

    print(datetime.now())
- id: method-without-self
  code: |
    class Dog:
        def bark():
            print("Woof")

    Dog().bark()
- id: missing-super-init
  code: |
    class Person:
        def __init__(self, name):
            self.name = name

    class Student(Person):
        def __init__(self, name, school):
            self.school = school

    print(Student("Lena", "Hillside").name)
- id: indexed-generator
  code: |
    def squares(limit):
        for n in range(limit):
            yield n * n

    print(squares(5)[2])
