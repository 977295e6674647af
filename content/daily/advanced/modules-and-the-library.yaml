- id: daily-import-as-binds-only-alias
  lessonId: imports-and-modules
  category: output
  stem: You need enough boxes of six for 20 eggs. What is the result?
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
  stem: The main program tries to raise the delivery fee. What does it print?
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

- id: daily-name-inside-imported-module
  lessonId: imports-and-modules
  category: concept
  stem: You run this program as `main.py`. What does it print?
  code: |
    with open("tides.py", "w") as file:
        file.write("print(__name__)")

    import tides
    print(__name__)
  optionFormat: code
  options:
    - "tides\nmain"
    - "tides\n__main__"
    - "tides.py\nmain.py"
    - "__main__\n__main__"
  correctIndex: 1
  explanation: An imported module's `__name__` is its file name without `.py`. The file that you run is always `"__main__"`, whatever it is called, so even `main.py` does not print `main`.
  proof: { kind: output }

- id: daily-own-file-hides-library-module
  lessonId: imports-and-modules
  category: problem-solving
  stem: On a computer, your dice game says that `random` has no attribute `randint`. It worked until you saved some experiments beside it as `random.py`. What fixes it?
  optionFormat: text
  options:
    - Rename your file of experiments
    - Install `random` again with pip
    - Use `from random import randint`
    - Use `import random as chance`
  correctIndex: 0
  explanation: Python searches your program's own directory first, so it finds your `random.py` instead of the library's. Every form of `import` makes that same search, so switching to `from` finds the wrong file too.

- id: daily-nights-between-two-dates
  lessonId: dates-and-times
  category: output
  stem: You check in on 30 August and check out on 2 September. What does this print?
  code: |
    from datetime import date

    arrive = date(2027, 8, 30)
    leave = date(2027, 9, 2)
    print((leave - arrive).days)
  optionFormat: code
  options:
    - '2'
    - '3'
    - '4'
    - TypeError
  correctIndex: 1
  explanation: 'Subtraction measures the distance between the dates: to the 31st, the 1st and the 2nd makes three nights. You would count 4 only by including both the first day and the last.'
  proof: { kind: output }

- id: daily-add-a-fortnight
  lessonId: dates-and-times
  category: syntax
  stem: The jam is ready a fortnight after it was made. Which expression prints `2027-07-04`?
  code: |
    from datetime import date, timedelta

    made = date(2027, 6, 20)
    print(____)
  optionFormat: code
  options:
    - made + date(0, 0, 14)
    - made + timedelta(days=14)
    - made + 14
    - date(2027, 6, made.day + 14)
  correctIndex: 1
  explanation: Adding a `timedelta` carries over the end of the month for you. Adding 14 to the day number asks for 34 June, which `date()` refuses with a `ValueError`.
  proof:
    kind: completion
    expectedOutput: '2027-07-04'

- id: daily-parse-day-before-month
  lessonId: dates-and-times
  category: logic
  stem: An invitation has an American date on it. What does this program print?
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
    - '%Y-%m-%d'
    - '%d-%m-%Y'
    - '%m-%d-%Y'
    - '%Y-%d-%m'
  correctIndex: 0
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
    - top[0][0]
    - top[0]
    - top[0][1]
    - top[1]
  correctIndex: 0
  explanation: "Even when you ask for one result, you get a list of tuples: `[('tea', 2)]`. `top[0]` is the whole pair, so a second `[0]` is needed to pick out the drink."
  proof:
    kind: completion
    expectedOutput: tea

- id: daily-defaultdict-read-adds-key
  lessonId: collections
  category: logic
  stem: You only wanted to see whether Sunday was free. What is the result?
  code: |
    from collections import defaultdict

    plans = defaultdict(list)
    plans["Sat"].append("hike")
    if plans["Sun"]:
        print("Busy")
    print(list(plans))
  optionFormat: code
  options:
    - "['Sat']"
    - KeyError
    - "['Sat', 'Sun']"
    - "['hike']"
  correctIndex: 2
  explanation: A `defaultdict` creates and stores a value whenever square brackets ask for a missing key, even just to read it. To look and still have only `['Sat']`, use `in` or `get()`.
  proof: { kind: output }

