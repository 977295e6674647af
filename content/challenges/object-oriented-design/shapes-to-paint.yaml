title: Shapes to paint
kind: write
difficulty: medium
isClassic: true
lessonId: composition-and-interfaces
estMinutes: 12
task: |
  Write an abstract base class for shapes, and two shapes that use it.

  You're painting big shapes on a playground, and one tin of paint covers 5 square metres.

  Define an abstract class `Shape` with two methods:

  - `get_area()` is abstract, so `Shape()` raises `TypeError`.
  - `count_tins()` returns how many whole tins you must buy. It must work for any subclass.

  Then define the subclasses `Rectangle(width, height)` and `Circle(radius)`. A circle's area is `math.pi` times the radius squared. Don't round the areas.

  `Rectangle(4, 3)` has an area of `12`, and needs `3` tins.
solutionCode: |
  import math
  from abc import ABC, abstractmethod


  class Shape(ABC):
      @abstractmethod
      def get_area(self):
          pass

      def count_tins(self):
          area = self.get_area()
          return math.ceil(area / 5)


  class Rectangle(Shape):
      def __init__(self, width, height):
          self.width = width
          self.height = height

      def get_area(self):
          return self.width * self.height


  class Circle(Shape):
      def __init__(self, radius):
          self.radius = radius

      def get_area(self):
          return math.pi * self.radius**2
solutionNote: '`count_tins` is written once and relies only on `get_area`, which every shape is forced to have.'
wrongAnswers:
  - code: |
      import math
      from abc import ABC, abstractmethod


      class Shape:
          @abstractmethod
          def get_area(self):
              pass

          def count_tins(self):
              area = self.get_area()
              return math.ceil(area / 5)


      class Rectangle(Shape):
          def __init__(self, width, height):
              self.width = width
              self.height = height

          def get_area(self):
              return self.width * self.height


      class Circle(Shape):
          def __init__(self, radius):
              self.radius = radius

          def get_area(self):
              return math.pi * self.radius**2
    message: A plain `Shape` can still be created. Python refuses only when the class inherits from `ABC` and has an abstract method.
  - code: |
      import math
      from abc import ABC, abstractmethod


      class Shape(ABC):
          @abstractmethod
          def get_area(self):
              pass

          def count_tins(self):
              area = self.get_area()
              return round(area / 5)


      class Rectangle(Shape):
          def __init__(self, width, height):
              self.width = width
              self.height = height

          def get_area(self):
              return self.width * self.height


      class Circle(Shape):
          def __init__(self, radius):
              self.radius = radius

          def get_area(self):
              return math.pi * self.radius**2
    message: Sometimes there's too little paint. Even a small part of a tin means buying a whole one.
  - code: |
      import math
      from abc import ABC, abstractmethod


      class Shape(ABC):
          @abstractmethod
          def get_area(self):
              pass

          def count_tins(self):
              area = self.get_area()
              return int(area // 5) + 1


      class Rectangle(Shape):
          def __init__(self, width, height):
              self.width = width
              self.height = height

          def get_area(self):
              return self.width * self.height


      class Circle(Shape):
          def __init__(self, radius):
              self.radius = radius

          def get_area(self):
              return math.pi * self.radius**2
    message: You buy one tin too many when the area needs an exact number of tins.
hints:
  - Which method is different for every shape, and which is the same for all of them?
  - '`Shape` inherits from `ABC`, and `get_area` goes under `@abstractmethod`. Both names come from the `abc` module.'
  - In `Shape`, `count_tins` can call `self.get_area()`. Divide by 5, and round up with `math.ceil()`.
cases:
  - testCode: |
      shape = Rectangle(4, 3)
      (shape.get_area(), shape.count_tins())
    expectedValue: '(12, 3)'
  - testCode: |
      shape = Circle(3)
      area = round(shape.get_area(), 3)
      (area, shape.count_tins())
    expectedValue: '(28.274, 6)'
  - { testCode: 'Shape()', expectedError: TypeError }
  - { testCode: 'Rectangle(10, 5).count_tins()', expectedValue: '10', isHidden: true }
  - testCode: |
      class Star(Shape):
          def get_area(self):
              return 5.5

      Star().count_tins()
    expectedValue: '2'
    isHidden: true
  - testCode: '(issubclass(Circle, Shape), issubclass(Rectangle, Shape))'
    expectedValue: '(True, True)'
    isHidden: true
  - testCode: |
      # This subclass has no get_area method.
      class Cloud(Shape):
          pass

      Cloud()
    expectedError: TypeError
    isHidden: true
