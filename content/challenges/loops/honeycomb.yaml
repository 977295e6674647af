title: Honeycomb
kind: drawing
difficulty: medium
lessonId: nested-loops
estMinutes: 7
task: |
  Draw a honeycomb of seven cells: one in the middle, and six around it.

  Each cell is a hexagon, with six sides of 40 steps. To draw one, turn 60 degrees after every side. The turtle starts facing right, so every cell has a flat top and a flat bottom.

  You may draw over a line as often as you like.

  The first line gives you the turtle's commands. `forward(50)` moves 50 steps. `left(90)` and `right(90)` turn 90 degrees.
starterCode: |
  from turtle import *
solutionCode: |
  from turtle import *

  for cell in range(6):
      for side in range(6):
          forward(40)
          left(60)
      forward(40)
      right(60)
solutionNote: The outer loop walks round the middle cell, and the inner loop builds a new cell on each of its sides.
wrongAnswers:
  - code: |
      from turtle import *

      for cell in range(6):
          for side in range(6):
              forward(40)
              left(60)
          right(60)
    message: All your cells start at the same corner, so they overlap. The turtle must move as well as turn between them.
  - code: |
      from turtle import *

      for cell in range(6):
          for side in range(6):
              forward(40)
              left(60)
          forward(40)
          left(60)
    message: The turtle never leaves its first cell. Between cells, it has to turn the other way.
hints:
  - Write a loop for one hexagon. The turtle ends where it began, facing the same way.
  - Imagine walking round the middle cell with right turns. Before each of its sides, draw a whole cell with left turns.
  - The outer loop repeats three things six times. They are the hexagon loop, `forward(40)` and `right(60)`.
cases:
  - expectedDrawing:
      altText: Seven hexagons that fit together, one in the middle and six around it.
equivalentMutants:
  - from: 'for cell in range(6):'
    to: 'for cell in range(7):'
    reason: The seventh cell retraces the first.
