id: print-the-use-by-date
title: Calculate the use-by date
estMinutes: 4
task: |
  Return the date that comes some days after another.

  A milk factory needs labels. Finish `get_use_by(packed, days)`, where `packed` is a date in ISO format and `days` is how long the milk stays fresh.

  Return the date that many days later, as a string with a two-digit day, a two-digit month and the year. `get_use_by("2027-01-28", 7)` should return `"04/02/2027"`.
starterCode: |
  from datetime import date, timedelta


  def get_use_by(packed, days):
      return packed
solutionCode: |
  from datetime import date, timedelta


  def get_use_by(packed, days):
      start = date.fromisoformat(packed)
      end = start + timedelta(days=days)
      return end.strftime("%d/%m/%Y")
solutionNote: "`timedelta` knows about month lengths and leap years, so your code doesn't have to."
wrongAnswers:
  - code: |
      from datetime import date, timedelta


      def get_use_by(packed, days):
          start = date.fromisoformat(packed)
          end = start + timedelta(days=days)
          return end.strftime("%d/%M/%Y")
    message: The month is always `00`. Capital letters matter in a date format, and `%M` means minutes.
  - code: |
      from datetime import date, timedelta


      def get_use_by(packed, days):
          start = date.fromisoformat(packed)
          end = start + timedelta(days=days)
          return str(end)
    message: The date is right, but it is still in ISO format. The label starts with the day, and uses slashes.
  - code: |
      from datetime import date, timedelta


      def get_use_by(packed, days):
          start = date.fromisoformat(packed)
          end = start + timedelta(days=days)
          return end.strftime("%d/%m/%y")
    message: The year has only two digits. Capital letters matter in a date format.
distractorLines:
  - '    end = start + days'
  - '    return end.strftime("%d/%M/%Y")'
hints:
  - There are three steps. Parse the text, add a duration, and format the result.
  - Use `date.fromisoformat()`, then `timedelta(days=days)`, then `strftime()` with `%d`, `%m` and `%Y`.
cases:
  - { testCode: 'get_use_by("2027-01-28", 7)', expectedValue: '"04/02/2027"' }
  - { testCode: 'get_use_by("2027-12-20", 30)', expectedValue: '"19/01/2028"' }
  - { testCode: 'get_use_by("2028-02-27", 2)', expectedValue: '"29/02/2028"' }
  - { testCode: 'get_use_by("2027-02-27", 216)', expectedValue: '"01/10/2027"', isHidden: true }
  - testCode: 'get_use_by("2026-12-31", 1)'
    expectedValue: '"01/01/2027"'
    isHidden: true