- id: daily-full-deque-appendleft
  lessonId: collections
  category: logic
  stem: Ticket 9 jumps a queue that is already full. What is the value of `list(tickets)`?
  code: |
    from collections import deque

    tickets = deque([1, 2, 3], maxlen=3)
    tickets.appendleft(9)
  optionFormat: code
  options:
    - '[9, 2, 3]'
    - '[1, 2, 3]'
    - '[9, 1, 2]'
    - IndexError
  correctIndex: 2
  explanation: Adding at one end of a full deque pushes an item out of the opposite end, so 3 goes. A deque does not know which item is oldest, and has no reason to drop the 1.
  proof:
    kind: value
    expression: list(tickets)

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
    - len
    - deque
    - set
    - Counter
  correctIndex: 3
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
    - A list searches for the value 0 first
    - A list shifts every other item along
  correctIndex: 3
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
    - colo.r
    - colou?r
  correctIndex: 3
  explanation: '`?` makes the piece just before it optional, so it must follow the `u`. A dot stands for exactly one character, never for none, so `colo.r` misses `color`.'
  proof:
    kind: completion
    expectedOutput: "['color', 'colour']"

- id: daily-regex-plus-is-greedy
  lessonId: regular-expressions
  category: output
  stem: You want to cut the asides out of a script. What does this print?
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
  stem: This booking has no digits in it. What is the result?
  code: |
    import re

    note = "Table for two"
    found = re.search(r"\d+", note)
    print(repr(found.group(0)))
  optionFormat: code
  options:
    - "'two'"
    - AttributeError
    - "''"
    - 'None'
  correctIndex: 1
  explanation: With no match, `search()` returns `None`, which has no `group` method. The program fails before it can print `None`, so test the result with `if found:` first.
  proof: { kind: output }

- id: daily-regex-groups-start-at-one
  lessonId: regular-expressions
  category: output
  stem: What is the value of `found.group(1)`?
  code: |
    import re

    hours = "Open 09:30 to 17:45"
    pattern = r"(\d+):(\d+)"
    found = re.search(pattern, hours)
  optionFormat: code
  options:
    - "'17:45'"
    - "'09:30'"
    - "'09'"
    - "'30'"
  correctIndex: 2
  explanation: "`search()` stops at the first match, and group 1 is its first pair of brackets. Group 0 is the whole match, so counting from zero, as in a list, wrongly leads you to `'30'`."
  proof:
    kind: value
    expression: found.group(1)

- id: daily-import-from-package-module
  lessonId: packages-and-environments
  category: syntax
  stem: The package `farm` holds `hens.py`, which defines `EGGS`. Which line lets you write `print(EGGS)`?
  optionFormat: code
  options:
    - from farm.hens import EGGS
    - from farm/hens import EGGS
    - import farm.hens.EGGS
    - import farm/hens.EGGS
  correctIndex: 0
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

- id: daily-share-requirements-not-environment
  lessonId: packages-and-environments
  category: problem-solving
  stem: A friend wants to run your project with the same package versions. What should you send along with your code?
  optionFormat: text
  options:
    - Your whole `.venv` directory
    - Your `activate` script
    - The output of `pip freeze`
    - The value of `sys.path`
  correctIndex: 2
  explanation: '`pip freeze` lists each installed package with its version, and pip can rebuild an environment from that list. The `.venv` directory itself works only where it was made.'

- id: daily-new-environment-contents
  lessonId: packages-and-environments
  category: concept
  stem: You installed Pillow in one project's environment. Now you create and activate a new one. Which of `import json` and `import PIL` work there?
  optionFormat: text
  options:
    - Only `import json`
    - Neither import works
    - Only `import PIL`
    - Both imports work
  correctIndex: 0
  explanation: Every environment shares the standard library, so `json` is there from the start. Pillow went into the other environment's package directory, which this one never searches.

- id: daily-module-state-survives-second-import
  lessonId: imports-and-modules
  category: output
  stem: One module is imported under two names. What does this program print?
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
    - '[]'
    - "['figs', 'rice']"
    - "['rice']"
  correctIndex: 2
  explanation: A module is loaded once, and every later import gets the same object, whatever name you give it. `trolley` is an alias and not a fresh copy, so `basket` does not stay at `['figs']`.
  proof: { kind: output }
