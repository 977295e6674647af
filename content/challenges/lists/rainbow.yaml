title: Rainbow
kind: drawing
difficulty: medium
lessonId: looping-over-lists
estMinutes: 7
task: |
  Draw a rainbow with one arch for each name in `colours`.

  Each arch is the upper half of a circle around the point (0, 0). The first colour is on the outside, with a radius of 140. Each radius after that is 15 less. We also try other lists.

  The first line gives you the turtle's commands:

  - `teleport(140, 0)` jumps to the point 140 steps right of the centre, without drawing.
  - `setheading(90)` makes the turtle face up.
  - `circle(140, 180)` curves left along half of a circle with a radius of 140.
  - `color("red")` chooses the pen's colour.
  - `pensize(14)` makes the pen thick. Any thickness passes.
starterCode: |
  from turtle import *

  colours = ["red", "orange", "gold",
             "green", "blue", "purple"]
solutionCode: |
  from turtle import *

  colours = ["red", "orange", "gold",
             "green", "blue", "purple"]

  pensize(14)
  for index, name in enumerate(colours):
      radius = 140 - index * 15
      color(name)
      teleport(radius, 0)
      setheading(90)
      circle(radius, 180)
solutionNote: '`enumerate` gives each colour together with its index, and the index decides the radius.'
wrongAnswers:
  - code: |
      from turtle import *

      colours = ["red", "orange", "gold",
                 "green", "blue", "purple"]

      pensize(14)
      setheading(90)
      for index, name in enumerate(colours):
          radius = 140 - index * 15
          color(name)
          teleport(radius, 0)
          circle(radius, 180)
    message: Every second arch is upside down. The turtle ends an arch facing down, and a jump doesn't turn it.
hints:
  - Draw the red arch first. Jump to its right end, face up, and draw half of a circle.
  - With `enumerate(colours)`, each radius is `140 - index * 15`.
  - The loop's body needs all four of `color`, `teleport`, `setheading` and `circle`.
cases:
  - expectedDrawing:
      altText: A rainbow of six arches. From the outside, they are red, orange, gold, green, blue and purple.
      aspects: [lineColors]
  - isHidden: true
    startingValues: { colours: '["teal", "pink", "teal"]' }
    expectedDrawing:
      altText: A pink arch between two teal arches.
      aspects: [lineColors]
equivalentMutants:
  - from: teleport(radius, 0)
    to: teleport(radius, 10)
    reason: The whole picture is shifted.
