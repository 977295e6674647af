title: A knight's moves
kind: write
difficulty: hard
lessonId: unpacking
estMinutes: 14
task: |
  List every square that a chess knight can jump to.

  A chessboard has columns `a` to `h` and rows `1` to `8`. A knight jumps in an L shape: two columns and one row, or one column and two rows, in any direction. It can't leave the board.

  Read the knight's square. Print the squares that it can reach on one line, with spaces between them. Put them in order of letter, and then of number.

  For `b1`, print `a3 c3 d2`.
solutionCode: |
  jumps = [
      (-2, -1), (-2, 1), (-1, -2),
      (-1, 2), (1, -2), (1, 2),
      (2, -1), (2, 1),
  ]
  letter, digit = input("Square: ")
  squares = []
  for right, up in jumps:
      column = chr(ord(letter) + right)
      row = int(digit) + up
      if column in "abcdefgh" and 1 <= row <= 8:
          squares.append(f"{column}{row}")
  print(" ".join(squares))
solutionNote: The eight jumps are tuples, listed in the order of the answer, so one loop and one test deal with them all.
wrongAnswers:
  - code: |
      jumps = [
          (-2, -1), (-2, 1), (-1, -2),
          (-1, 2), (1, -2), (1, 2),
          (2, -1), (2, 1),
      ]
      letter, digit = input("Square: ")
      squares = []
      for right, up in jumps:
          column = chr(ord(letter) + right)
          row = int(digit) + up
          squares.append(f"{column}{row}")
      print(" ".join(squares))
    message: Some of your squares aren't on the board. Near an edge, a knight has fewer than eight moves.
  - code: |
      jumps = [
          (-2, -1), (-2, 1), (-1, -2),
          (-1, 2), (1, -2), (1, 2),
          (2, -1), (2, 1),
      ]
      letter, digit = input("Square: ")
      squares = []
      for right, up in jumps:
          column = chr(ord(letter) + right)
          row = int(digit) + up
          if column in "abcdefgh" and 0 <= row < 8:
              squares.append(f"{column}{row}")
      print(" ".join(squares))
    message: Your board's rows go from 0 to 7, but a chessboard's go from 1 to 8.
hints:
  - A jump is a pair, such as 2 columns right and 1 row down. How many different pairs are there?
  - Put the pairs in a list of tuples, and unpack each in a loop. `ord` and `chr` let you add a number to a letter.
  - Keep a square only if both its column and its row are on the board. Strings such as `"a3"` sort in the order that you need.
cases:
  - { stdin: b1, expectedOutput: a3 c3 d2 }
  - { stdin: d4, expectedOutput: b3 b5 c2 c6 e2 e6 f3 f5 }
  - { stdin: h8, expectedOutput: f7 g6, isHidden: true }
  - { stdin: a2, expectedOutput: b4 c1 c3, isHidden: true }
  - { stdin: g7, expectedOutput: e6 e8 f5 h5, isHidden: true }
