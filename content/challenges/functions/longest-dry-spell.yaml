title: Longest dry spell
kind: write
difficulty: medium
lessonId: parameters-and-return
estMinutes: 8
task: |
  Return the longest run of days with no rain.

  A farmer writes down the rain that falls each day, in whole millimetres. A dry spell is one or more days in a row with `0`.

  Define `find_longest_dry(rain)`, where `rain` is the list of those numbers. It returns the number of days in the longest dry spell. If there are no dry days, or no days at all, it returns `0`.

  For example, `find_longest_dry([0, 0, 0, 4, 0, 1])` returns `3`.
solutionCode: |
  def find_longest_dry(rain):
      longest = 0
      days = 0
      for amount in rain:
          if amount == 0:
              days += 1
              longest = max(longest, days)
          else:
              days = 0
      return longest
solutionNote: It updates the record on every dry day, so a spell at the very end needs no special code.
wrongAnswers:
  - code: |
      def find_longest_dry(rain):
          longest = 0
          days = 0
          for amount in rain:
              if amount == 0:
                  days += 1
              else:
                  longest = max(longest, days)
                  days = 0
          return longest
    message: A dry spell that reaches the last day is missed. No rainy day comes after it, so it's never compared with your record.
  - code: |
      def find_longest_dry(rain):
          return rain.count(0)
    message: You're counting all the dry days together. A rainy day ends a spell, and the next one starts from nothing.
  - code: |
      def find_longest_dry(rain):
          days = 0
          for amount in rain:
              if amount == 0:
                  days += 1
              else:
                  days = 0
          return days
    message: You return only the dry days at the end of the list. An earlier, longer spell is forgotten as soon as it rains.
hints:
  - Go through the example with your finger. Which two numbers do you have to remember?
  - Keep one variable for the spell that you're in, and another for the longest so far.
  - On a dry day, add 1 to the spell and compare it with the longest. On a rainy day, set the spell back to 0.
cases:
  - { testCode: 'find_longest_dry([0, 0, 0, 4, 0, 1])', expectedValue: '3' }
  - { testCode: 'find_longest_dry([5, 1, 2])', expectedValue: '0' }
  - { testCode: 'find_longest_dry([2, 0, 0])', expectedValue: '2', isHidden: true }
  - { testCode: 'find_longest_dry([0, 3, 0, 0, 7])', expectedValue: '2', isHidden: true }
  - { testCode: 'find_longest_dry([])', expectedValue: '0', isHidden: true }
  - { testCode: 'find_longest_dry([0, 0, 1, 0, 1, 0, 0])', expectedValue: '2', isHidden: true }
