order: 10
title: Functions
summary: Name a piece of work once and use it anywhere.
level: intermediate
lessons:
  - id: defining-functions
    introduces: [def, def-call]
  - id: parameters-and-return
    introduces: [parameter, return]
  - id: default-and-keyword-arguments
    introduces: [default-parameter]
  - id: args-and-kwargs
    introduces: [star-argument]
  - id: scope
    introduces: [global]
  - id: passing-mutable-objects
