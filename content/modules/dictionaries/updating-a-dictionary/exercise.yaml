id: hand-over-the-points
title: Give away the points
estMinutes: 4
task: |
  A player is leaving a board game and giving all their points to someone else. The program reads the name of the player who is leaving, then the name of the receiver.

  Update `points`. Remove the leaving player's pair, and add their points to whatever the receiver has. The receiver may be a new player who is not in the dictionary yet.

  You do not need to print anything.
starterCode: |
  points = {"Ali": 8, "Bo": 5, "Cy": 2}
  leaver = input("Leaver: ")
  receiver = input("Receiver: ")
solutionCode: |
  points = {"Ali": 8, "Bo": 5, "Cy": 2}
  leaver = input("Leaver: ")
  receiver = input("Receiver: ")
  amount = points.pop(leaver)
  current = points.get(receiver, 0)
  points[receiver] = current + amount
wrongAnswerCode: |
  points = {"Ali": 8, "Bo": 5, "Cy": 2}
  leaver = input("Leaver: ")
  receiver = input("Receiver: ")
  points[receiver] += points.pop(leaver)
distractorLines:
  - current = points[receiver]
  - amount = points.get(leaver)
hints:
  - The method `pop` removes a pair and gives you its value.
  - Read the receiver's points with `get` and a default of 0, then assign the sum to `points[receiver]`.
cases:
  - stdin: "Ali\nBo"
    testCode: points
    expectedValue: "{'Bo': 13, 'Cy': 2}"
  - stdin: "Bo\nDee"
    testCode: points
    expectedValue: "{'Ali': 8, 'Cy': 2, 'Dee': 5}"
  - stdin: "Cy\nAli"
    testCode: points
    expectedValue: "{'Ali': 10, 'Bo': 5}"
