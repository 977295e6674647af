id: count-the-candles
title: Count the candles
estMinutes: 3
task: |
  Print how many candles someone needs on their next birthday.

  Ask for a person's name, and then for their age as a whole number. Print how many candles they need on their **next** birthday.

  For the answers `Maya` and `29`, print `Maya needs 30 candles`. Ask each question in the prompt of an `input` call, worded however you like.
starterCode: |
  name = input("Name? ")
solutionCode: |
  name = input("Name? ")
  age = int(input("Age? "))
  count = age + 1
  print(name, "needs", count, "candles")
solutionNote: The age becomes an integer as soon as it's read, so every later line can use it as a number.
wrongAnswers:
  - code: |
      name = input("Name? ")
      age = input("Age? ")
      count = age + "1"
      print(name, "needs", count, "candles")
    message: The `1` was joined to the end of the age, not added to it. `input` always gives a string, even when you type digits.
  - code: |
      name = input("Name? ")
      age = input("Age? ")
      count = age + 1
      print(name, "needs", count, "candles")
    message: The age is still a string, so Python can't add a number to it. `input` always gives text.
  - code: |
      name = input("Name? ")
      age = int(input("Age? "))
      count = age
      print(name, "needs", count, "candles")
    message: That's their age today. On their next birthday, they'll be a year older.
distractorLines:
  - age = input("Age? ")
  - count = age + "1"
hints:
  - The age arrives as a string. Convert it with `int` before you add 1.
  - 'Give `print` four arguments: the name, `"needs"`, the new age and `"candles"`.'
cases:
  - { stdin: "Maya\n29\n", expectedOutput: Maya needs 30 candles }
  - { stdin: "Leo\n6\n", expectedOutput: Leo needs 7 candles }
  - { stdin: "Aunt Flo\n99\n", expectedOutput: Aunt Flo needs 100 candles }
  - { stdin: "Baby Kai\n1\n", expectedOutput: Baby Kai needs 2 candles, isHidden: true }
