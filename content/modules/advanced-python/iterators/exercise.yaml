id: fill-the-lift
title: Fill the lift
estMinutes: 5
task: |
  Take only the first few names from any iterable.

  People are waiting for a lift (an elevator). `queue` is an iterable of their names, which may be a list or an iterator.

  Finish `fill_lift` so that it returns a list of the first `spaces` names, or all of them if there are fewer. Take no more names than you need, so that an iterator still has the rest for the next trip.
starterCode: |
  def fill_lift(queue, spaces):
      names = []
      return names
solutionCode: |
  def fill_lift(queue, spaces):
      names = []
      iterator = iter(queue)
      while len(names) < spaces:
          try:
              name = next(iterator)
          except StopIteration:
              break
          names.append(name)
      return names
solutionNote: It checks for space before it calls `next`, so no name is taken and then lost.
wrongAnswers:
  - code: |
      def fill_lift(queue, spaces):
          return list(queue)[:spaces]
    message: The right people get in, but the rest of the queue has gone. Reading an iterator to its end uses up every name.
  - code: |
      def fill_lift(queue, spaces):
          names = []
          for name in queue:
              if len(names) == spaces:
                  break
              names.append(name)
          return names
    message: One person disappears from the queue. Their name is taken before you find that the lift is full.
distractorLines:
  - '            name = next(iter(queue))'
  - '        except IndexError:'
hints:
  - An iterator cannot be sliced. Call `iter(queue)` once and give the result a name; that works for lists and iterators alike.
  - While there is space, take one name with `next()` and append it.
  - If the queue ends first, `next()` raises `StopIteration`. Catch it and leave the loop.
cases:
  - testCode: fill_lift(["Al", "Bo", "Cy"], 2)
    expectedValue: '["Al", "Bo"]'
  - testCode: fill_lift(iter(["Di"]), 4)
    expectedValue: '["Di"]'
  - testCode: |
      queue = iter(["Al", "Bo", "Cy"])
      first = fill_lift(queue, 1)
      (first, list(queue))
    expectedValue: '(["Al"], ["Bo", "Cy"])'
  - testCode: |
      queue = iter(["Al", "Bo"])
      (fill_lift(queue, 0), list(queue))
    expectedValue: '([], ["Al", "Bo"])'
    isHidden: true
  - { testCode: 'fill_lift([], 3)', expectedValue: '[]', isHidden: true }
  - testCode: |
      queue = iter(["Al", "Bo", "Cy"])
      fill_lift(queue, 2)
      fill_lift(queue, 2)
    expectedValue: '["Cy"]'
    isHidden: true
