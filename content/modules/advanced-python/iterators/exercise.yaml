id: measure-the-changes
title: Measure the changes
estMinutes: 5
task: |
  An electricity meter sends its readings as an iterable, which may be a list or an iterator. There is always at least one reading.

  Finish `list_changes` so that it returns a list of the increases from each reading to the next. The readings 10, 14 and 15 give `[4, 1]`. Try taking the first reading with `next()`.
starterCode: |
  def list_changes(readings):
      changes = []
      return changes
solutionCode: |
  def list_changes(readings):
      changes = []
      iterator = iter(readings)
      previous = next(iterator)
      for reading in iterator:
          changes.append(reading - previous)
          previous = reading
      return changes
wrongAnswerCode: |
  def list_changes(readings):
      changes = []
      previous = next(iter(readings))
      for reading in readings:
          changes.append(reading - previous)
          previous = reading
      return changes
distractorLines:
  - '    previous = readings[0]'
  - '    for reading in readings:'
hints:
  - An iterator has no indexes. Call `iter(readings)` once and give the result a name; that works for lists and iterators alike.
  - After `next()` has taken the first reading, a `for` loop over the same iterator starts at the second.
  - On each pass, append the difference, then remember this reading as the previous one.
cases:
  - testCode: list_changes([10, 14, 15])
    expectedValue: '[4, 1]'
  - testCode: list_changes(iter([2, 5, 5, 12]))
    expectedValue: '[3, 0, 7]'
  - testCode: list_changes(iter([40]))
    expectedValue: '[]'
