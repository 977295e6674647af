title: The impossible score
kind: debug
difficulty: easy
lessonId: asking-for-input
estMinutes: 3
task: |
  Fix a quiz score that comes out far too big.

  In the last round of a quiz, a team's points are doubled, and then a bonus is added. The program reads the points and then the bonus. Both are whole numbers.

  For `5` and `3`, it should print `Score: 13`. At the moment, it prints `Score: 553`.
starterCode: |
  points = input("Points? ")
  bonus = input("Bonus? ")
  score = points + points + bonus
  print("Score:", score)
solutionCode: |
  points = int(input("Points? "))
  bonus = int(input("Bonus? "))
  score = points + points + bonus
  print("Score:", score)
solutionNote: The sum needed no change, because `+` adds as soon as its values are numbers.
wrongAnswers:
  - code: |
      points = input("Points? ")
      bonus = input("Bonus? ")
      score = points + points + bonus
      print("Score:", score)
    message: The digits are joined, not added. The answers are still strings at the moment when `+` uses them.
  - code: |
      points = int(input("Points? "))
      bonus = input("Bonus? ")
      score = points + points + bonus
      print("Score:", score)
    message: The points are a number now, but the bonus is still a string. `+` can't mix the two types.
hints:
  - Look at the digits of `553`. Where did each one come from?
  - '`+` joins strings and adds numbers. Which of those does `input` give you?'
  - Convert both answers to integers before the line that adds them.
cases:
  - { stdin: "5\n3", expectedOutput: 'Score: 13' }
  - { stdin: "12\n0", expectedOutput: 'Score: 24' }
  - { stdin: "0\n7", expectedOutput: 'Score: 7', isHidden: true }
  - { stdin: "40\n25", expectedOutput: 'Score: 105', isHidden: true }
