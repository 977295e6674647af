id: guess-the-weight-of-the-cake
title: Guess the weight of the cake
estMinutes: 3
task: |
  Print how far a guess is from the cake's weight.

  The cake in a guessing game weighs 2.4 kg. The program asks for a guess. Print how far the guess is from that weight, rounded to two decimal places. The answer is never negative, whether the guess is too high or too low.

  For `2.15`, print `Out by 0.25 kg`.
starterCode: |
  weight = 2.4
  guess = float(input("Your guess? "))
solutionCode: |
  weight = 2.4
  guess = float(input("Your guess? "))
  difference = abs(guess - weight)
  rounded = round(difference, 2)
  print("Out by", rounded, "kg")
solutionNote: '`abs` deals with high and low guesses alike, and the rounding happens once, at the end.'
wrongAnswers:
  - code: |
      weight = 2.4
      guess = float(input("Your guess? "))
      difference = abs(guess - weight)
      print("Out by", difference, "kg")
    message: The difference is right, but it has too many decimal places. Python prints every digit of a float that hasn't been rounded.
  - code: |
      weight = 2.4
      guess = float(input("Your guess? "))
      difference = weight - guess
      rounded = round(difference, 2)
      print("Out by", rounded, "kg")
    message: A guess that is too high gives a negative answer. You need the size of the difference, without its sign.
  - code: |
      weight = 2.4
      guess = float(input("Your guess? "))
      difference = abs(guess - weight)
      rounded = round(difference)
      print("Out by", rounded, "kg")
    message: The answer is rounded to a whole number. `round` keeps no decimal places unless you ask for them.
distractorLines:
  - difference = guess - weight
  - rounded = round(difference)
hints:
  - Subtract one weight from the other, and use `abs` to remove any minus sign.
  - '`round(difference, 2)` returns the rounded number. Give it a name, or put the call inside `print`.'
cases:
  - { stdin: "2.15\n", expectedOutput: Out by 0.25 kg }
  - { stdin: "3.11\n", expectedOutput: Out by 0.71 kg }
  - { stdin: "1.234\n", expectedOutput: Out by 1.17 kg }
  - { stdin: "2.41\n", expectedOutput: Out by 0.01 kg, isHidden: true }
  - { stdin: "12.678\n", expectedOutput: Out by 10.28 kg, isHidden: true }
