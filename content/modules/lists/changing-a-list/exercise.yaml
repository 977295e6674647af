id: run-the-waiting-room
title: Run the waiting room
estMinutes: 3
task: |
  Update the list of pets that are waiting for the vet.

  Two pets are waiting for the vet. The program reads the names of two more: a routine visit, then an emergency. Change the list `waiting` in this order:

  - Take the first pet out of the list, and keep its name in `seen`.
  - Add `routine` at the back.
  - Put `urgent` at the front.

  You do not need to print anything. We also try other pets in `waiting`, and there is always at least one.
starterCode: |
  waiting = ["Rex", "Tibbs"]
  routine = input("Routine: ")
  urgent = input("Emergency: ")
solutionCode: |
  waiting = ["Rex", "Tibbs"]
  routine = input("Routine: ")
  urgent = input("Emergency: ")
  seen = waiting.pop(0)
  waiting.append(routine)
  waiting.insert(0, urgent)
solutionNote: Each step is one list method, and `pop` both removes the first pet and gives you its name.
wrongAnswers:
  - code: |
      waiting = ["Rex", "Tibbs"]
      routine = input("Routine: ")
      urgent = input("Emergency: ")
      seen = waiting.pop(0)
      waiting.append(routine)
      waiting[0] = urgent
    message: Tibbs has disappeared from the list. Assigning to an index replaces the item that is there, and doesn't make room for a new one.
  - code: |
      waiting = ["Rex", "Tibbs"]
      routine = input("Routine: ")
      urgent = input("Emergency: ")
      seen = waiting.pop()
      waiting.append(routine)
      waiting.insert(0, urgent)
    message: The vet saw the last pet, not the first. With no index, `pop` takes the item at the end.
distractorLines:
  - seen = waiting.pop()
  - waiting = waiting.append(routine)
hints:
  - One method both takes an item out and returns it. Tell it which index you want.
  - Use `pop(0)`, then `append`, then `insert` with index 0. Assigning to `waiting[0]` at the end would overwrite Tibbs.
cases:
  - stdin: "Pip\nLuna"
    testCode: waiting
    expectedValue: "['Luna', 'Tibbs', 'Pip']"
  - stdin: "Mango\nOtto"
    testCode: waiting
    expectedValue: "['Otto', 'Tibbs', 'Mango']"
  - stdin: "Pip\nLuna"
    testCode: seen
    expectedValue: "'Rex'"
  - stdin: "Pip\nLuna"
    startingValues: { waiting: '["Bo", "Kiwi", "Rex", "Bo"]' }
    testCode: '[seen, waiting]'
    expectedValue: "['Bo', ['Luna', 'Kiwi', 'Rex', 'Bo', 'Pip']]"
    isHidden: true
  - stdin: "Mango\nOtto"
    startingValues: { waiting: '["Kiwi"]' }
    testCode: '[seen, waiting]'
    expectedValue: "['Kiwi', ['Otto', 'Mango']]"
    isHidden: true
