order: 4
title: Strings
summary: Take text apart, search it and format it neatly.
level: beginner
lessons:
  - id: creating-strings
    introduces: [len()]
  - id: string-indexing
    introduces: [index, ord(), chr()]
  - id: slicing
    introduces: [slice]
  - id: string-methods
    introduces: [.upper(), .lower(), .strip(), .title(), .isdigit()]
  - id: searching-and-replacing
    introduces: [membership, .find(), .index(), .count(), .replace(), .startswith(), .endswith()]
  - id: f-strings
    introduces: [f-string]
