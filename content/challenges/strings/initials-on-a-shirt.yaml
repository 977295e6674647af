title: Initials on a shirt
kind: write
difficulty: medium
lessonId: searching-and-replacing
estMinutes: 5
task: |
  Print the initials of a player's full name.

  A football club prints each player's initials on their shirt. Read one line that holds a first name, one space and a last name.

  Print the first letter of each name as a capital, with a dot after it. For `maya patel`, print `M.P.` with no spaces.
solutionCode: |
  name = input("Name: ").upper()
  space_index = name.find(" ")
  first = name[0]
  last = name[space_index + 1]
  print(first + "." + last + ".")
solutionNote: It searches for the space, so the first name can have any length.
wrongAnswers:
  - code: |
      name = input("Name: ").upper()
      space_index = name.find(" ")
      first = name[0]
      last = name[space_index]
      print(first + "." + last + ".")
    message: Your second initial is the space itself. The last name starts just after it.
  - code: |
      name = input("Name: ")
      space_index = name.find(" ")
      first = name[0]
      last = name[space_index + 1]
      print(first + "." + last + ".")
    message: The letters are right, but they aren't capitals when the name is typed in small letters.
  - code: |
      name = input("Name: ").upper()
      space_index = name.find(" ")
      first = name[0]
      last = name[space_index + 1]
      print(first + "." + last)
    message: The second initial needs a dot after it too.
hints:
  - The first initial is always at index 0. Which character always comes just before the second one?
  - '`find(" ")` gives the index of the space.'
  - Add 1 to that index for the second initial. Use `upper` for the capitals, and join the pieces with `+`.
cases:
  - { stdin: maya patel, expectedOutput: M.P. }
  - { stdin: Christopher Li, expectedOutput: C.L. }
  - { stdin: jo Smith-Jones, expectedOutput: J.S., isHidden: true }
  - { stdin: A b, expectedOutput: A.B., isHidden: true }
  - { stdin: ANA ALVES, expectedOutput: A.A., isHidden: true }
