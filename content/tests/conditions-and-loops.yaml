order: 3
title: Conditions and loops
difficulty: beginner
moduleIds:
  - conditions
  - loops
questions:
  - id: luggage-at-the-limit
    lessonId: comparisons-and-booleans
    category: output
    stem: What is the result of running this program?
    code: |
      kilos = 23
      print(kilos < 23, kilos != 20)
    optionFormat: code
    options:
      - False False
      - True True
      - False True
      - True False
    correctIndex: 2
    explanation: '23 is not less than 23: only `<=` would include the boundary. `!=` asks whether the values differ, and 23 does differ from 20.'
    proof:
      kind: output

  - id: floor-between-two-limits
    lessonId: comparisons-and-booleans
    category: syntax
    stem: A lift serves floors 2 to 9. What goes in the gap to test for that and print `True`?
    code: |
      floor = 5
      print(____)
    optionFormat: code
    options:
      - floor >= 2 and <= 9
      - 2 =< floor =< 9
      - 2 <= floor <= 9
      - floor => 2 and =< 9
    correctIndex: 2
    explanation: Comparisons can be chained with the value in the middle, and the `=` comes second in `<=`. `floor >= 2 and <= 9` reads well aloud, but its `<=` has nothing on the left to compare.
    proof:
      kind: completion
      expectedOutput: "True"

  - id: range-with-one-argument
    lessonId: for-and-range
    category: output
    stem: What is the result of running this program?
    code: |
      for level in range(4):
          print(level, end="")
    optionFormat: code
    options:
      - '1234'
      - '0123'
      - '01234'
      - '123'
    correctIndex: 1
    explanation: '`range(4)` supplies four numbers, starting at 0 and stopping before 4. To get `1234`, you would write `range(1, 5)`.'
    proof:
      kind: output

  - id: choose-a-label-on-one-line
    lessonId: if-and-else
    category: syntax
    stem: What goes in the gap to print `Low`?
    code: |
      charge = 15
      label = ____
      print(label)
    optionFormat: code
    options:
      - '"Low" if charge < 20 else "OK"'
      - if charge < 20 "Low" else "OK"
      - '"Low" if charge < 20: else: "OK"'
      - 'if charge < 20: "Low" else: "OK"'
    correctIndex: 0
    explanation: A conditional expression starts with the value for a true condition, and has no colons. Starting with `if` and using colons makes a statement, which cannot follow `=`.
    proof:
      kind: completion
      expectedOutput: Low

  - id: task-that-needs-while
    lessonId: while-loops
    category: concept
    stem: Which job calls for a `while` loop rather than a `for` loop?
    optionFormat: text
    options:
      - Printing each letter of a surname
      - Numbering raffle tickets from 1 to 50
      - Asking for the scores of six players
      - Asking for a PIN until it is right
    correctIndex: 3
    explanation: '`while` suits a job whose number of iterations you cannot know beforehand. Asking for six scores also uses `input`, but the count is known, so `for` fits.'

  - id: case-for-every-other-reply
    lessonId: match
    category: syntax
    stem: Which line makes this program print `Pardon?` for any reply other than `"yes"`?
    code: |
      reply = "maybe"
      match reply:
          case "yes":
              print("Booked")
          ____
              print("Pardon?")
    optionFormat: code
    options:
      - "case else:"
      - 'case "":'
      - "case *:"
      - "case _:"
    correctIndex: 3
    explanation: An underscore is the wildcard, a pattern that matches anything. It does the job of `else`, but that word is not a pattern, so `case else:` is a syntax error.
    proof:
      kind: completion
      expectedOutput: Pardon?

  - id: two-discounts-both-apply
    lessonId: elif-and-nesting
    category: logic
    stem: What is the result of running this program?
    code: |
      price = 60
      if price > 50:
          price -= 10
      if price > 40:
          price -= 5
      elif price > 30:
          price -= 2
      print(price)
    optionFormat: code
    options:
      - '45'
      - '48'
      - '43'
      - '50'
    correctIndex: 0
    explanation: The second `if` is a separate statement, so it is tested too and takes 50 down to 45. Its `elif` is then skipped. The price would stay at 50 only if all three were one chain.
    proof:
      kind: output

  - id: free-travel-condition
    lessonId: and-or-not
    category: problem-solving
    stem: Travel is free for children under 5, and for anyone aged 66 or more. Which condition is true for exactly those people?
    optionFormat: code
    options:
      - age < 5 and age >= 66
      - age <= 5 and age > 66
      - age < 5 or age >= 66
      - age <= 5 or age > 66
    correctIndex: 2
    explanation: Either test is enough, so join them with `or`; `< 5` leaves out 5 and `>= 66` includes 66. With `and`, one person would have to be in both age groups at once.
    proof:
      kind: completion
      template: |
        for age in [4, 5, 65, 66]:
            print(____)
      expectedOutput: |-
        True
        False
        False
        True

  - id: range-for-tram-times
    lessonId: for-and-range
    category: problem-solving
    stem: Trams leave at 15, 30 and 45 minutes past the hour. Which range prints exactly those three numbers?
    code: |
      for minute in ____:
          print(minute)
    optionFormat: code
    options:
      - range(15, 30, 45)
      - range(15, 45, 15)
      - range(15, 60, 15)
      - range(15, 45, 3)
    correctIndex: 2
    explanation: The arguments are start, stop and step, and the stop is never included, so it must lie beyond 45. `range(15, 45, 15)` ends at 30.
    proof:
      kind: completion
      expectedOutput: |-
        15
        30
        45

  - id: condition-turns-false-mid-body
    lessonId: while-loops
    category: concept
    stem: The first line of a `while` loop's body makes the loop's condition false. The other lines of the body only print. What happens next?
    optionFormat: text
    options:
      - The program stops and reports an error
      - The loop ends at once, skipping the other lines
      - The body finishes, then runs one last time
      - The rest of the body runs, then the loop ends
    correctIndex: 3
    explanation: Python tests the condition only at the top of the loop, so the iteration finishes and the next test ends the loop. Leaving at once, in mid-body, takes a `break`.

  - id: skip-every-third-seat
    lessonId: break-and-continue
    category: output
    stem: What is the result of running this program?
    code: |
      for seat in range(1, 6):
          if seat % 3 == 0:
              continue
          print(seat, end="")
    optionFormat: code
    options:
      - '123'
      - '1245'
      - '12'
      - '12345'
    correctIndex: 1
    explanation: '`continue` skips the `print` for seat 3 only, and the loop goes on to 4 and 5. It would take `break` to stop after `12`.'
    proof:
      kind: output

  - id: name-assigned-in-skipped-branch
    lessonId: if-and-else
    category: logic
    stem: What is the result of running this program?
    code: |
      spend = 30
      if spend > 30:
          voucher = 5
      print(voucher)
    optionFormat: code
    options:
      - NameError
      - '5'
      - None
      - '0'
    correctIndex: 0
    explanation: 30 is not greater than 30, so the assignment is skipped and `voucher` is never created. Python does not give a missing name a starting value such as 0.
    proof:
      kind: output

  - id: guard-protects-empty-string
    lessonId: and-or-not
    category: concept
    stem: The empty string has no index 0. What is the result of running this program?
    code: |
      tag = ""
      if tag and tag[0] == "#":
          print("Topic")
      else:
          print("Plain")
    optionFormat: code
    options:
      - Plain
      - (no output)
      - Topic
      - IndexError
    correctIndex: 0
    explanation: The empty string is falsy, so `and` short-circuits and the `else` branch runs. `tag[0]` is never worked out, so it cannot cause an `IndexError`.
    proof:
      kind: output

  - id: failed-guard-tries-next-case
    lessonId: match
    category: logic
    stem: What is the result of running this program?
    code: |
      guests = 6
      match guests:
          case 1 | 2:
              print("Bar")
          case size if size > 6:
              print("Hall")
          case size if size > 2:
              print("Booth")
          case 6:
              print("Patio")
    optionFormat: code
    options:
      - |-
        Booth
        Patio
      - Patio
      - Hall
      - Booth
    correctIndex: 3
    explanation: Cases are tried from the top, and `size > 2` is the first guard that 6 passes. `case 6` looks a closer fit, but only the first case that matches is run.
    proof:
      kind: output

  - id: starting-value-for-a-product
    lessonId: loop-patterns
    category: problem-solving
    stem: Which pair of lines makes this multiply 2, 3 and 4 together and print `24`?
    code: |
      ____
          ways *= choice
      print(ways)
    optionFormat: code
    options:
      - |-
        ways = 1
        for choice in range(2, 4):
      - |-
        ways = 1
        for choice in range(2, 5):
      - |-
        ways = 0
        for choice in range(2, 5):
      - |-
        ways = 0
        for choice in range(2, 4):
    correctIndex: 1
    explanation: An accumulator for multiplying starts at 1, and the range must stop at 5 to include 4. Starting at 0 suits a sum, but would keep a product at 0.
    proof:
      kind: completion
      expectedOutput: '24'

  - id: bus-rides-on-a-card
    lessonId: while-loops
    category: logic
    stem: What is the result of running this program?
    code: |
      credit = 12
      rides = 0
      while credit > 3:
          credit -= 3
          rides += 1
      print(rides, credit)
    optionFormat: code
    options:
      - 2 6
      - 4 3
      - 4 0
      - 3 3
    correctIndex: 3
    explanation: '`credit` goes 9, 6, 3 in three iterations. Then `3 > 3` is false, so there is no fourth iteration to bring it down to 0.'
    proof:
      kind: output

  - id: loop-else-after-late-break
    lessonId: break-and-continue
    category: output
    stem: What is the result of running this program?
    code: |
      for size in range(2, 6):
          if 25 % size == 0:
              print("Teams of", size)
              break
      else:
          print("No teams")
    optionFormat: code
    options:
      - |-
        No teams
        Teams of 5
      - |-
        Teams of 5
        No teams
      - Teams of 5
      - No teams
    correctIndex: 2
    explanation: 5 divides 25, so the loop prints and breaks. A `break` skips the loop's `else` even on the very last item, so `No teams` does not follow.
    proof:
      kind: output

  - id: inner-range-grows
    lessonId: nested-loops
    category: logic
    stem: What is the result of running this program?
    code: |
      chairs = 0
      for row in range(1, 4):
          for seat in range(row):
              chairs += 1
      print(chairs)
    optionFormat: code
    options:
      - '3'
      - '6'
      - '9'
      - '10'
    correctIndex: 1
    explanation: The inner range depends on `row`, so the inner body runs 1, 2 and then 3 times. It would be 9 only if each of the three rows had three seats.
    proof:
      kind: output

  - id: total-reset-by-the-outer-loop
    lessonId: nested-loops
    category: output
    stem: What is the result of running this program?
    code: |
      for week in range(2):
          laps = 0
          for day in range(1, 4):
              laps += week + day
      print(laps)
    optionFormat: code
    options:
      - "4"
      - "9"
      - "6"
      - "15"
    correctIndex: 1
    explanation: "`laps = 0` is inside the outer loop, so only the last week counts: 2 + 3 + 4. With that line above both loops, the first week would add 6 to make 15."
    proof:
      kind: output

  - id: longest-winning-streak
    lessonId: loop-patterns
    category: problem-solving
    stem: '`W` is a win and `L` is a loss. Which line makes this print the longest run of wins, `3`?'
    code: |
      streak = 0
      best = 0
      for result in "WWLWWWLW":
          if result == "W":
              streak += 1
              best = max(best, streak)
          else:
              ____
      print(best)
    optionFormat: code
    options:
      - streak = 0
      - streak -= 1
      - best = streak
      - best = 0
    correctIndex: 0
    explanation: A loss ends the current run, so `streak` starts again while `best` keeps the record. `streak -= 1` carries part of the old run into the next and gives 4.
    proof:
      kind: completion
      expectedOutput: '3'
