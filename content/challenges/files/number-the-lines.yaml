title: Number the lines
kind: write
difficulty: easy
lessonId: writing-and-reading-files
estMinutes: 6
task: |
  Copy a file, with a number at the start of each line.

  Actors can find their words faster when the lines of a play are numbered.

  Define `number_lines(source, target)`, which takes two file names. It writes every line of `source` into `target`, after the line's number, a colon and a space. So a first line `Who is there?` becomes `1: Who is there?`.

  Number empty lines too, and keep any spaces at the start of a line. If `target` exists already, replace it.
solutionCode: |
  def number_lines(source, target):
      old = open(source)
      new = open(target, "w")
      for number, line in enumerate(old, 1):
          new.write(f"{number}: {line}")
      old.close()
      new.close()
solutionNote: Each line arrives with its own newline, so it can be written again without any other change.
wrongAnswers:
  - code: |
      def number_lines(source, target):
          old = open(source)
          new = open(target, "w")
          for number, line in enumerate(old, 1):
              new.write(f"{number}: {line}\n")
          old.close()
          new.close()
    message: There's an empty line after each numbered one. A line that you read from a file already ends with a newline.
  - code: |
      def number_lines(source, target):
          old = open(source)
          new = open(target, "w")
          for number, line in enumerate(old):
              new.write(f"{number}: {line}")
          old.close()
          new.close()
    message: Your numbers start at 0, but the first line of the play is line 1.
  - code: |
      def number_lines(source, target):
          old = open(source)
          new = open(target, "w")
          for number, line in enumerate(old, 1):
              new.write(f"{number}: {line.strip()}\n")
          old.close()
          new.close()
    message: Spaces at the start of a line are lost. `strip()` removes white space from both ends.
hints:
  - You need two open files at the same time. Which mode does each one need?
  - A `for` loop gives you the lines of a file, and `enumerate()` can count them from 1.
  - Write an f-string with the number and the line, and close both files after the loop.
cases:
  - files:
      play.txt: "Who is there?\nA friend.\n"
    testCode: |
      number_lines("play.txt", "out.txt")
      print(open("out.txt").read())
    expectedOutput: "1: Who is there?\n2: A friend."
  - files:
      play.txt: "Act 1\n\n  (A bell rings)\n"
    testCode: |
      number_lines("play.txt", "out.txt")
      print(open("out.txt").read())
    expectedOutput: "1: Act 1\n2:\n3:   (A bell rings)"
  - files:
      a.txt: "No!\nNo!\nYes."
      b.txt: "Old text\n"
    testCode: |
      number_lines("a.txt", "b.txt")
      print(open("b.txt").read())
    expectedOutput: "1: No!\n2: No!\n3: Yes."
    isHidden: true
  - files:
      a.txt: ''
    testCode: |
      number_lines("a.txt", "b.txt")
      open("b.txt").read()
    expectedValue: '""'
    isHidden: true
