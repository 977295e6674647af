id: start-the-race
title: Start the race
estMinutes: 2
task: |
  The runners are waiting. Finish the program so that it prints `Ready`, `Steady` and `Go!`, in that order, each on its own line.
starterCode: |
  print("Ready")
solutionCode: |
  print("Ready")
  print("Steady")
  print("Go!")
wrongAnswerCode: |
  print("Ready")
  print("Steady Go!")
distractorLines:
  - Print("Steady")
hints:
  - Each line of output needs a `print` statement of its own.
  - Write two more lines like the first one, and change only the text between the quotation marks.
cases:
  - expectedOutput: |
      Ready
      Steady
      Go!
