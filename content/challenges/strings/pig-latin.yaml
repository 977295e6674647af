title: Pig Latin
kind: write
difficulty: easy
lessonId: slicing
estMinutes: 3
task: |
  Translate one word into the secret language Pig Latin.

  In our version of this children's game, you move the first letter of the word to its end, and then add `ay`. The rule is the same for every word.

  Read a word in small letters, and print its translation. For `monkey`, print `onkeymay`.
solutionCode: |
  word = input("Word: ")
  print(word[1:] + word[0] + "ay")
solutionNote: The slice has no stop, so it reaches the end of a word of any length.
wrongAnswers:
  - code: |
      word = input("Word: ")
      print(word + word[0] + "ay")
    message: The first letter is at the end, but it's still at the start too. Leave it out of the first part.
  - code: |
      word = input("Word: ")
      print(word[1:-1] + word[0] + "ay")
    message: The word's last letter is lost. A slice ends just before its stop.
  - code: |
      word = input("Word: ")
      print(word[1:], word[0], "ay")
    message: There are spaces between the pieces. `print` puts one between its arguments.
hints:
  - The answer has three pieces. What are they for `monkey`?
  - The first letter is at index 0. Everything else is a slice that starts at index 1.
cases:
  - { stdin: monkey, expectedOutput: onkeymay }
  - { stdin: pig, expectedOutput: igpay }
  - { stdin: a, expectedOutput: aay, isHidden: true }
  - { stdin: llama, expectedOutput: lamalay, isHidden: true }
  - { stdin: strawberry, expectedOutput: trawberrysay, isHidden: true }
