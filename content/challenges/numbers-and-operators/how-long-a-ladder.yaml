title: How long a ladder?
kind: write
difficulty: easy
lessonId: maths-and-random-numbers
estMinutes: 4
task: |
  Find the length of a ladder that reaches a window.

  Read the height of the window, and then the gap between the wall and the bottom of the ladder. Both are in metres, and can have decimals.

  Pythagoras' theorem gives the length: square both numbers, add the squares, and take the square root of the total.

  Round the length to two decimal places. For `4` and `1.5`, print `Ladder: 4.27 m`.
solutionCode: |
  import math

  height = float(input("Height? "))
  gap = float(input("Gap? "))
  squares = height ** 2 + gap ** 2
  length = round(math.sqrt(squares), 2)
  print("Ladder:", length, "m")
solutionNote: The squares are added on a line of their own, so the square root clearly applies to the whole total.
wrongAnswers:
  - code: |
      import math

      height = float(input("Height? "))
      gap = float(input("Gap? "))
      squares = height * 2 + gap * 2
      length = round(math.sqrt(squares), 2)
      print("Ladder:", length, "m")
    message: The two numbers were doubled, not squared. One star multiplies, and a power needs two.
  - code: |
      import math

      height = float(input("Height? "))
      gap = float(input("Gap? "))
      squares = height ** 2 + gap ** 2
      length = math.sqrt(squares)
      print("Ladder:", length, "m")
    message: The length is right, but it hasn't been rounded to two decimal places.
  - code: |
      import math

      height = int(input("Height? "))
      gap = int(input("Gap? "))
      squares = height ** 2 + gap ** 2
      length = round(math.sqrt(squares), 2)
      print("Ladder:", length, "m")
    message: '`int` can''t read a number such as `1.5`. These measurements can have decimals.'
hints:
  - Which module has a function for square roots?
  - Read both numbers with `float`, and square each one with `** 2`.
  - Give the total of the squares to `math.sqrt`, and give its result to `round`.
cases:
  - { stdin: "4\n1.5", expectedOutput: 'Ladder: 4.27 m' }
  - { stdin: "2.5\n1", expectedOutput: 'Ladder: 2.69 m' }
  - { stdin: "9\n2", expectedOutput: 'Ladder: 9.22 m', isHidden: true }
  - { stdin: "0.8\n0.35", expectedOutput: 'Ladder: 0.87 m', isHidden: true }
  - { stdin: "6.1\n1.6", expectedOutput: 'Ladder: 6.31 m', isHidden: true }
