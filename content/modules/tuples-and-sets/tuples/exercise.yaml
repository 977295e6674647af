id: check-the-use-by-date
title: Check the use-by date
estMinutes: 3
task: |
  Compare today's date with a use-by date.

  A food's use-by date is the last day on which it's safe to eat. It's stored in `use_by` as a tuple of year, month and day. The program reads today's day, month and year.

  Make a tuple called `today` with its parts in the same order as `use_by`. Print `Out of date` if today is later than the use-by date, and `Still good` otherwise. We also try other dates in `use_by`.
starterCode: |
  use_by = (2030, 6, 15)
  day = int(input("Day: "))
  month = int(input("Month: "))
  year = int(input("Year: "))
solutionCode: |
  use_by = (2030, 6, 15)
  day = int(input("Day: "))
  month = int(input("Month: "))
  year = int(input("Year: "))
  today = (year, month, day)
  if today > use_by:
      print("Out of date")
  else:
      print("Still good")
solutionNote: With the year first, one comparison of tuples does the work of three.
wrongAnswers:
  - code: |
      use_by = (2030, 6, 15)
      day = int(input("Day: "))
      month = int(input("Month: "))
      year = int(input("Year: "))
      today = (day, month, year)
      if today > use_by:
          print("Out of date")
      else:
          print("Still good")
    message: Your tuple starts with the day, but `use_by` starts with the year. Tuples are compared item by item, so a day is being compared with a year.
  - code: |
      use_by = (2030, 6, 15)
      day = int(input("Day: "))
      month = int(input("Month: "))
      year = int(input("Year: "))
      today = (year, month, day)
      if today >= use_by:
          print("Out of date")
      else:
          print("Still good")
    message: You call the food out of date on the use-by date itself. On that day, it is still good.
distractorLines:
  - today = (day, month, year)
  - today = [year, month, day]
hints:
  - Tuples compare from the left, so the year must come first and the day last.
  - One comparison, `today > use_by`, deals with the year, the month and the day.
cases:
  - stdin: "2\n7\n2030"
    expectedOutput: Out of date
  - stdin: "31\n12\n2029"
    expectedOutput: Still good
  - stdin: "20\n5\n2030"
    expectedOutput: Still good
    isHidden: true
  - stdin: "1\n2\n2032"
    expectedOutput: Out of date
    isHidden: true
  - stdin: "15\n6\n2030"
    expectedOutput: Still good
  - stdin: "16\n6\n2030"
    expectedOutput: Out of date
    isHidden: true
  - stdin: "9\n1\n2031"
    testCode: today
    expectedValue: (2031, 1, 9)
  - stdin: "1\n3\n2028"
    startingValues: { use_by: '(2028, 2, 29)' }
    expectedOutput: Out of date
    isHidden: true
  - stdin: "31\n12\n2033"
    startingValues: { use_by: '(2034, 1, 1)' }
    expectedOutput: Still good
    isHidden: true
  - { stdin: "20\n6\n2029", expectedOutput: 'Still good', isHidden: true }
