title: Guard on patrol
kind: write
difficulty: medium
lessonId: iterators
estMinutes: 10
task: |
  Write an iterator that walks between two positions for ever.

  A guard in a game walks along a wall, turns round at the end, and walks back.

  Define an iterator class `Patrol`, created as `Patrol(left, right)` from two integers, where `left` is the smaller. It gives the guard's positions one step at a time, starting at `left`, and never ends. It must work with both `next()` and `for`.

  `Patrol(1, 3)` gives `1`, `2`, `3`, `2`, `1`, `2` and so on.
solutionCode: |
  class Patrol:
      def __init__(self, left, right):
          self.ends = (left, right)
          self.position = left
          self.step = 1

      def __iter__(self):
          return self

      def __next__(self):
          current = self.position
          self.position += self.step
          if self.position in self.ends:
              self.step = -self.step
          return current
solutionNote: It remembers only a position and a direction, so an endless walk needs no list.
wrongAnswers:
  - code: |
      class Patrol:
          def __init__(self, left, right):
              self.ends = (left, right)
              self.position = left
              self.step = 1

          def __iter__(self):
              return self

          def __next__(self):
              self.position += self.step
              if self.position in self.ends:
                  self.step = -self.step
              return self.position
    message: The first position is missing. The guard moves before the starting position has been given out.
  - code: |
      class Patrol:
          def __init__(self, left, right):
              self.ends = (left, right)
              self.position = left
              self.step = 1

          def __next__(self):
              current = self.position
              self.position += self.step
              if self.position in self.ends:
                  self.step = -self.step
              return current
    message: "`next()` works, but a `for` loop doesn't. A loop calls `iter()` on the object first."
hints:
  - Apart from the guard's position, what do you need to know to take the next step?
  - Keep a step of `1` or `-1`, and change its sign when the guard arrives at either end.
  - '`__iter__` returns `self`. `__next__` saves the position, moves the guard, and returns the saved position.'
cases:
  - testCode: |
      guard = Patrol(1, 3)
      [next(guard) for _ in range(6)]
    expectedValue: '[1, 2, 3, 2, 1, 2]'
  - testCode: |
      pairs = zip("abc", Patrol(5, 9))
      [position for _, position in pairs]
    expectedValue: '[5, 6, 7]'
  - testCode: |
      guard = Patrol(0, 1)
      [next(guard) for _ in range(5)]
    expectedValue: '[0, 1, 0, 1, 0]'
    isHidden: true
  - testCode: |
      guard = Patrol(-2, 1)
      [next(guard) for _ in range(11)]
    expectedValue: '[-2, -1, 0, 1, 0, -1, -2, -1, 0, 1, 0]'
    isHidden: true
  - testCode: |
      one, two = Patrol(1, 4), Patrol(7, 9)
      [next(one), next(two), next(one)]
    expectedValue: '[1, 7, 2]'
    isHidden: true
  - testCode: |
      guard = Patrol(1, 4)
      next(guard)
      pairs = zip("ab", guard)
      [position for _, position in pairs]
    expectedValue: '[2, 3]'
    isHidden: true
