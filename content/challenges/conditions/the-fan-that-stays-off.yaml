title: The fan that stays off
kind: debug
difficulty: easy
lessonId: elif-and-nesting
estMinutes: 4
task: |
  Fix a fan's button so that each press moves it to the next setting.

  One press changes `off` to `low`, `low` to `high`, or `high` to `off`. The program reads the setting now, and should print the setting after one press.

  For `off`, it should print `Fan: low`. At the moment, it prints `Fan: off` whatever you type.
starterCode: |
  setting = input("Setting: ")
  if setting == "off":
      setting = "low"
  if setting == "low":
      setting = "high"
  if setting == "high":
      setting = "off"
  print("Fan:", setting)
solutionCode: |
  setting = input("Setting: ")
  if setting == "off":
      setting = "low"
  elif setting == "low":
      setting = "high"
  else:
      setting = "off"
  print("Fan:", setting)
solutionNote: Only one branch of a chain runs, so the new setting isn't tested and changed again.
wrongAnswers:
  - code: |
      setting = input("Setting: ")
      if setting == "off":
          setting = "low"
      if setting == "low":
          setting = "high"
      if setting == "high":
          setting = "off"
      print("Fan:", setting)
    message: The fan always ends at `off`. Python tests every separate `if`, and each one sees the change that the one before it made.
  - code: |
      setting = input("Setting: ")
      if setting == "off":
          setting = "low"
      if setting == "low":
          setting = "high"
      else:
          setting = "off"
      print("Fan:", setting)
    message: From `off`, the fan jumps straight to `high`. The setting is tested again after it has been changed to `low`.
  - code: |
      setting = input("Setting: ")
      if setting == "off":
          setting = "low"
      elif setting == "low":
          setting = "high"
      if setting == "high":
          setting = "off"
      print("Fan:", setting)
    message: From `low`, the fan jumps straight to `off`. The setting is tested again after it has been changed to `high`.
hints:
  - Follow the program for `off`. What is `setting` when Python reaches the second `if`?
  - Only one of the three changes should happen. Which word joins several tests into one chain?
cases:
  - { stdin: 'off', expectedOutput: 'Fan: low' }
  - { stdin: high, expectedOutput: 'Fan: off' }
  - { stdin: low, expectedOutput: 'Fan: high', isHidden: true }
