title: Merge two sorted lists
kind: write
difficulty: medium
isClassic: true
lessonId: changing-a-list
estMinutes: 10
task: |
  Merge two sorted piles of cards into one sorted pile.

  Start with these lines. We also try other lists, which may be empty.

  ```text
  left = [1, 4, 9]
  right = [2, 3, 7]
  ```

  Each list is already in order, smallest first. Print one list of all the cards in order, and keep any that repeat. Here that's `[1, 2, 3, 4, 7, 9]`.

  Don't use Python's own `sort` or `sorted`.
solutionCode: |
  left = [1, 4, 9]
  right = [2, 3, 7]
  merged = []
  while left and right:
      if left[0] <= right[0]:
          merged.append(left.pop(0))
      else:
          merged.append(right.pop(0))
  print(merged + left + right)
solutionNote: The smallest card is always at the front of one pile, so each card needs only one comparison.
wrongAnswers:
  - code: |
      left = [1, 4, 9]
      right = [2, 3, 7]
      merged = []
      while left and right:
          if left[0] <= right[0]:
              merged.append(left.pop(0))
          else:
              merged.append(right.pop(0))
      print(merged)
    message: The largest cards are missing. When one pile is empty, the other still has cards in it.
  - code: |
      left = [1, 4, 9]
      right = [2, 3, 7]
      print(left + right)
    message: You put one whole pile after the other. The cards have to be mixed so that they're all in order.
hints:
  - Both piles are in order. Where can the smallest card of all be?
  - While both lists have cards, compare their first items, and move the smaller one to a new list.
  - When one list is empty, what's left of the other is already in order, and can go on the end.
cases:
  - { expectedOutput: '[1, 2, 3, 4, 7, 9]' }
  - { startingValues: { left: '[2, 5]', right: '[2, 6, 8]' }, expectedOutput: '[2, 2, 5, 6, 8]' }
  - { startingValues: { left: '[]', right: '[3, 4]' }, expectedOutput: '[3, 4]', isHidden: true }
  - startingValues: { left: '[7, 7, 10]', right: '[1]' }
    expectedOutput: '[1, 7, 7, 10]'
    isHidden: true
  - { startingValues: { left: '[]', right: '[]' }, expectedOutput: '[]', isHidden: true }
  - startingValues: { left: '[1, 2, 3, 8]', right: '[5, 6, 7]' }
    expectedOutput: '[1, 2, 3, 5, 6, 7, 8]'
    isHidden: true
  - { description: "Doesn't use `sort` or `sorted`", forbids: [sorted(), .sort()] }
equivalentMutants:
  - from: 'if left[0] <= right[0]:'
    to: 'if left[0] < right[0]:'
    reason: Equal numbers print the same in either order.
