title: Five-pointed star
kind: drawing
difficulty: easy
lessonId: for-and-range
estMinutes: 4
task: |
  Draw the star. Each side is 150 steps long.

  The turtle starts at the left tip, facing right. It draws five straight lines, and turns right by the same angle after each. By the end it has turned all the way round **twice**, which is 720 degrees.

  The first line gives you the turtle's commands. `forward(50)` moves 50 steps, and `right(90)` turns 90 degrees.
starterCode: |
  from turtle import *
solutionCode: |
  from turtle import *

  for side in range(5):
      forward(150)
      right(144)
solutionNote: All five sides are the same, so the loop describes one side and one turn, and repeats them.
wrongAnswers:
  - code: |
      from turtle import *

      for side in range(5):
          forward(150)
          right(72)
    message: Five turns of 72 degrees take the turtle round only once, so its lines never cross.
  - code: |
      from turtle import *

      for side in range(5):
          forward(150)
          right(36)
    message: 36 degrees is the angle inside a tip. The turtle has to turn much further to make a tip that sharp.
hints:
  - Repeat one line and one turn five times.
  - The five equal turns add up to 720 degrees, so each one is `720 / 5`.
cases:
  - expectedDrawing:
      altText: A five-pointed star made of five crossing lines, with one tip pointing up.
equivalentMutants:
  - from: 'for side in range(5):'
    to: 'for side in range(6):'
    reason: The sixth line retraces the first.
