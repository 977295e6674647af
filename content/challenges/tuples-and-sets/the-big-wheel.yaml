title: The big wheel
kind: debug
difficulty: easy
lessonId: unpacking
estMinutes: 4
task: |
  Fix the game in which a seat should go round a big wheel.

  A quarter turn moves the seat from the point `(x, y)` to the point `(y, -x)`. The program reads `x`, `y` and the number of quarter turns, which are all whole numbers. It should print the seat's point after each turn.

  For `3`, `4` and `2`, it should print `4 -3` and then `-3 -4`. At the moment, it prints `4 -4` and `-4 4`.
starterCode: |
  x = int(input("x: "))
  y = int(input("y: "))
  turn_count = int(input("Turns: "))
  for turn in range(turn_count):
      x = y
      y = -x
      print(x, y)
solutionCode: |
  x = int(input("x: "))
  y = int(input("y: "))
  turn_count = int(input("Turns: "))
  for turn in range(turn_count):
      x, y = y, -x
      print(x, y)
solutionNote: Python works out the whole right-hand side first, so both new values come from the old point.
wrongAnswers:
  - code: |
      x = int(input("x: "))
      y = int(input("y: "))
      turn_count = int(input("Turns: "))
      for turn in range(turn_count):
          x = y
          y = -x
          print(x, y)
    message: The old value of `x` is lost before the new `y` is worked out from it.
  - code: |
      x = int(input("x: "))
      y = int(input("y: "))
      turn_count = int(input("Turns: "))
      for turn in range(turn_count):
          y = -x
          x = y
          print(x, y)
    message: The old value of `y` is lost before `x` gets it. Each new value needs the other variable's old value.
  - code: |
      x = int(input("x: "))
      y = int(input("y: "))
      turn_count = int(input("Turns: "))
      for turn in range(turn_count):
          print(y, -x)
    message: The first turn is right, but then the seat stops. Each turn must start from the point where the last one ended.
hints:
  - Follow the first turn with `3` and `4`. What is `x` when the line `y = -x` runs?
  - Both variables must change at the same moment, as they do in a swap.
  - Use one assignment, with both names on the left and both new values on the right.
cases:
  - { stdin: "3\n4\n2", expectedOutput: "4 -3\n-3 -4" }
  - { stdin: "5\n0\n1", expectedOutput: 0 -5 }
  - { stdin: "-2\n7\n5", expectedOutput: "7 2\n2 -7\n-7 -2\n-2 7\n7 2", isHidden: true }
