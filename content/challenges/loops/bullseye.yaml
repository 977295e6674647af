title: Bullseye
kind: drawing
difficulty: medium
lessonId: while-loops
estMinutes: 6
previews:
  module:turtle: The turtle is a pen that your program controls.
task: |
  Draw a bullseye of red and gold rings that is `size` steps wide.

  Make it from filled circles with the same centre. The biggest is `"red"`, the next is `"gold"`, and the two colours keep taking turns. Each circle is 40 steps less wide than the one before. Stop when the width would be 0 or less.

  We also try other sizes.

  The turtle is a pen that your program controls. You need only one of its commands: `dot(100, "red")` paints a red circle 100 steps wide, on top of anything that is already there.
starterCode: |
  from turtle import *

  size = 240
solutionCode: |
  from turtle import *

  size = 240

  colour = "red"
  while size > 0:
      dot(size, colour)
      size -= 40
      if colour == "red":
          colour = "gold"
      else:
          colour = "red"
solutionNote: The colour has a variable of its own, so the outer ring is red whatever the size is.
wrongAnswers:
  - code: |
      from turtle import *

      size = 240

      colour = "red"
      while size > 0:
          dot(size, colour)
          size -= 40
          if colour == "red":
              colour = "gold"
          if colour == "gold":
              colour = "red"
    message: Some circles have the wrong colour. Check that the colour changes after each one, and that nothing changes it straight back.
hints:
  - Start with the biggest circle, so that each smaller one is painted on top of it.
  - Repeat while `size` is above 0, and take 40 away from it each time.
  - Keep the colour in a variable. After each circle, use `if` and `else` to switch it to the other colour.
cases:
  - expectedDrawing:
      altText: Six circles inside each other, red and gold in turn, with red on the outside.
      aspects: [fills, fillColors]
  - startingValues: { size: '200' }
    expectedDrawing:
      altText: Five circles inside each other, with red on the outside and in the centre.
      aspects: [fills, fillColors]
  - isHidden: true
    startingValues: { size: '300' }
    expectedDrawing:
      altText: Eight circles inside each other, with red on the outside and a small gold centre.
      aspects: [fills, fillColors]
equivalentMutants:
  - from: 'while size > 0:'
    to: 'while size > 1:'
    reason: It can only leave out a dot of one pixel, which is within the tolerance.
