title: Last in the circle
kind: write
difficulty: medium
isClassic: true
lessonId: changing-a-list
estMinutes: 10
task: |
  Find the winner of a counting game, known as the Josephus problem.

  Children stand in a circle, numbered from 1. They say a rhyme, one word each, starting with child 1. Whoever says the last word leaves, and the next child starts the rhyme again. The last child in the circle wins.

  Read the number of children, and then the number of words. Both are at least 1. Print the winner's number.

  For `5` and `3`, the children 3, 1, 5 and 2 leave, so print `4`.
solutionCode: |
  size = int(input("Children: "))
  word_count = int(input("Words: "))
  circle = list(range(1, size + 1))
  while len(circle) > 1:
      for word in range(word_count - 1):
          circle.append(circle.pop(0))
      circle.pop(0)
  print(circle[0])
solutionNote: Each child who is safe moves to the end of the list, so the next one to speak is always at index 0.
wrongAnswers:
  - code: |
      size = int(input("Children: "))
      word_count = int(input("Words: "))
      circle = list(range(1, size + 1))
      while len(circle) > 1:
          for word in range(word_count):
              circle.append(circle.pop(0))
          circle.pop(0)
      print(circle[0])
    message: You count one child too far each time. The child who starts the rhyme says its first word.
  - code: |
      size = int(input("Children: "))
      word_count = int(input("Words: "))
      circle = list(range(size))
      while len(circle) > 1:
          for word in range(word_count - 1):
              circle.append(circle.pop(0))
          circle.pop(0)
      print(circle[0])
    message: Every answer is 1 too small. The children are numbered from 1, not from 0.
hints:
  - Keep the numbers of the children who are still playing in a list. What should happen when the counting reaches its end?
  - Think of the circle as a queue. A child who says a word goes from the front to the end.
  - For each word except the last, use `pop(0)` and `append`. For the last word, the child doesn't come back.
cases:
  - { stdin: "5\n3", expectedOutput: '4' }
  - { stdin: "6\n1", expectedOutput: '6' }
  - { stdin: "1\n4", expectedOutput: '1', isHidden: true }
  - { stdin: "3\n8", expectedOutput: '3', isHidden: true }
  - { stdin: "41\n3", expectedOutput: '31', isHidden: true }
