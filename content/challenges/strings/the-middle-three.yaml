title: The middle three
kind: debug
difficulty: medium
lessonId: slicing
estMinutes: 5
task: |
  Fix a word game so that it shows the middle three letters.

  Players have to guess a word from its three middle letters. The program reads a word with an odd number of letters, at least three.

  For `picture`, it should print `ctu`. At the moment, it stops with an error.
starterCode: |
  word = input("Word: ")
  middle = len(word) / 2
  start = middle - 1
  stop = middle + 1
  print(word[start:stop])
solutionCode: |
  word = input("Word: ")
  middle = len(word) // 2
  start = middle - 1
  stop = middle + 2
  print(word[start:stop])
solutionNote: '`stop` is 3 more than `start`, so the slice always has three letters.'
wrongAnswers:
  - code: |
      word = input("Word: ")
      middle = len(word) / 2
      start = middle - 1
      stop = middle + 1
      print(word[start:stop])
    message: A slice needs integers, but it was given a float. One of the operators always gives a float.
  - code: |
      word = input("Word: ")
      middle = len(word) // 2
      start = middle - 1
      stop = middle + 1
      print(word[start:stop])
    message: The error has gone, but the last of the three letters is missing. A slice ends just before its stop.
  - code: |
      word = input("Word: ")
      middle = round(len(word) / 2)
      start = middle - 1
      stop = middle + 2
      print(word[start:stop])
    message: For some lengths, the slice is one letter too far to the right. `round` sometimes goes up, but the middle index is always half the length rounded down.
hints:
  - Print `middle` before the last line. Could that value be an index?
  - There is another division operator, which gives an integer.
  - There is a second bug. In `picture`, you need indexes 2, 3 and 4, so where must the slice stop?
cases:
  - { stdin: picture, expectedOutput: ctu }
  - { stdin: lemon, expectedOutput: emo }
  - { stdin: cat, expectedOutput: cat, isHidden: true }
  - { stdin: crocodile, expectedOutput: cod, isHidden: true }
  - { stdin: butterflies, expectedOutput: erf, isHidden: true }
