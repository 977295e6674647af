title: A family of errors
kind: write
difficulty: easy
lessonId: inheritance
estMinutes: 7
task: |
  Define three exceptions for a website that accepts photos.

  Define `UploadError`, and two subclasses of it: `FormatError` and `LimitError`. A caller can then catch one problem, or both with one handler.

  Then define `check_photo(name, size)`:

  - If `name` doesn't end with `.jpg`, it raises `FormatError`.
  - Otherwise, if `size` is more than `10`, it raises `LimitError`.
  - Otherwise, it returns `"OK"`.

  So `check_photo("cat.gif", 2)` raises `FormatError`. The messages are your choice.
solutionCode: |
  class UploadError(Exception):
      pass


  class FormatError(UploadError):
      pass


  class LimitError(UploadError):
      pass


  def check_photo(name, size):
      if not name.endswith(".jpg"):
          raise FormatError(name)
      if size > 10:
          raise LimitError(size)
      return "OK"
solutionNote: The classes need no code of their own, because their names and their base class say everything.
wrongAnswers:
  - code: |
      class UploadError(Exception):
          pass


      class FormatError(Exception):
          pass


      class LimitError(Exception):
          pass


      def check_photo(name, size):
          if not name.endswith(".jpg"):
              raise FormatError(name)
          if size > 10:
              raise LimitError(size)
          return "OK"
    message: A handler for `UploadError` misses your other two exceptions. They aren't subclasses of it.
  - code: |
      class UploadError(Exception):
          pass


      class FormatError(UploadError):
          pass


      class LimitError(UploadError):
          pass


      def check_photo(name, size):
          if not name.endswith(".jpg"):
              raise FormatError(name)
          if size >= 10:
              raise LimitError(size)
          return "OK"
    message: A size of exactly 10 is refused. Only a size above 10 is too big.
hints:
  - Draw the family tree first. Which class is at the top, and what does that one inherit from?
  - '`UploadError` inherits from `Exception`, and the other two inherit from `UploadError`. Each needs only `pass`.'
  - In the function, test the name with `endswith()` before you test the size.
cases:
  - { testCode: 'check_photo("cat.gif", 2)', expectedError: FormatError }
  - { testCode: 'check_photo("cat.jpg", 10)', expectedValue: '"OK"' }
  - testCode: |
      try:
          check_photo("sea.jpg", 50)
      except UploadError:
          print("Refused")
    expectedOutput: Refused
  - { testCode: 'check_photo("sea.jpg", 11)', expectedError: LimitError, isHidden: true }
  - { testCode: 'check_photo("a.jpg.zip", 99)', expectedError: FormatError, isHidden: true }
  - { testCode: 'issubclass(FormatError, UploadError)', expectedValue: 'True', isHidden: true }
  - testCode: 'check_photo("catjpg", 2)'
    expectedError: FormatError
    isHidden: true
  - testCode: |
      try:
          check_photo("sea.jpg", 50)
      except FormatError:
          print("Wrong format")
      except LimitError:
          print("Too big")
    expectedOutput: 'Too big'
    isHidden: true
