id: total-a-diners-bill
title: Total a diner's bill
estMinutes: 4
task: |
  Print the total cost of one diner's dishes.

  The dictionary `orders` holds a list of records for each diner. In each record, `"dish"` is a number on the menu and `"cost"` is the price.

  The program reads the name of one of the diners. Print the total cost of their dishes, as a number on its own. A diner who has ordered nothing owes `0`. We also try other values of `orders`.
starterCode: |
  orders = {
      "Jo": [{"dish": 4, "cost": 8},
             {"dish": 17, "cost": 3}],
      "Al": [{"dish": 12, "cost": 9}],
      "Vi": [],
  }
  diner = input("Diner: ")
solutionCode: |
  orders = {
      "Jo": [{"dish": 4, "cost": 8},
             {"dish": 17, "cost": 3}],
      "Al": [{"dish": 12, "cost": 9}],
      "Vi": [],
  }
  diner = input("Diner: ")
  total = 0
  for item in orders[diner]:
      total += item["cost"]
  print(total)
solutionNote: The total starts at 0, so a diner with no dishes needs no special code.
wrongAnswers:
  - code: |
      orders = {
          "Jo": [{"dish": 4, "cost": 8},
                 {"dish": 17, "cost": 3}],
          "Al": [{"dish": 12, "cost": 9}],
          "Vi": [],
      }
      diner = input("Diner: ")
      print(orders[diner][0]["cost"])
    message: Only the first dish is counted. A diner's list can hold several records, or none at all.
  - code: |
      orders = {
          "Jo": [{"dish": 4, "cost": 8},
                 {"dish": 17, "cost": 3}],
          "Al": [{"dish": 12, "cost": 9}],
          "Vi": [],
      }
      diner = input("Diner: ")
      total = 0
      for item in orders[diner]:
          total = item["cost"]
      print(total)
    message: Only the last dish is counted. Each cost should be added to the total, not replace it.
  - code: |
      orders = {
          "Jo": [{"dish": 4, "cost": 8},
                 {"dish": 17, "cost": 3}],
          "Al": [{"dish": 12, "cost": 9}],
          "Vi": [],
      }
      diner = input("Diner: ")
      total = 0
      for item in orders[diner]:
          total += item["dish"]
      print(total)
    message: You're adding up the numbers on the menu. The price is under a different key.
distractorLines:
  - 'for item in orders:'
  - '    total += item[1]'
hints:
  - Take one step at a time. `orders[diner]` is a list, and each of its items is a dictionary.
  - Start a total at 0, loop over `orders[diner]`, and add each item's `"cost"`.
cases:
  - { stdin: Jo, expectedOutput: '11' }
  - { stdin: Al, expectedOutput: '9' }
  - { stdin: Vi, expectedOutput: '0' }
  - startingValues:
      orders: '{"Jo": [{"dish": 2, "cost": 5}, {"dish": 2, "cost": 5}, {"dish": 9, "cost": 4}]}'
    stdin: Jo
    expectedOutput: '14'
    isHidden: true
