id: share-the-carpet
title: Share the cost of a carpet
estMinutes: 4
task: |
  Print the cost of a carpet, and each person's share.

  Some friends are buying carpet for a square room. The program asks for the length of one side in metres, and then for the number of people.

  The room's area is its side squared. Carpet costs £12 a square metre, and delivery adds £30 to the bill. Print the whole bill as an integer, then each person's equal share as a float.

  For `4` and `3`, print `Total: 222` and, on the next line, `Each: 74.0`.
starterCode: |
  side = int(input("Side? "))
  people = int(input("People? "))
solutionCode: |
  side = int(input("Side? "))
  people = int(input("People? "))
  area = side ** 2
  total = area * 12
  total += 30
  print("Total:", total)
  print("Each:", total / people)
solutionNote: Each line does one step of the calculation, and its name says what the result means.
wrongAnswers:
  - code: |
      side = int(input("Side? "))
      people = int(input("People? "))
      area = side * 2
      total = area * 12
      total += 30
      print("Total:", total)
      print("Each:", total / people)
    message: The side was doubled, not squared. A room with sides of 4 metres has an area of 16 square metres, not 8.
  - code: |
      side = int(input("Side? "))
      people = int(input("People? "))
      area = side ** 2
      total = area * 12
      print("Total:", total)
      print("Each:", total / people)
    message: The bill is £30 too small. The delivery never becomes part of the total.
  - code: |
      side = int(input("Side? "))
      people = int(input("People? "))
      area = side ^ 2
      total = area * 12
      total += 30
      print("Total:", total)
      print("Each:", total / people)
    message: The area is wrong. A calculator uses `^` for a power, but in Python it does a different job.
distractorLines:
  - area = side * 2
  - total + 30
hints:
  - Take one step on each line. Start with the area, which is `side ** 2`.
  - Multiply the area by 12, add 30 with `+=`, and use `/` to divide the total by `people`.
cases:
  - { stdin: "4\n3\n", expectedOutput: "Total: 222\nEach: 74.0" }
  - { stdin: "5\n4\n", expectedOutput: "Total: 330\nEach: 82.5" }
  - { stdin: "3\n1\n", expectedOutput: "Total: 138\nEach: 138.0" }
  - { stdin: "10\n8\n", expectedOutput: "Total: 1230\nEach: 153.75", isHidden: true }
