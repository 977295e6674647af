id: change-the-menu
title: Change the menu
estMinutes: 2
task: |
  The café has no soup today, but it has pie again. Comment out the soup so that its line is kept for tomorrow, and switch the pie's line on again.

  The program should print `Menu`, `Leek pie` and `Apple tart`, in that order, each on its own line.
starterCode: |
  print("Menu")
  print("Pea soup")
  # print("Leek pie")
  print("Apple tart")  # best seller
solutionCode: |
  print("Menu")
  # print("Pea soup")
  print("Leek pie")
  print("Apple tart")  # best seller
wrongAnswerCode: |
  print("Menu")
  print("# Pea soup")
  print("Leek pie")
  print("Apple tart")  # best seller
distractorLines:
  - 'print("# Pea soup")'
  - 'print("Pea soup")  # sold out'
hints:
  - A `#` at the very start of a line switches the whole line off.
  - On the pie's line, remove both the `#` and the space after it, so that `print` starts at the left edge.
cases:
  - expectedOutput: |
      Menu
      Leek pie
      Apple tart
