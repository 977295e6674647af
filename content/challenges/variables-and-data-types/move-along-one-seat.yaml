title: Move along one seat
kind: write
difficulty: hard
lessonId: naming-and-reassigning
estMinutes: 6
task: |
  Move three friends one seat along a bench.

  Start with these lines:

  ```python
  left = "Ana"
  middle = "Bo"
  right = "Cy"
  ```

  Everyone moves one seat to the right, and the person on the right walks round to the left seat. Reassign the three variables to show this.

  Finish with `print(left, middle, right)`, which should print `Cy Ana Bo`. We'll also try other names in the first three lines.
solutionCode: |
  left = "Ana"
  middle = "Bo"
  right = "Cy"
  standing = right
  right = middle
  middle = left
  left = standing
  print(left, middle, right)
solutionNote: One person stands up first, so each variable is reassigned only when its old value is safe.
wrongAnswers:
  - code: |
      left = "Ana"
      middle = "Bo"
      right = "Cy"
      left = right
      middle = left
      right = middle
      print(left, middle, right)
    message: One person is in all three seats. When you reassign a variable, its old value is lost unless another name refers to it.
  - code: |
      left = "Ana"
      middle = "Bo"
      right = "Cy"
      standing = right
      middle = left
      right = middle
      left = standing
      print(left, middle, right)
    message: The person from the middle has disappeared. `middle` got a new value before its old one had moved to the next seat.
  - code: |
      left = "Ana"
      middle = "Bo"
      right = "Cy"
      left = "Cy"
      middle = "Ana"
      right = "Bo"
      print(left, middle, right)
    message: This works only for Ana, Bo and Cy. Take each new value from a variable, without typing the names again.
hints:
  - On a real bench, one person has to stand up first. Where could your program keep that person?
  - Keep the value of `right` in a fourth variable. Now the right seat is free for someone else.
  - Always fill the seat that has just become free. The person who stood up sits down last.
cases:
  - { expectedOutput: Cy Ana Bo }
  - { testCode: 'print(left, middle, right)', expectedOutput: Cy Ana Bo }
  - startingValues: { left: '"Dev"', middle: '"Eva"', right: '"Finn"' }
    expectedOutput: Finn Dev Eva
    isHidden: true
  - startingValues: { left: '"Cy"', middle: '"Ana"', right: '"Bo"' }
    expectedOutput: Bo Cy Ana
    isHidden: true
