title: Sunflower seeds
kind: drawing
difficulty: medium
lessonId: generators
estMinutes: 9
task: |
  Draw the first 150 seeds of a sunflower, from a generator that never ends.

  Define the generator `seeds()`. It yields a tuple `(angle, radius)` for each seed, and draws nothing itself. The seeds are numbered from 1. Seed `n` has an angle of `n * 137.5` degrees and a radius of `10 * n ** 0.5` steps.

  To draw a seed, start at the centre, facing right. Turn left by its angle, and move forward by its radius. Paint a dot 14 steps wide there, in any colour. Draw no lines.

  The first line gives you the turtle's commands:

  - `penup()` stops the turtle from drawing lines. Dots still appear.
  - `home()` goes back to the centre, and faces right.
  - `left(90)` turns 90 degrees to the left, and `forward(50)` moves 50 steps.
  - `dot(14, "chocolate")` paints a dot 14 steps wide.
starterCode: |
  from turtle import *
solutionCode: |
  from itertools import count, islice
  from turtle import *


  def seeds():
      for n in count(1):
          yield n * 137.5, 10 * n ** 0.5


  penup()
  first_seeds = islice(seeds(), 150)
  for angle, radius in first_seeds:
      home()
      left(angle)
      forward(radius)
      dot(14, "chocolate")
solutionNote: The generator knows where every seed goes, and the code that uses it decides how many to take and how they look.
wrongAnswers:
  - code: |
      from turtle import *


      def seeds():
          for n in range(1, 151):
              yield n * 137.5, 10 * n ** 0.5


      penup()
      for angle, radius in seeds():
          home()
          left(angle)
          forward(radius)
          dot(14, "chocolate")
    message: Your picture is right, but your generator runs out of seeds. It should go on for ever, and the drawing loop should stop.
hints:
  - In the generator, start `n` at 1. Then yield a tuple and add 1 to `n`, in a loop that never ends.
  - Call `seeds()` once. Take 150 values from it with `next`, or with `islice` from `itertools`.
  - Call `penup()` before the loop. For each seed, call `home`, `left`, `forward` and `dot`.
cases:
  - expectedDrawing:
      altText: 150 dots that fill a circle in crossing spirals, like the seeds of a sunflower.
      aspects: [fills]
  - testCode: next(seeds())
    expectedValue: (137.5, 10.0)
  - isHidden: true
    testCode: |
      flower = seeds()
      for skipped in range(2499):
          next(flower)
      next(flower)
    expectedValue: (343750.0, 500.0)
  - description: Has a function that uses `yield`
    requiresAnyOf: [yield]
