title: The last match
kind: build
difficulty: hard
lessonId: nested-loops
estMinutes: 18
task: |
  Build a game for two players, who take matches from a pile.

  First read the size of the pile, which is at least 1. Then players 1 and 2 take turns, and player 1 starts. On each turn, read a whole number of matches to take.

  - A player may take 1, 2 or 3, but not more than the pile has. For any other number, print `Try again`, and ask the same player.
  - After a move that leaves some matches, print a line such as `2 left`.
  - Whoever takes the last match wins. Print only a line such as `Player 2 wins`, and stop.

  For a pile of `5`, and then `3`, `4` and `2`, print `2 left`, `Try again` and `Player 2 wins`.
solutionCode: |
  pile = int(input("Matches: "))
  player = 1
  while True:
      prompt = f"Player {player}: "
      limit = min(3, pile)
      taken = int(input(prompt))
      while taken < 1 or taken > limit:
          print("Try again")
          taken = int(input(prompt))
      pile -= taken
      if pile == 0:
          break
      print(pile, "left")
      player = 2 if player == 1 else 1
  print("Player", player, "wins")
solutionNote: The inner loop ends only with an allowed move, so the rest of the turn can trust `taken`.
wrongAnswers:
  - code: |
      pile = int(input("Matches: "))
      player = 1
      while True:
          prompt = f"Player {player}: "
          limit = min(3, pile)
          taken = int(input(prompt))
          while taken < 1 or taken > limit:
              print("Try again")
              taken = int(input(prompt))
          pile -= taken
          player = 2 if player == 1 else 1
          if pile == 0:
              break
          print(pile, "left")
      print("Player", player, "wins")
    message: The wrong player wins every game. Check whose turn it is at the moment when the pile becomes empty.
  - code: |
      pile = int(input("Matches: "))
      player = 1
      while True:
          prompt = f"Player {player}: "
          limit = min(3, pile)
          taken = int(input(prompt))
          while taken < 1 or taken > limit:
              print("Try again")
              taken = int(input(prompt))
          pile -= taken
          print(pile, "left")
          if pile == 0:
              break
          player = 2 if player == 1 else 1
      print("Player", player, "wins")
    message: You print `0 left` after the winning move. That move should print only the winner.
  - code: |
      pile = int(input("Matches: "))
      player = 1
      while True:
          prompt = f"Player {player}: "
          limit = 3
          taken = int(input(prompt))
          while taken < 1 or taken > limit:
              print("Try again")
              taken = int(input(prompt))
          pile -= taken
          if pile <= 0:
              break
          print(pile, "left")
          player = 2 if player == 1 else 1
      print("Player", player, "wins")
    message: A player can take more matches than the pile has. That move should be refused.
hints:
  - Start with a game that has one player and trusts every number. When should its loop end?
  - Keep the player's number in a variable. Change it at the end of a turn, after you've tested for a win.
  - Inside the turn, a second loop can keep asking while the number is below 1, above 3 or above the size of the pile.
cases:
  - { stdin: "5\n3\n4\n2", expectedOutput: "2 left\nTry again\nPlayer 2 wins" }
  - { stdin: "6\n2\n3\n1", expectedOutput: "4 left\n1 left\nPlayer 1 wins" }
  - { stdin: "2\n3\n2", expectedOutput: "Try again\nPlayer 1 wins", isHidden: true }
  - stdin: "7\n0\n4\n-1\n1\n1\n2\n3"
    expectedOutput: "Try again\nTry again\nTry again\n6 left\n5 left\n3 left\nPlayer 2 wins"
    isHidden: true
  - { stdin: "1\n1", expectedOutput: Player 1 wins, isHidden: true }
