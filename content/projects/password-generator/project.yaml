order: 6
title: Password generator
level: intermediate
afterModuleId: comprehensions-and-lambdas
previews:
  module:secrets: The `secrets` module picks at random too, but in a way that nobody can predict.
summary: Make passwords that are hard to guess.
lessonIds: [parameters-and-return, list-comprehensions, map-filter-any-all]
overview: |
  People choose passwords that are easy to guess, such as a pet's name and a year. You'll write a program that makes much better ones, and says how strong they are.

  You need one new tool. The numbers from `random` can be predicted, which is fine for a game but not for a password. The `secrets` module picks at random too, but in a way that nobody can predict.
steps:
  - title: Collect the characters
    text: |
      `GROUPS` holds four strings: small letters, capitals, digits and symbols. Join them into one long string, `ALPHABET`, with nothing between them.

      Some characters are missing on purpose. It's too easy to confuse `l` with `1`, or `O` with `0`.
    lessonIds: [sort-split-and-join]
  - title: Pick at random
    text: |
      `secrets.choice(ALPHABET)` returns one character, as `random.choice` would.

      In `pick_characters`, use a list comprehension to call it `length` times. Join the list into a string, and return that.
    lessonIds: [list-comprehensions]
  - title: Check for every group
    text: |
      Many websites want a character from each group. Write that rule as two small questions.

      `uses_group` asks whether **any** character of the password is in one group. `uses_every_group` asks whether that's true for **all** the groups. `"aB3!"` should pass, and `"aB33"` shouldn't.
    lessonIds: [map-filter-any-all]
  - title: Try until one passes
    text: |
      A random password may have no digit. If that happens, pick a whole new one.

      In `make_password`, use a `while True` loop, and return as soon as a password uses every group. `return` ends the loop as well as the function.
    lessonIds: [while-loops, parameters-and-return]
  - title: Rate the strength
    text: |
      Each position can hold any character, so there are about `len(ALPHABET) ** length` possible passwords. Divide by `GUESSES_PER_DAY` to see how many days a very fast computer needs to try them all.

      Return `"weak"` for less than a year, `"good"` for less than 1,000 years, and `"excellent"` for anything longer.
    lessonIds: [arithmetic, elif-and-nesting]
  - title: Ask for the length
    text: |
      In `ask_length`, keep asking until the answer is a whole number from 8 to 30.

      The lower limit matters. Three characters can never include all four groups, so `make_password` would never finish.
    lessonIds: [break-and-continue]
explanation: |
  **Starting again keeps it random.** You could add a digit and a symbol to the end of every password, but then an attacker would know where they are. Picking again gives every allowed password the same chance.

  **`any` and `all` read like the rule.** "For all the groups, any character is in the group" becomes two lines, with no counters. Both functions stop as soon as they know the answer.

  **Length matters most.** There are 64 characters to choose from, so each extra one makes a password 64 times harder to guess.

  **The groups are data.** Add a fifth string to `GROUPS`, and both the alphabet and the check will include it. No function has to change.
extensions:
  - title: Make one that you can remember
    text: |
      A **passphrase** is a password made of random words. Use `secrets.choice` to pick four from a list, and join them with dashes. To be safe, the list needs thousands of words. This program counts the possible passphrases for three sizes of list.
    lessonIds: [list-comprehensions]
    example:
      code: |
        for word_count in [10, 100, 7000]:
            total = word_count**4
            print(f"{word_count}: {total:,}")
      expectedOutput: |
        10: 10,000
        100: 100,000,000
        7000: 2,401,000,000,000,000
  - title: Say what a password is missing
    text: |
      Give each group a name, and you can explain why a password is weak. Test it with invented passwords, never with your real ones.
    lessonIds: [map-filter-any-all]
    example:
      code: |
        groups = {
            "a digit": "0123456789",
            "a symbol": "!?#$%&*+@",
        }
        password = "fluffy2012"
        for name, group in groups.items():
            found = [mark in group for mark in password]
            if not any(found):
                print("It needs", name)
      expectedOutput: |
        It needs a symbol
  - title: Let the user choose the groups
    text: |
      Some websites don't allow symbols. Ask whether to use them, and pass the chosen groups to each function as an argument.
    lessonIds: [default-and-keyword-arguments]
runnable: true
sampleStdin: |
  4
  14
expectedOutput: |
  Length: 4
  Choose from 8 to 30.
  Length: 14

  1. zXC4$W8Qrt%ggn
  2. &!W3ggf4h4zxTX
  3. wxPY6R%K%eGcGJ

  Strength: excellent
outputPattern: |
  Length: 4
  Choose from 8 to 30\.
  Length: 14

  (?:[1-3]\. (?=\S*[a-z])(?=\S*[A-Z])(?=\S*\d)(?=\S*[^\w\s])\S{14}\n){3}
  Strength: excellent
invalidInputCases:
  - { stdin: "ten\n\n31\n 8 \n", expectedMessage: 'Strength: weak' }
