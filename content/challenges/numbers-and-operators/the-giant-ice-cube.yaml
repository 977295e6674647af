title: The giant ice cube
kind: debug
difficulty: easy
lessonId: arithmetic
estMinutes: 3
task: |
  Fix the calculations that measure a cube of ice.

  The program reads the length of a cube's side, as a whole number. The area of one face is the side squared. The volume is the side to the power of 3.

  For `5`, it should print `Face: 25` and then `Volume: 125`. At the moment, it gives 10 and 243, with no error message.
starterCode: |
  side = int(input("Side? "))
  face = side * 2
  volume = 3 ** side
  print("Face:", face)
  print("Volume:", volume)
solutionCode: |
  side = int(input("Side? "))
  face = side ** 2
  volume = side ** 3
  print("Face:", face)
  print("Volume:", volume)
solutionNote: Both lines use `**`, so they read like the rules that they come from.
wrongAnswers:
  - code: |
      side = int(input("Side? "))
      face = side * 2
      volume = 3 ** side
      print("Face:", face)
      print("Volume:", volume)
    message: The side is doubled for the face, and the volume multiplies threes together. Both should multiply the side by itself.
  - code: |
      side = int(input("Side? "))
      face = side ** 2
      volume = 3 ** side
      print("Face:", face)
      print("Volume:", volume)
    message: The face is right, but the volume is 3 to the power of the side. In a power, the order of the two numbers matters.
  - code: |
      side = int(input("Side? "))
      face = side * 2
      volume = side ** 3
      print("Face:", face)
      print("Volume:", volume)
    message: The volume is right, but for the face the side is doubled. To square a number, you multiply it by itself.
hints:
  - Python shows no error, so it understands both calculations. Are they the ones that the task describes?
  - '`5 * 2` is two fives added together, not two fives multiplied. Which operator makes a power?'
  - In `a ** b`, `a` is the number that is multiplied by itself, and `b` says how many of them there are.
cases:
  - { stdin: '5', expectedOutput: "Face: 25\nVolume: 125" }
  - { stdin: '10', expectedOutput: "Face: 100\nVolume: 1000" }
  - { stdin: '1', expectedOutput: "Face: 1\nVolume: 1", isHidden: true }
  - { stdin: '3', expectedOutput: "Face: 9\nVolume: 27", isHidden: true }
