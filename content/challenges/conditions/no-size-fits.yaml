title: No size fits
kind: debug
difficulty: medium
lessonId: and-or-not
estMinutes: 4
task: |
  Fix a T-shirt shop that refuses every size.

  The shop sells sizes `S`, `M` and `L`, and a customer can type a capital or a small letter. For `m`, the program should print `Ordered M`. For a size that the shop doesn't sell, it should print `Unknown size`.

  At the moment, it prints `Unknown size` whatever you type.
starterCode: |
  size = input("Size: ").upper()
  if size != "S" or size != "M" or size != "L":
      print("Unknown size")
  else:
      print("Ordered", size)
solutionCode: |
  size = input("Size: ").upper()
  if size != "S" and size != "M" and size != "L":
      print("Unknown size")
  else:
      print("Ordered", size)
solutionNote: A size is unknown only when it differs from all three letters, and that is what `and` tests.
wrongAnswers:
  - code: |
      size = input("Size: ").upper()
      if size != "S" or size != "M" or size != "L":
          print("Unknown size")
      else:
          print("Ordered", size)
    message: Every size is refused. Even `M` is different from `S`, and `or` needs only one true side.
  - code: |
      size = input("Size: ").upper()
      if size == "S" or size == "M" or size == "L":
          print("Unknown size")
      else:
          print("Ordered", size)
    message: Now the shop refuses only the sizes that it sells. Check which message is printed when your condition is true.
  - code: |
      size = input("Size: ").upper()
      if size not in "SML":
          print("Unknown size")
      else:
          print("Ordered", size)
    message: A size such as `ML` is accepted. With a string, `in` finds any piece of the text, not only single letters.
hints:
  - Work out each of the three comparisons for `M`. Which are true, and which are false?
  - Should a size be refused when it differs from at least one of the letters, or from all of them?
cases:
  - { stdin: m, expectedOutput: Ordered M }
  - { stdin: XL, expectedOutput: Unknown size }
  - { stdin: S, expectedOutput: Ordered S, isHidden: true }
  - { stdin: l, expectedOutput: Ordered L, isHidden: true }
  - { stdin: ML, expectedOutput: Unknown size, isHidden: true }
  - { stdin: b, expectedOutput: Unknown size, isHidden: true }
