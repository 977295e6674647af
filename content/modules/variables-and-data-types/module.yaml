order: 2
title: Variables and data types
summary: Give values names, tell their types apart and ask for input.
level: beginner
lessons:
  - id: variables
    introduces: [assignment]
  - id: naming-and-reassigning
  - id: basic-types
    introduces: [type()]
  - id: converting-types
    introduces: [int(), float(), str(), bool()]
  - id: asking-for-input
    introduces: [input()]
