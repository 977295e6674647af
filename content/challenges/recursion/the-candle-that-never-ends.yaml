title: The candle that never ends
kind: debug
difficulty: easy
lessonId: call-stack
estMinutes: 4
task: |
  Fix the function that counts how many evenings a candle lasts.

  `count_evenings(height, burn)` gets the candle's height, and how much burns in one evening. Both are whole numbers, and `burn` is at least 1. A last, shorter evening counts too, and a height of 0 gives `0`.

  `count_evenings(12, 4)` returns `3`, which is right. `count_evenings(10, 4)` should also return `3`, but it raises a `RecursionError`. Keep the function recursive.
starterCode: |
  def count_evenings(height, burn):
      if height == 0:
          return 0
      rest = height - burn
      later = count_evenings(rest, burn)
      return 1 + later
solutionCode: |
  def count_evenings(height, burn):
      if height <= 0:
          return 0
      rest = height - burn
      later = count_evenings(rest, burn)
      return 1 + later
solutionNote: The base case covers every height with nothing left to burn, so no size of step can jump over it.
wrongAnswers:
  - code: |
      def count_evenings(height, burn):
          if height == 0:
              return 0
          rest = height - burn
          later = count_evenings(rest, burn)
          return 1 + later
    message: For some candles, the calls never stop. The height can pass your base case without ever being equal to it.
  - code: |
      def count_evenings(height, burn):
          if height < burn:
              return 0
          rest = height - burn
          later = count_evenings(rest, burn)
          return 1 + later
    message: The calls stop now, but the last, shorter evening isn't counted. A small piece of candle still gives light.
  - code: |
      def count_evenings(height, burn):
          if height < 0:
              return 0
          rest = height - burn
          later = count_evenings(rest, burn)
          return 1 + later
    message: There's one evening too many when the candle burns down to exactly 0. No candle is left at that point.
hints:
  - Write down `height` for the first five calls, starting from 10. Which call should be the last?
  - The base case has to be true for every height at which the candle has gone, not only for one of them.
cases:
  - { testCode: 'count_evenings(10, 4)', expectedValue: '3' }
  - { testCode: 'count_evenings(12, 4)', expectedValue: '3' }
  - { testCode: 'count_evenings(1, 5)', expectedValue: '1', isHidden: true }
  - { testCode: 'count_evenings(0, 3)', expectedValue: '0', isHidden: true }
  - { testCode: 'count_evenings(20, 3)', expectedValue: '7', isHidden: true }
  - { description: Has a function that calls itself, requiresAnyOf: [recursion] }
