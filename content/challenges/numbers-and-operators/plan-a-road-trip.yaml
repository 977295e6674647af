title: Plan a road trip
kind: build
difficulty: hard
lessonId: floats-and-rounding
estMinutes: 15
task: |
  Work out a road trip's time, its fuel and each person's cost.

  Read the distance in km, the speed in km an hour, the price of a litre of fuel, and the number of people. Only the price can have decimals.

  - Round the driving time to the nearest minute. Then add a 15-minute break for every full 120 minutes of it.
  - The car uses 6 litres for every 100 km, and everyone pays an equal share.
  - Round the litres to one decimal place and the money to two, but only when you print them.

  For `260`, `80`, `1.53` and `4`, print:

  ```text
  Breaks: 1
  Time: 3 h 30 min
  Litres: 15.6
  Cost: 23.87
  Each: 5.97
  ```
solutionCode: |
  distance = int(input("Distance? "))
  speed = int(input("Speed? "))
  price = float(input("Price? "))
  people = int(input("People? "))

  driving = round(distance / speed * 60)
  breaks = driving // 120
  total = driving + breaks * 15
  hours = total // 60
  minutes = total % 60
  print("Breaks:", breaks)
  print("Time:", hours, "h", end=" ")
  print(minutes, "min")

  litres = distance * 6 / 100
  cost = litres * price
  share = cost / people
  print("Litres:", round(litres, 1))
  print("Cost:", round(cost, 2))
  print("Each:", round(share, 2))
solutionNote: The time stays in minutes until the breaks are added, and the money is calculated from numbers that have not been rounded.
wrongAnswers:
  - code: |
      distance = int(input("Distance? "))
      speed = int(input("Speed? "))
      price = float(input("Price? "))
      people = int(input("People? "))

      driving = round(distance / speed * 60)
      breaks = driving // 120
      total = driving
      hours = total // 60
      minutes = total % 60
      print("Breaks:", breaks)
      print("Time:", hours, "h", end=" ")
      print(minutes, "min")

      litres = distance * 6 / 100
      cost = litres * price
      share = cost / people
      print("Litres:", round(litres, 1))
      print("Cost:", round(cost, 2))
      print("Each:", round(share, 2))
    message: You count the breaks, but the time doesn't include them.
  - code: |
      distance = int(input("Distance? "))
      speed = int(input("Speed? "))
      price = float(input("Price? "))
      people = int(input("People? "))

      driving = round(distance / speed * 60)
      breaks = driving // 120
      total = driving + breaks * 15
      hours = total // 60
      minutes = total % 60
      print("Breaks:", breaks)
      print("Time:", hours, "h", end=" ")
      print(minutes, "min")

      litres = round(distance * 6 / 100, 1)
      cost = litres * price
      share = cost / people
      print("Litres:", round(litres, 1))
      print("Cost:", round(cost, 2))
      print("Each:", round(share, 2))
    message: The cost is sometimes a little wrong, because it was calculated from the rounded litres. Round them only for printing.
  - code: |
      distance = int(input("Distance? "))
      speed = int(input("Speed? "))
      price = float(input("Price? "))
      people = int(input("People? "))

      driving = int(distance / speed * 60)
      breaks = driving // 120
      total = driving + breaks * 15
      hours = total // 60
      minutes = total % 60
      print("Breaks:", breaks)
      print("Time:", hours, "h", end=" ")
      print(minutes, "min")

      litres = distance * 6 / 100
      cost = litres * price
      share = cost / people
      print("Litres:", round(litres, 1))
      print("Cost:", round(cost, 2))
      print("Each:", round(share, 2))
    message: The time is sometimes a minute short. Cutting off the decimal part always goes down, even when the next minute is nearer.
hints:
  - Build it one line of output at a time. The distance divided by the speed gives hours, so how do you get minutes?
  - '`//` counts the full groups of 120 minutes. Add the breaks first, and then split the total with `// 60` and `% 60`.'
  - Keep the litres, the cost and the share in variables, and call `round` only inside each `print`.
cases:
  - stdin: "260\n80\n1.53\n4"
    expectedOutput: |
      Breaks: 1
      Time: 3 h 30 min
      Litres: 15.6
      Cost: 23.87
      Each: 5.97
  - stdin: "37\n70\n1.67\n2"
    expectedOutput: |
      Breaks: 0
      Time: 0 h 32 min
      Litres: 2.2
      Cost: 3.71
      Each: 1.85
  - stdin: "119\n60\n1.5\n1"
    expectedOutput: |
      Breaks: 0
      Time: 1 h 59 min
      Litres: 7.1
      Cost: 10.71
      Each: 10.71
    isHidden: true
  - stdin: "180\n90\n1.41\n2"
    expectedOutput: |
      Breaks: 1
      Time: 2 h 15 min
      Litres: 10.8
      Cost: 15.23
      Each: 7.61
    isHidden: true
  - stdin: "749\n125\n1.61\n3"
    expectedOutput: |
      Breaks: 3
      Time: 6 h 45 min
      Litres: 44.9
      Cost: 72.35
      Each: 24.12
    isHidden: true
  - stdin: "808\n101\n1.79\n5"
    expectedOutput: |
      Breaks: 4
      Time: 9 h 0 min
      Litres: 48.5
      Cost: 86.78
      Each: 17.36
    isHidden: true
