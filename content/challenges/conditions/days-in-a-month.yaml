title: Days in a month
kind: write
difficulty: easy
lessonId: match
estMinutes: 5
task: |
  Use `match` to print how many days a month has.

  A calendar app stores each month as a number from 1 to 12. Months 4, 6, 9 and 11 have 30 days. Month 2 has 28, because we're ignoring leap years. The other months have 31.

  Read a whole number. For `9`, print `30 days`. If the number isn't from 1 to 12, print `No such month`.
solutionCode: |
  month = int(input("Month: "))
  match month:
      case 2:
          print("28 days")
      case 4 | 6 | 9 | 11:
          print("30 days")
      case _ if 1 <= month <= 12:
          print("31 days")
      case _:
          print("No such month")
solutionNote: The short months are matched first, so one guard covers all seven long ones.
wrongAnswers:
  - code: |
      month = input("Month: ")
      match month:
          case 2:
              print("28 days")
          case 4 | 6 | 9 | 11:
              print("30 days")
          case _ if 1 <= month <= 12:
              print("31 days")
          case _:
              print("No such month")
    message: The month is still a string, so Python can't compare it with a number. `input` always gives text.
  - code: |
      month = input("Month: ")
      match month:
          case 2:
              print("28 days")
          case 4 | 6 | 9 | 11:
              print("30 days")
          case 1 | 3 | 5 | 7 | 8 | 10 | 12:
              print("31 days")
          case _:
              print("No such month")
    message: No month ever matches. The string `"9"` and the number `9` are different values, so the input and the patterns need the same type.
  - code: |
      month = int(input("Month: "))
      match month:
          case 2:
              print("28 days")
          case 4 | 6 | 9 | 11:
              print("30 days")
          case _:
              print("31 days")
    message: A number such as 13 gets 31 days. What's left after the short months includes numbers that aren't months at all.
hints:
  - There are four possible answers. How can one `case` accept several numbers?
  - Convert the input with `int`, and put `|` between the months that have the same length.
  - List the long months too, or accept them with a guard. Finish with `case _:` for every other number.
cases:
  - { stdin: '9', expectedOutput: '30 days' }
  - { stdin: '2', expectedOutput: '28 days' }
  - { stdin: '13', expectedOutput: No such month }
  - { stdin: '1', expectedOutput: '31 days', isHidden: true }
  - { stdin: '4', expectedOutput: '30 days', isHidden: true }
  - { stdin: '6', expectedOutput: '30 days', isHidden: true }
  - { stdin: '8', expectedOutput: '31 days', isHidden: true }
  - { stdin: '11', expectedOutput: '30 days', isHidden: true }
  - { stdin: '12', expectedOutput: '31 days', isHidden: true }
  - { stdin: '0', expectedOutput: No such month, isHidden: true }
  - { stdin: '-1', expectedOutput: No such month, isHidden: true }
  - { stdin: '3', expectedOutput: '31 days', isHidden: true }
  - { stdin: '5', expectedOutput: '31 days', isHidden: true }
  - { stdin: '7', expectedOutput: '31 days', isHidden: true }
  - { stdin: '10', expectedOutput: '31 days', isHidden: true }
  - { description: Uses `match`, requiresAnyOf: [match] }
