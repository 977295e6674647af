title: Judge noughts and crosses
kind: build
difficulty: hard
lessonId: looping-over-lists
estMinutes: 18
task: |
  Decide who has won a game of noughts and crosses (tic-tac-toe).

  Read the board as three lines of three characters. Each is a capital `X`, a capital `O`, or `.` for an empty square. Print one line:

  - `X wins` or `O wins`, if that player fills a row, a column or a diagonal. They never both do.
  - `Draw`, if nobody has won and the board is full.
  - `Not over` otherwise.

  For this board, print `X wins`:

  ```text
  XO.
  OX.
  ..X
  ```
solutionCode: |
  rows = [input(), input(), input()]
  board = rows[0] + rows[1] + rows[2]
  lines = rows.copy()
  for column in range(3):
      lines.append(board[column::3])
  lines.append(board[::4])
  lines.append(board[2:7:2])

  if "XXX" in lines:
      result = "X wins"
  elif "OOO" in lines:
      result = "O wins"
  elif "." in board:
      result = "Not over"
  else:
      result = "Draw"
  print(result)
solutionNote: All eight lines go into one list, so a single `in` finds a win in any direction.
wrongAnswers:
  - code: |
      rows = [input(), input(), input()]
      board = rows[0] + rows[1] + rows[2]
      lines = rows.copy()
      for column in range(3):
          lines.append(board[column::3])
      lines.append(board[::4])

      if "XXX" in lines:
          result = "X wins"
      elif "OOO" in lines:
          result = "O wins"
      elif "." in board:
          result = "Not over"
      else:
          result = "Draw"
      print(result)
    message: You miss a win on the diagonal that goes from the top right to the bottom left.
  - code: |
      rows = [input(), input(), input()]
      board = rows[0] + rows[1] + rows[2]
      lines = rows.copy()
      for column in range(3):
          lines.append(board[column::3])
      lines.append(board[::4])
      lines.append(board[2:7:2])

      if "." not in board:
          result = "Draw"
      elif "XXX" in lines:
          result = "X wins"
      elif "OOO" in lines:
          result = "O wins"
      else:
          result = "Not over"
      print(result)
    message: You call every full board a draw, but the last move can win the game.
hints:
  - There are eight lines that can win. If each were a string in a list, how would you look for a winner?
  - The three rows are strings already. A column is the character at the same index in each row, and on a diagonal the index changes by 1 in each row.
  - Look for `"XXX"` and `"OOO"` in your list first. Only then ask whether any square is empty.
cases:
  - { stdin: "XO.\nOX.\n..X", expectedOutput: X wins }
  - { stdin: "XOX\nXOO\nOXX", expectedOutput: Draw }
  - { stdin: "OXX\nXO.\n...", expectedOutput: Not over }
  - { stdin: "XXO\nXO.\nO..", expectedOutput: O wins, isHidden: true }
  - { stdin: "XOX\nXOO\nXXO", expectedOutput: X wins, isHidden: true }
  - { stdin: "XO.\n.OX\nXO.", expectedOutput: O wins, isHidden: true }
  - { stdin: ".OX\n.OX\n..X", expectedOutput: X wins, isHidden: true }
  - { stdin: "X.X\n.X.\nOOO", expectedOutput: O wins, isHidden: true }
  - { stdin: "...\nXXX\nOO.", expectedOutput: X wins, isHidden: true }
  - { stdin: "OOO\nXX.\nX..", expectedOutput: O wins, isHidden: true }
  - { stdin: "XOX\nOXO\nXOX", expectedOutput: X wins, isHidden: true }
  - { stdin: "XXX\nOO.\n...", expectedOutput: 'X wins', isHidden: true }
  - { stdin: "XOX\n.OX\nOXO", expectedOutput: Not over, isHidden: true }
equivalentMutants:
  - from: 'for column in range(3):'
    to: 'for column in range(4):'
    reason: The extra slice has two characters, so it never equals a winning line.
  - from: lines.append(board[2:7:2])
    to: lines.append(board[2:8:2])
    reason: Both slices take the indexes 2, 4 and 6.
