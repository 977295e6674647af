title: Choose a locker
kind: write
difficulty: easy
lessonId: try-and-except
estMinutes: 6
task: |
  Keep asking for a locker number until the answer can be used.

  A swimming pool has lockers numbered from 1 to 20. Read one answer at a time:

  - If it isn't a whole number, print `Whole numbers only` and ask again.
  - If no locker has that number, as with `40` or `-3`, print `No such locker` and ask again.
  - Otherwise, print a line such as `Opening 7`, and stop.

  The answers `six`, `40` and `7` print those three lines, in that order.
solutionCode: |
  while True:
      answer = input("Locker: ")
      try:
          number = int(answer)
      except ValueError:
          print("Whole numbers only")
          continue
      if 1 <= number <= 20:
          break
      print("No such locker")
  print("Opening", number)
solutionNote: Only the conversion is inside `try`, and the only way out of the loop is a number that passed both tests.
wrongAnswers:
  - code: |
      while True:
          answer = input("Locker: ")
          try:
              number = int(answer)
          except ValueError:
              print("Whole numbers only")
              continue
          if 1 < number < 20:
              break
          print("No such locker")
      print("Opening", number)
    message: Lockers 1 and 20 are refused, so your program asks again. Both ends of the range are real lockers.
  - code: |
      while True:
          answer = input("Locker: ")
          if answer.isdigit():
              number = int(answer)
          else:
              print("Whole numbers only")
              continue
          if 1 <= number <= 20:
              break
          print("No such locker")
      print("Opening", number)
    message: A negative number gets the wrong message. `-3` is a whole number, although its minus sign isn't a digit.
hints:
  - An answer can be wrong in two ways. Which one makes `int()` raise an exception?
  - Use `while True`. Catch the `ValueError` inside the loop, print the message, and use `continue` to ask again.
  - After the handler, test whether the number is from 1 to 20, and `break` if it is.
cases:
  - { stdin: "six\n40\n7", expectedOutput: "Whole numbers only\nNo such locker\nOpening 7" }
  - { stdin: '12', expectedOutput: 'Opening 12' }
  - stdin: "0\n-3\n1"
    expectedOutput: "No such locker\nNo such locker\nOpening 1"
    isHidden: true
  - stdin: "21\n2.5\n4b\n20"
    expectedOutput: "No such locker\nWhole numbers only\nWhole numbers only\nOpening 20"
    isHidden: true
