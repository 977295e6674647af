order: 12
title: Comprehensions and lambdas
summary: Transform collections in a line, and pass functions around.
level: intermediate
lessons:
  - id: list-comprehensions
    introduces: [list-comprehension]
  - id: dict-and-set-comprehensions
    introduces: [dict-comprehension, set-comprehension]
  - id: functions-as-values
  - id: lambda-and-sort-keys
    introduces: [lambda]
  - id: map-filter-any-all
    introduces: [generator-expression, map(), filter(), any(), all()]
