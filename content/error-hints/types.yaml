# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: operator-on-none
  exceptionType: TypeError
  messagePattern: ^(?:unsupported operand type|can only concatenate|can't multiply sequence|'[<>]=?' not supported between).*['"]NoneType['"]
  hintTemplate: One of the values in this calculation or comparison is `None`, so print each to find which. It often comes from a function that prints its answer, or ends, without reaching a `return`. If the operator follows `print(...)`, move the whole calculation inside the parentheses.
  lessonId: parameters-and-return
  sampleCode: |
    def double(number):
        print(number * 2)

    total = double(4) + 1

- id: operator-on-function
  exceptionType: TypeError
  messagePattern: ^(?:unsupported operand type|can only concatenate|can't multiply sequence|'[<>]=?' not supported between).*['"](?:function|method|builtin_function_or_method)['"]
  hintTemplate: One of the values here is a function itself, not its result. Add parentheses after its name to call it. If you meant a variable with a name such as `sum` or `max`, give it another name and a starting value.
  lessonId: parameters-and-return
  sampleCode: |
    def get_price():
        return 4

    print(get_price + 1)

- id: coroutine-not-awaited
  exceptionType: TypeError
  messagePattern: ^(?:unsupported operand type|can only concatenate|'[<>]=?' not supported between).*['"]coroutine['"]|^'coroutine' object is not (?:subscriptable|iterable)
  hintTemplate: Calling an `async def` function gives a coroutine, not its result. Put `await` before the call, or pass it to `asyncio.run` if you are outside an `async def` function.
  lessonId: async-and-await
  sampleCode: |
    async def get_price():
        return 4

    print(get_price() + 1)

- id: string-plus-number
  exceptionType: TypeError
  messagePattern: ^can only concatenate str \(not "(int|float)"\)
  hintTemplate: '`+` cannot combine a string with a number. To join them as text, convert the number with `str(...)`. To add them up, convert the string with `$1(...)`, remembering that `input` always returns a string.'
  lessonId: converting-types
  sampleCode: |
    age = 30
    print("Age: " + age)

- id: string-plus-other-type
  exceptionType: TypeError
  messagePattern: ^can only concatenate str \(not "([^"]+)"\)
  hintTemplate: '`+` can join a string only to another string, and the second value has the type `$1`. Convert it with `str(...)`, or put it in an f-string.'
  lessonId: converting-types
  sampleCode: |
    basket = ["milk", "eggs"]
    print("Buy: " + basket)

- id: list-plus-item
  exceptionType: TypeError
  messagePattern: ^can only concatenate list \(not "([^"]+)"\)
  hintTemplate: '`+` can join a list only to another list, and the second value has the type `$1`. To add one item, use `append`. To do something to every item, loop over the list.'
  lessonId: changing-a-list
  sampleCode: |
    scores = [3, 5]
    scores = scores + 8

- id: tuple-plus-item
  exceptionType: TypeError
  messagePattern: ^can only concatenate tuple \(not "([^"]+)"\)
  hintTemplate: '`+` can join a tuple only to another tuple, and the second value has the type `$1`. A tuple of one item needs a comma, as in `(4,)`. If you did not mean to make a tuple, look for a stray comma, as in `1,000`.'
  lessonId: tuples
  sampleCode: |
    sizes = (1, 2) + (3)

- id: number-plus-string
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for \\+=?: '(int|float)' and 'str'"
  hintTemplate: A string cannot be added to a number, whether by `+` or by `sum`. To add them up, convert the string with `int` or `float`. To join them as text, convert the number with `str`.
  lessonId: converting-types
  sampleCode: |
    total = 10
    total += input("Tip? ")
  sampleStdin: |
    2

- id: caret-as-power
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for \\^=?: '(?:int|float)' and '(?:int|float)'"
  hintTemplate: In Python, `^` does not raise a number to a power. Use `**`, as in `radius ** 2`.
  lessonId: arithmetic
  sampleCode: |
    print(2.5 ^ 2)

- id: bitwise-operator-in-condition
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for ([&|]): '(?:str|int|float|bool)' and '(?:str|int|float|bool)'"
  hintTemplate: '`$1` does not work on these values, and it is applied before comparisons such as `==`. To combine conditions, use the words `and` and `or`.'
  lessonId: and-or-not
  sampleCode: |
    day = "Sat"
    print(day == "Sat" | day == "Sun")

