id: find-the-order-numbers
title: Find the order numbers
estMinutes: 3
task: |
  Return all the order numbers in a message.

  A shop's order numbers are two capital letters from A to Z, a hyphen, and one or more digits, such as `UK-204`.

  Finish `find_orders(text)` so that it returns a list of all the order numbers in a customer's message, in the order in which they appear.
starterCode: |
  import re


  def find_orders(text):
      return []
solutionCode: |
  import re


  def find_orders(text):
      pattern = r"[A-Z]{2}-\d+"
      return re.findall(pattern, text)
solutionNote: The pattern has one piece for each part of the rule, and `findall` already returns a list.
wrongAnswers:
  - code: |
      import re


      def find_orders(text):
          pattern = r"\w+-\d+"
          return re.findall(pattern, text)
    message: Your pattern also finds things like `10-12` and `no-1`. The part before the hyphen accepts more than the task allows.
  - code: |
      import re


      def find_orders(text):
          pattern = r"[A-Z]{2}-\d"
          return re.findall(pattern, text)
    message: Each order number stops after its first digit. The last piece of the pattern has to repeat.
  - code: |
      import re


      def find_orders(text):
          pattern = r"[A-Z]{2}-\d*"
          return re.findall(pattern, text)
    message: Your pattern also finds `UK-` with no digits after it. An order number has at least one.
distractorLines:
  - '    pattern = r"[A-Z]{2}-\d"'
  - '    return re.search(pattern, text)'
hints:
  - Build the pattern from three pieces, for the letters, the hyphen and the digits. A hyphen stands for itself.
  - '`[A-Z]{2}` matches two capitals, and `\d+` a run of digits. `re.findall()` returns the list that you need.'
cases:
  - { testCode: 'find_orders("Where is UK-204?")', expectedValue: '["UK-204"]' }
  - { testCode: 'find_orders("Cancel FR-7,DE-31850.")', expectedValue: '["FR-7", "DE-31850"]' }
  - { testCode: 'find_orders("UK-made, 10-12, B-4, no-1")', expectedValue: '[]' }
  - testCode: find_orders("UK204, Uk-5, ES-, IT-09")
    expectedValue: '["IT-09"]'
    isHidden: true
  - { testCode: '"USA-1" in find_orders("USA-1")', expectedValue: 'False', isHidden: true }
