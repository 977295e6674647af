- id: daily-zip-one-iterator-with-itself
  lessonId: iterators
  category: logic
  stem: You are pairing up four dancers. What is the value of `pairs`?
  code: |
    line = iter("ABCD")
    pairs = [
        a + b for a, b in zip(line, line)
    ]
  optionFormat: code
  options:
    - "['AA', 'BB', 'CC', 'DD']"
    - "['AB', 'CD']"
    - "['AB', 'BC', 'CD']"
    - "['AA', 'CC']"
  correctIndex: 1
  explanation: Both arguments are the same iterator, with one position, so each pair takes the next two dancers. With the string itself, `zip` would make two separate iterators and pair everyone with themselves.
  proof:
    kind: value
    expression: pairs

- id: daily-membership-test-consumes-iterator
  lessonId: iterators
  category: output
  stem: What is the result of running this program?
  code: |
    floors = iter([1, 2, 3, 4])
    if 2 in floors:
        print(list(floors))
  optionFormat: code
  options:
    - '[2, 3, 4]'
    - '[1, 2, 3, 4]'
    - '[]'
    - '[3, 4]'
  correctIndex: 3
  explanation: '`in` can search an iterator only by taking items from it, and it stops once it has taken the 2. Asking a list the same question costs nothing, but an iterator cannot give those items back.'
  proof: { kind: output }

- id: daily-iter-of-iterator-is-itself
  lessonId: iterators
  category: concept
  stem: Two people read from the same book. What is the result of running this program?
  code: |
    pages = [10, 11, 12]
    mine = iter(pages)
    next(mine)
    yours = iter(mine)
    print(next(yours), next(mine))
  optionFormat: code
  options:
    - TypeError
    - 11 11
    - 10 11
    - 11 12
  correctIndex: 3
  explanation: "An iterator's `__iter__` returns itself, so `yours` and `mine` share one position. `iter()` neither copies nor rewinds it: starting again at 10 would need `iter(pages)`."
  proof: { kind: output }

- id: daily-iterator-sees-later-changes
  lessonId: iterators
  category: logic
  stem: The playlist is edited after the first song has started. What is the value of `list(player)`, or which error stops the program?
  code: |
    songs = ["Dawn", "Echo"]
    player = iter(songs)
    next(player)
    songs[1] = "Rain"
    songs = ["Glow", "Tide"]
  optionFormat: code
  options:
    - RuntimeError
    - "['Tide']"
    - "['Rain']"
    - "['Echo']"
  correctIndex: 2
  explanation: An iterator keeps a position in the original list, not a snapshot, so it finds `Rain` where `Echo` used to be. The last line only moves the name `songs`, which the iterator never uses.
  proof:
    kind: value
    expression: list(player)

- id: daily-iterable-that-loops-twice
  lessonId: iterators
  category: problem-solving
  stem: Which line lets a basket be looped over more than once, so that this prints `7 7`?
  code: |
    class Basket:
        def __init__(self, prices):
            self.prices = prices
            self.cursor = iter(prices)

        def __iter__(self):
            ____


    basket = Basket([3, 4])
    print(sum(basket), sum(basket))
  optionFormat: code
  options:
    - return iter(self.prices)
    - return iter(self.cursor)
    - return self.cursor
    - return self.prices
  correctIndex: 0
  explanation: Each loop calls `__iter__`, so making a fresh iterator there gives each a fresh start. The stored `cursor` is exhausted after one `sum`, and the list itself will not do, because it has no `__next__`.
  proof:
    kind: completion
    expectedOutput: 7 7

- id: daily-next-inside-loop-runs-out
  lessonId: iterators
  category: logic
  stem: Each colour should be followed by a count. What is the result of running this program?
  code: |
    words = iter("red 2 blue".split())
    socks = {}
    for colour in words:
        socks[colour] = next(words)
    print(socks)
  optionFormat: code
  options:
    - "{'red': '2', '2': 'blue'}"
    - "{'red': '2', 'blue': None}"
    - StopIteration
    - "{'red': '2'}"
  correctIndex: 2
  explanation: '`blue` has nothing after it, so the `next()` in the body raises `StopIteration`. A `for` loop ends quietly only when its own request finds nothing. It does not catch an exception from its body.'
  proof: { kind: output }

- id: daily-iterator-signals-its-end
  lessonId: iterators
  category: syntax
  stem: Which line tells the loop that the pile is finished, so that this prints `['lid', 'cup']`?
  code: |
    class Pile:
        def __init__(self, items):
            self.items = items

        def __iter__(self):
            return self

        def __next__(self):
            if not self.items:
                ____
            return self.items.pop()


    print(list(Pile(["cup", "lid"])))
  optionFormat: code
  options:
    - break
    - StopIteration()
    - raise IndexError
    - raise StopIteration
  correctIndex: 3
  explanation: A loop keeps calling `__next__` until it raises `StopIteration`, and any other exception is treated as a real failure. `break` cannot help, because the loop is in the caller and not in this method.
  proof:
    kind: completion
    expectedOutput: "['lid', 'cup']"
