title: The night shop
kind: write
difficulty: easy
lessonId: and-or-not
estMinutes: 4
task: |
  Say whether a shop that works through the night is open.

  The shop opens at 22:00 and closes at 6:00 the next morning. At exactly 22:00 it's open, and at exactly 6:00 it's closed.

  Read the hour, as a whole number from 0 to 23, where 0 is midnight. Print `Open` or `Closed`. For `23`, print `Open`.
solutionCode: |
  hour = int(input("Hour: "))
  if hour >= 22 or hour < 6:
      print("Open")
  else:
      print("Closed")
solutionNote: Midnight splits the opening hours into two parts, and `or` accepts an hour in either of them.
wrongAnswers:
  - code: |
      hour = int(input("Hour: "))
      if 22 <= hour < 6:
          print("Open")
      else:
          print("Closed")
    message: The shop is never open. No hour is both 22 or more and less than 6.
  - code: |
      hour = int(input("Hour: "))
      if hour >= 22 or hour <= 6:
          print("Open")
      else:
          print("Closed")
    message: The shop is still open at 6, which is the moment when it closes.
  - code: |
      hour = int(input("Hour: "))
      if hour > 22 or hour < 6:
          print("Open")
      else:
          print("Closed")
    message: The shop is still closed at 22, which is the moment when it opens.
hints:
  - Write down every hour when the shop is open. Do the numbers make one group, or two?
  - The shop is open late in the evening, and also early in the morning. Write a comparison for each.
  - Only one of your two comparisons has to be true.
cases:
  - { stdin: '23', expectedOutput: Open }
  - { stdin: '14', expectedOutput: Closed }
  - { stdin: '0', expectedOutput: Open }
  - { stdin: '21', expectedOutput: Closed, isHidden: true }
  - { stdin: '22', expectedOutput: Open, isHidden: true }
  - { stdin: '5', expectedOutput: Open, isHidden: true }
  - { stdin: '6', expectedOutput: Closed, isHidden: true }
