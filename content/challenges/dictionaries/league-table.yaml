title: League table
kind: build
difficulty: hard
lessonId: nested-data
estMinutes: 20
task: |
  Build a football league table from the results of its matches.

  Read one result on each line, until the line `end`. `Ely 2 Rye 1` means that Ely scored 2 goals and Rye scored 1. Each name is one word, and there's at least one result.

  A win gives 3 points, a draw gives 1, and a loss gives 0. A team's goal difference is all the goals that it scored, minus all those scored against it.

  Print every team's name, points and goal difference. The most points come first. For equal points, the higher goal difference comes first. If that's equal too, use alphabetical order.

  For that one result, print `Ely 3 1` and then `Rye 0 -1`.
solutionCode: |
  margins = {}
  while True:
      line = input("Result: ")
      if line == "end":
          break
      home, x, away, y = line.split()
      margin = int(x) - int(y)
      margins.setdefault(home, [])
      margins.setdefault(away, [])
      margins[home].append(margin)
      margins[away].append(-margin)

  rows = []
  for team, games in margins.items():
      points = 0
      for margin in games:
          if margin > 0:
              points += 3
          elif margin == 0:
              points += 1
      row = (-points, -sum(games), team)
      rows.append(row)
  rows.sort()
  for points, goals, team in rows:
      print(team, -points, -goals)
solutionNote: Tuples are sorted item by item, and the minus signs put high numbers first while names stay in alphabetical order.
wrongAnswers:
  - code: |
      margins = {}
      while True:
          line = input("Result: ")
          if line == "end":
              break
          home, x, away, y = line.split()
          margin = int(x) - int(y)
          margins.setdefault(home, [])
          margins.setdefault(away, [])
          margins[home].append(margin)
          margins[away].append(-margin)

      rows = []
      for team, games in margins.items():
          points = 0
          for margin in games:
              if margin > 0:
                  points += 3
              elif margin == 0:
                  points += 1
          row = (points, sum(games), team)
          rows.append(row)
      rows.sort(reverse=True)
      for points, goals, team in rows:
          print(team, points, goals)
    message: Teams with equal points and goal difference are in reverse alphabetical order. Reversing a sort reverses the names too.
  - code: |
      margins = {}
      while True:
          line = input("Result: ")
          if line == "end":
              break
          home, x, away, y = line.split()
          margin = int(x) - int(y)
          margins.setdefault(home, [])
          margins.setdefault(away, [])
          margins[home].append(margin)
          margins[away].append(-margin)

      rows = []
      for team, games in margins.items():
          points = 0
          for margin in games:
              if margin > 0:
                  points += 3
          row = (-points, -sum(games), team)
          rows.append(row)
      rows.sort()
      for points, goals, team in rows:
          print(team, -points, -goals)
    message: A draw gives no points in your table. Both teams should get 1.
hints:
  - Work in two stages. First collect each team's numbers in a dictionary, and print it to check them. Sort afterwards.
  - Every result changes two teams, and either may be new. What one gains in goal difference, the other loses.
  - Make a list with one tuple for each team, and sort it. A number with a minus sign in front sorts from highest to lowest.
cases:
  - { stdin: "Ely 2 Rye 1\nend", expectedOutput: "Ely 3 1\nRye 0 -1" }
  - stdin: "Ayr 0 Rye 3\nRye 1 Ely 1\nAyr 2 Ely 0\nend"
    expectedOutput: |
      Rye 4 3
      Ayr 3 -1
      Ely 1 -2
  - { stdin: "Wick 2 Bath 2\nend", expectedOutput: "Bath 1 0\nWick 1 0", isHidden: true }
  - stdin: "Ayr 1 Rye 0\nEly 2 York 10\nend"
    expectedOutput: |
      York 3 8
      Ayr 3 1
      Rye 0 -1
      Ely 0 -8
    isHidden: true
  - stdin: "Rye 1 Ayr 0\nRye 1 Ayr 0\nAyr 9 Rye 0\nend"
    expectedOutput: |
      Rye 6 -7
      Ayr 3 7
    isHidden: true
  - stdin: "Ely 0 York 0\nAyr 1 Rye 1\nend"
    expectedOutput: "Ayr 1 0\nEly 1 0\nRye 1 0\nYork 1 0"
    isHidden: true
  - { stdin: "Southend 1 Ely 0\nend", expectedOutput: "Southend 3 1\nEly 0 -1", isHidden: true }
