title: Dragon curve
kind: drawing
difficulty: medium
lessonId: call-stack
estMinutes: 10
task: |
  Draw the dragon curve, with a function that calls itself.

  Fold a strip of paper in half many times, open it, and you get this shape. Define `dragon(folds, turn)` to draw it.

  With 0 folds, a dragon is one line of 12 steps. Any other dragon is two dragons with one fold fewer, and a corner between them. At that corner, the turtle turns left by `turn` degrees.

  The first smaller dragon always has a `turn` of 90, and the second always has a `turn` of -90.

  The turtle starts facing right. The call in the editor should draw the target, and we also try other calls.

  The first line gives you the turtle's commands. `forward(12)` moves 12 steps. `left(90)` turns left, and `left(-90)` turns right.
starterCode: |
  from turtle import *

  # Define dragon here


  dragon(8, 90)
solutionCode: |
  from turtle import *


  def dragon(folds, turn):
      if folds == 0:
          forward(12)
          return
      dragon(folds - 1, 90)
      left(turn)
      dragon(folds - 1, -90)


  dragon(8, 90)
solutionNote: Each frame remembers its own `turn` while the first half is drawn, so the call stack keeps track of all 255 corners.
wrongAnswers:
  - code: |
      from turtle import *


      def dragon(folds, turn):
          if folds == 0:
              forward(12)
              return
          dragon(folds - 1, turn)
          left(turn)
          dragon(folds - 1, -turn)


      dragon(8, 90)
    message: You pass `turn` on to the smaller dragons. Their middle corners are always the same, whatever this call's `turn` is.
hints:
  - Only the base case moves the turtle. Every other call makes two calls and one turn.
  - Try `dragon(2, 90)` first. It should draw four lines, and turn left, left and right between them.
  - The first half is `dragon(folds - 1, 90)`. After it comes `left(turn)`, and then the second half.
cases:
  - expectedDrawing:
      altText: A winding path of 256 short lines. It forms clusters of small squares, curled like a dragon.
  - testCode: dragon(3, -90)
    expectedDrawing:
      altText: A winding path of eight short lines.
  - isHidden: true
    testCode: dragon(0, 90)
    expectedDrawing:
      altText: One short line.
  - testCode: dragon(4, 45)
    expectedDrawing:
      altText: Two winding paths of eight short lines, joined end to end. The second is tilted.
    isHidden: true
  - description: Has a function that calls itself
    requiresAnyOf: [recursion]
