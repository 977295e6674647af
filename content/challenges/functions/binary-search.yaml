title: Binary search
kind: write
difficulty: medium
isClassic: true
lessonId: parameters-and-return
estMinutes: 12
task: |
  Search a sorted list by halving it, and return the indexes that you tried.

  You don't read every page to find page 300. Binary search works like that:

  - Start with `low` at the first index and `high` at the last.
  - Try the index `(low + high) // 2`. If the target is there, stop.
  - Otherwise move `low` or `high` just past that index, to keep the half that could hold the target. Repeat until no indexes are left.

  Define `trace_search(items, target)`, for a list of different numbers from smallest to largest. Return a list of the indexes tried, in order, even if the target is missing. An empty list gives `[]`.

  `trace_search([2, 4, 6, 8, 9], 8)` returns `[2, 3]`.
solutionCode: |
  def trace_search(items, target):
      tried = []
      low = 0
      high = len(items) - 1
      while low <= high:
          middle = (low + high) // 2
          tried.append(middle)
          if items[middle] < target:
              low = middle + 1
          elif items[middle] > target:
              high = middle - 1
          else:
              break
      return tried
solutionNote: Each try removes half of what is left, so even a million items need at most 20 tries.
wrongAnswers:
  - code: |
      def trace_search(items, target):
          tried = []
          low = 0
          high = len(items) - 1
          while low < high:
              middle = (low + high) // 2
              tried.append(middle)
              if items[middle] < target:
                  low = middle + 1
              elif items[middle] > target:
                  high = middle - 1
              else:
                  break
          return tried
    message: The search stops while one index is still left. When `low` and `high` are equal, that index hasn't been tried yet.
  - code: |
      def trace_search(items, target):
          tried = []
          low = 0
          high = len(items)
          while low <= high:
              middle = (low + high) // 2
              tried.append(middle)
              if items[middle] < target:
                  low = middle + 1
              elif items[middle] > target:
                  high = middle - 1
              else:
                  break
          return tried
    message: Some of your tries are too far to the right. The last index of a list is 1 less than its length.
  - code: |
      def trace_search(items, target):
          tried = []
          low = 0
          high = len(items) - 1
          while low <= high:
              middle = (low + high) // 2
              tried.append(middle)
              if items[middle] < target:
                  low = middle
              elif items[middle] > target:
                  high = middle
              else:
                  break
          return tried
    message: The search can try the same index for ever. An index that you've tried must not stay between `low` and `high`.
hints:
  - Follow the example on paper, and write down `low`, `high` and the middle at each step.
  - Loop while `low <= high`. Append the middle index to your list before you compare its item.
  - If the middle item is too small, the target can only be to its right, so `low` becomes `middle + 1`. The other side is similar.
cases:
  - { testCode: 'trace_search([2, 4, 6, 8, 9], 8)', expectedValue: '[2, 3]' }
  - { testCode: 'trace_search([1, 3, 5, 7], 4)', expectedValue: '[1, 2]' }
  - { testCode: 'trace_search([1, 3, 5], 3)', expectedValue: '[1]', isHidden: true }
  - { testCode: 'trace_search([1, 3, 5, 7], 9)', expectedValue: '[1, 2, 3]', isHidden: true }
  - { testCode: 'trace_search([5], 2)', expectedValue: '[0]', isHidden: true }
  - { testCode: 'trace_search([], 1)', expectedValue: '[]', isHidden: true }
  - testCode: trace_search(list(range(100)), 0)
    expectedValue: '[49, 24, 11, 5, 2, 0]'
    isHidden: true
  - testCode: |
      trace_search([1, 3, 5], 5)
      trace_search([1, 3, 5], 1)
    expectedValue: '[1, 0]'
    isHidden: true
