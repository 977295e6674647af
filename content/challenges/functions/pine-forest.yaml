title: Pine forest
kind: drawing
difficulty: hard
lessonId: default-and-keyword-arguments
estMinutes: 10
task: |
  Write `tree(x, layers, colour)`, so that the three calls draw this forest.

  A tree is a stack of `layers` filled triangles that point up. Unless a call says otherwise, it has 3 layers and its colour is `"green"`.

  Every triangle has three sides of 80 steps. The lowest has its bottom left corner at the point (`x`, 0), and each of the others is 40 steps above the one before. We also try other calls.

  The turtle starts facing right. The first line gives you its commands:

  - `teleport(x, y)` jumps to a point without drawing.
  - `forward(80)` moves 80 steps, and `left(120)` turns a triangle's corner.
  - `color("green")` chooses a colour.
  - `begin_fill()` before a shape and `end_fill()` after it fill the shape.
starterCode: |
  from turtle import *

  # Define tree here


  tree(0)
  tree(90, 5, "darkgreen")
  tree(180, colour="olive")
solutionCode: |
  from turtle import *


  def tree(x, layers=3, colour="green"):
      color(colour)
      for layer in range(layers):
          teleport(x, layer * 40)
          begin_fill()
          for side in range(3):
              forward(80)
              left(120)
          end_fill()


  tree(0)
  tree(90, 5, "darkgreen")
  tree(180, colour="olive")
solutionNote: The defaults describe an ordinary tree, so each call mentions only what makes its tree different.
wrongAnswers:
  - code: |
      from turtle import *


      def tree(x, layers=3, colour="green"):
          color(colour)
          for layer in range(3):
              teleport(x, layer * 40)
              begin_fill()
              for side in range(3):
                  forward(80)
                  left(120)
              end_fill()


      tree(0)
      tree(90, 5, "darkgreen")
      tree(180, colour="olive")
    message: Every tree has three layers, even when the call asks for five. Is your loop using the parameter?
hints:
  - The first call gives only `x`, so the other two parameters need default values.
  - Use one loop for the layers, and another inside it for the three sides of a triangle.
  - Start each layer with `teleport(x, layer * 40)`, and give it its own `begin_fill()` and `end_fill()`.
cases:
  - expectedDrawing:
      altText: Three pine trees in different greens. The middle one has five layers, and the others have three.
      aspects: [fills, fillColors]
  - isHidden: true
    testCode: |
      tree(0, layers=1)
      tree(120, 4, "teal")
    expectedDrawing:
      altText: One green triangle beside a teal tree with four layers.
      aspects: [fills, fillColors]
equivalentMutants:
  - from: tree(0)
    to: tree(1)
    reason: The tree moves by one pixel, which is within the tolerance.
