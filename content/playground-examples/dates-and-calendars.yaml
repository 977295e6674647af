order: 7
topic: Dates and calendars
examples:
  - id: birthday-calendar
    title: The day you were born
    summary: Put your own year, month and day in the Input field.
    code: |
      import calendar
      from datetime import date

      year = int(input("Year? "))
      month = int(input("Month? "))
      day = int(input("Day? "))

      born = date(year, month, day)
      print()
      print(calendar.month(year, month))
      print(f"You arrived on a {born:%A}.")
    stdin: |
      1991
      2
      20
    expectedOutput: |
      Year? 1991
      Month? 2
      Day? 20

         February 1991
      Mo Tu We Th Fr Sa Su
                   1  2  3
       4  5  6  7  8  9 10
      11 12 13 14 15 16 17
      18 19 20 21 22 23 24
      25 26 27 28

      You arrived on a Wednesday.

  - id: year-progress
    title: The year is loading
    summary: See how much of the year has gone, and restyle the bar.
    code: |
      from datetime import date

      width = 24
      today = date.today()
      start = date(today.year, 1, 1)
      end = date(today.year + 1, 1, 1)

      done = (today - start) / (end - start)
      bar = "#" * round(done * width)
      bar = bar.ljust(width, ".")
      print(f"Loading {today.year}...")
      print(f"[{bar}] {done:.0%}")
      left = end - today
      print("Days left:", left.days)
    outputPattern: 'Loading \d{4}\.\.\.\n\[[#.]{24}\] \d+%\nDays left: \d+'

  - id: moon-phase
    title: Draw the Moon
    summary: Change the date to see roughly how the Moon looked on any night.
    code: |
      from datetime import date
      from math import cos, sqrt, tau

      night = date(1969, 7, 20)

      new_moon = date(2000, 1, 6)
      days = (night - new_moon).days
      phase = days / 29.5306 % 1
      side = 1 if phase < 0.5 else -1

      print(f"{night:%d %B %Y}")
      for row in range(-5, 6):
          edge = sqrt(1 - (row / 5.5) ** 2)
          shadow = edge * cos(phase * tau)
          line = ""
          for column in range(-12, 13):
              x = column / 12.5
              if abs(x) > edge:
                  line += " "
              elif x * side > shadow:
                  line += "@"
              else:
                  line += "."
          print(line)
    expectedOutput: |
      20 July 1969
             .......@@@@
          ...........@@@@@@
        .............@@@@@@@@
       ...............@@@@@@@@
      ................@@@@@@@@@
      ................@@@@@@@@@
      ................@@@@@@@@@
       ...............@@@@@@@@
        .............@@@@@@@@
          ...........@@@@@@
             .......@@@@
