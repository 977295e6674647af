title: The middle score
kind: write
difficulty: medium
isClassic: true
lessonId: elif-and-nesting
estMinutes: 7
task: |
  Print the median of three numbers: the one in the middle.

  Three judges each give a skater a score. The highest and the lowest are ignored, and the one that's left counts.

  Read three whole numbers, one at a time, and print the score that counts. For `9`, `4` and `7`, print `7`.

  Scores can be equal. For `8`, `3` and `8`, ignore the 3 and one of the 8s, and print `8`.
solutionCode: |
  first = int(input("Score 1: "))
  second = int(input("Score 2: "))
  third = int(input("Score 3: "))
  low = min(first, second)
  high = max(first, second)
  if third < low:
      print(low)
  elif third > high:
      print(high)
  else:
      print(third)
solutionNote: Once two scores are in order, the third can only be below them, above them or between them.
wrongAnswers:
  - code: |
      first = int(input("Score 1: "))
      second = int(input("Score 2: "))
      third = int(input("Score 3: "))
      low = min(first, second, third)
      high = max(first, second, third)
      if low < first < high:
          print(first)
      elif low < second < high:
          print(second)
      else:
          print(third)
    message: It works for three different scores, but not always when two are equal. `<` and `>` are both false for equal numbers.
  - code: |
      first = input("Score 1: ")
      second = input("Score 2: ")
      third = input("Score 3: ")
      low = min(first, second)
      high = max(first, second)
      if third < low:
          print(low)
      elif third > high:
          print(high)
      else:
          print(third)
    message: The scores are compared as text, so `"10"` comes before `"2"`. They need to be numbers.
hints:
  - Start with only the first two scores. Can you name the lower one and the higher one?
  - The third score is below both of them, above both of them or between them. Which score is in the middle each time?
cases:
  - { stdin: "9\n4\n7", expectedOutput: '7' }
  - { stdin: "8\n3\n8", expectedOutput: '8' }
  - { stdin: "5\n9\n1", expectedOutput: '5', isHidden: true }
  - { stdin: "2\n6\n10", expectedOutput: '6', isHidden: true }
  - { stdin: "7\n3\n9", expectedOutput: '7', isHidden: true }
  - { stdin: "10\n6\n2", expectedOutput: '6', isHidden: true }
  - { stdin: "4\n4\n9", expectedOutput: '4', isHidden: true }
  - { stdin: "5\n5\n5", expectedOutput: '5', isHidden: true }
  - { stdin: "1\n8\n3", expectedOutput: '3', isHidden: true }
  - { stdin: "9\n2\n2", expectedOutput: '2', isHidden: true }
  - { stdin: "7\n7\n1", expectedOutput: '7', isHidden: true }
equivalentMutants:
  - from: 'if third < low:'
    to: 'if third <= low:'
    reason: When `third` equals `low`, either branch prints that value.
  - from: 'elif third > high:'
    to: 'elif third >= high:'
    reason: When `third` equals `high`, either branch prints that value.
