id: summarise-the-rainfall
title: Summarise the rainfall
estMinutes: 5
task: |
  Print the total rainfall, and the most in one day.

  The program reads a number of days, and then each day's rainfall in whole millimetres.

  After the last day, print two lines: the total rainfall, and the most that fell in one day.

  For three days of `4`, `7` and `2`, print `Total: 13` and `Most: 7`.
starterCode: |
  day_count = int(input("Days: "))
  for day in range(day_count):
      rain = int(input("Rain: "))
solutionCode: |
  day_count = int(input("Days: "))
  total = 0
  maximum = 0
  for day in range(day_count):
      rain = int(input("Rain: "))
      total += rain
      if rain > maximum:
          maximum = rain
  print("Total:", total)
  print("Most:", maximum)
solutionNote: Both accumulators start before the loop, so one pass through the days updates them together.
wrongAnswers:
  - code: |
      day_count = int(input("Days: "))
      for day in range(day_count):
          total = 0
          maximum = 0
          rain = int(input("Rain: "))
          total += rain
          if rain > maximum:
              maximum = rain
      print("Total:", total)
      print("Most:", maximum)
    message: Both answers are only the last day's rain. A variable that starts afresh inside the loop forgets all the earlier days.
  - code: |
      day_count = int(input("Days: "))
      total = 0
      maximum = 0
      for day in range(day_count):
          rain = int(input("Rain: "))
          total += rain
          maximum = rain
      print("Total:", total)
      print("Most:", maximum)
    message: Your second answer is always the last day's rain. The largest so far should change only when a day beats it.
distractorLines:
  - "    total = rain"
  - "        maximum += rain"
hints:
  - You need two accumulators. Rainfall is never negative, so both can start at 0, above the loop.
  - Add every reading to the total. Replace the largest so far only when a reading is bigger.
cases:
  - { stdin: "3\n4\n7\n2\n", expectedOutput: "Total: 13\nMost: 7\n" }
  - { stdin: "5\n12\n0\n3\n9\n1\n", expectedOutput: "Total: 25\nMost: 12\n" }
  - { stdin: "2\n5\n6\n", expectedOutput: "Total: 11\nMost: 6\n" }
  - { stdin: "1\n0\n", expectedOutput: "Total: 0\nMost: 0\n" }
  - { stdin: "4\n8\n8\n1\n3\n", expectedOutput: "Total: 20\nMost: 8\n", isHidden: true }
  - { stdin: "4\n2\n5\n1\n14\n", expectedOutput: "Total: 22\nMost: 14\n", isHidden: true }
