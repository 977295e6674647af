title: Lightning bolt
kind: drawing
difficulty: easy
lessonId: variables
estMinutes: 5
previews:
  import: The first line gives you the turtle's commands.
  module:turtle: The turtle is a pen that draws as it moves.
task: |
  Draw the lightning bolt, with the three variables as the lengths of its sides.

  The turtle is a pen that draws as it moves. The first line gives you the turtle's commands. `forward(50)` draws a line 50 steps long. `left(90)` and `right(90)` turn the turtle by 90 degrees.

  The turtle starts at the top tip, facing right. First turn right by 120 degrees. Then draw half of the bolt:

  - a `long` side, then a left turn of 120 degrees
  - a `short` side, then a right turn of 100 degrees
  - a `medium` side

  You're now at the bottom tip. Turn left by 160 degrees, and draw the same half again.

  We also try other values for the three variables.
starterCode: |
  from turtle import *

  long = 200
  medium = 130
  short = 80
solutionCode: |
  from turtle import *

  long = 200
  medium = 130
  short = 80

  right(120)
  forward(long)
  left(120)
  forward(short)
  right(100)
  forward(medium)

  left(160)
  forward(long)
  left(120)
  forward(short)
  right(100)
  forward(medium)
solutionNote: Each length is written once and used twice, so the two halves still meet when you change a value.
wrongAnswers:
  - code: |
      from turtle import *

      long = 200
      medium = 130
      short = 80

      right(120)
      forward(200)
      left(120)
      forward(80)
      right(100)
      forward(130)
      left(160)
      forward(200)
      left(120)
      forward(80)
      right(100)
      forward(130)
    message: Your bolt stays the same size when the variables change. Give `forward` their names, not their numbers.
hints:
  - Write one command on each line, in the order that the task gives them. Run your code after every few lines.
  - A variable's name can go wherever a number can, as in `forward(long)`.
  - Begin with `right(120)`, `forward(long)` and `left(120)`. You need twelve commands in all.
cases:
  - expectedDrawing:
      altText: The outline of a lightning bolt, with sharp tips at the top and the bottom.
  - isHidden: true
    startingValues: { long: '140', medium: '100', short: '60' }
    expectedDrawing:
      altText: A smaller lightning bolt.
