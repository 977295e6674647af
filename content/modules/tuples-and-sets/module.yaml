order: 8
title: Tuples and sets
summary: Group values that belong together, and keep only the unique ones.
level: intermediate
lessons:
  - id: tuples
    introduces: [tuple, tuple()]
  - id: unpacking
    introduces: [unpacking]
  - id: sets
    introduces: [set, set(), .add(), .discard()]
  - id: set-operations
    introduces: [bitwise-operator]
