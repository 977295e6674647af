id: cover-the-pond
title: Cover the pond
estMinutes: 3
task: |
  Count the days until a doubling patch covers a pond.

  A patch of water plants on a pond doubles in area every day. The program reads the area of the patch and then the area of the pond, both whole numbers of at least 1.

  Print the number of days until the patch is **at least** as big as the pond, and nothing else. If it is that big already, print `0`.

  A patch of `3` in a pond of `20` grows to 6, 12 and 24, so print `3`.
starterCode: |
  patch_area = int(input("Patch: "))
  pond_area = int(input("Pond: "))
  days = 0
  print(days)
solutionCode: |
  patch_area = int(input("Patch: "))
  pond_area = int(input("Pond: "))
  days = 0
  while patch_area < pond_area:
      patch_area *= 2
      days += 1
  print(days)
solutionNote: The condition is tested before the first day, so a pond that's already covered needs no special code.
wrongAnswers:
  - code: |
      patch_area = int(input("Patch: "))
      pond_area = int(input("Pond: "))
      days = 0
      while patch_area <= pond_area:
          patch_area *= 2
          days += 1
      print(days)
    message: You count one day too many when the patch is exactly as big as the pond. By then, the loop should already have stopped.
  - code: |
      patch_area = int(input("Patch: "))
      pond_area = int(input("Pond: "))
      days = 0
      if patch_area < pond_area:
          patch_area *= 2
          days += 1
      print(days)
    message: You never count more than one day. The patch has to keep doubling until it covers the pond.
distractorLines:
  - "if patch_area < pond_area:"
  - "while patch_area <= pond_area:"
hints:
  - Keep going while the patch is smaller than the pond.
  - In the body, double `patch_area` and add 1 to `days`. Print once, after the loop.
cases:
  - { stdin: "3\n20\n", expectedOutput: "3" }
  - { stdin: "1\n16\n", expectedOutput: "4" }
  - { stdin: "5\n5000\n", expectedOutput: "10" }
  - { stdin: "9\n9\n", expectedOutput: "0" }
  - { stdin: "30\n7\n", expectedOutput: "0", isHidden: true }
  - { stdin: "1\n17\n", expectedOutput: "5", isHidden: true }
