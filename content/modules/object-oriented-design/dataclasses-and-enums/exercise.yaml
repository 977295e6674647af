id: model-a-to-do-list
title: Model a to-do list
estMinutes: 4
task: |
  Define an enum of priorities and a dataclass of tasks.

  Define an enum `Priority` with the members `LOW` and `HIGH`, whose values are `1` and `2`.

  Then define a dataclass `Task` with two fields, in this order: `title`, a string, and `priority`, which is `Priority.LOW` unless another is given.
starterCode: |
  from dataclasses import dataclass
  from enum import Enum
solutionCode: |
  from dataclasses import dataclass
  from enum import Enum


  class Priority(Enum):
      LOW = 1
      HIGH = 2


  @dataclass
  class Task:
      title: str
      priority: Priority = Priority.LOW
solutionNote: The dataclass writes `__init__` and `==` for you, and the enum gives each priority a clear name.
wrongAnswers:
  - code: |
      from dataclasses import dataclass
      from enum import Enum


      class Priority(Enum):
          LOW = 1
          HIGH = 2


      @dataclass
      class Task:
          title: str
          priority = Priority.LOW
    message: "`Task` doesn't accept a priority. A dataclass makes a field only from a name that has an annotation."
  - code: |
      from dataclasses import dataclass
      from enum import Enum


      class Priority(Enum):
          LOW = 1
          HIGH = 2


      class Task:
          title: str
          priority: Priority = Priority.LOW
    message: "`Task` doesn't accept any arguments. Annotations alone don't make a class into a dataclass."
distractorLines:
  - '    priority = Priority.LOW'
hints:
  - '`Priority` inherits from `Enum`. Define it first, because `Task` uses it.'
  - 'Every field needs an annotation, and your own class can be the type: `priority: Priority`. The default follows it, after `=`.'
cases:
  - testCode: (Priority(1).name, Priority(2).name)
    expectedValue: '("LOW", "HIGH")'
  - testCode: |
      task = Task("Dust")
      (task.title, task.priority.name)
    expectedValue: '("Dust", "LOW")'
  - testCode: |
      task = Task("Vote", Priority.HIGH)
      task.priority.value
    expectedValue: '2'
  - testCode: Task("Shop") == Task("Shop")
    expectedValue: 'True'
  - testCode: |
      from dataclasses import fields
      [field.name for field in fields(Task)]
    expectedValue: '["title", "priority"]'
    isHidden: true
