- id: daily-import-as-binds-only-alias
  lessonId: imports-and-modules
  category: output
  stem: You need enough boxes of six for 20 eggs. What is the result of running this program?
  code: |
    import math as maths

    print(math.ceil(20 / 6))
  optionFormat: code
  options:
    - '4.0'
    - NameError
    - '4'
    - '3'
  correctIndex: 1
  explanation: '`import math as maths` creates one name, `maths`. The original name is not bound as well, so you would have to write `maths.ceil` to get 4.'
  proof: { kind: output }

- id: daily-imported-name-is-rebound
  lessonId: imports-and-modules
  category: logic
  stem: The main program tries to raise the delivery fee. What is the result of running this program?
  code: |
    with open("shop.py", "w") as file:
        file.write("""
    FEE = 2

    def get_fee():
        return FEE
    """)

    from shop import FEE, get_fee

    FEE = 5
    print(FEE, get_fee())
  optionFormat: code
  options:
    - 5 5
    - 2 2
    - 2 5
    - 5 2
  correctIndex: 3
  explanation: '`from` gives the main program a name of its own, and the assignment moves only that one. `get_fee` reads `FEE` in the namespace of `shop`, where it never became 5.'
  proof: { kind: output }

- id: daily-own-file-hides-library-module
  lessonId: imports-and-modules
  category: problem-solving
  stem: On a computer, your dice game says that `random` has no attribute `randint`. It worked until you saved some experiments beside it as `random.py`. What fixes it?
  optionFormat: text
  options:
    - Install `random` again with pip
    - Give your own file a different name
    - Use `from random import randint`
    - Use `import random as chance`
  correctIndex: 1
  explanation: Python searches your program's own directory first, so it finds your `random.py` instead of the library's. Every form of `import` makes that same search, so switching to `from` finds the wrong file too.

- id: daily-nights-between-two-dates
  lessonId: dates-and-times
  category: output
  stem: You check in on 30 August and check out on 2 September. What is the result of running this program?
  code: |
    from datetime import date

    arrive = date(2027, 8, 30)
    leave = date(2027, 9, 2)
    print((leave - arrive).days)
  optionFormat: code
  options:
    - '3'
    - '2'
    - '4'
    - TypeError
  correctIndex: 0
  explanation: 'Subtraction measures the distance between the dates: to the 31st, the 1st and the 2nd makes three nights. You would count 4 only by including both the first day and the last.'
  proof: { kind: output }

- id: daily-parse-day-before-month
  lessonId: dates-and-times
  category: logic
  stem: An invitation has an American date on it. What is the result of running this program?
  code: |
    from datetime import datetime

    party = datetime.strptime(
        "03/10/2027", "%m/%d/%Y"
    )
    print(party.day, party.strftime("%B"))
  optionFormat: code
  options:
    - 10 October
    - 10 March
    - 3 March
    - 3 October
  correctIndex: 1
  explanation: The format alone decides what each number means. `%m` comes first, so 03 is the month and 10 is the day. Reading it as 3 October would need `%d/%m/%Y`.
  proof: { kind: output }

- id: daily-date-text-that-sorts
  lessonId: dates-and-times
  category: problem-solving
  stem: You name diary files by date. Which format keeps these three in date order when sorted as text, so that this prints `True`?
  code: |
    from datetime import date

    days = [
        date(2026, 12, 25),
        date(2027, 1, 30),
        date(2027, 2, 14),
    ]
    names = [
        day.strftime("____")
        for day in days
    ]
    print(names == sorted(names))
  optionFormat: code
  options:
    - '%d-%m-%Y'
    - '%Y-%m-%d'
    - '%m-%d-%Y'
    - '%Y-%d-%m'
  correctIndex: 1
  explanation: 'Text is compared from the left, so the largest unit must come first: year, month, day, as in the ISO format. With the day first, 14 February would come before the previous Christmas.'
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-most-common-item-itself
  lessonId: collections
  category: problem-solving
  stem: Which expression prints just the most popular drink, `tea`?
  code: |
    from collections import Counter

    votes = Counter(["pop", "tea", "tea"])
    top = votes.most_common(1)
    print(____)
  optionFormat: code
  options:
    - top[0]
    - top[0][0]
    - top[0][1]
    - top[1]
  correctIndex: 1
  explanation: "Even when you ask for one result, you get a list of tuples: `[('tea', 2)]`. `top[0]` is the whole pair, so a second `[0]` is needed to pick out the drink."
  proof:
    kind: completion
    expectedOutput: tea

