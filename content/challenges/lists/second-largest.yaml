title: The second largest
kind: write
difficulty: medium
isClassic: true
lessonId: looping-over-lists
estMinutes: 8
task: |
  Find the score that wins the silver medal, without sorting.

  Everyone with the largest score gets gold. Silver goes to the largest score below that.

  Start with `scores = [6, 9, 4, 9, 7]`. We also try other lists, with at least one score. Scores can be negative.

  Print the silver score, which here is `7`. If all the scores are equal, print `No silver`. Don't use Python's own `sort` or `sorted`.
solutionCode: |
  scores = [6, 9, 4, 9, 7]
  gold = max(scores)
  others = []
  for score in scores:
      if score < gold:
          others.append(score)
  if others:
      print(max(others))
  else:
      print("No silver")
solutionNote: Once every gold score is left out, the second largest is the largest that remains.
wrongAnswers:
  - code: |
      scores = [6, 9, 4, 9, 7]
      scores.remove(max(scores))
      if scores:
          print(max(scores))
      else:
          print("No silver")
    message: When two people share the largest score, you give that score silver too. Silver has to be lower than gold.
  - code: |
      scores = [6, 9, 4, 9, 7]
      silver = 0
      for score in scores:
          if silver < score < max(scores):
              silver = score
      print(silver if silver else "No silver")
    message: You miss a silver score that is 0 or negative. 0 is a real score, so it can't also mean that you found nothing.
hints:
  - If all the gold winners went home, how would you find the silver score?
  - Build a new list of the scores that are below `max(scores)`. Check whether it's empty before you use it.
cases:
  - { expectedOutput: '7' }
  - { startingValues: { scores: '[5, 5]' }, expectedOutput: No silver }
  - { startingValues: { scores: '[-4, -9, -2]' }, expectedOutput: '-4', isHidden: true }
  - { startingValues: { scores: '[8, 8, 8, 0]' }, expectedOutput: '0', isHidden: true }
  - { startingValues: { scores: '[1, 2, 3]' }, expectedOutput: '2', isHidden: true }
  - { startingValues: { scores: '[3]' }, expectedOutput: No silver, isHidden: true }
  - { startingValues: { scores: '[-2500, 40, -1200]' }, expectedOutput: '-1200', isHidden: true }
  - { description: "Doesn't use `sort` or `sorted`", forbids: [sorted(), .sort()] }
