id: award-the-prize
title: Award the prize
estMinutes: 4
task: |
  Decide whether a student's marks win a prize.

  A student's marks arrive as one string of whole numbers with spaces between them, such as `"55 92 70"`. The student wins a prize if **every** mark is 50 or more and **at least one** is 90 or more.

  Finish `wins_prize` so that it returns `True` or `False`. Try it with `map`, `all` and `any`.
starterCode: |
  def wins_prize(text):
      parts = text.split()
      return False
solutionCode: |
  def wins_prize(text):
      parts = text.split()
      marks = list(map(int, parts))
      high = any(m >= 90 for m in marks)
      safe = all(m >= 50 for m in marks)
      return high and safe
solutionNote: The marks are kept in a list, so both `any` and `all` can read them.
wrongAnswers:
  - code: |
      def wins_prize(text):
          marks = map(int, text.split())
          safe = all(m >= 50 for m in marks)
          high = any(m >= 90 for m in marks)
          return high and safe
    message: 'Nobody wins, even with good marks. If you used `map`, remember that its result can be read only once: a second look finds it empty.'
  - code: |
      def wins_prize(text):
          parts = text.split()
          marks = list(map(int, parts))
          high = any(m >= 90 for m in marks)
          safe = all(m >= 50 for m in marks)
          return high or safe
    message: A student wins by meeting only one of the two rules. The prize needs both.
  - code: |
      def wins_prize(text):
          parts = text.split()
          marks = list(map(int, parts))
          high = any(m > 90 for m in marks)
          safe = all(m > 50 for m in marks)
          return high and safe
    message: A mark of exactly 50 or exactly 90 isn't accepted. Both limits count as enough.
distractorLines:
  - '    marks = map(int, parts)'
  - '    return high or safe'
hints:
  - '`map(int, parts)` gives the marks as numbers. You will read them twice, so keep them in a list.'
  - Ask the two questions with `all(m >= 50 for m in marks)` and a similar `any`, and join the answers with `and`.
cases:
  - { testCode: 'wins_prize("55 92 70")', expectedValue: 'True' }
  - { testCode: 'wins_prize("49 95 80")', expectedValue: 'False' }
  - { testCode: 'wins_prize("60 89")', expectedValue: 'False' }
  - { testCode: 'wins_prize("90 50")', expectedValue: 'True' }
  - { testCode: 'wins_prize("100 75 100")', expectedValue: 'True' }
  - { testCode: wins_prize("95 80 49"), expectedValue: 'False', isHidden: true }
  - { testCode: wins_prize("90"), expectedValue: 'True', isHidden: true }
  - testCode: 'wins_prize("60 40 95")'
    expectedValue: 'False'
    isHidden: true
