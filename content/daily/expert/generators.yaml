- id: daily-generator-validates-late
  lessonId: generators
  category: logic
  stem: This generator function checks its argument. What is the result of running this program?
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
    - Refused
    - Agreed
    - ZeroDivisionError
    - "Agreed\nRefused"
  correctIndex: 1
  explanation: Calling a generator function runs none of its body, not even the lines above the first `yield`. The plan would be refused only when something asked it for a payment.
  proof: { kind: output }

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
    - '5'
    - '3'
    - '2'
    - '6'
  correctIndex: 0
  explanation: '`yield` hands out the whole list as one item. `yield from` loops over what it is given, and a string gives its four letters. You would get 3 if the `from` moved to the first line.'
  proof:
    kind: value
    expression: len(list(generate_kit()))

- id: daily-endless-generator-safe-call
  lessonId: generators
  category: concept
  stem: '`years` is an endless generator of 2000, 2001, 2002 and so on. Which expression finishes?'
  optionFormat: text
  options:
    - '`all(y < 2030 for y in years)`'
    - '`[y for y in years if y < 2030]`'
    - '`any(y < 1990 for y in years)`'
    - '`sum(y < 2030 for y in years)`'
  correctIndex: 0
  explanation: '`all` stops at the first false item, which arrives in 2030. The `if` in a comprehension only skips items: it cannot know that no later year will pass, so it keeps asking for ever.'

- id: daily-each-call-makes-a-new-generator
  lessonId: generators
  category: output
  stem: These traffic lights seem to be faulty. What is the result of running this program?
  code: |
    def generate_lights():
        while True:
            yield "red"
            yield "green"


    for _ in range(3):
        print(next(generate_lights()))
  optionFormat: code
  options:
    - "green\ngreen\ngreen"
    - "red\ngreen\nred"
    - "red\nred\nred"
    - "red\ngreen\ngreen"
  correctIndex: 2
  explanation: The position belongs to a generator, not to its function, and each call makes a new generator. To see green, call the function once, before the loop, and keep the result.
  proof: { kind: output }

- id: daily-unreached-yield-still-generates
  lessonId: generators
  category: logic
  stem: No seat is free. What is the value of `result`?
  code: |
    def find_free(seats):
        for seat, guest in seats.items():
            if guest is None:
                yield seat


    free = find_free({"1A": "Uma"})
    result = (free is None, list(free))
  optionFormat: code
  options:
    - (False, [None])
    - (False, [])
    - (True, [None])
    - (True, [])
  correctIndex: 1
  explanation: A `yield` anywhere in the body makes a generator function, even if that line is never reached. The call gives you a generator rather than `None`, and it turns out to have no items.
  proof:
    kind: value
    expression: result

- id: daily-generator-flushes-last-batch
  lessonId: generators
  category: problem-solving
  stem: A ski lift takes two people at a time. Which line sends the last skier up too, so that this prints `['AB', 'C']`?
  code: |
    def fill_chairs(skiers):
        chair = ""
        for skier in skiers:
            chair += skier
            if len(chair) == 2:
                yield chair
                chair = ""
        if chair:
            ____


    print(list(fill_chairs("ABC")))
  optionFormat: code
  options:
    - yield [chair]
    - return [chair]
    - yield chair
    - return chair
  correctIndex: 2
  explanation: Every item must be yielded, including the last, and a `yield` may come after the loop. `return chair` looks natural on a final line, but `list()` never sees a returned value.
  proof:
    kind: completion
    expectedOutput: "['AB', 'C']"

- id: daily-generator-rereads-global
  lessonId: generators
  category: logic
  stem: The exchange rate changes between two purchases. What is the value of `(first, second)`?
  code: |
    def convert_prices(prices):
        for price in prices:
            yield price * rate


    rate = 2
    costs = convert_prices([10, 10])
    rate = 3
    first = next(costs)
    rate = 4
    second = next(costs)
  optionFormat: code
  options:
    - (30, 30)
    - (20, 20)
    - (20, 30)
    - (30, 40)
  correctIndex: 3
  explanation: Each item is worked out only when `next()` asks for it, with the rate of that moment. A function that built a list would have done both sums at the call, giving `(20, 20)`.
  proof:
    kind: value
    expression: (first, second)
