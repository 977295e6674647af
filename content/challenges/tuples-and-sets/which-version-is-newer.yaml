title: Which version is newer?
kind: write
difficulty: medium
lessonId: tuples
estMinutes: 7
task: |
  Compare two version numbers, to see whether an app needs an update.

  A version is three whole numbers with dots between them. The first number matters most. If those are equal, the second decides, and then the third.

  Read the version on your phone, and then the one in the shop. Print `Update` if the shop's is newer, and `Up to date` otherwise.

  For `1.9.4` and `1.10.0`, print `Update`, because 10 is more than 9.
solutionCode: |
  parts = input("Phone: ").split(".")
  phone = (int(parts[0]), int(parts[1]),
           int(parts[2]))
  parts = input("Shop: ").split(".")
  shop = (int(parts[0]), int(parts[1]),
          int(parts[2]))
  if shop > phone:
      print("Update")
  else:
      print("Up to date")
solutionNote: Tuples of numbers compare from the left, just as versions do, so one `>` is enough.
wrongAnswers:
  - code: |
      phone = input("Phone: ")
      shop = input("Shop: ")
      if shop > phone:
          print("Update")
      else:
          print("Up to date")
    message: You're comparing text, where `"10"` comes before `"9"`. The parts of a version are numbers.
  - code: |
      phone = input("Phone: ").split(".")
      shop = input("Shop: ").split(".")
      for old, new in zip(phone, shop):
          if int(new) > int(old):
              print("Update")
              break
      else:
          print("Up to date")
    message: You update when any part of the shop's version is bigger. A later part matters only if the earlier ones are equal.
hints:
  - How does Python compare two tuples? Is that the rule that you need here?
  - Split each version at its dots, and make a tuple of its three parts. Convert them with `int` first.
cases:
  - { stdin: "1.9.4\n1.10.0", expectedOutput: Update }
  - { stdin: "2.0.0\n1.8.5", expectedOutput: Up to date }
  - { stdin: "3.1.4\n3.1.4", expectedOutput: Up to date, isHidden: true }
  - { stdin: "3.1.4\n3.1.5", expectedOutput: Update, isHidden: true }
  - { stdin: "0.2.10\n0.2.9", expectedOutput: Up to date, isHidden: true }
  - { stdin: "9.12.30\n10.0.0", expectedOutput: Update, isHidden: true }
  - { stdin: "2.1.0\n1.1.5", expectedOutput: 'Up to date', isHidden: true }
  - { stdin: "4.3.0\n4.2.7", expectedOutput: 'Up to date', isHidden: true }
