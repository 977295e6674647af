title: Pick the teams
kind: write
difficulty: medium
lessonId: counting-and-grouping
estMinutes: 10
task: |
  Turn each player's choice of team into a list of each team's players.

  Read one line of choices such as `Jo:red`, with spaces between them. A player may choose again, and then only their last choice counts.

  Print a line for each team that has players: its name, a colon, and the players, each after a space. Put both the teams and the players in alphabetical order.

  For `Jo:red Cy:blue Al:red`, print `blue: Cy` and then `red: Al Jo`.
solutionCode: |
  choices = {}
  for pair in input("Choices: ").split():
      name, team = pair.split(":")
      choices[name] = team
  teams = {}
  for name, team in choices.items():
      group = teams.setdefault(team, [])
      group.append(name)
  for team in sorted(teams):
      names = sorted(teams[team])
      print(f"{team}:", " ".join(names))
solutionNote: A new choice overwrites the old one in the first dictionary, so nobody ever has to be removed from a team.
wrongAnswers:
  - code: |
      teams = {}
      for pair in input().split():
          name, team = pair.split(":")
          teams.setdefault(team, []).append(name)
      for team in sorted(teams):
          names = sorted(teams[team])
          print(f"{team}:", " ".join(names))
    message: A player who chooses again is listed twice. Find each player's last choice before you make the groups.
  - code: |
      choices = {}
      for pair in input("Choices: ").split():
          name, team = pair.split(":")
          choices[name] = team
      teams = {}
      for name, team in choices.items():
          teams[team] = [name]
      for team in sorted(teams):
          names = sorted(teams[team])
          print(f"{team}:", " ".join(names))
    message: Each team keeps only one player. Assigning to a key replaces what was there before.
  - code: |
      choices = {}
      for pair in input("Choices: ").split():
          name, team = pair.split(":")
          choices[name] = team
      teams = {}
      for name, team in choices.items():
          group = teams.setdefault(team, [])
          group.append(name)
      for team in sorted(teams):
          names = teams[team]
          print(f"{team}:", " ".join(names))
    message: The teams are in order, but their players aren't. Each team's list needs sorting too.
hints:
  - Use two dictionaries. In the first, what should the key be, so that a new choice replaces an old one?
  - The first goes from a player to a team. Loop over it to build the second, from a team to a list of players.
  - '`sorted` works on a dictionary''s keys, and on each list. `" ".join` puts a list on one line.'
cases:
  - { stdin: 'Jo:red Cy:blue Al:red', expectedOutput: "blue: Cy\nred: Al Jo" }
  - { stdin: 'Jo:red Al:red Jo:gold', expectedOutput: "gold: Jo\nred: Al" }
  - { stdin: 'Vi:pink Bo:green Vi:green', expectedOutput: 'green: Bo Vi', isHidden: true }
  - { stdin: 'Mo:red Mo:red', expectedOutput: 'red: Mo', isHidden: true }
  - stdin: Zak:c Ed:a Li:b Di:c Ola:c
    expectedOutput: |
      a: Ed
      b: Li
      c: Di Ola Zak
    isHidden: true
