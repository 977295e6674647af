title: Snowflake
kind: drawing
difficulty: medium
lessonId: defining-functions
estMinutes: 9
task: |
  Draw the snowflake, with a function of your own for a part that repeats.

  Six arms meet at the centre, 60 degrees apart. The turtle starts there, facing right along one of them.

  Each arm is 120 steps long. It has a pair of twigs at 60 steps from the centre, and another pair at 90. A twig is 30 steps long. It points outwards, 45 degrees to the left or the right of its arm.

  The first line gives you the turtle's commands:

  - `forward(50)` moves 50 steps, and `backward(50)` moves back without turning.
  - `left(45)` and `right(45)` turn 45 degrees.
starterCode: |
  from turtle import *
solutionCode: |
  from turtle import *


  def draw_twigs():
      left(45)
      forward(30)
      backward(30)
      right(90)
      forward(30)
      backward(30)
      left(45)


  def draw_arm():
      forward(60)
      for pair in range(2):
          draw_twigs()
          forward(30)
      backward(120)


  for arm in range(6):
      draw_arm()
      left(60)
solutionNote: Each function leaves the turtle exactly as it found it, so you can call it without thinking about what happens inside.
wrongAnswers:
  - code: |
      from turtle import *


      def draw_twigs():
          left(45)
          forward(30)
          backward(30)
          right(90)
          forward(30)
          backward(30)


      for arm in range(6):
          forward(60)
          for pair in range(2):
              draw_twigs()
              forward(30)
          backward(120)
          left(60)
    message: After a pair of twigs, the turtle still faces along the second twig. It has to turn back to face along the arm.
hints:
  - Start with a function for one pair of twigs. It should end where it began, facing the same way.
  - A second function can draw an arm. It calls the first one twice, and then goes backward to the centre.
  - For the twigs, turn left by 45 degrees, go out and back, turn right by 90, go out and back, and turn left by 45.
cases:
  - expectedDrawing:
      altText: A snowflake with six arms. Each arm has two pairs of short twigs.
  - description: Defines a function and calls it
    requiresAnyOf: [def-call]
equivalentMutants:
  - from: 'for arm in range(6):'
    to: 'for arm in range(7):'
    reason: The seventh arm retraces the first.
