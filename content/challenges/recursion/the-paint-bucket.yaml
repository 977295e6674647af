title: The paint bucket
kind: build
difficulty: hard
lessonId: call-stack
estMinutes: 20
task: |
  Build the paint bucket of a drawing app, which is also called flood fill.

  Read four lines: a picture, a row number, a column number and one character of paint. The picture's rows have equal lengths, with spaces between them. Rows and columns count from 0, and the position is inside the picture.

  Paint the cell at that position. The paint spreads up, down, left and right, through every cell that has the same character as the first one had. It doesn't spread diagonally or past an edge.

  Print the picture with one row on each line, and then the number of cells that changed. If the cell already has that paint, none change.

  For `..# .#.`, `0`, `0` and `o`, print `oo#`, `o#.` and `3`.
solutionCode: |
  def fill_area(grid, y, x, old, new):
      if y not in range(len(grid)):
          return 0
      if x not in range(len(grid[y])):
          return 0
      if grid[y][x] != old or old == new:
          return 0
      grid[y][x] = new
      count = 1
      cells = [(y - 1, x), (y + 1, x),
               (y, x - 1), (y, x + 1)]
      for row, column in cells:
          count += fill_area(
              grid, row, column, old, new
          )
      return count


  grid = []
  for text in input("Picture: ").split():
      grid.append(list(text))
  y = int(input("Row: "))
  x = int(input("Column: "))
  new = input("Paint: ")
  old = grid[y][x]
  count = fill_area(grid, y, x, old, new)
  for row in grid:
      print("".join(row))
  print(count)
solutionNote: A cell is painted before its neighbours are visited, so the paint itself stops a call from coming back to it.
wrongAnswers:
  - code: |
      def fill_area(grid, y, x, old, new):
          if not -len(grid) <= y < len(grid):
              return 0
          if not -len(grid[y]) <= x < len(grid[y]):
              return 0
          if grid[y][x] != old or old == new:
              return 0
          grid[y][x] = new
          count = 1
          cells = [(y - 1, x), (y + 1, x),
                   (y, x - 1), (y, x + 1)]
          for row, column in cells:
              count += fill_area(
                  grid, row, column, old, new
              )
          return count


      grid = []
      for text in input("Picture: ").split():
          grid.append(list(text))
      y = int(input("Row: "))
      x = int(input("Column: "))
      new = input("Paint: ")
      old = grid[y][x]
      count = fill_area(grid, y, x, old, new)
      for row in grid:
          print("".join(row))
      print(count)
    message: 'Paint leaves one edge and appears at the opposite edge. An index of -1 isn''t an error in Python: it means the last item.'
  - code: |
      def fill_area(grid, y, x, old, new):
          if y not in range(len(grid)):
              return 0
          if x not in range(len(grid[y])):
              return 0
          if grid[y][x] != old:
              return 0
          grid[y][x] = new
          count = 1
          cells = [(y - 1, x), (y + 1, x),
                   (y, x - 1), (y, x + 1)]
          for row, column in cells:
              count += fill_area(
                  grid, row, column, old, new
              )
          return count


      grid = []
      for text in input("Picture: ").split():
          grid.append(list(text))
      y = int(input("Row: "))
      x = int(input("Column: "))
      new = input("Paint: ")
      old = grid[y][x]
      count = fill_area(grid, y, x, old, new)
      for row in grid:
          print("".join(row))
      print(count)
    message: The calls never stop when the paint is the same as the old character. A painted cell then still looks unpainted.
hints:
  - A string can't be changed, so turn each row into a list. Then write a function that paints one cell. When should it do nothing?
  - It should return at once if the cell is outside the picture, or doesn't have the old character.
  - Otherwise it paints the cell, and calls itself for the four neighbours. It can return 1 plus their four counts.
cases:
  - { stdin: "..# .#.\n0\n0\no", expectedOutput: "oo#\no#.\n3" }
  - { stdin: "aba aba aaa\n0\n2\nx", expectedOutput: "xbx\nxbx\nxxx\n7" }
  - { stdin: ".#. ### .#.\n0\n0\n+", expectedOutput: "+#.\n###\n.#.\n1", isHidden: true }
  - { stdin: ".#. ### .#.\n1\n1\n.", expectedOutput: "...\n...\n...\n5", isHidden: true }
  - { stdin: "oo o.\n1\n0\no", expectedOutput: "oo\no.\n0", isHidden: true }
  - { stdin: ".#.. ##..\n1\n3\n@", expectedOutput: ".#@@\n##@@\n4", isHidden: true }
  - { stdin: "abbbcb\n0\n2\nz", expectedOutput: "azzzcb\n3", isHidden: true }
