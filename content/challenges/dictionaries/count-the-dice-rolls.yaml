title: Count the dice rolls
kind: debug
difficulty: easy
lessonId: updating-a-dictionary
estMinutes: 4
task: |
  Fix the tally so that it counts how often each number was rolled.

  The program reads one line of rolls, each from 1 to 6. It should print all six numbers, each with one `*` for every time that it was rolled.

  For `3 1 3`, the first three lines are `1 *`, `2` and `3 **`.

  At the moment it stops with a `KeyError`, although all six numbers seem to be in the dictionary.
starterCode: |
  tally = {
      1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0
  }

  for roll in input("Rolls: ").split():
      tally[roll] += 1

  for face in range(1, 7):
      print(face, "*" * tally[face])
solutionCode: |
  tally = {
      1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0
  }

  for roll in input("Rolls: ").split():
      tally[int(roll)] += 1

  for face in range(1, 7):
      print(face, "*" * tally[face])
solutionNote: Each roll becomes an integer before it's used as a key, so counting and printing use the same six keys.
wrongAnswers:
  - code: |
      tally = {
          1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0
      }

      for roll in input("Rolls: ").split():
          tally[roll] += 1

      for face in range(1, 7):
          print(face, "*" * tally[face])
    message: The key that Python can't find has quotation marks in the error message. Is it the same type as the keys in the dictionary?
  - code: |
      tally = {
          1: 0, 2: 0, 3: 0, 4: 0, 5: 0, 6: 0
      }

      for roll in input("Rolls: ").split():
          tally[roll] = tally.get(roll, 0) + 1

      for face in range(1, 7):
          print(face, "*" * tally[face])
    message: The error has gone, but no stars appear. The rolls never reach the six keys that are printed, because `"3"` and `3` are different keys.
hints:
  - Compare the key in the error message with the keys of `tally`. Do they look exactly the same?
  - '`split` always gives strings, and the keys are integers. Make the two agree.'
cases:
  - { stdin: '3 1 3', expectedOutput: "1 *\n2\n3 **\n4\n5\n6" }
  - { stdin: '6', expectedOutput: "1\n2\n3\n4\n5\n6 *" }
  - { stdin: '5 2 4 6 5 1 3 5', expectedOutput: "1 *\n2 *\n3 *\n4 *\n5 ***\n6 *", isHidden: true }
