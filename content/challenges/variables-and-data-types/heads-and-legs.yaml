title: Heads and legs
kind: write
difficulty: medium
lessonId: asking-for-input
estMinutes: 5
task: |
  Count the heads and the legs of a farmer's animals.

  Ask for the number of hens, and then the number of sheep. Put each question in the prompt of an `input` call. A hen has 2 legs, and a sheep has 4.

  Print both totals as integers. For `3` hens and `5` sheep, print `Heads: 8` and, on the next line, `Legs: 26`.
solutionCode: |
  hens = int(input("Hens? "))
  sheep = int(input("Sheep? "))
  legs = hens * 2 + sheep * 4
  print("Heads:", hens + sheep)
  print("Legs:", legs)
solutionNote: Each answer is converted once, as it arrives, and then used in both totals.
wrongAnswers:
  - code: |
      hens = input("Hens? ")
      sheep = input("Sheep? ")
      legs = hens * 2 + sheep * 4
      print("Heads:", hens + sheep)
      print("Legs:", legs)
    message: The digits were joined and repeated as text. `input` always gives a string, even when you type a number.
  - code: |
      hens = int(input("Hens? "))
      sheep = int(input("Sheep? "))
      legs = hens * 4 + sheep * 2
      print("Heads:", hens + sheep)
      print("Legs:", legs)
    message: Your hens have four legs, and your sheep have two. The first answer is the number of hens.
  - code: |
      hens = float(input("Hens? "))
      sheep = float(input("Sheep? "))
      legs = hens * 2 + sheep * 4
      print("Heads:", hens + sheep)
      print("Legs:", legs)
    message: The totals end in `.0`, so they are floats. Animals are counted in whole numbers.
hints:
  - What type of value does `input` give you, and what type do you need for a calculation?
  - Convert each answer with `int`. Every animal has one head, so the heads need only an addition.
  - Multiply to find the hens' legs and the sheep's legs, and add those two results.
cases:
  - { stdin: "3\n5", expectedOutput: "Heads: 8\nLegs: 26" }
  - { stdin: "10\n1", expectedOutput: "Heads: 11\nLegs: 24" }
  - { stdin: "0\n7", expectedOutput: "Heads: 7\nLegs: 28", isHidden: true }
  - { stdin: "120\n0", expectedOutput: "Heads: 120\nLegs: 240", isHidden: true }
