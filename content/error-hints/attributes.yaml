# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: attribute-of-none
  exceptionType: AttributeError
  messagePattern: ^'NoneType' object has no attribute '([^']+)'
  hintTemplate: The value before `.$1` is `None`, so look at where it came from. `print` returns `None`, as do methods that change a list, such as `sort` and `append`, so do not assign their result or put a dot after it. A function without `return` gives `None` too, as does a search such as `re.search` that finds nothing.
  lessonId: parameters-and-return
  sampleCode: |
    names = ["Ada"]
    names = names.append("Sam")
    names.append("Kim")

- id: length-attribute
  exceptionType: AttributeError
  messagePattern: ^'(str|list|tuple|dict|set)' object has no attribute '(len|length|size)'
  hintTemplate: A `$1` has no attribute called `$2`. To find how long it is, pass it to the function `len`, as in `len(value)`.
  lessonId: creating-strings
  sampleCode: |
    print("teapot".length)

- id: builtin-used-as-method
  exceptionType: AttributeError
  messagePattern: ^'(list|tuple|set|range|dict_keys|dict_values)' object has no attribute '(sum|max|min|sorted)'
  hintTemplate: "`$2` is a function, not a method of a `$1`. Put the collection between its parentheses, as in `$2(values)`."
  lessonId: loop-patterns
  sampleCode: |
    print([3, 5, 8].sum())

- id: list-add-method
  exceptionType: AttributeError
  messagePattern: ^'list' object has no attribute '(add|push)'
  hintTemplate: This value is a list, and lists have no `$1` method. Use `append` to put one item on the end, as in `items.append("tea")`.
  lessonId: changing-a-list
  sampleCode: |
    basket = []
    basket.push("milk")

- id: list-join-method
  exceptionType: AttributeError
  messagePattern: ^'(list|tuple)' object has no attribute 'join'
  hintTemplate: '`join` is a method of the separator, not of the $1. Turn the call round, as in `", ".join(words)`.'
  lessonId: sort-split-and-join
  sampleCode: |
    words = ["fish", "chips"]
    print(words.join(" and "))

- id: string-method-on-list
  exceptionType: AttributeError
  messagePattern: ^'(list|tuple)' object has no attribute '(lower|upper|title|capitalize|[lr]?strip|split|replace|startswith|endswith|isdigit|isalpha)'
  hintTemplate: '`$2` is a string method, but this value is a whole $1. Loop over the $1 and call `$2` on each string in it, or pick one out by its index.'
  lessonId: looping-over-lists
  sampleCode: |
    names = ["ada", "sam"]
    print(names.upper())

- id: dictionary-method-on-other-type
  exceptionType: AttributeError
  messagePattern: ^'(list|tuple|set|str|int)' object has no attribute '(items|keys|values|get)'
  hintTemplate: '`$2` is a dictionary method, but this value has the type `$1`. Print it to see what it holds. A dictionary is written with braces and colons, as in `{"tea": 2}`.'
  lessonId: looping-over-dictionaries
  sampleCode: |
    prices = [{"tea": 2}]
    print(prices.keys())

- id: dictionary-add-method
  exceptionType: AttributeError
  messagePattern: ^'dict' object has no attribute '(add|append|push|insert|extend)'
  hintTemplate: This value is a dictionary, which has no `$1` method. Add an entry by assigning to its key, as in `prices["tea"] = 2`. Note that `{}` makes an empty dictionary, while an empty list is `[]` and an empty set is `set()`.
  lessonId: updating-a-dictionary
  sampleCode: |
    guests = {}
    guests.add("Ada")

- id: set-add-method
  exceptionType: AttributeError
  messagePattern: ^'set' object has no attribute '(append|push|insert|extend)'
  hintTemplate: This value is a set, which has no `$1` method. Use `add` for one item or `update` for several. If you meant to make a list, write it with square brackets.
  lessonId: sets
  sampleCode: |
    guests = {"Ada"}
    guests.append("Sam")

- id: list-method-on-tuple
  exceptionType: AttributeError
  messagePattern: ^'tuple' object has no attribute '(append|add|extend|insert|remove|pop|sort|reverse|clear)'
  hintTemplate: This value is a tuple, which cannot be changed, so it has no `$1` method. If it needs to change, make it a list, with square brackets or `list(...)`.
  lessonId: tuples
  sampleCode: |
    days = ("Mon", "Tue")
    days.append("Wed")

