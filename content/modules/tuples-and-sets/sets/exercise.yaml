id: spot-the-reused-ticket
title: Find the reused ticket
estMinutes: 4
task: |
  Welcome each new ticket, and spot the ones used before.

  Each concert ticket may be used once. The program reads the ticket codes scanned at the door, separated by spaces.

  For each code in turn, print a line such as `A1 welcome` the first time it appears, and `A1 already used` every time after that.

  Keep the codes in a set called `used`, which should hold every scanned code at the end.
starterCode: |
  codes = input("Codes: ").split()
solutionCode: |
  codes = input("Codes: ").split()
  used = set()
  for code in codes:
      if code in used:
          print(code, "already used")
      else:
          print(code, "welcome")
          used.add(code)
solutionNote: Each code is tested before it's added, so the set holds only the tickets seen so far.
wrongAnswers:
  - code: |
      codes = input("Codes: ").split()
      used = set(codes)
      for code in codes:
          if code in used:
              print(code, "already used")
          else:
              print(code, "welcome")
    message: Every ticket counts as used the first time it's scanned. Its code is already in the set when you test it.
  - code: |
      codes = input("Codes: ").split()
      used = set()
      for code in codes:
          if code in used:
              print(code, "already used")
          else:
              print(code, "welcome")
    message: Every ticket is welcome, because `used` stays empty. Each new code has to be remembered.
distractorLines:
  - used = set(codes)
  - '        used.append(code)'
hints:
  - Before the doors open, no ticket has been used. Start with an empty set.
  - For each code, test whether it is `in` the set first, and only then `add` it.
cases:
  - stdin: A1 B2 A1
    expectedOutput: |
      A1 welcome
      B2 welcome
      A1 already used
  - stdin: K9 K9 K9 C4
    expectedOutput: |
      K9 welcome
      K9 already used
      K9 already used
      C4 welcome
  - stdin: D5 E6 D5 F7
    testCode: used
    expectedValue: "{'D5', 'E6', 'F7'}"
  - stdin: A12 A1 B2 A1 A12
    expectedOutput: |
      A12 welcome
      A1 welcome
      B2 welcome
      A1 already used
      A12 already used
    isHidden: true
