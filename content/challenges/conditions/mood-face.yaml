title: Mood face
kind: drawing
difficulty: medium
lessonId: elif-and-nesting
estMinutes: 7
previews:
  module:turtle: The turtle is a pen that draws as it moves.
task: |
  Give the face a mouth that fits `mood`, a whole number from 0 to 10.

  - **7 or more:** a smile. It's the lower half of a circle, from the point (-50, -20) to (50, -20).
  - **4 to 6:** a straight line from (-50, -40) to (50, -40).
  - **3 or less:** a sad mouth. It's the upper half of a circle, from (50, -65) to (-50, -65).

  The point (0, 0) is the centre of the face. The first number grows to the right, and the second grows upwards. Keep the face and its eyes as they are. We also try other moods.

  The turtle is a pen that draws as it moves. It starts facing right, and has these commands:

  - `teleport(x, y)` jumps to a point without drawing.
  - `forward(100)` moves 100 steps.
  - `left(90)` and `right(90)` turn 90 degrees.
  - `circle(50, 180)` curves left along half of a circle with a radius of 50.
starterCode: |
  from turtle import *

  mood = 10

  # The face and its eyes
  dot(200, "gold")
  teleport(-35, 30)
  dot(26)
  teleport(35, 30)
  dot(26)

  # The mouth
solutionCode: |
  from turtle import *

  mood = 10

  # The face and its eyes
  dot(200, "gold")
  teleport(-35, 30)
  dot(26)
  teleport(35, 30)
  dot(26)

  # The mouth
  if mood >= 7:
      teleport(-50, -20)
      right(90)
      circle(50, 180)
  elif mood >= 4:
      teleport(-50, -40)
      forward(100)
  else:
      teleport(50, -65)
      left(90)
      circle(50, 180)
solutionNote: Only the first true branch runs, so the `elif` doesn't need to check that `mood` is below 7.
wrongAnswers:
  - code: |
      from turtle import *

      mood = 10

      dot(200, "gold")
      teleport(-35, 30)
      dot(26)
      teleport(35, 30)
      dot(26)
      if mood >= 7:
          teleport(-50, -20)
          right(90)
          circle(50, 180)
      if mood >= 4:
          teleport(-50, -40)
          forward(100)
      else:
          teleport(50, -65)
          left(90)
          circle(50, 180)
    message: A happy face gets two mouths, because two separate `if` statements can both run. Join them into one decision.
hints:
  - You need three branches, and each one starts with a `teleport` to one end of the mouth.
  - '`circle` always curves to the turtle''s left. Which way must the turtle face at the start of a smile?'
  - For the smile, turn right to face down. For the sad mouth, start at its right end and turn left to face up.
cases:
  - expectedDrawing: &smile
      altText: A round yellow face with two black eyes and a wide smile.
      aspects: [fills, fillColors]
  - startingValues: { mood: '6' }
    expectedDrawing: &straight
      altText: A round yellow face with two black eyes and a straight mouth.
      aspects: [fills, fillColors]
  - startingValues: { mood: '3' }
    expectedDrawing: &sad
      altText: A round yellow face with two black eyes and a sad mouth.
      aspects: [fills, fillColors]
  - isHidden: true
    startingValues: { mood: '7' }
    expectedDrawing: *smile
  - isHidden: true
    startingValues: { mood: '4' }
    expectedDrawing: *straight
  - isHidden: true
    startingValues: { mood: '0' }
    expectedDrawing: *sad
