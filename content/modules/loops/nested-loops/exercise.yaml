id: build-a-times-table-grid
title: Build a times-table grid
estMinutes: 4
task: |
  Print a times table with the given rows and columns.

  The program reads a number of rows and then a number of columns. Print a grid in which each entry is its row number times its column number, counting both from 1.

  Put each row on its own line, with one space between entries.

  For `2` and `3`, the lines are `1 2 3` and `2 4 6`.
starterCode: |
  height = int(input("Rows: "))
  width = int(input("Columns: "))
  for column in range(1, width + 1):
      print(column, end=" ")
solutionCode: |
  height = int(input("Rows: "))
  width = int(input("Columns: "))
  for row in range(1, height + 1):
      for column in range(1, width + 1):
          print(row * column, end=" ")
      print()
solutionNote: The inner loop prints one row, and the empty `print()` ends it before the next begins.
wrongAnswers:
  - code: |
      height = int(input("Rows: "))
      width = int(input("Columns: "))
      for row in range(1, height + 1):
          for column in range(1, width + 1):
              print(row * column, end=" ")
      print()
    message: The numbers are right, but they're all on one line. Something has to end the line after each row, not only after the whole grid.
  - code: |
      height = int(input("Rows: "))
      width = int(input("Columns: "))
      for row in range(1, height + 1):
          for column in range(1, width + 1):
              print(row * column, end=" ")
              print()
    message: Every number is on a line of its own. A line should end once for each row, not once for each entry.
distractorLines:
  - '        print(row + column, end=" ")'
  - "for row in range(height):"
hints:
  - The starter prints the first row. Put its loop inside another that counts the rows from 1.
  - Print `row * column` in the inner loop. End each row with an empty `print()`, lined up with the inner `for`.
cases:
  - { stdin: "2\n3\n", expectedOutput: "1 2 3\n2 4 6\n" }
  - { stdin: "4\n2\n", expectedOutput: "1 2\n2 4\n3 6\n4 8\n" }
  - { stdin: "3\n5\n", expectedOutput: "1 2 3 4 5\n2 4 6 8 10\n3 6 9 12 15\n" }
  - { stdin: "1\n1\n", expectedOutput: "1\n", isHidden: true }
  - { stdin: "3\n1\n", expectedOutput: "1\n2\n3\n", isHidden: true }
