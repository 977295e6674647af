title: Heartbeat
kind: drawing
difficulty: easy
lessonId: for-and-range
estMinutes: 5
task: |
  Draw the line on a heart monitor, with as many beats as `beats` says.

  The turtle starts at the left end, facing right. There's a flat line of 40 steps before the first beat, between the beats and after the last one. This is one beat:

  - Turn left by 80 degrees, and go forward 80 steps.
  - Turn right by 160 degrees, and go forward 120 steps.
  - Turn left by 160 degrees, and go forward 40 steps.
  - Turn to face right again.

  We also try other numbers of beats.

  The first line gives you the turtle's commands. `forward(50)` moves 50 steps. `left(90)` and `right(90)` turn 90 degrees.
starterCode: |
  from turtle import *

  beats = 3
solutionCode: |
  from turtle import *

  beats = 3

  forward(40)
  for beat in range(beats):
      left(80)
      forward(80)
      right(160)
      forward(120)
      left(160)
      forward(40)
      right(80)
      forward(40)
solutionNote: There's one more flat line than there are beats, so one of them is drawn outside the loop.
wrongAnswers:
  - code: |
      from turtle import *

      beats = 3

      for beat in range(beats):
          forward(40)
          left(80)
          forward(80)
          right(160)
          forward(120)
          left(160)
          forward(40)
          right(80)
    message: Your line stops as soon as the last beat ends. Three beats need four flat lines.
hints:
  - Get one beat right first, then put it in a loop.
  - The left turns and the right turns of a beat must add up to the same number, so the last turn is `right(80)`.
  - Draw one flat line before the loop. Each iteration then draws a beat and the flat line after it.
cases:
  - expectedDrawing:
      altText: A flat line with three beats. Each is a tall spike up and a short spike down.
  - startingValues: { beats: '5' }
    expectedDrawing:
      altText: A flat line with five beats.
  - isHidden: true
    startingValues: { beats: '1' }
    expectedDrawing:
      altText: A flat line with one beat.
