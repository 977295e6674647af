id: print-a-receipt-line
title: Print a receipt line
estMinutes: 4
task: |
  Print one line of a receipt in two neat columns.

  The program reads an item, its price and a quantity. Print one line of a receipt in two columns, with nothing extra between them.

  First comes the item, on the **left** of a width of **10**. Then comes the total cost, on the **right** of a width of **8**, with two decimal places and no pound sign.

  For `Scone`, `2.5` and `3`, the line is `Scone`, nine spaces and `7.50`.
starterCode: |
  item = input("Item: ")
  price = float(input("Price: "))
  quantity = int(input("Quantity: "))
  print(item, price)
solutionCode: |
  item = input("Item: ")
  price = float(input("Price: "))
  quantity = int(input("Quantity: "))
  total = price * quantity
  print(f"{item:<10}{total:>8.2f}")
solutionNote: One f-string sets the widths and the decimal places, so you never count spaces.
wrongAnswers:
  - code: |
      item = input("Item: ")
      price = float(input("Price: "))
      quantity = int(input("Quantity: "))
      total = round(price * quantity, 2)
      print(f"{item:<10}{total:>8}")
    message: The total has lost its last zero. A rounded number doesn't remember how many decimal places to show, so the format has to say it.
  - code: |
      item = input("Item: ")
      price = float(input("Price: "))
      quantity = int(input("Quantity: "))
      total = price * quantity
      print(f"{item:<10} {total:>8.2f}")
    message: The line is one character too long. The two widths already make all the spaces that it needs.
  - code: |
      item = input("Item: ")
      price = float(input("Price: "))
      quantity = int(input("Quantity: "))
      total = price
      print(f"{item:<10}{total:>8.2f}")
    message: The line shows the price of one item. The receipt needs the cost of them all.
distractorLines:
  - print("{item:<10}{total:>8.2f}")
  - print(f"{item:>10}{total:<8.2f}")
hints:
  - Multiply the price by the quantity. Then write one f-string with two gaps and no space between them.
  - The item's format spec is `<10`. The total's has an alignment, then a width, then `.2f`.
cases:
  - { stdin: "Scone\n2.5\n3\n", expectedOutput: "Scone         7.50" }
  - { stdin: "Fish pie\n12\n10\n", expectedOutput: "Fish pie    120.00" }
  - { stdin: "Tea\n1.1\n3\n", expectedOutput: "Tea           3.30" }
  - { stdin: "Party cake\n45.5\n30\n", expectedOutput: Party cake 1365.00, isHidden: true }
  - { stdin: "Pizza oven\n5250\n2\n", expectedOutput: 'Pizza oven10500.00', isHidden: true }
