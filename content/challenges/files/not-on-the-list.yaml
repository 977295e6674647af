title: Not on the list
kind: debug
difficulty: easy
lessonId: with-and-file-modes
estMinutes: 4
task: |
  Fix the door of a club that lets only one member in.

  `club.txt` has one name on each line: `Amara`, `Li Wei` and `Tom`.

  `is_member(name)` should return `True` when `name` is exactly one of the names in the file, and `False` otherwise. It finds Tom, but not Amara or Li Wei.
starterCode: |
  def is_member(name):
      with open("club.txt") as file:
          for line in file:
              if line == name:
                  return True
      return False
solutionCode: |
  def is_member(name):
      with open("club.txt") as file:
          for line in file:
              if line.strip() == name:
                  return True
      return False
solutionNote: '`strip()` removes a newline when there is one, so the last line works like all the others.'
wrongAnswers:
  - code: |
      def is_member(name):
          with open("club.txt") as file:
              for line in file:
                  if line == name:
                      return True
          return False
    message: Only the name on the last line is found. Every other line ends with a character that you cannot see.
  - code: |
      def is_member(name):
          with open("club.txt") as file:
              for line in file:
                  if name in line:
                      return True
          return False
    message: Part of a name, such as `Li`, now opens the door too. The whole name has to match.
  - code: |
      def is_member(name):
          with open("club.txt") as file:
              for line in file:
                  if line[:-1] == name:
                      return True
          return False
    message: Now the last name is the one that's missed. A file's last line doesn't always end with a newline.
hints:
  - What is different about the last line of the file?
  - Put each line in a list and print it, as in `print([line])`. That shows every character.
  - Remove the white space from the end of each line before you compare it.
cases:
  - files:
      club.txt: "Amara\nLi Wei\nTom"
    testCode: is_member("Amara")
    expectedValue: 'True'
  - files:
      club.txt: "Amara\nLi Wei\nTom"
    testCode: is_member("Zoe")
    expectedValue: 'False'
  - files:
      club.txt: "Amara\nLi Wei\nTom"
    testCode: is_member("Tom")
    expectedValue: 'True'
    isHidden: true
  - files:
      club.txt: "Amara\nLi Wei\nTom"
    testCode: is_member("Li")
    expectedValue: 'False'
    isHidden: true
  - files:
      club.txt: "Sam\nJo Ann\n"
    testCode: is_member("Jo Ann")
    expectedValue: 'True'
    isHidden: true
  - files:
      club.txt: "Sam\nJo Ann\n"
    testCode: '(is_member("sam"), is_member("Ann"))'
    expectedValue: '(False, False)'
    isHidden: true