- id: string-reverse-method
  exceptionType: AttributeError
  messagePattern: ^'str' object has no attribute 'reversed?'
  hintTemplate: This value is a string, and strings have no method for reversing. The slice `text[::-1]` gives you a reversed copy.
  lessonId: slicing
  sampleCode: |
    print("stressed".reverse())

- id: list-method-on-string
  exceptionType: AttributeError
  messagePattern: ^'str' object has no attribute '(append|add|extend|insert|remove|pop|sort|clear)'
  hintTemplate: This value is a string, which cannot be changed, so it has no `$1` method. Build a new value with `+`, `replace`, `sorted` or a slice. If you expected a collection, check where the name was last assigned.
  lessonId: string-methods
  sampleCode: |
    word = "tea"
    word.append("pot")

- id: file-method-on-string
  exceptionType: AttributeError
  messagePattern: ^'str' object has no attribute '(read|readline|readlines|write|writelines|close)'
  hintTemplate: '`$1` belongs to an open file, but this value is a string, perhaps the name of the file. Use the object that `open` returns. With JSON, `load` and `dump` take a file, while `loads` and `dumps` work with strings.'
  lessonId: writing-and-reading-files
  sampleCode: |
    filename = "notes.txt"
    print(filename.read())

- id: conversion-used-as-method
  exceptionType: AttributeError
  messagePattern: ^'(?:int|float|str)' object has no attribute '(round|abs|int|float|str)'
  hintTemplate: "`$1` is not a method, so it does not go after a dot. Put the value between its parentheses, as in `$1(value)`."
  lessonId: converting-types
  sampleCode: |
    price = 3.456
    print(price.round(2))

- id: attribute-of-number
  exceptionType: AttributeError
  messagePattern: ^'(int|float|bool)' object has no attribute '([^']+)'
  hintTemplate: This value has the type `$1`, which has nothing called `$2`. If you expected text, a list or another object, check where the value was last assigned. To use a string method on it, convert it with `str` first.
  lessonId: basic-types
  sampleCode: |
    age = 30
    print(age.isdigit())

- id: attribute-of-function
  exceptionType: AttributeError
  messagePattern: ^'(?:function|method|builtin_function_or_method)' object has no attribute '([^']+)'
  hintTemplate: The value before `.$1` is a function, not its result. If you meant to call it, add parentheses before the dot. Otherwise, check whether a function has the same name as the variable or module that you meant.
  lessonId: defining-functions
  sampleCode: |
    name = " Ada "
    print(name.strip.upper())

- id: date-method-through-datetime-class
  exceptionType: AttributeError
  messagePattern: ^'method_descriptor' object has no attribute '(today|fromisoformat)'
  hintTemplate: After `from datetime import datetime`, the name `datetime` means the class, not the module. To work with dates, add `from datetime import date` and write `date.$1`.
  lessonId: dates-and-times
  sampleCode: |
    from datetime import datetime
    print(datetime.date.today())

- id: now-on-date-class
  exceptionType: AttributeError
  messagePattern: ^type object 'datetime\.(date|time)' has no attribute 'now'
  hintTemplate: The class `$1` has no `now` method. Use `date.today()` for the date, or `datetime.now()` for the date and time, and import that class from the `datetime` module.
  lessonId: dates-and-times
  sampleCode: |
    from datetime import date
    print(date.now())

- id: nested-datetime-name
  exceptionType: AttributeError
  messagePattern: ^type object 'datetime\.datetime' has no attribute '(datetime|timedelta|timezone)'
  hintTemplate: Here `datetime` is the class, not the module of the same name. Import what you need with `from datetime import $1`, and write `$1` in place of `datetime.$1`.
  lessonId: dates-and-times
  sampleCode: |
    from datetime import datetime
    print(datetime.datetime.now())

- id: datetime-method-on-module
  exceptionType: AttributeError
  messagePattern: ^module 'datetime' has no attribute '(now|today|strptime|fromisoformat)'
  hintTemplate: Here `datetime` is the module, and `$1` belongs to the class of the same name inside it. Write `datetime.datetime.$1`, or change the import to `from datetime import datetime`.
  lessonId: dates-and-times
  sampleCode: |
    import datetime
    print(datetime.now())

- id: misspelt-module-attribute
  exceptionType: AttributeError
  messagePattern: "^module '([^']+)' has no attribute '([^']+)'\\. Did you mean: '([^']+)'"
  hintTemplate: The module `$1` has nothing called `$2`. The closest name in it is `$3`, so check the spelling and the capital letters.
  lessonId: imports-and-modules
  sampleCode: |
    import random
    print(random.randInt(1, 6))

