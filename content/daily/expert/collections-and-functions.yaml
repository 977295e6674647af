- id: daily-lambdas-share-loop-variable
  lessonId: scope
  category: logic
  stem: This loop builds three discount rules. What does the program print?
  code: |
    rules = []
    for cut in [1, 5, 10]:
        rules.append(lambda p: p - cut)

    print([rule(20) for rule in rules])
  optionFormat: code
  options:
    - '[10, 10, 10]'
    - '[19, 15, 10]'
    - '[19, 19, 19]'
    - '[19, 14, 4]'
  correctIndex: 0
  explanation: '`cut` is not local to the lambdas, so each looks it up when it is called, and by then it is 10. To get `[19, 15, 10]`, store each value as a default: `lambda p, cut=cut: p - cut`.'
  proof: { kind: output }

- id: daily-augmented-assignment-list-and-tuple
  lessonId: passing-mutable-objects
  category: output
  stem: The same function is given a list and a tuple. What is the result?
  code: |
    def add_bonus(points):
        points += (5,)


    home = [1, 2]
    away = (1, 2)
    add_bonus(home)
    add_bonus(away)
    print(sum(home), sum(away))
  optionFormat: code
  options:
    - 8 3
    - TypeError
    - 3 3
    - 8 8
  correctIndex: 0
  explanation: "On a list, `+=` works like `extend` and changes the caller's object. A tuple cannot change, but that is no error: `+=` builds a new tuple and moves only the local name to it."
  proof: { kind: output }

- id: daily-default-list-survives-other-calls
  lessonId: passing-mutable-objects
  category: logic
  stem: The middle call brings its own tray. What does this print?
  code: |
    def add_cups(count, tray=[]):
        tray.append(count)
        return sum(tray)


    add_cups(1)
    add_cups(2, [])
    print(add_cups(4))
  optionFormat: code
  options:
    - '5'
    - '4'
    - '6'
    - '7'
  correctIndex: 0
  explanation: The first and last calls share the one default list, which ends up holding 1 and 4. Passing a list bypasses the default for that call alone. It does not reset it, so the result is not 4.
  proof: { kind: output }

- id: daily-swap-targets-assigned-in-order
  lessonId: unpacking
  category: logic
  stem: This tries to swap the first ticket with the smallest. What is the value of `queue`?
  code: |
    queue = [7, 9, 2]
    queue[0], queue[queue.index(2)] = 2, 7
  optionFormat: code
  options:
    - '[7, 9, 7]'
    - '[2, 9, 7]'
    - '[2, 9, 2]'
    - '[7, 9, 2]'
  correctIndex: 3
  explanation: The targets are assigned from left to right. `queue[0]` becomes 2 first, so `index(2)` now finds slot 0 and puts the 7 straight back. Work out the index beforehand to get `[2, 9, 7]`.
  proof:
    kind: value
    expression: queue

- id: daily-cache-returns-the-same-list
  lessonId: memoisation
  category: output
  stem: One customer adds an extra. What does the next customer get?
  code: |
    from functools import cache


    @cache
    def get_fillings(main):
        return [main]


    get_fillings("egg").append("cress")
    print(get_fillings("egg"))
  optionFormat: code
  options:
    - TypeError
    - "['egg', 'cress']"
    - "['egg', 'cress', 'egg']"
    - "['egg']"
  correctIndex: 1
  explanation: The cache stores the very list that it returned, so a change to that list changes every later answer. The body does not run again to make a fresh `['egg']`. Returning a tuple would be safer.
  proof: { kind: output }

- id: daily-invert-keeps-first-position
  lessonId: dict-and-set-comprehensions
  category: logic
  stem: Two people have chosen day 1. What is the value of `list(rota.values())`?
  code: |
    days = {"Ana": 1, "Bo": 2, "Cy": 1}
    rota = {
        day: name
        for name, day in days.items()
    }
  optionFormat: code
  options:
    - "['Bo', 'Cy']"
    - "['Ana', 'Bo']"
    - "['Cy', 'Bo']"
    - "['Ana', 'Bo', 'Cy']"
  correctIndex: 2
  explanation: The key 1 is added first, for Ana. Cy then replaces its value, but a key keeps its position when it is overwritten, so Cy does not move to the end.
  proof:
    kind: value
    expression: list(rota.values())