- id: arithmetic-on-string
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for (-|//?|%|\\*\\*)(?:=| or pow\\(\\))?: (?:'str' and '(?:str|int|float)'|'(?:int|float)' and 'str')"
  hintTemplate: '`$1` needs numbers here, but at least one of the values is a string. Digits in quotation marks, and anything that `input` returns, are still text. If the string holds a number, convert it with `int` or `float` first.'
  lessonId: converting-types
  sampleCode: |
    year = input("Born in? ")
    print(2030 - year)
  sampleStdin: |
    1999

- id: set-or-dictionary-plus
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for \\+=?: '(set|dict)' and '\\1'"
  hintTemplate: Two values of the type `$1` cannot be added with `+`. Combine them with `|`, or use `update` to put the contents of one into the other.
  lessonId: set-operations
  sampleCode: |
    print({"tea"} + {"cake"})

- id: arithmetic-on-collection
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for [^:]+: (?:'(list|tuple|dict|set)' and '(?:int|float)'|'(?:int|float)' and '(list|tuple|dict|set)')"
  hintTemplate: This calculation mixes a number with a whole `$1$2`. Use one item from it, loop over its items, or reduce it to a number with `sum` or `len`. In nested data, you may need to go one level deeper.
  lessonId: looping-over-lists
  sampleCode: |
    scores = [3, 5, 8]
    print(scores / 3)

- id: date-plus-number
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for [+-]=?: 'datetime\\.(date|datetime|timedelta)' and '(?:int|float)'"
  hintTemplate: A plain number has no unit, so it cannot be added to or taken from a `$1`. Import `timedelta` from `datetime` and name the unit, as in `timedelta(days=7)`. To calculate with one part, use an attribute, such as a date's `year` or a duration's `days`.
  lessonId: dates-and-times
  sampleCode: |
    from datetime import date
    print(date(2027, 3, 1) + 7)

- id: unsupported-operands
  exceptionType: TypeError
  messagePattern: "^unsupported operand type\\(s\\) for ([^: ]+)[^:]*: '([^']+)' and '([^']+)'"
  hintTemplate: "`$1` does not work between the types `$2` and `$3`. Print both values, then convert one or pick out the part that you need. A class of your own supports an operator only if it defines the special method for it."
  lessonId: basic-types
  sampleCode: |
    print(["tea", "jam"] - ["tea"])

- id: sequence-times-non-integer
  exceptionType: TypeError
  messagePattern: ^can't multiply sequence by non-int of type '([^']+)'
  hintTemplate: One side of `*` is a string, list or tuple, which can be repeated only by a whole number, and the other has the type `$1`. For arithmetic, convert any text, such as an answer from `input`, with `int` or `float` first. To repeat it, make the count an `int`.
  lessonId: converting-types
  sampleCode: |
    price = input("Price? ")
    print(price * 1.2)
  sampleStdin: |
    10

- id: string-compared-with-number
  exceptionType: TypeError
  messagePattern: ^'[<>]=?' not supported between instances of (?:'str' and '(?:int|float)'|'(?:int|float)' and 'str')
  hintTemplate: Python cannot say whether a string is larger or smaller than a number. Convert the string with `int` or `float` before you compare or sort. Remember that `input` always returns a string.
  lessonId: comparisons-and-booleans
  sampleCode: |
    age = input("Age? ")
    print(age >= 18)
  sampleStdin: |
    20

- id: unorderable-values
  exceptionType: TypeError
  messagePattern: ^'[<>]=?' not supported between instances of '([^']+)' and '([^']+)'
  hintTemplate: Python cannot tell which is larger when one value has the type `$1` and the other `$2`. Compare the part that matters, such as one item, an attribute or the `len`. When sorting, or using `min` or `max`, choose that part with `key=`.
  lessonId: comparisons-and-booleans
  sampleCode: |
    scores = [3, 5, 8]
    print(scores > 4)

- id: unary-operator-on-string
  exceptionType: TypeError
  messagePattern: "^bad operand type for unary ([+-]): '([^']+)'"
  hintTemplate: A `$1` has nothing on its left, so Python reads it as the sign of a number, but what follows has the type `$2`. Look for a stray comma or operator before it, or for `=$1` where you meant `$1=`. If you did mean a sign, it needs a number, so convert any digits with `int` or `float`.
  lessonId: printing-output
  sampleCode: |
    name = "Ada"
    print("Hello", + name)

- id: remainder-of-string
  exceptionType: TypeError
  messagePattern: ^not all arguments converted during string formatting
  hintTemplate: The value on the left of `%` is a string, so Python tried to fill in placeholders in it. For a remainder, convert it with `int` first. To put values into text, use an f-string.
  lessonId: division-and-remainders
  sampleCode: |
    number = input("Number? ")
    print(number % 2)
  sampleStdin: |
    7

- id: number-function-on-string
  exceptionType: TypeError
  messagePattern: "^(?:must be real number, not str$|'str' object cannot be interpreted as an integer or float|type str doesn't define __round__|bad operand type for abs\\(\\): 'str'|%\\w format: a real number is required, not str$)"
  hintTemplate: A number is needed here, but the value is a string, even if it looks like a number. Convert it with `float` or `int` first.
  lessonId: converting-types
  sampleCode: |
    print(round("4.56", 1))

- id: uncalled-function-as-collection
  exceptionType: TypeError
  messagePattern: ^(?:object of type |argument of type |cannot unpack non-iterable )?'?(?:function|method|builtin_function_or_method)'? (?:object is not iterable|has no len|is not a container|object$)
  hintTemplate: A function or method is used here where its result is needed. Add parentheses to call it, as in `prices.items()` or `text.split()`.
  lessonId: defining-functions
  sampleCode: |
    prices = {"tea": 2}
    for name, price in prices.items:
        print(name, price)

- id: type-as-collection
  exceptionType: TypeError
  messagePattern: ^'type' object (?:is not iterable|does not support item)|^object of type 'type' has no len
  hintTemplate: A type, such as `list` or a class, is used here where a value is needed. Use the name of your own variable. To make a new value, call the type with parentheses, as in `basket = list()`.
  lessonId: creating-lists
  sampleCode: |
    basket = list
    print(len(basket))

- id: none-as-collection
  exceptionType: TypeError
  messagePattern: ^(?:object of type |argument of type |cannot unpack non-iterable )?'?NoneType'? (?:object is not (?:iterable|subscriptable)|object does not support item|has no len|is not a container|object$)
  hintTemplate: This line needs a collection such as a list, but the value is `None`. A function gives `None` when it ends without `return`, and so does `get` for a missing key. `sort`, `append` and `shuffle` return `None` too, so call them without assigning the result.
  lessonId: parameters-and-return
  sampleCode: |
    scores = [8, 3, 5].sort()
    print(scores[0])

- id: number-not-callable
  exceptionType: TypeError
  messagePattern: ^'(int|float)' object is not callable
  hintTemplate: Python was asked to call a number as if it were a function. To multiply, write the `*`, as in `2 * (3 + 4)`. Otherwise look for parentheses that should not be there, or a variable that has taken a function's name, such as `sum` or `max`.
  lessonId: arithmetic
  sampleCode: |
    print(2(3 + 4))

- id: string-not-callable
  exceptionType: TypeError
  messagePattern: ^'str' object is not callable
  hintTemplate: Python was asked to call a string as if it were a function. Check whether a variable or attribute has taken the name of a function, as in `print = "Hi"`. Otherwise look for spare parentheses, a missing comma or `+` before them, or a string where a function belongs, such as after `key=`.
  lessonId: naming-and-reassigning
  sampleCode: |
    print = "Hello"
    print("Goodbye")

- id: collection-not-callable
  exceptionType: TypeError
  messagePattern: ^'(list|dict|tuple)' object is not callable
  hintTemplate: Python was asked to call a `$1` as if it were a function. To get an item from it, use square brackets, not round ones. Otherwise look for a missing comma, or a variable that has taken the name of a function, such as `$1`.
  lessonId: creating-lists
  sampleCode: |
    days = ["Mon", "Tue"]
    print(days(0))

- id: module-not-callable
  exceptionType: TypeError
  messagePattern: ^'module' object is not callable
  hintTemplate: A module cannot be called, but the functions inside it can. Add a dot and the name of the one that you want, as in `random.randint(1, 6)`.
  lessonId: imports-and-modules
  sampleCode: |
    import random
    print(random(1, 6))

- id: none-not-callable
  exceptionType: TypeError
  messagePattern: ^'NoneType' object is not callable
  hintTemplate: The program tried to call a value that is `None`. To store or pass a function, write its name without parentheses, or you get its result. If it comes from a decorator or another function, check that this returns the inner function.
  lessonId: functions-as-values
  sampleCode: |
    def greet():
        print("Hello")

    action = greet()
    action()

- id: object-not-callable
  exceptionType: TypeError
  messagePattern: ^'([^']+)' object is not callable
  hintTemplate: Python was asked to call a value of the type `$1`, which is not a function. Remove the parentheses if you want the value itself. Otherwise check whether a variable or attribute has taken the name of the function that you meant.
  lessonId: functions-as-values
  sampleCode: |
    is_open = True
    print(is_open())

- id: function-not-subscriptable
  exceptionType: TypeError
  messagePattern: ^'(?:function|method|builtin_function_or_method)' object is not subscriptable
  hintTemplate: A function or method is followed by square brackets, but calling it takes round ones, as in `len(word)`. To index its result, call it first, as in `text.split()[0]`.
  lessonId: defining-functions
  sampleCode: |
    basket = []
    basket.append["milk"]

- id: number-not-subscriptable
  exceptionType: TypeError
  messagePattern: ^'(int|float|bool)' object (?:is not subscriptable|does not support item assignment)
  hintTemplate: Square brackets pick an item from a collection, but this is a single value of the type `$1`. Check where it was assigned, and that you have not used one index too many. To read a digit of a number, convert it with `str` first.
  lessonId: string-indexing
  sampleCode: |
    year = 2024
    print(year[0])

- id: set-not-subscriptable
  exceptionType: TypeError
  messagePattern: ^'set' object (?:is not subscriptable|does not support item assignment)
  hintTemplate: 'A set has no positions or keys, so square brackets and `random.choice` do not work on it. Loop over it, test it with `in`, or make a list from it with `sorted`. If you meant a dictionary, it needs colons, as in `{"tea": 2}`.'
  lessonId: sets
  sampleCode: |
    guests = {"Ada", "Sam"}
    print(guests[0])

- id: iterator-as-list
  exceptionType: TypeError
  messagePattern: ^(?:object of type )?'(dict_keys|dict_values|dict_items|map|filter|zip|enumerate|generator|reversed|list_iterator|list_reverseiterator|_csv\.reader|DictReader)' (?:object is not subscriptable|has no len)
  hintTemplate: This `$1` object supplies its items one at a time, and is not a list. Loop over it, or turn it into a list first with `list(...)`.
  lessonId: map-filter-any-all
  sampleCode: |
    prices = {"tea": 2, "cake": 3}
    print(prices.keys()[0])

- id: file-as-list
  exceptionType: TypeError
  messagePattern: ^(?:object of type )?'_io\.TextIOWrapper' (?:object is not subscriptable|has no len)
  hintTemplate: This value is an open file, which has no indexes and no length. Get its text with `read()`, or a list of its lines with `readlines()`, and use that.
  lessonId: writing-and-reading-files
  sampleCode: |
    with open("notes.txt", "w") as file:
        file.write("Buy milk")
    with open("notes.txt") as file:
        print(file[0])

- id: type-not-subscriptable
  exceptionType: TypeError
  messagePattern: ^type '([^']+)' is not subscriptable
  hintTemplate: '`$1` is a type, and square brackets do not work on it. To make a value of that type, call it with parentheses: `$1(...)`.'
  lessonId: classes-and-instances
  sampleCode: |
    for number in range[3]:
        print(number)

