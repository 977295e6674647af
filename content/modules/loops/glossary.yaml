- id: while-loop
  term: while loop
  definition: A statement that repeats its body for as long as its condition is true. The condition is tested before each iteration.
  lessonId: while-loops
  aliases: [while, loop, repeat, until, do while]
  code: |
    size = 1
    while size < 10:
        size *= 2
    print(size)
  expectedOutput: |
    16
- id: iteration
  term: Iteration
  definition: One run through the body of a loop, which is the indented block that the loop repeats.
  lessonId: while-loops
  aliases: [iterate, loop body, repetition]
- id: infinite-loop
  term: Infinite loop
  definition: A loop that never ends, usually because nothing in its body makes its condition false.
  lessonId: while-loops
  aliases: [endless loop, forever, hang, freeze]
- id: for-loop
  term: for loop
  definition: A statement that runs its body once for each item, such as each character of a string. It assigns the item to the loop variable first.
  lessonId: for-and-range
  aliases: [for, foreach, for each, for of, loop variable]
  code: |
    for letter in "Hi":
        print(letter)
  expectedOutput: |
    H
    i
- id: range
  term: range
  definition: A series of evenly spaced whole numbers. `range(start, stop, step)` begins at `start` and ends before it reaches `stop`.
  lessonId: for-and-range
  aliases: [range(), xrange, step, count down]
  code: |
    for number in range(5, 15, 5):
        print(number)
  expectedOutput: |
    5
    10
- id: off-by-one-error
  term: Off-by-one error
  definition: A mistake in which a loop runs one time too many or too few, often from forgetting that a range leaves out its stop.
  lessonId: for-and-range
  aliases: [off by one, fencepost error]
- id: break
  term: break
  definition: A statement that leaves the innermost loop at once. If that loop has an `else` block, it is skipped too.
  lessonId: break-and-continue
  aliases: [exit loop, stop a loop, while True, for else, loop else]
  code: |
    for number in range(1, 100):
        if number * number > 50:
            print(number)
            break
  expectedOutput: |
    8
- id: continue
  term: continue
  definition: A statement that skips the rest of the current iteration and goes back to the top of the loop.
  lessonId: break-and-continue
  aliases: [skip, next iteration]
  code: |
    for room in range(12, 15):
        if room == 13:
            continue
        print(room)
  expectedOutput: |
    12
    14
- id: nested-loop
  term: Nested loop
  definition: A loop in the body of another. The inner loop runs from start to finish for each iteration of the outer one.
  lessonId: nested-loops
  aliases: [inner loop, outer loop, double loop, grid]
  code: |
    for row in "AB":
        for seat in "12":
            print(row + seat)
  expectedOutput: |
    A1
    A2
    B1
    B2
- id: accumulator
  term: Accumulator
  definition: A variable that builds up a result, such as a total or a count. It gets a starting value before a loop and is updated inside it.
  lessonId: loop-patterns
  aliases: [running total, counter, sum]
  code: |
    total = 0
    for number in range(1, 5):
        total += number
    print(total)
  expectedOutput: |
    10
- id: trace-table
  term: Trace table
  definition: A table for following a loop by hand, with a row for each iteration that shows the values of the variables.
  lessonId: loop-patterns
  aliases: [dry run, desk check, tracing]
