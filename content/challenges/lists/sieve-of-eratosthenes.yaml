title: Sieve of Eratosthenes
kind: write
difficulty: hard
isClassic: true
lessonId: changing-a-list
estMinutes: 14
task: |
  List all the prime numbers up to a limit.

  A prime is a whole number above 1 that only 1 and itself divide exactly. This way to find them is over 2,000 years old:

  - Write down the numbers from 2 to the limit.
  - Take the next number that isn't crossed out. It's a prime.
  - Cross out its multiples, such as 6, 9 and 12 for 3, and repeat.

  Read the limit, which is at least 1. Print a list of the primes, smallest first. The limit itself can be one of them.

  For `11`, print `[2, 3, 5, 7, 11]`. For `1`, print `[]`.
solutionCode: |
  stop = int(input("Limit: ")) + 1
  is_crossed = [False] * stop
  primes = []
  for number in range(2, stop):
      if is_crossed[number]:
          continue
      primes.append(number)
      for index in range(number, stop, number):
          is_crossed[index] = True
  print(primes)
solutionNote: Each number is an index, and a range steps straight from one multiple to the next, so nothing is ever divided.
wrongAnswers:
  - code: |
      stop = int(input("Limit: "))
      is_crossed = [False] * stop
      primes = []
      for number in range(2, stop):
          if is_crossed[number]:
              continue
          primes.append(number)
          for index in range(number, stop, number):
              is_crossed[index] = True
      print(primes)
    message: When the limit is a prime, it's missing from your list. A range stops just before its stop.
  - code: |
      stop = int(input("Limit: ")) + 1
      is_crossed = [False] * stop
      primes = []
      for number in range(1, stop):
          if is_crossed[number]:
              continue
          primes.append(number)
          for index in range(number, stop, number):
              is_crossed[index] = True
      print(primes)
    message: You treat 1 as a prime. Every number is a multiple of 1, so everything else is crossed out.
hints:
  - How could a list of `True` and `False` values remember which numbers are crossed out?
  - Make a list with one `False` for each number from 0 to the limit, so that a number is its own index.
  - When you reach a number that isn't crossed out, append it to the primes. A range with that number as its step visits its multiples.
cases:
  - { stdin: '11', expectedOutput: '[2, 3, 5, 7, 11]' }
  - { stdin: '1', expectedOutput: '[]' }
  - { stdin: '2', expectedOutput: '[2]', isHidden: true }
  - { stdin: '10', expectedOutput: '[2, 3, 5, 7]', isHidden: true }
  - stdin: '121'
    expectedOutput: '[2, 3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41, 43, 47, 53, 59, 61, 67, 71, 73, 79, 83, 89, 97, 101, 103, 107, 109, 113]'
    isHidden: true
