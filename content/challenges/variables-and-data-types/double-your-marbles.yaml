title: Double your marbles
kind: write
difficulty: hard
lessonId: naming-and-reassigning
estMinutes: 6
task: |
  Keep count while two friends give each other marbles.

  Marbles are small glass balls. Start with these lines, which say how many each friend has:

  ```python
  ana = 13
  bo = 5
  ```

  First, Ana gives Bo as many marbles as Bo already has. Then Bo gives Ana as many as Ana has left.

  For each gift, reassign both variables, and then use `print(ana, bo)`. Here the two lines are `8 10` and `16 2`. We'll also try other numbers in the first two lines.
solutionCode: |
  ana = 13
  bo = 5
  ana = ana - bo
  bo = bo * 2
  print(ana, bo)
  bo = bo - ana
  ana = ana * 2
  print(ana, bo)
solutionNote: The giver's variable changes first, while the other variable still says how big the gift is.
wrongAnswers:
  - code: |
      ana = 13
      bo = 5
      bo = bo * 2
      ana = ana - bo
      print(ana, bo)
      ana = ana * 2
      bo = bo - ana
      print(ana, bo)
    message: The giver loses twice as many marbles as the other friend gets. After you reassign a variable, the next line uses its new value.
  - code: |
      ana = 13
      bo = 5
      bo = bo * 2
      print(ana, bo)
      ana = ana * 2
      print(ana, bo)
    message: One friend gets more marbles, but the other doesn't lose any. Each gift changes both variables.
  - code: |
      ana = 13
      bo = 5
      ana = ana - 5
      bo = bo + 5
      print(ana, bo)
      bo = bo - 8
      ana = ana + 8
      print(ana, bo)
    message: Your gifts are always 5 and 8 marbles. Take the size of each gift from a variable, so that other numbers work too.
hints:
  - Which variable tells you the size of the first gift? Will it still tell you after you change it?
  - A gift takes two lines. One subtracts from the giver, and the other doubles what the friend has.
  - Subtract first. For the first gift, that's `ana = ana - bo`.
cases:
  - { expectedOutput: "8 10\n16 2" }
  - { testCode: 'print(ana, bo)', expectedOutput: 16 2 }
  - startingValues: { ana: '11', bo: '7' }
    expectedOutput: "4 14\n8 10"
    isHidden: true
  - startingValues: { ana: '6', bo: '6' }
    expectedOutput: "0 12\n0 12"
    isHidden: true
