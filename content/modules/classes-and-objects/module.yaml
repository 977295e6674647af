order: 16
title: Classes and objects
summary: Create types of your own, with data and behaviour.
level: advanced
lessons:
  - id: classes-and-instances
    introduces: [class]
  - id: init-and-attributes
  - id: methods-and-self
  - id: class-attributes
    introduces: [classmethod()]
  - id: properties
    introduces: [property()]
