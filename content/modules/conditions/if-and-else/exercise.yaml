id: tap-a-travel-card
title: Tap a travel card
estMinutes: 3
task: |
  Take a tram fare from a card, if it has enough credits.

  A tram ride costs 3 credits. The program reads how many credits are on a travel card.

  If there are enough, take 3 off and print `Welcome aboard`. Otherwise, take nothing and print `Please top up`.

  Either way, finish with a line that shows what is on the card now, such as `Balance: 7`.
starterCode: |
  balance = int(input("Credits: "))
  print(f"Balance: {balance}")
solutionCode: |
  balance = int(input("Credits: "))
  if balance >= 3:
      balance -= 3
      print("Welcome aboard")
  else:
      print("Please top up")
  print(f"Balance: {balance}")
solutionNote: The balance is printed after both branches, so that line is written only once.
wrongAnswers:
  - code: |
      balance = int(input("Credits: "))
      if balance > 3:
          balance -= 3
          print("Welcome aboard")
      else:
          print("Please top up")
      print(f"Balance: {balance}")
    message: A card with exactly 3 credits was refused, but that's enough for one ride. Look at what your comparison does at the boundary.
  - code: |
      balance = int(input("Credits: "))
      if balance >= 3:
          print("Welcome aboard")
      else:
          print("Please top up")
      print(f"Balance: {balance}")
    message: 'The ride is free: the balance is the same afterwards. The result of the subtraction has to be stored in the variable.'
  - code: |
      balance = int(input("Credits: "))
      if balance >= 3:
          balance -= 3
          print("Welcome aboard")
      else:
          print("Please top up")
          print(f"Balance: {balance}")
    message: The balance is printed only when the card is refused. An indented line belongs to the branch above it.
distractorLines:
  - "if balance > 3:"
hints:
  - Exactly 3 credits is enough, so choose a comparison that includes the boundary.
  - Subtract inside the `if` block. Leave the last `print` unindented, so that it runs after either branch.
cases:
  - { stdin: "10\n", expectedOutput: "Welcome aboard\nBalance: 7\n" }
  - { stdin: "2\n", expectedOutput: "Please top up\nBalance: 2\n" }
  - { stdin: "3\n", expectedOutput: "Welcome aboard\nBalance: 0\n" }
