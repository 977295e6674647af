title: Sum of the digits
kind: write
difficulty: easy
isClassic: true
lessonId: loop-patterns
estMinutes: 4
task: |
  Add up the digits of a ticket's number.

  At the school fair, your ticket wins as many sweets as the sum of its digits.

  Read the ticket's number, which is a whole number of any length and is never negative. Print the sum of its digits.

  For `472`, print `13`, because 4 + 7 + 2 is 13.
solutionCode: |
  ticket = input("Ticket: ")
  total = 0
  for digit in ticket:
      total += int(digit)
  print(total)
solutionNote: The number stays as text, so a `for` loop can visit its digits one by one.
wrongAnswers:
  - code: |
      ticket = input("Ticket: ")
      total = 0
      for digit in ticket:
          total = int(digit)
      print(total)
    message: You print only the last digit. Each digit has to be added to the total so far, not replace it.
  - code: |
      ticket = input("Ticket: ")
      total = 0
      for digit in ticket:
          total += 1
      print(total)
    message: You're counting the digits, not adding up their values.
  - code: |
      ticket = int(input("Ticket: "))
      total = 0
      while ticket > 0:
          total += ticket % 10
          ticket = int(ticket / 10)
      print(total)
    message: A very long number gives the wrong total. `/` makes a float, which keeps only about 16 digits, but `//` keeps them all.
hints:
  - '`input` gives you a string. What does a `for` loop visit in a string?'
  - Start a total at 0 before the loop. Convert each character with `int` before you add it.
cases:
  - { stdin: '472', expectedOutput: '13' }
  - { stdin: '8', expectedOutput: '8' }
  - { stdin: '9090909', expectedOutput: '36', isHidden: true }
  - { stdin: '100', expectedOutput: '1', isHidden: true }
  - { stdin: '0', expectedOutput: '0', isHidden: true }
  - { stdin: '98765432109876543219', expectedOutput: '99', isHidden: true }
