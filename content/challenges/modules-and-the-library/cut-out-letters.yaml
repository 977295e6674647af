title: Cut-out letters
kind: write
difficulty: easy
lessonId: collections
estMinutes: 6
task: |
  Decide whether a note can be made from the letters on a page.

  You're making a birthday card from letters that you cut out of a magazine. Each one can be used only once.

  Define `can_make(note, page)`. It returns `True` if the string `page` has enough of every character in `note`, and `False` if not. Capital and small letters count as the same, and spaces don't need to be cut out.

  `can_make("Hi Mum", "humming")` returns `True`, but `can_make("Hi Mum", "humid")` returns `False`, because there's only one `m`.
solutionCode: |
  from collections import Counter


  def can_make(note, page):
      note = note.replace(" ", "")
      needed = Counter(note.lower())
      found = Counter(page.lower())
      return all(
          found[char] >= needed[char]
          for char in needed
      )
solutionNote: A `Counter` gives 0 for a letter that isn't on the page, so a missing letter needs no special code.
wrongAnswers:
  - code: |
      from collections import Counter


      def can_make(note, page):
          note = note.replace(" ", "")
          needed = Counter(note.lower())
          found = Counter(page.lower())
          return all(
              char in found
              for char in needed
          )
    message: You check that each letter is on the page, but not that there are enough of it.
  - code: |
      from collections import Counter


      def can_make(note, page):
          needed = Counter(note.lower())
          found = Counter(page.lower())
          return all(
              found[char] >= needed[char]
              for char in needed
          )
    message: A note is refused when the page has too few spaces. Spaces don't need to be cut out.
hints:
  - What do you need to know about each letter, in the note and on the page?
  - Put both strings in lower case, take the spaces out of the note, and make a `Counter` from each.
  - The answer is `False` if any character's count in the note is higher than its count on the page.
cases:
  - { testCode: 'can_make("Hi Mum", "humming")', expectedValue: 'True' }
  - { testCode: 'can_make("Hi Mum", "humid")', expectedValue: 'False' }
  - { testCode: 'can_make("Wow", "TWO WINDOWS")', expectedValue: 'True', isHidden: true }
  - { testCode: 'can_make("yes!", "easy")', expectedValue: 'False', isHidden: true }
  - { testCode: 'can_make("", "")', expectedValue: 'True', isHidden: true }
