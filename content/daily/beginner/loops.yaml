- id: daily-loop-until-zero-is-typed
  lessonId: while-loops
  category: logic
  stem: The **Input** field holds `4`, `3`, `0` and `9`, one on each line. What is `total` at the end?
  code: |
    total = 0
    coins = int(input())
    while coins != 0:
        total += coins
        coins = int(input())
  stdin: |
    4
    3
    0
    9
  optionFormat: code
  options:
    - '7'
    - '16'
    - '4'
    - '3'
  correctIndex: 0
  explanation: 'The loop adds 4 and 3, then reads the 0, which makes its condition false. The 9 is never read, so the total is not 16: a loop does not carry on just because there is input left.'
  proof: { kind: value, expression: total }

- id: daily-while-false-from-start
  lessonId: while-loops
  category: concept
  stem: What is the result of running this program?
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
  stem: A tram leaves every 20 minutes. What is the result of running this program?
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
  stem: Can this loop jump ahead? What is the result of running this program?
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
  stem: What is the result of running this program?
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

- id: daily-loop-else-with-no-items
  lessonId: break-and-continue
  category: concept
  stem: The username has been left empty. What is the result of running this program?
  code: |
    username = ""
    for character in username:
        if character == " ":
            print("Refused")
            break
    else:
        print("Accepted")
  optionFormat: code
  options:
    - (no output)
    - Refused
    - Accepted
    - "Refused\nAccepted"
  correctIndex: 2
  explanation: A loop's `else` runs when the items run out without a `break`, and here they run out at once. The body never runs, but the `else` is not part of the body, so there is still some output.
  proof: { kind: output }

- id: daily-add-before-break
  lessonId: break-and-continue
  category: output
  stem: What is the result of running this program?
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
  stem: What is the result of running this program?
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

- id: daily-inner-counter-never-reset
  lessonId: nested-loops
  category: logic
  stem: This is meant to label two rows of seats. What is the result of running this program?
  code: |
    seat = 0
    for row in "AB":
        while seat < 2:
            seat += 1
            print(f"{row}{seat}", end=" ")
  optionFormat: code
  options:
    - A1 A2 B1 B2
    - A1 A2
    - A1 A2 B3 B4
    - A1 B2
  correctIndex: 1
  explanation: "`seat` is still 2 when row B begins, so the inner loop's condition is false straight away. To get `B1 B2` as well, move `seat = 0` inside the outer loop."
  proof: { kind: output }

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

- id: daily-keep-first-of-each-letter
  lessonId: loop-patterns
  category: problem-solving
  stem: Which condition keeps only one of each letter, so that this prints `cofe`?
  code: |
    kept = ""
    for letter in "coffee":
        if ____:
            kept += letter
    print(kept)
  optionFormat: code
  options:
    - letter != kept
    - letter not in kept
    - kept not in letter
    - letter in kept
  correctIndex: 1
  explanation: '`kept` holds the letters so far, so a letter is new if it is not in there. `letter != kept` compares one letter with the whole string, and lets the second `f` and `e` through.'
  proof: { kind: completion, expectedOutput: cofe }

- id: daily-overwrite-instead-of-add
  lessonId: loop-patterns
  category: logic
  stem: This should add up the digits of a ticket number. What is the result of running this program?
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

- id: daily-count-changes-from-previous
  lessonId: loop-patterns
  category: output
  stem: '`S` is a sunny day and `R` is a rainy one. What is the result of running this program?'
  code: |
    count = 0
    previous = "S"
    for today in "SRRRS":
        if today != previous:
            count += 1
        previous = today
    print(count)
  optionFormat: code
  options:
    - '2'
    - '3'
    - '1'
    - '4'
  correctIndex: 0
  explanation: 'Each day is compared with the one before, so the loop counts changes: once to rain and once back to sun. You would get 3, the number of rainy days, only if `previous` stayed at `"S"`.'
  proof: { kind: output }
