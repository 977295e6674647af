title: Magic square
kind: write
difficulty: hard
lessonId: map-filter-any-all
estMinutes: 14
task: |
  Check whether a grid of numbers is a magic square.

  A magic square with `n` rows holds each number from 1 to `n * n` exactly once. Every row, every column and both diagonals add up to the same total. The diagonals go from corner to corner.

  Define `is_magic(grid)`, which returns `True` or `False`. `grid` is a list of one or more rows, and is always square.

  For `[[2, 7, 6], [9, 5, 1], [4, 3, 8]]`, it returns `True`, because every line adds up to 15.
solutionCode: |
  def sum_diagonal(grid):
      return sum(
          row[i]
          for i, row in enumerate(grid)
      )


  def is_magic(grid):
      cells = []
      for row in grid:
          cells.extend(row)
      needed = range(1, len(cells) + 1)
      totals = set(map(sum, grid))
      totals |= set(map(sum, zip(*grid)))
      totals.add(sum_diagonal(grid))
      totals.add(sum_diagonal(grid[::-1]))
      return (
          sorted(cells) == list(needed)
          and len(totals) == 1
      )
solutionNote: All the totals go into one set, which has a single item only when they're all the same.
wrongAnswers:
  - code: |
      def sum_diagonal(grid):
          return sum(
              row[i]
              for i, row in enumerate(grid)
          )


      def is_magic(grid):
          cells = []
          for row in grid:
              cells.extend(row)
          needed = range(1, len(cells) + 1)
          totals = set(map(sum, grid))
          totals |= set(map(sum, zip(*grid)))
          totals.add(sum_diagonal(grid))
          totals.add(sum_diagonal(grid[::-1]))
          return (
              len(totals) == 1
          )
    message: A grid with equal totals but the wrong numbers is accepted. It must hold each number from 1 to `n * n` once.
  - code: |
      def sum_diagonal(grid):
          return sum(
              row[i]
              for i, row in enumerate(grid)
          )


      def is_magic(grid):
          cells = []
          for row in grid:
              cells.extend(row)
          needed = range(1, len(cells) + 1)
          totals = set(map(sum, grid))
          totals |= set(map(sum, zip(*grid)))
          return (
              sorted(cells) == list(needed)
              and len(totals) == 1
          )
    message: A grid is accepted although a diagonal has a different total. There are two diagonals to check.
  - code: |
      def sum_diagonal(grid):
          return sum(
              row[i]
              for i, row in enumerate(grid)
          )


      def is_magic(grid):
          cells = []
          for row in grid:
              cells.extend(row)
          needed = range(1, len(cells) + 1)
          totals = set(map(sum, grid))
          totals |= set(map(sum, zip(*grid)))
          totals.add(sum_diagonal(grid))
          return (
              sorted(cells) == list(needed)
              and len(totals) == 1
          )
    message: One diagonal isn't checked. It goes from the top right corner to the bottom left.
hints:
  - 'There are two separate questions: are these the right numbers, and are all the totals equal?'
  - '`zip(*grid)` gives the columns. One diagonal is `grid[i][i]` for each `i`, and the other is `grid[i][-1 - i]`.'
  - Collect all the totals, and compare them with `all` or a set. Sort all the numbers to compare them with a range.
cases:
  - testCode: |
      is_magic([
          [2, 7, 6], [9, 5, 1], [4, 3, 8]
      ])
    expectedValue: 'True'
  - { testCode: 'is_magic([[2, 2], [2, 2]])', expectedValue: 'False' }
  - testCode: is_magic([[3, 8, 7], [10, 6, 2], [5, 4, 9]])
    expectedValue: 'False'
    isHidden: true
  - testCode: is_magic([[2, 3, 6], [9, 5, 1], [4, 7, 8]])
    expectedValue: 'False'
    isHidden: true
  - testCode: is_magic([[2, 7, 6], [1, 5, 9], [4, 3, 8]])
    expectedValue: 'False'
    isHidden: true
  - testCode: is_magic([[5, 9, 1], [7, 2, 6], [3, 4, 8]])
    expectedValue: 'False'
    isHidden: true
  - testCode: is_magic([[1, 9, 5], [6, 2, 7], [8, 4, 3]])
    expectedValue: 'False'
    isHidden: true
  - testCode: is_magic([[5, 1, 9], [9, 5, 1], [1, 9, 5]])
    expectedValue: 'False'
    isHidden: true
  - { testCode: 'is_magic([[1]])', expectedValue: 'True', isHidden: true }
  - testCode: |
      is_magic([
          [16, 3, 2, 13], [5, 10, 11, 8],
          [9, 6, 7, 12], [4, 15, 14, 1],
      ])
    expectedValue: 'True'
    isHidden: true