- id: daily-defaultdict-read-adds-key
  lessonId: collections
  category: logic
  stem: You only wanted to see whether Sunday was free. What is the result of running this program?
  code: |
    from collections import defaultdict

    plans = defaultdict(list)
    plans["Sat"].append("hike")
    if plans["Sun"]:
        print("Busy")
    print(list(plans))
  optionFormat: code
  options:
    - "['Sat', 'Sun']"
    - "['Sat']"
    - KeyError
    - "['hike']"
  correctIndex: 0
  explanation: A `defaultdict` creates and stores a value whenever square brackets ask for a missing key, even just to read it. To look and still have only `['Sat']`, use `in` or `get()`.
  proof: { kind: output }

- id: daily-counter-detects-anagrams
  lessonId: collections
  category: problem-solving
  stem: '`dusty` is an anagram of `study`, but `loose` is not one of `soles`. Which name makes this print `True`, then `False`?'
  code: |
    from collections import Counter, deque

    def is_anagram(a, b):
        return ____(a) == ____(b)

    print(is_anagram("dusty", "study"))
    print(is_anagram("loose", "soles"))
  optionFormat: code
  options:
    - Counter
    - len
    - deque
    - set
  correctIndex: 0
  explanation: Two counters are equal when they hold the same letters the same number of times, in any order. A set forgets how many there were, so it would call `loose` and `soles` a match.
  proof:
    kind: completion
    expectedOutput: "True\nFalse"

- id: daily-why-a-deque-suits-a-queue
  lessonId: collections
  category: concept
  stem: A million print jobs are waiting. Why is `popleft()` on a deque quicker than `pop(0)` on a list?
  optionFormat: text
  options:
    - A deque keeps all of its items sorted
    - A deque stores each distinct item once
    - A list shifts all the remaining items along
    - A list searches for the value 0 first
  correctIndex: 2
  explanation: 'A list keeps its items in one unbroken row, so removing the first moves all the rest, while a deque only moves its marker. No searching is involved: the 0 in `pop(0)` is an index.'

- id: daily-regex-optional-letter
  lessonId: regular-expressions
  category: syntax
  stem: Which pattern finds both spellings, and prints `['color', 'colour']`?
  code: |
    import re

    text = "color or colour"
    print(re.findall(r"____", text))
  optionFormat: code
  options:
    - colo?ur
    - colou+r
    - colou?r
    - colo.r
  correctIndex: 2
  explanation: '`?` makes the piece just before it optional, so it must follow the `u`. A dot stands for exactly one character, never for none, so `colo.r` misses `color`.'
  proof:
    kind: completion
    expectedOutput: "['color', 'colour']"

- id: daily-regex-plus-is-greedy
  lessonId: regular-expressions
  category: output
  stem: You want to cut the asides out of a script. What is the result of running this program?
  code: |
    import re

    line = "Go <sob> now <sigh> Tom"
    print(re.sub(r"<.+>", "-", line))
  optionFormat: code
  options:
    - Go - now <sigh> Tom
    - Go <-> now <-> Tom
    - Go - now - Tom
    - Go - Tom
  correctIndex: 3
  explanation: '`+` takes as much as it can, and a dot matches `>` too, so one match runs from the first `<` to the last `>`. The pattern `<\w+>` would take each aside separately and keep `now`.'
  proof: { kind: output }

- id: daily-regex-search-finds-nothing
  lessonId: regular-expressions
  category: logic
  stem: This booking has no digits in it. What is the result of running this program?
  code: |
    import re

    note = "Table for two"
    found = re.search(r"\d+", note)
    print(repr(found.group(0)))
  optionFormat: code
  options:
    - "'two'"
    - "''"
    - 'None'
    - AttributeError
  correctIndex: 3
  explanation: With no match, `search()` returns `None`, which has no `group` method. The program fails before it can print `None`, so test the result with `if found:` first.
  proof: { kind: output }

- id: daily-import-from-package-module
  lessonId: packages-and-environments
  category: syntax
  stem: The package `farm` holds `hens.py`, which defines `EGGS`. Which line lets you write `print(EGGS)`?
  optionFormat: code
  options:
    - from farm/hens import EGGS
    - import farm.hens.EGGS
    - import farm/hens.EGGS
    - from farm.hens import EGGS
  correctIndex: 3
  explanation: A dot leads from a package to a module, and `from` fetches a name out of that module. A plain `import` must end at a module, so it cannot reach all the way to `EGGS`.
  proof:
    kind: completion
    template: |
      from pathlib import Path
      Path("farm").mkdir()
      Path("farm/__init__.py").write_text("")
      Path("farm/hens.py").write_text("EGGS = 6")
      ____
      print(EGGS)

