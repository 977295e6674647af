- id: daily-initials-of-long-words
  lessonId: list-comprehensions
  category: output
  stem: What is the result of running this program?
  code: |
    name = "Isle of Man"
    letters = [
        word[0] for word in name.split()
        if len(word) > 2
    ]
    print("".join(letters))
  optionFormat: code
  options:
    - IoM
    - IsleMan
    - o
    - IM
  correctIndex: 3
  explanation: The `if` tests each whole word and drops `of`, and only then is the first letter taken from the others. Without that filter, you would get `IoM`.
  proof: { kind: output }

- id: daily-choose-value-before-for
  lessonId: list-comprehensions
  category: syntax
  stem: Which line turns each negative reading into 0, giving `[3, 0, 5]`?
  code: |
    rain = [3, -1, 5]
    print([
        ____
    ])
  optionFormat: code
  options:
    - r for r in rain if r > 0 else 0
    - 'for r in rain: r if r > 0 else 0'
    - r for r in rain if r > 0 or 0
    - r if r > 0 else 0 for r in rain
  correctIndex: 3
  explanation: A choice between two values is part of the expression, so it goes before the `for`. An `if` at the end can only keep or drop an item, and cannot have an `else`.
  proof:
    kind: completion
    expectedOutput: '[3, 0, 5]'

- id: daily-comprehension-variable-is-local
  lessonId: list-comprehensions
  category: concept
  stem: What is the result of running this program?
  code: |
    size = 9
    sizes = [size * 2 for size in [4, 6]]
    print(size)
  optionFormat: code
  options:
    - '12'
    - '9'
    - '6'
    - '18'
  correctIndex: 1
  explanation: A comprehension's loop variable is local to it, so the `size` outside is untouched. An ordinary `for` loop would have left it at 6.
  proof: { kind: output }

- id: daily-comprehension-of-sort-calls
  lessonId: list-comprehensions
  category: logic
  stem: This is meant to sort each hand of cards. What is the value of `tidy`?
  code: |
    hands = [[9, 2], [7, 4]]
    tidy = [hand.sort() for hand in hands]
  optionFormat: code
  options:
    - '[2, 4, 7, 9]'
    - '[[2, 9], [4, 7]]'
    - '[[9, 2], [7, 4]]'
    - '[None, None]'
  correctIndex: 3
  explanation: A comprehension collects whatever its expression returns, and `sort` works in place and returns `None`. To collect the sorted hands, use `sorted(hand)`.
  proof:
    kind: value
    expression: tidy

- id: daily-invert-shared-value
  lessonId: dict-and-set-comprehensions
  category: logic
  stem: What is the value of `owners`?
  code: |
    pets = {"Jo": "cat", "Al": "cat"}
    owners = {
        pet: name
        for name, pet in pets.items()
    }
  optionFormat: code
  options:
    - '{''cat'': [''Jo'', ''Al'']}'
    - '{''cat'': ''Al''}'
    - '{''cat'': ''Jo'', ''cat'': ''Al''}'
    - '{''cat'': ''Jo''}'
  correctIndex: 1
  explanation: Both pairs produce the key `"cat"`, and the later value overwrites the earlier, so Jo is lost. Inverting keeps everyone only when the values all differ.
  proof:
    kind: value
    expression: owners

- id: daily-everyone-starts-at-zero
  lessonId: dict-and-set-comprehensions
  category: syntax
  stem: 'Which expression starts a scoreboard, `{''Bo'': 0, ''Di'': 0}`?'
  code: |
    names = ["Bo", "Di"]
    print(____)
  optionFormat: code
  options:
    - '{name: 0 for name in names}'
    - '[name: 0 for name in names]'
    - '{name = 0 for name in names}'
    - '[name = 0 for name in names]'
  correctIndex: 0
  explanation: A dict comprehension has braces, and a colon between the key and the value. `name = 0` is a statement, and a comprehension can hold only expressions.
  proof:
    kind: completion
    expectedOutput: '{''Bo'': 0, ''Di'': 0}'

- id: daily-set-comprehension-over-items
  lessonId: dict-and-set-comprehensions
  category: output
  stem: What is the value of `sold_out`?
  code: |
    stock = {"fig": 0, "yam": 4}
    sold_out = {
        name
        for name, count in stock.items()
        if count == 0
    }
  optionFormat: code
  options:
    - "{'fig': 0}"
    - "['fig']"
    - "{'fig'}"
    - "{('fig', 0)}"
  correctIndex: 2
  explanation: "Braces with a single expression build a set, whatever you loop over. To get the dictionary `{'fig': 0}`, you would write `name: count` before the `for`."
  proof: { kind: value, expression: sold_out }

- id: daily-alias-outlives-reassignment
  lessonId: functions-as-values
  category: logic
  stem: What is the result of running this program?
  code: |
    choose = min
    backup = choose
    choose = max
    print(choose(2, 8), backup(2, 8))
  optionFormat: code
  options:
    - '8 8'
    - '8 2'
    - '2 8'
    - '2 2'
  correctIndex: 1
  explanation: Names for functions behave like any others. `backup` was pointed at the function `min`, not at the name `choose`, so it does not follow when `choose` moves to `max`.
  proof: { kind: output }

