title: The unsent postcard
kind: debug
difficulty: easy
lessonId: reading-error-messages
estMinutes: 3
task: |
  Fix two bugs so that Sam's postcard is printed.

  At the moment, the program shows an error and prints nothing. Run it, read the error, fix that bug and run it again. It should print:

  ```text
  Dear Gran,
  The sea is warm.
  See you soon!
  Sam
  ```
starterCode: |
  print("Dear Gran,")
  print("The sea is warm.)
  Print("See you soon!")
  print("Sam")
solutionCode: |
  print("Dear Gran,")
  print("The sea is warm.")
  print("See you soon!")
  print("Sam")
solutionNote: Each repair changes one character, on the line that the error message named.
wrongAnswers:
  - code: |
      print("Dear Gran,")
      print("The sea is warm.)
      Print("See you soon!")
      print("Sam")
    message: Python found a string that starts but never ends. Look at the line that the error names.
  - code: |
      print("Dear Gran,")
      print("The sea is warm.")
      Print("See you soon!")
      print("Sam")
    message: The program starts now, but it stops at a name that Python doesn't know. Capital and small letters make different names.
hints:
  - The last line of an error says what is wrong. Which line number does the error give?
  - Quotation marks come in pairs. Count them on each line.
  - For the second bug, compare the first letter of each line.
cases:
  - { expectedOutput: "Dear Gran,\nThe sea is warm.\nSee you soon!\nSam" }