- id: object-not-subscriptable
  exceptionType: TypeError
  messagePattern: ^'([^']+)' object is not subscriptable
  hintTemplate: Square brackets do not work on a value of the type `$1`. To reach one of its attributes, use a dot, as in `pet.name`. If you expected a list or a dictionary, check where the value came from.
  lessonId: init-and-attributes
  sampleCode: |
    class Dog:
        name = "Rex"

    print(Dog()["name"])

- id: string-item-assignment
  exceptionType: TypeError
  messagePattern: "^'str' object does(?: not|n't) support item"
  hintTemplate: The characters of a string cannot be changed in place. Build a new string with slices or `replace`, as in `word = "T" + word[1:]`, or work on `list(word)` and join it afterwards.
  lessonId: string-indexing
  sampleCode: |
    word = "tea"
    word[0] = "s"

- id: tuple-item-assignment
  exceptionType: TypeError
  messagePattern: "^'tuple' object does(?: not|n't) support item"
  hintTemplate: The items of a tuple cannot be replaced or removed. Make a new tuple, or use a list, written with square brackets, for values that need to change.
  lessonId: tuples
  sampleCode: |
    point = (3, 4)
    point[0] = 5

- id: unsupported-item-assignment
  exceptionType: TypeError
  messagePattern: ^'([^']+)' object does not support item assignment
  hintTemplate: A value of the type `$1` cannot be changed with square brackets. If it is a series of items, make a list from it with `list(...)` first. To set an attribute of an object, use a dot.
  lessonId: changing-a-list
  sampleCode: |
    seats = range(5)
    seats[0] = 9

- id: float-index
  exceptionType: TypeError
  messagePattern: "^(list|tuple|string) indices must be integers(?: or slices)?, not '?float"
  hintTemplate: An index into a $1 must be a whole number, but this one is a float. Dividing with `/` gives a float even when the answer is whole. Use `//`, or convert the index with `int`.
  lessonId: division-and-remainders
  sampleCode: |
    days = ["Mon", "Tue", "Wed"]
    print(days[len(days) / 2])

