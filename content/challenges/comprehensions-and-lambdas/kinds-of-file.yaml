title: Kinds of file
kind: write
difficulty: easy
lessonId: dict-and-set-comprehensions
estMinutes: 5
task: |
  Return the set of file extensions in a list of downloads.

  A file's extension is the part of its name after the **last** dot. A name with no dot has no extension. No name starts or ends with a dot.

  Define `get_extensions(names)` with a set comprehension. Give each extension in lower case.

  `get_extensions(["a.JPG", "b.jpg"])` returns `{"jpg"}`.
solutionCode: |
  def get_extensions(names):
      return {
          name.split(".")[-1].lower()
          for name in names
          if "." in name
      }
solutionNote: Each extension is put in lower case before it enters the set, so the set removes every repeat.
wrongAnswers:
  - code: |
      def get_extensions(names):
          return {
              name.split(".")[1].lower()
              for name in names
              if "." in name
          }
    message: A name with two dots gives its middle part. The extension is always the last part.
  - code: |
      def get_extensions(names):
          return {
              name.split(".")[-1].lower()
              for name in names
          }
    message: A name with no dot is treated as an extension. Leave those names out.
hints:
  - Solve it for one name first. What does `split(".")` give for `my.cat.png`?
  - The index `-1` picks the last piece. An `if` at the end of the comprehension can skip names with no dot.
cases:
  - { testCode: 'get_extensions(["a.JPG", "b.jpg"])', expectedValue: '{"jpg"}' }
  - { testCode: 'get_extensions(["notes", "game.py"])', expectedValue: '{"py"}' }
  - { testCode: 'get_extensions(["my.cat.png"])', expectedValue: '{"png"}', isHidden: true }
  - testCode: get_extensions(["cv.pdf", "song.Mp3", "x.c"])
    expectedValue: '{"c", "mp3", "pdf"}'
    isHidden: true
  - { testCode: 'get_extensions([])', expectedValue: set(), isHidden: true }
  - { description: Uses a set comprehension, requiresAnyOf: [set-comprehension] }
