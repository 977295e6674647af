title: Friday the 13th
kind: write
difficulty: easy
lessonId: dates-and-times
estMinutes: 5
task: |
  Find every month of a year in which the 13th is a Friday.

  In some countries, people think that this day is unlucky. Every year has at least one.

  Define `find_fridays(year)`. It returns a list of the numbers of those months, in order, where January is `1`.

  For example, `find_fridays(2026)` returns `[2, 3, 11]`.
solutionCode: |
  from datetime import date


  def find_fridays(year):
      months = []
      for month in range(1, 13):
          day = date(year, month, 13)
          if day.strftime("%A") == "Friday":
              months.append(month)
      return months
solutionNote: It looks at only twelve dates, instead of every day of the year.
wrongAnswers:
  - code: |
      from datetime import date


      def find_fridays(year):
          months = []
          for month in range(1, 12):
              day = date(year, month, 13)
              if day.strftime("%A") == "Friday":
                  months.append(month)
          return months
    message: December is never found. A `range` stops before its second number.
  - code: |
      from datetime import date


      def find_fridays(year):
          months = []
          for month in range(1, 13):
              day = date(year, month, 13)
              if day.weekday() == 5:
                  months.append(month)
          return months
    message: You're finding Saturdays. `weekday()` counts from 0, which is Monday.
hints:
  - How many dates in a year do you really need to look at?
  - Loop over the months, and create `date(year, month, 13)` for each.
  - '`strftime("%A")` gives the name of the day.'
cases:
  - { testCode: 'find_fridays(2026)', expectedValue: '[2, 3, 11]' }
  - { testCode: 'find_fridays(2027)', expectedValue: '[8]' }
  - { testCode: 'find_fridays(2023)', expectedValue: '[1, 10]', isHidden: true }
  - { testCode: 'find_fridays(2024)', expectedValue: '[9, 12]', isHidden: true }
  - testCode: |
      find_fridays(2027)
      find_fridays(2028)
    expectedValue: '[10]'
    isHidden: true