- id: tuple-index
  exceptionType: TypeError
  messagePattern: "^(list|tuple|string) indices must be integers(?: or slices)?, not '?tuple"
  hintTemplate: The square brackets after this $1 hold several values, where one index belongs. A slice uses a colon, as in `[1:3]`, and nested lists take one index at a time, as in `[1][2]`. If you are writing a list of lists, check for a missing comma between them.
  lessonId: slicing
  sampleCode: |
    print("teapot"[0, 3])

- id: string-index-into-list
  exceptionType: TypeError
  messagePattern: ^(list|tuple) indices must be integers or slices, not str$
  hintTemplate: This value is a $1, so its index must be a whole number, not a string. If it holds dictionaries, pick one first, as in `people[0]["name"]`, and if the index came from `input`, convert it with `int`. In `for item in items`, `item` is already the value and needs no look-up.
  lessonId: nested-data
  sampleCode: |
    people = [{"name": "Ada"}]
    print(people["name"])

- id: string-index-into-string
  exceptionType: TypeError
  messagePattern: ^string indices must be integers, not 'str'
  hintTemplate: The value before the square brackets is a string, so its index must be a whole number, not more text. If the index came from `input`, convert it with `int`, and if you expected a dictionary, print the value to check. A loop over a dictionary gives its keys, and a loop over a string gives characters, not positions.
  lessonId: string-indexing
  sampleCode: |
    person = {"name": "Ada"}
    for entry in person:
        print(entry["name"])

- id: invalid-index-type
  exceptionType: TypeError
  messagePattern: "^(list|tuple|string) indices must be integers(?: or slices)?, not '?([^']+)"
  hintTemplate: An index into a $1 must be a whole number, but this one has the type `$2`. Print it to see what it is. In `for item in items`, `item` is already the value, not its position.
  lessonId: looping-over-lists
  sampleCode: |
    grid = [[1, 2], [3, 4]]
    for row in grid:
        print(grid[row])

- id: invalid-slice-index
  exceptionType: TypeError
  messagePattern: ^slice indices must be integers
  hintTemplate: A start or end position here is not a whole number. If you divided to get it, use `//` in place of `/`, and if it is text, convert it with `int`. Methods such as `find` and `startswith` take their second argument as a position too.
  lessonId: slicing
  sampleCode: |
    word = "teapot"
    print(word[:len(word) / 2])

- id: float-as-integer
  exceptionType: TypeError
  messagePattern: ^'float' object cannot be interpreted as an integer
  hintTemplate: A whole number is needed here, but the value is a float. Dividing with `/` gives a float even when the answer is whole. Use `//`, or convert the value with `int` or `round`.
  lessonId: division-and-remainders
  sampleCode: |
    for step in range(10 / 2):
        print(step)

- id: string-as-integer
  exceptionType: TypeError
  messagePattern: ^'str' object cannot be interpreted as an integer$
  hintTemplate: "A whole number, such as a count or a position, is needed here, but the value is a string. If it holds digits, perhaps from `input`, convert it with `int`. Otherwise check what the call expects: `range` and a list's `pop`, for example, take numbers."
  lessonId: converting-types
  sampleCode: |
    count = input("How many? ")
    for step in range(count):
        print(step)
  sampleStdin: |
    3

- id: collection-as-integer
  exceptionType: TypeError
  messagePattern: ^'(list|tuple|dict|set)' object cannot be interpreted as an integer
  hintTemplate: One whole number is needed here, but the value is a `$1`. Use `len(...)` if you mean its size. To go through its items you do not need `range`, so write `for item in items:`.
  lessonId: looping-over-lists
  sampleCode: |
    days = ["Mon", "Tue"]
    for day in range(days):
        print(day)

- id: collection-converted-to-number
  exceptionType: TypeError
  messagePattern: ^(int|float)\(\) argument must be .*, not '(list|tuple|set|dict)'
  hintTemplate: '`$1` converts one value at a time, but was given a whole `$2`. Pick out one item, or convert each in a loop, as in `[$1(item) for item in items]`.'
  lessonId: looping-over-lists
  sampleCode: |
    numbers = int("3 4".split())

- id: function-converted-to-number
  exceptionType: TypeError
  messagePattern: ^(int|float)\(\) argument must be .*, not '(?:function|method|builtin_function_or_method)'
  hintTemplate: '`$1` was given a function itself, not its result. Add parentheses to call the function, as in `$1(input())`.'
  lessonId: asking-for-input
  sampleCode: |
    age = int(input)

- id: non-number-argument
  exceptionType: TypeError
  messagePattern: ^(?:(?:int|float)\(\) argument must be .*, not '([^']+)'|must be real number, not (\S+)|type (\S+) doesn't define __round__|'([^']+)' object cannot be interpreted as an integer)
  hintTemplate: A number is needed here, but the value has the type `$1$2$3$4`. Print it, and check where it came from. If it shows as `None`, look for a missing `return`, or a `print` used as if it gave back a value.
  lessonId: converting-types
  sampleCode: |
    age = int(print("Age? "))

- id: number-not-iterable
  exceptionType: TypeError
  messagePattern: ^'(?:int|float)' object is not iterable
  hintTemplate: This line needs a collection to go through, but was given a single number. To repeat something, use `range` with a whole number, as in `for step in range(5):`. Functions such as `sum`, `max` and `list` need a collection too, and so does `+=` on a list.
  lessonId: for-and-range
  sampleCode: |
    for step in 5:
        print(step)

- id: object-not-iterable
  exceptionType: TypeError
  messagePattern: ^'([^']+)' object is not (?:iterable|reversible)
  hintTemplate: This line needs items to go through, and a value of the type `$1` cannot supply them that way. Print the value to check it. You may want a list stored inside it, or the result of calling it.
  lessonId: iterators
  sampleCode: |
    class Basket:
        items = ["milk"]

    for item in Basket():
        print(item)

- id: unpacking-single-value
  exceptionType: TypeError
  messagePattern: ^cannot unpack non-iterable (\S+) object
  hintTemplate: There are several names to fill, but only one value, of the type `$1`. Give one value for each name, as in `x, y = 0, 0`. In a `for` loop, use `enumerate` to get an index with each item.
  lessonId: unpacking
  sampleCode: |
    wins, losses = 0

