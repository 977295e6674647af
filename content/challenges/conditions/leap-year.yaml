title: Leap year
kind: write
difficulty: medium
isClassic: true
lessonId: and-or-not
estMinutes: 6
task: |
  Work out whether a year is a leap year.

  A leap year has an extra day, 29 February. These are the rules:

  - A year that divides exactly by 4 is a leap year.
  - But if it also divides exactly by 100, it isn't one.
  - But if it also divides exactly by 400, it is one.

  Read a year, and print `Leap year` or `Normal year`. For `2028`, print `Leap year`. For `2100`, print `Normal year`.
solutionCode: |
  year = int(input("Year: "))
  if year % 400 == 0:
      print("Leap year")
  elif year % 4 == 0 and year % 100 != 0:
      print("Leap year")
  else:
      print("Normal year")
solutionNote: The rule about 400 wins over both of the others, so it is tested first.
wrongAnswers:
  - code: |
      year = int(input("Year: "))
      if year % 4 == 0:
          print("Leap year")
      else:
          print("Normal year")
    message: Every year that divides by 4 comes out as a leap year, even 2100. The rule about 100 never changes your answer.
  - code: |
      year = int(input("Year: "))
      if year % 4 == 0 and year % 100 != 0:
          print("Leap year")
      else:
          print("Normal year")
    message: The year 2000 comes out as a normal year. It divides by 100, but the rule about 400 wins over that one.
hints:
  - How can `%` tell you that one number divides exactly by another?
  - In a chain, the first true test wins. Which of the three rules should win over the others?
  - Test for 400 first. After that, a leap year has to divide by 4 and not by 100.
cases:
  - { stdin: '2028', expectedOutput: Leap year }
  - { stdin: '2100', expectedOutput: Normal year }
  - { stdin: '2031', expectedOutput: Normal year }
  - { stdin: '2000', expectedOutput: Leap year, isHidden: true }
  - { stdin: '1800', expectedOutput: Normal year, isHidden: true }
  - { stdin: '2030', expectedOutput: Normal year, isHidden: true }
  - { stdin: '2400', expectedOutput: Leap year, isHidden: true }
