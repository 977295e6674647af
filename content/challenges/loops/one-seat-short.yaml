title: One seat short
kind: debug
difficulty: easy
lessonId: for-and-range
estMinutes: 3
task: |
  Fix the program so that everyone in a group gets a seat.

  A group has seats side by side in a theatre. The program reads their lowest seat number, and then their highest. It should list all their seats, from the highest to the lowest.

  For `4` and `6`, it should print `Seat 6`, `Seat 5` and `Seat 4`. At the moment, one seat is always missing.
starterCode: |
  lowest = int(input("Lowest: "))
  highest = int(input("Highest: "))
  seats = range(highest, lowest, -1)
  for seat in seats:
      print("Seat", seat)
solutionCode: |
  lowest = int(input("Lowest: "))
  highest = int(input("Highest: "))
  seats = range(highest, lowest - 1, -1)
  for seat in seats:
      print("Seat", seat)
solutionNote: The stop is one step past the last seat, and when you count down, that means 1 less.
wrongAnswers:
  - code: |
      lowest = int(input("Lowest: "))
      highest = int(input("Highest: "))
      seats = range(highest, lowest, -1)
      for seat in seats:
          print("Seat", seat)
    message: The lowest seat is never printed. A range leaves out its stop, also when it counts down.
  - code: |
      lowest = int(input("Lowest: "))
      highest = int(input("Highest: "))
      seats = range(highest, lowest + 1, -1)
      for seat in seats:
          print("Seat", seat)
    message: Now two seats are missing. This range counts down, so a bigger stop ends it earlier.
hints:
  - Run it with `4` and `6`. Which seat is missing, and which part of the range decides that?
  - The stop has to be one step past the last seat. Which number comes after 4 when you count down?
cases:
  - { stdin: "4\n6", expectedOutput: "Seat 6\nSeat 5\nSeat 4" }
  - { stdin: "9\n9", expectedOutput: Seat 9 }
  - { stdin: "1\n4", expectedOutput: "Seat 4\nSeat 3\nSeat 2\nSeat 1", isHidden: true }
