title: '1st, 2nd, 3rd'
kind: write
difficulty: hard
lessonId: elif-and-nesting
estMinutes: 8
task: |
  Add the right English ending to a runner's position in a race.

  Read a whole number that is 1 or more. Its last digit chooses the ending: `st` for 1, `nd` for 2, `rd` for 3, and `th` for any other digit.

  There's one exception. A number whose last two digits are 11, 12 or 13 always gets `th`.

  Print the number and its ending, with no space. For `22`, print `22nd`. For `12`, print `12th`.
solutionCode: |
  position = int(input("Position: "))
  last_digit = position % 10
  if 11 <= position % 100 <= 13:
      suffix = "th"
  elif last_digit == 1:
      suffix = "st"
  elif last_digit == 2:
      suffix = "nd"
  elif last_digit == 3:
      suffix = "rd"
  else:
      suffix = "th"
  print(f"{position}{suffix}")
solutionNote: The exception is tested first, so the other branches need to look only at the last digit.
wrongAnswers:
  - code: |
      position = int(input("Position: "))
      last_digit = position % 10
      if last_digit == 1:
          suffix = "st"
      elif last_digit == 2:
          suffix = "nd"
      elif last_digit == 3:
          suffix = "rd"
      else:
          suffix = "th"
      print(f"{position}{suffix}")
    message: You print `12nd`. The last digit chooses the ending before the exception has a chance to.
  - code: |
      position = int(input("Position: "))
      last_digit = position % 10
      if 11 <= position <= 13:
          suffix = "th"
      elif last_digit == 1:
          suffix = "st"
      elif last_digit == 2:
          suffix = "nd"
      elif last_digit == 3:
          suffix = "rd"
      else:
          suffix = "th"
      print(f"{position}{suffix}")
    message: '11, 12 and 13 are right, but 111 is not. The exception is about the last two digits of any number.'
hints:
  - '`% 10` gives the last digit of a number. What gives the last two?'
  - In a chain, the first true test wins. Should the rule or the exception come first?
  - Let each branch keep the ending in a variable, and print once at the end with an f-string.
cases:
  - { stdin: '22', expectedOutput: '22nd' }
  - { stdin: '12', expectedOutput: '12th' }
  - { stdin: '1', expectedOutput: '1st' }
  - { stdin: '11', expectedOutput: '11th', isHidden: true }
  - { stdin: '13', expectedOutput: '13th', isHidden: true }
  - { stdin: '103', expectedOutput: '103rd', isHidden: true }
  - { stdin: '111', expectedOutput: '111th', isHidden: true }
  - { stdin: '91', expectedOutput: '91st', isHidden: true }
  - { stdin: '40', expectedOutput: '40th', isHidden: true }
  - { stdin: '1012', expectedOutput: '1012th', isHidden: true }
  - { stdin: '121', expectedOutput: '121st', isHidden: true }
  - { stdin: '213', expectedOutput: '213th', isHidden: true }
equivalentMutants:
  - from: 'if 11 <= position % 100 <= 13:'
    to: 'if 10 <= position % 100 <= 13:'
    reason: A number that ends in 10 gets "th" from the else branch too.
  - from: 'if 11 <= position % 100 <= 13:'
    to: 'if 11 <= position % 100 <= 14:'
    reason: A number that ends in 14 gets "th" from the else branch too.
