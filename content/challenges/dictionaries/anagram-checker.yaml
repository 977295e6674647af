title: Anagram checker
kind: write
difficulty: easy
isClassic: true
lessonId: counting-and-grouping
estMinutes: 7
task: |
  Find out whether two phrases are anagrams, by counting their letters.

  Anagrams use the same letters, the same number of times. Spaces don't count, and upper and lower case are the same.

  Read two lines, which hold only letters and spaces. Print `True` if they're anagrams, and `False` if not. Don't use `sorted` or `sort`.

  For `Dormitory` and `dirty room`, print `True`.
solutionCode: |
  tallies = []
  for turn in range(2):
      text = input("Phrase: ").lower()
      tally = {}
      for char in text.replace(" ", ""):
          count = tally.get(char, 0)
          tally[char] = count + 1
      tallies.append(tally)
  print(tallies[0] == tallies[1])
solutionNote: Two dictionaries are equal when they hold the same pairs in any order, so one `==` compares every count.
wrongAnswers:
  - code: |
      first = input().lower().replace(" ", "")
      second = input().lower().replace(" ", "")
      print(set(first) == set(second))
    message: You check which letters appear, but not how often. `seen` and `sens` aren't anagrams.
  - code: |
      tallies = []
      for turn in range(2):
          text = input("Phrase: ").lower()
          tally = {}
          for char in text:
              count = tally.get(char, 0)
              tally[char] = count + 1
          tallies.append(tally)
      print(tallies[0] == tallies[1])
    message: Two anagrams are reported as different. Make sure that neither a space nor a capital letter changes your counts.
hints:
  - If you count each letter of two anagrams, what do you notice about the two tallies?
  - Change each phrase to lower case and remove its spaces. Then count its letters in a dictionary.
  - You can compare two whole dictionaries with `==`.
cases:
  - { stdin: "Dormitory\ndirty room", expectedOutput: 'True' }
  - { stdin: "cat\ncut", expectedOutput: 'False' }
  - { stdin: "seen\nsens", expectedOutput: 'False', isHidden: true }
  - { stdin: "tea\nteam", expectedOutput: 'False', isHidden: true }
  - { stdin: "sport\nspot", expectedOutput: 'False', isHidden: true }
  - { stdin: "a gentle man\nElegant Man", expectedOutput: 'True', isHidden: true }
  - { stdin: "hat\nfin", expectedOutput: 'False', isHidden: true }
  - { description: Doesn't use `sorted` or `sort`, forbids: [sorted(), .sort()] }
equivalentMutants:
  - from: count = tally.get(char, 0)
    to: count = tally.get(char, 1)
    reason: Every count in both tallies is 1 higher, so they compare the same.
  - from: tally[char] = count + 1
    to: tally[char] = count - 1
    reason: Every count in both tallies is negated, so they compare the same.
  - from: tally[char] = count + 1
    to: tally[char] = count + 2
    reason: Every count in both tallies is doubled, so they compare the same.
