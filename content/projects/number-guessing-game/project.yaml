order: 4
title: Number guessing game
level: beginner
icon: dices
summary: Give hints until the player wins.
outputPreview: Too low. It is from 26 to 49.
overview: |
  The computer picks a number from 1 to 100, and you have seven guesses. After each miss, it tells you which numbers are still possible.

  A program that behaves differently on every run is hard to fix, because the bug may be gone when you look again. The design idea is **repeatable randomness**. Each game has a number, called a **seed**, and the same seed always gives the same secret.

  To try it, tap **Play it yourself** and then **Run**. Choose game 0 for a secret that nobody knows.
lessonIds: [maths-and-random-numbers, if-and-else, while-loops, for-and-range]
steps:
  - title: Pick a secret that you can pick again
    text: |
      The numbers from `random` are calculated from a starting value, the seed. `random.Random(seed)` makes a random number generator of your own, whose methods match the module's functions.

      ```python
      generator = random.Random(7)
      print(generator.randint(1, 100))
      ```

      This prints `42` every time, so you can test the rest of the game knowing the answer. Unlike `range`, `randint` includes both ends.
    lessonIds: [maths-and-random-numbers]
  - title: Make typing slips free
    text: |
      Should `forty` cost a guess? It seems unfair, so keep asking again separate from counting turns.

      Write a loop that returns only when it has a whole number within the limits. Whatever calls this function can then trust the result, and never learns how many tries it took.
    lessonIds: [while-loops, try-and-except]
  - title: Let the player choose the game
    text: |
      You want a repeatable game, and the player wants a surprise. You can have both: when they type 0, choose the **seed** at random.

      `main` prints the seed, so even a surprise game can be replayed, or passed to a friend. Reuse `read_integer` with different limits.
    lessonIds: [if-and-else, parameters-and-return]
  - title: Work out what a miss tells you
    text: |
      Try one case by hand. The range is 1 to 100, and 50 is too high. The bottom stays at 1, and the top becomes 49, because 50 itself has been ruled out.

      Only one end ever moves, and it moves one **past** the guess. Return both ends, so that the caller does not need to know which changed.
    lessonIds: [comparisons-and-booleans, unpacking]
  - title: Play the turns
    text: |
      List what the game must remember between turns: the lowest possible number, the highest, and the guesses used. That is its **state**. The number of turns has a limit, so a `for` loop can do the counting.

      There are two ways out. A win returns from inside the loop. Reaching the line after the loop can only mean that every guess missed, so you need no `has_won` variable.
    lessonIds: [for-and-range, loop-patterns]
  - title: Announce the result
    text: |
      The annotation `int | None` means "an integer, or nothing". Deal with `None` first, and the rest of the function can rely on having a number.

      Read each message with its smallest value in place. "You took 1 guesses" is the kind of slip that players notice, so give a first-time win its own line.
    lessonIds: [if-and-else, f-strings]
explanation: |
  **Chance stays outside the rules.** `play_game` receives the secret as a parameter and uses nothing random. To see what happens at the edge of the range, call `play_game(100)`.

  **Two loops do two jobs.** `for` counts turns, which have a limit. `while` waits for a valid answer, which has none. Passing the current range to `read_integer` also refuses repeated guesses, with no list of earlier ones.

  **`None` means that there was no winning guess.** Returning 0 for a loss would work until someone looked for the best score and found that losing had won.

  **Seven guesses are always enough.** Guess the middle each time, and 100 possibilities shrink to at most 50, 25, 12, 6, 3 and then 1. This is **binary search**, and it needs only 20 guesses for a million numbers.

  **Take it further**

  - Add easy and hard levels with different ranges.
  - Play several rounds and keep the best score.
  - Let the computer guess, using `(low + high) // 2`.
runnable: true
sampleStdin: |
  7
  50
  25
  forty
  37
  43
  42
expectedOutput: |
  Game number (0 for any): 7
  Game 7: find my number, 1 to 100.

  Guess 1/7: 50
  Too high. It is from 1 to 49.
  Guess 2/7: 25
  Too low. It is from 26 to 49.
  Guess 3/7: forty
  Type a whole number in digits.
  Guess 3/7: 37
  Too low. It is from 38 to 49.
  Guess 4/7: 43
  Too high. It is from 38 to 42.
  Guess 5/7: 42
  Yes, 42! You took 5 guesses.
invalidInputCases:
  - { stdin: "\n", expectedMessage: Type a whole number in digits. }
  - { stdin: "7\nnan\ninf\n12,5\n£1,200\n 42 \n", expectedMessage: 'Yes, 42! First time!' }
  - { stdin: "7\nTEN\n", expectedMessage: Type a whole number in digits. }
  - { stdin: "7\n-3\n", expectedMessage: Choose from 1 to 100. }
  - { stdin: "99999999999999999999\n", expectedMessage: Choose from 0 to 9999. }
  - { stdin: "7\n50\n50\n", expectedMessage: Choose from 1 to 49. }
  - { stdin: "7\n1\n2\n3\n4\n5\n6\n7\n", expectedMessage: Out of guesses. It was 42. }
  - { stdin: "0\n", expectedMessage: 'No more input, so the game ends.' }
