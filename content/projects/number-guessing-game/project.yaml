order: 4
title: Number guessing game
level: beginner
afterModuleId: loops
summary: Give hints until the player wins.
lessonIds: [maths-and-random-numbers, elif-and-nesting, while-loops]
overview: |
  The computer picks a secret number from 1 to 100, and you have seven tries to find it. After each guess, it tells you whether you were too low or too high.

  Play it first: tap **Run example**, then **Run**. Each game picks a new number, so even the person who wrote the program has to guess. Then build your own from the starter code.
steps:
  - title: Pick the secret
    text: |
      The starter's secret is always 50, so every game is the same. Use `random.randint` to pick a number from 1 to 100.

      While you build the game, print `secret` on the next line, so that you can test your hints. Delete that line before a friend plays!
    lessonIds: [maths-and-random-numbers]
  - title: Ask for a guess
    text: |
      The starter's player always answers `"25"`. Replace that with `input`, and `strip` the answer, because phone keyboards often add a space.

      Show the number of the try in the prompt. `tries` starts at 0, so you need `tries + 1`.
    lessonIds: [asking-for-input, f-strings]
  - title: Check the answer
    text: |
      `int("forty")` would stop the game with an error. Before the answer is converted, test it with `isdigit`. If it isn't a number, print a message and `continue`.

      That skips `tries += 1`, so a typing mistake doesn't use a try.
    lessonIds: [string-methods, break-and-continue]
  - title: Give a hint
    text: |
      A guess can be too low, too high or exactly right. Replace the starter's `print` with one branch for each.

      The first two print a hint. In the third, the game is over, so leave the loop with `break`.
    lessonIds: [elif-and-nesting, break-and-continue]
  - title: End the game
    text: |
      The loop can end in two ways: the player found the number, or used every try. Compare the last `guess` with `secret` to see which one happened.

      Tell a winner which try it was. Tell anyone else the secret, because they'll want to know.
    lessonIds: [if-and-else]
explanation: |
  **The secret is picked once.** `randint` is above the loop. Inside the loop, it would pick a new number for every guess, and the hints would be useless.

  **`while` is fairer than `for` here.** A `for` loop over `range(7)` would count every answer, even a typing mistake. With `while`, the program decides when a try counts.

  **The last branch needs no test.** A guess that is neither too low nor too high must be right, so `else` is enough.

  **Seven tries are always enough.** Guess the middle each time, and 100 possible numbers become at most 50, 25, 12, 6, 3 and then 1. This method is called **binary search**. For a million numbers, it needs only 20 tries.
extensions:
  - title: Refuse impossible guesses
    text: |
      A guess of 500 can't be right, but it still uses a try. Check the limits before you count it.
    lessonIds: [comparisons-and-booleans]
    example:
      code: |
        while True:
            guess = int(input("Guess: "))
            if 1 <= guess <= 100:
                break
            print("Choose from 1 to 100.")
        print("That one counts.")
      stdin: |
        500
        50
      expectedOutput: |
        Guess: 500
        Choose from 1 to 100.
        Guess: 50
        That one counts.
  - title: Say when it's close
    text: |
      `abs(guess - secret)` is the distance between the two numbers. Print "Very close!" when it's 3 or less.
    lessonIds: [floats-and-rounding]
  - title: Let the computer guess
    text: |
      Think of a number, and let the program guess. Answer `low` if its guess is too low, `high` if it's too high, or `yes`. Can you make the program count its tries?
    lessonIds: [while-loops, division-and-remainders]
    example:
      code: |
        low = 1
        high = 100
        while low <= high:
            guess = (low + high) // 2
            reply = input(f"Is it {guess}? ")
            reply = reply.strip().lower()
            if reply == "low":
                low = guess + 1
            elif reply == "high":
                high = guess - 1
            elif reply == "yes":
                print("I found it!")
                break
      stdin: |
        low
        high
        yes
      expectedOutput: |
        Is it 50? low
        Is it 75? high
        Is it 62? yes
        I found it!
runnable: true
sampleStdin: |
  50
  25
  forty
  37
  43
  42
expectedOutput: |
  Guess my number, 1 to 100.
  You have 7 tries.
  Try 1: 50
  Too high.
  Try 2: 25
  Too low.
  Try 3: forty
  Use digits, like 50.
  Try 3: 37
  Too low.
  Try 4: 43
  Too high.
  Try 5: 42
  You won on try 5!
sampleSeed: 7
invalidInputCases:
  - { stdin: "\n-3\n4.5\n 42 \n", expectedMessage: You won on try 1! }
  - { stdin: "1\n2\n3\n4\n5\n6\n500\n", expectedMessage: It was 42. }
