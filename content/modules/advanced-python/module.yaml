order: 18
title: Advanced Python
summary: Use the machinery behind loops, decorators, with and await.
level: expert
lessons:
  - id: iterators
    introduces: [iter(), next()]
  - id: generators
    introduces: [yield, module:itertools]
  - id: closures-and-decorators
    introduces: [nonlocal, decorator]
  - id: context-managers
    introduces: [module:contextlib]
  - id: type-hints-and-tests
    introduces: [annotation, module:unittest]
  - id: async-and-await
    introduces: [async, module:asyncio]
