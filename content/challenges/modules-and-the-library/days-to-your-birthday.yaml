title: Days to your birthday
kind: write
difficulty: medium
lessonId: dates-and-times
estMinutes: 8
task: |
  Count the days until the next birthday.

  Define `count_days(today, born)`. Both arguments are strings in ISO format: today's date, and a date of birth. Return the number of days until that person's next birthday, as an integer.

  If the birthday is today, return `0`. Nobody here was born on 29 February.

  For example, `count_days("2031-05-14", "2017-06-01")` returns `18`.
solutionCode: |
  from datetime import date


  def count_days(today, born):
      start = date.fromisoformat(today)
      birth = date.fromisoformat(born)
      month, day = birth.month, birth.day
      party = date(start.year, month, day)
      if party < start:
          party = date(start.year + 1, month, day)
      return (party - start).days
solutionNote: It builds the real date of the next birthday, so the subtraction counts any leap day on the way.
wrongAnswers:
  - code: |
      from datetime import date


      def count_days(today, born):
          start = date.fromisoformat(today)
          birth = date.fromisoformat(born)
          month, day = birth.month, birth.day
          party = date(start.year, month, day)
          return (party - start).days
    message: The answer is negative when this year's birthday has passed. The next one is then in another year.
  - code: |
      from datetime import date


      def count_days(today, born):
          start = date.fromisoformat(today)
          birth = date.fromisoformat(born)
          month, day = birth.month, birth.day
          party = date(start.year, month, day)
          if party <= start:
              party = date(start.year + 1, month, day)
          return (party - start).days
    message: On the birthday itself, you count the days to next year's. The answer should be 0.
  - code: |
      from datetime import date


      def count_days(today, born):
          start = date.fromisoformat(today)
          birth = date.fromisoformat(born)
          month, day = birth.month, birth.day
          party = date(start.year, month, day)
          return (party - start).days % 365
    message: You're one day short when a 29 February comes before the birthday. Not every year has 365 days.
hints:
  - The year of birth doesn't matter. In which two years could the next birthday be?
  - Build a `date` from today's year and the birthday's month and day. If that is before today, build it again with the next year.
  - Subtracting two dates gives a `timedelta`, and its `days` is the answer.
cases:
  - { testCode: 'count_days("2031-05-14", "2017-06-01")', expectedValue: '18' }
  - { testCode: 'count_days("2030-12-30", "2016-01-02")', expectedValue: '3' }
  - { testCode: 'count_days("2031-05-14", "2000-05-14")', expectedValue: '0', isHidden: true }
  - { testCode: 'count_days("2031-05-14", "2017-05-13")', expectedValue: '365', isHidden: true }
  - { testCode: 'count_days("2032-02-28", "2015-03-01")', expectedValue: '2', isHidden: true }
  - { testCode: 'count_days("2031-05-14", "2016-03-20")', expectedValue: '311', isHidden: true }
