title: A bunch of balloons
kind: drawing
difficulty: medium
lessonId: methods-and-self
estMinutes: 9
task: |
  Write the class `Balloon`, so that the code under it draws these balloons.

  - `Balloon(x, y, colour)` makes a balloon 50 steps wide, with its centre at the point (`x`, `y`). It draws nothing yet.
  - `pump()` makes that balloon 20 steps wider.
  - `draw()` draws a black string from (0, 0) to the centre, and then the balloon on top of it.

  We also try other balloons.

  The first line gives you the turtle's commands:

  - `teleport(x, y)` jumps to a point without drawing.
  - `goto(x, y)` draws a line to a point.
  - `dot(50, "red")` paints a red circle 50 steps wide.
starterCode: |
  from turtle import *

  # Define Balloon here


  red = Balloon(-85, 140, "red")
  gold = Balloon(0, 190, "gold")
  teal = Balloon(75, 130, "teal")
  for balloon in [red, gold, gold]:
      balloon.pump()
  for balloon in [red, gold, teal]:
      balloon.draw()
solutionCode: |
  from turtle import *


  class Balloon:
      def __init__(self, x, y, colour):
          self.x = x
          self.y = y
          self.colour = colour
          self.size = 50

      def pump(self):
          self.size += 20

      def draw(self):
          teleport(0, 0)
          goto(self.x, self.y)
          dot(self.size, self.colour)


  red = Balloon(-85, 140, "red")
  gold = Balloon(0, 190, "gold")
  teal = Balloon(75, 130, "teal")
  for balloon in [red, gold, gold]:
      balloon.pump()
  for balloon in [red, gold, teal]:
      balloon.draw()
solutionNote: Each balloon keeps its own size in an attribute, so pumping one leaves the others as they were.
wrongAnswers:
  - code: |
      from turtle import *


      class Balloon:
          def __init__(self, x, y, colour):
              self.x = x
              self.y = y
              self.colour = colour
              self.size = 50

          def pump(self):
              size = self.size + 20

          def draw(self):
              teleport(0, 0)
              goto(self.x, self.y)
              dot(self.size, self.colour)


      red = Balloon(-85, 140, "red")
      gold = Balloon(0, 190, "gold")
      teal = Balloon(75, 130, "teal")
      for balloon in [red, gold, gold]:
          balloon.pump()
      for balloon in [red, gold, teal]:
          balloon.draw()
    message: Your balloons never grow. `pump` has to store the new size on `self`, and `draw` has to read it from there.
  - code: |
      from turtle import *


      class Balloon:
          def __init__(self, x, y, colour):
              self.x = x
              self.y = y
              self.colour = colour
              self.size = 50

          def pump(self):
              self.size += 20

          def draw(self):
              teleport(self.x, self.y)
              dot(self.size, self.colour)
              goto(0, 0)


      red = Balloon(-85, 140, "red")
      gold = Balloon(0, 190, "gold")
      teal = Balloon(75, 130, "teal")
      for balloon in [red, gold, gold]:
          balloon.pump()
      for balloon in [red, gold, teal]:
          balloon.draw()
    message: Your strings show on top of the balloons. Whatever is drawn last covers what was drawn before it.
hints:
  - A balloon needs four attributes. Three come from the arguments, and the size always starts at 50.
  - '`pump` draws nothing. It only adds 20 to `self.size`.'
  - In `draw`, teleport to (0, 0), go to the balloon's centre, and paint a dot.
cases:
  - expectedDrawing:
      altText: Three balloons on strings that meet at the bottom. The gold one is the biggest, then the red, then the teal.
      aspects: [lineColors, fills, fillColors]
  - isHidden: true
    testCode: |
      big = Balloon(60, 160, "purple")
      for puff in range(4):
          big.pump()
      big.draw()
      Balloon(-70, 90, "orange").draw()
    expectedDrawing:
      altText: A small orange balloon and a very big purple one, on strings that meet at the bottom.
      aspects: [lineColors, fills, fillColors]
equivalentMutants:
  - from: gold = Balloon(0, 190, "gold")
    to: gold = Balloon(1, 190, "gold")
    reason: The balloon moves by one pixel, which is within the tolerance.
