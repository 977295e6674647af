title: Decimal to binary
kind: write
difficulty: medium
isClassic: true
lessonId: loop-patterns
estMinutes: 9
task: |
  Write a number in binary, with only the digits 0 and 1.

  Keep dividing the number by 2, rounding down, until it's 0. The remainders, from last to first, are its binary digits.

  13 becomes 6, 3, 1 and 0. The remainders are 1, 0, 1 and 1, so for `13`, print `1101`.

  Read a whole number, 0 or more, and print it in binary. For `0`, print `0`. Use a loop, and not Python's own `bin` function.
solutionCode: |
  number = int(input("Number: "))
  digits = ""
  while number > 0:
      digits = str(number % 2) + digits
      number //= 2
  print(digits if digits else "0")
solutionNote: Each new remainder goes in front of the earlier ones, so there's nothing to reverse at the end.
wrongAnswers:
  - code: |
      number = int(input("Number: "))
      digits = ""
      while number > 0:
          digits = str(number % 2) + digits
          number //= 2
      print(digits)
    message: You print nothing for 0. There's nothing to divide, so the loop makes no digits.
  - code: |
      number = int(input("Number: "))
      digits = ""
      while number > 0:
          digits += str(number % 2)
          number //= 2
      print(digits if digits else "0")
    message: Your digits are in reverse order. The first remainder is the digit on the right.
  - code: |
      number = int(input("Number: "))
      digits = ""
      while number > 0:
          digits += str(number % 2)
          number //= 2
      print(digits)
    message: Your digits are in reverse order, and 0 gets no digit at all. The first remainder belongs on the right.
hints:
  - Which two operators give you the remainder, and the half rounded down?
  - Start with an empty string. While the number is above 0, put its remainder into the string and halve it.
  - '`new + old` puts text at the front. After the loop, think about what the string holds if the number was 0.'
cases:
  - { stdin: '13', expectedOutput: '1101' }
  - { stdin: '0', expectedOutput: '0' }
  - { stdin: '1', expectedOutput: '1', isHidden: true }
  - { stdin: '8', expectedOutput: '1000', isHidden: true }
  - { stdin: '1000', expectedOutput: '1111101000', isHidden: true }
  - { description: 'Uses a loop, and not `bin`', requiresAnyOf: [while, for], forbids: [bin()] }
