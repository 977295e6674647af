title: Clock hands
kind: drawing
difficulty: medium
lessonId: arithmetic
estMinutes: 8
previews:
  import: The first line gives you its commands
  module:turtle: The turtle is a pen that draws as it moves.
task: |
  Draw the two hands of a clock that shows the time in `hour` and `minute`.

  The code already draws the face, and leaves the turtle at its centre, facing up at the 12.

  The minute hand is 85 steps long, and turns 360 degrees in 60 minutes. The hour hand is 55 steps long, and turns 360 degrees in 12 hours. It moves a little every minute, so at 3:30 it's halfway between the 3 and the 4.

  We also try other times.

  The turtle is a pen that draws as it moves. The first line gives you its commands:

  - `forward(50)` moves 50 steps, and `backward(50)` moves back without turning.
  - `right(90)` turns 90 degrees clockwise, and `left(90)` turns the other way.
starterCode: |
  from turtle import *

  hour = 10
  minute = 10

  # The face
  teleport(0, -100)
  circle(100)
  teleport(0, 0)
  left(90)

  # The hands
solutionCode: |
  from turtle import *

  hour = 10
  minute = 10

  # The face
  teleport(0, -100)
  circle(100)
  teleport(0, 0)
  left(90)

  # The hands
  minute_angle = minute * 6
  right(minute_angle)
  forward(85)
  backward(85)
  left(minute_angle)

  right(hour * 30 + minute / 2)
  forward(55)
solutionNote: The turtle turns back to the 12 after the first hand, so both angles are measured from the same direction.
wrongAnswers:
  - code: |
      from turtle import *

      hour = 10
      minute = 10

      teleport(0, -100)
      circle(100)
      teleport(0, 0)
      left(90)
      right(minute * 6)
      forward(85)
      backward(85)
      left(minute * 6)
      right(hour * 30)
      forward(55)
    message: Your hour hand points exactly at the hour. The minutes should move it on a little too.
hints:
  - How many degrees does the minute hand turn in one minute? How many does the hour hand turn in one hour?
  - After the first hand, go backward to the centre and turn left by the same angle, to face the 12 again.
  - The hour hand turns 30 degrees for each hour, plus half a degree for each minute.
cases:
  - expectedDrawing:
      altText: A round clock whose hands show ten past ten.
  - startingValues: { hour: '3', minute: '30' }
    expectedDrawing:
      altText: A round clock whose hands show half past three.
  - isHidden: true
    startingValues: { hour: '12', minute: '47' }
    expectedDrawing:
      altText: A round clock whose hands show 47 minutes past twelve.
equivalentMutants:
  - from: right(hour * 30 + minute / 2)
    to: right(hour * 30 + minute // 2)
    reason: The tip of the hand moves by at most half a pixel, which is within the tolerance.
