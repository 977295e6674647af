title: Rotate the rota
kind: write
difficulty: medium
lessonId: creating-lists
estMinutes: 6
task: |
  Work out the order of a cooking rota after some days.

  A rota is a list of people who take turns. Each day, the first person cooks and then moves to the end.

  Start with `rota = ["Al", "Bo", "Cy"]`. We also try other lists, with at least one name.

  Read a number of days, and print the list as it is after that many. The number can be 0, or more than the number of people.

  For `1`, print `['Bo', 'Cy', 'Al']`.
solutionCode: |
  rota = ["Al", "Bo", "Cy"]
  days = int(input("Days: "))
  index = days % len(rota)
  print(rota[index:] + rota[:index])
solutionNote: The remainder leaves out the complete rounds, and two slices move everyone at once.
wrongAnswers:
  - code: |
      rota = ["Al", "Bo", "Cy"]
      days = int(input("Days: "))
      index = days
      print(rota[index:] + rota[:index])
    message: Your rota stops moving once everyone has cooked. After a complete round, it should go round again.
  - code: |
      rota = ["Al", "Bo", "Cy"]
      days = int(input("Days: "))
      index = days % 3
      print(rota[index:] + rota[:index])
    message: This works only for three people. The length of a round depends on the list.
  - code: |
      rota = ["Al", "Bo", "Cy"]
      days = int(input("Days: "))
      index = days % len(rota)
      print(rota[-index:] + rota[:-index])
    message: Your rota turns the wrong way. People should move from the front to the end.
hints:
  - After 2 days, which part of the list has moved to the end, and which part is now at the front?
  - Cut the list into two slices, and join them with `+` in the other order.
  - After a complete round, the list is as it began. `%` and `len` tell you how many days are left over.
cases:
  - { stdin: '1', expectedOutput: "['Bo', 'Cy', 'Al']" }
  - { stdin: '5', expectedOutput: "['Cy', 'Al', 'Bo']" }
  - { stdin: '0', expectedOutput: "['Al', 'Bo', 'Cy']", isHidden: true }
  - stdin: '11'
    startingValues: { rota: '["Di", "Ed", "Jo", "Mo"]' }
    expectedOutput: "['Mo', 'Di', 'Ed', 'Jo']"
    isHidden: true
  - { stdin: '4', startingValues: { rota: '["Jo"]' }, expectedOutput: "['Jo']", isHidden: true }
