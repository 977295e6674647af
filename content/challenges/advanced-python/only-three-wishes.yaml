title: Only three wishes
kind: write
difficulty: hard
lessonId: closures-and-decorators
estMinutes: 12
task: |
  Write a decorator that limits how often a function can be called.

  In stories, you get only three wishes. Define `limit_calls(limit)`, to be used as `@limit_calls(3)`. Python first calls `limit_calls(3)`, and then uses the function that it returns as the decorator.

  The first `limit` calls of a decorated function work as usual, with any arguments. Every later call raises `RuntimeError`, without running the function.

  Each decorated function has a count of its own.
solutionCode: |
  def limit_calls(limit):
      def add_limit(func):
          calls = 0

          def wrap_call(*args, **kwargs):
              nonlocal calls
              if calls >= limit:
                  raise RuntimeError("no more")
              calls += 1
              return func(*args, **kwargs)

          return wrap_call

      return add_limit
solutionNote: 'Each layer remembers one thing: the limit, then the function with its count, then the arguments of one call.'
wrongAnswers:
  - code: |
      def limit_calls(limit):
          def add_limit(func):
              calls = 0

              def wrap_call(*args, **kwargs):
                  nonlocal calls
                  if calls > limit:
                      raise RuntimeError("no more")
                  calls += 1
                  return func(*args, **kwargs)

              return wrap_call

          return add_limit
    message: The function can be called once more than the limit allows.
  - code: |
      def limit_calls(limit):
          def add_limit(func):
              calls = 0

              def wrap_call(*args, **kwargs):
                  if calls >= limit:
                      raise RuntimeError("no more")
                  calls += 1
                  return func(*args, **kwargs)

              return wrap_call

          return add_limit
    message: Assigning to the count makes it a local variable of the wrapper, so it has no value yet when it's read.
  - code: |
      def limit_calls(limit):
          calls = 0

          def add_limit(func):
              def wrap_call(*args, **kwargs):
                  nonlocal calls
                  if calls >= limit:
                      raise RuntimeError("no more")
                  calls += 1
                  return func(*args, **kwargs)

              return wrap_call

          return add_limit
    message: Two functions with the same decorator share one count. A new count should start each time a function is decorated.
hints:
  - 'Three things arrive at different times: the limit, the function and the arguments. How many functions do you need?'
  - '`limit_calls` returns a decorator, and that decorator returns a wrapper. Start the count in the middle function.'
  - The wrapper needs `nonlocal` to change the count. Compare it with the limit before you call the function.
cases:
  - testCode: |
      @limit_calls(3)
      def make_wish(thing):
          print(thing)

      try:
          for thing in "abcd":
              make_wish(thing)
      except RuntimeError:
          print("Refused")
    expectedOutput: "a\nb\nc\nRefused"
  - testCode: |
      @limit_calls(1)
      def add_gold(coins, extra=0):
          return coins + extra

      add_gold(5, extra=2)
    expectedValue: '7'
  - testCode: |
      show_text = limit_calls(0)(print)
      for _ in range(2):
          try:
              show_text("Ran")
          except RuntimeError:
              print("Refused")
    expectedOutput: "Refused\nRefused"
    isHidden: true
  - testCode: |
      allow_once = limit_calls(1)
      get_size = allow_once(len)
      get_total = allow_once(sum)
      (get_size([4, 5]), get_total([4, 5]))
    expectedValue: '(2, 9)'
    isHidden: true
  - testCode: |
      parse_number = limit_calls(1)(int)
      try:
          parse_number("x")
      except ValueError:
          parse_number("7")
    expectedError: RuntimeError
    isHidden: true
