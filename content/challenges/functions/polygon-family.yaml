title: A family of shapes
kind: drawing
difficulty: easy
lessonId: parameters-and-return
estMinutes: 5
task: |
  Draw six shapes that share their bottom side, all with one function.

  Define `polygon(sides, length)`. It draws a shape with `sides` equal sides, each `length` steps long. It starts wherever the turtle is, and turns left after each side. The turns are equal, and add up to 360 degrees.

  Call it for 3, 4, 5, 6, 7 and 8 sides, all with a length of 80. We also call it with other numbers.

  The turtle starts facing right. The first line gives you its commands. `forward(50)` moves 50 steps, and `left(90)` turns 90 degrees.
starterCode: |
  from turtle import *
solutionCode: |
  from turtle import *


  def polygon(sides, length):
      for side in range(sides):
          forward(length)
          left(360 / sides)


  for sides in range(3, 9):
      polygon(sides, 80)
solutionNote: The function works out the angle from `sides`, so the same three lines draw every shape.
wrongAnswers:
  - code: |
      from turtle import *


      def polygon(sides, length):
          for side in range(sides):
              forward(length)
              left(360 // sides)


      for sides in range(3, 9):
          polygon(sides, 80)
    message: The shape with seven sides doesn't close. Its angle isn't a whole number, and your division drops the fraction.
hints:
  - Inside the function, repeat one `forward` and one `left` for each side.
  - Each turn is `360 / sides` degrees.
  - Under the function, loop over `range(3, 9)` and call it with each number.
cases:
  - expectedDrawing:
      altText: Six shapes inside each other, from a triangle to an octagon, all on the same bottom side.
  - testCode: polygon(5, 120)
    expectedDrawing:
      altText: One shape with five equal sides.
  - isHidden: true
    testCode: |
      from turtle import forward
      forward(70)
      polygon(11, 50)
    expectedDrawing:
      altText: A line that leads to one shape with eleven equal sides.
equivalentMutants:
  - from: 'for sides in range(3, 9):'
    to: 'for sides in range(2, 9):'
    reason: A shape with two sides only retraces the shared side.
