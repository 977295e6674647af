title: Boarding pass
kind: build
difficulty: hard
lessonId: f-strings
estMinutes: 15
task: |
  Print a neat boarding pass for a flight.

  Read a name, the city of departure, the city of arrival, a seat, and a bag's weight in kg, which can have decimals.

  For `mei wong`, `London`, `Madrid`, `14c` and `9`, print:

  ```text
  ====================
        Mei Wong
       LON to MAD
  --------------------
  Seat             14C
  Bag fee        22.50
  ====================
  ```

  - The pass is 20 characters wide. The name and the route are centred. If the spaces can't be shared equally, the extra one goes on the right.
  - In the name, only the first letter of each word is a capital.
  - The route uses the first three letters of each city. Those and the seat are in capitals.
  - The bag costs £2.50 a kg. Show two decimal places.
  - The seat and the fee end at the right edge.
solutionCode: |
  name = input("Name: ").title()
  origin = input("From: ")
  destination = input("To: ")
  seat = input("Seat: ").upper()
  weight = float(input("Bag kg: "))

  from_code = origin[:3].upper()
  to_code = destination[:3].upper()
  route = f"{from_code} to {to_code}"
  fee = weight * 2.5
  border = "=" * 20

  print(border)
  print(f"{name:^20}")
  print(f"{route:^20}")
  print("-" * 20)
  print(f"Seat{seat:>16}")
  print(f"Bag fee{fee:>13.2f}")
  print(border)
solutionNote: It reads, calculates and prints in three separate parts, and the format specs do all the counting of spaces.
wrongAnswers:
  - code: |
      name = input("Name: ").title()
      origin = input("From: ")
      destination = input("To: ")
      seat = input("Seat: ").upper()
      weight = float(input("Bag kg: "))

      from_code = origin[:3].upper()
      to_code = destination[:3].upper()
      route = f"{from_code} to {to_code}"
      fee = weight * 2.5
      border = "=" * 20

      print(border)
      print(f"{name:^20}")
      print(f"{route:^20}")
      print("-" * 20)
      print(f"Seat{seat:>16}")
      print(f"Bag fee{round(fee, 2):>13}")
      print(border)
    message: The fee has lost its last zero. A number doesn't remember how many decimal places to show, so the format spec has to say it.
  - code: |
      name = input("Name: ").title()
      origin = input("From: ")
      destination = input("To: ")
      seat = input("Seat: ").upper()
      weight = float(input("Bag kg: "))

      from_code = origin[:3].upper()
      to_code = destination[:3].upper()
      route = f"{from_code} to {to_code}"
      fee = weight * 2.5
      border = "=" * 20

      print(border)
      print(f"{name:^20}")
      print(f"{route:^20}")
      print("-" * 20)
      print(f"Seat             {seat}")
      print(f"Bag fee{fee:>13.2f}")
      print(border)
    message: A shorter seat doesn't reach the right edge. A fixed number of spaces suits only one length, but a width suits them all.
  - code: |
      name = input("Name: ").title()
      origin = input("From: ")
      destination = input("To: ")
      seat = input("Seat: ").upper()
      weight = float(input("Bag kg: "))

      from_code = origin[:3].upper()
      to_code = destination[:3].upper()
      route = f"{from_code} to {to_code}"
      fee = weight * 2.5
      border = "=" * 20

      print(border)
      print(f"{name:^20}")
      print(f"{route.upper():^20}")
      print("-" * 20)
      print(f"Seat{seat:>16}")
      print(f"Bag fee{fee:>13.2f}")
      print(border)
    message: The word `to` is in capitals too. Only the letters of the two cities should be.
hints:
  - Get the values right first, and then the layout. Which slice and which method turn `London` into `LON`?
  - '`{name:^20}` centres a value in a width of 20. Make the whole route one string, so that you can centre it too.'
  - '`Seat` uses 4 of the 20 characters, so its value goes on the right of the other 16. Count in the same way for the fee, and add `.2f`.'
cases:
  - stdin: "mei wong\nLondon\nMadrid\n14c\n9"
    expectedOutput: |
      ====================
            Mei Wong
           LON to MAD
      --------------------
      Seat             14C
      Bag fee        22.50
      ====================
  - stdin: "OMAR EL SAYED\ncairo\noslo\n7A\n3.5"
    expectedOutput: |
      ====================
         Omar El Sayed
           CAI to OSL
      --------------------
      Seat              7A
      Bag fee         8.75
      ====================
  - stdin: "Jo\nRio\nLIMA\n1f\n0"
    expectedOutput: |
      ====================
               Jo
           RIO to LIM
      --------------------
      Seat              1F
      Bag fee         0.00
      ====================
    isHidden: true
  - stdin: "alexandra richardson\nDelhi\nSydney\n52K\n40"
    expectedOutput: |
      ====================
      Alexandra Richardson
           DEL to SYD
      --------------------
      Seat             52K
      Bag fee       100.00
      ====================
    isHidden: true
