title: The cheap car park
kind: debug
difficulty: medium
lessonId: dates-and-times
estMinutes: 6
task: |
  Find out why long stays at the airport car park cost so little.

  `count_hours(arrive, leave)` takes two times in ISO format, and should return the hours to pay for. Part of an hour counts as a whole one, so 09:00 to 11:30 on the same day is `3`.

  Short stays are right. But one driver left two days later, at 11:30, and paid for `3` hours instead of `51`.
starterCode: |
  import math
  from datetime import datetime


  def count_hours(arrive, leave):
      start = datetime.fromisoformat(arrive)
      end = datetime.fromisoformat(leave)
      stay = end - start
      hours = stay.seconds / 3600
      return math.ceil(hours)
solutionCode: |
  import math
  from datetime import datetime


  def count_hours(arrive, leave):
      start = datetime.fromisoformat(arrive)
      end = datetime.fromisoformat(leave)
      stay = end - start
      hours = stay.total_seconds() / 3600
      return math.ceil(hours)
solutionNote: '`total_seconds()` measures the whole duration, while `seconds` is only what is left after the whole days.'
wrongAnswers:
  - code: |
      import math
      from datetime import datetime


      def count_hours(arrive, leave):
          start = datetime.fromisoformat(arrive)
          end = datetime.fromisoformat(leave)
          stay = end - start
          hours = stay.seconds / 3600
          return math.ceil(hours)
    message: Whole days are still free. A `timedelta` keeps its length in separate parts, and you use only one of them.
  - code: |
      import math
      from datetime import datetime


      def count_hours(arrive, leave):
          start = datetime.fromisoformat(arrive)
          end = datetime.fromisoformat(leave)
          stay = end - start
          hours = stay.days + stay.seconds / 3600
          return math.ceil(hours)
    message: The days are counted now, but each one adds only a single hour.
hints:
  - Print `stay` and `stay.seconds` for the long visit. Are they the same length of time?
  - A `timedelta` keeps whole days in `days`, and only the rest in `seconds`.
  - Add the hours of the whole days, or use the method `total_seconds()`, which includes them.
cases:
  - testCode: |
      count_hours(
          "2031-05-14 09:00",
          "2031-05-14 11:30",
      )
    expectedValue: '3'
  - testCode: |
      count_hours(
          "2031-05-14 09:00",
          "2031-05-16 11:30",
      )
    expectedValue: '51'
  - testCode: |
      count_hours(
          "2031-05-14 09:00",
          "2031-05-15 09:00",
      )
    expectedValue: '24'
    isHidden: true
  - testCode: |
      count_hours(
          "2031-05-14 23:30",
          "2031-05-15 00:10",
      )
    expectedValue: '1'
    isHidden: true
  - testCode: |
      count_hours(
          "2031-05-01 08:00",
          "2031-05-11 08:01",
      )
    expectedValue: '241'
    isHidden: true
