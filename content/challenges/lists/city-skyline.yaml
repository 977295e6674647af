title: City skyline
kind: drawing
difficulty: easy
lessonId: looping-over-lists
estMinutes: 6
task: |
  Draw a city at night, with one tower for each number in `heights`.

  Each tower is a filled rectangle, 30 steps wide, in any colour. The towers stand on the same level, from left to right, with no gaps between them. We also try other lists.

  The turtle starts facing right. The first line gives you its commands:

  - `forward(30)` moves 30 steps, and `left(90)` turns 90 degrees.
  - `color("navy")` chooses a colour.
  - `begin_fill()` before a shape and `end_fill()` after it fill the shape.
starterCode: |
  from turtle import *

  heights = [60, 130, 90, 210,
             50, 160, 110, 70]
solutionCode: |
  from turtle import *

  heights = [60, 130, 90, 210,
             50, 160, 110, 70]

  color("navy")
  for height in heights:
      begin_fill()
      for side in [30, height] * 2:
          forward(side)
          left(90)
      end_fill()
      forward(30)
solutionNote: A second, short list holds the four sides of a tower, so one `forward` and one `left` draw them all.
wrongAnswers:
  - code: |
      from turtle import *

      heights = [60, 130, 90, 210,
                 50, 160, 110, 70]

      color("navy")
      for height in heights:
          begin_fill()
          for side in [30, height] * 2:
              forward(side)
              left(90)
          end_fill()
    message: All your towers stand in the same place. A rectangle ends where it began, so the turtle still has to move on.
hints:
  - Loop over `heights`, and draw one rectangle in each iteration.
  - A tower's sides are 30, its height, 30 and its height again, with a left turn after each.
  - After `end_fill()`, go forward 30 steps to the corner of the next tower.
cases:
  - expectedDrawing:
      altText: Eight dark towers of different heights, side by side. The fourth is the tallest.
      aspects: [fills]
  - isHidden: true
    startingValues: { heights: '[150, 40, 40, 100, 180]' }
    expectedDrawing:
      altText: Five dark towers side by side, with the tallest at the two ends.
      aspects: [fills]
equivalentMutants:
  - from: color("navy")
    to: pass
    reason: The task allows any colour.
