title: Is it a palindrome?
kind: write
difficulty: medium
isClassic: true
lessonId: string-methods
estMinutes: 4
previews:
  comparison: '`a == b` gives `True` when two values are equal, and `False` when they are not; module 5 teaches it in full.'
task: |
  Print whether a word is the same forwards and backwards.

  A word like that is called a **palindrome**. Read one word, and print `True` if it's a palindrome or `False` if it isn't. A capital counts as the same letter as its small one.

  For `Level`, print `True`. For `lemon`, print `False`.

  One new operator will help. `a == b` gives `True` when two values are equal, and `False` when they are not; module 5 teaches it in full.
solutionCode: |
  word = input("Word: ").lower()
  backwards = word[::-1]
  print(word == backwards)
solutionNote: The word is put into small letters before it's reversed, so both sides are compared in the same form.
wrongAnswers:
  - code: |
      word = input("Word: ")
      backwards = word[::-1]
      print(word == backwards)
    message: A palindrome with a capital letter gives `False`. To Python, `L` and `l` are different characters.
  - code: |
      word = input("Word: ").lower()
      print(word[0] == word[-1])
    message: A word gives `True` whenever its first and last letters match. The letters between them have to match too.
hints:
  - How can a slice give you the whole word backwards?
  - A step of `-1` reverses a string. Put the word into small letters before you reverse it.
  - Compare the word and its reverse with `==`, and print the result.
cases:
  - { stdin: Level, expectedOutput: 'True' }
  - { stdin: lemon, expectedOutput: 'False' }
  - { stdin: noon, expectedOutput: 'True', isHidden: true }
  - { stdin: tent, expectedOutput: 'False', isHidden: true }
  - { stdin: reader, expectedOutput: 'False', isHidden: true }
  - { stdin: raceCAR, expectedOutput: 'True', isHidden: true }
  - { stdin: I, expectedOutput: 'True', isHidden: true }
