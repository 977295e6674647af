title: The expensive sale
kind: debug
difficulty: easy
lessonId: floats-and-rounding
estMinutes: 4
task: |
  Fix a sale that makes everything cost much more.

  The program reads a price, and then a discount as a percentage. With 25% off, you pay the other 75% of the price. It should print the new price, rounded to two decimal places.

  For `19.99` and `25`, it should print `Pay: 14.99`. At the moment, it prints `Pay: 1999`.
starterCode: |
  price = float(input("Price? "))
  percent = int(input("Percent off? "))
  cost = price * 100 - percent / 100
  print("Pay:", round(cost))
solutionCode: |
  price = float(input("Price? "))
  percent = int(input("Percent off? "))
  cost = price * (100 - percent) / 100
  print("Pay:", round(cost, 2))
solutionNote: The parentheses work out the percentage that you still pay before anything is multiplied.
wrongAnswers:
  - code: |
      price = float(input("Price? "))
      percent = int(input("Percent off? "))
      cost = price * 100 - percent / 100
      print("Pay:", round(cost))
    message: The price is about 100 times too big. Python multiplies and divides before it subtracts.
  - code: |
      price = float(input("Price? "))
      percent = int(input("Percent off? "))
      cost = price * (100 - percent) / 100
      print("Pay:", round(cost))
    message: The calculation is right now, but the result is a whole number. `round` keeps no decimal places unless you ask for them.
  - code: |
      price = float(input("Price? "))
      percent = int(input("Percent off? "))
      cost = price * 100 - percent / 100
      print("Pay:", round(cost, 2))
    message: The decimal places are there now, but the price is still multiplied by 100 before the discount is subtracted.
hints:
  - There are two bugs. First, in what order does Python do the three operations that give `cost`?
  - The subtraction has to happen first. Parentheses can change the order.
  - '`round` takes a second argument: the number of decimal places to keep.'
cases:
  - { stdin: "19.99\n25", expectedOutput: 'Pay: 14.99' }
  - { stdin: "8.5\n10", expectedOutput: 'Pay: 7.65' }
  - { stdin: "4.25\n0", expectedOutput: 'Pay: 4.25', isHidden: true }
  - { stdin: "249.49\n67", expectedOutput: 'Pay: 82.33', isHidden: true }
