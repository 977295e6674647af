id: book-the-campsite
title: Book the campsite
estMinutes: 3
task: |
  Use variables to work out the cost of a camping trip.

  A campsite charges £14 a night, and you are staying for 5 nights. The variable `price` is ready.

  Create a variable `nights` for the number of nights, and a variable `total` for the price multiplied by the nights. Then use `total` to print `Total: 70`. The program should still work if either number is changed.
starterCode: |
  price = 14
solutionCode: |
  price = 14
  nights = 5
  total = price * nights
  print("Total:", total)
solutionNote: Each number is written once, so a new price or a longer stay needs only one change.
wrongAnswers:
  - code: |
      price = 14
      nights = 5
      total = price * nights
      print("Total:", "total")
    message: You printed the word `total`, not the number that it refers to. Python never looks up a name that is inside quotation marks.
  - code: |
      price = 14
      nights = 5
      total = 70
      print("Total:", total)
    message: The total stays at 70 when the price or the nights change. Let Python work it out from your variables.
distractorLines:
  - price * nights = total
  - print("Total:", "total")
hints:
  - The new name goes on the left of `=`. Assign `nights` before the line that uses it.
  - Write `total = price * nights`. Then give `print` two arguments, the string `"Total:"` and the name `total`.
cases:
  - expectedOutput: |
      Total: 70
  - { testCode: nights, expectedValue: '5' }
  - { testCode: total, expectedValue: '70' }
  - { startingValues: { price: '20', nights: '3' }, expectedOutput: 'Total: 60' }
  - { startingValues: { price: '9', nights: '14' }, expectedOutput: 'Total: 126', isHidden: true }
