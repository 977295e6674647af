title: No sleep at all
kind: debug
difficulty: easy
lessonId: writing-and-reading-files
estMinutes: 4
task: |
  Find out why the average of a file's numbers is always zero.

  `sleep.txt` has at least one line. Each line is the number of hours that you slept on one night.

  For `8`, `6.5` and `8`, the program should print `Nights: 3` and then `Average: 7.5`. It counts the nights correctly, but says that the average is `0.0`.
starterCode: |
  file = open("sleep.txt")
  nights = 0
  for line in file:
      nights += 1
  total = 0
  for line in file:
      total += float(line)
  file.close()
  print("Nights:", nights)
  print("Average:", total / nights)
solutionCode: |
  file = open("sleep.txt")
  nights = 0
  total = 0
  for line in file:
      nights += 1
      total += float(line)
  file.close()
  print("Nights:", nights)
  print("Average:", total / nights)
solutionNote: One loop does both jobs, so the file is read only once.
wrongAnswers:
  - code: |
      file = open("sleep.txt")
      nights = 0
      for line in file:
          nights += 1
      total = 0
      for line in file:
          total += float(line)
      file.close()
      print("Nights:", nights)
      print("Average:", total / nights)
    message: Nothing is added to the total. Once a file has been read to its end, it has no more lines to give.
  - code: |
      file = open("sleep.txt")
      nights = 1
      file.readline()
      total = 0
      for line in file:
          nights += 1
          total += float(line)
      file.close()
      print("Nights:", nights)
      print("Average:", total / nights)
    message: The first night's hours are missing from the total. Every read moves the file position forwards.
hints:
  - Put a `print()` inside the second loop. How many times does it run?
  - Where is the file position when the first loop ends?
  - Go back to the start with `seek()`, or do both jobs in one loop.
cases:
  - files:
      sleep.txt: "8\n6.5\n8\n"
    expectedOutput: "Nights: 3\nAverage: 7.5"
  - files:
      sleep.txt: "9\n"
    expectedOutput: "Nights: 1\nAverage: 9.0"
  - files:
      sleep.txt: "7\n10\n5\n7"
    expectedOutput: "Nights: 4\nAverage: 7.25"
    isHidden: true