- id: value-without-length
  exceptionType: TypeError
  messagePattern: ^object of type '([^']+)' has no len
  hintTemplate: This line needs the length of a string or a collection, but a value of the type `$1` has none. Check what you pass between the parentheses. To count the digits of a number, convert it with `str` first.
  lessonId: creating-strings
  sampleCode: |
    print(len(2024))

- id: membership-in-non-collection
  exceptionType: TypeError
  messagePattern: ^argument of type '([^']+)' is not a container
  hintTemplate: The right side of `in` must be a string or a collection, but this value has the type `$1`. To compare two single values, use `==`. To look for a digit in a number, convert both with `str`.
  lessonId: searching-and-replacing
  sampleCode: |
    print(2 in 2024)

- id: non-string-in-string
  exceptionType: TypeError
  messagePattern: ^'in <string>' requires string as left operand, not (\S+)
  hintTemplate: Only a string can be searched for inside a string, and the left side of `in` has the type `$1`. Convert a number with `str`, and test the items of a collection one at a time.
  lessonId: searching-and-replacing
  sampleCode: |
    print(7 in "Room 7")

- id: join-non-string-item
  exceptionType: TypeError
  messagePattern: '^sequence item (\d+): expected str instance, (\S+) found'
  hintTemplate: '`join` works only on strings, and the item at index $1 has the type `$2`. Convert the items first, as in `", ".join(map(str, items))`.'
  lessonId: sort-split-and-join
  sampleCode: |
    print(", ".join([1, 2, 3]))

- id: join-non-collection
  exceptionType: TypeError
  messagePattern: ^can only join an iterable
  hintTemplate: '`join` needs a collection of strings, such as a list. Print what you pass to it. If that is `None`, it may be the result of `sort` or `reverse`, which change a list without returning it.'
  lessonId: sort-split-and-join
  sampleCode: |
    names = ["Sam", "Ada"]
    print(", ".join(names.sort()))

- id: write-non-string
  exceptionType: TypeError
  messagePattern: ^write\(\) argument must be str, not (\S+)
  hintTemplate: A text file accepts only strings, and this value has the type `$1`. Turn it into text first, for example with `str(...)` or an f-string.
  lessonId: writing-and-reading-files
  sampleCode: |
    with open("score.txt", "w") as file:
        file.write(42)

- id: non-string-argument
  exceptionType: TypeError
  messagePattern: '^(?!str\()(\w+)(?:\(\) argument(?: \S+)?| first arg) must be str(?: or a tuple of str)?, not (\S+)'
  hintTemplate: '`$1` needs a string here, but was given a value of the type `$2`. Put quotation marks around fixed text, or convert a number with `str`.'
  lessonId: searching-and-replacing
  sampleCode: |
    print("Room 7".replace(7, 8))

- id: str-of-several-values
  exceptionType: TypeError
  messagePattern: "^str\\(\\) argument '\\w+' must be str|^decoding (?:str is not supported|to str: need a bytes-like)"
  hintTemplate: '`str` converts one value at a time, but was given more. Close its parentheses straight after the first value, or combine them all in an f-string.'
  lessonId: converting-types
  sampleCode: |
    label = str(12, "kg")

- id: regex-on-non-string
  exceptionType: TypeError
  messagePattern: ^expected string or bytes-like object, got '([^']+)'
  hintTemplate: A regular expression searches text, but was given a value of the type `$1`. Convert a number with `str`, search a list one item at a time, or `read` a file first.
  lessonId: regular-expressions
  sampleCode: |
    import re
    print(re.findall(r"\d", 2024))

- id: unsupported-format-spec
  exceptionType: TypeError
  messagePattern: ^unsupported format string passed to (\S+)\.__format__
  hintTemplate: A value of the type `$1` cannot take the format after the colon. If you expected a number, print the value and check where it came from. To pad it as text, convert it with `str` first.
  lessonId: f-strings
  sampleCode: |
    prices = [2.5, 3]
    print(f"{prices:.2f}")

- id: csv-writer-without-file
  exceptionType: TypeError
  messagePattern: ^argument 1 must have a "write" method
  hintTemplate: A CSV writer needs an open file, not the name of one. Open the file with the mode `"w"`, and pass the object that `open` returns.
  lessonId: csv-files
  sampleCode: |
    import csv
    writer = csv.writer("scores.csv")

- id: unhashable-instance
  exceptionType: TypeError
  messagePattern: "^cannot use '[^']+' as a (?:dict key|set element) \\(unhashable type: '(?!Counter')([A-Z]\\w*)'"
  hintTemplate: A `$1` object cannot go in a set or be a dictionary key, because it has no hash. For a dataclass, write `@dataclass(frozen=True)`. Any other class that defines `__eq__` needs `__hash__` too.
  lessonId: dataclasses-and-enums
  sampleCode: |
    from dataclasses import dataclass

    @dataclass
    class Seat:
        number: int

    booked = {Seat(4)}

- id: unhashable-dictionary-key
  exceptionType: TypeError
  messagePattern: "^cannot use '[^']+' as a dict key \\(unhashable type: '([^']+)'"
  hintTemplate: A dictionary key cannot be, or contain, a value of the type `$1`, because such a value can change. Use a string, a number or a tuple of them, and look up several keys one at a time. If this line calls `asyncio.gather`, unpack the collection with a star, as in `gather(*jobs)`.
  lessonId: keys-and-values
  sampleCode: |
    seats = {[1, 2]: "Ada"}

- id: unhashable-set-item
  exceptionType: TypeError
  messagePattern: "^cannot use '[^']+' as a set element \\(unhashable type: '([^']+)'"
  hintTemplate: A set cannot hold a value of the type `$1`, because such a value can change. Use strings, numbers or tuples of them. To put each item of a collection in a set, use `set(items)` or `update`.
  lessonId: sets
  sampleCode: |
    guests = set()
    guests.add(["Ada", "Sam"])

- id: unhashable-value
  exceptionType: TypeError
  messagePattern: "^unhashable type: '([^']+)'"
  hintTemplate: This needs a value that cannot change, as dictionary keys and the arguments of a cached function do, but it met the type `$1`. Use a string, a number or a tuple of them.
  lessonId: tuples
  sampleCode: |
    from functools import cache

    @cache
    def get_total(prices):
        return sum(prices)

    get_total([2, 3])

