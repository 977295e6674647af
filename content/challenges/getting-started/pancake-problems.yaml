title: Pancake problems
kind: debug
difficulty: medium
lessonId: syntax-and-indentation
estMinutes: 4
task: |
  Fix a pancake recipe that Python refuses to run.

  The program should print `Mix the flour and eggs`, `Add the milk` and `Fry for 2 minutes`, each on its own line. At the moment, it only shows an error.

  The cook's note about cold milk is for people who read the code. Keep it as a comment, and don't print it.
starterCode: |
  print("Mix the flour and eggs")
  Cold milk works best
  print("Add the milk")
      print("Fry for 2 minutes")
solutionCode: |
  print("Mix the flour and eggs")
  # Cold milk works best
  print("Add the milk")
  print("Fry for 2 minutes")
solutionNote: The note is still there for the next cook, and every statement starts at the left edge.
wrongAnswers:
  - code: |
      print("Mix the flour and eggs")
      print("Cold milk works best")
      print("Add the milk")
      print("Fry for 2 minutes")
    message: The cook's note is printed with the steps. It should be a line that Python skips.
  - code: |
      print("Mix the flour and eggs")
      # Cold milk works best
      print("Add the milk")
          print("Fry for 2 minutes")
    message: A line is indented, but it belongs to no block. Only a line that ends with a colon starts a block.
  - code: |
      print("Mix the flour and eggs")
      print("Add the milk")
      print("Fry for 2 minutes")
    message: The steps are right, but the cook's note isn't there as a comment. Keep its words for the next person who reads the code.
hints:
  - There are two bugs. Which line isn't Python at all, and which line starts in a different place from the others?
  - One character at the start of a line tells Python to skip that line.
  - This program has no blocks, so no line should start with spaces.
cases:
  - { expectedOutput: "Mix the flour and eggs\nAdd the milk\nFry for 2 minutes" }
  - { description: Keeps the note as a comment, requiresAnyOf: ['comment:cold', 'comment:milk'] }
