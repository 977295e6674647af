title: Points of the compass
kind: write
difficulty: easy
lessonId: dataclasses-and-enums
estMinutes: 6
task: |
  Use an enum to work out which way a ship is facing.

  Define an enum `Compass` with the members `NORTH`, `EAST`, `SOUTH` and `WEST`. Their values are angles: `0`, `90`, `180` and `270`.

  Then define `turn_ship(facing, angle)`. It takes a member, and returns the member that the ship faces after the turn. The angle is any multiple of 90. A positive one turns right, and a negative one turns left.

  For example, `turn_ship(Compass.EAST, 90)` returns `Compass.SOUTH`.
solutionCode: |
  from enum import Enum


  class Compass(Enum):
      NORTH = 0
      EAST = 90
      SOUTH = 180
      WEST = 270


  def turn_ship(facing, angle):
      total = facing.value + angle
      return Compass(total % 360)
solutionNote: The values do the arithmetic and `%` keeps it on the circle, so no direction needs an `if`.
wrongAnswers:
  - code: |
      from enum import Enum


      class Compass(Enum):
          NORTH = 0
          EAST = 90
          SOUTH = 180
          WEST = 270


      def turn_ship(facing, angle):
          total = facing.value + angle
          return Compass(total)
    message: A turn that passes north gives an angle that no member has. After 360 degrees, the circle starts again.
  - code: |
      from enum import Enum


      class Compass(Enum):
          NORTH = 0
          EAST = 90
          SOUTH = 180
          WEST = 270


      def turn_ship(facing, angle):
          total = facing.value + angle
          return total % 360
    message: You return the angle as a number. The caller needs the member that has this value.
hints:
  - How do you get from a member to its number, and from a number back to a member?
  - '`facing.value` is the angle, and `Compass(180)` is `Compass.SOUTH`.'
  - '`% 360` brings any angle, even a negative one, back into the range from 0 to 359.'
cases:
  - { testCode: 'turn_ship(Compass.EAST, 90).name', expectedValue: '"SOUTH"' }
  - { testCode: 'turn_ship(Compass.WEST, 90).name', expectedValue: '"NORTH"' }
  - { testCode: 'turn_ship(Compass.NORTH, -90).name', expectedValue: '"WEST"', isHidden: true }
  - { testCode: 'turn_ship(Compass.SOUTH, 990).name', expectedValue: '"EAST"', isHidden: true }
  - testCode: '{point.name: point.value for point in Compass}'
    expectedValue: '{"NORTH": 0, "EAST": 90, "SOUTH": 180, "WEST": 270}'
    isHidden: true
