title: The lost high scores
kind: debug
difficulty: easy
lessonId: sort-split-and-join
estMinutes: 5
task: |
  Fix the game's table of its three best scores.

  The program reads a line of whole numbers, separated by spaces. It should print the three highest, largest first, each on its own line. With fewer than three, it prints them all.

  For `40 9 100 75`, it should print `100`, `75` and `40`. At the moment, it stops with a `TypeError`, and that isn't its only mistake.
starterCode: |
  scores = []
  for word in input("Scores: ").split():
      scores.append(word)
  scores = scores.sort(reverse=True)
  for score in scores[:3]:
      print(score)
solutionCode: |
  scores = []
  for word in input("Scores: ").split():
      scores.append(int(word))
  scores.sort(reverse=True)
  for score in scores[:3]:
      print(score)
solutionNote: The scores become numbers before they're compared, and `sort` changes the list in place, so there's nothing to assign.
wrongAnswers:
  - code: |
      scores = []
      for word in input("Scores: ").split():
          scores.append(word)
      scores = scores.sort(reverse=True)
      for score in scores[:3]:
          print(score)
    message: The list has been replaced by `None`. That's what a method returns when it works in place.
  - code: |
      scores = []
      for word in input("Scores: ").split():
          scores.append(word)
      scores.sort(reverse=True)
      for score in scores[:3]:
          print(score)
    message: The error has gone, but 9 beats 100. The scores are being compared as text, one character at a time.
hints:
  - Print `scores` just before the last loop. Is it still a list?
  - '`sort` changes its list and returns `None`. Once that is fixed, look at the type of the items.'
  - '`split` always gives strings, and the string `"9"` is bigger than `"100"`.'
cases:
  - { stdin: 40 9 100 75, expectedOutput: "100\n75\n40" }
  - { stdin: 3 8, expectedOutput: "8\n3" }
  - { stdin: 20 5 20 0 110 7, expectedOutput: "110\n20\n20", isHidden: true }
