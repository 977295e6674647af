id: register-a-runner
title: Register a runner
estMinutes: 3
task: |
  Give `Runner` an initialiser that sets three attributes.

  Give `Runner` an initialiser that takes a `name` and a `distance`, and stores them in attributes with the same names. If no distance is given, it is `5`.

  Every runner also starts with an empty list of their own, in an attribute called `laps`.
starterCode: |
  class Runner:
      pass
solutionCode: |
  class Runner:
      def __init__(self, name, distance=5):
          self.name = name
          self.distance = distance
          self.laps = []
solutionNote: The list is created inside `__init__`, so no two runners share their laps.
wrongAnswers:
  - code: |
      class Runner:
          def __init__(self, name, distance=5):
              self.name = name
              self.distance = distance
              laps = []
    message: A runner has no `laps` attribute. A plain name inside `__init__` is a local variable, and it's gone when the call ends.
  - code: |
      class Runner:
          def __init__(self, name, distance=5, laps=[]):
              self.name = name
              self.distance = distance
              self.laps = laps
    message: All the runners share one list of laps. A new list has to be created each time `__init__` runs.
  - code: |
      class Runner:
          def __init__(self, name, distance):
              self.name = name
              self.distance = distance
              self.laps = []
    message: A runner can't be created from a name alone. The distance needs a default.
distractorLines:
  - '        laps = []'
  - '        return self'
hints:
  - Define `__init__` inside the class. Its parameters are `self`, `name` and `distance`, which needs a default.
  - Write three assignments that start with `self.`. The list needs no parameter, because it always starts as `[]`.
cases:
  - testCode: |
      runner = Runner("Mo", 10)
      (runner.name, runner.distance)
    expectedValue: '("Mo", 10)'
  - testCode: Runner("Tess").distance
    expectedValue: '5'
  - testCode: |
      mo = Runner("Mo")
      tess = Runner("Tess")
      mo.laps.append(92)
      (mo.laps, tess.laps)
    expectedValue: ([92], [])
  - testCode: |
      runner = Runner("Ivy", distance=21)
      (runner.name, runner.distance, runner.laps)
    expectedValue: '("Ivy", 21, [])'
    isHidden: true
  - testCode: |
      mo = Runner("Mo", 10)
      tess = Runner("Tess")
      (mo.name, mo.distance, tess.distance)
    expectedValue: '("Mo", 10, 5)'
    isHidden: true
