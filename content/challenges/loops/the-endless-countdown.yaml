title: The endless countdown
kind: debug
difficulty: easy
lessonId: while-loops
estMinutes: 3
task: |
  Fix the countdown so that the rocket can lift off.

  The program reads a whole number of seconds. It should count down from that number to `1`, with each number on its own line, and then print `Lift off!`. At the moment, it never gets there.

  For `3`, print `3`, `2`, `1` and `Lift off!`. For `0`, print only `Lift off!`.
starterCode: |
  seconds = int(input("Seconds: "))
  while seconds > 0:
      print(seconds)
  seconds -= 1
  print("Lift off!")
solutionCode: |
  seconds = int(input("Seconds: "))
  while seconds > 0:
      print(seconds)
      seconds -= 1
  print("Lift off!")
solutionNote: Every turn of the loop brings `seconds` closer to 0, so the loop always ends.
wrongAnswers:
  - code: |
      seconds = int(input("Seconds: "))
      while seconds > 0:
          seconds -= 1
          print(seconds)
      print("Lift off!")
    message: The loop ends now, but every number is 1 too small. Each one is changed before it has been printed.
  - code: |
      seconds = int(input("Seconds: "))
      while seconds > 0:
          print(seconds)
          seconds -= 1
          print("Lift off!")
    message: The rocket lifts off after every number. Everything in a loop's block is repeated.
  - code: |
      seconds = int(input("Seconds: "))
      while seconds > 0:
          print(seconds)
      seconds -= 1
      print("Lift off!")
    message: The same number is printed for ever. Nothing inside the loop changes it, so the condition stays true.
hints:
  - A `while` loop ends only when its condition becomes false. What would make that happen here?
  - Which lines are inside the loop's block, and which run only after it?
  - The line that subtracts 1 has to run on every turn, just after the number is printed.
cases:
  - { stdin: '3', expectedOutput: "3\n2\n1\nLift off!" }
  - { stdin: '0', expectedOutput: Lift off! }
  - { stdin: '5', expectedOutput: "5\n4\n3\n2\n1\nLift off!", isHidden: true }
