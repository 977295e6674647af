id: count-down-to-the-holiday
title: Count down to the holiday
estMinutes: 3
task: |
  Split a number of days into weeks and days.

  The program asks how many days there are until your holiday. Split that into full weeks and the days left over, and print both as integers.

  For `45`, print `Weeks: 6` and, on the next line, `Days: 3`.
starterCode: |
  total_days = int(input("Days? "))
solutionCode: |
  total_days = int(input("Days? "))
  weeks = total_days // 7
  days = total_days % 7
  print("Weeks:", weeks)
  print("Days:", days)
solutionNote: '`//` and `%` use the same 7, so the weeks and the days always add up to the total.'
wrongAnswers:
  - code: |
      total_days = int(input("Days? "))
      weeks = total_days / 7
      days = total_days % 7
      print("Weeks:", weeks)
      print("Days:", days)
    message: The weeks came out as a float. `/` keeps the fraction, but here only full weeks count.
  - code: |
      total_days = int(input("Days? "))
      weeks = total_days % 7
      days = total_days // 7
      print("Weeks:", weeks)
      print("Days:", days)
    message: The weeks and the days have changed places. One operator counts the full groups, and the other gives what is left over.
distractorLines:
  - weeks = total_days / 7
  - days = 7 % total_days
hints:
  - A week is a group of 7 days. Which operator counts full groups, and which gives what is left?
  - The weeks are `total_days // 7`. Use `%` in the same way for the days.
cases:
  - { stdin: "45\n", expectedOutput: "Weeks: 6\nDays: 3" }
  - { stdin: "28\n", expectedOutput: "Weeks: 4\nDays: 0" }
  - { stdin: "6\n", expectedOutput: "Weeks: 0\nDays: 6" }
  - { stdin: "7\n", expectedOutput: "Weeks: 1\nDays: 0", isHidden: true }
  - { stdin: "365\n", expectedOutput: "Weeks: 52\nDays: 1", isHidden: true }
