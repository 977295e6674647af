id: total-the-step-counts
title: Total the steps
estMinutes: 4
task: |
  Add up the numbers in one file, and save the total in another.

  The file `steps.txt` is ready for you. It has one whole number on each line: the steps walked on one day.

  Write a program that adds them up and saves the total, as digits only, in a new file called `total.txt`. Remember to close it.
starterCode: |
  total = 0
  # Add each line of steps.txt to total.

  # Write total to total.txt.
solutionCode: |
  total = 0
  source = open("steps.txt")
  for line in source:
      total += int(line)
  source.close()
  target = open("total.txt", "w")
  target.write(f"{total}\n")
  target.close()
solutionNote: Looping over the file works for any number of days, and both files are closed afterwards.
wrongAnswers:
  - code: |
      source = open("steps.txt")
      total = int(source.readline())
      source.close()
      target = open("total.txt", "w")
      target.write(f"{total}\n")
      target.close()
    message: Only the first day's steps were saved. The file can have many lines, and all of them count.
  - code: |
      total = 0
      source = open("steps.txt")
      for line in source:
          total = int(line)
      source.close()
      target = open("total.txt", "w")
      target.write(f"{total}\n")
      target.close()
    message: Only the last day's steps were saved. Each line replaces the total instead of adding to it.
distractorLines:
  - target.write(total)
  - '    total += line'
hints:
  - Open `steps.txt` and loop over it. `int()` ignores the newline at the end of a line.
  - Open `total.txt` with `"w"`, write the total as a string, then call `close()`.
cases:
  - files: { steps.txt: "4000\n6500\n1200\n" }
    testCode: print(open("total.txt").read())
    expectedOutput: '11700'
  - files: { steps.txt: "980\n20\n" }
    testCode: print(open("total.txt").read())
    expectedOutput: '1000'
  - files: { steps.txt: "7315\n" }
    testCode: print(open("total.txt").read())
    expectedOutput: '7315'
  - files:
      steps.txt: "600\n0\n600\n5"
    testCode: print(open("total.txt").read())
    expectedOutput: '1205'
    isHidden: true
