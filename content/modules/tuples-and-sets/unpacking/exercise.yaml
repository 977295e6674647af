id: fill-in-the-passport-form
title: Fill in the passport form
estMinutes: 3
task: |
  The program reads a full name of two or more words. Give its parts these names:

  - `first`: the first word
  - `middle`: a list of the words in between, which may be empty
  - `last`: the last word

  Then print the last word, a comma, a space and the first word. For `Amy Rose Okafor`, print `Okafor, Amy`.
starterCode: |
  words = input("Full name: ").split()
solutionCode: |
  words = input("Full name: ").split()
  first, *middle, last = words
  print(f"{last}, {first}")
wrongAnswerCode: |
  words = input("Full name: ").split()
  first, middle, last = words
  print(f"{last}, {first}")
distractorLines:
  - first, middle, last = words
  - first, middle, *last = words
hints:
  - Three plain names would fit only a person with exactly three words in their name.
  - Unpack `words` into the three names, with a `*` before the one that can take any number of words.
cases:
  - stdin: Amy Rose Okafor
    expectedOutput: Okafor, Amy
  - stdin: Luis Vega
    expectedOutput: Vega, Luis
  - stdin: Kit John Lee Marsh
    testCode: (first, middle, last)
    expectedValue: "('Kit', ['John', 'Lee'], 'Marsh')"
  - stdin: Luis Vega
    testCode: middle
    expectedValue: '[]'
