title: One booking, three seats
kind: debug
difficulty: medium
lessonId: aliases-and-copies
estMinutes: 5
task: |
  Fix the seating plan so that a booking takes only one seat.

  A small bus has three rows of two seats. In `plan`, `0` is a free seat and `1` is a booked one. The program reads a row and then a seat, both counted from 1. It books that seat and prints the plan.

  For `2` and `1`, it should print `[[0, 0], [1, 0], [0, 0]]`. At the moment, it books a seat in every row.
starterCode: |
  empty_row = [0, 0]
  plan = []
  for index in range(3):
      plan.append(empty_row)

  row = int(input("Row: "))
  seat = int(input("Seat: "))
  plan[row - 1][seat - 1] = 1
  print(plan)
solutionCode: |
  empty_row = [0, 0]
  plan = []
  for index in range(3):
      plan.append(empty_row.copy())

  row = int(input("Row: "))
  seat = int(input("Seat: "))
  plan[row - 1][seat - 1] = 1
  print(plan)
solutionNote: The copy is made inside the loop, so every row is a list of its own.
wrongAnswers:
  - code: |
      empty_row = [0, 0]
      plan = []
      for index in range(3):
          plan.append(empty_row)

      row = int(input("Row: "))
      seat = int(input("Seat: "))
      plan[row - 1][seat - 1] = 1
      print(plan)
    message: All three rows change together, because they're one list. Copying the whole plan doesn't separate them.
hints:
  - The plan has three slots. How many different row lists does the program make?
  - '`append` puts the list itself into the plan, not a copy. Each iteration needs to add a new list.'
cases:
  - { stdin: "2\n1", expectedOutput: '[[0, 0], [1, 0], [0, 0]]' }
  - { stdin: "1\n2", expectedOutput: '[[0, 1], [0, 0], [0, 0]]' }
  - { stdin: "3\n2", expectedOutput: '[[0, 0], [0, 0], [0, 1]]', isHidden: true }
