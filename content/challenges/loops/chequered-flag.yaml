title: Chequered flag
kind: drawing
difficulty: hard
lessonId: nested-loops
estMinutes: 10
task: |
  Draw the flag that ends a motor race.

  `rows` and `columns` say how many squares it has. The squares are 30 steps wide. The bottom left square is filled. Filled and empty squares then take turns, along each row and up each column. Draw only the filled squares, in any colour.

  We also try other numbers of rows and columns.

  The turtle starts facing right. The first line gives you its commands:

  - `teleport(x, y)` jumps to a point without drawing. `x` grows to the right, and `y` grows upwards.
  - `forward(30)` moves 30 steps, and `left(90)` turns 90 degrees.
  - `begin_fill()` before a shape and `end_fill()` after it fill the shape.
starterCode: |
  from turtle import *

  rows = 5
  columns = 7
solutionCode: |
  from turtle import *

  rows = 5
  columns = 7

  for y in range(rows):
      for x in range(y % 2, columns, 2):
          teleport(x * 30, y * 30)
          begin_fill()
          for side in range(4):
              forward(30)
              left(90)
          end_fill()
solutionNote: '`y % 2` is 0 and 1 in turn, so every second row starts one square later, and the step of 2 skips the empty squares.'
wrongAnswers:
  - code: |
      from turtle import *

      rows = 5
      columns = 7

      for y in range(rows):
          for x in range(0, columns, 2):
              teleport(x * 30, y * 30)
              begin_fill()
              for side in range(4):
                  forward(30)
                  left(90)
              end_fill()
    message: Every row is the same, so you get stripes. Whether a square is filled depends on its row as well as its column.
hints:
  - Use one loop for the rows, a second for the columns, and a third for the four sides of a square.
  - Count rows and columns from 0. The corner of a square is then at `column * 30` and `row * 30`.
  - A square is filled when `row + column` is even.
cases:
  - expectedDrawing:
      altText: A pattern like a chessboard, 7 squares wide and 5 high, with all four corners filled.
      aspects: [fills]
  - isHidden: true
    startingValues: { rows: '4', columns: '6' }
    expectedDrawing:
      altText: A pattern like a chessboard, 6 squares wide and 4 high, with the bottom left corner filled.
      aspects: [fills]
