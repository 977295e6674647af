id: mark-the-ruler
title: Mark the ruler
estMinutes: 4
task: |
  Print the marks of a ruler, with the longest in the middle.

  A ruler has its longest mark in the middle, and a smaller copy of the same pattern on each side of it.

  Finish `draw_ruler` so that it prints the ruler for `size - 1`, then a line of `size` hyphens, then the smaller ruler again. A ruler of size 0 prints nothing, so `draw_ruler(2)` prints three lines: `-`, `--` and `-`.
starterCode: |
  def draw_ruler(size):
      print("-" * size)
solutionCode: |
  def draw_ruler(size):
      if size == 0:
          return
      draw_ruler(size - 1)
      print("-" * size)
      draw_ruler(size - 1)
solutionNote: 'The last three lines have the same order as the ruler: smaller ruler, mark, smaller ruler.'
wrongAnswers:
  - code: |
      def draw_ruler(size):
          if size == 0:
              return
          print("-" * size)
          draw_ruler(size - 1)
          draw_ruler(size - 1)
    message: The longest mark comes first, not in the middle. Each call prints its own mark before either of the smaller rulers is drawn.
  - code: |
      def draw_ruler(size):
          if size == 0:
              return
          draw_ruler(size - 1)
          print("-" * size)
    message: The ruler ends at its longest mark. The smaller ruler is needed on both sides of it.
  - code: |
      def draw_ruler(size):
          if size == 1:
              print("-")
              return
          draw_ruler(size - 1)
          print("-" * size)
          draw_ruler(size - 1)
    message: The calls never stop for a ruler of size 0. That size should print nothing, and make no more calls.
distractorLines:
  - '    draw_ruler(size)'
hints:
  - The base case is size 0. Return without printing anything.
  - Put the `print` between two calls to `draw_ruler(size - 1)`. When the first call returns, this frame still has its own `size`.
cases:
  - testCode: draw_ruler(1)
    expectedOutput: '-'
  - testCode: draw_ruler(2)
    expectedOutput: "-\n--\n-"
  - testCode: draw_ruler(3)
    expectedOutput: "-\n--\n-\n---\n-\n--\n-"
  - testCode: |
      print("Start")
      draw_ruler(0)
      print("End")
    expectedOutput: "Start\nEnd"
    isHidden: true
  - testCode: draw_ruler(4)
    expectedOutput: |
      -
      --
      -
      ---
      -
      --
      -
      ----
      -
      --
      -
      ---
      -
      --
      -
    isHidden: true
