title: Run-length encoding
kind: write
difficulty: hard
isClassic: true
lessonId: loop-patterns
estMinutes: 12
task: |
  Shorten a row of pixels by counting the letters that repeat.

  In a picture, each capital letter stands for one pixel's colour. A **run** is a group of equal letters side by side.

  Read a row of at least one letter. On one line, print the length of each run and then its letter, with no spaces. A letter on its own is a run of 1.

  For `WWWBWW`, print `3W1B2W`.
solutionCode: |
  pixels = input("Pixels: ")
  encoded = ""
  colour = pixels[0]
  length = 0
  for pixel in pixels:
      if pixel != colour:
          encoded += f"{length}{colour}"
          colour = pixel
          length = 0
      length += 1
  print(f"{encoded}{length}{colour}")
solutionNote: A run is written down when a different letter ends it, and the last run is added after the loop.
wrongAnswers:
  - code: |
      pixels = input("Pixels: ")
      encoded = ""
      colour = pixels[0]
      length = 0
      for pixel in pixels:
          if pixel != colour:
              encoded += f"{length}{colour}"
              colour = pixel
              length = 0
          length += 1
      print(encoded)
    message: The last run is missing. No different letter comes after it, so it's still waiting when the loop ends.
  - code: |
      pixels = input("Pixels: ")
      encoded = ""
      colour = pixels[0]
      length = 0
      for pixel in pixels:
          if pixel != colour:
              encoded += f"{length}{colour}"
              colour = pixel
          length += 1
      print(f"{encoded}{length}{colour}")
    message: Each count includes the earlier runs. A new letter needs a new count.
hints:
  - Read the row aloud, one letter at a time. Which two things do you have to remember, and when do you write something down?
  - Keep the current run's letter and its length. When you meet a different letter, add both to your result and start a new run.
  - When the loop ends, one run hasn't been added yet.
cases:
  - { stdin: WWWBWW, expectedOutput: 3W1B2W }
  - { stdin: RGB, expectedOutput: 1R1G1B }
  - { stdin: K, expectedOutput: 1K, isHidden: true }
  - { stdin: GGGGGGGGGGGG, expectedOutput: 12G, isHidden: true }
  - { stdin: BBRRBBR, expectedOutput: 2B2R2B1R, isHidden: true }
