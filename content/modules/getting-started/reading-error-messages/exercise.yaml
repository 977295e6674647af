id: repair-the-parcel-tracker
title: Repair the parcel tracker
estMinutes: 3
task: |
  Read the error messages and fix three bugs.

  This program has three bugs. Run it, read the error, fix that one bug and run it again.

  When it works, it prints `Packed`, `Posted`, `Days left: 2` and `Delivered`, in that order, each on its own line.
starterCode: |
  print("Packed")
  pirnt("Posted")
  print("Days left:" 2)
  print(Delivered)
solutionCode: |
  print("Packed")
  print("Posted")
  print("Days left:", 2)
  print("Delivered")
solutionNote: Each repair changes only the thing that its error message pointed to.
wrongAnswers:
  - code: |
      print("Packed")
      print("Posted")
      print("Days left:", 2)
      print(Delivered)
    message: Only the last bug is left. Python reads `Delivered` as a name to look up, because nothing marks it as text.
  - code: |
      print("Packed")
      pirnt("Posted")
      print("Days left:", 2)
      print("Delivered")
    message: 'The syntax error has gone, so the program starts. Now it stops at a name that Python doesn''t know: check its spelling.'
distractorLines:
  - print("Days left:" 2)
  - print(Delivered)
hints:
  - Python finds the syntax error first, although it is on line 3. What goes between two arguments?
  - Each `NameError` names a word that Python does not know. One is misspelt, and the other should be a string.
cases:
  - expectedOutput: |
      Packed
      Posted
      Days left: 2
      Delivered
