order: 5
title: Conditions
summary: Make a program choose what to do.
level: beginner
lessons:
  - id: comparisons-and-booleans
    introduces: [comparison]
  - id: if-and-else
    introduces: [if, pass, conditional-expression]
  - id: elif-and-nesting
    introduces: [elif]
  - id: and-or-not
    introduces: [boolean-operator]
  - id: match
    introduces: [match]
