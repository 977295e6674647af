title: The missing lap times
kind: debug
difficulty: easy
lessonId: passing-mutable-objects
estMinutes: 4
task: |
  Fix the function that damages a runner's list of lap times.

  `get_fastest(laps, count)` should return a list of the `count` smallest times, smallest first. `count` is never more than the number of laps.

  For `[62, 58, 60]` and `2`, it returns `[58, 60]`, which is right. But afterwards the runner's own list is only `[62]`. That list must keep all its times, in their original order.
starterCode: |
  def get_fastest(laps, count):
      ranked = laps
      ranked.sort()
      fastest = []
      for turn in range(count):
          fastest.append(ranked.pop(0))
      return fastest
solutionCode: |
  def get_fastest(laps, count):
      ranked = sorted(laps)
      return ranked[:count]
solutionNote: Both `sorted` and a slice make new lists, so the caller's list is only read.
wrongAnswers:
  - code: |
      def get_fastest(laps, count):
          ranked = laps
          ranked.sort()
          fastest = []
          for turn in range(count):
              fastest.append(ranked.pop(0))
          return fastest
    message: The caller's list loses its fastest times. Giving a list a second name doesn't copy it.
  - code: |
      def get_fastest(laps, count):
          laps.sort()
          return laps[:count]
    message: No times are lost now, but the caller's list is in a different order. `sort` changes the list itself.
hints:
  - The caller's name, `laps` and `ranked` are three names. How many lists do they refer to?
  - '`sort` and `pop` both change a list. Make sure that they get a separate one to work on.'
cases:
  - testCode: |
      times = [62, 58, 60]
      get_fastest(times, 2)
      times
    expectedValue: '[62, 58, 60]'
  - { testCode: 'get_fastest([62, 58, 60], 2)', expectedValue: '[58, 60]' }
  - testCode: get_fastest([71, 69, 71, 69], 4)
    expectedValue: '[69, 69, 71, 71]'
    isHidden: true
  - testCode: |
      times = [55, 54]
      get_fastest(times, 0), times
    expectedValue: ([], [55, 54])
    isHidden: true
  - { testCode: 'get_fastest([64, 61, 64], 2)', expectedValue: '[61, 64]', isHidden: true }
