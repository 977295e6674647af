title: Golden spiral
kind: drawing
difficulty: hard
lessonId: loop-patterns
estMinutes: 10
task: |
  Draw a spiral that curves through a set of growing squares.

  The first two squares have sides of 10 steps. After that, each side is as long as the two before it added together: 20, 30, 50 and so on. `squares` says how many there are, and we also try other numbers.

  The turtle starts facing right. Draw a square with left turns. Then draw a quarter of a circle, whose radius is the square's side. That takes the turtle to the opposite corner, ready for the next square.

  The first line gives you the turtle's commands:

  - `forward(50)` moves 50 steps, and `left(90)` turns 90 degrees.
  - `circle(50, 90)` curves left along a quarter of a circle with a radius of 50.
starterCode: |
  from turtle import *

  squares = 8
solutionCode: |
  from turtle import *

  squares = 8

  previous = 0
  size = 10
  for square in range(squares):
      for side in range(4):
          forward(size)
          left(90)
      circle(size, 90)
      total = previous + size
      previous = size
      size = total
solutionNote: The loop remembers only the last two sizes, and `total` keeps their sum safe while both are replaced.
wrongAnswers:
  - code: |
      from turtle import *

      squares = 8

      previous = 0
      size = 10
      for square in range(squares):
          for side in range(4):
              forward(size)
              left(90)
          circle(size, 90)
          previous = size
          size = previous + size
    message: Your squares double in size. That happens when the earlier size is replaced before it has been added.
hints:
  - Each iteration draws one square and one quarter of a circle, then works out the next size.
  - Keep two variables, for this size and the previous one. If they start at 10 and 0, the second size is 10 too.
  - Store their sum in a third variable first. Then move `size` into `previous`, and the sum into `size`.
cases:
  - expectedDrawing:
      altText: Eight growing squares that fit into a rectangle, with a spiral curving through them.
  - isHidden: true
    startingValues: { squares: '5' }
    expectedDrawing:
      altText: Five growing squares that fit into a rectangle, with a spiral curving through them.
