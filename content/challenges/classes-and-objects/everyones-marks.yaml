title: Everyone's marks
kind: debug
difficulty: easy
lessonId: class-attributes
estMinutes: 4
task: |
  Stop one pupil's marks from appearing in every report.

  Ada gets a mark of `9`, and Raj gets a `4`. Their `marks` should be `[9]` and `[4]`, but both of them have `[9, 4]`.

  Give every pupil their own marks. `Pupil.pass_mark` must stay shared, so that the school can change it for all its pupils at once.
starterCode: |
  class Pupil:
      pass_mark = 5
      marks = []

      def __init__(self, name):
          self.name = name

      def add_mark(self, mark):
          self.marks.append(mark)

      def has_passed(self):
          best = max(self.marks)
          return best >= self.pass_mark
solutionCode: |
  class Pupil:
      pass_mark = 5

      def __init__(self, name):
          self.name = name
          self.marks = []

      def add_mark(self, mark):
          self.marks.append(mark)

      def has_passed(self):
          best = max(self.marks)
          return best >= self.pass_mark
solutionNote: What belongs to one pupil is created in `__init__`, and what belongs to the school stays on the class.
wrongAnswers:
  - code: |
      class Pupil:
          pass_mark = 5
          marks = []

          def __init__(self, name):
              self.name = name

          def add_mark(self, mark):
              self.marks.append(mark)

          def has_passed(self):
              best = max(self.marks)
              return best >= self.pass_mark
    message: All the pupils still share one list. It is created only once, however many pupils there are.
  - code: |
      class Pupil:
          def __init__(self, name):
              self.name = name
              self.marks = []
              self.pass_mark = 5

          def add_mark(self, mark):
              self.marks.append(mark)

          def has_passed(self):
              best = max(self.marks)
              return best >= self.pass_mark
    message: The marks are separate now, but so is the pass mark. Changing it on the class no longer reaches the pupils.
hints:
  - How many times does the line with `[]` run when you create two pupils?
  - A line in the class's own block runs once. Which method runs again for every new pupil?
cases:
  - testCode: |
      ada, raj = Pupil("Ada"), Pupil("Raj")
      ada.add_mark(9)
      raj.add_mark(4)
      (ada.marks, raj.marks)
    expectedValue: '([9], [4])'
  - testCode: |
      ada = Pupil("Ada")
      ada.add_mark(6)
      Pupil.pass_mark = 7
      ada.has_passed()
    expectedValue: 'False'
  - testCode: |
      ada = Pupil("Ada")
      ada.add_mark(2)
      ada.add_mark(8)
      raj = Pupil("Raj")
      (ada.marks, raj.name, raj.marks)
    expectedValue: '([2, 8], "Raj", [])'
    isHidden: true
  - testCode: |
      ada, raj = Pupil("Ada"), Pupil("Raj")
      ada.add_mark(5)
      raj.add_mark(4)
      (ada.has_passed(), raj.has_passed())
    expectedValue: '(True, False)'
    isHidden: true
