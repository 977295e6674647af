title: The robot crosses its path
kind: write
difficulty: medium
lessonId: sets
estMinutes: 10
task: |
  Find the move on which a painting robot steps in its own wet paint.

  The robot paints every floor tile that it stands on, including the one where it starts.

  Read its moves as one word. Each letter is `U`, `D`, `L` or `R`, and moves it one tile up, down, left or right.

  Find the first move that ends on a painted tile, counting from 1. For `RRULDD`, print `Wet at 5`. If there's no such move, print `Clean`.
solutionCode: |
  moves = input("Moves: ")
  x, y = 0, 0
  painted = set()
  for step, move in enumerate(moves, 1):
      painted.add((x, y))
      if move == "U":
          y += 1
      elif move == "D":
          y -= 1
      elif move == "L":
          x -= 1
      else:
          x += 1
      if (x, y) in painted:
          print("Wet at", step)
          break
  else:
      print("Clean")
solutionNote: A set of tuples holds only the tiles that the robot has visited, so the floor can be any size.
wrongAnswers:
  - code: |
      moves = input("Moves: ")
      x, y = 0, 0
      painted = set()
      for step, move in enumerate(moves, 1):
          if move == "U":
              y += 1
          elif move == "D":
              y -= 1
          elif move == "L":
              x -= 1
          else:
              x += 1
          if (x, y) in painted:
              print("Wet at", step)
              break
          painted.add((x, y))
      else:
          print("Clean")
    message: You don't notice when the robot returns to its first tile. That one is painted too.
  - code: |
      moves = input("Moves: ")
      x, y = 0, 0
      painted = {(0, 0)}
      for step, move in enumerate(moves, 1):
          if move == "U":
              y += 1
          elif move == "D":
              y -= 1
          elif move == "L":
              x -= 1
          else:
              x += 1
          if (x, y) in painted:
              print("Wet at", step)
              break
      else:
          print("Clean")
    message: You notice only a return to the first tile. Every tile that the robot has visited is wet.
  - code: |
      moves = input("Moves: ")
      x, y = 0, 0
      painted = set()
      for step, move in enumerate(moves):
          painted.add((x, y))
          if move == "U":
              y += 1
          elif move == "D":
              y -= 1
          elif move == "L":
              x -= 1
          else:
              x += 1
          if (x, y) in painted:
              print("Wet at", step)
              break
      else:
          print("Clean")
    message: Your move numbers are 1 too small. The first move is number 1.
hints:
  - Two numbers can say where the robot is. How does each letter change them?
  - Keep the painted tiles in a set, as `(x, y)` tuples. Don't forget the first tile.
  - After each move, test whether the new tile is in the set before you add it. Stop at the first one that is.
cases:
  - { stdin: RRULDD, expectedOutput: Wet at 5 }
  - { stdin: UURDD, expectedOutput: Clean }
  - { stdin: LDRU, expectedOutput: Wet at 4, isHidden: true }
  - { stdin: DDUUDD, expectedOutput: Wet at 3, isHidden: true }
  - { stdin: L, expectedOutput: Clean, isHidden: true }
equivalentMutants:
  - from: x, y = 0, 0
    to: x, y = 1, 0
    reason: The whole path is shifted.
  - from: x, y = 0, 0
    to: x, y = 0, 1
    reason: The whole path is shifted.
  - from: 'elif move == "L":'
    to: 'elif move != "L":'
    reason: The whole path is mirrored.
