title: Selection sort
kind: write
difficulty: medium
isClassic: true
lessonId: passing-mutable-objects
estMinutes: 10
task: |
  Sort the caller's own list with selection sort, and count the swaps.

  Heavy boxes stand in a row, so you want to move only a few. For each index, from the left, find the smallest number from there to the end. If it isn't at that index already, swap it with the number that is.

  Define `sort_boxes(boxes)`, for a list of different numbers, which may be empty. It changes that list, and returns the number of swaps. Don't use `sorted` or `sort`.

  For `[3, 1, 2]`, it returns `2`, and the list becomes `[1, 2, 3]`.
solutionCode: |
  def sort_boxes(boxes):
      swaps = 0
      for start in range(len(boxes)):
          smallest = min(boxes[start:])
          index = boxes.index(smallest)
          if index != start:
              boxes[index] = boxes[start]
              boxes[start] = smallest
              swaps += 1
      return swaps
solutionNote: It assigns to indexes of the list that it was given, so the caller sees the new order.
wrongAnswers:
  - code: |
      def sort_boxes(boxes):
          swaps = 0
          for start in range(len(boxes)):
              smallest = min(boxes[start:])
              index = boxes.index(smallest)
              if index >= start:
                  boxes[index] = boxes[start]
                  boxes[start] = smallest
                  swaps += 1
          return swaps
    message: A box that is already at the right index is counted as a swap. Count only when two boxes really move.
  - code: |
      def sort_boxes(boxes):
          boxes = boxes.copy()
          swaps = 0
          for start in range(len(boxes)):
              smallest = min(boxes[start:])
              index = boxes.index(smallest)
              if index != start:
                  boxes[index] = boxes[start]
                  boxes[start] = smallest
                  swaps += 1
          return swaps
    message: The count is right, but the caller's list hasn't changed. You're sorting a different list.
  - code: |
      def sort_boxes(boxes):
          swaps = 0
          for i in range(len(boxes)):
              for j in range(i + 1, len(boxes)):
                  if boxes[j] < boxes[i]:
                      boxes[i], boxes[j] = boxes[j], boxes[i]
                      swaps += 1
          return swaps
    message: The list ends in order, but with too many swaps. Finish looking for the smallest number before you swap anything.
hints:
  - After the first step, index 0 is finished. Which part of the list do you still need to search?
  - '`min(boxes[start:])` is the smallest number that is left, and the `index` method says where it is.'
  - Swap by assigning to two indexes of `boxes`. Do it, and count it, only when the indexes differ.
cases:
  - { testCode: 'sort_boxes([3, 1, 2])', expectedValue: '2' }
  - testCode: |
      row = [3, 1, 2]
      sort_boxes(row)
      row
    expectedValue: '[1, 2, 3]'
  - { testCode: 'sort_boxes([2, 5, 8])', expectedValue: '0', isHidden: true }
  - { testCode: 'sort_boxes([9, 7, 5, 3, 1])', expectedValue: '2', isHidden: true }
  - testCode: |
      row = [20, 50, 40, 10, 30]
      sort_boxes(row), row
    expectedValue: (4, [10, 20, 30, 40, 50])
    isHidden: true
  - { testCode: 'sort_boxes([])', expectedValue: '0', isHidden: true }
  - { description: Doesn't use `sorted` or `sort`, forbids: [sorted(), .sort()] }
