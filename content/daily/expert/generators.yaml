- id: daily-generator-return-is-not-an-item
  lessonId: generators
  category: output
  stem: What does this program print?
  code: |
    def generate_floors():
        yield 1
        return 2
        yield 3


    print(list(generate_floors()))
  optionFormat: code
  options:
    - '[1, 2]'
    - '[1]'
    - '[1, 2, 3]'
    - '[1, 3]'
  correctIndex: 1
  explanation: '`return` ends a generator, and only yielded values become items. The 2 is not handed out as a last item, and the `yield` below it is never reached.'
  proof: { kind: output }

- id: daily-generator-validates-late
  lessonId: generators
  category: logic
  stem: This generator function checks its argument. What does the program print?
  code: |
    def generate_payments(months):
        if months < 1:
            raise ValueError("too short")
        yield from [600 / months] * months


    try:
        plan = generate_payments(0)
        print("Agreed")
    except ValueError:
        print("Refused")
  optionFormat: code
  options:
    - Agreed
    - Refused
    - ZeroDivisionError
    - "Agreed\nRefused"
  correctIndex: 0
  explanation: Calling a generator function runs none of its body, not even the lines above the first `yield`. The plan would be refused only when something asked it for a payment.
  proof: { kind: output }

- id: daily-islice-continues-from-position
  lessonId: generators
  category: logic
  stem: You show search results two at a time. What is the value of `second`?
  code: |
    from itertools import islice

    hits = (n * 10 for n in range(1, 4))
    first = list(islice(hits, 2))
    second = list(islice(hits, 2))
  optionFormat: code
  options:
    - '[30]'
    - StopIteration
    - '[30, 10]'
    - '[10, 20]'
  correctIndex: 0
  explanation: '`islice` takes items from wherever the generator has reached, so it does not give `[10, 20]` again. It takes up to two, and is content with the one that is left.'
  proof:
    kind: value
    expression: second

- id: daily-yield-from-splits-a-string
  lessonId: generators
  category: output
  stem: How many items does this generator yield?
  code: |
    def generate_kit():
        yield ["map", "torch"]
        yield from "tent"
  optionFormat: code
  options:
    - '3'
    - '2'
    - '5'
    - '6'
  correctIndex: 2
  explanation: '`yield` hands out the whole list as one item. `yield from` loops over what it is given, and a string gives its four letters. You would get 3 if the `from` moved to the first line.'
  proof:
    kind: value
    expression: len(list(generate_kit()))

- id: daily-recursive-generator-delegates
  lessonId: generators
  category: problem-solving
  stem: Which line opens boxes at any depth, so that this prints `[1, 2, 3]`?
  code: |
    def open_box(box):
        for item in box:
            if isinstance(item, list):
                ____
            else:
                yield item


    print(list(open_box([1, [2, [3]]])))
  optionFormat: code
  options:
    - return open_box(item)
    - yield from open_box(item)
    - yield from item
    - yield open_box(item)
  correctIndex: 1
  explanation: The recursive call only creates a generator, and `yield from` passes on each of its items. `yield from item` opens just one more level, and leaves `[3]` in its box.
  proof:
    kind: completion
    expectedOutput: '[1, 2, 3]'

- id: daily-generator-yields-same-list
  lessonId: generators
  category: logic
  stem: You want a record of the bill after each round of drinks. What is the value of `history`?
  code: |
    def generate_bills(prices):
        bill = []
        for price in prices:
            bill.append(price)
            yield bill


    history = list(generate_bills([4, 6]))
  optionFormat: code
  options:
    - '[[], [4]]'
    - '[[4], [6]]'
    - '[[4, 6], [4, 6]]'
    - '[[4], [4, 6]]'
  correctIndex: 2
  explanation: '`yield` hands out the list itself, and the generator goes on changing it, so both slots refer to one finished bill. `yield bill.copy()` would give `[[4], [4, 6]]`.'
  proof:
    kind: value
    expression: history

- id: daily-endless-generator-safe-call
  lessonId: generators
  category: concept
  stem: '`years` is an endless generator of 2000, 2001, 2002 and so on. Which expression finishes?'
  optionFormat: text
  options:
    - '`[y for y in years if y < 2030]`'
    - '`any(y < 1990 for y in years)`'
    - '`sum(y < 2030 for y in years)`'
    - '`all(y < 2030 for y in years)`'
  correctIndex: 3
  explanation: '`all` stops at the first false item, which arrives in 2030. The `if` in a comprehension only skips items: it cannot know that no later year will pass, so it keeps asking for ever.'
