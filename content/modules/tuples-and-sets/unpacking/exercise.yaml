id: fill-in-the-passport-form
title: Fill in the passport form
estMinutes: 3
task: |
  Split a full name into its first, middle and last parts.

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
solutionNote: The starred name takes whatever is left, so one line fits names of any length.
wrongAnswers:
  - code: |
      words = input("Full name: ").split()
      first, middle, last = words
      print(f"{last}, {first}")
    message: This works only for a name of exactly three words. Each plain name takes one word, but the middle can be any number of them.
  - code: |
      words = input("Full name: ").split()
      first, *middle, last = words
      print(last, ",", first)
    message: There's a space before your comma. `print` puts a space between its arguments.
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
  - stdin: Amy Rose Okafor
    testCode: middle
    expectedValue: "['Rose']"
    isHidden: true
  - stdin: Ana Maria de la Cruz
    expectedOutput: Cruz, Ana
    isHidden: true
