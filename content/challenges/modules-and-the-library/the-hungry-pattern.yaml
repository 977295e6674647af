title: The hungry pattern
kind: debug
difficulty: easy
lessonId: regular-expressions
estMinutes: 4
task: |
  Fix a chat app that can't find two stickers in one message.

  A sticker's name is written between colons, as in `:cat:`. It has one or more letters, digits or underscores.

  `find_stickers(text)` should return a list of the names. It works for one sticker. But for `":sun: and :sea:"` it returns one long string, instead of `["sun", "sea"]`.
starterCode: |
  import re


  def find_stickers(text):
      pattern = r":(.+):"
      return re.findall(pattern, text)
solutionCode: |
  import re


  def find_stickers(text):
      pattern = r":(\w+):"
      return re.findall(pattern, text)
solutionNote: The pattern allows only the characters of a name, so a match can't run past the closing colon.
wrongAnswers:
  - code: |
      import re


      def find_stickers(text):
          pattern = r":(.+):"
          return re.findall(pattern, text)
    message: The match still runs from the first colon to the last. A `+` takes as many characters as it can.
  - code: |
      import re


      def find_stickers(text):
          pattern = r":(.+?):"
          return re.findall(pattern, text)
    message: Ordinary text between two colons is taken for a sticker. A name has only letters, digits and underscores.
  - code: |
      import re


      def find_stickers(text):
          pattern = r":([a-z]+):"
          return re.findall(pattern, text)
    message: A name with a capital, a digit or an underscore is missed.
hints:
  - Which characters are in the long string that should never be in a name?
  - A dot matches spaces and colons too. Which piece of a pattern matches only a letter, a digit or an underscore?
cases:
  - { testCode: 'find_stickers(":sun: and :sea:")', expectedValue: '["sun", "sea"]' }
  - { testCode: 'find_stickers("Look :cat:")', expectedValue: '["cat"]' }
  - { testCode: 'find_stickers(":Top_10::x:")', expectedValue: '["Top_10", "x"]', isHidden: true }
  - { testCode: 'find_stickers("9:30 or 10:15 ::")', expectedValue: '[]', isHidden: true }
  - testCode: 'find_stickers("Yes :-):-) :ok:")'
    expectedValue: '["ok"]'
    isHidden: true
