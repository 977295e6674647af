id: sign-the-guest-book
title: Sign the guest book
estMinutes: 4
task: |
  Add a name to a file, and return how many names it holds.

  Finish `sign_book(name)`. It should add `name` and a newline to the end of `book.txt`, keeping any earlier names, and return how many names the file now holds.

  The file has one name on each line. It may not exist yet.
starterCode: |
  def sign_book(name):
      # Add the name, then count lines.
      return 0
solutionCode: |
  def sign_book(name):
      path = "book.txt"
      with open(path, "a") as file:
          file.write(f"{name}\n")
      with open(path) as file:
          text = file.read()
      return len(text.splitlines())
solutionNote: Mode `"a"` keeps the old names or creates the file, and `with` closes it before it's read.
wrongAnswers:
  - code: |
      def sign_book(name):
          path = "book.txt"
          with open(path, "w") as file:
              file.write(f"{name}\n")
          with open(path) as file:
              text = file.read()
          return len(text.splitlines())
    message: The earlier names have gone. Opening a file in mode `"w"` empties it before anything is written.
  - code: |
      def sign_book(name):
          path = "book.txt"
          with open(path, "a") as file:
              file.write(name)
          with open(path) as file:
              text = file.read()
          return len(text.splitlines())
    message: The new names are joined together on one line. `write()` doesn't add a newline for you.
  - code: |
      def sign_book(name):
          path = "book.txt"
          with open(path, "a") as file:
              file.write(f"{name}\n")
          with open(path) as file:
              text = file.read()
          return len(text.split())
    message: You're counting words, so a name with a space in it counts twice.
distractorLines:
  - '    with open(path, "w") as file:'
hints:
  - Which mode keeps what is in a file, and also creates a missing one?
  - Use two `with` blocks, one after the other. Write in mode `"a"`, then open the file again to count its lines.
cases:
  - { testCode: 'sign_book("Ana")', expectedValue: '1' }
  - files: { book.txt: "Ana Silva\nBen\n" }
    testCode: sign_book("Cleo")
    expectedValue: '3'
  - files: { book.txt: "Ana\n" }
    testCode: |
      sign_book("Dev")
      sign_book("Eli")
      open("book.txt").read()
    expectedValue: '"Ana\nDev\nEli\n"'
  - files:
      book.txt: "Mary Jane\nBen\n"
    testCode: sign_book("Mary Jane")
    expectedValue: '3'
    isHidden: true
  - files:
      book.txt: "Ben\nBen\nBen\n"
    testCode: 'sign_book("Ben")'
    expectedValue: '4'
    isHidden: true
