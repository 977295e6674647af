- id: daily-lambdas-share-loop-variable
  lessonId: scope
  category: logic
  stem: This loop builds three discount rules. What is the result of running this program?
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

- id: daily-unpack-keys-by-mistake
  lessonId: unpacking
  category: logic
  stem: This loop is meant to show each player's score. What is the result of running this program?
  code: |
    scores = {"Al": 7, "Bo": 9}
    for name, score in scores:
        print(name, score)
  optionFormat: code
  options:
    - "A l\nB o"
    - "Al 7\nBo 9"
    - ValueError
    - Al Bo
  correctIndex: 0
  explanation: Without `.items()`, the loop gets only the keys. Each happens to be a string of two characters, which unpacks into the two names. It would take a key such as `"Cal"` to cause a `ValueError`.
  proof: { kind: output }

- id: daily-unordered-pairs-as-set-members
  lessonId: sets
  category: problem-solving
  stem: A return match is the same pairing. What goes in the gap to count the different pairings, `2`?
  code: |
    games = [
        ["Al", "Bo"],
        ["Bo", "Al"],
        ["Al", "Cy"],
    ]
    pairings = {
        ____
        for game in games
    }
    print(len(pairings))
  optionFormat: code
  options:
    - tuple(sorted(game))
    - sorted(tuple(game))
    - set(sorted(game))
    - tuple(reversed(game))
  correctIndex: 0
  explanation: Sorting makes both orders of a pair equal, and a tuple of strings is hashable. A set would ignore the order too, but sets and lists are mutable, so neither can be a member of another set.
  proof: { kind: completion, expectedOutput: '2' }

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
  stem: A booking is unpacked into a function that changes it. What is the result of running this program?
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
  stem: This counts the stops on a circular bus route, and is asked twice. What is the result of running this program?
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
  stem: The guest lists are packed in a tuple for the cache. What is the result of running this program?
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

- id: daily-comprehension-reads-the-old-list
  lessonId: list-comprehensions
  category: concept
  stem: This tries to add only the ticket numbers that are not there yet. What is the value of `sold`?
  code: |
    sold = [1]
    sold += [
        n for n in [1, 3, 3, 5]
        if n not in sold
    ]
  optionFormat: code
  options:
    - '[1, 3, 5]'
    - '[1, 1, 3, 3, 5]'
    - '[1, 3, 3, 5]'
    - '[3, 3, 5]'
  correctIndex: 2
  explanation: The comprehension builds a whole new list before `+=` adds anything, so every test sees `sold` as `[1]` and both 3s pass. To get `[1, 3, 5]`, use a loop that appends as it goes.
  proof: { kind: value, expression: sold }

- id: daily-reverse-applies-to-whole-key
  lessonId: lambda-and-sort-keys
  category: output
  stem: Each tuple holds a quiz team's name, points and seconds taken. What is the result of running this program?
  code: |
    teams = [
        ("A", 8, 50),
        ("B", 9, 70),
        ("C", 8, 60),
    ]
    teams.sort(
        key=lambda team: team[1:],
        reverse=True,
    )
    print(*[team[0] for team in teams])
  optionFormat: code
  options:
    - B A C
    - C B A
    - A C B
    - B C A
  correctIndex: 3
  explanation: The key is `(points, seconds)`, and `reverse=True` reverses both rules, so the slower team wins the tie. For `B A C`, leave out `reverse` and use the key `(-team[1], team[2])`.
  proof: { kind: output }