- id: daily-new-environment-contents
  lessonId: packages-and-environments
  category: concept
  stem: You installed Pillow in one project's environment. Now you create and activate a new one. Which of `import json` and `import PIL` work there?
  optionFormat: text
  options:
    - Neither import works
    - Only `import PIL`
    - Both imports work
    - Only `import json`
  correctIndex: 3
  explanation: Every environment shares the standard library, so `json` is there from the start. Pillow went into the other environment's package directory, which this one never searches.

- id: daily-module-state-survives-second-import
  lessonId: imports-and-modules
  category: output
  stem: One module is imported under two names. What is the result of running this program?
  code: |
    with open("basket.py", "w") as file:
        file.write("items = []")

    import basket
    basket.items.append("figs")

    import basket as trolley
    trolley.items.append("rice")
    print(basket.items)
  optionFormat: code
  options:
    - "['figs']"
    - "['figs', 'rice']"
    - '[]'
    - "['rice']"
  correctIndex: 1
  explanation: A module is loaded once, and every later import gets the same object, whatever name you give it. `trolley` is an alias and not a fresh copy, so `basket` does not stay at `['figs']`.
  proof: { kind: output }

- id: daily-star-import-replaces-variable
  lessonId: imports-and-modules
  category: concept
  stem: A lift is about to go up one floor. What is the result of running this program?
  code: |
    floor = 3

    from math import *

    print(floor + 1)
  optionFormat: code
  options:
    - '4'
    - NameError
    - TypeError
    - '4.0'
  correctIndex: 2
  explanation: '`import *` brings in every public name, including the function `math.floor`. That silently replaces your 3, so instead of printing 4, the last line tries to add 1 to a function.'
  proof: { kind: output }

- id: daily-dates-are-never-changed
  lessonId: dates-and-times
  category: syntax
  stem: The picnic is put back to the 21st. Which line makes this print `2027-05-21`?
  code: |
    from datetime import date

    picnic = date(2027, 5, 14)
    ____
    print(picnic)
  optionFormat: code
  options:
    - picnic = date(2027, 5, 21)
    - picnic = date(21, 5, 2027)
    - picnic = picnic.day + 7
    - picnic.day = picnic.day + 7
  correctIndex: 0
  explanation: Like a string, a date never changes, so assigning to `picnic.day` raises `AttributeError`. Move the name to a new date instead, with the year first.
  proof:
    kind: completion
    expectedOutput: '2027-05-21'

- id: daily-urgent-job-joins-the-front
  lessonId: collections
  category: problem-solving
  stem: A plumber gets an emergency call. Which line puts it first in the queue, so that this prints `flood`?
  code: |
    from collections import deque

    jobs = deque(["tap", "drain"])
    ____
    print(jobs.popleft())
  optionFormat: code
  options:
    - jobs.append("flood")
    - jobs.append(0, "flood")
    - jobs.appendleft("flood")
    - jobs = jobs.appendleft("flood")
  correctIndex: 2
  explanation: Jobs leave from the left, so an urgent one must join at that end, and `appendleft()` changes the deque in place. Plain `append()` would make the flood wait behind the tap and the drain.
  proof: { kind: completion, expectedOutput: flood }

- id: daily-regex-star-accepts-nothing
  lessonId: regular-expressions
  category: output
  stem: A form checks three entries for a door code. What is the result of running this program?
  code: |
    import re

    print([
        code
        for code in ["42", "", "4b"]
        if re.fullmatch(r"\d*", code)
    ])
  optionFormat: code
  options:
    - "['42', '']"
    - "['42']"
    - "['42', '4b']"
    - "['42', '', '4b']"
  correctIndex: 0
  explanation: '`*` means zero or more, so an empty entry fits the pattern perfectly. To accept only `''42''`, ask for at least one digit with `\d+`.'
  proof: { kind: output }

- id: daily-new-terminal-needs-activation
  lessonId: packages-and-environments
  category: problem-solving
  stem: Yesterday you installed Pillow in your project's `.venv`, and all was well. In a new terminal today, `import PIL` fails. What should you do?
  optionFormat: text
  options:
    - Create the environment once more
    - Add an `__init__.py` to the project
    - Activate the environment once more
    - Add Pillow to `requirements.txt`
  correctIndex: 2
  explanation: Activation lasts only as long as its terminal, so today's Python is not looking in `.venv`. The environment and its packages are still there, and there is no need to create it again.
