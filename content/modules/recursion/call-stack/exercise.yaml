id: open-the-nesting-dolls
title: Open the nesting dolls
estMinutes: 4
task: |
  Each wooden doll holds another that is one size smaller. The doll of size 1 is solid and does not open.

  Finish `open_doll` so that it opens each doll in turn, reaches the solid one, and then closes them again. `open_doll(3)` prints these five lines:

  - `Open 3`
  - `Open 2`
  - `Solid`
  - `Close 2`
  - `Close 3`

  `open_doll(1)` prints only `Solid`.
starterCode: |
  def open_doll(size):
      print("Open", size)
solutionCode: |
  def open_doll(size):
      if size == 1:
          print("Solid")
          return
      print("Open", size)
      open_doll(size - 1)
      print("Close", size)
wrongAnswerCode: |
  def open_doll(size):
      if size == 1:
          print("Solid")
          return
      print("Open", size)
      print("Close", size)
      open_doll(size - 1)
distractorLines:
  - '    return open_doll(size - 1)'
hints:
  - The base case is size 1. Print `Solid` and return.
  - Put the call `open_doll(size - 1)` between two `print` statements. The second one runs on the way back, when this frame still has its own `size`.
cases:
  - testCode: open_doll(3)
    expectedOutput: |
      Open 3
      Open 2
      Solid
      Close 2
      Close 3
  - testCode: open_doll(1)
    expectedOutput: Solid
  - testCode: open_doll(4)
    expectedOutput: |
      Open 4
      Open 3
      Open 2
      Solid
      Close 2
      Close 3
      Close 4
