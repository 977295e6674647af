id: check-the-fridge
title: Check the fridge
estMinutes: 3
task: |
  Answer three questions about a temperature with `True` or `False`.

  The program reads a fridge's temperature in degrees. Print three lines, each `True` or `False`, that answer these questions in order.

  Is it **below 0**? Is it **from 1 to 5**, including both 1 and 5? Is it **exactly 4**?

  For `4`, the lines are `False`, `True` and `True`.
starterCode: |
  degrees = float(input("Degrees: "))
  print(degrees)
solutionCode: |
  degrees = float(input("Degrees: "))
  print(degrees < 0)
  print(1 <= degrees <= 5)
  print(degrees == 4)
solutionNote: A comparison is already `True` or `False`, and the chained one reads like the range that it tests.
wrongAnswers:
  - code: |
      degrees = float(input("Degrees: "))
      print(degrees < 0)
      print(1 < degrees < 5)
      print(degrees == 4)
    message: Your second line is `False` for exactly 1 and exactly 5. The task counts both of those as inside the range.
  - code: |
      degrees = float(input("Degrees: "))
      print(degrees <= 0)
      print(1 <= degrees <= 5)
      print(degrees == 4)
    message: Your first line is `True` for exactly 0, but 0 isn't below 0.
distractorLines:
  - print(1 < degrees < 5)
  - print(degrees <= 0)
hints:
  - A comparison already gives `True` or `False`, so you can put it straight inside `print`.
  - For the second line, chain two `<=` comparisons with `degrees` in the middle. For the third, use `==`.
cases:
  - { stdin: "4\n", expectedOutput: "False\nTrue\nTrue\n" }
  - { stdin: "-2.5\n", expectedOutput: "True\nFalse\nFalse\n" }
  - { stdin: "0\n", expectedOutput: "False\nFalse\nFalse\n" }
  - { stdin: "1\n", expectedOutput: "False\nTrue\nFalse\n", isHidden: true }
  - { stdin: "4.5\n", expectedOutput: "False\nTrue\nFalse\n", isHidden: true }
  - { stdin: "5\n", expectedOutput: "False\nTrue\nFalse\n", isHidden: true }
  - { stdin: "5.5\n", expectedOutput: "False\nFalse\nFalse\n", isHidden: true }
  - { stdin: "-0.5\n", expectedOutput: "True\nFalse\nFalse", isHidden: true }
  - { stdin: "0.5\n", expectedOutput: "False\nFalse\nFalse", isHidden: true }
