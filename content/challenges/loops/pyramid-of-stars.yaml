title: Pyramid of stars
kind: write
difficulty: medium
isClassic: true
lessonId: for-and-range
estMinutes: 7
task: |
  Print a pyramid of stars, as tall as you're asked.

  Read the number of rows, which is at least 1. For `3`, print:

  ```text
    *
   ***
  *****
  ```

  Each row has two more stars than the one above. Spaces on the left keep it in the centre, and the bottom row has none.
solutionCode: |
  height = int(input("Rows: "))
  for row in range(1, height + 1):
      spaces = " " * (height - row)
      stars = "*" * (row * 2 - 1)
      print(spaces + stars)
solutionNote: Both counts come from the row's number, so one loop builds a pyramid of any height.
wrongAnswers:
  - code: |
      height = int(input("Rows: "))
      for row in range(1, height + 1):
          spaces = " " * (height - row)
          stars = "*" * (row * 2 - 1)
          print(spaces, stars)
    message: Every row has one space too many. Check your count, and remember that a comma in `print` adds a space.
  - code: |
      height = int(input("Rows: "))
      for row in range(1, height + 1):
          spaces = " " * (height - row)
          stars = "*" * row
          print(spaces + stars)
    message: Your rows grow by one star at a time, so the right side of the pyramid is missing.
  - code: |
      height = int(input("Rows: "))
      for row in range(1, height + 1):
          stars = "*" * (row * 2 - 1)
          print(stars)
    message: The stars are right, but every row starts at the left edge. The higher rows need spaces first.
hints:
  - For a height of 4, write down how many spaces and stars each row has. How do the numbers change?
  - '`"*" * 5` makes five stars, and the same works for spaces.'
  - If you count the rows from 1, a row has `height - row` spaces. Its stars are one fewer than twice its number.
cases:
  - { stdin: '3', expectedOutput: "  *\n ***\n*****" }
  - { stdin: '1', expectedOutput: '*' }
  - { stdin: '2', expectedOutput: " *\n***", isHidden: true }
  - stdin: '6'
    expectedOutput: "     *\n    ***\n   *****\n  *******\n *********\n***********"
    isHidden: true
