order: 13
title: Errors and exceptions
summary: Handle what goes wrong, and track bugs down.
level: advanced
lessons:
  - id: how-exceptions-travel
  - id: try-and-except
    introduces: [try]
  - id: else-and-finally
    introduces: [try-else, finally]
  - id: raising-exceptions
    introduces: [raise, issubclass()]
  - id: debugging
    introduces: [assert, repr()]
