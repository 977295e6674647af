title: Leftover pizza
kind: drawing
difficulty: easy
lessonId: order-of-operations
estMinutes: 6
previews:
  import: The first line gives you its commands
  module:turtle: The turtle is a pen that draws as it moves.
task: |
  Draw what is left of a pizza after some of its equal slices have been eaten.

  The turtle starts at the centre, facing right. Go 100 steps to the edge and turn left by 90 degrees. Follow the curved edge of all the slices that remain, then return to the centre. A whole pizza is 360 degrees.

  Fill the shape with any colour. We also try other values for `slices` and `eaten`.

  The turtle is a pen that draws as it moves. The first line gives you its commands:

  - `forward(100)` moves 100 steps, and `left(90)` turns 90 degrees.
  - `circle(100, 45)` curves left along 45 degrees of a circle with a radius of 100.
  - `home()` goes straight back to the start.
  - `color("orange")` chooses a colour.
  - `begin_fill()` before a shape and `end_fill()` after it fill the shape.
starterCode: |
  from turtle import *

  slices = 8
  eaten = 1
solutionCode: |
  from turtle import *

  slices = 8
  eaten = 1

  share = (slices - eaten) / slices
  color("orange")
  begin_fill()
  forward(100)
  left(90)
  circle(100, share * 360)
  home()
  end_fill()
solutionNote: The parentheses make Python subtract before it divides, so `share` is the fraction of the pizza that is left.
wrongAnswers:
  - code: |
      from turtle import *

      slices = 8
      eaten = 1

      color("orange")
      begin_fill()
      forward(100)
      left(90)
      circle(100, eaten / slices * 360)
      home()
      end_fill()
    message: That's the part that was eaten. First work out how many slices are left.
hints:
  - With 8 slices and 1 eaten, 7 eighths of the 360 degrees are left.
  - The fraction that is left is `(slices - eaten) / slices`. Without the parentheses, Python would divide first.
  - Between `begin_fill()` and `end_fill()`, call `forward`, `left`, `circle` and `home`, in that order.
cases:
  - expectedDrawing:
      altText: A filled circle with one eighth missing, just below the right-hand side.
      aspects: [fills]
  - startingValues: { slices: '6', eaten: '2' }
    expectedDrawing:
      altText: A filled circle with one third missing at the lower right.
      aspects: [fills]
  - isHidden: true
    startingValues: { slices: '16', eaten: '3' }
    expectedDrawing:
      altText: A filled circle with three sixteenths missing at the lower right.
      aspects: [fills]
equivalentMutants:
  - from: color("orange")
    to: pass
    reason: The task allows any colour.
  - from: home()
    to: pass
    reason: end_fill closes the shape along the same line.
