title: Shortest path through a maze
kind: write
difficulty: hard
isClassic: true
lessonId: collections
estMinutes: 20
task: |
  Count the steps of the shortest way through a maze.

  A maze is a list of strings of equal length, in which `.` is floor and `#` is a wall. You start at the top left, and the exit is at the bottom right. Both are floor. A step goes one square up, down, left or right, and never outside the maze.

  Define `count_steps(maze)`. It returns the fewest steps to the exit, or `-1` if there's no way. For `["..#", "#.."]`, it returns `3`.

  The usual method is **breadth-first search**: visit every square that is 1 step away, then every square that is 2 steps away, and so on.
solutionCode: |
  from collections import deque


  def count_steps(maze):
      unvisited = {
          (x, y)
          for y, row in enumerate(maze)
          for x, cell in enumerate(row)
          if cell == "."
      }
      goal = (len(maze[0]) - 1, len(maze) - 1)
      queue = deque([(0, 0, 0)])
      while queue:
          x, y, steps = queue.popleft()
          if (x, y) == goal:
              return steps
          if (x, y) in unvisited:
              unvisited.remove((x, y))
              steps += 1
              queue.append((x + 1, y, steps))
              queue.append((x - 1, y, steps))
              queue.append((x, y + 1, steps))
              queue.append((x, y - 1, steps))
      return -1
solutionNote: The queue gives out the nearest squares first, and one set rules out walls, edges and squares already visited.
wrongAnswers:
  - code: |
      from collections import deque


      def count_steps(maze):
          unvisited = {
              (x, y)
              for y, row in enumerate(maze)
              for x, cell in enumerate(row)
              if cell == "."
          }
          goal = (len(maze[0]) - 1, len(maze) - 1)
          queue = deque([(0, 0, 0)])
          while queue:
              x, y, steps = queue.pop()
              if (x, y) == goal:
                  return steps
              if (x, y) in unvisited:
                  unvisited.remove((x, y))
                  steps += 1
                  queue.append((x + 1, y, steps))
                  queue.append((x - 1, y, steps))
                  queue.append((x, y + 1, steps))
                  queue.append((x, y - 1, steps))
          return -1
    message: You find a way out, but not always the shortest. Squares that were found earlier are nearer, so they need their turn first.
  - code: |
      from collections import deque


      def count_steps(maze):
          unvisited = {
              (x, y)
              for y, row in enumerate(maze)
              for x, cell in enumerate(row)
              if cell == "."
          }
          goal = (len(maze[0]) - 1, len(maze) - 1)
          queue = deque([(0, 0, 0)])
          while queue:
              x, y, steps = queue.popleft()
              if (x, y) == goal:
                  return steps
              if (x, y) in unvisited:
                  unvisited.remove((x, y))
                  steps += 1
                  queue.append((x + 1, y, steps))
                  queue.append((x, y + 1, steps))
          return -1
    message: You miss any way that has to go left or up for a while.
hints:
  - Imagine water spreading from the start. In which order does it reach the squares?
  - Keep a `deque` of squares to visit, each with its number of steps. Take one from the left, and add its four neighbours on the right.
  - Skip a square that is a wall, is outside the maze, or has been visited. If the queue becomes empty, there's no way out.
cases:
  - testCode: |
      count_steps([
          "..#",
          "#..",
      ])
    expectedValue: '3'
  - testCode: |
      count_steps([
          ".#.",
          ".#.",
      ])
    expectedValue: '-1'
  - testCode: |
      count_steps([
          ".....",
          ".###.",
          ".#...",
          "...#.",
      ])
    expectedValue: '7'
  - testCode: |
      count_steps([
          ".#...",
          ".#.#.",
          "...#.",
      ])
    expectedValue: '10'
    isHidden: true
  - testCode: |
      count_steps([
          "...",
          "##.",
          "...",
          ".##",
          "...",
      ])
    expectedValue: '10'
    isHidden: true
  - testCode: |
      count_steps([
          "....",
          ".##.",
          ".#..",
          ".#.#",
          "....",
      ])
    expectedValue: '7'
    isHidden: true
  - { testCode: 'count_steps(["."])', expectedValue: '0', isHidden: true }
  - testCode: |
      maze = ["..#", "#.."]
      (count_steps(maze.copy()), count_steps(maze))
    expectedValue: '(3, 3)'
    isHidden: true
