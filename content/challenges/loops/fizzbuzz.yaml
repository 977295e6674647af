title: FizzBuzz
kind: write
difficulty: easy
isClassic: true
lessonId: for-and-range
estMinutes: 6
task: |
  Play the counting game FizzBuzz, from 1 up to a number.

  Read the last number, which is at least 1. Print one line for each number from 1 to that one:

  - `Fizz` if it divides exactly by 3
  - `Buzz` if it divides exactly by 5
  - `FizzBuzz` instead, if it divides by both
  - Otherwise, the number itself

  For `5`, the lines are `1`, `2`, `Fizz`, `4` and `Buzz`.
solutionCode: |
  last = int(input("Count to: "))
  for number in range(1, last + 1):
      if number % 15 == 0:
          print("FizzBuzz")
      elif number % 3 == 0:
          print("Fizz")
      elif number % 5 == 0:
          print("Buzz")
      else:
          print(number)
solutionNote: A number that divides by both 3 and 5 divides by 15, and testing that first stops the other branches from taking it.
wrongAnswers:
  - code: |
      last = int(input("Count to: "))
      for number in range(1, last + 1):
          if number % 3 == 0:
              print("Fizz")
          elif number % 5 == 0:
              print("Buzz")
          elif number % 15 == 0:
              print("FizzBuzz")
          else:
              print(number)
    message: 15 gives only `Fizz`. Python takes the first branch that is true, and never looks at the later ones.
  - code: |
      last = int(input("Count to: "))
      for number in range(1, last):
          if number % 15 == 0:
              print("FizzBuzz")
          elif number % 3 == 0:
              print("Fizz")
          elif number % 5 == 0:
              print("Buzz")
          else:
              print(number)
    message: The last line is missing. A range ends just before its stop.
hints:
  - A number divides exactly by 3 when the remainder is 0. Which operator gives the remainder?
  - Put an `if` with four branches inside a `for` loop. 15 passes three of the tests, so which must come first?
cases:
  - { stdin: '5', expectedOutput: "1\n2\nFizz\n4\nBuzz" }
  - stdin: '16'
    expectedOutput: "1\n2\nFizz\n4\nBuzz\nFizz\n7\n8\nFizz\nBuzz\n11\nFizz\n13\n14\nFizzBuzz\n16"
  - { stdin: '1', expectedOutput: '1', isHidden: true }
  - stdin: '30'
    expectedOutput: "1\n2\nFizz\n4\nBuzz\nFizz\n7\n8\nFizz\nBuzz\n11\nFizz\n13\n14\nFizzBuzz\n16\n17\nFizz\n19\nBuzz\nFizz\n22\n23\nFizz\nBuzz\n26\nFizz\n28\n29\nFizzBuzz"
    isHidden: true
