title: Sierpinski's triangle
kind: drawing
difficulty: hard
lessonId: call-stack
estMinutes: 10
task: |
  Draw a triangle made of smaller triangles, with a function that calls itself.

  Define `triangle(size, depth)`. At depth 0, it draws a plain triangle that points up, with three sides of `size` steps. At any greater depth, it draws three copies of the picture for `depth - 1`. Each copy is half the size, and sits in one corner of the big triangle.

  The turtle starts at the bottom left corner, facing right. You may draw over a line as often as you like. The call in the editor should draw the target, and we also try other calls.

  The first line gives you the turtle's commands. `forward(50)` moves 50 steps, and `left(120)` turns a triangle's corner.
starterCode: |
  from turtle import *

  # Define triangle here


  triangle(280, 3)
solutionCode: |
  from turtle import *


  def triangle(size, depth):
      for corner in range(3):
          if depth > 0:
              half = size / 2
              triangle(half, depth - 1)
          forward(size)
          left(120)


  triangle(280, 3)
solutionNote: Every call ends where it began, so the turtle can walk round the big triangle and draw a smaller one at each corner.
wrongAnswers:
  - code: |
      from turtle import *


      def triangle(size, depth):
          if depth == 0:
              return
          for corner in range(3):
              triangle(size / 2, depth - 1)
              forward(size)
              left(120)


      triangle(280, 3)
    message: The smallest triangles are missing. At depth 0, the function should still draw one plain triangle.
hints:
  - Write depth 0 first. Make sure that the turtle ends where it began, facing the same way.
  - Walk round the big triangle. At each corner, the turtle is in the right position to start a smaller copy.
  - In the loop, call `triangle(size / 2, depth - 1)` before each side, but only if `depth` is above 0.
cases:
  - expectedDrawing:
      altText: A large triangle made of 27 small ones, with upside-down triangular gaps between them.
  - testCode: triangle(160, 1)
    expectedDrawing:
      altText: A triangle made of three smaller ones, with one gap in the middle.
  - isHidden: true
    testCode: triangle(120, 0)
    expectedDrawing:
      altText: One plain triangle.
  - description: Has a function that calls itself
    requiresAnyOf: [recursion]
equivalentMutants:
  - from: half = size / 2
    to: half = size // 2
    reason: Each side shrinks by less than one pixel, which is within the tolerance.
