title: Time for band practice
kind: write
difficulty: medium
lessonId: set-operations
estMinutes: 8
task: |
  Find the hours at which all three members of a band are free.

  The music room can be booked at each whole hour from 9 to 15, including both.

  Read three lines, one for each person. A line has the hours at which that person is **busy**, separated by spaces. It has at least one, and some may be outside the room's hours.

  Print each hour at which they can practise, earliest first, on its own line. If there's none, print `No time`.

  For `9 10`, `10 13 18` and `11 15`, print `12` and `14`.
solutionCode: |
  free = set(range(9, 16))
  for person in range(3):
      busy = set()
      for hour in input("Busy: ").split():
          busy.add(int(hour))
      free = free - busy
  for hour in sorted(free):
      print(hour)
  if not free:
      print("No time")
solutionNote: It starts with every possible hour and subtracts each person's busy ones, so other hours make no difference.
wrongAnswers:
  - code: |
      free = set(range(9, 15))
      for person in range(3):
          busy = set()
          for hour in input("Busy: ").split():
              busy.add(int(hour))
          free = free - busy
      for hour in sorted(free):
          print(hour)
      if not free:
          print("No time")
    message: You never offer 15, but the room can be booked at that hour too.
  - code: |
      free = set(range(9, 16))
      for person in range(3):
          busy = set()
          for hour in input("Busy: ").split():
              busy.add(hour)
          free = free - busy
      for hour in sorted(free):
          prhour
      if not free:
          print("No time")
    message: Every hour counts as free. Check the types, because the string `"9"` isn't equal to the number 9.
  - code: |
      free = set("9 10 11 12 13 14 15".split())
      for person in range(3):
          busy = set()
          for hour in input("Busy: ").split():
              busy.add(hour)
          free = free - busy
      for hour in sorted(free):
          prhour
      if not free:
          print("No time")
    message: 9 comes last in your answer. The hours are being sorted as text, not as numbers.
hints:
  - Before anyone answers, which hours are possible? What does each person's line do to those?
  - Start with a set of all the room's hours, and take out every busy hour. Convert the hours with `int`.
  - A set has no order, so use `sorted` to print it. An empty set is falsy.
cases:
  - { stdin: "9 10\n10 13 18\n11 15", expectedOutput: "12\n14" }
  - { stdin: "9 10 11\n12 13\n14 15", expectedOutput: No time }
  - { stdin: "14 11\n7\n12 19", expectedOutput: "9\n10\n13\n15", isHidden: true }
  - { stdin: "12\n12\n12", expectedOutput: "9\n10\n11\n13\n14\n15", isHidden: true }
