id: hand-over-the-points
title: Give away the points
estMinutes: 4
task: |
  Move all of one player's points to another player.

  A player is leaving a board game and giving all their points to someone else. The program reads the name of the player who is leaving, then the name of the receiver.

  Update `points`. Remove the leaving player's pair, and add their points to whatever the receiver has. The receiver may be a new player who is not in the dictionary yet.

  You do not need to print anything. We also try other values of `points`.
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
solutionNote: '`get` with a default of 0 treats new and old players in the same way.'
wrongAnswers:
  - code: |
      points = {"Ali": 8, "Bo": 5, "Cy": 2}
      leaver = input("Leaver: ")
      receiver = input("Receiver: ")
      points[receiver] += points.pop(leaver)
    message: This fails when the receiver is a new player. Adding to a value means reading it first, and their key isn't there yet.
  - code: |
      points = {"Ali": 8, "Bo": 5, "Cy": 2}
      leaver = input("Leaver: ")
      receiver = input("Receiver: ")
      amount = points.pop(leaver)
      points[receiver] = amount
    message: The receiver loses the points that they already had. Assigning to a key replaces its old value.
  - code: |
      points = {"Ali": 8, "Bo": 5, "Cy": 2}
      leaver = input("Leaver: ")
      receiver = input("Receiver: ")
      amount = points[leaver]
      current = points.get(receiver, 0)
      points[receiver] = current + amount
    message: The leaving player is still in the dictionary. Reading a value doesn't remove its pair.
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
  - startingValues:
      points: '{"Mo": 0, "Vi": 7, "Ed": 3}'
    stdin: "Vi\nMo"
    testCode: points
    expectedValue: '{"Mo": 7, "Ed": 3}'
    isHidden: true
  - startingValues: { points: '{"Mo": 0, "Vi": 7, "Ed": 3}' }
    stdin: "Ed\nVi"
    testCode: points
    expectedValue: "{'Mo': 0, 'Vi': 10}"
    isHidden: true
