title: Hide the spoiler
kind: write
difficulty: easy
lessonId: searching-and-replacing
estMinutes: 4
task: |
  Hide a secret word in a film review with stars.

  A spoiler tells you how a story ends before you have seen it. Read a review, and then the word to hide.

  Print the review with one `*` for each letter of that word. Hide it everywhere, even inside a longer word, but only where the capital and small letters match exactly.

  For `The cook did it` and `cook`, print `The **** did it`.
solutionCode: |
  review = input("Review: ")
  spoiler = input("Hide: ")
  stars = "*" * len(spoiler)
  print(review.replace(spoiler, stars))
solutionNote: '`replace` changes every match, and leaves a review with no match as it was.'
wrongAnswers:
  - code: |
      review = input("Review: ")
      spoiler = input("Hide: ")
      stars = "****"
      print(review.replace(spoiler, stars))
    message: You always print four stars. The number of stars depends on the length of the word.
  - code: |
      review = input("Review: ")
      spoiler = input("Hide: ")
      stars = "*" * len(spoiler)
      review.replace(spoiler, stars)
      print(review)
    message: The review came out unchanged. A string method returns a new string, which is lost unless you keep it or print it.
  - code: |
      review = input("Review: ")
      spoiler = input("Hide: ")
      stars = "*"
      print(review.replace(spoiler, stars))
    message: The whole word became a single star. It needs one star for each letter.
hints:
  - Which method swaps one piece of text for another?
  - Make the stars first. `len` tells you how many you need, and `*` repeats a string.
cases:
  - { stdin: "The cook did it\ncook", expectedOutput: The **** did it }
  - { stdin: "Max lies, so Max wins\nMax", expectedOutput: '*** lies, so *** wins' }
  - { stdin: "A lovely film\nghost", expectedOutput: A lovely film, isHidden: true }
  - { stdin: "Robots build robots\nrobot", expectedOutput: Robots build *****s, isHidden: true }
