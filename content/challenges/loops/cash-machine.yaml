title: Cash machine
kind: build
difficulty: hard
lessonId: break-and-continue
estMinutes: 20
task: |
  Build a cash machine that takes money in and pays out notes.

  First read the balance, which is the money in the account. Then keep reading actions, one at a time:

  - `add`: read an amount, add it to the balance, and print a line such as `Added 25`.
  - `take`: read an amount, and try to pay it out.
  - `end`: print a line such as `Balance: 75`, and stop.
  - Anything else: print `Unknown action`, and don't read an amount.

  The machine holds only £20 and £10 notes. If an amount to take can't be made from tens, print `Tens only`. Otherwise, if it's more than the balance, print `Not enough money`.

  If neither is a problem, subtract it from the balance and pay with as many twenties as you can. For `50`, print `Twenties: 2` and then `Tens: 1`. Print both lines even when a count is 0.

  All the numbers are whole, and every amount is more than 0.
solutionCode: |
  balance = int(input("Balance: "))
  while True:
      action = input("Action: ")
      if action == "end":
          break
      if action == "add":
          amount = int(input("Amount: "))
          balance += amount
          print("Added", amount)
      elif action == "take":
          amount = int(input("Amount: "))
          if amount % 10 != 0:
              print("Tens only")
          elif amount > balance:
              print("Not enough money")
          else:
              balance -= amount
              twenties = amount // 20
              tens = amount % 20 // 10
              print("Twenties:", twenties)
              print("Tens:", tens)
      else:
          print("Unknown action")
  print("Balance:", balance)
solutionNote: Both reasons to refuse are tested first, so the balance changes only when notes really come out.
wrongAnswers:
  - code: |
      balance = int(input())
      action = input()
      while action != "end":
          if action == "add":
              amount = int(input())
              balance += amount
              print("Added", amount)
          elif action == "take":
              amount = int(input())
              if amount % 10 != 0:
                  print("Tens only")
              elif amount >= balance:
                  print("Not enough money")
              else:
                  balance -= amount
                  print("Twenties:", amount // 20)
                  print("Tens:", amount % 20 // 10)
          else:
              print("Unknown action")
          action = input()
      print("Balance:", balance)
    message: The machine refuses to pay out the whole balance. Only an amount that is more than the balance is too much.
hints:
  - Build it in small steps. Start with a loop that reads actions and understands only `end`, then run it.
  - Use `while True` with a `break`, and give each action a branch. Read the amount inside the branches that need one.
  - Inside the `take` branch, test `amount % 10` first and the balance second. Subtract only in the final `else`.
  - '`amount // 20` is the number of twenties. What is left is `amount % 20`, and that is paid in tens.'
cases:
  - stdin: "100\nadd\n25\ntake\n50\nend"
    expectedOutput: "Added 25\nTwenties: 2\nTens: 1\nBalance: 75"
  - stdin: "30\ntake\n15\ntake\n40\nhelp\nend"
    expectedOutput: "Tens only\nNot enough money\nUnknown action\nBalance: 30"
  - stdin: "230\ntake\n190\ntake\n40\ntake\n10\nend"
    expectedOutput: "Twenties: 9\nTens: 1\nTwenties: 2\nTens: 0\nNot enough money\nBalance: 0"
    isHidden: true
  - stdin: "5\ntake\n99\nadd\n5\ntake\n10\nend"
    expectedOutput: "Tens only\nAdded 5\nTwenties: 0\nTens: 1\nBalance: 0"
    isHidden: true
  - { stdin: "8\nend", expectedOutput: 'Balance: 8', isHidden: true }
equivalentMutants:
  - from: tens = amount % 20 // 10
    to: tens = amount % 20 // 9
    reason: The remainder is 0 or 10, and both divisors give 0 or 1.
