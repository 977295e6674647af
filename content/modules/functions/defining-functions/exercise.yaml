id: sing-the-chorus
title: Sing the chorus
estMinutes: 3
task: |
  Define a chorus function, and call it after each verse.

  This rowing song has two verses and no chorus yet. Define a function `sing_chorus` that prints `Heave ho!` and then, on the next line, `Away we go!`.

  Call it after each of the two verse lines, so that the program prints six lines in all.
starterCode: |
  # Define sing_chorus here.


  print("The tide is high")
  print("The shore is near")
solutionCode: |
  def sing_chorus():
      print("Heave ho!")
      print("Away we go!")


  print("The tide is high")
  sing_chorus()
  print("The shore is near")
  sing_chorus()
solutionNote: The chorus is written once, so a change to its words reaches both places.
wrongAnswers:
  - code: |
      def sing_chorus():
          print("Heave ho!")
          print("Away we go!")


      print("The tide is high")
      sing_chorus
      print("The shore is near")
      sing_chorus
    message: Your function is right, but the song never runs it. A function runs only when it's called, and its name alone isn't a call.
  - code: |
      def sing_chorus():
          print("Heave ho!")
          print("Away we go!")


      print("The tide is high")
      print("The shore is near")
      sing_chorus()
    message: The chorus is sung only once, at the end. Each verse needs its own call.
  - code: |
      def sing_chorus():
          print("Heave ho!")
          print("Away we go!")


      print("The tide is high")
      print("Heave ho!")
      print("Away we go!")
      print("The shore is near")
      print("Heave ho!")
      print("Away we go!")
    message: The song is right, but it never uses your function. Let a call print each chorus.
distractorLines:
  - 'def sing_chorus:'
  - sing_chorus
hints:
  - Start with `def sing_chorus():` and indent the two `print` statements under it.
  - Defining the function does not run it. Write `sing_chorus()`, with its parentheses, under each verse line.
cases:
  - testCode: sing_chorus()
    expectedOutput: |
      Heave ho!
      Away we go!
  - expectedOutput: |
      The tide is high
      Heave ho!
      Away we go!
      The shore is near
      Heave ho!
      Away we go!
  - { description: Calls your function, requiresAnyOf: [def-call] }
