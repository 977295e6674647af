title: Ten comes after nine
kind: write
difficulty: medium
lessonId: lambda-and-sort-keys
estMinutes: 8
task: |
  Sort file names by the number in them.

  An ordinary sort puts `song10` before `song9`, because it compares one character at a time.

  Define `sort_names(names)`, which returns a sorted list. Each name is in lower case, and has exactly one whole number somewhere in it. The smallest number comes first. Names with the same number go in the order of an ordinary sort.

  `sort_names(["song10", "song9"])` returns `["song9", "song10"]`.
solutionCode: |
  def get_sort_key(name):
      digits = [
          c for c in name if c.isdigit()
      ]
      return int("".join(digits)), name


  def sort_names(names):
      return sorted(
          names, key=get_sort_key
      )
solutionNote: The key is a tuple, so the name itself is compared only when two numbers are equal.
wrongAnswers:
  - code: |
      def get_sort_key(name):
          digits = [
              c for c in name if c.isdigit()
          ]
          return "".join(digits), name


      def sort_names(names):
          return sorted(
              names, key=get_sort_key
          )
    message: '10 still comes before 9. Digits are compared as text until you turn them into a number.'
  - code: |
      def get_sort_key(name):
          digits = [
              c for c in name if c.isdigit()
          ]
          return int("".join(digits))


      def sort_names(names):
          return sorted(
              names, key=get_sort_key
          )
    message: Names with the same number stay in their old order. The key needs a second part to decide between them.
hints:
  - First write a small function that gets the number from one name. Which characters does it need to keep?
  - Keep the characters for which `isdigit` is true, join them, and use `int`.
  - 'Give `sorted` a key that returns a tuple: the number, and then the name.'
cases:
  - { testCode: 'sort_names(["song10", "song9"])', expectedValue: '["song9", "song10"]' }
  - testCode: sort_names(["a20.png", "3rd", "z1.py"])
    expectedValue: '["z1.py", "3rd", "a20.png"]'
  - testCode: sort_names(["map2", "chart2", "z2", "cv1"])
    expectedValue: '["cv1", "chart2", "map2", "z2"]'
    isHidden: true
  - testCode: sort_names(["p100", "p007", "p12", "p0"])
    expectedValue: '["p0", "p007", "p12", "p100"]'
    isHidden: true
  - { testCode: 'sort_names([])', expectedValue: '[]', isHidden: true }
