id: tidy-the-ticket
title: Tidy the ticket
estMinutes: 3
task: |
  Print the ticket's date and time on two tidy lines.

  This concert ticket has the right values in the wrong layout. Add `sep` and `end` settings so that it prints exactly two lines.

  The first line is `Date: 21/11/2030` and the second is `Doors: 19:30`.
starterCode: |
  print("Date:")
  print(21, 11, 2030)
  print("Doors:")
  print(19, 30)
solutionCode: |
  print("Date:", end=" ")
  print(21, 11, 2030, sep="/")
  print("Doors:", end=" ")
  print(19, 30, sep=":")
solutionNote: Each label has a `print` of its own, so `sep` goes only between the numbers.
wrongAnswers:
  - code: |
      print("Date:", 21, 11, 2030, sep="/")
      print("Doors:", 19, 30, sep=":")
    message: There's an extra `/` or `:` straight after each label. `sep` goes between all the arguments of a call, and the label is one of them.
  - code: |
      print("Date:")
      print(21, 11, 2030, sep="/")
      print("Doors:")
      print(19, 30, sep=":")
    message: The numbers are right, but each label is still on a line of its own. A `print` finishes with a newline, unless you choose another ending.
  - code: |
      print("Date:", end="")
      print(21, 11, 2030, sep="/")
      print("Doors:", end="")
      print(19, 30, sep=":")
    message: Each label touches its numbers. The ticket needs a space between them.
distractorLines:
  - print("Date:", sep=" ")
  - print(19, 30, end=":")
hints:
  - '`sep` chooses what goes between the numbers. The date needs `sep="/"`, with a comma before it.'
  - Each label should finish with a space in place of a newline. Add `end=" "` to those two calls.
cases:
  - expectedOutput: |
      Date: 21/11/2030
      Doors: 19:30
  - { description: Uses `sep` or `end`, requiresAnyOf: [keyword-argument] }
