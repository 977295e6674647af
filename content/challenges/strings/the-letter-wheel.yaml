title: The letter wheel
kind: write
difficulty: hard
lessonId: string-indexing
estMinutes: 8
task: |
  Print the next letter of the alphabet, going from `z` back to `a`.

  A bicycle lock has a wheel with the 26 letters from `a` to `z` around it. One click turns it to the next letter, and after `z` comes `a` again.

  Read one small letter, and print the letter that shows after one click. For `c`, print `d`. For `z`, print `a`.
solutionCode: |
  letter = input("Letter: ")
  index = ord(letter) - ord("a")
  next_index = (index + 1) % 26
  print(chr(ord("a") + next_index))
solutionNote: With the letters numbered from 0 to 25, `% 26` turns `z` into `a` without any special code.
wrongAnswers:
  - code: |
      letter = input("Letter: ")
      print(chr(ord(letter) + 1))
    message: After `z` you print `{`, which is the next character that Python knows. The numbers don't go back to the start unless you make them.
  - code: |
      letter = input("Letter: ")
      index = ord(letter) - ord("a")
      next_index = (index + 1) % 25
      print(chr(ord("a") + next_index))
    message: The wheel goes back to `a` one letter too early. Counting from 0 to 25 makes 26 letters.
hints:
  - '`ord` and `chr` convert between letters and numbers. Which operator makes numbers go round, like the hours on a clock?'
  - Subtract `ord("a")` to number the letters from 0 to 25.
  - Add 1 and take the remainder after dividing by 26. Then add `ord("a")` again, before you call `chr`.
cases:
  - { stdin: c, expectedOutput: d }
  - { stdin: z, expectedOutput: a }
  - { stdin: a, expectedOutput: b, isHidden: true }
  - { stdin: y, expectedOutput: z, isHidden: true }
  - { stdin: p, expectedOutput: q, isHidden: true }
