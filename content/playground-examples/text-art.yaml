order: 3
topic: Text art
examples:
  - id: name-in-lights
    title: Your name in lights
    summary: Type another name in the Input field, or pick a different bulb.
    code: |
      name = input("Starring? ")
      bulb = "*"

      title = " ".join(name.upper())
      width = len(title) + 6
      print(bulb * width)
      print(f"{bulb}  {title}  {bulb}")
      print(bulb * width)
    stdin: |
      Amara
    expectedOutput: |
      Starring? Amara
      ***************
      *  A M A R A  *
      ***************

  - id: fir-tree
    title: Grow a fir tree
    summary: Make it taller, or add your own baubles to the needles.
    code: |
      import random

      height = 8
      needles = "^^^^^^o*"

      print(" " * (height - 1) + "A")
      for row in range(1, height):
          line = " " * (height - row - 1)
          for _ in range(row * 2 + 1):
              line += random.choice(needles)
          print(line)
      print(" " * (height - 2) + "|_|")
    outputPattern: ' {7}A\n( *[o*^]{3,15}\n){7} {6}\|_\|'

  - id: slithering-snake
    title: Slithering snake
    summary: Change the wiggle, the swing or the pattern of its skin.
    code: |
      import math

      wiggle = 0.5
      swing = 6
      skin = "(##)"

      for step in range(18):
          bend = math.sin(step * wiggle)
          gap = round(swing + swing * bend)
          part = skin if step else "(oo)"
          print(" " * gap + part)
    expectedOutput: |2
            (oo)
               (##)
                 (##)
                  (##)
                 (##)
                (##)
             (##)
          (##)
       (##)
      (##)
      (##)
        (##)
          (##)
             (##)
                (##)
                  (##)
                  (##)
                 (##)

  - id: heart-equation
    title: A heart from an equation
    summary: Fill the heart with the name of someone you like.
    code: |
      word = "Python"

      for row in range(7, -7, -1):
          line = ""
          for column in range(33):
              x = (column - 16) / 13
              y = row / 6
              ring = (x*x + y*y - 1) ** 3
              letter = " "
              if ring <= x*x * y**3:
                  index = column % len(word)
                  letter = word[index]
              line += letter
          print(line)
    expectedOutput: |2
            PythonPy     ythonPyt
         honPythonPythonPythonPython
        thonPythonPythonPythonPythonP
        thonPythonPythonPythonPythonP
        thonPythonPythonPythonPythonP
        thonPythonPythonPythonPythonP
         honPythonPythonPythonPython
         honPythonPythonPythonPython
           nPythonPythonPythonPyth
            PythonPythonPythonPyt
              thonPythonPythonP
                 nPythonPyth
                    thonP
                      o
