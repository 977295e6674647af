title: Three wrong tries
kind: write
difficulty: medium
lessonId: class-attributes
estMinutes: 9
task: |
  Write a combination lock that blocks itself after too many wrong codes.

  Define a class `Lock`, created with its secret code, as in `Lock(42)`. Its method `try_code(code)` returns `"open"` for the right code and `"wrong"` for any other.

  After three wrong codes in a row, every later try returns `"blocked"`, even with the right code. Opening the lock before that starts the count again.

  Keep the limit in a class attribute, `max_tries`. Changing it must change the limit for every lock.

  For `Lock(42)`, the codes `1`, `2`, `3` and `42` give `"wrong"` three times, and then `"blocked"`.
solutionCode: |
  class Lock:
      max_tries = 3

      def __init__(self, code):
          self.code = code
          self.errors = 0

      def try_code(self, code):
          if self.errors >= self.max_tries:
              return "blocked"
          if code == self.code:
              self.errors = 0
              return "open"
          self.errors += 1
          return "wrong"
solutionNote: The limit is tested before the code, so a blocked lock never reveals whether a guess was right.
wrongAnswers:
  - code: |
      class Lock:
          max_tries = 3

          def __init__(self, code):
              self.code = code
              self.errors = 0

          def try_code(self, code):
              if self.errors >= self.max_tries:
                  return "blocked"
              if code == self.code:
                  return "open"
              self.errors += 1
              return "wrong"
    message: Wrong codes from before the lock was opened still count. Only wrong codes in a row should block it.
  - code: |
      class Lock:
          max_tries = 3

          def __init__(self, code):
              self.code = code
              self.errors = 0

          def try_code(self, code):
              if self.errors > self.max_tries:
                  return "blocked"
              if code == self.code:
                  self.errors = 0
                  return "open"
              self.errors += 1
              return "wrong"
    message: The lock allows one try too many before it is blocked.
  - code: |
      class Lock:
          max_tries = 3

          def __init__(self, code):
              self.code = code
              self.errors = 0

          def try_code(self, code):
              if self.errors >= 3:
                  return "blocked"
              if code == self.code:
                  self.errors = 0
                  return "open"
              self.errors += 1
              return "wrong"
    message: Changing `Lock.max_tries` has no effect on a lock. The method needs to read the limit from the class each time.
hints:
  - What does each lock have to remember between tries, apart from its code?
  - Count the wrong codes in an attribute that starts at 0 in `__init__`.
  - In `try_code`, compare the count with `max_tries` first. After that, a right code resets the count and a wrong one adds 1.
cases:
  - testCode: |
      lock = Lock(42)
      codes = [1, 2, 3, 42]
      list(map(lock.try_code, codes))
    expectedValue: '["wrong", "wrong", "wrong", "blocked"]'
  - testCode: |
      lock = Lock(7)
      codes = [1, 2, 7, 7]
      list(map(lock.try_code, codes))
    expectedValue: '["wrong", "wrong", "open", "open"]'
  - testCode: |
      lock = Lock(9)
      codes = [1, 9, 1, 1, 1, 1, 9]
      list(map(lock.try_code, codes))
    expectedValue: '["wrong", "open", "wrong", "wrong", "wrong", "blocked", "blocked"]'
    isHidden: true
  - testCode: |
      lock = Lock(5)
      Lock.max_tries = 1
      codes = [4, 5]
      list(map(lock.try_code, codes))
    expectedValue: '["wrong", "blocked"]'
    isHidden: true
  - testCode: |
      bike, gate = Lock(1), Lock(2)
      for _ in range(Lock.max_tries):
          bike.try_code(0)
      (bike.try_code(1), gate.try_code(2))
    expectedValue: '("blocked", "open")'
    isHidden: true
