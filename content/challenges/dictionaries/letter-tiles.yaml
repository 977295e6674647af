title: Letter tiles
kind: write
difficulty: easy
lessonId: keys-and-values
estMinutes: 5
task: |
  Print a word's score in a game of letter tiles.

  Rare letters are worth more. `Q` and `Z` score 10 each, `X` scores 8 and `K` scores 5. Every other letter scores 1. A blank tile is typed as `?`, and scores 0.

  Read one word, which may be in upper or lower case. Print the total of its tiles.

  For `quiz`, print `22`.
solutionCode: |
  points = {
      "Q": 10, "Z": 10, "X": 8,
      "K": 5, "?": 0,
  }
  score = 0
  for tile in input("Word: ").upper():
      score += points.get(tile, 1)
  print(score)
solutionNote: The default of `get` covers all the ordinary letters, so the dictionary holds only the special tiles.
wrongAnswers:
  - code: |
      points = {
          "Q": 10, "Z": 10, "X": 8,
          "K": 5, "?": 0,
      }
      score = 0
      for tile in input("Word: "):
          score += points.get(tile, 1)
      print(score)
    message: A rare letter scores only 1 when it's in lower case. To a dictionary, `"q"` and `"Q"` are different keys.
  - code: |
      points = {
          "Q": 10, "Z": 10, "X": 8,
          "K": 5, "?": 0,
      }
      score = 0
      for tile in input("Word: ").upper():
          score += points[tile]
      print(score)
    message: An ordinary letter isn't a key, so looking it up raises a `KeyError`. It still needs a score.
hints:
  - Which tiles need their own entry in a dictionary, and which can share a default?
  - Change the word to upper case, then loop over it and keep a total.
  - '`get` takes a second argument, which it returns when the key is missing.'
cases:
  - { stdin: quiz, expectedOutput: '22' }
  - { stdin: CAT, expectedOutput: '3' }
  - { stdin: Kayak, expectedOutput: '13', isHidden: true }
  - { stdin: 'bo?X', expectedOutput: '10', isHidden: true }
  - { stdin: '??', expectedOutput: '0', isHidden: true }
