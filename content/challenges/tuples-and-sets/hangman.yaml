title: Hangman
kind: build
difficulty: hard
lessonId: set-operations
estMinutes: 20
task: |
  Build the game in which a player guesses a word, letter by letter.

  Start with `secret = "apple"`. We also try other words. The player has 3 lives. Keep reading guesses, each one small letter, and print one line for each:

  - Guessed before, right or wrong: print `Already tried`. No life is lost.
  - In the word: print the word with `-` for each letter that is still hidden, such as `-pp--`.
  - Not in the word: take away a life, and print a line such as `Lives: 2`.

  After that line, print `You win` if no letters are hidden, or `You lose` if no lives are left. Either one ends the game.

  For `p`, `z`, `a`, `l` and `e`, print `-pp--`, `Lives: 2`, `app--`, `appl-`, `apple` and `You win`.
solutionCode: |
  secret = "apple"
  tried = set()
  lives = 3
  while lives > 0 and set(secret) - tried:
      guess = input("Letter: ")
      if guess in tried:
          print("Already tried")
          continue
      tried.add(guess)
      if guess in secret:
          shown = ""
          for letter in secret:
              if letter in tried:
                  shown += letter
              else:
                  shown += "-"
          print(shown)
      else:
          lives -= 1
          print("Lives:", lives)
  if lives > 0:
      print("You win")
  else:
      print("You lose")
solutionNote: One set of guesses tells you whether a letter is a repeat, which letters to show and whether any are still hidden.
wrongAnswers:
  - code: |
      secret = "apple"
      tried = set()
      lives = 3
      while lives > 0 and set(secret) - tried:
          guess = input("Letter: ")
          if guess in tried:
              print("Already tried")
              continue
          if guess in secret:
              tried.add(guess)
              shown = ""
              for letter in secret:
                  if letter in tried:
                      shown += letter
                  else:
                      shown += "-"
              print(shown)
          else:
              lives -= 1
              print("Lives:", lives)
      if lives > 0:
          print("You win")
      else:
          print("You lose")
    message: The same wrong letter costs a second life. Wrong guesses have to be remembered too.
  - code: |
      secret = "apple"
      tried = set()
      lives = 3
      while lives > 0:
          guess = input("Letter: ")
          if guess in tried:
              print("Already tried")
              continue
          tried.add(guess)
          if guess in secret:
              shown = ""
              for letter in secret:
                  if letter in tried:
                      shown += letter
                  else:
                      shown += "-"
              print(shown)
          else:
              lives -= 1
              print("Lives:", lives)
      if lives > 0:
          print("You win")
      else:
          print("You lose")
    message: The game asks for another letter after the whole word has been found.
hints:
  - Build it in steps. First read guesses and show the word after each one. What do you have to remember between guesses?
  - Keep every guess in a set. To show the word, loop over `secret`, and choose each letter or a dash.
  - The letters that are still hidden are the difference between `set(secret)` and your set. Play while there are some, and a life is left.
cases:
  - { stdin: "p\nz\na\nl\ne", expectedOutput: "-pp--\nLives: 2\napp--\nappl-\napple\nYou win" }
  - { stdin: "x\ne\ny\nz", expectedOutput: "Lives: 2\n----e\nLives: 1\nLives: 0\nYou lose" }
  - startingValues: { secret: '"noon"' }
    stdin: "a\no\no\na\nb\nn"
    expectedOutput: "Lives: 2\n-oo-\nAlready tried\nAlready tried\nLives: 1\nnoon\nYou win"
    isHidden: true
  - startingValues: { secret: '"ox"' }
    stdin: "x\no"
    expectedOutput: "-x\nox\nYou win"
    isHidden: true
