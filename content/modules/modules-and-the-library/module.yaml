order: 15
title: Modules and the library
summary: Split programs into files, and use the tools that come with Python.
level: advanced
lessons:
  - id: imports-and-modules
    introduces: [module:sys]
  - id: dates-and-times
    introduces: [module:datetime]
  - id: collections
    introduces: [module:collections]
  - id: regular-expressions
    introduces: [module:re]
  - id: packages-and-environments
