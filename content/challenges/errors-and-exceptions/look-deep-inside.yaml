title: Look deep inside
kind: write
difficulty: medium
lessonId: try-and-except
estMinutes: 8
task: |
  Follow a path through nested data, with a default if it fails.

  A weather app receives dictionaries and lists inside each other, and parts are often missing.

  Define `get_nested(data, path, default)`. `path` is a list of keys and indexes, so `["days", 1]` means `data["days"][1]`. Return the value at its end. An empty path gives `data` itself.

  Return `default` if a key or index is missing, or if a step doesn't fit, such as a key used on a list or a number.

  With `{"days": [14, 17]}`, the path `["days", 1]` gives `17`, and `["days", 5]` gives the default.
solutionCode: |
  def get_nested(data, path, default):
      try:
          for step in path:
              data = data[step]
      except (KeyError, IndexError, TypeError):
          return default
      return data
solutionNote: It tries each step instead of testing it first, so one line works for both dictionaries and lists.
wrongAnswers:
  - code: |
      def get_nested(data, path, default):
          try:
              for step in path:
                  data = data[step]
          except (KeyError, IndexError):
              return default
          return data
    message: A missing key or index is handled, but a key used on a list or a number raises a third kind of exception.
  - code: |
      def get_nested(data, path, default):
          try:
              for step in path:
                  data = data[step]
          except KeyError:
              return default
          return data
    message: Only a missing key is handled. A list or a number reports a bad step with other exceptions.
  - code: |
      def get_nested(data, path, default):
          try:
              for step in path:
                  data = data[step]
          except (KeyError, IndexError, TypeError):
              return default
          return data or default
    message: A real value such as `0` is replaced by the default. It counts as false, but it isn't missing.
hints:
  - Square brackets work on both dictionaries and lists. What can they raise when they fail?
  - Loop over the path, and replace `data` with `data[step]` each time.
  - Try `{}[1]`, `[][1]` and `None[1]` to see the three exceptions that you need to catch.
cases:
  - testCode: |
      data = {"days": [14, 17]}
      get_nested(data, ["days", 1], "?")
    expectedValue: '17'
  - testCode: |
      data = {"days": [14, 17]}
      get_nested(data, ["days", 5], "?")
    expectedValue: '"?"'
  - { testCode: 'get_nested({"sun": 3}, ["wind"], 0)', expectedValue: '0' }
  - testCode: |
      data = {"sun": 3}
      get_nested(data, ["sun", "max"], "?")
    expectedValue: '"?"'
    isHidden: true
  - { testCode: 'get_nested([4, 5], ["sun"], -1)', expectedValue: '-1', isHidden: true }
  - testCode: |
      data = [{"rain": [0, 6]}]
      get_nested(data, [0, "rain", 0], "?")
    expectedValue: '0'
    isHidden: true
  - { testCode: 'get_nested([4, 5], [], "?")', expectedValue: '[4, 5]', isHidden: true }
  - testCode: 'get_nested({"wind": None}, ["wind"], 0)'
    expectedValue: 'None'
    isHidden: true
