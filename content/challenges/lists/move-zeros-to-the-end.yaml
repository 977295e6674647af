title: Move zeros to the end
kind: write
difficulty: easy
isClassic: true
lessonId: looping-over-lists
estMinutes: 5
task: |
  Slide the tiles of a puzzle game to the left.

  Each number in a row is a tile, and `0` is a gap. After a swipe, the tiles are in the same order as before, and all the zeros are at the end.

  Start with `row = [0, 8, 0, 2]`. We also try other rows, of any length.

  Print the list after the swipe. Here that's `[8, 2, 0, 0]`.
solutionCode: |
  row = [0, 8, 0, 2]
  tiles = []
  for number in row:
      if number != 0:
          tiles.append(number)
  gap_count = len(row) - len(tiles)
  print(tiles + [0] * gap_count)
solutionNote: It builds a new list, so nothing moves in `row` while the loop is reading it.
wrongAnswers:
  - code: |
      row = [0, 8, 0, 2]
      tiles = []
      for number in row:
          if number != 0:
              tiles.append(number)
      print(tiles)
    message: The zeros have disappeared. The row has to be as long as it was before.
  - code: |
      row = [0, 8, 0, 2]
      print(sorted(row, reverse=True))
    message: You put the tiles in order of size. They should keep the order that they had.
hints:
  - Forget the zeros at first. How would you collect only the tiles in a new list?
  - The two lengths tell you how many zeros you left out. `[0] * 3` makes a list of three zeros.
cases:
  - { expectedOutput: '[8, 2, 0, 0]' }
  - { startingValues: { row: '[2, 0, 0, 0, 16, 2]' }, expectedOutput: '[2, 16, 2, 0, 0, 0]' }
  - { startingValues: { row: '[4, 1, 8]' }, expectedOutput: '[4, 1, 8]', isHidden: true }
  - { startingValues: { row: '[0, 0]' }, expectedOutput: '[0, 0]', isHidden: true }
  - startingValues: { row: '[0, 0, 0, 0, 0, 2, 4]' }
    expectedOutput: '[2, 4, 0, 0, 0, 0, 0]'
    isHidden: true
