- id: comparison
  term: Comparison
  definition: An expression that compares values with `==`, `!=`, `<`, `<=`, `>` or `>=`, and gives `True` or `False`.
  lessonId: comparisons-and-booleans
  aliases: ["==", "!=", "<", "<=", ">", ">=", "===", equals, not equal, greater than, less than, relational operator]
  code: |
    age = 18
    print(age >= 18, age != 18)
  expectedOutput: |
    True False
- id: condition
  term: Condition
  definition: The expression that a statement such as `if` tests, to decide whether to run its block.
  lessonId: if-and-else
  aliases: [if, if statement, conditional, then]
  code: |
    battery = 9
    if battery < 20:
        print("Charge me")
  expectedOutput: |
    Charge me
- id: branch
  term: Branch
  definition: One of the paths that a program can take through an `if` statement. The `else` branch runs when no condition above it is true.
  lessonId: if-and-else
  aliases: [else, otherwise, selection, control flow]
  code: |
    seats = 0
    if seats > 0:
        print("Booked")
    else:
        print("Sold out")
  expectedOutput: |
    Sold out
- id: pass
  term: pass
  definition: A statement that does nothing. It fills a block that would otherwise be empty.
  lessonId: if-and-else
  aliases: [no-op, empty block, do nothing]
- id: conditional-expression
  term: Conditional expression
  definition: An expression of the form `a if condition else b`. It gives `a` when the condition is true, and `b` otherwise.
  lessonId: if-and-else
  aliases: ["?:", ternary, inline if, one-line if]
  code: |
    hour = 15
    print("am" if hour < 12 else "pm")
  expectedOutput: |
    pm
- id: elif
  term: elif
  definition: Short for "else if". It adds a branch whose condition is tested only when all those above it were false.
  lessonId: elif-and-nesting
  aliases: [else if, elseif, elsif]
  code: |
    score = 80
    if score >= 90:
        print("Gold")
    elif score >= 75:
        print("Silver")
  expectedOutput: |
    Silver
- id: boolean-operator
  term: Boolean operator
  definition: One of `and`, `or` and `not`. `and` needs both sides to be true, `or` needs at least one, and `not` gives the opposite.
  lessonId: and-or-not
  aliases: [and, or, not, "&&", "||", "!", logical operator]
  code: |
    age = 70
    print(age < 18 or age >= 65)
  expectedOutput: |
    True
- id: short-circuiting
  term: Short-circuiting
  definition: Skipping the right side of `and` or `or` when the left side has already decided the answer.
  lessonId: and-or-not
  aliases: [short circuit, short-circuit evaluation]
  code: |
    people = 0
    print(people > 0 and 60 / people < 9)
  expectedOutput: |
    False
- id: truthy-and-falsy
  term: Truthy and falsy
  definition: A value is truthy if it counts as true in a condition, and falsy if it counts as false. Zero, `None`, the empty string and empty collections are falsy.
  lessonId: and-or-not
  aliases: [truthiness, falsey, truth value]
  code: |
    name = ""
    if not name:
        print("No name given")
  expectedOutput: |
    No name given
- id: match-statement
  term: match statement
  definition: A statement that tries one value against the pattern of each `case` in turn, and runs the block of the first that fits.
  lessonId: match
  aliases: [switch, case, when, pattern matching, "|"]
  code: |
    match "Sun":
        case "Sat" | "Sun":
            print("Weekend")
  expectedOutput: |
    Weekend
- id: wildcard-pattern
  term: Wildcard pattern
  definition: The pattern `_`, which matches any value. As the last case of a `match`, it takes whatever the others did not.
  lessonId: match
  aliases: [_, case _, default, catch-all]
  code: |
    match "dance":
        case "play":
            print("Playing")
        case _:
            print("Unknown command")
  expectedOutput: |
    Unknown command
- id: capture-pattern
  term: Capture pattern
  definition: A plain name after `case`. It matches any value and assigns that value to the name.
  lessonId: match
  aliases: [capture, case variable]
- id: guard
  term: Guard
  definition: An `if` and a condition after the pattern of a `case`. The case is chosen only if the pattern fits and the condition is true.
  lessonId: match
  aliases: [case if, pattern guard]