- id: random-takes-no-arguments
  exceptionType: TypeError
  messagePattern: ^Random\.random\(\) takes no arguments
  hintTemplate: '`random.random` takes no arguments, and gives a float from 0 up to 1. For a whole number between two limits, use `random.randint(1, 6)`.'
  lessonId: maths-and-random-numbers
  sampleCode: |
    import random
    print(random.random(1, 6))

- id: choice-with-separate-values
  exceptionType: TypeError
  messagePattern: ^Random\.(choice|shuffle)\(\) takes 2 positional
  hintTemplate: '`random.$1` takes one collection, not separate values. Put them in a list, as in `random.$1(["heads", "tails"])`.'
  lessonId: maths-and-random-numbers
  sampleCode: |
    import random
    print(random.choice("heads", "tails"))

- id: randint-missing-limit
  exceptionType: TypeError
  messagePattern: ^Random\.randint\(\) missing
  hintTemplate: '`random.randint` needs two arguments: the lowest number that it may pick and the highest. For a dice roll, write `random.randint(1, 6)`.'
  lessonId: maths-and-random-numbers
  sampleCode: |
    import random
    print(random.randint(6))

- id: method-without-self
  exceptionType: TypeError
  messagePattern: ^(?:\S+\.)?[^\s.<>]+\.([^\s.<>(]+)\(\) takes 0 positional arguments but
  hintTemplate: '`$1` has no parameters, but was given at least one argument. When you call a method on an object, Python passes that object too, so its `def` line needs `self` first. Follow that with a parameter for each value that you pass.'
  lessonId: methods-and-self
  sampleCode: |
    class Dog:
        def bark():
            print("Woof")

    Dog().bark()

- id: too-many-method-arguments
  exceptionType: TypeError
  messagePattern: ^(?:\S+\.)?([^\s.<>]+\.[^\s.<>(]+)\(\) takes ((?:from \d+ to )?\d+) positional arguments? but (\d+)
  hintTemplate: "`$1` received $3 arguments, but takes $2. Python passes the object itself as the first one, so do not pass `self` again, even after `super()`. If the method is yours, check that its `def` line starts with `self` and then has a parameter for each value that you pass."
  lessonId: methods-and-self
  sampleCode: |
    class Dog:
        def __init__(name):
            print(name)

    Dog("Rex")

- id: too-many-arguments
  exceptionType: TypeError
  messagePattern: ^(?:\S+\.)?([^\s.(]+)\(\) takes ((?:from \d+ to )?\d+) positional arguments? but (\d+)
  hintTemplate: '`$1` was given more arguments than it has parameters for: it takes $2 and received $3. Remove the extra values from the call, or add parameters where the function is defined.'
  lessonId: parameters-and-return
  sampleCode: |
    def greet():
        print("Hello")

    greet("Ada")

- id: method-called-on-class
  exceptionType: TypeError
  messagePattern: "^(?:\\S+\\.)?([^\\s.]+)\\.([^\\s.(]+)\\(\\) missing \\d+ required positional arguments?: 'self'"
  hintTemplate: '`$2` was called on the class `$1` itself, so there is no object to be `self`. Create an instance with parentheses, as in `$1(...)`, and call the method on that.'
  lessonId: methods-and-self
  sampleCode: |
    class Dog:
        def bark(self):
            print("Woof")

    pet = Dog
    pet.bark()

- id: missing-constructor-argument
  exceptionType: TypeError
  messagePattern: '^(?:\S+\.)?([^\s.]+)\.__init__\(\) missing \d+ required positional arguments?: (.+)'
  hintTemplate: The `__init__` method of `$1` received no value for $2. Pass one for each parameter after `self`, both when you create an object and in any call to `super().__init__`.
  lessonId: init-and-attributes
  sampleCode: |
    class Dog:
        def __init__(self, name):
            self.name = name

    pet = Dog()

- id: missing-method-argument
  exceptionType: TypeError
  messagePattern: '^(?:\S+\.)?[^\s.<>]+\.([^\s.<>(]+)\(\) missing \d+ required positional arguments?: (.+)'
  hintTemplate: The method `$1` received no value for $2. Pass one for each parameter after `self`. If you already do, check that you call it on an instance, not on the class itself.
  lessonId: methods-and-self
  sampleCode: |
    class Dog:
        def eat_food(self, food):
            print("Eats", food)

    Dog().eat_food()

- id: missing-argument
  exceptionType: TypeError
  messagePattern: "^(?:\\S+\\.)?([^\\s.(]+)\\(\\) missing \\d+ required positional arguments?: (.+)"
  hintTemplate: "`$1` was called with no value for $2. Pass one argument for each parameter, separated by commas, or give the parameter a default where the function is defined. To hand over the function itself, such as after `key=`, leave out its parentheses."
  lessonId: parameters-and-return
  sampleCode: |
    def greet(name):
        print("Hello", name)

    greet()

- id: missing-keyword-only-argument
  exceptionType: TypeError
  messagePattern: "^(?:\\S+\\.)?([^\\s.(]+)\\(\\) missing \\d+ required keyword-only arguments?: '([^']+)'"
  hintTemplate: '`$1` received no value for `$2`. A parameter that comes after `*` or `*args` must be passed by name, so add `$2=...` to the call.'
  lessonId: args-and-kwargs
  sampleCode: |
    def order(*dishes, table):
        print(dishes, table)

    order("soup", 4)

- id: unknown-keyword-argument
  exceptionType: TypeError
  messagePattern: ^(\S+)\(\) got an unexpected keyword argument '([^']+)'
  hintTemplate: "`$1` has no parameter called `$2`. A name before `=` in a call must match one of the function's parameters exactly. Check its spelling, or pass the value without a name."
  lessonId: default-and-keyword-arguments
  sampleCode: |
    print("Hello", ends="!")

- id: argument-given-twice
  exceptionType: TypeError
  messagePattern: ^(\S+)\(\) got multiple values for argument '([^']+)'
  hintTemplate: '`$1` received `$2` twice: once by position and once by name. Values without names fill the parameters from the left, so compare the call with the `def` line. In a method, the first parameter must be `self`.'
  lessonId: default-and-keyword-arguments
  sampleCode: |
    def order(drink, size):
        print(size, drink)

    order("large", drink="tea")

