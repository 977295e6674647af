title: Deal the cards
kind: write
difficulty: medium
lessonId: sort-split-and-join
estMinutes: 8
task: |
  Deal cards round a table, one at a time.

  Read a line of cards, separated by spaces, and then the number of players. There's at least one card for each player.

  The first card goes to player 1, the next to player 2, and so on. After the last player, start again with player 1, until no cards are left.

  Print a line for each player, with their cards in the order that they got them. For `A 7 K 2 9` and `2`, print:

  ```text
  1: A K 9
  2: 7 2
  ```
solutionCode: |
  cards = input("Cards: ").split()
  player_count = int(input("Players: "))
  for index in range(player_count):
      hand = cards[index::player_count]
      text = " ".join(hand)
      print(f"{index + 1}: {text}")
solutionNote: A player's cards are evenly spaced in the list, so one slice with a step collects them all.
wrongAnswers:
  - code: |
      cards = input("Cards: ").split()
      player_count = int(input("Players: "))
      for index in range(player_count):
          hand = cards[index::player_count]
          text = " ".join(hand)
          print(f"{index}: {text}")
    message: The cards are right, but your players are numbered from 0.
  - code: |
      cards = input("Cards: ").split()
      player_count = int(input("Players: "))
      for index in range(player_count):
          hand = cards
          text = " ".join(hand)
          print(f"{index + 1}: {text}")
    message: Every player gets all the cards. If you made the hands with `[[]] * n`, they're all one list.
hints:
  - With three players, which indexes do player 1's cards have? And player 2's?
  - Each player's cards start at a different index, and the gap between them is the number of players. A slice or a range can have a step.
cases:
  - { stdin: "A 7 K 2 9\n2", expectedOutput: "1: A K 9\n2: 7 2" }
  - { stdin: "Q 10 3\n3", expectedOutput: "1: Q\n2: 10\n3: 3" }
  - { stdin: "J 4 8\n1", expectedOutput: '1: J 4 8', isHidden: true }
  - { stdin: "5 5 K 10 A 5 2 J\n3", expectedOutput: "1: 5 10 2\n2: 5 A J\n3: K 5", isHidden: true }