- id: daily-list-of-steps
  lessonId: functions-as-values
  category: output
  stem: What is the result of running this program?
  code: |
    value = -2.6
    for step in [abs, round, str]:
        value = step(value)
    print(value * 2)
  optionFormat: code
  options:
    - '-6'
    - TypeError
    - '6'
    - '33'
  correctIndex: 3
  explanation: Each function is applied to the last result, giving 2.6, then 3, then `"3"`. The final value is a string, so `* 2` repeats it instead of making 6.
  proof: { kind: output }

- id: daily-call-stored-by-mistake
  lessonId: functions-as-values
  category: concept
  stem: What is the result of running this program?
  code: |
    def get_greeting():
        return "Welcome back"


    buttons = {"home": get_greeting()}
    print(buttons["home"]())
  optionFormat: code
  options:
    - Welcome back
    - get_greeting
    - Welcome back()
    - TypeError
  correctIndex: 3
  explanation: The parentheses inside the dictionary call the function at once, so the stored value is a string, and a string cannot be called. Store `get_greeting` without parentheses to print `Welcome back`.
  proof: { kind: output }

- id: daily-nearest-floor
  lessonId: lambda-and-sort-keys
  category: problem-solving
  stem: You are on floor 6. Which key finds the nearest lift, on floor `7`?
  code: |
    lifts = [1, 7, 12]
    print(min(lifts, key=____))
  optionFormat: code
  options:
    - 'lambda f: abs(f - 6)'
    - 'lambda f: f - 6'
    - 'lambda f: abs(f) - 6'
    - 'lambda f: 6 - f'
  correctIndex: 0
  explanation: The key is each lift's distance from you, and `min` returns the lift with the smallest. Without `abs`, the lift on floor 1 gets the key -5 and wins.
  proof:
    kind: completion
    expectedOutput: '7'

- id: daily-equal-keys-keep-order
  lessonId: lambda-and-sort-keys
  category: logic
  stem: What is the result of running this program?
  code: |
    herbs = ["sage", "basil", "dill"]
    herbs.sort(key=len)
    print(" ".join(herbs))
  optionFormat: code
  options:
    - dill sage basil
    - basil dill sage
    - sage dill basil
    - basil sage dill
  correctIndex: 2
  explanation: '`sage` and `dill` both have the key 4, and items with equal keys keep their original order. Python does not fall back on the alphabet to put `dill` first.'
  proof: { kind: output }

- id: daily-pass-key-without-calling
  lessonId: lambda-and-sort-keys
  category: syntax
  stem: What goes in the gap to print the longest name, `Harriet`?
  code: |
    names = ["Zoe", "Harriet", "Omar"]
    print(max(names, ____))
  optionFormat: code
  options:
    - key=len()
    - key=len(names)
    - key="len"
    - key=len
  correctIndex: 3
  explanation: '`key` takes the function itself, and `max` calls it on each name. `key=len(names)` calls it too soon and passes the number 3, which cannot be called.'
  proof: { kind: completion, expectedOutput: Harriet }

- id: daily-all-of-nothing
  lessonId: map-filter-any-all
  category: concept
  stem: No marks have been entered yet. What is the result of running this program?
  code: |
    marks = []
    print(all(m >= 40 for m in marks))
    print(any(m >= 40 for m in marks))
  optionFormat: code
  options:
    - "False\nFalse"
    - "True\nTrue"
    - "True\nFalse"
    - "False\nTrue"
  correctIndex: 2
  explanation: '`all` looks for a failure and `any` looks for a success, and in an empty list neither finds one. So `all` is `True`, odd as it seems when nobody has passed.'
  proof: { kind: output }

- id: daily-map-with-a-test-function
  lessonId: map-filter-any-all
  category: logic
  stem: This is meant to pick out the adults. What is the result of running this program?
  code: |
    def is_adult(age):
        return age >= 18


    print(list(map(is_adult, [12, 30])))
  optionFormat: code
  options:
    - '[30]'
    - '[False, True]'
    - '[True]'
    - '[False, 30]'
  correctIndex: 1
  explanation: "`map` gives you the function's result for every item, and these results are booleans. To use them as a test and keep only `[30]`, call `filter` instead."
  proof: { kind: output }

- id: daily-add-typed-numbers
  lessonId: map-filter-any-all
  category: problem-solving
  stem: What goes in the gap to add up the typed scores and print `20`?
  code: |
    parts = "12 5 3".split()
    print(sum(____))
  optionFormat: code
  options:
    - map(int(), parts)
    - filter(int, parts)
    - map(int, parts)
    - int(parts)
  correctIndex: 2
  explanation: '`map` calls `int` on each piece and passes on the results. `filter` would use `int` only as a test, and pass on the original strings, which `sum` cannot add.'
  proof:
    kind: completion
    expectedOutput: '20'

- id: daily-all-stops-at-first-failure
  lessonId: map-filter-any-all
  category: output
  stem: What is the result of running this program?
  code: |
    ages = ["34", "12", "unknown"]
    print(all(int(a) >= 18 for a in ages))
  optionFormat: code
  options:
    - '[True, False]'
    - 'False'
    - 'True'
    - ValueError
  correctIndex: 1
  explanation: '`all` stops at the first false result, which comes from `"12"`. The generator is lazy, so `int("unknown")` is never tried and raises no `ValueError`.'
  proof: { kind: output }
