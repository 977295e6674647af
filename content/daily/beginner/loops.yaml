- id: daily-knockout-rounds
  lessonId: while-loops
  category: logic
  stem: Half the teams go out in each round of a cup. What does this print?
  code: |
    teams = 16
    rounds = 0
    while teams > 1:
        teams //= 2
        rounds += 1
    print(rounds)
  optionFormat: code
  options:
    - '4'
    - '5'
    - '1'
    - '3'
  correctIndex: 0
  explanation: '`teams` goes to 8, 4, 2 and 1, which takes four iterations. With one team left the condition is false, so there is no fifth round.'
  proof: { kind: output }

- id: daily-while-false-from-start
  lessonId: while-loops
  category: concept
  stem: What does this program print?
  code: |
    litres = 50
    while litres < 50:
        litres += 10
    print(litres)
  optionFormat: code
  options:
    - (no output)
    - '50'
    - '100'
    - '60'
  correctIndex: 1
  explanation: The test comes before the first iteration, and 50 is not less than 50, so the body never runs. You would see 60 only if a loop always ran once before testing.
  proof: { kind: output }

- id: daily-update-outside-loop
  lessonId: while-loops
  category: concept
  stem: What happens when this program runs?
  code: |
    plates = 3
    while plates > 0:
        print("Wash")
    plates -= 1
  optionFormat: text
  options:
    - It prints `Wash` exactly three times
    - It prints `Wash` exactly once
    - It prints `Wash` until it is stopped
    - It prints nothing and then ends
  correctIndex: 2
  explanation: The last line is not indented, so it is outside the loop and `plates` stays at 3 for ever. Indent it, and `Wash` is printed three times.

- id: daily-enough-for-another-ride
  lessonId: while-loops
  category: problem-solving
  stem: Each fairground ride costs £4, and you cannot borrow. Which condition leaves you with the right change, `2`?
  code: |
    money = 10
    while ____:
        money -= 4
    print(money)
  optionFormat: code
  options:
    - money > 0
    - money >= 0
    - money >= 4
    - money <= 0
  correctIndex: 2
  explanation: Carry on only while you can afford a whole ride. `money > 0` is still true with £2 left, so it allows one ride too many and ends at -2.
  proof:
    kind: completion
    expectedOutput: '2'

- id: daily-range-step-overshoots
  lessonId: for-and-range
  category: output
  stem: A tram leaves every 20 minutes. What does this print?
  code: |
    for minute in range(0, 60, 20):
        print(minute, end=" ")
  optionFormat: code
  options:
    - '0 20 40 60'
    - '0 60 20'
    - '20 40 60'
    - '0 20 40'
  correctIndex: 3
  explanation: The range starts at 0 and adds 20 each time. The next step lands exactly on 60, but the stop is never included.
  proof: { kind: output }

- id: daily-loop-over-a-number
  lessonId: for-and-range
  category: syntax
  stem: Which line completes the cheer `Hip Hip Hooray`?
  code: |
    ____
        print("Hip", end=" ")
    print("Hooray")
  optionFormat: code
  options:
    - 'for cheer in range(2):'
    - 'for cheer from 1 to 2:'
    - 'for cheer in range(1, 2):'
    - 'for cheer in range(0, 1):'
  correctIndex: 0
  explanation: '`range(2)` supplies two numbers, 0 and 1, so the body runs twice. `range(1, 2)` sounds like "one, two", but it stops before 2 and runs the body once.'
  proof:
    kind: completion
    expectedOutput: Hip Hip Hooray

- id: daily-loop-variable-reset
  lessonId: for-and-range
  category: logic
  stem: Can this loop jump ahead? Choose what it prints.
  code: |
    for page in range(1, 4):
        print(page, end=" ")
        page += 1
  optionFormat: code
  options:
    - '1 3 5'
    - '1 3'
    - '2 3 4'
    - '1 2 3'
  correctIndex: 3
  explanation: Before each iteration, `for` assigns the next number from the range, whatever the body did to `page`. The extra 1 is overwritten, so the loop does not skip from 1 to 3.
  proof: { kind: output }

- id: daily-countdown-without-step
  lessonId: for-and-range
  category: output
  stem: What does this program print?
  code: |
    for second in range(3, 0):
        print(second, end=" ")
    print("Smile!")
  optionFormat: code
  options:
    - Smile!
    - '0 1 2 Smile!'
    - '3 2 1 Smile!'
    - '3 2 1 0 Smile!'
  correctIndex: 0
  explanation: A range counts upwards unless you give it a negative step, and there is nothing on the way up from 3 to 0. For `3 2 1`, write `range(3, 0, -1)`.
  proof: { kind: output }

- id: daily-first-shared-departure
  lessonId: break-and-continue
  category: logic
  stem: One bus leaves every 4 minutes and another every 6. What is `minute` after this loop?
  code: |
    for minute in range(1, 30):
        if minute % 4 + minute % 6 == 0:
            break
  optionFormat: code
  options:
    - '24'
    - '12'
    - '13'
    - '29'
  correctIndex: 1
  explanation: Both remainders are first 0 at minute 12, and `break` leaves the loop with the variable as it stands. The buses meet again at 24, but the loop never gets that far.
  proof:
    kind: value
    expression: minute

