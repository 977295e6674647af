title: Is it a pangram?
kind: write
difficulty: medium
isClassic: true
lessonId: set-operations
estMinutes: 7
task: |
  Check whether a sentence uses every letter from a to z.

  Such a sentence is a **pangram**, and designers use them to show a font. Capitals count too, and other characters don't matter.

  Read one line. Print `Pangram` if it has all 26 letters. Otherwise, print the missing ones as small letters, in alphabetical order, with nothing between them.

  For `The quick brown fox jumps over the dog`, print `alyz`.
solutionCode: |
  alphabet = "abcdefghijklmnopqrstuvwxyz"
  text = input("Sentence: ").lower()
  missing = set(alphabet) - set(text)
  if missing:
      print("".join(sorted(missing)))
  else:
      print("Pangram")
solutionNote: The difference starts from the alphabet, so spaces and punctuation never need to be removed.
wrongAnswers:
  - code: |
      alphabet = "abcdefghijklmnopqrstuvwxyz"
      text = input("Sentence: ")
      missing = set(alphabet) - set(text)
      if missing:
          print("".join(sorted(missing)))
      else:
          print("Pangram")
    message: A letter counts as missing when it appears only as a capital.
  - code: |
      alphabet = "abcdefghijklmnopqrstuvwxyz"
      text = input("Sentence: ").lower()
      missing = set(alphabet) ^ set(text)
      if missing:
          print("".join(sorted(missing)))
      else:
          print("Pangram")
    message: Spaces and punctuation appear in your answer. You need only what's in the alphabet and not in the sentence.
hints:
  - Imagine one set for the alphabet, and one for the sentence. Which operation gives the missing letters?
  - Change the sentence to small letters with `lower`, and subtract its set from the alphabet's. Then use `sorted` and `join` on what's left.
cases:
  - { stdin: The quick brown fox jumps over the dog, expectedOutput: alyz }
  - { stdin: The quick brown fox jumps over the lazy dog, expectedOutput: Pangram }
  - { stdin: 'The LAZY dog jumps over 2 quick, brown foxes!', expectedOutput: Pangram, isHidden: true }
  - { stdin: 'The quick, brown fox jumped over the lazy dog!', expectedOutput: s, isHidden: true }
  - { stdin: '123', expectedOutput: abcdefghijklmnopqrstuvwxyz, isHidden: true }
