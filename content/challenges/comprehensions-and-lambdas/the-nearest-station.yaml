title: The nearest station
kind: write
difficulty: medium
lessonId: lambda-and-sort-keys
estMinutes: 7
task: |
  Return the name of the station that is the shortest walk away.

  The city's streets form a grid. A walk's length is the distance across plus the distance up or down. From `(1, 1)` to `(4, 0)`, that's 3 + 1.

  Define `find_nearest(stations, x, y)`, where `x` and `y` are your position. `stations` is a list of one or more tuples, each with a name, an x and a y. If several are equally near, choose the earliest in the list.

  For `[("Zoo", 4, 0), ("Bay", 1, 7)]`, `1` and `1`, it returns `"Zoo"`.
solutionCode: |
  def find_nearest(stations, x, y):
      nearest = min(
          stations,
          key=lambda station: (
              abs(station[1] - x)
              + abs(station[2] - y)
          ),
      )
      return nearest[0]
solutionNote: '`min` compares the distances but returns the station itself, and it keeps the first one when there''s a tie.'
wrongAnswers:
  - code: |
      def find_nearest(stations, x, y):
          nearest = min(
              stations,
              key=lambda station: (
                  (station[1] - x)
                  + (station[2] - y)
              ),
          )
          return nearest[0]
    message: A station that is far to the left or far below seems near. A distance can't be negative.
  - code: |
      def find_nearest(stations, x, y):
          nearest = min(
              stations,
              key=lambda station: (
                  abs(station[1] - x)
                  + abs(station[2] - y), station[0]
              ),
          )
          return nearest[0]
    message: A tie is decided by the alphabet. It should go to the station that comes first in the list.
  - code: |
      def find_nearest(stations, x, y):
          nearest = min(
              stations,
              key=lambda station: (
                  (station[1] - x) ** 2
                  + (station[2] - y) ** 2
              ),
          )
          return nearest[0]
    message: You're measuring a straight line, but you can't walk through buildings. Add the two distances as they are.
hints:
  - '`min` accepts a `key`, just as `sorted` does. Which number should it compare for each station?'
  - A lambda inside your function can use `x` and `y`. `abs` removes the sign from a difference.
  - '`min` returns the whole tuple, so take the name from it.'
cases:
  - testCode: |
      stops = [("Zoo", 4, 0), ("Bay", 1, 7)]
      find_nearest(stops, 1, 1)
    expectedValue: '"Zoo"'
  - testCode: |
      stops = [("Mill", 0, 0), ("Park", 9, 8)]
      find_nearest(stops, 7, 7)
    expectedValue: '"Park"'
  - testCode: |
      stops = [("West", 2, 5), ("East", 8, 5)]
      find_nearest(stops, 5, 5)
    expectedValue: '"West"'
    isHidden: true
  - testCode: |
      stops = [("Hill", 3, 3), ("Dock", 0, 5)]
      find_nearest(stops, 0, 0)
    expectedValue: '"Dock"'
    isHidden: true
  - testCode: |
      stops = [("A", -6, 2), ("B", 6, -2), ("C", 6, 2)]
      find_nearest(stops, 6, 2)
    expectedValue: '"C"'
    isHidden: true
  - testCode: |
      stops = [("Farm", 900, -900), ("Pier", 600, 700)]
      find_nearest(stops, 0, 0)
    expectedValue: '"Pier"'
    isHidden: true
