title: First unique letter
kind: write
difficulty: easy
isClassic: true
lessonId: counting-and-grouping
estMinutes: 6
task: |
  Print the first letter that appears only once in a word.

  In a word game, your clue is the first non-repeating letter of the answer.

  Read one word in lower case, and print that letter. If every letter appears more than once, print `No clue`.

  For `swiss`, print `w`. The `i` also appears only once, but it comes later.
solutionCode: |
  tally = {}
  for letter in input("Word: "):
      count = tally.get(letter, 0)
      tally[letter] = count + 1
  for letter, count in tally.items():
      if count == 1:
          print(letter)
          break
  else:
      print("No clue")
solutionNote: A dictionary keeps its keys in the order in which they were added, so the first count of 1 is the answer.
wrongAnswers:
  - code: |
      word = input()
      found = False
      for letter in word:
          if word.count(letter) == 1:
              print(letter)
              found = True
      if not found:
          print("No clue")
    message: Every letter that appears once is printed. Only the first of them is the clue.
  - code: |
      tally = {}
      for letter in input("Word: "):
          count = tally.get(letter, 0)
          tally[letter] = count + 1
      for letter, count in tally.items():
          if count == 1:
              print(letter)
              break
    message: Nothing is printed when every letter repeats. That word needs its own message.
hints:
  - Can you know that a letter appears only once before you've seen the whole word?
  - Count all the letters in one loop. Search for a count of 1 in a second loop.
  - Use `break` when you find it. A loop's `else` runs only if there was no `break`.
cases:
  - { stdin: swiss, expectedOutput: w }
  - { stdin: anna, expectedOutput: No clue }
  - { stdin: stress, expectedOutput: t, isHidden: true }
  - { stdin: mamas, expectedOutput: s, isHidden: true }
  - { stdin: zebra, expectedOutput: z, isHidden: true }
  - { stdin: aaa, expectedOutput: No clue, isHidden: true }
