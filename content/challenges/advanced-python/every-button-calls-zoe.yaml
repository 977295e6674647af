title: Every button calls Zoe
kind: debug
difficulty: medium
lessonId: closures-and-decorators
estMinutes: 7
task: |
  Fix a phone whose buttons all call the same person.

  `make_buttons(names)` should return a list of functions, one for each name. Calling one, with no arguments, returns text such as `Calling Ali`.

  For `["Ali", "Zoe"]`, the first button should give `Calling Ali`. At the moment, both give `Calling Zoe`.
starterCode: |
  def make_buttons(names):
      buttons = []
      for name in names:

          def call_person():
              return f"Calling {name}"

          buttons.append(call_person)
      return buttons
solutionCode: |
  def make_button(name):
      def call_person():
          return f"Calling {name}"

      return call_person


  def make_buttons(names):
      buttons = []
      for name in names:
          button = make_button(name)
          buttons.append(button)
      return buttons
solutionNote: Every call of `make_button` has its own `name`, so each closure remembers a different variable.
wrongAnswers:
  - code: |
      def make_buttons(names):
          buttons = []
          for name in names:

              def call_person():
                  return f"Calling {name}"

              buttons.append(call_person)
          return buttons
    message: Every button still uses the last name. They all share one variable, and read it only when they are called.
  - code: |
      def make_buttons(names):
          return [f"Calling {name}" for name in names]
    message: The items in your list can't be called with no arguments. Each one should be a function that returns the text later.
hints:
  - 'When does a button read `name`: when it is made, or when it is called?'
  - A closure remembers a variable, not its value. The loop has only one `name`, and keeps changing it.
  - Move the inner `def` into a second function that takes a name and returns the button. Each call then has its own variable.
cases:
  - testCode: |
      ali, zoe = make_buttons(["Ali", "Zoe"])
      (ali(), zoe())
    expectedValue: '("Calling Ali", "Calling Zoe")'
  - { testCode: 'make_buttons([])', expectedValue: '[]' }
  - testCode: |
      buttons = make_buttons(["Bo", "Cy", "Di"])
      [buttons[index]() for index in (1, 1, 0)]
    expectedValue: '["Calling Cy", "Calling Cy", "Calling Bo"]'
    isHidden: true
