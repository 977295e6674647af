title: Flag maker
kind: drawing
difficulty: medium
lessonId: args-and-kwargs
estMinutes: 8
task: |
  Write the function `flag`, which draws a flag with any number of stripes.

  It takes one or more colours, one for each stripe. Every flag is 240 steps wide and 160 steps high. Its stripes run from side to side, and all have the same height. The first colour is at the top.

  The call in the editor should draw the flag of Mauritius. We also try other flags.

  The turtle starts facing right. The first line gives you its commands:

  - `teleport(x, y)` jumps to a point without drawing. `y` grows upwards.
  - `forward(50)` moves 50 steps, and `right(90)` turns 90 degrees.
  - `color("red")` chooses a colour.
  - `begin_fill()` before a shape and `end_fill()` after it fill the shape.
starterCode: |
  from turtle import *

  # Define flag here


  flag("red", "navy", "gold", "green")
solutionCode: |
  from turtle import *


  def flag(*names):
      height = 160 / len(names)
      for row, name in enumerate(names):
          teleport(0, -row * height)
          color(name)
          begin_fill()
          for side in [240, height] * 2:
              forward(side)
              right(90)
          end_fill()


  flag("red", "navy", "gold", "green")
solutionNote: '`*names` packs the colours into a tuple, and its length tells the function how to share out the height.'
wrongAnswers:
  - code: |
      from turtle import *


      def flag(*names):
          for row, name in enumerate(names):
              teleport(0, -row * 40)
              color(name)
              begin_fill()
              for side in [240, 40] * 2:
                  forward(side)
                  right(90)
              end_fill()


      flag("red", "navy", "gold", "green")
    message: Your stripes are always 40 steps high, which is right only when there are four. The whole flag must be 160 steps high.
hints:
  - A parameter with a star, such as `*names`, collects all the arguments in a tuple.
  - The height of one stripe is `160 / len(names)`.
  - For each colour, jump to the top left corner of its stripe and fill a rectangle. Each corner is one stripe lower than the last.
cases:
  - expectedDrawing:
      altText: A flag with four stripes. From the top, they are red, navy, gold and green.
      aspects: [fills, fillColors]
  - testCode: flag("black", "red", "gold")
    expectedDrawing:
      altText: A flag with three stripes. From the top, they are black, red and gold.
      aspects: [fills, fillColors]
  - isHidden: true
    testCode: flag(*["red", "gold", "navy"] * 3)
    expectedDrawing:
      altText: A flag with nine thin stripes, red, gold and navy in turn.
      aspects: [fills, fillColors]
  - isHidden: true
    testCode: flag("teal")
    expectedDrawing:
      altText: A plain teal flag.
      aspects: [fills, fillColors]
equivalentMutants:
  - from: teleport(0, -row * height)
    to: teleport(10, -row * height)
    reason: The whole picture is shifted.
