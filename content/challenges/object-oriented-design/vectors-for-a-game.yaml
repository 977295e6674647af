title: A 2D vector
kind: write
difficulty: medium
isClassic: true
lessonId: special-methods
estMinutes: 10
task: |
  Write a vector class that works with `+`, `*`, `==` and `print`.

  Games store a position or a speed as a vector: a pair of numbers. Define a class `Vector`, created as `Vector(x, y)`.

  - It prints as `Vector(1, 2)`, also when it's inside a list.
  - `a + b` adds the two `x` values and the two `y` values.
  - `a * 3` multiplies both values by the number.
  - Two vectors are equal when both values match. A vector never equals something of another type.

  `+` and `*` return a new vector, and change nothing. `Vector(1, 2) + Vector(3, 5)` is `Vector(4, 7)`.
solutionCode: |
  class Vector:
      def __init__(self, x, y):
          self.x = x
          self.y = y

      def __repr__(self):
          return f"Vector({self.x}, {self.y})"

      def __add__(self, other):
          x = self.x + other.x
          y = self.y + other.y
          return Vector(x, y)

      def __mul__(self, factor):
          x = self.x * factor
          y = self.y * factor
          return Vector(x, y)

      def __eq__(self, other):
          if not isinstance(other, Vector):
              return NotImplemented
          return (self.x, self.y) == (other.x, other.y)
solutionNote: Each operator returns a new `Vector`, so they can be combined, as in `position + speed * 2`.
wrongAnswers:
  - code: |
      class Vector:
          def __init__(self, x, y):
              self.x = x
              self.y = y

          def __repr__(self):
              return f"Vector({self.x}, {self.y})"

          def __add__(self, other):
              x = self.x + other.x
              y = self.y + other.y
              return Vector(x, y)

          def __mul__(self, factor):
              x = self.x * factor
              y = self.y * factor
              return Vector(x, y)

          def __eq__(self, other):
              return (self.x, self.y) == (other.x, other.y)
    message: Comparing a vector with another type raises an error, because that object has no `x` or `y`.
  - code: |
      class Vector:
          def __init__(self, x, y):
              self.x = x
              self.y = y

          def __repr__(self):
              return f"Vector({self.x}, {self.y})"

          def __add__(self, other):
              self.x += other.x
              self.y += other.y
              return self

          def __mul__(self, factor):
              x = self.x * factor
              y = self.y * factor
              return Vector(x, y)

          def __eq__(self, other):
              if not isinstance(other, Vector):
                  return NotImplemented
              return (self.x, self.y) == (other.x, other.y)
    message: Adding changes the vector on the left of the `+`. The sum should be a new object.
hints:
  - Which special method does Python call for each operator? Which one does a list use to show its items?
  - You need `__repr__`, `__add__`, `__mul__` and `__eq__`. With no `__str__`, `print` uses `__repr__` too.
  - In `__eq__`, return `NotImplemented` if the other object isn't a `Vector`.
cases:
  - { testCode: 'print(Vector(1, 2) + Vector(3, 5))', expectedOutput: 'Vector(4, 7)' }
  - { testCode: 'print([Vector(2, -1) * 3])', expectedOutput: '[Vector(6, -3)]' }
  - { testCode: 'Vector(1, 2) == Vector(1, 2)', expectedValue: 'True' }
  - testCode: |
      a = Vector(1, 2)
      (a == Vector(1, 9), a == Vector(9, 2))
    expectedValue: '(False, False)'
    isHidden: true
  - { testCode: 'Vector(1, 2) == (1, 2)', expectedValue: 'False', isHidden: true }
  - testCode: |
      a, b = Vector(0, 1), Vector(4, 5)
      print(a + b * 2, a, b)
    expectedOutput: Vector(8, 11) Vector(0, 1) Vector(4, 5)
    isHidden: true
  - testCode: |
      class Point:
          x, y = 1, 2

      a = Vector(1, 2)
      (a == "Vector(1, 2)", a == Point())
    expectedValue: '(False, False)'
    isHidden: true
  - testCode: 'print((Vector(1, 2) + Vector(3, 5)) * 2)'
    expectedOutput: 'Vector(8, 14)'
    isHidden: true