- id: unknown-module-attribute
  exceptionType: AttributeError
  messagePattern: ^module '([^']+)' has no attribute '([^']+)'
  hintTemplate: The module `$1` has nothing called `$2`. Check the spelling, and whether it is built in or belongs to another module. `print(dir($1))` lists what is there.
  lessonId: imports-and-modules
  sampleCode: |
    import math
    print(math.average([1, 2]))

- id: unknown-class-attribute
  exceptionType: AttributeError
  messagePattern: ^type object '([^']+)' has no attribute '([^']+)'
  hintTemplate: The class `$1` itself has nothing called `$2`, so check the spelling and the capital letters. An attribute set on `self` belongs to an instance. For one of those, call the class with parentheses first and use the object that it returns.
  lessonId: class-attributes
  sampleCode: |
    class Dog:
        def __init__(self):
            self.name = "Rex"

    print(Dog.name)

- id: dictionary-remove-method
  exceptionType: AttributeError
  messagePattern: ^'dict' object has no attribute '(remove|delete|discard)'
  hintTemplate: This value is a dictionary, which has no `$1` method. Take an entry out by its key, with `del prices["tea"]` or `prices.pop("tea")`.
  lessonId: updating-a-dictionary
  sampleCode: |
    prices = {"tea": 2}
    prices.remove("tea")

- id: unknown-dictionary-attribute
  exceptionType: AttributeError
  messagePattern: ^'dict' object has no attribute '([^']+)'
  hintTemplate: 'A dictionary has no method or attribute called `$1`. If that is a key, use square brackets: `["$1"]`. Its methods include `get`, `pop`, `keys`, `values` and `items`, and it works with `in` and `sorted`.'
  lessonId: keys-and-values
  sampleCode: |
    person = {"name": "Ada"}
    print(person.name)

- id: private-attribute
  exceptionType: AttributeError
  messagePattern: ^'([^']+)' object has no attribute '(__[A-Za-z]\w*[A-Za-z\d])'
  hintTemplate: This `$1` object has nothing called `$2`. Inside a class, Python renames an attribute that starts with two underscores, which hides it from code outside. Reach it through a method or a property.
  lessonId: properties
  sampleCode: |
    class Account:
        def __init__(self):
            self.__balance = 0

    print(Account().__balance)

- id: membership-method
  exceptionType: AttributeError
  messagePattern: ^'(str|list|tuple|set)' object has no attribute '(contains|includes|has)'
  hintTemplate: A `$1` has no `$2` method. To ask whether it holds something, use the word `in`, as in `"tea" in order`.
  lessonId: searching-and-replacing
  sampleCode: |
    print("teapot".contains("tea"))

- id: list-find-method
  exceptionType: AttributeError
  messagePattern: ^'(list|tuple)' object has no attribute '(find|indexOf)'
  hintTemplate: A $1 has no `$2` method. Use `in` to ask whether an item is there, and the `index` method to get its position.
  lessonId: creating-lists
  sampleCode: |
    print(["Mon", "Tue"].find("Tue"))

- id: misspelt-builtin-method
  exceptionType: AttributeError
  messagePattern: "^'(str|list|tuple|set)' object has no attribute '([^']+)'\\. Did you mean: '([^']+)'"
  hintTemplate: A `$1` has nothing called `$2`. The closest name that it has is `$3`, so check the spelling and the capital letters. If that is not what you meant, check that the value has the type you expect.
  lessonId: string-methods
  sampleCode: |
    print("tea".uper())

- id: unknown-builtin-method
  exceptionType: AttributeError
  messagePattern: ^'(str|list|tuple|set|range)' object has no attribute '([^']+)'
  hintTemplate: This value is a `$1`, which has nothing called `$2`. If you expected another type, print the value and check where it came from. `print(dir($1))` lists the methods that it does have.
  lessonId: basic-types
  sampleCode: |
    print("tea".toUpperCase())

- id: attribute-of-iterator
  exceptionType: AttributeError
  messagePattern: ^'(dict_keys|dict_values|dict_items|map|filter|zip|enumerate|generator)' object has no attribute '([^']+)'
  hintTemplate: This value is a `$1` object, which supplies items to a loop and has nothing called `$2`. To use a list method, turn it into a list first with `list(...)`.
  lessonId: iterators
  sampleCode: |
    prices = {"tea": 2, "cake": 3}
    prices.keys().sort()

