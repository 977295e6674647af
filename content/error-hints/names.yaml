# The first matching pattern of an exception type is selected, so narrower patterns come first.

- id: lowercase-constant
  exceptionType: NameError
  messagePattern: ^name '(true|false|none|TRUE|FALSE|NONE)' is not defined
  hintTemplate: Python does not know `$1`, because capital letters matter. Write `True`, `False` or `None`, with only the first letter as a capital.
  lessonId: basic-types
  sampleCode: |
    is_open = true

- id: misspelt-constant
  exceptionType: NameError
  messagePattern: ^name '([Tt]ure|[Tt]reu|[Ff]lase|[Ff]asle|[Ff]ales|[Nn]oen)' is not defined
  hintTemplate: Python does not know `$1`. If you mean `True`, `False` or `None`, check the order of the letters, and start with a capital.
  lessonId: basic-types
  sampleCode: |
    is_open = Ture

- id: foreign-null
  exceptionType: NameError
  messagePattern: ^name '(null|nil|NULL|Null|undefined)' is not defined
  hintTemplate: Python has nothing called `$1`. If you mean "no value", write `None`.
  lessonId: basic-types
  sampleCode: |
    winner = null

- id: python-2-builtin
  exceptionType: NameError
  messagePattern: ^name '(raw_(input)|x(range))' is not defined
  hintTemplate: '`$1` comes from Python 2, an old version of the language. Write `$2$3` in its place.'
  lessonId: reading-error-messages
  sampleCode: |
    name = raw_input("Name? ")

- id: undefined-self
  exceptionType: NameError
  messagePattern: ^name 'self' is not defined
  hintTemplate: '`self` exists only inside a method that lists it as a parameter, as in `def bark(self):`. Check the `def` line, and that this line is indented inside the method. Outside the class, use the name of your object.'
  lessonId: methods-and-self
  sampleCode: |
    class Dog:
        self.name = "Rex"

- id: missing-self-prefix
  exceptionType: NameError
  messagePattern: "^name '([^']+)' is not defined\\. Did you mean: 'self\\."
  hintTemplate: Python found no variable called `$1`, but this object has an attribute or method with that name. Inside a method, reach it as `self.$1`. If you meant a value that the caller passes in, add `$1` to the method's parameters.
  lessonId: methods-and-self
  sampleCode: |
    class Dog:
        def __init__(self):
            self.name = "Rex"

        def show_name(self):
            print(name)

    Dog().show_name()

- id: missing-import
  exceptionType: NameError
  messagePattern: ^name '(math|random|json|csv|os|sys|datetime|collections|itertools|functools|asyncio|pathlib|dataclasses|contextlib|unittest)' is not defined
  hintTemplate: Python does not know the name `$1` yet. To use the module, put `import $1` at the top of your program. A line such as `from $1 import ...` brings in only the names that it lists.
  lessonId: maths-and-random-numbers
  sampleCode: |
    print(random.randint(1, 6))

- id: unimported-math-name
  exceptionType: NameError
  messagePattern: ^name '(sqrt|ceil|pi|sin|cos)' is not defined
  hintTemplate: Python does not know `$1` on its own. If you mean the one in the `math` module, put `import math` at the top and write `math.$1`.
  lessonId: maths-and-random-numbers
  sampleCode: |
    import math
    print(sqrt(16))

- id: unimported-random-name
  exceptionType: NameError
  messagePattern: ^name '(randint|randrange|shuffle)' is not defined
  hintTemplate: Python does not know `$1` on its own. If you mean the one in the `random` module, put `import random` at the top and write `random.$1`.
  lessonId: maths-and-random-numbers
  sampleCode: |
    import random
    print(randint(1, 6))

- id: unimported-library-name
  exceptionType: NameError
  messagePattern: ^name '(defaultdict|deque|namedtuple|timedelta|dataclass|abstractmethod|contextmanager|lru_cache|reduce|ABC|Enum|Decimal)' is not defined
  hintTemplate: Python does not know `$1` yet. If you mean the one in the standard library, import it first with `from ... import $1`, putting its module in place of the dots.
  lessonId: imports-and-modules
  sampleCode: |
    queue = deque()

- id: undefined-name-or-module
  exceptionType: NameError
  messagePattern: ^name '([^']+)' is not defined\..*id you forget to import
  hintTemplate: Python does not know the name `$1` here. If you mean the module, put `import $1` at the top. If it is a name of your own, check its spelling and give it a value before this line.
  lessonId: imports-and-modules
  sampleCode: |
    time.sleep(1)

- id: misspelt-name
  exceptionType: NameError
  messagePattern: "^name '([^']+)' is not defined\\. Did you mean: '([^']+)'"
  hintTemplate: Python does not know `$1` here, but it does know `$2`, so check the spelling and the capital letters. If you did mean `$1`, define or import it before this line, and not inside another function. If it is text, put quotation marks around it.
  lessonId: reading-error-messages
  sampleCode: |
    total = 12
    print(totl)

- id: undefined-capitalised-name
  exceptionType: NameError
  messagePattern: ^name '([A-Z][a-z]+)' is not defined
  hintTemplate: Python does not know the name `$1`. If it is text, put quotation marks around it, as in `"$1"`. Otherwise check its spelling, and that an earlier line defines it.
  lessonId: first-program
  sampleCode: |
    print(Hello)

- id: undefined-name
  exceptionType: NameError
  messagePattern: ^name '([^']+)' is not defined
  hintTemplate: Python does not know the name `$1` here. If it is text, put quotation marks around it; otherwise check its spelling, and define or import it before this line runs. A name created inside a function exists only in that function.
  lessonId: variables
  sampleCode: |
    print(score)

- id: unbound-free-variable
  exceptionType: NameError
  messagePattern: ^cannot access free variable '([^']+)'
  hintTemplate: This inner function uses `$1` from the function around it, where it has no value at the moment. Assign it before the inner function is called.
  lessonId: closures-and-decorators
  sampleCode: |
    def run_game():
        def show_score():
            print(score)

        show_score()
        score = 0

    run_game()

- id: name-error
  exceptionType: NameError
  hintTemplate: The program used a name that has no value at this point. Check its spelling, and that the line that defines it runs first.
  lessonId: variables
  sampleCode: |
    raise NameError("unknown name")

- id: unbound-local-variable
  exceptionType: UnboundLocalError
  messagePattern: ^cannot access local variable '([^']+)'
  hintTemplate: This function assigns to `$1` somewhere, which makes it a local name, but it has no value when this line runs. If you mean a `$1` from outside, pass it in and return the new value, or declare it `global` (`nonlocal` for an outer function's). Otherwise give it a starting value at the top of the function.
  lessonId: scope
  sampleCode: |
    score = 0

    def add_point():
        score += 1

    add_point()
