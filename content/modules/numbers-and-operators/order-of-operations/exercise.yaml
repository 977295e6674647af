id: convert-the-oven-temperature
title: Convert the oven temperature
estMinutes: 3
task: |
  Convert a temperature from Fahrenheit to Celsius.

  An American recipe gives its temperatures in Fahrenheit. To get Celsius, subtract 32, then multiply the result by 5, then divide by 9. Try to write that as one expression, with the steps in that order.

  Print the answer as a float, without rounding it. For `356`, print `Celsius: 180.0`.
starterCode: |
  fahrenheit = int(input("Degrees F? "))
solutionCode: |
  fahrenheit = int(input("Degrees F? "))
  celsius = (fahrenheit - 32) * 5 / 9
  print("Celsius:", celsius)
solutionNote: One pair of parentheses makes the subtraction happen first, and the rest runs from left to right.
wrongAnswers:
  - code: |
      fahrenheit = int(input("Degrees F? "))
      celsius = fahrenheit - 32 * 5 / 9
      print("Celsius:", celsius)
    message: Only the 32 was multiplied and divided. Python does `*` and `/` before `-`, unless you tell it otherwise.
  - code: |
      fahrenheit = int(input("Degrees F? "))
      celsius = (fahrenheit - 32) * 5 // 9
      print("Celsius:", celsius)
    message: The answer came out as an integer, but the task asks for a float. Only one kind of division always gives a float.
distractorLines:
  - celsius = fahrenheit - 32 * 5 / 9
  - celsius = (fahrenheit - 32 * 5) / 9
hints:
  - Without parentheses, Python multiplies and divides before it subtracts.
  - Put `fahrenheit - 32` in parentheses, and follow it with `* 5 / 9`.
cases:
  - { stdin: "356\n", expectedOutput: 'Celsius: 180.0' }
  - { stdin: "212\n", expectedOutput: 'Celsius: 100.0' }
  - { stdin: "32\n", expectedOutput: 'Celsius: 0.0' }
  - { stdin: "455\n", expectedOutput: 'Celsius: 235.0', isHidden: true }
  - { stdin: "14\n", expectedOutput: 'Celsius: -10.0', isHidden: true }
  - { stdin: "450\n", expectedOutput: 'Celsius: 232.22222222222223', isHidden: true }