- id: unknown-file-method
  exceptionType: AttributeError
  messagePattern: ^'_io\.TextIOWrapper' object has no attribute '([^']+)'
  hintTemplate: This value is an open file, which has nothing called `$1`. Its main methods are `read`, `readline`, `readlines`, `write` and `close`. To work on its text, get that with `read()` first.
  lessonId: writing-and-reading-files
  sampleCode: |
    with open("notes.txt", "w") as file:
        file.append("Milk")

- id: unknown-path-attribute
  exceptionType: AttributeError
  messagePattern: ^'PosixPath' object has no attribute '([^']+)'
  hintTemplate: This value is a `Path`, which has nothing called `$1`, so check the spelling. To use the file, call `read_text` or `write_text`, or pass the path to `open`. For a string method, convert the path with `str` first.
  lessonId: paths-with-pathlib
  sampleCode: |
    from pathlib import Path
    Path("notes.txt").write("Buy milk")

- id: misspelt-attribute
  exceptionType: AttributeError
  messagePattern: "^'([^']+)' object has no attribute '([^']+)'\\. Did you mean: '([^']+)'"
  hintTemplate: This `$1` object has nothing called `$2`, but it does have `$3`. Check the spelling in both places. If they are meant to differ, make sure that `$2` is set before this line runs.
  lessonId: init-and-attributes
  sampleCode: |
    class Dog:
        def __init__(self):
            self.colour = "brown"

    print(Dog().color)

- id: unknown-match-attribute
  exceptionType: AttributeError
  messagePattern: ^'re\.Match' object has no attribute '([^']+)'
  hintTemplate: This value is a match object, which has nothing called `$1`. Call its `group()` method to get the text that matched.
  lessonId: regular-expressions
  sampleCode: |
    import re
    print(re.search(r"[a-z]+", "7 teas").upper())

- id: unknown-library-attribute
  exceptionType: AttributeError
  messagePattern: ^'(?:\w+\.)+(\w+)' object has no attribute '([^']+)'
  hintTemplate: This `$1` object has nothing called `$2`. Check the spelling, and that it is the object you meant. `print(dir(value))`, with your own variable, lists what it does have.
  lessonId: imports-and-modules
  sampleCode: |
    from datetime import timedelta
    print(timedelta(days=2).hours)

- id: unknown-attribute
  exceptionType: AttributeError
  messagePattern: ^'([^']+)' object has no attribute '([^']+)'
  hintTemplate: This `$1` object has nothing called `$2`, so check that it is the object you meant. In a class of your own, a method must be indented inside the class, and an attribute must be assigned first, as `self.$2`. If `__init__` should do that, check its spelling, and that a subclass calls `super().__init__`.
  lessonId: init-and-attributes
  sampleCode: |
    class Dog:
        def __init__(self):
            name = "Rex"

    print(Dog().name)

- id: property-without-setter
  exceptionType: AttributeError
  messagePattern: ^property '([^']+)' of '([^']+)' object has no setter
  hintTemplate: '`$1` is a property of `$2` with no setter, so it can be read but not assigned. Add a method marked `@$1.setter`, or change the attribute that the property reads.'
  lessonId: properties
  sampleCode: |
    class Ticket:
        @property
        def price(self):
            return 5

    Ticket().price = 3

- id: assignment-to-method
  exceptionType: AttributeError
  messagePattern: ^'(list|str|dict|set)' object attribute '([^']+)' is read-only
  hintTemplate: '`$2` is a method of this `$1`, so it cannot be given a value with `=`. Call it with parentheses, as in `.$2(...)`.'
  lessonId: changing-a-list
  sampleCode: |
    basket = []
    basket.append = "milk"

- id: attribute-error
  exceptionType: AttributeError
  hintTemplate: The name after the dot could not be read or changed on this object. Check its spelling, and print the `type` of the object. Some objects, such as dates and named tuples, cannot be changed, so you make a new one.
  lessonId: init-and-attributes
  sampleCode: |
    from datetime import date
    date(2024, 3, 9).year = 2025

- id: frozen-dataclass-field
  exceptionType: FrozenInstanceError
  messagePattern: ^cannot assign to field '([^']+)'
  hintTemplate: This dataclass is frozen, so `$1` cannot be assigned once the object exists. Make a changed copy with `dataclasses.replace`, or remove `frozen=True`.
  lessonId: dataclasses-and-enums
  sampleCode: |
    from dataclasses import dataclass

    @dataclass(frozen=True)
    class Seat:
        row: int

    Seat(1).row = 2
