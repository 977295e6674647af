id: print-the-ferry-times
title: Print the ferry times
estMinutes: 3
task: |
  Print the time of every ferry in a day.

  The program reads three whole numbers: the hour of the first ferry, the latest hour at which one may leave, and the gap in hours between ferries.

  Print each departure on its own line, as the hour followed by `:00`, with no zero in front. A ferry **may** leave at the latest hour itself.

  For `9`, `15` and `3`, print `9:00`, `12:00` and `15:00`.
starterCode: |
  first = int(input("First hour: "))
  latest = int(input("Latest hour: "))
  gap = int(input("Gap: "))
  print(f"{first}:00")
solutionCode: |
  first = int(input("First hour: "))
  latest = int(input("Latest hour: "))
  gap = int(input("Gap: "))
  stop = latest + 1
  for hour in range(first, stop, gap):
      print(f"{hour}:00")
solutionNote: The step of the range does the counting, and `latest + 1` lets the last ferry in.
wrongAnswers:
  - code: |
      first = int(input("First hour: "))
      latest = int(input("Latest hour: "))
      gap = int(input("Gap: "))
      for hour in range(first, latest, gap):
          print(f"{hour}:00")
    message: The ferry at the latest hour is missing. A range ends just before its stop value.
  - code: |
      first = int(input("First hour: "))
      latest = int(input("Latest hour: "))
      gap = int(input("Gap: "))
      stop = latest + gap
      for hour in range(first, stop, gap):
          print(f"{hour}:00")
    message: A ferry leaves after the latest hour. The stop should be only just past that hour.
distractorLines:
  - stop = latest
  - '    print(f"{first}:00")'
hints:
  - Loop over a range that starts at the first hour and has the gap as its step.
  - A range leaves out its stop, so stop at `latest + 1`.
cases:
  - { stdin: "9\n15\n3\n", expectedOutput: "9:00\n12:00\n15:00\n" }
  - { stdin: "6\n21\n4\n", expectedOutput: "6:00\n10:00\n14:00\n18:00\n" }
  - { stdin: "11\n11\n1\n", expectedOutput: "11:00\n" }
  - { stdin: "7\n10\n1\n", expectedOutput: "7:00\n8:00\n9:00\n10:00\n", isHidden: true }
  - { stdin: "8\n12\n5\n", expectedOutput: "8:00\n", isHidden: true }
