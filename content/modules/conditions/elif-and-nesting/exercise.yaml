id: sort-the-post
title: Label the mail
estMinutes: 4
task: |
  Print the right label for an item's weight.

  The program reads an item's weight in grams. Print the one label that fits it.

  Up to and including 100 g, print `Letter`. Above that, up to and including 750 g, print `Packet`. Above that, up to and including 2000 g, print `Parcel`. For anything more, print `Too heavy`.
starterCode: |
  grams = int(input("Grams: "))
  if grams <= 100:
      print("Letter")
solutionCode: |
  grams = int(input("Grams: "))
  if grams <= 100:
      print("Letter")
  elif grams <= 750:
      print("Packet")
  elif grams <= 2000:
      print("Parcel")
  else:
      print("Too heavy")
solutionNote: The limits go upwards, so each `elif` needs to test only its upper limit.
wrongAnswers:
  - code: |
      grams = int(input("Grams: "))
      if grams <= 100:
          print("Letter")
      if grams <= 750:
          print("Packet")
      if grams <= 2000:
          print("Parcel")
      else:
          print("Too heavy")
    message: A light item gets several labels. Python tests every separate `if`, even when an earlier one was true.
  - code: |
      grams = int(input("Grams: "))
      if grams < 100:
          print("Letter")
      elif grams < 750:
          print("Packet")
      elif grams < 2000:
          print("Parcel")
      else:
          print("Too heavy")
    message: An item that is exactly on a limit gets the next label. "Up to and including" counts the limit too.
distractorLines:
  - "if grams <= 750:"
hints:
  - Only one label may be printed, so continue the chain with `elif` instead of starting a new `if`.
  - Work upwards from the lightest limit with `<=`, and let `else` take whatever is left.
cases:
  - { stdin: "100\n", expectedOutput: Letter }
  - { stdin: "101\n", expectedOutput: Packet }
  - { stdin: "750\n", expectedOutput: Packet }
  - { stdin: "751\n", expectedOutput: Parcel, isHidden: true }
  - { stdin: "2000\n", expectedOutput: Parcel, isHidden: true }
  - { stdin: "2001\n", expectedOutput: Too heavy, isHidden: true }
  - { stdin: "20\n", expectedOutput: Letter, isHidden: true }
  - { stdin: "1200\n", expectedOutput: Parcel, isHidden: true }
