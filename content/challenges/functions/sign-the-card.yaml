title: Sign the card
kind: write
difficulty: easy
lessonId: args-and-kwargs
estMinutes: 6
task: |
  Join any number of names in the way that you'd write them on a card.

  Define `join_names`, which takes each name as a separate argument and returns one string. Put the word `and` between the last two names, and a comma and a space between the others.

  One name is returned as it is. With no names, return an empty string.

  `join_names("Al", "Bo", "Cy")` returns `"Al, Bo and Cy"`.
solutionCode: |
  def join_names(*names):
      if not names:
          return ""
      *others, last = names
      if not others:
          return last
      start = ", ".join(others)
      return f"{start} and {last}"
solutionNote: Unpacking separates the last name from the others, so two names and ten names follow the same rule.
wrongAnswers:
  - code: |
      def join_names(*names):
          if not names:
              return ""
          *others, last = names
          start = ", ".join(others)
          return f"{start} and {last}"
    message: A single name gets an `and` in front of it. With only one name, there's nothing to join.
  - code: |
      def join_names(*names):
          return ", ".join(names)
    message: The last two names have a comma between them. They need the word `and` instead.
hints:
  - Which kind of parameter collects any number of arguments in a tuple?
  - Deal with no names and with one name first, and return early.
  - Use `", ".join` on all the names except the last. Then add the ending.
cases:
  - { testCode: 'join_names("Al", "Bo", "Cy")', expectedValue: '"Al, Bo and Cy"' }
  - { testCode: 'join_names("Mum", "Dad")', expectedValue: '"Mum and Dad"' }
  - { testCode: join_names("Zara"), expectedValue: '"Zara"', isHidden: true }
  - { testCode: join_names(), expectedValue: '""', isHidden: true }
  - testCode: join_names("Jo", "Li", "Jo", "Vi", "Jo")
    expectedValue: '"Jo, Li, Jo, Vi and Jo"'
    isHidden: true
