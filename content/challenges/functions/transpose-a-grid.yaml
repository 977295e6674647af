title: Transpose a grid
kind: write
difficulty: medium
isClassic: true
lessonId: parameters-and-return
estMinutes: 8
task: |
  Return a grid whose rows are the columns of another grid.

  A table of marks has a row for each student, but the teacher wants a row for each test. This change is called transposing a matrix.

  Define `flip_grid(grid)`. `grid` is a list of rows, and each row is a list of the same length. There's at least one row and one column. Return a new list of lists, whose first row is the old first column, and so on.

  `flip_grid([[1, 2, 3], [4, 5, 6]])` returns `[[1, 4], [2, 5], [3, 6]]`.
solutionCode: |
  def flip_grid(grid):
      columns = []
      for index in range(len(grid[0])):
          column = []
          for row in grid:
              column.append(row[index])
          columns.append(column)
      return columns
solutionNote: The length of a row gives the number of columns, so the grid doesn't have to be square.
wrongAnswers:
  - code: |
      def flip_grid(grid):
          columns = []
          for index in range(len(grid)):
              column = []
              for row in grid:
                  column.append(row[index])
              columns.append(column)
          return columns
    message: This works only for a square grid. The number of new rows is the number of old columns.
  - code: |
      def flip_grid(grid):
          columns = []
          column = []
          for index in range(len(grid[0])):
              for row in grid:
                  column.append(row[index])
              columns.append(column)
          return columns
    message: Every new row holds all the values, because they're all one list. Each column needs a new list of its own.
  - code: |
      def flip_grid(grid):
          return list(zip(*grid))
    message: The values are right, but your rows are tuples. Each row has to be a list.
hints:
  - How would you collect only the first column in a list?
  - Repeat that for every column. There are `len(grid[0])` of them.
  - The outer loop chooses an index and starts a new list. The inner loop takes the item at that index from each row.
cases:
  - { testCode: 'flip_grid([[1, 2, 3], [4, 5, 6]])', expectedValue: '[[1, 4], [2, 5], [3, 6]]' }
  - { testCode: 'flip_grid([[7, 8], [9, 0]])', expectedValue: '[[7, 9], [8, 0]]' }
  - { testCode: 'flip_grid([[4], [4], [2]])', expectedValue: '[[4, 4, 2]]', isHidden: true }
  - { testCode: 'flip_grid([[5, 3, 5]])', expectedValue: '[[5], [3], [5]]', isHidden: true }
  - testCode: |
      flip_grid([[1, 2]])
      flip_grid([[9]])
    expectedValue: '[[9]]'
    isHidden: true
