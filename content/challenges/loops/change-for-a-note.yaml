title: Change for a note
kind: write
difficulty: medium
lessonId: while-loops
estMinutes: 8
task: |
  Give a customer their change, one note or coin at a time.

  Read the price, and then the amount paid. Both are whole pounds, and the customer always pays enough.

  You have plenty of £5 notes, £2 coins and £1 coins. Use as few as you can, and print the value of each on its own line, largest first. Finish with `Thank you`, even when there's no change.

  For `12` and `20`, print `5`, `2`, `1` and `Thank you`.
solutionCode: |
  price = int(input("Price: "))
  paid = int(input("Paid: "))
  change = paid - price
  while change > 0:
      if change >= 5:
          value = 5
      elif change >= 2:
          value = 2
      else:
          value = 1
      print(value)
      change -= value
  print("Thank you")
solutionNote: Each iteration gives the largest value that still fits, which uses the fewest of these notes and coins.
wrongAnswers:
  - code: |
      price = int(input("Price: "))
      paid = int(input("Paid: "))
      change = paid - price
      while change > 0:
          if change > 5:
              value = 5
          elif change > 2:
              value = 2
          else:
              value = 1
          print(value)
          change -= value
      print("Thank you")
    message: When exactly £5 or £2 is left, you give smaller coins. A value also fits when it's equal to what you owe.
  - code: |
      price = int(input("Price: "))
      paid = int(input("Paid: "))
      change = paid - price
      while change >= 0:
          if change >= 5:
              value = 5
          elif change >= 2:
              value = 2
          else:
              value = 1
          print(value)
          change -= value
      print("Thank you")
    message: You give £1 too much. When the change reaches 0, there's nothing more to give.
hints:
  - You owe £8. What do you give first, and how much do you owe after that?
  - Repeat while you still owe something. Each time, choose the largest value that fits, print it and subtract it.
cases:
  - { stdin: "12\n20", expectedOutput: "5\n2\n1\nThank you" }
  - { stdin: "10\n10", expectedOutput: Thank you }
  - { stdin: "6\n20", expectedOutput: "5\n5\n2\n2\nThank you", isHidden: true }
  - { stdin: "45\n50", expectedOutput: "5\nThank you", isHidden: true }
  - { stdin: "4\n5", expectedOutput: "1\nThank you", isHidden: true }
