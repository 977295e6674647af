id: make-hashtags
title: Make hashtags
estMinutes: 3
task: |
  Return a hashtag for each long word of a caption.

  Finish `make_tags` with a list comprehension. It must return a list with one hashtag for each word of `caption` that has **more than three** letters, in order. A hashtag is `#` followed by the word in lower case.

  For example, `make_tags("Sunset at the Pier")` returns `["#sunset", "#pier"]`.
starterCode: |
  def make_tags(caption):
      words = caption.split()
      return words
solutionCode: |
  def make_tags(caption):
      words = caption.split()
      return [
          "#" + word.lower()
          for word in words
          if len(word) > 3
      ]
solutionNote: One comprehension both chooses the words and changes them, with each part on its own line.
wrongAnswers:
  - code: |
      def make_tags(caption):
          words = caption.split()
          return [
              "#" + word.lower()
              for word in words
          ]
    message: Short words get a hashtag too. Nothing leaves out the words of three letters or fewer.
  - code: |
      def make_tags(caption):
          words = caption.split()
          return [
              "#" + word
              for word in words
              if len(word) > 3
          ]
    message: Some hashtags still have capital letters. Each word should be in lower case.
  - code: |
      def make_tags(caption):
          words = caption.split()
          return [
              "#" + word.lower()
              for word in words
              if len(word) >= 3
          ]
    message: Words of exactly three letters get a hashtag. A word needs more than three.
distractorLines:
  - '        for word in words:'
  - '        if len(words) > 3'
hints:
  - The shape is `[expression for word in words if condition]`.
  - The expression is `"#" + word.lower()`, and the condition compares `len(word)` with 3.
cases:
  - { testCode: 'make_tags("Sunset at the Pier")', expectedValue: '["#sunset", "#pier"]' }
  - { testCode: 'make_tags("BEST cake ever")', expectedValue: '["#best", "#cake", "#ever"]' }
  - { testCode: 'make_tags("me and my dog")', expectedValue: '[]' }
  - testCode: make_tags("Rain rain go away")
    expectedValue: '["#rain", "#rain", "#away"]'
    isHidden: true
  - { description: Uses a list comprehension, requiresAnyOf: [list-comprehension] }
