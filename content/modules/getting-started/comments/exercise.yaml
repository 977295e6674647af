id: change-the-menu
title: Change the menu
estMinutes: 2
task: |
  Use comments to swap the soup for the pie.

  The café has no soup today, but it has pie again. Comment out the soup so that its line is kept for tomorrow, and switch the pie's line on again.

  The program should print `Menu`, `Leek pie` and `Apple tart`, in that order, each on its own line.
starterCode: |
  print("Menu")
  print("Pea soup")
  # print("Leek pie")
  print("Apple tart")
solutionCode: |
  print("Menu")
  # print("Pea soup")
  print("Leek pie")
  print("Apple tart")
solutionNote: The soup's line is still there, so removing one `#` brings it back tomorrow.
wrongAnswers:
  - code: |
      print("Menu")
      print("# Pea soup")
      print("Leek pie")
      print("Apple tart")
    message: The soup's line still runs, and now it prints a `#` too. Inside quotation marks, `#` is ordinary text and doesn't start a comment.
  - code: |
      print("Menu")
      print("Leek pie")
      print("Apple tart")
    message: The menu is right, but the soup's line has gone. The café needs it again tomorrow, so keep it as a comment.
  - code: |
      print("Menu")
      # print("Pea soup")
       print("Leek pie")
      print("Apple tart")
    message: A line starts with a space, so Python thinks that it's indented. When you remove a `#`, remove the space after it too.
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
  - { description: Keeps the soup's line as a comment, requiresAnyOf: ['comment:soup'] }
