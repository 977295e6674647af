title: Dark or light square?
kind: write
difficulty: medium
lessonId: if-and-else
estMinutes: 7
task: |
  Print the colour of a square on a chessboard.

  A square's name is its column, a small letter from `a` to `h`, followed by its row, from `1` to `8`.

  The corner square `a1` is dark. The colour changes with every step along a row or a column, so `a2` and `b1` are light, and `b2` is dark.

  Read a square's name, and print `Dark` or `Light`. For `e4`, print `Light`.
solutionCode: |
  square = input("Square: ")
  is_odd_column = square[0] in "aceg"
  is_odd_row = int(square[1]) % 2 == 1
  if is_odd_column == is_odd_row:
      print("Dark")
  else:
      print("Light")
solutionNote: A square is dark when its column and row are both odd or both even, and one `==` covers both cases.
wrongAnswers:
  - code: |
      square = input("Square: ")
      is_odd_column = square[0] in "aceg"
      is_odd_row = int(square[1]) % 2 == 1
      if is_odd_column != is_odd_row:
          print("Dark")
      else:
          print("Light")
    message: The pattern is right, but every colour is the opposite one. Try your rule on `a1`, which is dark.
  - code: |
      square = input("Square: ")
      is_odd_row = int(square[1]) % 2 == 1
      if is_odd_row:
          print("Dark")
      else:
          print("Light")
    message: All the squares of a row get the same colour. The colour depends on the column too.
  - code: |
      square = input("Square: ")
      is_odd_column = square[0] in "aceg"
      is_odd_row = square[1] % 2 == 1
      if is_odd_column == is_odd_row:
          print("Dark")
      else:
          print("Light")
    message: The row is still a string, so `%` can't divide it. A character from the input is text, even when it's a digit.
hints:
  - Number the columns from 1 to 8. The squares `a1`, `b2`, `c1` and `d4` are dark, so what do their two numbers have in common?
  - A square is dark when its column and its row are both odd, or both even.
  - The odd columns are the letters in `"aceg"`. For the row, convert the second character with `int` and use `% 2`.
cases:
  - { stdin: e4, expectedOutput: Light }
  - { stdin: a1, expectedOutput: Dark }
  - { stdin: b2, expectedOutput: Dark }
  - { stdin: h1, expectedOutput: Light, isHidden: true }
  - { stdin: h8, expectedOutput: Dark, isHidden: true }
  - { stdin: c7, expectedOutput: Dark, isHidden: true }
  - { stdin: d5, expectedOutput: Light, isHidden: true }
  - { stdin: g6, expectedOutput: Light, isHidden: true }
  - { stdin: f3, expectedOutput: Light, isHidden: true }
