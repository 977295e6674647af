id: add-up-track-lengths
title: Add up the track lengths
estMinutes: 5
task: |
  Make `Duration` work with `print` and `+`.

  A duration prints as minutes, a colon and two digits of seconds, so `Duration(185)` prints as `3:05`. In an f-string, `{seconds:02}` adds that leading zero.

  Adding two durations gives a new `Duration` and changes neither of them.
starterCode: |
  class Duration:
      def __init__(self, seconds):
          self.seconds = seconds
solutionCode: |
  class Duration:
      def __init__(self, seconds):
          self.seconds = seconds

      def __str__(self):
          minutes = self.seconds // 60
          seconds = self.seconds % 60
          return f"{minutes}:{seconds:02}"

      def __add__(self, other):
          total = self.seconds
          total += other.seconds
          return Duration(total)
solutionNote: '`__add__` returns a new `Duration`, so a sum can be printed or added to again.'
wrongAnswers:
  - code: |
      class Duration:
          def __init__(self, seconds):
              self.seconds = seconds

          def __str__(self):
              minutes = self.seconds // 60
              seconds = self.seconds % 60
              return f"{minutes}:{seconds:02}"

          def __add__(self, other):
              return self.seconds + other.seconds
    message: Adding two durations gives a plain number. A number doesn't print as minutes and seconds, and has no `seconds` attribute.
  - code: |
      class Duration:
          def __init__(self, seconds):
              self.seconds = seconds

          def __str__(self):
              minutes = self.seconds // 60
              seconds = self.seconds % 60
              return f"{minutes}:{seconds}"

          def __add__(self, other):
              total = self.seconds
              total += other.seconds
              return Duration(total)
    message: Seconds below 10 have lost their leading zero, so `3:05` shows as `3:5`.
  - code: |
      class Duration:
          def __init__(self, seconds):
              self.seconds = seconds

          def __str__(self):
              minutes = self.seconds // 60
              seconds = self.seconds % 60
              return f"{minutes}:{seconds:02}"

          def __add__(self, other):
              self.seconds += other.seconds
              return self
    message: Adding changes the duration on the left of the `+`. The sum should be a new object.
distractorLines:
  - '        return total'
hints:
  - You need `__str__(self)` and `__add__(self, other)`.
  - '`// 60` gives the minutes and `% 60` the seconds. Return them in an f-string, rather than printing them.'
  - In `__add__`, pass the total number of seconds to `Duration` and return that new object.
cases:
  - testCode: print(Duration(185))
    expectedOutput: '3:05'
  - testCode: print(Duration(200) + Duration(430))
    expectedOutput: '10:30'
  - testCode: |
      intro = Duration(40)
      song = Duration(80)
      both = intro + song
      print(intro, song, both.seconds)
    expectedOutput: '0:40 1:20 120'
  - testCode: print(Duration(59), Duration(60), Duration(0))
    expectedOutput: '0:59 1:00 0:00'
    isHidden: true
  - testCode: 'print(Duration(3725))'
    expectedOutput: '62:05'
    isHidden: true
