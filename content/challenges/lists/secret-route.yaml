title: The secret route
kind: drawing
difficulty: medium
lessonId: sort-split-and-join
estMinutes: 8
task: |
  Follow the moves in `route` to draw the animal that is hidden in them.

  Spaces or new lines separate the moves. Each move is a letter and a whole number. The letter is `R`, `U`, `L` or `D`, for right, up, left or down on the screen. The number counts squares of 15 steps, so `U3` goes 45 steps up, and `L12` goes 180 steps left.

  We also try other routes.

  The first line gives you the turtle's commands. `forward(45)` moves 45 steps. `setheading(0)` makes the turtle face right. Use 90 for up, 180 for left and 270 for down.
starterCode: |
  from turtle import *

  route = """U3 L1 U1 L2 U1 L1 U4 R1 D2
  R3 U1 R2 U1 R1 U5 R7 D3 L4 D1 R3 D1
  L3 D2 R2 D1 L2 D2 L1 D3 R1 D1 L2 U3
  L3 D2 R1 D1 L2"""
solutionCode: |
  from turtle import *

  route = """U3 L1 U1 L2 U1 L1 U4 R1 D2
  R3 U1 R2 U1 R1 U5 R7 D3 L4 D1 R3 D1
  L3 D2 R2 D1 L2 D2 L1 D3 R1 D1 L2 U3
  L3 D2 R1 D1 L2"""

  for move in route.split():
      turns = "RULD".index(move[0])
      setheading(turns * 90)
      forward(int(move[1:]) * 15)
solutionNote: The letters in `"RULD"` are in the order of their angles, so one `index` does the work of four branches.
wrongAnswers:
  - code: |
      from turtle import *

      route = """U3 L1 U1 L2 U1 L1 U4 R1 D2
      R3 U1 R2 U1 R1 U5 R7 D3 L4 D1 R3 D1
      L3 D2 R2 D1 L2 D2 L1 D3 R1 D1 L2 U3
      L3 D2 R1 D1 L2"""

      for move in route.split():
          turns = "RULD".index(move[0])
          setheading(turns * 90)
          forward(int(move[1]) * 15)
    message: You read only the first digit of each number, so a move of 12 squares goes only 1.
hints:
  - '`route.split()` gives a list of the moves, and splits at new lines as well as spaces.'
  - In each move, `move[0]` is the letter. Use it to choose the angle for `setheading`.
  - The number is everything after the letter, so the distance is `int(move[1:]) * 15`.
cases:
  - expectedDrawing:
      altText: The blocky outline of a dinosaur that stands on two legs and faces right.
  - isHidden: true
    startingValues: { route: '"R10 U2 R4 D5 L4 U2 L7 D2 L3 U3"' }
    expectedDrawing:
      altText: The blocky outline of a key, with its handle on the right.
