title: Remove duplicates
kind: write
difficulty: easy
isClassic: true
lessonId: sets
estMinutes: 6
task: |
  Remove the repeated tags from a photo, and keep the others in order.

  Read a line of one or more tags, separated by spaces. Two tags are the same if they differ only in their capitals.

  Keep the first of each tag, just as it was typed. Print those on one line, in their original order, with spaces between them.

  For `sun Beach SUN dog beach`, print `sun Beach dog`.
solutionCode: |
  seen = set()
  kept = []
  for tag in input("Tags: ").split():
      if tag.lower() not in seen:
          seen.add(tag.lower())
          kept.append(tag)
  print(" ".join(kept))
solutionNote: The set remembers each tag in small letters, while the list keeps the order and the original spelling.
wrongAnswers:
  - code: |
      seen = set()
      kept = []
      for tag in input("Tags: ").split():
          if tag not in seen:
              seen.add(tag)
              kept.append(tag)
      print(" ".join(kept))
    message: You keep both `sun` and `SUN`. Python treats them as different strings unless you compare them in the same form.
  - code: |
      seen = set()
      kept = []
      for tag in input("Tags: ").split():
          if tag.lower() not in seen:
              seen.add(tag.lower())
              kept.append(tag.lower())
      print(" ".join(kept))
    message: You keep the right tags, but they've lost their capitals. Print each one as it was typed.
hints:
  - A set removes duplicates, but it has no order. What could keep the order for you?
  - Use a list for the tags to print, and a set for those that you've seen. Only the set needs them in small letters.
cases:
  - { stdin: sun Beach SUN dog beach, expectedOutput: sun Beach dog }
  - { stdin: zoo cat ant, expectedOutput: zoo cat ant }
  - { stdin: WOW wow Wow wow, expectedOutput: WOW, isHidden: true }
  - { stdin: sunset sun set sun sunset, expectedOutput: sunset sun set, isHidden: true }
