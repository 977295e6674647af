order: 4
topic: Games
examples:
  - id: guess-my-number
    title: Guess my number
    summary: A new secret every time. Can you find it in seven guesses?
    code: |
      import random

      RED = "\033[31m"
      BLUE = "\033[34m"
      RESET = "\033[0m"

      secret = random.randint(1, 100)
      print("I picked a number, 1 to 100.")

      while True:
          try:
              guess = int(input("Guess: "))
          except ValueError:
              print("Whole numbers only.")
              continue
          except EOFError:  # End input
              print("\nIt was", secret)
              break
          if guess > secret:
              print(f"{RED}Too high{RESET}")
          elif guess < secret:
              print(f"{BLUE}Too low{RESET}")
          else:
              print("You got it!")
              break
    outputPattern: 'I picked a number, 1 to 100\.\nGuess: ?\nIt was \d+'

  - id: fortune-teller
    title: Fortune teller
    summary: Play it yourself to ask your own question, then add some replies.
    code: |
      import random

      replies = [
          "Yesss, without a doubt.",
          "Not in a thousand years.",
          "Ask me after my nap.",
          "Only if you bring snacks.",
      ]

      input("Ask: ")
      print("The wise snake says...")
      print(random.choice(replies))
    stdin: |
      Will I be rich?
    outputPattern: 'Ask: Will I be rich\?\nThe wise snake says\.\.\.\n(Yesss|Not|Ask|Only).+'

  - id: rock-paper-scissors
    title: Rock, paper, scissors
    summary: Play it yourself and try to beat the phone in three rounds.
    code: |
      import random

      beats = {
          "rock": "scissors",
          "paper": "rock",
          "scissors": "paper",
      }

      for _ in range(3):
          move = input("You: ")
          move = move.strip().lower()
          reply = random.choice(list(beats))
          print("Phone:", reply)
          if move not in beats:
              print("That is not a move!")
          elif move == reply:
              print("A draw.")
          elif beats[move] == reply:
              print("You win!")
          else:
              print("The phone wins.")
          print()
    stdin: |
      rock
      paper
      rock
    outputPattern: '(You: \w+\nPhone: \w+\n(A draw\.|You win!|The phone wins\.)\n{1,2}){3}'

  - id: snail-race
    title: Snail race
    summary: Pick a favourite before you run it, then enter a snail of your own.
    code: |
      import random

      finish = 20
      snails = ["Turbo", "Flash", "Doris"]
      steps = dict.fromkeys(snails, 0)

      while max(steps.values()) < finish:
          steps[random.choice(snails)] += 1

      for name in snails:
          trail = "." * steps[name]
          print(f"{name:7}{trail}_@/")
      winner = max(steps, key=steps.get)
      print(winner, "wins!")
    outputPattern: (\w+ +\.{0,20}_@/\n){3}\w+ wins!

  - id: maze-maker
    title: Maze maker
    summary: Find a way from S to E, then add rows for a harder maze.
    code: |
      import random

      rows, columns = 7, 10
      wall = "+--" * (columns - 1)

      print(wall + "+ E+")
      print("|" + " " * len(wall) + "  |")
      for _ in range(rows - 1):
          roof, rooms = "+", "|"
          # Each room opens up or right.
          for _ in range(columns - 1):
              if random.random() < 0.5:
                  roof += "  +"
                  rooms += "  |"
              else:
                  roof += "--+"
                  rooms += "   "
          print(roof + "  +")
          print(rooms + "  |")
      print("+S " + wall + "+")
    outputPattern: (\+--){9}\+ E\+\n([-+| ]{31}\n){13}\+S (\+--){9}\+