- id: keyword-arguments-not-accepted
  exceptionType: TypeError
  messagePattern: ^(\S+)\(\) takes no keyword arguments
  hintTemplate: '`$1` does not accept arguments by name. Remove the names and the `=` signs from the call, and pass the values in order.'
  lessonId: default-and-keyword-arguments
  sampleCode: |
    numbers = range(1, 10, step=2)

- id: sort-option-without-name
  exceptionType: TypeError
  messagePattern: ^(?:sort\(\) takes no positional arguments|sorted expected 1 argument, got [1-9])
  hintTemplate: The options for sorting must be passed by name, as in `reverse=True` or `key=len`. Apart from those, `sorted` takes one collection, and a list's `sort` method takes nothing.
  lessonId: sort-split-and-join
  sampleCode: |
    names = ["Sam", "Ada"]
    names.sort(len)

- id: too-many-input-arguments
  exceptionType: TypeError
  messagePattern: ^input expected at most 1 argument, got (\d+)
  hintTemplate: '`input` takes a single prompt, but was given $1 values. Unlike `print`, it does not join values that are separated by commas. Make them one string, with `+` or an f-string.'
  lessonId: asking-for-input
  sampleCode: |
    name = "Ada"
    age = input("Age of", name)

- id: super-without-brackets
  exceptionType: TypeError
  messagePattern: ^descriptor '(\w+)' (?:requires a|of) 'super' object
  hintTemplate: '`super` must be called before you can reach the parent class through it. Add its parentheses, as in `super().$1(...)`.'
  lessonId: overriding-and-super
  sampleCode: |
    class Dog:
        def __init__(self):
            super.__init__()

    Dog()

- id: parent-without-init
  exceptionType: TypeError
  messagePattern: ^object\.__init__\(\) takes exactly one argument
  hintTemplate: Arguments were passed up to a parent's `__init__`, but no parent class has one that accepts them. Check that the `class` line names the parent, as in `class Dog(Pet):`, and that the parent spells `__init__` correctly.
  lessonId: overriding-and-super
  sampleCode: |
    class Dog:
        def __init__(self, name):
            super().__init__(name)

    Dog("Rex")

- id: class-without-init
  exceptionType: TypeError
  messagePattern: ^(\S+)\(\) takes no arguments$
  hintTemplate: '`$1` was given arguments, but has no `__init__` method to receive them. Check that the method is indented inside the class and spelt exactly, with two underscores on each side.'
  lessonId: init-and-attributes
  sampleCode: |
    class Dog:
        def _init_(self, name):
            self.name = name

    Dog("Rex")

- id: builtin-takes-no-arguments
  exceptionType: TypeError
  messagePattern: ^(?:\S+\.)?(\w+)\(\) takes no arguments \(\d+ given
  hintTemplate: '`$1` does not take any arguments. Leave its parentheses empty: `$1()`.'
  lessonId: string-methods
  sampleCode: |
    print("tea".upper(0))

- id: builtin-called-without-argument
  exceptionType: TypeError
  messagePattern: ^(?:\S+\.)?(\w+)\(\) takes exactly one argument \(0 given
  hintTemplate: "`$1` needs one value between its parentheses, but was given none. Add the value. If you meant to hand over the function itself, such as after `key=`, leave out the parentheses."
  lessonId: parameters-and-return
  sampleCode: |
    print(sorted(["pear", "fig"], key=len()))

- id: builtin-takes-one-argument
  exceptionType: TypeError
  messagePattern: ^(?:\S+\.)?(\w+)\(\) takes exactly one argument \((\d+) given
  hintTemplate: '`$1` takes exactly one value between its parentheses, but was given $2. If you have several, call it once for each, or pass them as one collection where that makes sense.'
  lessonId: parameters-and-return
  sampleCode: |
    basket = []
    basket.append("milk", "eggs")

- id: sum-of-separate-values
  exceptionType: TypeError
  messagePattern: ^sum\(\) takes at most
  hintTemplate: '`sum` adds up one collection, not separate values. Put them in a list, as in `sum([2, 4, 6])`, or add them with `+`.'
  lessonId: loop-patterns
  sampleCode: |
    print(sum(2, 4, 6))

- id: builtin-argument-count
  exceptionType: TypeError
  messagePattern: '^(\w+)(?: expected|\(\) takes) ((?:at least |at most |exactly )?\d+) (?:positional )?(arguments?)(?:, got | \()(\d+)'
  hintTemplate: '`$1` takes $2 $3, but was given $4. Check the commas and parentheses in the call, and compare it with a working example.'
  lessonId: parameters-and-return
  sampleCode: |
    basket = ["milk"]
    basket.insert("eggs")

- id: builtin-missing-argument
  exceptionType: TypeError
  messagePattern: missing required argument '(\w+)' \(pos (\d+)\)
  hintTemplate: This call has no value for `$1`, which is argument number $2. Add it between the parentheses, with commas between the values.
  lessonId: parameters-and-return
  sampleCode: |
    from datetime import date
    print(date(2024, 3))

- id: date-constructor-through-datetime-class
  exceptionType: TypeError
  messagePattern: ^descriptor '(date|time)' for 'datetime\.datetime' objects doesn't apply to a 'int'
  hintTemplate: Here `datetime` is the class, not the module of the same name. Import what you need with `from datetime import $1`, and write `$1` in place of `datetime.$1`.
  lessonId: dates-and-times
  sampleCode: |
    from datetime import datetime
    print(datetime.date(2027, 3, 1))

- id: method-called-on-builtin-type
  exceptionType: TypeError
  messagePattern: ^(?:unbound method (\w+)\.(\w+)\(\) needs|descriptor '(\w+)' for '([\w.]+)' objects doesn't apply)
  hintTemplate: '`$2$3` was called on the type `$1$4` itself, not on a value of that type. Put your own value or variable before the dot. If you wrote `= $1$4` earlier, it needs parentheses to make a value.'
  lessonId: methods-and-self
  sampleCode: |
    basket = list
    basket.append("milk")

- id: init-returns-value
  exceptionType: TypeError
  messagePattern: ^__init__\(\) should return None
  hintTemplate: '`__init__` sets up an object and must not return a value. Remove the `return`, and store what you need in an attribute of `self`.'
  lessonId: init-and-attributes
  sampleCode: |
    class Dog:
        def __init__(self, name):
            return name

    Dog("Rex")

- id: str-method-returns-non-string
  exceptionType: TypeError
  messagePattern: ^(__str__|__repr__) returned non-string \(type ([^)]+)\)
  hintTemplate: '`$1` must return a string, but it gave a value of the type `$2`. Build one string, for example with an f-string, and hand it back with `return` rather than `print`.'
  lessonId: special-methods
  sampleCode: |
    class Dog:
        def __str__(self):
            print("Rex")

    print(Dog())

- id: abstract-class-instantiated
  exceptionType: TypeError
  messagePattern: ^Can't instantiate abstract class (\S+) without an implementation for abstract methods? (.+)
  hintTemplate: '`$1` is abstract, because it has no working version of $2. Create your object from a subclass that defines every abstract method, under exactly the same name.'
  lessonId: composition-and-interfaces
  sampleCode: |
    from abc import ABC, abstractmethod

    class Shape(ABC):
        @abstractmethod
        def get_area(self):
            pass

    Shape()

- id: dataclass-field-order
  exceptionType: TypeError
  messagePattern: ^non-default argument '([^']+)' follows default argument
  hintTemplate: The field `$1` has no default, but comes after a field that has one. Move it above the fields with defaults, or give it a default too.
  lessonId: dataclasses-and-enums
  sampleCode: |
    from dataclasses import dataclass

    @dataclass
    class Ticket:
        price: int = 5
        seat: str

- id: raise-non-exception
  exceptionType: TypeError
  messagePattern: ^exceptions must derive from BaseException
  hintTemplate: '`raise` needs an exception, not a string or another value. Wrap your message in one, as in `raise ValueError("too young")`. An exception class of your own must inherit from `Exception`.'
  lessonId: raising-exceptions
  sampleCode: |
    raise "too young"

- id: catch-non-exception
  exceptionType: TypeError
  messagePattern: ^catching classes that do not inherit
  hintTemplate: '`except` must name an exception class, with no quotation marks or call, as in `except ValueError:`. A class of your own must inherit from `Exception`.'
  lessonId: try-and-except
  sampleCode: |
    try:
        age = int("ten")
    except "ValueError":
        print("Not a number")

- id: isinstance-without-type
  exceptionType: TypeError
  messagePattern: ^isinstance\(\) arg 2 must be a type
  hintTemplate: The second argument of `isinstance` must be a type, without quotation marks, as in `isinstance(value, list)`. If it looks right, check that no variable has taken the name of that type.
  lessonId: recursion-on-nested-data
  sampleCode: |
    print(isinstance(5, "int"))

- id: next-without-iterator
  exceptionType: TypeError
  messagePattern: ^'([^']+)' object is not an iterator
  hintTemplate: '`next` needs an iterator, but this value has the type `$1`. Get one from a collection with `iter(...)`, or by calling a generator function. An iterator class of your own needs a `__next__` method.'
  lessonId: iterators
  sampleCode: |
    print(next(["Mon", "Tue"]))

