- id: daily-closure-reads-variable-when-called
  lessonId: closures-and-decorators
  category: logic
  stem: The meeting is moved after the inner function is defined. What is the result?
  code: |
    def make_reminder():
        day = "Monday"

        def get_day():
            return day

        day = "Friday"
        return get_day


    get_day = make_reminder()
    day = "Sunday"
    print(get_day())
  optionFormat: code
  options:
    - Monday
    - Sunday
    - NameError
    - Friday
  correctIndex: 3
  explanation: A closure keeps the variable itself, and reads it when it is called. It takes no snapshot of `Monday` at the `def`. The global `day` is a different variable altogether.
  proof: { kind: output }

- id: daily-decorator-runs-at-definition
  lessonId: closures-and-decorators
  category: concept
  stem: What is the value of `menu` at the end?
  code: |
    menu = []


    def add_to_menu(function):
        menu.append("listed")
        return function


    @add_to_menu
    def make_soup():
        menu.append("hot")


    make_soup()
    make_soup()
  optionFormat: code
  options:
    - "['listed', 'listed']"
    - "['listed', 'hot', 'hot']"
    - "['hot', 'listed', 'hot', 'listed']"
    - "['listed', 'hot', 'listed', 'hot']"
  correctIndex: 1
  explanation: A decorator runs once, straight after the `def`. Only a wrapper would run on every call and repeat `listed`, and this decorator returns the original function instead.
  proof:
    kind: value
    expression: menu

- id: daily-stacked-decorators-inside-out
  lessonId: closures-and-decorators
  category: output
  stem: Each `@` line wraps whatever is below it. What does this print?
  code: |
    def double_bill(function):
        return lambda: function() * 2


    def add_tip(function):
        return lambda: function() + 3


    @double_bill
    @add_tip
    def get_bill():
        return 10


    print(get_bill())
  optionFormat: code
  options:
    - '23'
    - '26'
    - '13'
    - '20'
  correctIndex: 1
  explanation: The two lines mean `double_bill(add_tip(get_bill))`. The result passes through the nearest wrapper first, so 10 becomes 13 and then 26. Working from the top down would give 23.
  proof: { kind: output }

- id: daily-closure-keeps-high-score
  lessonId: closures-and-decorators
  category: syntax
  stem: Which line lets the closure remember the high score, so that this prints `9`?
  code: |
    def make_tracker():
        best = 0

        def add_score(score):
            ____
            best = max(best, score)
            return best

        return add_score


    add_score = make_tracker()
    add_score(9)
    print(add_score(4))
  optionFormat: code
  options:
    - best = best or 0
    - nonlocal score
    - nonlocal best
    - global best
  correctIndex: 2
  explanation: "`nonlocal` makes the assignment go to the enclosing function's `best`. `global` would skip that function and look at the top level of the program, where there is no such name."
  proof:
    kind: completion
    expectedOutput: '9'

- id: daily-closure-mutates-without-nonlocal
  lessonId: closures-and-decorators
  category: logic
  stem: There is no `nonlocal` in this running average. What is the result?
  code: |
    def make_averager():
        marks = []

        def add_mark(mark):
            marks.append(mark)
            return sum(marks) / len(marks)

        return add_mark


    add_mark = make_averager()
    add_mark(4)
    print(add_mark(8))
  optionFormat: code
  options:
    - UnboundLocalError
    - '8.0'
    - '4.0'
    - '6.0'
  correctIndex: 3
  explanation: '`append` changes the list without assigning to its name, so both marks land in the one list that the closure keeps. Only an assignment, such as `marks += [mark]`, would need `nonlocal`.'
  proof: { kind: output }

- id: daily-wrapper-forwards-every-argument
  lessonId: closures-and-decorators
  category: syntax
  stem: What should the wrapper pass on, so that this prints `12`?
  code: |
    def round_result(function):
        def wrap_call(*args, **kwargs):
            return round(function(____))

        return wrap_call


    @round_result
    def get_cost(price, count=1):
        return price * count


    print(get_cost(3.9, count=3))
  optionFormat: code
  options:
    - '*args, **kwargs'
    - '*args, *kwargs'
    - '**args, **kwargs'
    - args, kwargs
  correctIndex: 0
  explanation: The stars in the `def` pack the arguments, and the same stars in a call unpack them again. Plain `args, kwargs` would pass a tuple as the price and a dictionary as the count.
  proof:
    kind: completion
    expectedOutput: '12'

- id: daily-wrapper-hides-function-name
  lessonId: closures-and-decorators
  category: problem-solving
  stem: Since you decorated your functions, the `__name__` of every one of them is `wrap_call`. What brings their own names back?
  optionFormat: text
  options:
    - Put `@wraps(wrap_call)` above the original
    - Put `@wraps(function)` above the wrapper
    - Return `wrap_call()` from the decorator
    - Declare `nonlocal function` in the wrapper
  correctIndex: 1
  explanation: The decorated name refers to the wrapper, so it is the wrapper that must take on the original's name. The original function never lost its own, so putting `@wraps` there repairs nothing.
