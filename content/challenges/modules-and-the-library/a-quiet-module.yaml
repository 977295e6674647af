title: A quiet module
kind: write
difficulty: easy
lessonId: imports-and-modules
estMinutes: 5
task: |
  Write a file that works both as a program and as a module.

  Your code is saved as `main.py`, and a friend wants to use it with `import main`.

  Define `count_hours(days)`, which returns the number of hours in that many days.

  When the file is run as a program, it also prints the hours in a week, as `Week: 168`. When it's imported, it prints nothing.
solutionCode: |
  def count_hours(days):
      return days * 24


  if __name__ == "__main__":
      print("Week:", count_hours(7))
solutionNote: The function is defined for everyone, and only the printing depends on how the file was started.
wrongAnswers:
  - code: |
      def count_hours(days):
          return days * 24


      print("Week:", count_hours(7))
    message: 'Your friend sees `Week: 168` too. Importing a module runs all of its code.'
  - code: |
      def count_hours(days):
          return days * 24


      if __name__ == "main":
          print("Week:", count_hours(7))
    message: "It's the wrong way round: the line is printed on import, but not when the file is run. A running program has a special name."
  - code: |
      if __name__ == "__main__":
          def count_hours(days):
              return days * 24

          print("Week:", count_hours(7))
    message: The imported module has no `count_hours`. The function has to be defined however the file is used.
hints:
  - Which variable tells a file whether it was run or imported?
  - In a file that is run, `__name__` is `"__main__"`. Put the printing under an `if`, and keep the function outside it.
cases:
  - { expectedOutput: 'Week: 168' }
  - testCode: |
      import main
      print(main.count_hours(2))
    expectedOutput: '48'
  - { testCode: 'count_hours(30)', expectedValue: '720', isHidden: true }
  - testCode: 'count_hours(1.5)'
    expectedValue: '36'
    isHidden: true
