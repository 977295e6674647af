title: Sliding window
kind: write
difficulty: medium
lessonId: generators
estMinutes: 10
task: |
  Yield every group of neighbours from a stream of values.

  A sports watch looks at your latest few heartbeats each time a new one arrives.

  Define a generator function `slide_window(items, size)`. It yields a tuple of each `size` items in a row, moving along by one item each time. `size` is at least 1. With too few items, it yields nothing.

  `items` can be any iterable, even an endless one, so take an item only when the next tuple needs it.

  For `[1, 2, 3, 4]` and a size of `3`, it yields `(1, 2, 3)` and then `(2, 3, 4)`.
solutionCode: |
  from collections import deque


  def slide_window(items, size):
      window = deque(maxlen=size)
      for item in items:
          window.append(item)
          if len(window) == size:
              yield tuple(window)
solutionNote: The deque drops its oldest item by itself, so only `size` items are ever kept.
wrongAnswers:
  - code: |
      from collections import deque


      def slide_window(items, size):
          window = deque(maxlen=size)
          for item in list(items):
              window.append(item)
              if len(window) == size:
                  yield tuple(window)
    message: The tuples are right, but you read all the items before you yield the first one. An endless stream would never start.
  - code: |
      from collections import deque


      def slide_window(items, size):
          window = deque(maxlen=size)
          for item in items:
              window.append(item)
              yield tuple(window)
    message: The first tuples are too short. Nothing should come out until the window is full.
hints:
  - An iterator has no length and can't be sliced. Which items do you have to remember?
  - Loop over the items, and keep the latest ones in a `deque` with `maxlen=size`.
  - After each new item, yield the deque as a tuple, but only if it is full.
cases:
  - { testCode: 'list(slide_window([1, 2, 3, 4], 3))', expectedValue: '[(1, 2, 3), (2, 3, 4)]' }
  - testCode: |
      beats = iter([70, 72, 75, 71])
      windows = slide_window(beats, 2)
      (next(windows), list(beats))
    expectedValue: '((70, 72), [75, 71])'
  - { testCode: 'list(slide_window([1, 2], 3))', expectedValue: '[]', isHidden: true }
  - testCode: list(slide_window("aab", 1))
    expectedValue: '[("a",), ("a",), ("b",)]'
    isHidden: true
  - { testCode: 'list(slide_window(iter([0, 5]), 2))', expectedValue: '[(0, 5)]', isHidden: true }
  - testCode: |
      list(slide_window([1, 2], 2))
      list(slide_window([8, 9], 2))
    expectedValue: '[(8, 9)]'
    isHidden: true
  - { description: 'Has a generator function', requiresAnyOf: [yield] }
