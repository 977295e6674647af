title: A curve from straight lines
kind: drawing
difficulty: medium
lessonId: for-and-range
estMinutes: 7
task: |
  Draw 22 straight threads across a square, so that an eye appears between them.

  The square's bottom left corner is the point (0, 0), and its top right corner is (200, 200).

  Eleven threads join the left edge to the bottom edge. The first goes from (0, 200) to (0, 0), the second from (0, 180) to (20, 0), and the last from (0, 0) to (200, 0).

  Eleven more join the top edge to the right edge. The first goes from (0, 200) to (200, 200), the second from (20, 200) to (200, 180), and the last from (200, 200) to (200, 0).

  The first line gives you the turtle's commands. `goto(x, y)` draws a line to a point, and `teleport(x, y)` jumps there without drawing.
starterCode: |
  from turtle import *
solutionCode: |
  from turtle import *

  for x in range(0, 201, 20):
      y = 200 - x
      teleport(0, y)
      goto(x, 0)
      teleport(x, 200)
      goto(200, y)
solutionNote: One number rises while the other falls, so a single loop variable gives the ends of both threads.
wrongAnswers:
  - code: |
      from turtle import *

      for x in range(0, 200, 20):
          y = 200 - x
          teleport(0, y)
          goto(x, 0)
          teleport(x, 200)
          goto(200, y)
    message: The bottom edge and the right edge are missing. They're the last two threads, so your loop stops one step early.
hints:
  - Draw only the first eleven threads to begin with. Which numbers change from one thread to the next?
  - Let `x` go from 0 to 200 in steps of 20. The number that falls is then `200 - x`.
  - One thread is `teleport(0, 200 - x)` followed by `goto(x, 0)`.
cases:
  - expectedDrawing:
      altText: A square with nets of lines in two opposite corners. They leave a slanting eye shape between them.
equivalentMutants:
  - from: 'for x in range(0, 201, 20):'
    to: 'for x in range(0, 211, 20):'
    reason: Both ranges end at 200.
