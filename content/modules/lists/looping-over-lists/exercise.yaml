id: mark-the-quiz
title: Check the quiz answers
estMinutes: 4
task: |
  Mark three quiz answers, in order.

  The list `correct` holds the answers to a quiz on capital cities. The program reads a player's three answers into `given`.

  Check them in order, one line each. Print `Right` when an answer is exactly the correct one for that question. Otherwise print `No, it is` and the correct answer, as in `No, it is Lima`. We also try other cities in `correct`.
starterCode: |
  correct = ["Oslo", "Lima", "Cairo"]
  given = [input(), input(), input()]
solutionCode: |
  correct = ["Oslo", "Lima", "Cairo"]
  given = [input(), input(), input()]
  for city, said in zip(correct, given):
      if said == city:
          print("Right")
      else:
          print("No, it is", city)
solutionNote: '`zip` pairs each answer with its own question, so no index is needed.'
wrongAnswers:
  - code: |
      correct = ["Oslo", "Lima", "Cairo"]
      given = [input(), input(), input()]
      for city in correct:
          if city in given:
              print("Right")
          else:
              print("No, it is", city)
    message: A city counts as right even when it answers a different question. Each answer has to match the city at the same position.
  - code: |
      correct = ["Oslo", "Lima", "Cairo"]
      given = [input(), input(), input()]
      for city, said in zip(correct, given):
          if said == city:
              print("Right")
          else:
              print("No, it is", said)
    message: After a wrong answer, you repeat what the player said. They need to see the correct city.
distractorLines:
  - 'for city, said in enumerate(given):'
  - '    if said in correct:'
hints:
  - Each answer must be compared with the correct answer at the same index.
  - Loop over `zip(correct, given)` with two loop variables, and compare them with `==`.
cases:
  - stdin: "Oslo\nQuito\nCairo"
    expectedOutput: |
      Right
      No, it is Lima
      Right
  - stdin: "Cairo\nLima\nOslo"
    expectedOutput: |
      No, it is Oslo
      Right
      No, it is Cairo
  - stdin: "Oslo\nLima\nCairo"
    expectedOutput: |
      Right
      Right
      Right
  - stdin: "rome\nBern\nDelhi"
    startingValues: { correct: '["Rome", "Bern", "New Delhi"]' }
    expectedOutput: |
      No, it is Rome
      Right
      No, it is New Delhi
    isHidden: true
  - stdin: "Limassol\nLimassol\nCairo"
    expectedOutput: |
      No, it is Oslo
      No, it is Lima
      Right
    isHidden: true
