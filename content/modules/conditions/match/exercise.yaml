id: choose-the-right-bin
title: Choose the right bin
estMinutes: 4
task: |
  Print which bin an item belongs in.

  The program reads the name of something to throw away, in small letters. Finish the `match` so that it prints which bin to use.

  For `paper` or `card`, print `Blue bin`. For `bottle`, `jar` or `tin`, print `Green bin`. For `peel`, print `Compost`. For anything else, print `Black bin`.
starterCode: |
  item = input("Item: ")
  match item:
      case "paper":
          print("Blue bin")
solutionCode: |
  item = input("Item: ")
  match item:
      case "paper" | "card":
          print("Blue bin")
      case "bottle" | "jar" | "tin":
          print("Green bin")
      case "peel":
          print("Compost")
      case _:
          print("Black bin")
solutionNote: There's one case for each bin, and the last one catches everything else.
wrongAnswers:
  - code: |
      item = input("Item: ")
      match item:
          case "paper" | "card":
              print("Blue bin")
          case "bottle" | "jar" | "tin":
              print("Green bin")
          case "peel":
              print("Compost")
          case "_":
              print("Black bin")
    message: Nothing is printed for an item that isn't on the list. None of your cases matches everything else, and a pattern in quotation marks matches only that exact text.
  - code: |
      item = input("Item: ")
      match item:
          case "paper" | "card":
              print("Blue bin")
          case "bottle" | "jar" | "tin":
              print("Green bin")
          case "peel":
              print("Compost")
      print("Black bin")
    message: '`Black bin` is printed for every item. A line after the `match` always runs, whichever case was chosen.'
distractorLines:
  - '    case "paper" or "card":'
hints:
  - One case can accept several values, with `|` between them.
  - End with `case _:` for everything else. The underscore has no quotation marks.
cases:
  - { stdin: "card\n", expectedOutput: Blue bin }
  - { stdin: "paper\n", expectedOutput: Blue bin }
  - { stdin: "bottle\n", expectedOutput: Green bin }
  - { stdin: "jar\n", expectedOutput: Green bin, isHidden: true }
  - { stdin: "tin\n", expectedOutput: Green bin, isHidden: true }
  - { stdin: "peel\n", expectedOutput: Compost, isHidden: true }
  - { stdin: "sandpaper\n", expectedOutput: Black bin, isHidden: true }
  - { stdin: "car\n", expectedOutput: Black bin, isHidden: true }
  - { description: Uses `match`, requiresAnyOf: [match] }
