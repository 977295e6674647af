id: take-the-drinks-order
title: Take the drinks order
estMinutes: 4
task: |
  Count how many of each drink the table wants.

  Everyone at the table orders a drink, and it could be anything. The program reads the drinks as one line of words.

  Print each different drink once, in the order in which it was first mentioned, with how many are needed.

  For `tea cola tea`, print `2 x tea` and then `1 x cola`.
starterCode: |
  drinks = input("Drinks: ").split()
solutionCode: |
  drinks = input("Drinks: ").split()
  tally = {}
  for drink in drinks:
      previous = tally.get(drink, 0)
      tally[drink] = previous + 1
  for drink, count in tally.items():
      print(f"{count} x {drink}")
solutionNote: One loop counts and another prints, so each drink appears once with its final count.
wrongAnswers:
  - code: |
      drinks = input("Drinks: ").split()
      tally = {}
      for drink in drinks:
          previous = tally.get(drink, 0)
          tally[drink] = previous + 1
          print(f"{tally[drink]} x {drink}")
    message: A drink is printed every time it's mentioned. Its count isn't final until you've been through the whole order.
  - code: |
      drinks = input("Drinks: ").split()
      tally = {}
      for drink in drinks:
          tally[drink] = 1
      for drink, count in tally.items():
          print(f"{count} x {drink}")
    message: Every drink has a count of 1. When a drink is mentioned again, add to the count that it already has.
distractorLines:
  - '    previous = tally[drink]'
  - '    tally[drink] = 1'
hints:
  - Use two loops. Finish counting in the first before you print anything in the second.
  - Count with `tally.get(drink, 0) + 1`. The dictionary keeps its keys in the order in which they were added.
cases:
  - stdin: tea cola tea
    expectedOutput: |
      2 x tea
      1 x cola
  - stdin: mocha water juice water water juice
    expectedOutput: |
      1 x mocha
      3 x water
      2 x juice
  - stdin: lassi
    expectedOutput: 1 x lassi
  - { stdin: icetea tea icetea, expectedOutput: "2 x icetea\n1 x tea", isHidden: true }
