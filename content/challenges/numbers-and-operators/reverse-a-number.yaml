title: Reverse a number
kind: write
difficulty: medium
isClassic: true
lessonId: division-and-remainders
estMinutes: 6
task: |
  Use arithmetic to reverse the digits of a three-digit number.

  Many number tricks start with "now write your number backwards". Read a whole number from 100 to 999, and print the number that has the same digits in the opposite order. Use `//` and `%` to separate the digits.

  For `472`, print `274`. The answer is a number, so it has no zeros at the front: for `120`, print `21`.
solutionCode: |
  number = int(input("Number? "))
  first = number // 100
  middle = number % 100 // 10
  last = number % 10
  print(last * 100 + middle * 10 + first)
solutionNote: The digits are added up into one number, so any zeros at the front disappear without extra code.
wrongAnswers:
  - code: |
      number = int(input("Number? "))
      first = number // 100
      middle = number % 100 // 10
      last = number % 10
      print(last, middle, first, sep="")
    message: A number that ends in 0 now starts with 0. You are printing three digits side by side, not one number.
  - code: |
      number = int(input("Number? "))
      first = number // 100
      middle = number // 10
      last = number % 10
      print(last * 100 + middle * 10 + first)
    message: The middle digit is too big. Dividing by 10 removes the last digit, but the first one is still there.
hints:
  - What are `472 % 10` and `472 // 100`?
  - The middle digit takes two steps. `472 % 100` is 72, so how do you get the 7 from that?
  - Build the answer by multiplying and adding. The old last digit now counts the hundreds.
cases:
  - { stdin: '472', expectedOutput: '274' }
  - { stdin: '120', expectedOutput: '21' }
  - { stdin: '100', expectedOutput: '1', isHidden: true }
  - { stdin: '905', expectedOutput: '509', isHidden: true }
  - { stdin: '999', expectedOutput: '999', isHidden: true }
  - { stdin: '398', expectedOutput: '893', isHidden: true }
  - { description: Separates the digits with `//` or `%`, requiresAnyOf: [floor-division, modulo, divmod()] }
