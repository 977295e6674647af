title: Pocket calculator
kind: build
difficulty: hard
lessonId: match
estMinutes: 12
task: |
  Build a calculator that adds, subtracts, multiplies and divides.

  Read a number, then a sign, then another number. The numbers can be negative, and can have decimals.

  - For `+`, `-`, `*` or `/`, print the result with exactly two decimal places.
  - For a division by zero, print only `Cannot divide by 0`.
  - For any other sign, print only `Unknown sign`.

  For `7`, `/` and `2`, print `3.50`.
solutionCode: |
  left = float(input("Number: "))
  sign = input("Sign: ")
  right = float(input("Number: "))
  match sign:
      case "+":
          print(f"{left + right:.2f}")
      case "-":
          print(f"{left - right:.2f}")
      case "*":
          print(f"{left * right:.2f}")
      case "/" if right == 0:
          print("Cannot divide by 0")
      case "/":
          print(f"{left / right:.2f}")
      case _:
          print("Unknown sign")
solutionNote: The case with the guard comes before the ordinary division, so Python never tries to divide by zero.
wrongAnswers:
  - code: |
      left = float(input("Number: "))
      sign = input("Sign: ")
      right = float(input("Number: "))
      match sign:
          case "+":
              print(f"{left + right:.2f}")
          case "-":
              print(f"{left - right:.2f}")
          case "*":
              print(f"{left * right:.2f}")
          case "/":
              print(f"{left / right:.2f}")
          case _:
              print("Unknown sign")
    message: Dividing by zero stops your program with an error. The second number has to be checked before the division happens.
  - code: |
      left = float(input("Number: "))
      sign = input("Sign: ")
      right = float(input("Number: "))
      match sign:
          case "+":
              print(f"{left + right:.2f}")
          case "-":
              print(f"{left - right:.2f}")
          case "*":
              print(f"{left * right:.2f}")
          case _ if right == 0:
              print("Cannot divide by 0")
          case "/":
              print(f"{left / right:.2f}")
          case _:
              print("Unknown sign")
    message: An unknown sign gives `Cannot divide by 0` when the second number is 0. That message is only for `/`.
  - code: |
      left = float(input("Number: "))
      sign = input("Sign: ")
      right = float(input("Number: "))
      match sign:
          case "+":
              print(f"{left + right:.2f}")
          case "-":
              print(f"{left - right:.2f}")
          case "*":
              print(f"{left * right:.2f}")
          case "/" if left == 0 or right == 0:
              print("Cannot divide by 0")
          case "/":
              print(f"{left / right:.2f}")
          case _:
              print("Unknown sign")
    message: 'You refuse to divide 0 by another number, but that has an answer: 0. Only the second number can cause a problem.'
  - code: |
      left = float(input("Number: "))
      sign = input("Sign: ")
      right = float(input("Number: "))
      match sign:
          case _ if right == 0:
              print("Cannot divide by 0")
          case "+":
              print(f"{left + right:.2f}")
          case "-":
              print(f"{left - right:.2f}")
          case "*":
              print(f"{left * right:.2f}")
          case "/":
              print(f"{left / right:.2f}")
          case _:
              print("Unknown sign")
    message: You refuse every calculation whose second number is 0. That is a problem only for division.
hints:
  - Start with `+` alone, and run it. Which type can hold a number with decimals?
  - Give each sign a `case`, and finish with `case _:`. The format spec `.2f` shows two decimal places.
  - For `/`, test whether the second number is 0 before you divide. A guard or a nested `if` can do that.
cases:
  - { stdin: "7\n/\n2", expectedOutput: '3.50' }
  - { stdin: "1.5\n+\n2.25", expectedOutput: '3.75' }
  - { stdin: "8\n/\n0", expectedOutput: Cannot divide by 0 }
  - { stdin: "3\n-\n10", expectedOutput: '-7.00', isHidden: true }
  - { stdin: "-2.5\n*\n4", expectedOutput: '-10.00', isHidden: true }
  - { stdin: "6\n*\n0", expectedOutput: '0.00', isHidden: true }
  - { stdin: "0\n/\n5", expectedOutput: '0.00', isHidden: true }
  - { stdin: "2\n/\n-0.3", expectedOutput: '-6.67', isHidden: true }
  - { stdin: "1\n/\n0.0", expectedOutput: Cannot divide by 0, isHidden: true }
  - { stdin: "4\n?\n0", expectedOutput: Unknown sign, isHidden: true }
