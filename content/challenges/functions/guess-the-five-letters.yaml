title: Guess the five letters
kind: build
difficulty: hard
lessonId: parameters-and-return
estMinutes: 20
task: |
  Build a word game that marks each letter of a guess.

  Define `mark_guess(secret, guess)`, for two words of five lower-case letters. It returns a string with one mark for each letter of the guess:

  - `G` (green): the secret has this letter in this position.
  - `Y` (yellow): the secret has it somewhere else.
  - `-` (grey): neither.

  Each letter of the secret can give only one `G` or `Y`. Greens are given first, and then yellows from left to right. So `mark_guess("plant", "label")` returns `"YY---"`.

  Also define `play_game(secret, guesses)`, for a list of guesses. It prints the marks of each on its own line. After the marks of a correct guess, it prints `Won` and stops. If no guess is correct, it ends with `Lost`.
solutionCode: |
  def mark_guess(secret, guess):
      pairs = list(zip(secret, guess))
      unused = []
      for target, letter in pairs:
          if letter != target:
              unused.append(target)
      marks = ""
      for target, letter in pairs:
          if letter == target:
              marks += "G"
          elif letter in unused:
              unused.remove(letter)
              marks += "Y"
          else:
              marks += "-"
      return marks


  def play_game(secret, guesses):
      for guess in guesses:
          print(mark_guess(secret, guess))
          if guess == secret:
              print("Won")
              return
      print("Lost")
solutionNote: The first loop leaves out every letter that a green needs, so an early yellow can never take it.
wrongAnswers:
  - code: |
      def mark_guess(secret, guess):
          pairs = list(zip(secret, guess))
          unused = []
          for target, letter in pairs:
              if letter != target:
                  unused.append(target)
          marks = ""
          for target, letter in pairs:
              if letter == target:
                  marks += "G"
              elif letter in secret:
                  marks += "Y"
              else:
                  marks += "-"
          return marks


      def play_game(secret, guesses):
          for guess in guesses:
              print(mark_guess(secret, guess))
              if guess == secret:
                  print("Won")
                  return
          print("Lost")
    message: A repeated letter gets too many yellows. Each letter of the secret can be used only once, by a green or by a yellow.
  - code: |
      def mark_guess(secret, guess):
          pairs = list(zip(secret, guess))
          unused = []
          for target, letter in pairs:
              unused.append(target)
          marks = ""
          for target, letter in pairs:
              if letter == target:
                  marks += "G"
                  if letter in unused:
                      unused.remove(letter)
              elif letter in unused:
                  unused.remove(letter)
                  marks += "Y"
              else:
                  marks += "-"
          return marks


      def play_game(secret, guesses):
          for guess in guesses:
              print(mark_guess(secret, guess))
              if guess == secret:
                  print("Won")
                  return
          print("Lost")
    message: An early yellow uses a letter that a later green needs. Find all the greens before you give any yellow.
  - code: |
      def mark_guess(secret, guess):
          pairs = list(zip(secret, guess))
          unused = []
          for target, letter in pairs:
              if letter != target:
                  unused.append(target)
          marks = ""
          for target, letter in pairs:
              if letter == target:
                  marks += "G"
              elif letter in unused:
                  unused.remove(letter)
                  marks += "Y"
              else:
                  marks += "-"
          return marks


      def play_game(secret, guesses):
          for guess in guesses:
              print(mark_guess(secret, guess))
              if guess == secret:
                  print("Won")
                  break
          print("Lost")
    message: The game prints `Lost` after `Won`. Leaving the loop doesn't leave the function.
hints:
  - Start with words that have no repeated letters. Then ask which letters of the secret are still free to give a yellow.
  - Go through the words twice. The first time, make a list of the secret's letters that aren't matched by a green.
  - The second time, build the marks. When you give a yellow, `remove` that letter from the list.
cases:
  - { testCode: 'mark_guess("plant", "label")', expectedValue: '"YY---"' }
  - { testCode: 'mark_guess("crane", "eerie")', expectedValue: '"--Y-G"' }
  - { testCode: 'play_game("lemon", ["melon", "lemon"])', expectedOutput: "YGYGG\nGGGGG\nWon" }
  - { testCode: 'mark_guess("speed", "erase")', expectedValue: '"Y--YY"', isHidden: true }
  - { testCode: 'mark_guess("apple", "puppy")', expectedValue: '"Y-G--"', isHidden: true }
  - testCode: play_game("tiger", ["mouse", "timer", "mouse"])
    expectedOutput: |
      ----Y
      GG-GG
      ----Y
      Lost
    isHidden: true
  - testCode: play_game("tiger", ["tiger", "mouse"])
    expectedOutput: |
      GGGGG
      Won
    isHidden: true
