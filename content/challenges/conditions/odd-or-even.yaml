title: Odd or even?
kind: write
difficulty: easy
isClassic: true
lessonId: elif-and-nesting
estMinutes: 5
task: |
  Say whether a number is odd or even, and what its sign is.

  You're making a maths helper for a younger child. Read a whole number, and print two lines about it.

  The first is `Even` if the number divides exactly by 2, as 0 does, and `Odd` if it doesn't. The second is `Positive`, `Negative` or `Zero`.

  For `-7`, print `Odd` and then `Negative`.
solutionCode: |
  number = int(input("Number: "))
  if number % 2 == 0:
      print("Even")
  else:
      print("Odd")

  if number > 0:
      print("Positive")
  elif number < 0:
      print("Negative")
  else:
      print("Zero")
solutionNote: The two questions have separate `if` statements, so you never need a branch for each combination.
wrongAnswers:
  - code: |
      number = int(input("Number: "))
      if number % 2 == 0:
          print("Even")
      else:
          print("Odd")

      if number >= 0:
          print("Positive")
      elif number < 0:
          print("Negative")
      else:
          print("Zero")
    message: You call 0 positive. It is neither positive nor negative, so it has its own answer.
  - code: |
      number = int(input("Number: "))
      if number % 2 == 1:
          print("Even")
      else:
          print("Odd")

      if number > 0:
          print("Positive")
      elif number < 0:
          print("Negative")
      else:
          print("Zero")
    message: '`Odd` and `Even` have changed places. An even number leaves no remainder when you divide it by 2.'
hints:
  - What is the remainder when you divide an even number by 2?
  - Answer the first question with `if` and `else`, by comparing `number % 2` with 0.
  - Start a new `if` for the sign. It has three possible answers, so it needs an `elif` too.
cases:
  - { stdin: '-7', expectedOutput: "Odd\nNegative" }
  - { stdin: '12', expectedOutput: "Even\nPositive" }
  - { stdin: '0', expectedOutput: "Even\nZero" }
  - { stdin: '1', expectedOutput: "Odd\nPositive", isHidden: true }
  - { stdin: '-1', expectedOutput: "Odd\nNegative", isHidden: true }
  - { stdin: '-20', expectedOutput: "Even\nNegative", isHidden: true }
  - { stdin: '9', expectedOutput: "Odd\nPositive", isHidden: true }
