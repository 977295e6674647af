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

- id: daily-swap-targets-assigned-in-order
  lessonId: unpacking
  category: logic
  stem: This tries to swap the first ticket with the smallest. What is the value of `queue`?
  code: |
    queue = [7, 9, 2]
    queue[0], queue[queue.index(2)] = 2, 7
  optionFormat: code
  options:
    - '[7, 9, 2]'
    - '[7, 9, 7]'
    - '[2, 9, 7]'
    - '[2, 9, 2]'
  correctIndex: 0
  explanation: The targets are assigned from left to right. `queue[0]` becomes 2 first, so `index(2)` now finds slot 0 and puts the 7 straight back. Work out the index beforehand to get `[2, 9, 7]`.
  proof:
    kind: value
    expression: queue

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
    - "['Cy', 'Bo']"
    - "['Bo', 'Cy']"
    - "['Ana', 'Bo']"
    - "['Ana', 'Bo', 'Cy']"
  correctIndex: 0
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
    - Sort by year, then by `(name, year)`
    - Sort once, by `(name, year)`
    - Sort by year, then sort by name
    - Sort by name, then sort by year
  correctIndex: 3
  explanation: The last sort sets the main order. Sorting is stable, so pupils in the same year keep their order by name. Sorting by name last would mix the years up again.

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
    - '[row[:] for row in board]'
    - '[row for row in board][:]'
    - '[row for row in board[:]]'
  correctIndex: 1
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
    - list(games)
    - zip(games)
    - zip(*games)
    - list(*games)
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
    - '[1, 1]'
    - '[1, 2, 2, 2]'
    - '[1, 2, 1, 2]'
  correctIndex: 1
  explanation: The slice gives the inner call a copy, so its two entries never reach the original. The outer frame still has its own `depth` of 1. Passing `trail` itself would give `[1, 2, 2, 1]`.
  proof:
    kind: value
    expression: trail

- id: daily-double-star-makes-shallow-copy
  lessonId: args-and-kwargs
  category: output
  stem: A booking is unpacked into a function that changes it. What does this print?
  code: |
    def add_guest(**details):
        details["beds"] += 1
        details["names"].append("Bo")


    hut = {"beds": 1, "names": ["Al"]}
    add_guest(**hut)
    print(hut["beds"], len(hut["names"]))
  optionFormat: code
  options:
    - 1 2
    - 1 1
    - 2 1
    - 2 2
  correctIndex: 0
  explanation: "`**details` packs the arguments into a new dictionary, so the caller's `beds` does not become 2. The values are not copied, though, and both dictionaries refer to one list of names."
  proof: { kind: output }

- id: daily-recursive-default-set-remembers
  lessonId: passing-mutable-objects
  category: logic
  stem: This counts the stops on a circular bus route, and is asked twice. What does it print?
  code: |
    route = {"A": "B", "B": "C", "C": "A"}


    def count_stops(stop, seen=set()):
        if stop in seen:
            return 0
        seen.add(stop)
        after = route[stop]
        return 1 + count_stops(after)


    first = count_stops("A")
    print(first, count_stops("B"))
  optionFormat: code
  options:
    - RecursionError
    - 3 2
    - 3 0
    - 3 3
  correctIndex: 2
  explanation: Every call shares the one default set. That stops the first trip going round for ever, but the set is still full when the second begins, so that trip counts nothing instead of 3.
  proof: { kind: output }

- id: daily-tuple-with-list-is-no-key
  lessonId: memoisation
  category: logic
  stem: The guest lists are packed in a tuple for the cache. What is the result?
  code: |
    from functools import cache


    @cache
    def count_guests(tables):
        return sum(map(len, tables))


    plan = (["Al", "Bo"], ["Cy"])
    print(count_guests(plan))
  optionFormat: code
  options:
    - '3'
    - '6'
    - '2'
    - TypeError
  correctIndex: 3
  explanation: The cache uses the argument as a dictionary key, and a tuple can be a key only if everything in it can. These inner lists could still change. Make them tuples too, and you get 3.
  proof: { kind: output }

- id: daily-comprehension-variable-stays-inside
  lessonId: list-comprehensions
  category: concept
  stem: The name `size` is used three times. What does this program print?
  code: |
    size = 1
    for size in [2, 3]:
        pass
    pairs = [size * 2 for size in [4, 5]]
    print(size)
  optionFormat: code
  options:
    - '5'
    - '1'
    - '3'
    - '10'
  correctIndex: 2
  explanation: A `for` statement assigns to an ordinary variable, and leaves it at 3. A comprehension's variable is local to the comprehension, so its last value, 5, never reaches the outer `size`.
  proof: { kind: output }

- id: daily-boolean-in-a-sort-key
  lessonId: lambda-and-sort-keys
  category: output
  stem: A time of 0 means that a runner did not finish. What does this print?
  code: |
    times = [31, 0, 24]
    times.sort(key=lambda t: (t == 0, t))
    print(times)
  optionFormat: code
  options:
    - '[31, 24, 0]'
    - '[0, 31, 24]'
    - '[0, 24, 31]'
    - '[24, 31, 0]'
  correctIndex: 3
  explanation: '`False` sorts before `True`, so the finishers come first, and their times break the tie. Passing the test does not bring the 0 to the front: it sends it to the back.'
  proof: { kind: output }
