title: Check a card number
kind: write
difficulty: medium
isClassic: true
lessonId: parameters-and-return
estMinutes: 10
task: |
  Use the Luhn check to notice a typing mistake in a card number.

  Start from the **right**. Leave the last digit as it is, double the one before it, and keep doubling every second digit. If doubling gives more than 9, subtract 9. The number is valid if all the results add up to a multiple of 10.

  Define `is_valid(card)`, which returns `True` or `False`. `card` is a string of one or more digits. Ignore any spaces in it.

  `is_valid("18 59")` returns `True`. From the right, the results are 9, 1, 8 and 2, which add up to 20.
solutionCode: |
  def is_valid(card):
      text = card.replace(" ", "")[::-1]
      total = 0
      for index, char in enumerate(text):
          digit = int(char)
          if index % 2 == 1:
              digit *= 2
          if digit > 9:
              digit -= 9
          total += digit
      return total % 10 == 0
solutionNote: After the text is reversed, the digits to double are at the odd indexes, however long the number is.
wrongAnswers:
  - code: |
      def is_valid(card):
          text = card.replace(" ", "")
          total = 0
          for index, char in enumerate(text):
              digit = int(char)
              if index % 2 == 0:
                  digit *= 2
              if digit > 9:
                  digit -= 9
              total += digit
          return total % 10 == 0
    message: This works only for an even number of digits. Count from the right to choose which digits to double.
  - code: |
      def is_valid(card):
          text = card.replace(" ", "")[::-1]
          total = 0
          for index, char in enumerate(text):
              digit = int(char)
              if index % 2 == 1:
                  digit *= 2
              total += digit
          return total % 10 == 0
    message: Some valid numbers are refused. A doubled digit that is more than 9 has to be made smaller before it's added.
  - code: |
      def is_valid(card):
          text = card[::-1]
          total = 0
          for index, char in enumerate(text):
              digit = int(char)
              if index % 2 == 1:
                  digit *= 2
              if digit > 9:
                  digit -= 9
              total += digit
          return total % 10 == 0
    message: A space can't be turned into a number. Remove the spaces before you count positions.
hints:
  - Counting from the right is awkward. What could you do to the string first?
  - Remove the spaces and reverse the string. `enumerate` then gives each digit with its index.
  - Double the digits at odd indexes. At the end, test the total with `% 10`.
cases:
  - { testCode: is_valid("18 59"), expectedValue: 'True' }
  - { testCode: is_valid("18 95"), expectedValue: 'False' }
  - { testCode: is_valid("79927398713"), expectedValue: 'True', isHidden: true }
  - { testCode: is_valid("79927398718"), expectedValue: 'False', isHidden: true }
  - { testCode: is_valid("4 2 4 2 4 2"), expectedValue: 'True', isHidden: true }
  - { testCode: is_valid("7"), expectedValue: 'False', isHidden: true }
equivalentMutants:
  - from: total += digit
    to: total -= digit
    reason: The negated total is a multiple of 10 exactly when the total is.
