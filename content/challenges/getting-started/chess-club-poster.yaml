title: Chess club poster
kind: write
difficulty: medium
lessonId: printing-output
estMinutes: 4
task: |
  Join separate words to print a poster with a web address.

  The chess club needs these two lines on its poster:

  ```text
  Meet-Play-Win
  Visit chess.example
  ```

  Give `print` each word as a separate string. Use its `sep` and `end` settings to put the dashes, the space and the dot between them.
solutionCode: |
  print("Meet", "Play", "Win", sep="-")
  print("Visit", end=" ")
  print("chess", "example", sep=".")
solutionNote: The dash is written only once, so one small change would give the whole line a new look.
wrongAnswers:
  - code: |
      print("Meet", "Play", "Win", sep="-")
      print("Visit", "chess", "example", sep=".")
    message: There's a dot straight after `Visit`. `sep` goes between all the arguments of a call, and `Visit` is one of them.
  - code: |
      print("Meet", "Play", "Win", sep="-")
      print("Visit")
      print("chess", "example", sep=".")
    message: The address is on a line of its own. A `print` finishes with a newline, unless you choose another ending.
  - code: |
      print("Meet", "Play", "Win", sep="-")
      print("Visit", end="")
      print("chess", "example", sep=".")
    message: '`Visit` touches the address. Nothing is printed between them, and the poster needs a space there.'
hints:
  - Which setting chooses what goes between the values, and which chooses what goes after the last one?
  - The first line is one call with three strings and `sep="-"`.
  - Make the second line with two calls. The first prints `Visit` and ends with a space in place of a newline.
cases:
  - { expectedOutput: "Meet-Play-Win\nVisit chess.example" }
  - { description: Uses `sep` or `end`, requiresAnyOf: [keyword-argument] }
