id: debug-the-diving-score
title: Debug the diving score
estMinutes: 5
task: |
  Find and fix two bugs in a diving score.

  `score_dive(text)` takes three or more whole-number marks, separated by spaces. It should drop one lowest and one highest mark, and return the average of the rest.

  `"7 9 8 2 6"` should give `7.0`, the average of 6, 7 and 8, but it does not. Print values along the way to find the **two** bugs, and fix them.
starterCode: |
  def score_dive(text):
      parts = text.split()
      marks = list(map(int, parts))
      sorted(marks)
      kept = marks[1:-1]
      total = sum(kept)
      return total / len(marks)
solutionCode: |
  def score_dive(text):
      parts = text.split()
      marks = list(map(int, parts))
      marks.sort()
      kept = marks[1:-1]
      total = sum(kept)
      return total / len(kept)
solutionNote: 'Both repairs are small: the list is really sorted, and the average counts only the marks that were kept.'
wrongAnswers:
  - code: |
      def score_dive(text):
          parts = text.split()
          marks = list(map(int, parts))
          sorted(marks)
          kept = marks[1:-1]
          total = sum(kept)
          return total / len(kept)
    message: One bug is left. You're dropping the first and last marks, which aren't always the lowest and the highest.
  - code: |
      def score_dive(text):
          parts = text.split()
          marks = list(map(int, parts))
          marks.sort()
          kept = marks[1:-1]
          total = sum(kept)
          return total / len(marks)
    message: One bug is left. The right marks are added up, but the average still counts the two that were dropped.
distractorLines:
  - '    sorted(marks)'
  - '    return total / len(marks)'
hints:
  - Add `print(f"{kept=}")` halfway down. For the sample it should show `[6, 7, 8]`.
  - '`sorted()` returns a new list and leaves the old one alone. Is anything keeping the new one?'
  - Once `total` is 21, only the last line is left. How many marks went into that total?
cases:
  - { testCode: 'score_dive("7 9 8 2 6")', expectedValue: '7.0' }
  - { testCode: 'score_dive("10 4 9 8")', expectedValue: '8.5' }
  - { testCode: 'score_dive("5 5 5")', expectedValue: '5.0' }
  - { testCode: 'score_dive("9 1 9 1 2 4")', expectedValue: '4.0', isHidden: true }
