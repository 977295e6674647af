title: Reverse the words
kind: write
difficulty: easy
isClassic: true
lessonId: sort-split-and-join
estMinutes: 4
task: |
  Turn a message into a puzzle by reversing the order of its words.

  Read one line with at least one word. There may be several spaces between two words.

  Print the words from last to first, with one space between them. Each word keeps its own spelling.

  For `meet me at noon`, print `noon at me meet`.
solutionCode: |
  words = input("Message: ").split()
  print(" ".join(reversed(words)))
solutionNote: '`split` with no separator ignores extra spaces, and `join` puts exactly one back between the words.'
wrongAnswers:
  - code: |
      print(input("Message: ")[::-1])
    message: You reversed the letters too. Reversing a string moves characters, so you need a list of whole words.
  - code: |
      words = input("Message: ").split(" ")
      print(" ".join(reversed(words)))
    message: The extra spaces are still there. Splitting at every single space gives empty strings between them.
  - code: |
      words = input("Message: ").split()
      print(" ".join(sorted(words, reverse=True)))
    message: Your words are sorted from Z to A. Their order should depend only on where they were in the message.
hints:
  - Words are easier to move when each is an item of a list. Which method makes that list?
  - '`reversed`, or a slice with a step of -1, goes from last to first. Then `join` the words with a space.'
cases:
  - { stdin: meet me at noon, expectedOutput: noon at me meet }
  - { stdin: Run, expectedOutput: Run }
  - { stdin: 'dogs   chase  cats', expectedOutput: cats chase dogs, isHidden: true }
  - { stdin: One by one by boat, expectedOutput: boat by one by One, isHidden: true }
