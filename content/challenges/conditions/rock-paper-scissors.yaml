title: Rock, paper, scissors
kind: write
difficulty: medium
lessonId: elif-and-nesting
estMinutes: 7
task: |
  Decide who wins a round of rock, paper, scissors.

  Rock beats scissors, scissors beat paper, and paper beats rock.

  Read player 1's choice, and then player 2's. Each is `rock`, `paper` or `scissors`, in small letters. Print `Player 1` or `Player 2` to name the winner, or `Draw` if they chose the same.

  For `rock` and `paper`, print `Player 2`.
solutionCode: |
  first = input("Player 1: ")
  second = input("Player 2: ")
  if first == "rock":
      first_beats = "scissors"
  elif first == "paper":
      first_beats = "rock"
  else:
      first_beats = "paper"

  if second == first:
      print("Draw")
  elif second == first_beats:
      print("Player 1")
  else:
      print("Player 2")
solutionNote: It first works out what player 1's choice beats, so the nine possible rounds need only three results.
wrongAnswers:
  - code: |
      first = input("Player 1: ")
      second = input("Player 2: ")
      if first == "rock":
          first_beats = "scissors"
      elif first == "paper":
          first_beats = "rock"
      else:
          first_beats = "paper"

      if second == first_beats:
          print("Player 1")
      else:
          print("Player 2")
    message: Player 2 wins when both choose the same. A round that player 1 doesn't win can also be a draw.
  - code: |
      first = input("Player 1: ")
      second = input("Player 2: ")
      if first == second:
          print("Draw")
      elif first < second:
          print("Player 1")
      else:
          print("Player 2")
    message: In your game, paper beats scissors. The three choices make a circle, so each one beats exactly one other.
hints:
  - There are nine possible rounds. Which three can you deal with in a single comparison?
  - Player 1 has only three ways to win. For each choice, which choice does it beat?
  - If it isn't a draw and player 1 hasn't won, you need no more tests.
cases:
  - { stdin: "rock\npaper", expectedOutput: Player 2 }
  - { stdin: "rock\nscissors", expectedOutput: Player 1 }
  - { stdin: "paper\npaper", expectedOutput: Draw }
  - { stdin: "paper\nrock", expectedOutput: Player 1, isHidden: true }
  - { stdin: "scissors\npaper", expectedOutput: Player 1, isHidden: true }
  - { stdin: "paper\nscissors", expectedOutput: Player 2, isHidden: true }
  - { stdin: "scissors\nrock", expectedOutput: Player 2, isHidden: true }
  - { stdin: "rock\nrock", expectedOutput: Draw, isHidden: true }
  - { stdin: "scissors\nscissors", expectedOutput: Draw, isHidden: true }
