id: sow-a-round-lawn
title: Plant a circle of grass
estMinutes: 4
task: |
  Print how many boxes of seed a round garden needs.

  The program asks for the radius of a round garden: the distance in metres from its centre to its edge. The garden's area is pi multiplied by the square of the radius.

  One box of grass seed covers 10 square metres, and the shop sells only whole boxes. Use the `math` module to calculate how many you need to cover all of the garden.

  For `2`, print `Boxes: 2`.
starterCode: |
  radius = float(input("Radius? "))
solutionCode: |
  import math

  radius = float(input("Radius? "))
  area = math.pi * radius ** 2
  boxes = math.ceil(area / 10)
  print("Boxes:", boxes)
solutionNote: '`math.ceil` always rounds up, so even a small piece of garden gets its box.'
wrongAnswers:
  - code: |
      import math

      radius = float(input("Radius? "))
      area = math.pi * radius ** 2
      boxes = round(area / 10)
      print("Boxes:", boxes)
    message: Some of the garden gets no seed. Rounding to the nearest whole number sometimes goes down, and then you buy too few boxes.
  - code: |
      import math

      radius = float(input("Radius? "))
      area = 3.14 * radius ** 2
      boxes = math.ceil(area / 10)
      print("Boxes:", boxes)
    message: A very large garden gets too few boxes. `3.14` is a little less than pi, and the `math` module has a more exact value.
  - code: |
      import math

      radius = float(input("Radius? "))
      area = math.pi * radius * 2
      boxes = math.ceil(area / 10)
      print("Boxes:", boxes)
    message: The radius was doubled, not squared. One star multiplies, and a power needs two.
distractorLines:
  - boxes = round(area / 10)
  - area = pi * radius ** 2
hints:
  - Put `import math` at the top. The area is then `math.pi * radius ** 2`.
  - Divide the area by 10. Even a small area left over needs another box, so round up with `math.ceil`.
cases:
  - { stdin: "2\n", expectedOutput: 'Boxes: 2' }
  - { stdin: "0.5\n", expectedOutput: 'Boxes: 1' }
  - { stdin: "6\n", expectedOutput: 'Boxes: 12' }
  - { stdin: "4\n", expectedOutput: 'Boxes: 6', isHidden: true }
  - { stdin: "100\n", expectedOutput: 'Boxes: 3142', isHidden: true }
  - { description: Uses the `math` module, requiresAnyOf: ['module:math'] }