- id: daily-skip-the-vowels
  lessonId: break-and-continue
  category: problem-solving
  stem: Which statement drops the `e`, so that the program prints `txt`?
  code: |
    for letter in "text":
        if letter in "aeiou":
            ____
        print(letter, end="")
  optionFormat: code
  options:
    - break
    - pass
    - continue
    - letter.strip()
  correctIndex: 2
  explanation: '`continue` goes straight to the next letter, skipping the `print` for this one. `pass` sounds like skipping, but it does nothing at all, so the `e` would still be printed.'
  proof:
    kind: completion
    expectedOutput: txt

- id: daily-break-on-last-item
  lessonId: break-and-continue
  category: concept
  stem: What does this program print?
  code: |
    for locker in range(1, 4):
        if locker == 3:
            print("Found")
            break
    else:
        print("Lost")
  optionFormat: code
  options:
    - "Found\nLost"
    - Lost
    - Found
    - "Lost\nLost\nFound"
  correctIndex: 2
  explanation: The `else` belongs to the loop, and any `break` cancels it. That holds even on the very last item, so `Lost` does not follow `Found`.
  proof: { kind: output }

- id: daily-add-before-break
  lessonId: break-and-continue
  category: output
  stem: What does this program print?
  code: |
    load = 0
    while True:
        load += 30
        if load > 70:
            break
    print(load)
  optionFormat: code
  options:
    - '30'
    - '70'
    - '60'
    - '90'
  correctIndex: 3
  explanation: The load goes to 30, 60 and then 90, and only after that does the test succeed. `break` does not undo the last addition, so the load does not go back to 60.
  proof: { kind: output }

- id: daily-nested-visiting-order
  lessonId: nested-loops
  category: output
  stem: What does this program print?
  code: |
    for rank in "KQ":
        for suit in "hs":
            print(rank + suit, end=" ")
  optionFormat: code
  options:
    - Kh Qh Ks Qs
    - Kh Ks Qh Qs
    - Kh Qs Ks Qh
    - Kh Qs
  correctIndex: 1
  explanation: The inner loop goes through both suits while the rank stays at `K`, and only then does the rank move on. `Kh Qh` would come first only if the suits were in the outer loop.
  proof: { kind: output }

- id: daily-gifts-grow-each-day
  lessonId: nested-loops
  category: logic
  stem: On day 1 you get one gift, on day 2 two, and so on. What is `gifts` at the end?
  code: |
    gifts = 0
    for day in range(1, 5):
        for gift in range(day):
            gifts += 1
  optionFormat: code
  options:
    - '15'
    - '10'
    - '16'
    - '6'
  correctIndex: 1
  explanation: The inner loop runs `day` times, so the total is 1 + 2 + 3 + 4. The outer range stops before 5, so there is no fifth day to bring it to 15.
  proof:
    kind: value
    expression: gifts

- id: daily-side-by-side-loops
  lessonId: nested-loops
  category: concept
  stem: How many times is `Stretch` printed?
  code: |
    for lap in range(3):
        print("Run")
    for leg in range(2):
        print("Stretch")
  optionFormat: text
  options:
    - '5 times'
    - '3 times'
    - '6 times'
    - '2 times'
  correctIndex: 3
  explanation: The second loop is not indented, so it runs once, after the first has finished. The counts would multiply to 6 only if it were inside the first loop's body.

- id: daily-product-starting-value
  lessonId: loop-patterns
  category: problem-solving
  stem: Four runners can finish in 4 × 3 × 2 × 1 orders. Which starting value makes this print `24`?
  code: |
    orders = ____
    for runner in range(1, 5):
        orders *= runner
    print(orders)
  optionFormat: code
  options:
    - '""'
    - '1'
    - '4'
    - '0'
  correctIndex: 1
  explanation: Start with the value that makes no difference, which for multiplying is 1. The usual 0 suits adding, but 0 times anything stays 0.
  proof:
    kind: completion
    expectedOutput: '24'

- id: daily-overwrite-instead-of-add
  lessonId: loop-patterns
  category: logic
  stem: This should add up the digits of a ticket number. What does it really print?
  code: |
    total = 0
    for digit in "352":
        total = int(digit)
    print(total)
  optionFormat: code
  options:
    - '2'
    - '0'
    - '3'
    - '10'
  correctIndex: 0
  explanation: Plain `=` replaces the total on every iteration, so only the last digit is left. To build up to 10, the line needs `+=`.
  proof: { kind: output }

- id: daily-streak-resets
  lessonId: loop-patterns
  category: output
  stem: '`W` is a win and `L` is a loss. What does this print?'
  code: |
    streak = 0
    for result in "WWWLWW":
        if result == "W":
            streak += 1
        else:
            streak = 0
    print(streak)
  optionFormat: code
  options:
    - '2'
    - '0'
    - '5'
    - '3'
  correctIndex: 0
  explanation: The loss sends the counter back to 0, and two wins follow it. The best run was 3, but remembering that would take a second variable for the best so far.
  proof: { kind: output }
