title: Download bar
kind: write
difficulty: easy
lessonId: creating-strings
estMinutes: 4
task: |
  Draw a bar that shows how much of a download has finished.

  Read a percentage, as a whole number from 0 to 100. The bar has 10 characters between square brackets: one `#` for every **full** 10%, and dots for the rest.

  After the bar, print a space and the percentage. For `37`, print `[###.......] 37%`.
solutionCode: |
  percent = int(input("Percent: "))
  filled = percent // 10
  empty = 10 - filled
  bar = "#" * filled + "." * empty
  label = str(percent) + "%"
  print("[" + bar + "]", label)
solutionNote: The dots fill whatever the `#` signs leave, so the bar always has 10 characters.
wrongAnswers:
  - code: |
      percent = int(input("Percent: "))
      filled = round(percent / 10)
      empty = 10 - filled
      bar = "#" * filled + "." * empty
      label = str(percent) + "%"
      print("[" + bar + "]", label)
    message: The bar sometimes has one `#` too many. Rounding can go up, but only a full 10% counts.
  - code: |
      percent = int(input("Percent: "))
      filled = percent // 10
      empty = (100 - percent) // 10
      bar = "#" * filled + "." * empty
      label = str(percent) + "%"
      print("[" + bar + "]", label)
    message: The bar is sometimes only 9 characters long. The dots must fill all the space that the `#` signs leave.
  - code: |
      percent = int(input("Percent: "))
      filled = percent // 10
      empty = 10 - filled
      bar = "#" * filled + "." * empty
      print("[" + bar + "]", percent, "%")
    message: There's a space before the `%`. `print` puts one between its arguments, so join these two pieces first.
hints:
  - How many full tens are there in 37, and which operator tells you?
  - '`"#" * 3` is `"###"`. Repeat the dot in the same way, for the rest of the 10 characters.'
  - Join the pieces with `+`. The percentage is a number, so it needs `str` first.
cases:
  - { stdin: '37', expectedOutput: '[###.......] 37%' }
  - { stdin: '80', expectedOutput: '[########..] 80%' }
  - { stdin: '0', expectedOutput: '[..........] 0%', isHidden: true }
  - { stdin: '99', expectedOutput: '[#########.] 99%', isHidden: true }
  - { stdin: '100', expectedOutput: '[##########] 100%', isHidden: true }
