title: The same stamp twice
kind: debug
difficulty: medium
lessonId: dataclasses-and-enums
estMinutes: 6
task: |
  Make a stamp album notice when two stamps are the same.

  Two stamps should be equal when they have the same `country` and the same `year`. But `Stamp("Peru", 1990) == Stamp("Peru", 1990)` is `False`, and `count_different` says that a list of those two has `2` different stamps.

  Repair the program so that the answers are `True` and `1`.
starterCode: |
  class Stamp:
      def __init__(self, country, year):
          self.country = country
          self.year = year


  def count_different(stamps):
      return len(set(stamps))
solutionCode: |
  from dataclasses import dataclass


  @dataclass(frozen=True)
  class Stamp:
      country: str
      year: int


  def count_different(stamps):
      return len(set(stamps))
solutionNote: A frozen dataclass compares by its fields and can go in a set, with no methods to write.
wrongAnswers:
  - code: |
      class Stamp:
          def __init__(self, country, year):
              self.country = country
              self.year = year


      def count_different(stamps):
          return len(set(stamps))
    message: Two matching stamps are still unequal. Unless a class says otherwise, `==` asks whether they are the very same object.
  - code: |
      from dataclasses import dataclass


      @dataclass
      class Stamp:
          country: str
          year: int


      def count_different(stamps):
          return len(set(stamps))
    message: "`==` works now, but a stamp can't go in a set any more. A set needs objects that are hashable."
hints:
  - What does `==` compare when a class says nothing about it?
  - A dataclass writes `__eq__` for you, from its fields.
  - A set accepts a dataclass only when its fields can't be changed. Which option of `@dataclass` does that?
cases:
  - testCode: |
      one = Stamp("Peru", 1990)
      one == Stamp("Peru", 1990)
    expectedValue: 'True'
  - testCode: |
      one = Stamp("Peru", 1990)
      two = Stamp("Peru", 1990)
      count_different([one, two])
    expectedValue: '1'
  - testCode: |
      one = Stamp("Peru", 1990)
      (one == Stamp("Peru", 2001), one == Stamp("Mali", 1990))
    expectedValue: '(False, False)'
    isHidden: true
  - testCode: |
      count_different([
          Stamp("Peru", 1990),
          Stamp("Mali", 1990),
          Stamp("Peru", 2001),
          Stamp("Mali", 1990),
      ])
    expectedValue: '3'
    isHidden: true
  - testCode: |
      stamp = Stamp("Fiji", 1975)
      (stamp.country, stamp.year)
    expectedValue: '("Fiji", 1975)'
    isHidden: true
