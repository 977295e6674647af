id: make-a-locker-code
title: Make a locker code
estMinutes: 2
task: |
  Print the first, third and last characters of a name.

  A swimming club labels each locker with three characters from the member's name: the **first**, the **third** and the **last**.

  The program reads a name of at least three letters. Print its code with no spaces, keeping capital and small letters as they are. For `Matilda`, print `Mta`.
starterCode: |
  name = input("Name: ")
  print(name)
solutionCode: |
  name = input("Name: ")
  first = name[0]
  third = name[2]
  last = name[-1]
  print(first + third + last)
solutionNote: Index `-1` finds the last character without needing the length of the name.
wrongAnswers:
  - code: |
      name = input("Name: ")
      print(name[1] + name[3] + name[-1])
    message: You took the second and the fourth characters. Python doesn't start counting at 1.
  - code: |
      name = input("Name: ")
      first = name[0]
      third = name[2]
      last = name[-1]
      print(first, third, last)
    message: The characters are right, but there are spaces between them. `print` puts one between its arguments.
  - code: |
      name = input("Name: ")
      first = name[0]
      third = name[2]
      last = name[6]
      print(first + third + last)
    message: Your index for the last character suits only a name of seven letters. Names have different lengths.
distractorLines:
  - third = name[3]
  - last = name[len(name)]
hints:
  - Indexes start at 0, so the third character is at index 2.
  - Index `-1` is the last character of a name of any length. Join the three characters with `+`.
cases:
  - { stdin: "Matilda\n", expectedOutput: Mta }
  - { stdin: "Kofi\n", expectedOutput: Kfi }
  - { stdin: "Ben\n", expectedOutput: Bnn }
  - { stdin: "McAllister\n", expectedOutput: MAr, isHidden: true }
  - { stdin: "aisha\n", expectedOutput: 'asa', isHidden: true }
