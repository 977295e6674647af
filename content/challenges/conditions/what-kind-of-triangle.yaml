title: What kind of triangle?
kind: write
difficulty: hard
isClassic: true
lessonId: and-or-not
estMinutes: 9
task: |
  Name the kind of triangle that three sticks make, if they make one.

  Read three lengths, one at a time and in any order. Each is a whole number above 0.

  The two shorter sticks together must be **longer** than the longest one. If they aren't, print `No triangle`. Otherwise, print:

  - `Equilateral` if all three are equal
  - `Isosceles` if exactly two are equal
  - `Scalene` if all three are different

  For `5`, `5` and `8`, print `Isosceles`.
solutionCode: |
  a = int(input("Stick 1: "))
  b = int(input("Stick 2: "))
  c = int(input("Stick 3: "))
  longest = max(a, b, c)
  other_two = a + b + c - longest
  if other_two <= longest:
      print("No triangle")
  elif a == b == c:
      print("Equilateral")
  elif a == b or b == c or a == c:
      print("Isosceles")
  else:
      print("Scalene")
solutionNote: Each test can be short, because the tests above it have already dealt with the special cases.
wrongAnswers:
  - code: |
      a = int(input("Stick 1: "))
      b = int(input("Stick 2: "))
      c = int(input("Stick 3: "))
      longest = max(a, b, c)
      other_two = a + b + c - longest
      if other_two < longest:
          print("No triangle")
      elif a == b == c:
          print("Equilateral")
      elif a == b or b == c or a == c:
          print("Isosceles")
      else:
          print("Scalene")
    message: You accept two sticks that together are exactly as long as the third. They would lie flat on it, and make no triangle.
  - code: |
      a = int(input("Stick 1: "))
      b = int(input("Stick 2: "))
      c = int(input("Stick 3: "))
      longest = max(a, b, c)
      other_two = a + b + c - longest
      if other_two <= longest:
          print("No triangle")
      elif a == b == c:
          print("Equilateral")
      elif a == b or b == c:
          print("Isosceles")
      else:
          print("Scalene")
    message: You miss the case where the first and the third sticks are equal. Three sticks make three pairs.
  - code: |
      a = int(input("Stick 1: "))
      b = int(input("Stick 2: "))
      c = int(input("Stick 3: "))
      if a + b <= c:
          print("No triangle")
      elif a == b == c:
          print("Equilateral")
      elif a == b or b == c or a == c:
          print("Isosceles")
      else:
          print("Scalene")
    message: You notice a stick that is too long only when it comes last. The longest one can be any of the three.
hints:
  - The sticks 2, 2 and 9 have two equal lengths, but make no triangle. Which test has to come first?
  - '`max` finds the longest stick. Subtract it from the total to get the other two together.'
  - Test for three equal sides before you test for two. Any of the three pairs could be the equal one.
cases:
  - { stdin: "5\n5\n8", expectedOutput: Isosceles }
  - { stdin: "4\n2\n3", expectedOutput: Scalene }
  - { stdin: "2\n2\n9", expectedOutput: No triangle }
  - { stdin: "6\n6\n6", expectedOutput: Equilateral, isHidden: true }
  - { stdin: "7\n3\n7", expectedOutput: Isosceles, isHidden: true }
  - { stdin: "3\n4\n4", expectedOutput: Isosceles, isHidden: true }
  - { stdin: "5\n2\n3", expectedOutput: No triangle, isHidden: true }
  - { stdin: "1\n10\n9", expectedOutput: No triangle, isHidden: true }
  - { stdin: "3\n3\n6", expectedOutput: 'No triangle', isHidden: true }
