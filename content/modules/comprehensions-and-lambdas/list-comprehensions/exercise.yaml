id: make-hashtags
title: Make hashtags
estMinutes: 3
task: |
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
wrongAnswerCode: |
  def make_tags(caption):
      words = caption.split()
      return [
          "#" + word.lower()
          for word in words
      ]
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
