id: find-a-day-out
title: Find a day out
estMinutes: 4
task: |
  Print every trip that you can afford.

  The dictionary `trips` holds the price of each trip, and the program reads your budget.

  For every trip that costs no more than the budget, print its name, a colon, a space and its price, as in `pool: 6`. Keep the dictionary's order.

  If you cannot afford any, print `Stay at home`. We also try other values of `trips`, with at least one trip.
starterCode: |
  trips = {
      "zoo": 24, "pool": 6, "castle": 15
  }
  budget = int(input("Budget: "))
solutionCode: |
  trips = {
      "zoo": 24, "pool": 6, "castle": 15
  }
  budget = int(input("Budget: "))
  for name, price in trips.items():
      if price <= budget:
          print(f"{name}: {price}")
  if budget < min(trips.values()):
      print("Stay at home")
solutionNote: The question about staying at home is asked once, outside the loop.
wrongAnswers:
  - code: |
      trips = {
          "zoo": 24, "pool": 6, "castle": 15
      }
      budget = int(input("Budget: "))
      for name, price in trips.items():
          if price <= budget:
              print(f"{name}: {price}")
          else:
              print("Stay at home")
    message: "`Stay at home` is printed for each trip that costs too much. You can't know that nothing fits the budget from one trip alone."
  - code: |
      trips = {
          "zoo": 24, "pool": 6, "castle": 15
      }
      budget = int(input("Budget: "))
      for name, price in trips.items():
          if price < budget:
              print(f"{name}: {price}")
      if budget < min(trips.values()):
          print("Stay at home")
    message: A trip that costs exactly your budget is left out. You can still afford it.
distractorLines:
  - 'for name, price in trips:'
  - 'if budget < min(trips):'
hints:
  - You need each name together with its price, so loop over `trips.items()`.
  - Decide about `Stay at home` once, outside the loop. Is the budget less than the smallest of the values?
cases:
  - stdin: '15'
    expectedOutput: |
      pool: 6
      castle: 15
  - stdin: '30'
    expectedOutput: |
      zoo: 24
      pool: 6
      castle: 15
  - stdin: '6'
    expectedOutput: 'pool: 6'
  - stdin: '5'
    expectedOutput: Stay at home
  - startingValues:
      trips: '{"park": 0, "show": 30, "farm": 4}'
    stdin: '4'
    expectedOutput: |
      park: 0
      farm: 4
    isHidden: true
  - startingValues:
      trips: '{"boat": 18}'
    stdin: '17'
    expectedOutput: Stay at home
    isHidden: true