- id: daily-two-stable-sorts
  lessonId: lambda-and-sort-keys
  category: problem-solving
  stem: You want pupils ordered by year, and by name within each year. Which sequence of calls to `.sort()` does that?
  optionFormat: text
  options:
    - Sort by year, then by year again
    - Sort by name, then sort by year
    - Sort once, by `(name, year)`
    - Sort by year, then sort by name
  correctIndex: 1
  explanation: The last sort sets the main order. Sorting is stable, so pupils in the same year keep their order by name. Sorting by name last would mix the years up again.

- id: daily-all-and-any-of-nothing
  lessonId: map-filter-any-all
  category: concept
  stem: Nobody in this class scored under 40. What does the program print?
  code: |
    marks = [55, 72, 90]
    resits = [m for m in marks if m < 40]
    print(
        all(m > 100 for m in resits),
        any(m < 100 for m in resits),
    )
  optionFormat: code
  options:
    - True False
    - False True
    - True True
    - False False
  correctIndex: 0
  explanation: '`resits` is empty. `all` looks for an item that breaks the rule and finds none, however absurd the rule is, so it is not `False`. `any` looks for one that keeps it, and finds none either.'
  proof: { kind: output }

- id: daily-later-assignment-makes-name-local
  lessonId: scope
  category: output
  stem: The `if` block never runs. What is the result?
  code: |
    fare = 3


    def get_fare(age):
        if age < 5:
            fare = 0
        return fare


    print(get_fare(30))
  optionFormat: code
  options:
    - '0'
    - '3'
    - UnboundLocalError
    - 'None'
  correctIndex: 2
  explanation: An assignment anywhere in a function makes the name local throughout, whether or not that line runs. The local `fare` has no value, and Python does not fall back on the global 3.
  proof: { kind: output }

- id: daily-copy-each-inner-list
  lessonId: aliases-and-copies
  category: problem-solving
  stem: You want to try a move without touching the real board. Which expression makes this print `[[0, 0], [0, 0]]`?
  code: |
    board = [[0, 0], [0, 0]]
    trial = ____
    trial[0][1] = 1
    print(board)
  optionFormat: code
  options:
    - list(row for row in board)
    - '[row for row in board][:]'
    - '[row for row in board[:]]'
    - '[row[:] for row in board]'
  correctIndex: 3
  explanation: The move changes an inner list, so it is the rows that must be copied. Slicing `board`, before or after the comprehension, makes only a new outer list round the same rows.
  proof:
    kind: completion
    expectedOutput: '[[0, 0], [0, 0]]'

- id: daily-star-turns-rows-into-columns
  lessonId: args-and-kwargs
  category: syntax
  stem: Each tuple holds the goals for and against in one match. Which expression prints the season's totals, `[8, 3]`?
  code: |
    games = [(3, 1), (1, 2), (4, 0)]
    print([sum(goals) for goals in ____])
  optionFormat: code
  options:
    - zip(**games)
    - zip(games)
    - zip(*games)
    - zip([*games])
  correctIndex: 2
  explanation: The star passes the three matches as separate arguments, so `zip` groups their first items and then their second ones. `zip(games)` has only one sequence, and nothing to pair it with.
  proof:
    kind: completion
    expectedOutput: '[8, 3]'

- id: daily-recursive-call-receives-a-copy
  lessonId: passing-mutable-objects
  category: logic
  stem: A diver logs each depth on the way down and on the way up. What is the value of `trail`?
  code: |
    def log_dive(depth, trail):
        if depth > 2:
            return
        trail.append(depth)
        log_dive(depth + 1, trail[:])
        trail.append(depth)


    trail = []
    log_dive(1, trail)
  optionFormat: code
  options:
    - '[1, 2, 2, 1]'
    - '[1, 2, 2, 2]'
    - '[1, 2, 1, 2]'
    - '[1, 1]'
  correctIndex: 3
  explanation: The slice gives the inner call a copy, so its two entries never reach the original. The outer frame still has its own `depth` of 1. Passing `trail` itself would give `[1, 2, 2, 1]`.
  proof:
    kind: value
    expression: trail
