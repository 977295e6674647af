id: frame-a-name-badge
title: Frame a name badge
estMinutes: 3
task: |
  Print a name inside a frame of stars.

  The program reads a name. Make it print the name in a frame of stars, on three lines.

  The middle line is a star, a space, the name, a space and a star. The lines above and below are all stars, and exactly as long as the middle line.

  For `Jo`, the three lines are `******`, `* Jo *` and `******`.
starterCode: |
  name = input("Name: ")
  print(name)
solutionCode: |
  name = input("Name: ")
  middle = "* " + name + " *"
  border = "*" * len(middle)
  print(border)
  print(middle)
  print(border)
solutionNote: The border is measured from the middle line, so the two always have the same length.
wrongAnswers:
  - code: |
      name = input("Name: ")
      border = "*" * len(name)
      print(border)
      print("* " + name + " *")
      print(border)
    message: The top and bottom lines are only as long as the name. The middle line also has a star and a space at each end.
  - code: |
      name = input("Name: ")
      middle = "* " + name + " *"
      border = "******"
      print(border)
      print(middle)
      print(border)
    message: The top and bottom lines always have six stars. Their length depends on the name.
distractorLines:
  - border = "*" * len(name)
hints:
  - Build the middle line first, by joining three strings with `+`. Remember the spaces.
  - '`len` tells you how long the middle line is. Repeat `"*"` that many times.'
cases:
  - stdin: "Jo\n"
    expectedOutput: |
      ******
      * Jo *
      ******
  - stdin: "Mary Ann\n"
    expectedOutput: |
      ************
      * Mary Ann *
      ************
  - stdin: "O'Neill\n"
    expectedOutput: |
      ***********
      * O'Neill *
      ***********
  - { stdin: "A\n", expectedOutput: "*****\n* A *\n*****", isHidden: true }
