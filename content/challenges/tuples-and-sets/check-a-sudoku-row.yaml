title: Check a sudoku row
kind: write
difficulty: easy
lessonId: set-operations
estMinutes: 4
task: |
  Check whether one row of a sudoku puzzle is complete.

  A complete row has each digit from 1 to 9 exactly once, in any order, and nothing else.

  Read the row as one line with no spaces. It may be too short or too long, or have other characters in it. Print `Complete` or `Not yet`.

  For `534678912`, print `Complete`.
solutionCode: |
  row = input("Row: ")
  digits = set("123456789")
  if len(row) == 9 and set(row) == digits:
      print("Complete")
  else:
      print("Not yet")
solutionNote: Equal sets prove that the right digits are there, and the length proves that none of them repeats.
wrongAnswers:
  - code: |
      row = input("Row: ")
      digits = set("123456789")
      if set(row) == digits:
          print("Complete")
      else:
          print("Not yet")
    message: A row of ten digits counts as complete. A set hides duplicates, so it can't tell you how long the row was.
  - code: |
      row = input("Row: ")
      if len(row) == 9 and len(set(row)) == 9:
          print("Complete")
      else:
          print("Not yet")
    message: Any nine different characters count as complete. They have to be the digits from 1 to 9.
  - code: |
      row = input("Row: ")
      if len(set(row)) == 9:
          print("Complete")
      else:
          print("Not yet")
    message: You only count the different characters. It also matters which ones they are, and that none repeats.
  - code: |
      row = input("Row: ")
      if len(row) == len(set(row)) == 9 and row.isdigit():
          print("Complete")
      else:
          print("Not yet")
    message: A row with a 0 in it counts as complete. Only the digits from 1 to 9 are allowed.
hints:
  - The order of the digits doesn't matter. Which kind of collection ignores order when you compare it with `==`?
  - Compare the set of the row's characters with the set of the nine digits. A set hides duplicates, so check the row's length too.
cases:
  - { stdin: '534678912', expectedOutput: Complete }
  - { stdin: '554678712', expectedOutput: Not yet }
  - { stdin: '1234567899', expectedOutput: Not yet, isHidden: true }
  - { stdin: '023456789', expectedOutput: Not yet, isHidden: true }
  - { stdin: '4321', expectedOutput: Not yet, isHidden: true }
  - { stdin: '987654321', expectedOutput: Complete, isHidden: true }
  - { stdin: '1234?6789', expectedOutput: Not yet, isHidden: true }
