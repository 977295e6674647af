title: Fibonacci's rabbits
kind: write
difficulty: medium
isClassic: true
lessonId: for-and-range
estMinutes: 7
task: |
  Print the Fibonacci numbers, one for each month.

  In an old puzzle, a farm has 1 pair of rabbits in the first month, and 1 pair in the second. After that, each month's number is the sum of the two before it.

  Read a number of months, which is at least 1. Print the number of pairs in each month, on its own line.

  For `6`, print `1`, `1`, `2`, `3`, `5` and `8`.
solutionCode: |
  month_count = int(input("Months: "))
  previous = 0
  current = 1
  for month in range(month_count):
      print(current)
      following = previous + current
      previous = current
      current = following
solutionNote: It remembers only the last two numbers, and starting from 0 and 1 means that the first months need no special code.
wrongAnswers:
  - code: |
      month_count = int(input("Months: "))
      previous = 0
      current = 1
      for month in range(month_count):
          print(current)
          previous = current
          current = previous + current
    message: Your numbers double each month. One variable is changed before its old value has been added, so you add a number to itself.
  - code: |
      month_count = int(input("Months: "))
      previous = 0
      current = 1
      for month in range(month_count):
          print(previous)
          following = previous + current
          previous = current
          current = following
    message: Your numbers start at 0, but the farm has 1 pair in the first month.
  - code: |
      month_count = int(input("Months: "))
      previous = 1
      current = 1
      print(previous)
      print(current)
      for month in range(month_count - 2):
          following = previous + current
          previous = current
          current = following
          print(current)
    message: You print two numbers even when there's only one month.
hints:
  - How many earlier numbers do you need to remember to work out the next one?
  - Keep the last two numbers in two variables. In each iteration, print one and move both forward.
  - Put the sum in a third variable before you change either of the other two.
cases:
  - { stdin: '6', expectedOutput: "1\n1\n2\n3\n5\n8" }
  - { stdin: '2', expectedOutput: "1\n1" }
  - { stdin: '1', expectedOutput: '1', isHidden: true }
  - { stdin: '11', expectedOutput: "1\n1\n2\n3\n5\n8\n13\n21\n34\n55\n89", isHidden: true }
