order: 11
title: Recursion
summary: Solve a problem by solving a smaller copy of it.
level: intermediate
lessons:
  - id: thinking-recursively
    introduces: [recursion]
  - id: call-stack
  - id: recursion-on-nested-data
    introduces: [isinstance()]
  - id: memoisation
    introduces: [module:functools]
