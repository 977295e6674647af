title: Too many captains
kind: debug
difficulty: easy
lessonId: tuples
estMinutes: 4
task: |
  Fix the team's app, which mistakes other people for the captain.

  The program reads a name, and prints `Captain`, `Player` or `Visitor`. Joanna is the only captain this year, but `Jo` and `Joan` get `Captain` too.

  Next year there may be more captains, so `captains` must be a tuple of names, like `players`.
starterCode: |
  captains = ("Joanna")
  players = ("Jo", "Malik", "Wei")
  name = input("Name: ")
  if name in captains:
      print("Captain")
  elif name in players:
      print("Player")
  else:
      print("Visitor")
solutionCode: |
  captains = ("Joanna",)
  players = ("Jo", "Malik", "Wei")
  name = input("Name: ")
  if name in captains:
      print("Captain")
  elif name in players:
      print("Player")
  else:
      print("Visitor")
solutionNote: The comma makes a tuple, so `in` compares whole names and no longer searches inside a string.
wrongAnswers:
  - code: |
      captains = ("Joanna")
      players = ("Jo", "Malik", "Wei")
      name = input("Name: ")
      if name in captains:
          print("Captain")
      elif name in players:
          print("Player")
      else:
          print("Visitor")
    message: Any part of the name Joanna counts as a captain. That's how `in` works on a string.
  - code: |
      captains = ("Joanna")
      players = ("Jo", "Malik", "Wei")
      name = input("Name: ")
      if name == captains:
          print("Captain")
      elif name in players:
          print("Player")
      else:
          print("Visitor")
    message: The answers are right, but `captains` is still a string. Parentheses alone don't make a tuple.
hints:
  - Print `type(captains)` and `type(players)`. Are they the same?
  - In a string, `in` finds any piece of the text. What does a tuple of one item need, apart from parentheses?
cases:
  - { stdin: Jo, expectedOutput: Player }
  - { stdin: Joanna, expectedOutput: Captain }
  - { stdin: Wei, testCode: captains, expectedValue: "('Joanna',)" }
  - { stdin: Joan, expectedOutput: Visitor, isHidden: true }
  - { stdin: Malik, expectedOutput: Player, isHidden: true }
