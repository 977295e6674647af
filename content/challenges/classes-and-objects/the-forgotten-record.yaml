title: The forgotten record
kind: debug
difficulty: easy
lessonId: methods-and-self
estMinutes: 4
task: |
  Find out why a long jumper's best jump is always 0.

  `add_jump(length)` should count the jump in `jumps`, and keep that jumper's longest one in `best`.

  After jumps of `410`, `455` and `430`, `jumps` is `3`, which is right. But `best` is `0`, when it should be `455`. There's no error message.
starterCode: |
  class Jumper:
      def __init__(self):
          self.jumps = 0
          self.best = 0

      def add_jump(self, length):
          self.jumps += 1
          if length > self.best:
              best = length
solutionCode: |
  class Jumper:
      def __init__(self):
          self.jumps = 0
          self.best = 0

      def add_jump(self, length):
          self.jumps += 1
          if length > self.best:
              self.best = length
solutionNote: The record is stored on the object, so it is still there when the method has ended.
wrongAnswers:
  - code: |
      class Jumper:
          def __init__(self):
              self.jumps = 0
              self.best = 0

          def add_jump(self, length):
              self.jumps += 1
              if length > self.best:
                  best = length
    message: The jumper's `best` never changes. A plain name inside a method is a local variable, and it's gone when the call ends.
  - code: |
      class Jumper:
          def __init__(self):
              self.jumps = 0
              self.best = 0

          def add_jump(self, length):
              self.jumps += 1
              self.best = length
    message: '`best` now holds the latest jump, even when an earlier one was longer.'
hints:
  - '`jumps` is remembered, and `best` is not. How do the two lines that change them differ?'
  - An assignment changes the object only when it goes through `self`.
cases:
  - testCode: |
      mia = Jumper()
      for length in [410, 455, 430]:
          mia.add_jump(length)
      (mia.jumps, mia.best)
    expectedValue: '(3, 455)'
  - { testCode: 'Jumper().best', expectedValue: '0' }
  - testCode: |
      mia, leo = Jumper(), Jumper()
      mia.add_jump(500)
      leo.add_jump(380)
      (mia.best, leo.best)
    expectedValue: '(500, 380)'
    isHidden: true