- id: with-without-context-manager
  exceptionType: TypeError
  messagePattern: ^'([^']+)' object does not support the context manager protocol
  hintTemplate: '`with` needs a context manager, such as the file that `open(...)` returns, but this value has the type `$1`. A class of your own needs `__enter__` and `__exit__`, and a generator function needs `@contextmanager`.'
  lessonId: context-managers
  sampleCode: |
    with "notes.txt" as file:
        print(file.read())

- id: value-not-awaitable
  exceptionType: TypeError
  messagePattern: object can't be awaited|a coroutine or an awaitable is required
  hintTemplate: This line needs something that can be awaited, such as the result of calling an `async def` function. Check that the function is defined with `async`, and that you call it with parentheses, as in `asyncio.run(main())`. For a pause, use `asyncio.sleep`.
  lessonId: async-and-await
  sampleCode: |
    import asyncio

    async def main():
        print("Hello")

    asyncio.run(main)

- id: json-loads-non-string
  exceptionType: TypeError
  messagePattern: ^the JSON object must be str, bytes or bytearray, not (\S+)
  hintTemplate: '`json.loads` reads JSON from a string, but was given a value of the type `$1`. Use `json.load` for an open file, or `json.dumps` to turn Python data into JSON text.'
  lessonId: json-files
  sampleCode: |
    import json
    json.loads({"tea": 2})

- id: json-dump-of-file
  exceptionType: TypeError
  messagePattern: ^Object of type TextIOWrapper is not JSON serializable
  hintTemplate: An open file was given where the data to save belongs. Put the data first and the file second, as in `json.dump(data, file)`. To read JSON from a file, use `json.load(file)`.
  lessonId: json-files
  sampleCode: |
    import json
    with open("game.json", "w") as file:
        json.dump(file, {"level": 3})

- id: json-unsupported-type
  exceptionType: TypeError
  messagePattern: ^Object of type (\S+) is not JSON serializable
  hintTemplate: 'JSON cannot store a value of the type `$1`. Convert it first to something that JSON has: a string, a number, a list or a dictionary.'
  lessonId: json-files
  sampleCode: |
    import json
    json.dumps({"guests": {"Ada"}})

- id: bytes-required
  exceptionType: TypeError
  messagePattern: ^a bytes-like object is required, not 'str'
  hintTemplate: This line mixes text with raw bytes. If it uses a text file, open that without the `b` in its mode. Otherwise turn the string into bytes with `encode`, or the bytes into a string with `decode`.
  lessonId: with-and-file-modes
  sampleCode: |
    with open("notes.txt", "wb") as file:
        file.write("Milk")

- id: type-error
  exceptionType: TypeError
  hintTemplate: A value on this line has a type that does not suit what is done with it, or a call has the wrong arguments. Print each value with its type, as in `print(type(value))`, and compare them with the message.
  lessonId: basic-types
  sampleCode: |
    print("a b".split(1))
