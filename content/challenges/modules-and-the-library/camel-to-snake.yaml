title: From camelCase to snake_case
kind: write
difficulty: medium
lessonId: regular-expressions
estMinutes: 7
task: |
  Rewrite a name such as `topScore` in Python's style, `top_score`.

  You're moving a game to Python from a language that joins words with capitals.

  Define `convert_name(name)`. It puts an underscore before each capital that comes straight after a small letter or a digit, and returns the whole name in lower case. So `userID` becomes `user_id`.

  Any method is fine. If you use `re.sub()`, then `r"\1"` and `r"\2"` in the new text stand for whatever groups 1 and 2 matched.
solutionCode: |
  import re


  def convert_name(name):
      pattern = r"([a-z0-9])([A-Z])"
      name = re.sub(pattern, r"\1_\2", name)
      return name.lower()
solutionNote: The pattern describes the point where two words meet, so a first capital or a run of capitals needs no special code.
wrongAnswers:
  - code: |
      import re


      def convert_name(name):
          pattern = r"([A-Z])"
          name = re.sub(pattern, r"_\1", name)
          return name.lower()
    message: Every capital gets an underscore, even at the start or after another capital. The character before it matters too.
  - code: |
      import re


      def convert_name(name):
          pattern = r"([a-z])([A-Z])"
          name = re.sub(pattern, r"\1_\2", name)
          return name.lower()
    message: A capital that follows a digit, as in `level2Boss`, gets no underscore.
hints:
  - Which two characters are side by side where one word ends and the next begins?
  - '`[a-z0-9]` matches one small letter or digit. Make that one group, and the capital after it a second group.'
  - Replace each match with both groups and an underscore between them. Change to lower case last.
cases:
  - { testCode: 'convert_name("topScore")', expectedValue: '"top_score"' }
  - { testCode: 'convert_name("userID")', expectedValue: '"user_id"' }
  - { testCode: 'convert_name("GameOverText")', expectedValue: '"game_over_text"', isHidden: true }
  - { testCode: 'convert_name("level2Boss")', expectedValue: '"level2_boss"', isHidden: true }
  - { testCode: 'convert_name("max_lives")', expectedValue: '"max_lives"', isHidden: true }
  - testCode: 'convert_name("MAX_SPEED")'
    expectedValue: '"max_speed"'
    isHidden: true
  - { testCode: 'convert_name("SuperStar")', expectedValue: '"super_star"', isHidden: true }
