title: Times table
kind: write
difficulty: easy
lessonId: for-and-range
estMinutes: 4
task: |
  Print a times table for a younger friend to practise.

  Read two whole numbers: which table to print, and then how many lines it should have. Both are at least 1.

  For `7` and `3`, print these lines, with a small letter `x`:

  ```text
  1 x 7 = 7
  2 x 7 = 14
  3 x 7 = 21
  ```
solutionCode: |
  table = int(input("Table: "))
  line_count = int(input("Lines: "))
  for row in range(1, line_count + 1):
      total = row * table
      print(row, "x", table, "=", total)
solutionNote: The loop variable is the first number on each line, so one `print` writes the whole table.
wrongAnswers:
  - code: |
      table = int(input("Table: "))
      line_count = int(input("Lines: "))
      for row in range(line_count):
          total = row * table
          print(row, "x", table, "=", total)
    message: Your table starts at 0. A range starts there unless you give it another start.
  - code: |
      table = int(input("Table: "))
      line_count = int(input("Lines: "))
      for row in range(1, line_count):
          total = row * table
          print(row, "x", table, "=", total)
    message: The last line is missing. A range never includes its stop.
hints:
  - Which number on each line counts 1, 2, 3? Let that be your loop variable.
  - Start the range at 1, and stop it 1 after the number of lines. Multiply inside the loop.
cases:
  - { stdin: "7\n3", expectedOutput: "1 x 7 = 7\n2 x 7 = 14\n3 x 7 = 21" }
  - { stdin: "12\n2", expectedOutput: "1 x 12 = 12\n2 x 12 = 24" }
  - { stdin: "9\n1", expectedOutput: 1 x 9 = 9, isHidden: true }
  - stdin: "1\n13"
    expectedOutput: |
      1 x 1 = 1
      2 x 1 = 2
      3 x 1 = 3
      4 x 1 = 4
      5 x 1 = 5
      6 x 1 = 6
      7 x 1 = 7
      8 x 1 = 8
      9 x 1 = 9
      10 x 1 = 10
      11 x 1 = 11
      12 x 1 = 12
      13 x 1 = 13
    isHidden: true
