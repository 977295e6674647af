title: The vanishing temperatures
kind: debug
difficulty: medium
lessonId: map-filter-any-all
estMinutes: 5
task: |
  Fix the weather report, which loses its temperatures halfway through.

  The program reads one or more whole temperatures on one line. It should print whether any is below 0, and then how many are 20 or more.

  For `25 -2 20`, it should print `Frost: True` and `Warm days: 2`, but it counts only 1 warm day. When there's no frost, it counts none at all.
starterCode: |
  parts = input("Temperatures: ").split()
  temps = map(int, parts)
  has_frost = any(t < 0 for t in temps)
  warm = filter(lambda t: t >= 20, temps)
  print("Frost:", has_frost)
  print("Warm days:", len(list(warm)))
solutionCode: |
  parts = input("Temperatures: ").split()
  temps = list(map(int, parts))
  has_frost = any(t < 0 for t in temps)
  warm = filter(lambda t: t >= 20, temps)
  print("Frost:", has_frost)
  print("Warm days:", len(list(warm)))
solutionNote: A list can be read as often as you like, so both questions see every temperature.
wrongAnswers:
  - code: |
      parts = input("Temperatures: ").split()
      temps = map(int, parts)
      has_frost = any(t < 0 for t in temps)
      warm = filter(lambda t: t >= 20, temps)
      print("Frost:", has_frost)
      print("Warm days:", len(list(warm)))
    message: Only the warm days after the first frost are counted. The search for frost has already used up the earlier values.
  - code: |
      parts = input().split()
      temps = map(int, parts)
      warm = list(filter(lambda t: t >= 20, temps))
      print("Frost:", any(t < 0 for t in temps))
      print("Warm days:", len(warm))
    message: The count is right now, but frost is never found. Whichever question comes second finds no values left.
hints:
  - Print `list(temps)` just after the line with `any`. Which temperatures are still there?
  - The result of `map` gives each value only once. Keep the values in something that can be read twice.
cases:
  - { stdin: '25 -2 20', expectedOutput: "Frost: True\nWarm days: 2" }
  - { stdin: '21 19 30 22', expectedOutput: "Frost: False\nWarm days: 3" }
  - { stdin: '0 20', expectedOutput: "Frost: False\nWarm days: 1", isHidden: true }
  - { stdin: '-1', expectedOutput: "Frost: True\nWarm days: 0", isHidden: true }
  - stdin: '22 22 -3 22'
    expectedOutput: |
      Frost: True
      Warm days: 3
    isHidden: true
