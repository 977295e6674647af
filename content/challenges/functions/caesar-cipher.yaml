title: Caesar cipher
kind: write
difficulty: medium
isClassic: true
lessonId: default-and-keyword-arguments
estMinutes: 10
task: |
  Hide a message by moving each letter along the alphabet.

  Define `shift_text(text, shift)`, where `shift` is `3` unless the call gives it. It returns the text with each letter from `a` to `z` moved that many letters forwards. After `z` comes `a` again. Every other character stays as it is, including capital letters.

  The shift can be any whole number. A negative one moves backwards, so your friend can read the message.

  `shift_text("zoo!")` returns `"crr!"`.
solutionCode: |
  def shift_text(text, shift=3):
      start = ord("a")
      result = ""
      for char in text:
          if "a" <= char <= "z":
              index = ord(char) - start
              index = (index + shift) % 26
              char = chr(start + index)
          result += char
      return result
solutionNote: The remainder after dividing by 26 is always from 0 to 25, so large and negative shifts need no extra code.
wrongAnswers:
  - code: |
      def shift_text(text, shift=3):
          start = ord("a")
          result = ""
          for char in text:
              if "a" <= char <= "z":
                  index = ord(char) - start
                  index = index + shift
                  char = chr(start + index)
              result += char
          return result
    message: A letter that moves past the end of the alphabet becomes another symbol. It should go round to the other end.
  - code: |
      def shift_text(text, shift=3):
          result = ""
          for char in text:
              index = (ord(char) - 97 + shift) % 26
              result += chr(97 + index)
          return result
    message: Spaces and other characters are changed too. Only the letters from `a` to `z` should move.
  - code: |
      def shift_text(text, shift):
          start = ord("a")
          result = ""
          for char in text:
              if "a" <= char <= "z":
                  index = ord(char) - start
                  index = (index + shift) % 26
                  char = chr(start + index)
              result += char
          return result
    message: A call with only the text fails. `shift` needs a default value in the definition.
hints:
  - Think of the letters as the numbers 0 to 25. Which operator turns 26 into 0, and 27 into 1?
  - '`ord(char) - ord("a")` gives a letter''s number, and `chr` goes from a code back to a character.'
  - Test each character with `"a" <= char <= "z"`. Add the shift to its number, and use `% 26` before you turn it back.
cases:
  - { testCode: shift_text("zoo!"), expectedValue: '"crr!"' }
  - { testCode: 'shift_text("crr", shift=-3)', expectedValue: '"zoo"' }
  - { testCode: 'shift_text("Zoe at 9", 1)', expectedValue: '"Zpf bu 9"', isHidden: true }
  - { testCode: 'shift_text("{lazy}", 54)', expectedValue: '"{ncba}"', isHidden: true }
  - { testCode: 'shift_text("same", 0)', expectedValue: '"same"', isHidden: true }
  - { testCode: shift_text(""), expectedValue: '""', isHidden: true }
  - { testCode: 'shift_text("café", 1)', expectedValue: '"dbgé"', isHidden: true }
  - { testCode: 'shift_text("cab", -55)', expectedValue: '"zxy"', isHidden: true }
