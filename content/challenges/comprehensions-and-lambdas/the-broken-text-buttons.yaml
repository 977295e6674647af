title: The broken text buttons
kind: debug
difficulty: easy
lessonId: functions-as-values
estMinutes: 5
task: |
  Fix the buttons that change the style of a chat message.

  The program reads a message, and then a line of button names, each `loud` or `stars`. It should apply each button's function in turn, and print the result.

  For `hi` and `loud stars`, it should print `*HI!*`. At the moment, it stops with a `TypeError` before it asks for anything.
starterCode: |
  def make_loud(text):
      return text.upper() + "!"


  def add_stars(text):
      return "*" + text + "*"


  buttons = {
      "loud": make_loud(),
      "stars": add_stars(),
  }
  text = input("Message: ")
  for name in input("Buttons: ").split():
      text = buttons[name]
  print(text)
solutionCode: |
  def make_loud(text):
      return text.upper() + "!"


  def add_stars(text):
      return "*" + text + "*"


  buttons = {
      "loud": make_loud,
      "stars": add_stars,
  }
  text = input("Message: ")
  for name in input("Buttons: ").split():
      text = buttons[name](text)
  print(text)
solutionNote: The dictionary stores the functions themselves, and each one is called only when its button is chosen.
wrongAnswers:
  - code: |
      def make_loud(text):
          return text.upper() + "!"


      def add_stars(text):
          return "*" + text + "*"


      buttons = {
          "loud": make_loud(),
          "stars": add_stars(),
      }
      text = input("Message: ")
      for name in input("Buttons: ").split():
          text = buttons[name]
      print(text)
    message: A function is being called without the text that it needs. Should it run while the dictionary is being built?
  - code: |
      def make_loud(text):
          return text.upper() + "!"


      def add_stars(text):
          return "*" + text + "*"


      buttons = {
          "loud": make_loud,
          "stars": add_stars,
      }
      message = text = input("Message: ")
      for name in input("Buttons: ").split():
          text = buttons[name](message)
      print(text)
    message: Only the last button has an effect. Each function has to get the result of the one before it.
hints:
  - What is the difference between `make_loud` and `make_loud()`?
  - There are two mistakes. The functions are called where they should be stored, and not called where they should run.
  - '`buttons[name]` is a function, so you can put parentheses and an argument after it.'
cases:
  - { stdin: "hi\nloud stars", expectedOutput: '*HI!*' }
  - { stdin: "well done\nstars", expectedOutput: '*well done*' }
  - { stdin: "ok\nstars loud", expectedOutput: '*OK*!', isHidden: true }
  - { stdin: "Go\nloud loud", expectedOutput: GO!!, isHidden: true }
