title: Resize a photo
kind: write
difficulty: medium
lessonId: properties
estMinutes: 9
task: |
  Keep a photo's shape when its width or its height is changed.

  A photo looks stretched if only one side changes. Define a class `Photo`, created as `Photo(width, height)`.

  Both `width` and `height` can be read and assigned like attributes. Assigning to either one changes the other in the same proportion. Sizes are always above 0, and aren't rounded.

  With `photo = Photo(400, 300)`, the line `photo.width = 200` makes `photo.height` equal to `150`.
solutionCode: |
  class Photo:
      def __init__(self, width, height):
          self.width = width
          self._ratio = width / height

      @property
      def height(self):
          return self.width / self._ratio

      @height.setter
      def height(self, value):
          self.width = value * self._ratio
solutionNote: Only one side is stored and the other is calculated, so the two can never disagree.
wrongAnswers:
  - code: |
      class Photo:
          def __init__(self, width, height):
              self.width = width
              self.height = height
    message: Changing one side leaves the other as it was. Assigning to an ordinary attribute runs none of your code.
  - code: |
      class Photo:
          def __init__(self, width, height):
              self.width = width
              self._ratio = width / height

          @property
          def height(self):
              return self.width / self._ratio
    message: The height can be read, but not assigned. A property needs a second method for that.
hints:
  - Which number stays the same however the photo is resized?
  - Store the width, and the width divided by the height. A `height` property can calculate its value from those two.
  - The setter for `height` doesn't need to store a height. It can change the width instead.
cases:
  - testCode: |
      photo = Photo(400, 300)
      photo.width = 200
      (photo.width, photo.height)
    expectedValue: '(200, 150)'
  - testCode: |
      photo = Photo(400, 300)
      photo.height = 600
      (photo.width, photo.height)
    expectedValue: '(800, 600)'
  - testCode: |
      photo = Photo(90, 160)
      (photo.width, photo.height)
    expectedValue: '(90, 160)'
    isHidden: true
  - testCode: |
      photo = Photo(20, 10)
      photo.height = 40
      photo.width = 5
      (photo.width, photo.height)
    expectedValue: '(5, 2.5)'
    isHidden: true
  - testCode: |
      wide, tall = Photo(4, 1), Photo(1, 4)
      wide.width = 8
      (wide.height, tall.height)
    expectedValue: '(2, 4)'
    isHidden: true
  - testCode: |
      photo = Photo(10, 20)
      photo.height = 5
      (photo.width, photo.height)
    expectedValue: '(2.5, 5)'
    isHidden: true
