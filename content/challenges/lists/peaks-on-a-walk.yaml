title: Peaks on a walk
kind: write
difficulty: medium
lessonId: looping-over-lists
estMinutes: 7
task: |
  Find the top of every hill on a walk.

  A watch records your height as you walk. A **peak** is higher than both the height just before it and the one just after it. Equal isn't enough, and the first and last heights are never peaks.

  Start with `heights = [2, 5, 3, 4, 8, 1]`. We also try other lists.

  Print a list of the peaks in the order of the walk, which here is `[5, 8]`. If there are none, print `[]`.
solutionCode: |
  heights = [2, 5, 3, 4, 8, 1]
  peaks = []
  for index in range(1, len(heights) - 1):
      before = heights[index - 1]
      height = heights[index]
      after = heights[index + 1]
      if height > max(before, after):
          peaks.append(height)
  print(peaks)
solutionNote: The range leaves out both ends, so every height that it visits has two neighbours.
wrongAnswers:
  - code: |
      heights = [2, 5, 3, 4, 8, 1]
      peaks = []
      for index in range(len(heights) - 1):
          before = heights[index - 1]
          height = heights[index]
          after = heights[index + 1]
          if height > max(before, after):
              peaks.append(height)
      print(peaks)
    message: You count the first height as a peak. Nothing comes before it, and the index -1 means the last item.
  - code: |
      heights = [2, 5, 3, 4, 8, 1]
      peaks = []
      for index in range(1, len(heights) - 1):
          before = heights[index - 1]
          height = heights[index]
          after = heights[index + 1]
          if height >= max(before, after):
              peaks.append(height)
      print(peaks)
    message: You count flat ground as a peak. A peak has to be higher than its neighbours, not equal to one.
  - code: |
      heights = [2, 5, 3, 4, 8, 1]
      peaks = []
      for index in range(1, len(heights)):
          before = heights[index - 1]
          height = heights[index]
          after = heights[index + 1]
          if height > max(before, after):
              peaks.append(height)
      print(peaks)
    message: You look past the end of the list. The last height has no neighbour after it.
hints:
  - If you know the index of a height, what are the indexes of its two neighbours?
  - Loop over the indexes, but leave out the first and the last. Compare each item with those at `index - 1` and `index + 1`.
cases:
  - { expectedOutput: '[5, 8]' }
  - { startingValues: { heights: '[1, 4, 4, 2]' }, expectedOutput: '[]' }
  - { startingValues: { heights: '[9, 3, 1, 6]' }, expectedOutput: '[]', isHidden: true }
  - startingValues: { heights: '[6, 7, 2, 6, 1, 6, 0]' }
    expectedOutput: '[7, 6, 6]'
    isHidden: true
  - { startingValues: { heights: '[5]' }, expectedOutput: '[]', isHidden: true }
