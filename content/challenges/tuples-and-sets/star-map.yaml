title: Star map
kind: drawing
difficulty: easy
lessonId: unpacking
estMinutes: 5
task: |
  Draw the stars called the Plough, with a line from each star to the next.

  Each tuple in `stars` holds a star's `x`, its `y` and the width of its dot. No line leads to the first star. Use one colour for everything. We also try another group of stars.

  The turtle starts at the point (0, 0). The first line gives you its commands:

  - `goto(x, y)` draws a line to a point.
  - `teleport(x, y)` jumps to a point without drawing.
  - `dot(20)` paints a dot 20 steps wide.
starterCode: |
  from turtle import *

  stars = [
      (-150, 40, 24), (-95, 70, 18),
      (-50, 55, 24), (5, 35, 12),
      (20, -20, 18), (105, -25, 18),
      (120, 45, 24),
  ]
solutionCode: |
  from turtle import *

  stars = [
      (-150, 40, 24), (-95, 70, 18),
      (-50, 55, 24), (5, 35, 12),
      (20, -20, 18), (105, -25, 18),
      (120, 45, 24),
  ]

  x, y, size = stars[0]
  teleport(x, y)
  for x, y, size in stars:
      goto(x, y)
      dot(size)
solutionNote: Unpacking gives the three parts of each tuple clear names, so there's no `star[2]` to puzzle over.
wrongAnswers:
  - code: |
      from turtle import *

      stars = [
          (-150, 40, 24), (-95, 70, 18),
          (-50, 55, 24), (5, 35, 12),
          (20, -20, 18), (105, -25, 18),
          (120, 45, 24),
      ]

      for x, y, size in stars:
          goto(x, y)
          dot(size)
    message: The turtle draws a line on its way from (0, 0) to the first star. It needs to jump there.
hints:
  - '`for x, y, size in stars:` unpacks each tuple into three variables.'
  - Before the loop, unpack `stars[0]` and teleport to that point.
cases:
  - expectedDrawing:
      altText: Seven dots joined by six lines, in the shape of a saucepan with a bent handle.
      aspects: [fills]
  - isHidden: true
    startingValues:
      stars: '[(-110, 60, 12), (-60, -10, 18), (0, 25, 24), (50, -40, 24), (110, 30, 18)]'
    expectedDrawing:
      altText: Five dots joined by four lines, in the shape of the letter W.
      aspects: [fills]
equivalentMutants:
  - from: x, y, size = stars[0]
    to: x, y, size = stars[1]
    reason: The line between the first two stars is drawn twice.
