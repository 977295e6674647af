order: 9
topic: Going further
examples:
  - id: fractal-triangle
    title: Triangles within triangles
    summary: Change the depth from 0 to 4 to see recursion build the picture.
    code: |
      def build_triangle(depth):
          if depth == 0:
              return ["^"]
          rows = build_triangle(depth - 1)
          gap = " " * len(rows)
          top, base = [], []
          for row in rows:
              top.append(gap + row + gap)
              base.append(row + " " + row)
          return top + base

      for row in build_triangle(depth=4):
          print(row)
    expectedOutput: |2
                     ^
                    ^ ^
                   ^   ^
                  ^ ^ ^ ^
                 ^       ^
                ^ ^     ^ ^
               ^   ^   ^   ^
              ^ ^ ^ ^ ^ ^ ^ ^
             ^               ^
            ^ ^             ^ ^
           ^   ^           ^   ^
          ^ ^ ^ ^         ^ ^ ^ ^
         ^       ^       ^       ^
        ^ ^     ^ ^     ^ ^     ^ ^
       ^   ^   ^   ^   ^   ^   ^   ^
      ^ ^ ^ ^ ^ ^ ^ ^ ^ ^ ^ ^ ^ ^ ^ ^

  - id: mandelbrot-set
    title: The Mandelbrot set
    summary: Raise the zoom and move the centre, perhaps to -0.75 + 0.2j.
    code: |
      centre = -0.7 + 0j
      zoom = 1
      shades = "  ..::--==++**##%%@"

      def get_shade(point):
          z = 0
          for shade in shades:
              z = z * z + point
              if abs(z) > 2:
                  break
          return shade

      for y in range(-8, 9):
          line = ""
          for x in range(-17, 18):
              step = complex(x / 13, y / 7)
              point = centre + step / zoom
              line += get_shade(point)
          print(line)
    expectedOutput: |2
                ..............:.....
             ...............::==+......
           ...............::-@%@+::......
          .............::---=@@@@--:::...
        ...........:::::=@@@@@@@@@@#@#:..
        .......::::::--+@@@@@@@@@@@@@=-..
       .....:::-=@*@@==@@@@@@@@@@@@@@@-:.
       ....::-==@@@@@@@@@@@@@@@@@@@@@@::.
       @@@@@@@@@@@@@@@@@@@@@@@@@@@@@+-::.
       ....::-==@@@@@@@@@@@@@@@@@@@@@@::.
       .....:::-=@*@@==@@@@@@@@@@@@@@@-:.
        .......::::::--+@@@@@@@@@@@@@=-..
        ...........:::::=@@@@@@@@@@#@#:..
          .............::---=@@@@--:::...
           ...............::-@%@+::......
             ...............::==+......
                ..............:.....

  - id: eight-queens
    title: Eight queens
    summary: A generator finds boards where no queen can take another. Try size 4 or 6.
    code: |
      size = 8

      def is_safe(queens, column):
          pairs = enumerate(queens[::-1], 1)
          for gap, other in pairs:
              offset = abs(column - other)
              if offset in (0, gap):
                  return False
          return True

      def find_boards(queens):
          if len(queens) == size:
              yield queens
          for column in range(size):
              if is_safe(queens, column):
                  yield from find_boards(
                      queens + [column]
                  )

      boards = list(find_boards([]))
      print(len(boards), "ways to do it")
      for column in next(iter(boards), []):
          row = ["."] * size
          row[column] = "Q"
          print(*row)
    expectedOutput: |
      92 ways to do it
      Q . . . . . . .
      . . . . Q . . .
      . . . . . . . Q
      . . . . . Q . .
      . . Q . . . . .
      . . . . . . Q .
      . Q . . . . . .
      . . . Q . . . .

  - id: async-breakfast
    title: Breakfast all at once
    summary: Change the cooking times and predict the order before you run it.
    code: |
      import asyncio

      async def cook_dish(dish, seconds):
          print("Starting the", dish)
          await asyncio.sleep(seconds)
          print("  Ready:", dish)

      async def make_breakfast():
          await asyncio.gather(
              cook_dish("eggs", 0.6),
              cook_dish("toast", 0.2),
              cook_dish("tea", 0.4),
          )
          print("Breakfast is served!")

      asyncio.run(make_breakfast())
    expectedOutput: |
      Starting the eggs
      Starting the toast
      Starting the tea
        Ready: toast
        Ready: tea
        Ready: eggs
      Breakfast is served!
