title: Bakery time sheet
kind: build
difficulty: hard
lessonId: regular-expressions
estMinutes: 22
task: |
  Add up how long each baker worked, from the lines of a file.

  `clock.txt` has lines such as `Ana in 09:00` and `Ana out 12:30`, in the order in which they happened. A name is one word. Ignore any line that doesn't have exactly this form.

  A shift lasts from an `in` to that person's next `out`. It can pass midnight, but is always shorter than 24 hours.

  People make mistakes, so ignore an `in` from someone who is already in, and an `out` from someone who isn't.

  For each person who finished a shift, print their total hours and minutes, with the names in alphabetical order. The minutes have two digits. The two lines above give `Ana 3:30`.
solutionCode: |
  import re
  from collections import Counter

  pattern = r"(\w+) (\w+) (\d\d):(\d\d)"
  starts = {}
  totals = Counter()
  with open("clock.txt") as file:
      lines = file.read().splitlines()
  for line in lines:
      found = re.fullmatch(pattern, line)
      if not found:
          continue
      name = found.group(1)
      action = found.group(2)
      time = int(found.group(3)) * 60
      time += int(found.group(4))
      if action == "in":
          starts.setdefault(name, time)
      elif action == "out" and name in starts:
          shift = time - starts.pop(name)
          totals[name] += shift % (24 * 60)
  for name in sorted(totals):
      hours, minutes = divmod(totals[name], 60)
      print(f"{name} {hours}:{minutes:02}")
solutionNote: Times become minutes as soon as they are read, and `%` turns a shift past midnight into the right length.
wrongAnswers:
  - code: |
      import re
      from collections import Counter

      pattern = r"(\w+) (\w+) (\d\d):(\d\d)"
      starts = {}
      totals = Counter()
      with open("clock.txt") as file:
          lines = file.read().splitlines()
      for line in lines:
          found = re.fullmatch(pattern, line)
          if not found:
              continue
          name = found.group(1)
          action = found.group(2)
          time = int(found.group(3)) * 60
          time += int(found.group(4))
          if action == "in":
              starts.setdefault(name, time)
          elif action == "out" and name in starts:
              shift = time - starts.pop(name)
              totals[name] += shift
      for name in sorted(totals):
          hours, minutes = divmod(totals[name], 60)
          print(f"{name} {hours}:{minutes:02}")
    message: A shift that passes midnight comes out negative, because its `out` time is on the next day.
  - code: |
      import re
      from collections import Counter

      pattern = r"(\w+) (\w+) (\d\d):(\d\d)"
      starts = {}
      totals = Counter()
      with open("clock.txt") as file:
          lines = file.read().splitlines()
      for line in lines:
          found = re.fullmatch(pattern, line)
          if not found:
              continue
          name = found.group(1)
          action = found.group(2)
          time = int(found.group(3)) * 60
          time += int(found.group(4))
          if action == "in":
              starts[name] = time
          elif action == "out" and name in starts:
              shift = time - starts.pop(name)
              totals[name] += shift % (24 * 60)
      for name in sorted(totals):
          hours, minutes = divmod(totals[name], 60)
          print(f"{name} {hours}:{minutes:02}")
    message: A second `in` replaces the first one, which makes the shift too short.
  - code: |
      import re
      from collections import Counter

      pattern = r"(\w+) (\w+) (\d\d):(\d\d)"
      starts = {}
      totals = Counter()
      with open("clock.txt") as file:
          lines = file.read().splitlines()
      for line in lines:
          found = re.fullmatch(pattern, line)
          if not found:
              continue
          name = found.group(1)
          action = found.group(2)
          time = int(found.group(3)) * 60
          time += int(found.group(4))
          if action == "in":
              starts.setdefault(name, time)
          elif action == "out" and name in starts:
              shift = time - starts.pop(name)
              totals[name] += shift % (24 * 60)
      for name in totals:
          hours, minutes = divmod(totals[name], 60)
          print(f"{name} {hours}:{minutes:02}")
    message: The totals are right, but the names are not in alphabetical order.
hints:
  - What do you have to remember about a person between their `in` and their `out`?
  - Check each line with `re.fullmatch()`, and turn its time into minutes since midnight. Keep one dictionary of start times and one of totals.
  - At an `out`, `pop()` the person's start time and subtract it. If the result is negative, add the minutes of one day.
cases:
  - files:
      clock.txt: "Ana in 09:00\nAna out 12:30\n"
    expectedOutput: Ana 3:30
  - files:
      clock.txt: "Zoe in 06:00\nBen in 06:55\nZoe out 08:00\nOven cleaned\nZoe in 10:00\nBen out 11:00\nZoe out 11:15\n"
    expectedOutput: "Ben 4:05\nZoe 3:15"
  - files:
      clock.txt: "Kim in 18:30\nKim out 07:00\nKim in 19:00\nKim out 07:40\n"
    expectedOutput: Kim 25:10
    isHidden: true
  - files:
      clock.txt: "Bo out 07:00\nAl in 08:00\nAl in 08:20\nAl out 10:00\nAl out 10:30\nAl in 10:40\nAl out 10:40\nCy in 11:00\n"
    expectedOutput: Al 2:00
    isHidden: true
  - files:
      clock.txt: "Di in 00:00\nDi break 00:10\nDi out 00:20 maybe\nLet Di out 00:30\nDi out soon\nDi out 00:45\n"
    expectedOutput: Di 0:45
    isHidden: true
  - files:
      clock.txt: "Ed in 09:30\nEd out 09:10\n"
    expectedOutput: 'Ed 23:40'
    isHidden: true
