title: Indent an outline
kind: write
difficulty: easy
lessonId: context-managers
estMinutes: 8
task: |
  Write a context manager that indents the lines printed inside it.

  Define a class `Outline` for planning an essay. After `plan = Outline()`, the call `plan.show_line("Pets")` prints `Pets`.

  Inside a `with plan:` block, `show_line` puts two spaces before the text. Blocks can be nested, and each one adds two more.

  When a block ends, its spaces go away, even if it ends with an exception. Don't stop that exception.
solutionCode: |
  class Outline:
      def __init__(self):
          self.depth = 0

      def show_line(self, text):
          print("  " * self.depth + text)

      def __enter__(self):
          self.depth += 1

      def __exit__(self, kind, error, trace):
          self.depth -= 1
solutionNote: '`__exit__` undoes exactly what `__enter__` did, so blocks can be nested to any depth.'
wrongAnswers:
  - code: |
      class Outline:
          def __init__(self):
              self.depth = 0

          def show_line(self, text):
              print("  " * self.depth + text)

          def __enter__(self):
              self.depth += 1

          def __exit__(self, kind, error, trace):
              self.depth = 0
    message: Leaving an inner block removes all the spaces. The outer block is still open, and should keep its own.
  - code: |
      class Outline:
          def __init__(self):
              self.depth = 0

          def show_line(self, text):
              print("  " * self.depth + text)

          def __enter__(self):
              self.depth += 1

          def __exit__(self, kind, error, trace):
              self.depth -= 1
              return True
    message: An exception in the block disappears. A true result from `__exit__` tells Python to stop it.
hints:
  - Which two special methods does `with` call, and what should each one change?
  - Keep the number of open blocks in an attribute. `show_line` repeats two spaces that many times.
  - '`__enter__` adds 1, and `__exit__` subtracts 1. `__exit__` takes three arguments after `self`.'
cases:
  - testCode: |
      plan = Outline()
      plan.show_line("Pets")
      with plan:
          plan.show_line("Cats")
      plan.show_line("End")
    expectedOutput: "Pets\n  Cats\nEnd"
  - testCode: |
      plan = Outline()
      plan.show_line("Food")
      with plan:
          with plan:
              plan.show_line("Figs")
          plan.show_line("Rice")
    expectedOutput: "Food\n    Figs\n  Rice"
  - testCode: |
      plan = Outline()
      try:
          with plan:
              raise ValueError("stop")
      except ValueError:
          plan.show_line("Caught")
    expectedOutput: Caught
    isHidden: true
  - testCode: |
      one, two = Outline(), Outline()
      with one:
          two.show_line("Two")
          one.show_line("One")
    expectedOutput: "Two\n  One"
    isHidden: true
  - testCode: |
      plan = Outline()
      plan.show_line("Pets")
      with plan:
          try:
              with plan:
                  raise ValueError("stop")
          except ValueError:
              plan.show_line("Caught")
    expectedOutput: |
      Pets
        Caught
    isHidden: true
