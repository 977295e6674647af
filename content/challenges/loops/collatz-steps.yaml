title: Collatz steps
kind: write
difficulty: easy
isClassic: true
lessonId: while-loops
estMinutes: 6
task: |
  Count the steps that a number takes to reach 1.

  In one step, an even number is halved. An odd number is multiplied by 3, and then 1 is added. Every number that anyone has tried reaches 1, but nobody has proved that they all do! This is the Collatz problem.

  Read a whole number from 1 to 1000, and print only the number of steps. The number 1 needs `0` steps.

  `10` goes to 5, 16, 8, 4, 2 and 1, so print `6`.
solutionCode: |
  number = int(input("Start: "))
  steps = 0
  while number != 1:
      if number % 2 == 0:
          number //= 2
      else:
          number = number * 3 + 1
      steps += 1
  print(steps)
solutionNote: Nobody knows the number of steps in advance, which is exactly the job for a `while` loop.
wrongAnswers:
  - code: |
      number = int(input("Start: "))
      steps = 1
      while number != 1:
          if number % 2 == 0:
              number //= 2
          else:
              number = number * 3 + 1
          steps += 1
      print(steps)
    message: Every answer is 1 too big. The starting number isn't a step.
  - code: |
      number = int(input("Start: "))
      steps = 0
      while number != 1:
          if number % 2 == 0:
              number //= 2
          else:
              number = number * 3 + 1
              steps += 1
      print(steps)
    message: You count only the steps from odd numbers. Halving is a step too.
hints:
  - You don't know how many steps there will be. What has to be true for the loop to continue?
  - Inside the loop, `number % 2` tells you which rule to use. After either rule, add 1 to your count.
cases:
  - { stdin: '10', expectedOutput: '6' }
  - { stdin: '1', expectedOutput: '0' }
  - { stdin: '2', expectedOutput: '1', isHidden: true }
  - { stdin: '27', expectedOutput: '111', isHidden: true }
equivalentMutants:
  - from: number //= 2
    to: number /= 2
    reason: Half of an even number is whole, and a float holds it exactly for every allowed start.
