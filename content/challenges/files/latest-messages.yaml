title: The latest messages
kind: write
difficulty: medium
lessonId: with-and-file-modes
estMinutes: 7
task: |
  Return the last few lines of a file.

  A chat app saves one message on each line, and shows only the latest ones when it opens.

  Define `read_last(path, count)`. It returns a list of the file's last `count` lines, in their original order and without newlines. Keep empty lines and all spaces. If the file has fewer lines, return them all. Return an empty list if `count` is `0`, or if the file doesn't exist.

  For the lines `Hi`, `Lunch?` and `Yes please`, a count of `2` gives `["Lunch?", "Yes please"]`.
solutionCode: |
  def read_last(path, count):
      if count == 0:
          return []
      try:
          with open(path) as file:
              text = file.read()
      except FileNotFoundError:
          return []
      return text.splitlines()[-count:]
solutionNote: A slice never fails on a short list, so only a count of 0 and a missing file need code of their own.
wrongAnswers:
  - code: |
      def read_last(path, count):
          try:
              with open(path) as file:
                  text = file.read()
          except FileNotFoundError:
              return []
          return text.splitlines()[-count:]
    message: A count of 0 gives every line. `-0` is the same as `0`, which is the start of the list.
  - code: |
      def read_last(path, count):
          if count == 0:
              return []
          try:
              with open(path) as file:
                  text = file.read()
          except FileNotFoundError:
              return []
          return text.split("\n")[-count:]
    message: Your list ends with an empty string. The file's last newline ends a message, and doesn't start a new one.
  - code: |
      def read_last(path, count):
          if count == 0:
              return []
          try:
              with open(path) as file:
                  text = list(file)
          except FileNotFoundError:
              return []
          return text[-count:]
    message: Each message still has its newline at the end.
  - code: |
      def read_last(path, count):
          if count == 0:
              return []
          try:
              with open(path) as file:
                  text = file.read()
          except FileNotFoundError:
              return []
          lines = text.splitlines()[-count:]
          return [line.strip() for line in lines]
    message: A message loses the spaces at its start. `strip()` removes all the white space from both ends, not only the newline.
hints:
  - If you had all the lines in a list, which slice would give the last two?
  - '`splitlines()` gives the lines without their newlines. Catch `FileNotFoundError` around the code that opens the file.'
  - A slice from `-count` works for every count but one. Try it with 0.
cases:
  - files:
      chat.txt: "Hi\nLunch?\nYes please\n"
    testCode: read_last("chat.txt", 2)
    expectedValue: '["Lunch?", "Yes please"]'
  - { testCode: 'read_last("new.txt", 5)', expectedValue: '[]' }
  - files:
      chat.txt: "Hi\nLunch?\nYes please\n"
    testCode: read_last("chat.txt", 4)
    expectedValue: '["Hi", "Lunch?", "Yes please"]'
    isHidden: true
  - files:
      chat.txt: "Hi\nLunch?\nYes please\n"
    testCode: read_last("chat.txt", 0)
    expectedValue: '[]'
    isHidden: true
  - files:
      mum.txt: "OK\nBye"
    testCode: read_last("mum.txt", 1)
    expectedValue: '["Bye"]'
    isHidden: true
  - files:
      mum.txt: ''
    testCode: read_last("mum.txt", 3)
    expectedValue: '[]'
    isHidden: true
  - files:
      art.txt: "Hi\nLook\n\n  o_o \n\n"
    testCode: 'read_last("art.txt", 4)'
    expectedValue: '["Look", "", "  o_o ", ""]'
    isHidden: true
