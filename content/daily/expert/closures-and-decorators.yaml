- id: daily-closure-reads-variable-when-called
  lessonId: closures-and-decorators
  category: logic
  stem: The meeting is moved after the inner function is defined. What is the result of running this program?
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

- id: daily-two-closures-share-a-variable
  lessonId: closures-and-decorators
  category: logic
  stem: One call makes two inner functions. What is the result of running this program?
  code: |
    def make_meter():
        units = 0

        def add_units(extra):
            nonlocal units
            units += extra

        def get_units():
            return units

        return add_units, get_units


    add_units, get_units = make_meter()
    add_units(4)
    add_units(3)
    print(get_units())
  optionFormat: code
  options:
    - '0'
    - '7'
    - '3'
    - NameError
  correctIndex: 1
  explanation: Both functions were made by the same call, so they keep the same `units`, and each sees what the other does to it. `get_units` would still give 0 only if it came from a separate call to `make_meter`.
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
    - '*args, kwargs'
    - '*args, **kwargs'
    - args, **kwargs
    - args, kwargs
  correctIndex: 1
  explanation: The stars in the `def` pack the arguments, and the same stars in a call unpack them again. Plain `args, kwargs` would pass a tuple as the price and a dictionary as the count.
  proof:
    kind: completion
    expectedOutput: '12'

- id: daily-wrapper-hides-function-name
  lessonId: closures-and-decorators
  category: problem-solving
  stem: Every function that you decorate with `@log_call` has the `__name__` `wrap_call`. What brings its own name back?
  code: |
    from functools import wraps


    def log_call(function):
        def wrap_call():
            print("Calling")
            return function()
        return wrap_call
  optionFormat: text
  options:
    - Put `@wraps(wrap_call)` above the original
    - Put `@wraps(wrap_call)` above the wrapper
    - Put `@wraps(function)` above the wrapper
    - Put `@wraps(function)` above the original
  correctIndex: 2
  explanation: The decorated name refers to the wrapper, so it is the wrapper that must take on the original's name. The original function never lost its own, so putting `@wraps` there repairs nothing.

- id: daily-decorator-may-return-anything
  lessonId: closures-and-decorators
  category: concept
  stem: This decorator has no wrapper. What is the result of running this program?
  code: |
    def run_now(function):
        return function()


    @run_now
    def get_motto():
        return "Be kind"


    print(get_motto())
  optionFormat: code
  options:
    - Be kind
    - 'None'
    - "Be kind\nBe kind"
    - TypeError
  correctIndex: 3
  explanation: A decorated name refers to whatever the decorator returns, and this one returns the function's result. `get_motto` is now a string, which cannot be called. Without the parentheses, it would print `Be kind`.
  proof: { kind: output }

- id: daily-decorator-with-an-argument
  lessonId: closures-and-decorators
  category: syntax
  stem: '`repeat_text` builds a decorator. Which line makes this print `hohoho`?'
  code: |
    def repeat_text(times):
        def wrap_function(get):
            return lambda: get() * times

        return wrap_function


    ____
    def get_laugh():
        return "ho"


    print(get_laugh())
  optionFormat: code
  options:
    - '@repeat_text(3)'
    - '@repeat_text(get_laugh, 3)'
    - '@wrap_function(3)'
    - '@wrap_function(get_laugh, 3)'
  correctIndex: 0
  explanation: The call `repeat_text(3)` runs first and returns a closure that remembers the 3. Python then passes the function to that closure, so you never name `get_laugh` yourself.
  proof:
    kind: completion
    expectedOutput: hohoho

- id: daily-recursion-goes-through-wrapper
  lessonId: closures-and-decorators
  category: output
  stem: A recursive function is decorated. What is the result of running this program?
  code: |
    def log_calls(function):
        def wrap_call(rows):
            print(rows, end=" ")
            return function(rows)

        return wrap_call


    @log_calls
    def count_tins(rows):
        if rows == 1:
            return 1
        return rows + count_tins(rows - 1)


    count_tins(3)
  optionFormat: code
  options:
    - 1 2 3
    - 3 2 1
    - RecursionError
    - '3'
  correctIndex: 1
  explanation: The name `count_tins` now refers to the wrapper, even inside the original body. So every recursive call is logged on its way in, and not only the first 3.
  proof: { kind: output }
