order: 6
title: Loops
summary: Repeat work, and stop at the right moment.
level: beginner
lessons:
  - id: while-loops
    introduces: [while]
  - id: for-and-range
    introduces: [for, range()]
  - id: break-and-continue
    introduces: [break, continue, loop-else]
  - id: nested-loops
  - id: loop-patterns
    introduces: [sum()]
