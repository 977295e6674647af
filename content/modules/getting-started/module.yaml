order: 1
title: Getting started
summary: Write and run your first lines of Python, and read what it tells you.
level: beginner
lessons:
  - id: first-program
    introduces: [print()]
  - id: printing-output
    introduces: [keyword-argument]
  - id: comments
    introduces: [comment]
  - id: syntax-and-indentation
  - id: reading-error-messages
