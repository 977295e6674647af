title: Seashell
kind: drawing
difficulty: easy
lessonId: for-and-range
estMinutes: 4
task: |
  Draw the seashell from circles that grow as the turtle turns.

  The turtle starts facing right. The first circle has a radius of 10, the next 15, then 20, and so on. The last has a radius of 100. After each circle, turn left by 12 degrees.

  The first line gives you the turtle's commands. `circle(50)` draws a circle with a radius of 50, and ends where it began. `left(90)` turns 90 degrees.
starterCode: |
  from turtle import *
solutionCode: |
  from turtle import *

  for radius in range(10, 105, 5):
      circle(radius)
      left(12)
solutionNote: The range supplies each radius directly, so the loop needs no counter and no arithmetic.
wrongAnswers:
  - code: |
      from turtle import *

      for radius in range(10, 100, 5):
          circle(radius)
          left(12)
    message: The biggest circle is missing. A range never includes its stop.
hints:
  - Let the loop variable be the radius.
  - Use a range with a start, a stop and a step. To include 100, the stop must be above 100.
cases:
  - expectedDrawing:
      altText: Nineteen circles through one point. They grow as they turn, like a spiral shell.
