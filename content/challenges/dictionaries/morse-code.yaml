title: Morse code
kind: write
difficulty: medium
lessonId: looping-over-dictionaries
estMinutes: 10
task: |
  Translate a word into Morse code, or Morse code into a word.

  Your radio club has learnt five letters so far:

  - `E` is `.` and `T` is `-`
  - `A` is `.-` and `N` is `-.`
  - `S` is `...`

  Read one line. If it starts with a dot or a hyphen, it holds codes with spaces between them: print the word, in upper case. Otherwise it's a word in upper case: print its codes, with one space between them.

  In both directions, use `?` for a letter or code that isn't one of the five.

  For `TEA`, print `- . .-`.
solutionCode: |
  codes = {
      "E": ".", "T": "-", "A": ".-",
      "N": "-.", "S": "...",
  }
  letters = {}
  for letter, code in codes.items():
      letters[code] = letter

  message = input("Message: ")
  parts = []
  if message[0] in ".-":
      for code in message.split():
          part = letters.get(code, "?")
          parts.append(part)
      print("".join(parts))
  else:
      for letter in message:
          part = codes.get(letter, "?")
          parts.append(part)
      print(" ".join(parts))
solutionNote: The second dictionary is built from the first, so a new letter has to be added in only one place.
wrongAnswers:
  - code: |
      codes = {
          "E": ".", "T": "-", "A": ".-",
          "N": "-.", "S": "...",
      }
      letters = {}
      for letter, code in codes.items():
          letters[code] = letter

      message = input("Message: ")
      parts = []
      if message[0] in ".-":
          for code in message:
              part = letters.get(code, "?")
              parts.append(part)
          print("".join(parts))
      else:
          for letter in message:
              part = codes.get(letter, "?")
              parts.append(part)
          print(" ".join(parts))
    message: Each dot and hyphen is read as a whole letter. A code can have several characters, and only a space ends it.
  - code: |
      codes = {
          "E": ".", "T": "-", "A": ".-",
          "N": "-.", "S": "...",
      }
      letters = {}
      for letter, code in codes.items():
          letters[code] = letter

      message = input("Message: ")
      parts = []
      if message[0] == ".":
          for code in message.split():
              part = letters.get(code, "?")
              parts.append(part)
          print("".join(parts))
      else:
          for letter in message:
              part = codes.get(letter, "?")
              parts.append(part)
          print(" ".join(parts))
    message: A message that starts with a hyphen is treated as a word. Morse code can start with either sign.
hints:
  - A dictionary finds a value from its key, but not a key from its value. How could a second dictionary help?
  - Loop over `items()` to build the opposite dictionary, from each code to its letter.
  - Loop over a word's characters, but over the pieces that `split` gives for Morse code. `get` can supply the `?`.
cases:
  - { stdin: TEA, expectedOutput: '- . .-' }
  - { stdin: '... . -. -', expectedOutput: SENT }
  - { stdin: '-. . .- -', expectedOutput: NEAT, isHidden: true }
  - { stdin: HANDS, expectedOutput: '? .- -. ? ...', isHidden: true }
  - { stdin: '--- -. -.-. .', expectedOutput: '?N?E', isHidden: true }
  - { stdin: '.', expectedOutput: E, isHidden: true }
