title: Is it prime?
kind: write
difficulty: medium
isClassic: true
lessonId: break-and-continue
estMinutes: 8
task: |
  Find out whether a number is a prime number.

  You can put 12 chairs in equal rows of 2, 3, 4 or 6. You can't do that with 13, because 13 is **prime**: it divides exactly only by 1 and by itself. The smallest prime is 2, so 0 and 1 aren't prime.

  Read a whole number from 0 to 1000, and print `Prime` or `Not prime`.

  For `13`, print `Prime`.
solutionCode: |
  number = int(input("Number: "))
  is_prime = number >= 2
  for divisor in range(2, number):
      if number % divisor == 0:
          is_prime = False
          break
  if is_prime:
      print("Prime")
  else:
      print("Not prime")
solutionNote: One divisor is enough to prove that a number isn't prime, so the search stops as soon as it finds one.
wrongAnswers:
  - code: |
      number = int(input("Number: "))
      is_prime = True
      for divisor in range(2, number):
          if number % divisor == 0:
              is_prime = False
              break
      if is_prime:
          print("Prime")
      else:
          print("Not prime")
    message: You call 0 and 1 prime. A search finds no divisor for them, so they need a rule of their own.
  - code: |
      number = int(input("Number: "))
      is_prime = number >= 2
      for divisor in range(2, number):
          if number % divisor == 0:
              is_prime = False
          break
      if is_prime:
          print("Prime")
      else:
          print("Not prime")
    message: Odd numbers such as 9 count as prime. Trying 2 isn't enough, so keep searching until you find a divisor or have tried them all.
  - code: |
      number = int(input("Number: "))
      is_prime = number >= 2
      for divisor in range(1, number + 1):
          if number % divisor == 0:
              is_prime = False
              break
      if is_prime:
          print("Prime")
      else:
          print("Not prime")
    message: No number counts as prime. Every prime divides by 1 and by itself, so those two divisors prove nothing.
hints:
  - To be sure that 13 is prime, which numbers would you have to try dividing it by?
  - Try each divisor from 2 to just below the number. One remainder of 0 means that it isn't prime.
  - You can print `Prime` only after the whole search. Remember the result in a variable, or use the loop's `else`.
cases:
  - { stdin: '13', expectedOutput: Prime }
  - { stdin: '9', expectedOutput: Not prime }
  - { stdin: '1', expectedOutput: Not prime }
  - { stdin: '2', expectedOutput: Prime, isHidden: true }
  - { stdin: '4', expectedOutput: Not prime, isHidden: true }
  - { stdin: '0', expectedOutput: Not prime, isHidden: true }
  - { stdin: '961', expectedOutput: Not prime, isHidden: true }
  - { stdin: '97', expectedOutput: Prime, isHidden: true }
equivalentMutants:
  - from: break
    to: pass
    reason: The search takes longer, but nothing sets `is_prime` back to `True`.
