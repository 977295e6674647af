title: Turn the date round
kind: write
difficulty: easy
lessonId: slicing
estMinutes: 4
task: |
  Rewrite a date so that the day comes first.

  A library's computer stores each date as year, month and day, with dashes between them. Its readers expect day, month and year, with slashes.

  Read a date and print it in the readers' way. For `2031-05-14`, print `14/05/2031`.

  The year always has four digits. The month and the day always have two, and they keep any zero at the front.
solutionCode: |
  date = input("Date: ")
  year = date[:4]
  month = date[5:7]
  day = date[8:]
  print(day, month, year, sep="/")
solutionNote: The three parts stay as strings, so a zero at the front is never lost.
wrongAnswers:
  - code: |
      date = input("Date: ")
      year = date[:4]
      month = date[5:7]
      day = date[8:]
      print(month, day, year, sep="/")
    message: The month and the day have changed places. In the stored date, the month is the middle part.
  - code: |
      date = input("Date: ")
      year = date[:4]
      month = date[5:6]
      day = date[8:]
      print(day, month, year, sep="/")
    message: The month has lost its second digit. A slice ends just before its stop.
  - code: |
      date = input("Date: ")
      year = date[:4]
      month = int(date[5:7])
      day = int(date[8:])
      print(day, month, year, sep="/")
    message: The zeros at the front have gone. A number doesn't keep them, but a string does.
hints:
  - Write the indexes under `2031-05-14`, starting from 0. Where are the two dashes?
  - Take three slices that leave the dashes out. The year is `date[:4]`.
  - Print the parts in the new order, with `sep` or `+` to add the slashes.
cases:
  - { stdin: '2031-05-14', expectedOutput: '14/05/2031' }
  - { stdin: '1999-12-31', expectedOutput: '31/12/1999' }
  - { stdin: '2040-01-02', expectedOutput: '02/01/2040', isHidden: true }
  - { stdin: '2020-10-20', expectedOutput: '20/10/2020', isHidden: true }
