title: The locked tower
kind: build
difficulty: hard
lessonId: nested-data
estMinutes: 20
task: |
  Build a text adventure in which you find a key and open a tower.

  You start in the `hall`. The `shed` is north of the hall, and the `yard` is east of the hall. The `tower` is east of the yard. You can walk back the way that you came, and there are no other paths.

  Keep reading commands. Print nothing before the first.

  - `n`, `s`, `e` or `w`: move that way, and print the new room's name. If there's no path, or the command is unknown, print `No way`.
  - `take`: print `Got key` if you're in the shed and the key is still there. Otherwise print `Nothing`.
  - `quit`: stop, and print nothing.

  If you try to enter the tower without the key, print `Locked` and stay in the yard. With the key, print only `You win`, and stop.

  For `e`, `e` and `quit`, print `yard` and `Locked`.
solutionCode: |
  rooms = {
      "hall": {"n": "shed", "e": "yard"},
      "shed": {"s": "hall"},
      "yard": {"w": "hall", "e": "tower"},
  }
  room = "hall"
  has_key = False
  while True:
      command = input("> ")
      exits = rooms[room]
      if command == "quit":
          break
      if command == "take":
          if has_key or room != "shed":
              print("Nothing")
          else:
              has_key = True
              print("Got key")
      elif command not in exits:
          print("No way")
      elif exits[command] != "tower":
          room = exits[command]
          print(room)
      elif has_key:
          print("You win")
          break
      else:
          print("Locked")
solutionNote: The map is data, so you can add more rooms without changing the loop.
wrongAnswers:
  - code: |
      rooms = {
          "hall": {"n": "shed", "e": "yard"},
          "shed": {"s": "hall"},
          "yard": {"w": "hall", "e": "tower"},
      }
      room = "hall"
      has_key = False
      while True:
          command = input("> ")
          exits = rooms[room]
          if command == "quit":
              break
          if command == "take":
              if room != "shed":
                  print("Nothing")
              else:
                  has_key = True
                  print("Got key")
          elif command not in exits:
              print("No way")
          elif exits[command] != "tower":
              room = exits[command]
              print(room)
          elif has_key:
              print("You win")
              break
          else:
              print("Locked")
    message: The key can be taken twice. After the first time, the shed is empty.
  - code: |
      rooms = {
          "hall": {"n": "shed", "e": "yard"},
          "shed": {"s": "hall"},
          "yard": {"w": "hall", "e": "tower"},
      }
      room = "hall"
      has_key = False
      visited = set()
      while True:
          command = input("> ")
          exits = rooms[room]
          if command == "quit":
              break
          if command == "take":
              if has_key or room != "shed":
                  print("Nothing")
              else:
                  has_key = True
                  print("Got key")
          elif command not in exits:
              print("No way")
          elif exits[command] != "tower":
              room = exits[command]
              visited.add(room)
              print(room)
          elif "shed" in visited:
              print("You win")
              break
          else:
              print("Locked")
    message: The tower opens for a player who only visited the shed. The key stays there until the command `take`.
hints:
  - Start with only walking and `quit`. What does the game need to remember between two commands?
  - 'Give each room a dictionary of its exits, such as `"shed": {"s": "hall"}`. Then `rooms[room][command]` is where a move leads.'
  - Keep a boolean for the key. Check whether a move leads to the tower before you change the current room.
cases:
  - { stdin: "e\ne\nquit", expectedOutput: "yard\nLocked" }
  - { stdin: "n\ntake\ns\ne\ne", expectedOutput: "shed\nGot key\nhall\nyard\nYou win" }
  - stdin: "take\nn\ntake\ntake\ne\nquit"
    expectedOutput: |
      Nothing
      shed
      Got key
      Nothing
      No way
    isHidden: true
  - stdin: "n\ns\ne\ne\ntake\nw\nquit"
    expectedOutput: |
      shed
      hall
      yard
      Locked
      Nothing
      hall
    isHidden: true
  - stdin: "s\nw\njump\ne\nn\nquit"
    expectedOutput: |
      No way
      No way
      No way
      yard
      No way
    isHidden: true
  - stdin: "n\ntake\ntake\ns\ne\ne"
    expectedOutput: "shed\nGot key\nNothing\nhall\nyard\nYou win"
    isHidden: true
  - stdin: "e\ns\nw\nn\nn\nw\nquit"
    expectedOutput: "yard\nNo way\nhall\nshed\nNo way\nNo way"
    isHidden: true
