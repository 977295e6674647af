title: Clear out the fridge
kind: debug
difficulty: easy
lessonId: looping-over-dictionaries
estMinutes: 5
task: |
  Fix the program that throws away old food after a holiday.

  `fridge` holds the number of days that each food has left. The program reads how many days you were away, and subtracts that from every food. It should remove each food that has 0 days or fewer, and then print the dictionary.

  For `3`, it should print `{'eggs': 6, 'jam': 27}`, but it stops with a `RuntimeError`. For `1`, it runs, but the numbers are wrong.

  We also try other values of `fridge`.
starterCode: |
  fridge = {
      "milk": 2, "eggs": 9, "jam": 30
  }
  away = int(input("Days away: "))
  for food, days in fridge.items():
      days -= away
      if days <= 0:
          del fridge[food]
  print(fridge)
solutionCode: |
  fridge = {
      "milk": 2, "eggs": 9, "jam": 30
  }
  away = int(input("Days away: "))
  for food in list(fridge):
      fridge[food] -= away
      if fridge[food] <= 0:
          del fridge[food]
  print(fridge)
solutionNote: The loop goes through a separate list of the keys, so the dictionary can safely get smaller.
wrongAnswers:
  - code: |
      fridge = {
          "milk": 2, "eggs": 9, "jam": 30
      }
      away = int(input("Days away: "))
      for food, days in fridge.items():
          days -= away
          if days <= 0:
              del fridge[food]
      print(fridge)
    message: A dictionary can't change its size while a loop is going through it. The loop needs something else to go through.
  - code: |
      fridge = {
          "milk": 2, "eggs": 9, "jam": 30
      }
      away = int(input("Days away: "))
      for food, days in list(fridge.items()):
          days -= away
          if days <= 0:
              del fridge[food]
      print(fridge)
    message: The right foods are removed, but the others keep their old numbers. Changing a loop variable doesn't change the dictionary.
hints:
  - 'There are two mistakes. Start with the error: what is the loop going through when a key is deleted?'
  - '`list(fridge)` makes a separate list of the keys.'
  - A value in a dictionary changes only when you assign to its key, with square brackets.
cases:
  - { stdin: '3', expectedOutput: '{''eggs'': 6, ''jam'': 27}' }
  - { stdin: '1', expectedOutput: '{''milk'': 1, ''eggs'': 8, ''jam'': 29}' }
  - { stdin: '9', expectedOutput: '{''jam'': 21}', isHidden: true }
  - startingValues:
      fridge: '{"fish": 1, "rice": 2}'
    stdin: '5'
    expectedOutput: '{}'
    isHidden: true
  - startingValues:
      fridge: '{"tofu": 7, "soup": 4}'
    stdin: '4'
    expectedOutput: '{''tofu'': 3}'
    isHidden: true
