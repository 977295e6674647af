title: The broken hashtag
kind: debug
difficulty: medium
lessonId: searching-and-replacing
estMinutes: 4
task: |
  Fix a program that should turn a few words into a hashtag.

  A hashtag starts with `#` and has no spaces. To make it easy to read, each word starts with a capital, and its other letters are small.

  For `school sports day`, the program should print `#SchoolSportsDay`. At the moment, it prints `#school sports day`.
starterCode: |
  text = input("Words: ")
  text.replace(" ", "")
  text.title()
  print("#" + text)
solutionCode: |
  text = input("Words: ")
  text = text.title()
  text = text.replace(" ", "")
  print("#" + text)
solutionNote: Each result is kept, and `title` runs while the spaces still show where the words begin.
wrongAnswers:
  - code: |
      text = input("Words: ")
      text.replace(" ", "")
      text.title()
      print("#" + text)
    message: 'The words came out just as they were typed. A string method never changes its string: it returns a new one.'
  - code: |
      text = input("Words: ")
      text = text.replace(" ", "")
      text = text.title()
      print("#" + text)
    message: Only the first word has a capital. Once the spaces have gone, Python sees one long word.
hints:
  - Both methods are called. What happens to the strings that they return?
  - Assign each result to `text`, and run the program again.
  - '`title` uses the spaces to find where each word starts, so the order of the two steps matters.'
cases:
  - { stdin: school sports day, expectedOutput: '#SchoolSportsDay' }
  - { stdin: I LOVE cats, expectedOutput: '#ILoveCats' }
  - { stdin: python, expectedOutput: '#Python', isHidden: true }
  - { stdin: class of 2031, expectedOutput: '#ClassOf2031', isHidden: true }
