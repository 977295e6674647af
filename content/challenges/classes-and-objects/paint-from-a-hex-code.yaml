title: Paint from a hex code
kind: write
difficulty: medium
lessonId: class-attributes
estMinutes: 8
task: |
  Give a class a second way to create its objects, from a colour code.

  Define a class `Paint`. `Paint(red, green, blue)` stores three numbers in attributes with those names.

  Designers write colours as hex codes, such as `#ff8000`. Each pair of characters is one of the three numbers, in base 16. Python can convert a pair: `int("ff", 16)` is `255`.

  Add a class method, so that `Paint.from_hex("#ff8000")` returns a new `Paint` with `255`, `128` and `0`. The `#` may be left out.
solutionCode: |
  class Paint:
      def __init__(self, red, green, blue):
          self.red = red
          self.green = green
          self.blue = blue

      @classmethod
      def from_hex(cls, code):
          code = code.replace("#", "")
          red = int(code[:2], 16)
          green = int(code[2:4], 16)
          blue = int(code[4:], 16)
          return cls(red, green, blue)
solutionNote: The class method only translates the code, and leaves setting up the object to `__init__`.
wrongAnswers:
  - code: |
      class Paint:
          def __init__(self, red, green, blue):
              self.red = red
              self.green = green
              self.blue = blue

          def from_hex(cls, code):
              code = code.replace("#", "")
              red = int(code[:2], 16)
              green = int(code[2:4], 16)
              blue = int(code[4:], 16)
              return cls(red, green, blue)
    message: '`from_hex` is an ordinary method, so it expects an object before the dot. Here it is called on the class itself.'
  - code: |
      class Paint:
          def __init__(self, red, green, blue):
              self.red = red
              self.green = green
              self.blue = blue

          @classmethod
          def from_hex(cls, code):
              code = code[1:]
              red = int(code[:2], 16)
              green = int(code[2:4], 16)
              blue = int(code[4:], 16)
              return cls(red, green, blue)
    message: A code without `#` loses its first digit.
  - code: |
      class Paint:
          def __init__(self, red, green, blue):
              self.red = red
              self.green = green
              self.blue = blue

          @classmethod
          def from_hex(cls, code):
              code = code.replace("#", "")
              red = int(code[:2], 16)
              green = int(code[2:4], 16)
              blue = int(code[4:], 16)
              return (red, green, blue)
    message: '`from_hex` returns a tuple. It should return a `Paint` that holds the numbers.'
hints:
  - There's no object yet when `from_hex` is called. Which decorator makes a method receive the class instead?
  - Remove any `#` first. Then the three pairs are always at the same indexes.
  - Convert each slice with `int(pair, 16)`, and pass the three numbers to `cls`.
cases:
  - testCode: |
      paint = Paint.from_hex("#ff8000")
      (paint.red, paint.green, paint.blue)
    expectedValue: '(255, 128, 0)'
  - testCode: |
      paint = Paint(10, 20, 30)
      (paint.red, paint.green, paint.blue)
    expectedValue: '(10, 20, 30)'
  - testCode: |
      paint = Paint.from_hex("1a2b3c")
      (paint.red, paint.green, paint.blue)
    expectedValue: '(26, 43, 60)'
    isHidden: true
  - testCode: |
      sky = Paint.from_hex("#0000ff")
      ink = Paint.from_hex("#000010")
      (isinstance(sky, Paint), sky.blue, ink.blue)
    expectedValue: '(True, 255, 16)'
    isHidden: true
  - { description: Uses a class method, requiresAnyOf: [classmethod()] }
