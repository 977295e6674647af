id: call-the-register
title: Greet the class
estMinutes: 4
task: |
  Greet each name that you read, until the word `end`.

  Keep reading names, one at a time, and greet each person on a line such as `Hello, Asha`.

  A single dash, `-`, marks an empty seat: print nothing for it, and read the next name. The word `end` is not a name: when you read it, stop reading and print `Register closed`.
starterCode: |
  name = input("Name: ")
  print(f"Hello, {name}")
  print("Register closed")
solutionCode: |
  while True:
      name = input("Name: ")
      if name == "end":
          break
      if name == "-":
          continue
      print(f"Hello, {name}")
  print("Register closed")
solutionNote: The two special answers are dealt with first, so the greeting needs no condition.
wrongAnswers:
  - code: |
      while True:
          name = input("Name: ")
          if name == "end" or name == "-":
              break
          print(f"Hello, {name}")
      print("Register closed")
    message: The register closed at the first empty seat. A dash should skip only one turn of the loop, not end the whole loop.
  - code: |
      while True:
          name = input("Name: ")
          if name == "end":
              break
          if name == "-":
              pass
          print(f"Hello, {name}")
      print("Register closed")
    message: You greet the empty seats too. After a dash, the loop should skip the greeting and read the next name.
distractorLines:
  - "        pass"
hints:
  - You do not know how many names there are, so put the `input` inside a `while True` loop.
  - Before the greeting, use `break` if the name is `end`, and `continue` if it is `-`.
cases:
  - { stdin: "Asha\nBen\nend\n", expectedOutput: "Hello, Asha\nHello, Ben\nRegister closed\n" }
  - { stdin: "Brenda\n-\n-\nJean-Luc\nend\n", expectedOutput: "Hello, Brenda\nHello, Jean-Luc\nRegister closed\n" }
  - { stdin: "end\n", expectedOutput: "Register closed\n" }
  - { stdin: "-\nOmar\n-\nend\n", expectedOutput: "Hello, Omar\nRegister closed\n", isHidden: true }
  - { stdin: "endre\nen\nend\n", expectedOutput: "Hello, endre\nHello, en\nRegister closed\n", isHidden: true }
