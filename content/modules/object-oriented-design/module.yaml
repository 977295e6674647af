order: 17
title: Object-oriented design
summary: Make classes that work together and feel built in.
level: advanced
lessons:
  - id: inheritance
    introduces: [inheritance, object()]
  - id: overriding-and-super
    introduces: [super()]
  - id: special-methods
  - id: composition-and-interfaces
    introduces: [module:abc]
  - id: dataclasses-and-enums
    introduces: [module:dataclasses, module:enum]
