title: Keyboard cat
kind: write
difficulty: easy
lessonId: first-program
estMinutes: 3
task: |
  Print a cat's face made of keyboard characters.

  Before screens could show photos, people made pictures from letters and signs. Print exactly these three lines:

  ```text
  ^---^
  (o.o)
   =w=
  ```

  The eyes are the small letter `o`. The last line starts with one space, so that the mouth is under the nose.
solutionCode: |
  print("^---^")
  print("(o.o)")
  print(" =w=")
solutionNote: With one `print` for each row, you can see the cat in the code too.
wrongAnswers:
  - code: |
      print("^---^")
      print("(o.o)")
      print("=w=")
    message: The mouth is too far to the left. Python prints a space only when it's inside the quotation marks.
  - code: |
      print("^---^")
      print("(0.0)")
      print(" =w=")
    message: The eyes are zeros. They look like the letter `o`, but to Python they are different characters.
hints:
  - The picture has three rows. How many `print` statements does that need?
  - Put each row between quotation marks. Python prints everything between them, including spaces and parentheses.
cases:
  - { expectedOutput: "^---^\n(o.o)\n =w=" }
