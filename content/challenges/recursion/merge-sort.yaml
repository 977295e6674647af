title: Merge sort
kind: write
difficulty: medium
isClassic: true
lessonId: call-stack
estMinutes: 14
task: |
  Sort a list by splitting it in two, sorting each half and merging them.

  Define a recursive function `merge_sort(items)` that returns the numbers from smallest to largest. Numbers can repeat. Don't use `sorted` or `sort`.

  A list of 0 or 1 items is returned as it is. Split any other list before the index `len(items) // 2`. Sort the left half and then the right half. Merge them by always taking the smaller of their first items.

  To show the work, **print** each merged list before you return it.

  `merge_sort([5, 9, 2])` prints `[2, 9]` and then `[2, 5, 9]`, which it returns.
solutionCode: |
  def merge_sort(items):
      if len(items) <= 1:
          return items
      middle = len(items) // 2
      left = merge_sort(items[:middle])
      right = merge_sort(items[middle:])
      merged = []
      while left and right:
          if left[0] <= right[0]:
              merged.append(left.pop(0))
          else:
              merged.append(right.pop(0))
      merged += left + right
      print(merged)
      return merged
solutionNote: Both halves come back sorted, so the smallest number that is left is always at the front of one of them.
wrongAnswers:
  - code: |
      def merge_sort(items):
          if len(items) <= 1:
              return items
          middle = len(items) // 2
          left = merge_sort(items[:middle])
          right = merge_sort(items[middle:])
          merged = []
          while left and right:
              if left[0] <= right[0]:
                  merged.append(left.pop(0))
              else:
                  merged.append(right.pop(0))
          print(merged)
          return merged
    message: Some numbers are lost. When one half is empty, the other still has items that belong at the end.
  - code: |
      def merge_sort(items):
          if len(items) == 1:
              return items
          middle = len(items) // 2
          left = merge_sort(items[:middle])
          right = merge_sort(items[middle:])
          merged = []
          while left and right:
              if left[0] <= right[0]:
                  merged.append(left.pop(0))
              else:
                  merged.append(right.pop(0))
          merged += left + right
          print(merged)
          return merged
    message: The calls never stop for an empty list. Its halves are empty too, so it has to be a base case.
hints:
  - Trust the two recursive calls to return sorted halves. Where can the smallest of all the numbers be?
  - While both halves have items, compare their first items, and move the smaller to a new list with `pop(0)`.
  - When the loop ends, one half still has items. They're already in order, so add them all to the end.
cases:
  - testCode: merge_sort([5, 9, 2])
    expectedOutput: |
      [2, 9]
      [2, 5, 9]
    expectedValue: '[2, 5, 9]'
  - testCode: merge_sort([8, 1, 6, 3])
    expectedOutput: |
      [1, 8]
      [3, 6]
      [1, 3, 6, 8]
    expectedValue: '[1, 3, 6, 8]'
  - testCode: merge_sort([4, -1, 7, 4, 9])
    expectedOutput: |
      [-1, 4]
      [4, 9]
      [4, 7, 9]
      [-1, 4, 4, 7, 9]
    expectedValue: '[-1, 4, 4, 7, 9]'
    isHidden: true
  - { testCode: 'merge_sort([7])', expectedOutput: '', expectedValue: '[7]', isHidden: true }
  - { testCode: 'merge_sort([])', expectedOutput: '', expectedValue: '[]', isHidden: true }
  - { description: Has a function that calls itself, requiresAnyOf: [recursion] }
  - { description: Doesn't use `sorted` or `sort`, forbids: [sorted(), .sort()] }
equivalentMutants:
  - from: 'if left[0] <= right[0]:'
    to: 'if left[0] < right[0]:'
    reason: Two equal numbers give the same list in either order.
