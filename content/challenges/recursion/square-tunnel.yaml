title: Tunnel of squares
kind: drawing
difficulty: easy
lessonId: thinking-recursively
estMinutes: 7
task: |
  Draw squares inside squares, with a function that calls itself.

  Define `tunnel(size, count)`, which draws `count` squares. The first has sides of `size` steps. The turtle starts at its bottom left corner, facing right, and draws it with left turns.

  The next square joins the middles of those sides. To get there, go halfway along the first side and turn left by 45 degrees. Its sides are `size * 0.707` steps long, and it's the start of a smaller tunnel.

  The call in the editor should draw the target. We also try other calls.

  The first line gives you the turtle's commands. `forward(50)` moves 50 steps, and `left(90)` turns 90 degrees.
starterCode: |
  from turtle import *

  # Define tunnel here


  tunnel(240, 8)
solutionCode: |
  from turtle import *


  def tunnel(size, count):
      if count == 0:
          return
      for side in range(4):
          forward(size)
          left(90)
      forward(size / 2)
      left(45)
      tunnel(size * 0.707, count - 1)


  tunnel(240, 8)
solutionNote: Each call draws only one square and moves into position, then leaves the rest to a call with a smaller count.
wrongAnswers:
  - code: |
      from turtle import *


      def tunnel(size, count):
          if count == 1:
              return
          for side in range(4):
              forward(size)
              left(90)
          forward(size / 2)
          left(45)
          tunnel(size * 0.707, count - 1)


      tunnel(240, 8)
    message: The smallest square is missing. Your base case stops while there's still one square to draw.
hints:
  - A tunnel of 8 squares is one square with a tunnel of 7 inside it. Which count needs no drawing at all?
  - Return at once when `count` is 0. Otherwise draw a square, move and turn.
  - The last line of the function is `tunnel(size * 0.707, count - 1)`.
cases:
  - expectedDrawing:
      altText: Eight squares inside each other. The corners of each touch the middles of the sides around it.
  - testCode: tunnel(160, 3)
    expectedDrawing:
      altText: Three squares inside each other. The middle one stands on a corner.
  - isHidden: true
    testCode: tunnel(100, 1)
    expectedDrawing:
      altText: One square.
  - description: Has a function that calls itself
    requiresAnyOf: [recursion]
equivalentMutants:
  - from: 'for side in range(4):'
    to: 'for side in range(5):'
    reason: The next square starts at the middle of another side, and is the same square.
