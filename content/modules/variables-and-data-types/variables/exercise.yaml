id: book-the-campsite
title: Book the campsite
estMinutes: 3
task: |
  A campsite charges £14 a night, and you are staying for 5 nights. The variable `price` is ready.

  Create a variable `nights` for the number of nights, and a variable `total` for the price multiplied by the nights. Then use `total` to print `Total: 70`.
starterCode: |
  price = 14
solutionCode: |
  price = 14
  nights = 5
  total = price * nights
  print("Total:", total)
wrongAnswerCode: |
  price = 14
  nights = 5
  total = price * nights
  print("Total:", "total")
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
