id: who-can-use-the-pool
title: Who can use the pool?
estMinutes: 4
task: |
  Decide whether a visitor may use the deep pool.

  A visitor may use the deep pool if they **can swim**, and they are also **at least 12** or **with an adult** (or both). Someone who cannot swim is never allowed in it.

  The program reads an age, whether the visitor can swim, and whether they are with an adult. The last two answers are `yes` or `no`.

  Print `Deep pool` if they are allowed in, and `Shallow pool` if not.
starterCode: |
  age = int(input("Age: "))
  can_swim = input("Swims? ") == "yes"
  has_adult = input("Adult? ") == "yes"
solutionCode: |
  age = int(input("Age: "))
  can_swim = input("Swims? ") == "yes"
  has_adult = input("Adult? ") == "yes"
  is_eligible = age >= 12 or has_adult
  if can_swim and is_eligible:
      print("Deep pool")
  else:
      print("Shallow pool")
solutionNote: Giving the `or` part a name keeps it together, and makes the `if` read like the rule.
wrongAnswers:
  - code: |
      age = int(input("Age: "))
      can_swim = input("Swims? ") == "yes"
      has_adult = input("Adult? ") == "yes"
      if can_swim and age >= 12 or has_adult:
          print("Deep pool")
      else:
          print("Shallow pool")
    message: Someone who can't swim got into the deep pool with an adult. Python works out `and` before `or`, so having an adult was enough alone.
  - code: |
      age = int(input("Age: "))
      can_swim = input("Swims? ") == "yes"
      has_adult = input("Adult? ") == "yes"
      is_eligible = age > 12 or has_adult
      if can_swim and is_eligible:
          print("Deep pool")
      else:
          print("Shallow pool")
    message: A swimmer who is exactly 12 is sent to the shallow pool. "At least 12" includes 12.
  - code: |
      age = int(input("Age: "))
      can_swim = input("Swims? ") == "yes"
      has_adult = input("Adult? ") == "yes"
      is_eligible = age >= 12 and has_adult
      if can_swim and is_eligible:
          print("Deep pool")
      else:
          print("Shallow pool")
    message: You ask for both the age and an adult. For someone who can swim, either one is enough.
distractorLines:
  - "if can_swim or is_eligible:"
hints:
  - "`can_swim` and `has_adult` are already booleans, so you can join them with `and` and `or` as they are."
  - "`and` has a higher precedence than `or`. Put `age >= 12 or has_adult` in parentheses, or give it a name of its own."
cases:
  - { stdin: "12\nyes\nno\n", expectedOutput: Deep pool }
  - { stdin: "11\nyes\nno\n", expectedOutput: Shallow pool }
  - { stdin: "8\nyes\nyes\n", expectedOutput: Deep pool }
  - { stdin: "8\nno\nyes\n", expectedOutput: Shallow pool, isHidden: true }
  - { stdin: "30\nno\nno\n", expectedOutput: Shallow pool, isHidden: true }
  - { stdin: "15\nyes\nyes\n", expectedOutput: Deep pool, isHidden: true }
  - { stdin: "40\nno\nyes\n", expectedOutput: Shallow pool, isHidden: true }
