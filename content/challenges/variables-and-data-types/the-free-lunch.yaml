title: The free lunch
kind: debug
difficulty: medium
lessonId: naming-and-reassigning
estMinutes: 4
task: |
  Fix a program that gets Mina's money wrong twice.

  Mina has £20. She pays £4 for lunch, and later gets a gift of £10. The program should print `After lunch: 16` and then `After gift: 26`.

  At the moment, lunch seems to cost nothing, and the gift makes her poorer.

  Keep the first three lines. We'll also try other values for `money`, `lunch` and `gift`.
starterCode: |
  money = 20
  lunch = 4
  gift = 10
  Money = money - lunch
  print("After lunch:", money)
  money = gift
  print("After gift:", money)
solutionCode: |
  money = 20
  lunch = 4
  gift = 10
  money = money - lunch
  print("After lunch:", money)
  money = money + gift
  print("After gift:", money)
solutionNote: Each change starts from the old value of `money` and stores the result under exactly the same name.
wrongAnswers:
  - code: |
      money = 20
      lunch = 4
      gift = 10
      Money = money - lunch
      print("After lunch:", money)
      money = gift
      print("After gift:", money)
    message: '`money` is unchanged after lunch. Python treats two names as different variables unless they match exactly.'
  - code: |
      money = 20
      lunch = 4
      gift = 10
      money = money - lunch
      print("After lunch:", money)
      money = gift
      print("After gift:", money)
    message: Lunch is right now, but the gift replaces all of her money. It should be added to what she already has.
  - code: |
      money = 20
      lunch = 4
      gift = 10
      Money = money - lunch
      print("After lunch:", money)
      money = money + gift
      print("After gift:", money)
    message: The gift is added now, but lunch is still free. Look closely at the name that gets the result of the subtraction.
hints:
  - Follow the program one line at a time. How many different variables does it create?
  - Capital letters matter in names, and assigning to a new name gives no error.
  - To add to a variable, use its old value on the right of the `=`.
cases:
  - { expectedOutput: "After lunch: 16\nAfter gift: 26" }
  - startingValues: { money: '50', lunch: '7', gift: '5' }
    expectedOutput: |
      After lunch: 43
      After gift: 48
  - startingValues: { money: '6', lunch: '6', gift: '3' }
    expectedOutput: |
      After lunch: 0
      After gift: 3
    isHidden: true
  - { startingValues: { gift: '0' }, expectedOutput: "After lunch: 16\nAfter gift: 16", isHidden: true }
