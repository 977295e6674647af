id: start-the-race
title: Start the race
estMinutes: 2
task: |
  Print the three words that start a race.

  The runners are waiting. Finish the program so that it prints `Ready`, `Steady` and `Go!`, in that order, each on its own line.
starterCode: |
  print("Ready")
solutionCode: |
  print("Ready")
  print("Steady")
  print("Go!")
solutionNote: Each `print` makes one line, so the program reads in the same order as its output.
wrongAnswers:
  - code: |
      print("Ready")
      print("Steady Go!")
    message: '`Steady` and `Go!` came out on the same line. One `print` makes one line, however many words it holds.'
  - code: |
      print("Ready")
      print("Steady")
      print("Go")
    message: The last line has no `!`. Python prints exactly what is between the quotation marks, and nothing more.
  - code: |
      print("Ready")
      print(Steady)
      print("Go!")
    message: Python reads `Steady` as a name to look up. Text that you want to print needs quotation marks around it.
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
