id: expand-the-text-message
title: Expand the text message
estMinutes: 4
task: |
  Replace the short words in a message with their meanings.

  Your uncle's messages are hard to read. Fill the dictionary `meanings` so that the key `u` gives `you`, `r` gives `are` and `gr8` gives `great`.

  The program reads a message. Print it on one line with each of those short words replaced by its meaning. Leave all other words as they are.

  For `u r late`, print `you are late`.
starterCode: |
  meanings = {}
  words = []
  for word in input().split():
      words.append(word)
  print(" ".join(words))
solutionCode: |
  meanings = {
      "u": "you",
      "r": "are",
      "gr8": "great",
  }
  words = []
  for word in input().split():
      meaning = meanings.get(word, word)
      words.append(meaning)
  print(" ".join(words))
solutionNote: Using the word as its own default means that ordinary words need no `if`.
wrongAnswers:
  - code: |
      meanings = {
          "u": "you",
          "r": "are",
          "gr8": "great",
      }
      words = []
      for word in input().split():
          words.append(meanings[word])
      print(" ".join(words))
    message: An ordinary word isn't a key in the dictionary, so looking it up raises a `KeyError`. Your program needs a plan for those words.
  - code: |
      meanings = {
          "u": "you",
          "r": "are",
          "gr8": "great",
      }
      words = []
      for word in input().split():
          meaning = word.replace("gr8", "great")
          meaning = meaning.replace("r", "are")
          meaning = meaning.replace("u", "you")
          words.append(meaning)
      print(" ".join(words))
    message: Letters inside longer words are replaced too. Look up each whole word instead.
distractorLines:
  - '    meaning = meanings[word]'
hints:
  - Look each word up before you append it. Most words will not be keys, so plan for that.
  - The default that you give to `get` can be the word itself.
cases:
  - stdin: u r late
    expectedOutput: you are late
  - stdin: your curry was gr8
    expectedOutput: your curry was great
  - stdin: hello
    testCode: meanings["r"]
    expectedValue: "'are'"
  - { stdin: r u sure u r gr8, expectedOutput: are you sure you are great, isHidden: true }
  - { stdin: Sam r u OK, expectedOutput: Sam are you OK, isHidden: true }
