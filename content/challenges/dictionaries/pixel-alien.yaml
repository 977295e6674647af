title: Pixel alien
kind: drawing
difficulty: medium
lessonId: keys-and-values
estMinutes: 10
task: |
  Turn the strings in `rows` into a picture made of coloured squares.

  Each character stands for a square 24 steps wide, and the first string is the top row. If the character is a key of `palette`, fill its square with that colour. Otherwise leave the square empty.

  We also try another picture, with another palette.

  The turtle starts facing right. The first line gives you its commands:

  - `teleport(x, y)` jumps to a point without drawing. `x` grows to the right, and `y` grows upwards.
  - `forward(24)` moves 24 steps, and `left(90)` turns 90 degrees.
  - `color("red")` chooses a colour.
  - `begin_fill()` before a shape and `end_fill()` after it fill the shape.
starterCode: |
  from turtle import *

  palette = {"g": "limegreen",
             "e": "black", "m": "red"}
  rows = ["..g...g..",
          "...g.g...",
          "..ggggg..",
          ".ggegegg.",
          "ggggggggg",
          "g.gmmmg.g",
          "..ggggg..",
          ".gg...gg."]
solutionCode: |
  from turtle import *

  palette = {"g": "limegreen",
             "e": "black", "m": "red"}
  rows = ["..g...g..",
          "...g.g...",
          "..ggggg..",
          ".ggegegg.",
          "ggggggggg",
          "g.gmmmg.g",
          "..ggggg..",
          ".gg...gg."]

  for y, row in enumerate(rows):
      for x, key in enumerate(row):
          if key in palette:
              teleport(x * 24, -y * 24)
              color(palette[key])
              begin_fill()
              for side in range(4):
                  forward(24)
                  left(90)
              end_fill()
solutionNote: The loops name no colour and no letter, so a new picture needs only new data.
wrongAnswers:
  - code: |
      from turtle import *

      palette = {"g": "limegreen",
                 "e": "black", "m": "red"}
      rows = ["..g...g..",
              "...g.g...",
              "..ggggg..",
              ".ggegegg.",
              "ggggggggg",
              "g.gmmmg.g",
              "..ggggg..",
              ".gg...gg."]

      for y, row in enumerate(rows):
          for x, key in enumerate(row):
              if key in palette:
                  teleport(x * 24, y * 24)
                  color(palette[key])
                  begin_fill()
                  for side in range(4):
                      forward(24)
                      left(90)
                  end_fill()
    message: Your alien is upside down. Each row belongs below the one before, so `y` has to get smaller.
hints:
  - Loop over the rows, and then over the characters of each row. `enumerate` gives you their positions too.
  - Check `key in palette` before you look up `palette[key]`.
  - The square in column `x` of row `y` starts at `x * 24` and `-y * 24`.
cases:
  - expectedDrawing:
      altText: A green alien made of squares, with two feelers, two black eyes and a red mouth.
      aspects: [fills, fillColors]
  - isHidden: true
    startingValues:
      palette: '{"r": "crimson", "g": "pink"}'
      rows: '["-r-r-", "rgrrr", "rrrrr", "-rrr-", "--r--"]'
    expectedDrawing:
      altText: A red heart made of squares, with one pink square near its top left.
      aspects: [fills, fillColors]
