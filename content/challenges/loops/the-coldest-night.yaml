title: The coldest night
kind: debug
difficulty: medium
lessonId: loop-patterns
estMinutes: 5
task: |
  Fix the weather station that reports ice in summer.

  The program reads a number of nights, which is at least 1, and then each night's temperature as a whole number. It should print the lowest.

  It worked all winter. But for three summer nights of `14`, `11` and `16`, it prints `Coldest: 0` instead of `Coldest: 11`.
starterCode: |
  night_count = int(input("Nights: "))
  coldest = 0
  for night in range(night_count):
      degrees = int(input("Degrees: "))
      if degrees < coldest:
          coldest = degrees
  print("Coldest:", coldest)
solutionCode: |
  night_count = int(input("Nights: "))
  coldest = int(input("Degrees: "))
  for night in range(night_count - 1):
      degrees = int(input("Degrees: "))
      if degrees < coldest:
          coldest = degrees
  print("Coldest:", coldest)
solutionNote: Starting from the first real temperature works in any weather, with no guess about how warm a night can be.
wrongAnswers:
  - code: |
      night_count = int(input("Nights: "))
      coldest = 0
      for night in range(night_count):
          degrees = int(input("Degrees: "))
          if degrees < coldest:
              coldest = degrees
      print("Coldest:", coldest)
    message: You report 0 when every night was warmer than that. No real temperature is low enough to replace the starting value.
  - code: |
      night_count = int(input("Nights: "))
      coldest = int(input("Degrees: "))
      for night in range(night_count):
          degrees = int(input("Degrees: "))
          if degrees < coldest:
              coldest = degrees
      print("Coldest:", coldest)
    message: You ask for more temperatures than there are nights. One that you read before the loop counts too.
  - code: |
      night_count = int(input("Nights: "))
      coldest = 0
      for night in range(night_count):
          degrees = int(input("Degrees: "))
          if degrees > coldest:
              coldest = degrees
      print("Coldest:", coldest)
    message: Now you find the warmest summer night. A colder night has a lower temperature, so the comparison was already correct.
hints:
  - No night was 0 degrees, so where does the 0 come from?
  - After one night, the coldest so far is that night's temperature, whatever it is.
  - If you read the first temperature before the loop, how many are left for the loop to read?
cases:
  - { stdin: "3\n14\n11\n16", expectedOutput: 'Coldest: 11' }
  - { stdin: "4\n2\n-3\n0\n-7", expectedOutput: 'Coldest: -7' }
  - { stdin: "1\n31", expectedOutput: 'Coldest: 31', isHidden: true }
  - { stdin: "3\n5\n9\n8", expectedOutput: 'Coldest: 5', isHidden: true }
  - { stdin: "3\n4\n0\n6", expectedOutput: 'Coldest: 0', isHidden: true }
