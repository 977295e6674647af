title: Count the vowels
kind: write
difficulty: easy
lessonId: loop-patterns
estMinutes: 4
task: |
  Count the vowels in a line of text.

  A word game gives one point for each vowel. The vowels are `a`, `e`, `i`, `o` and `u`, as small letters or capitals.

  Read one line, and print how many vowels it has. A vowel counts every time that it appears.

  For `Ice cream`, print `4`.
solutionCode: |
  text = input("Text: ")
  vowel_count = 0
  for letter in text.lower():
      if letter in "aeiou":
          vowel_count += 1
  print(vowel_count)
solutionNote: With `lower` and `in`, one short test does the work of ten comparisons.
wrongAnswers:
  - code: |
      text = input("Text: ")
      vowel_count = 0
      for letter in text:
          if letter in "aeiou":
              vowel_count += 1
      print(vowel_count)
    message: You miss the capital vowels. To Python, `I` and `i` are different characters.
  - code: |
      text = input("Text: ")
      vowel_count = 0
      for letter in text.lower():
          if letter == "a" or "e" or "i" or "o" or "u":
              vowel_count += 1
      print(vowel_count)
    message: You count every character. If you used `or`, each side needs a whole comparison, because a letter on its own is truthy.
hints:
  - Visit each character in turn. What should happen to a counter when the character is a vowel?
  - '`in` can test whether a character is part of a string that holds all the vowels. `lower` deals with the capitals.'
cases:
  - { stdin: Ice cream, expectedOutput: '4' }
  - { stdin: rhythm, expectedOutput: '0' }
  - { stdin: 'EDUCATION, education!', expectedOutput: '10', isHidden: true }
  - { stdin: 6 bananas, expectedOutput: '3', isHidden: true }
