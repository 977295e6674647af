title: Undo the last move
kind: build
difficulty: hard
lessonId: aliases-and-copies
estMinutes: 18
task: |
  Build a playlist that can undo its changes.

  The playlist starts as an empty list. Keep reading commands, one at a time:

  - `add`: read a song's name, and put it at the end.
  - `play`: take out the first song, and print a line such as `Playing Sky`. If there are no songs, print `Empty`.
  - `undo`: take back the latest change that hasn't been undone. If there's none, print `No undo`.
  - `end`: print the list, and stop.

  There are no other commands. A `play` that prints `Empty` isn't a change.

  For `add`, `Sky`, `play`, `undo` and `end`, print `Playing Sky` and `['Sky']`.
solutionCode: |
  songs = []
  history = []
  while True:
      command = input("Command: ")
      if command == "add":
          history.append(songs.copy())
          songs.append(input("Song: "))
      elif command == "play" and songs:
          history.append(songs.copy())
          print("Playing", songs.pop(0))
      elif command == "play":
          print("Empty")
      elif command == "undo":
          if history:
              songs = history.pop()
          else:
              print("No undo")
      elif command == "end":
          break
  print(songs)
solutionNote: A copy is saved before every change, so `undo` never needs to know what kind of change it was.
wrongAnswers:
  - code: |
      songs = []
      history = []
      while True:
          command = input("Command: ")
          if command == "add":
              history.append(songs)
              songs.append(input("Song: "))
          elif command == "play" and songs:
              history.append(songs)
              print("Playing", songs.pop(0))
          elif command == "play":
              print("Empty")
          elif command == "undo":
              if history:
                  songs = history.pop()
              else:
                  print("No undo")
          elif command == "end":
              break
      print(songs)
    message: Your `undo` changes nothing. If you saved the list without copying it, the saved list changed along with the playlist.
  - code: |
      songs = []
      history = []
      while True:
          command = input("Command: ")
          if command == "add":
              history = [songs.copy()]
              songs.append(input("Song: "))
          elif command == "play" and songs:
              history = [songs.copy()]
              print("Playing", songs.pop(0))
          elif command == "play":
              print("Empty")
          elif command == "undo":
              if history:
                  songs = history.pop()
              else:
                  print("No undo")
          elif command == "end":
              break
      print(songs)
    message: You can undo only one change. A second `undo` should take back the change before that one.
  - code: |
      songs = []
      history = []
      while True:
          command = input("Command: ")
          if command == "add":
              history.append(songs.copy())
              songs.append(input("Song: "))
          elif command == "play" and songs:
              history.append(songs.copy())
              print("Playing", songs.pop())
          elif command == "play":
              print("Empty")
          elif command == "undo":
              if history:
                  songs = history.pop()
              else:
                  print("No undo")
          elif command == "end":
              break
      print(songs)
    message: You play the last song in the list, but the first one should play.
hints:
  - Make `add`, `play` and `end` work first. What would you have to remember to go back one step, and then another?
  - Keep a second list that holds the earlier versions of the playlist. Add to it just before each change.
  - Each saved version must be a copy. For `undo`, `pop` the newest version, and make it the playlist.
cases:
  - { stdin: "add\nSky\nplay\nundo\nend", expectedOutput: "Playing Sky\n['Sky']" }
  - { stdin: "play\nundo\nend", expectedOutput: "Empty\nNo undo\n[]" }
  - { stdin: "add\nSky\nadd\nFire\nadd\nRain\nundo\nundo\nend", expectedOutput: "['Sky']" }
  - stdin: "add\nSun\nadd\nRain\nplay\nundo\nadd\nSun\nundo\nend"
    expectedOutput: "Playing Sun\n['Sun', 'Rain']"
    isHidden: true
  - stdin: "add\nSea\nplay\nplay\nundo\nundo\nundo\nadd\nGold\nend"
    expectedOutput: "Playing Sea\nEmpty\nNo undo\n['Gold']"
    isHidden: true
  - stdin: "add\nSky\nadd\nFire\nplay\nplay\nundo\nundo\nend"
    expectedOutput: "Playing Sky\nPlaying Fire\n['Sky', 'Fire']"
    isHidden: true
