- id: daily-recursive-digit-sum
  lessonId: thinking-recursively
  category: output
  stem: What is the result of running this program?
  code: |
    def add_digits(number):
        if number < 10:
            return number
        rest = add_digits(number // 10)
        return rest + number % 10


    print(add_digits(472))
  optionFormat: code
  options:
    - '49'
    - '6'
    - '4'
    - '13'
  correctIndex: 3
  explanation: 'Each call peels off the last digit and passes on the rest. The base case returns 4, but that is not the final answer: the two waiting calls add 7 and then 2 to it.'
  proof: { kind: output }

- id: daily-base-case-for-power
  lessonId: thinking-recursively
  category: problem-solving
  stem: Three times as many people hear a rumour each day. Which base value makes this print `27`?
  code: |
    def count_told(day):
        if day == 0:
            return ____
        return 3 * count_told(day - 1)


    print(count_told(3))
  optionFormat: code
  options:
    - '1'
    - day
    - '3'
    - '0'
  correctIndex: 0
  explanation: Three waiting calls each multiply the base value by 3, so it must be 1. Returning 0 suits a sum, but here it would turn every product into 0.
  proof:
    kind: completion
    expectedOutput: '27'

- id: daily-recursive-case-for-handshakes
  lessonId: thinking-recursively
  category: problem-solving
  stem: Each person who arrives shakes hands with everyone already there. What goes in the gap to print the `6` handshakes of four people?
  code: |
    def count_shakes(people):
        if people == 1:
            return 0
        earlier = count_shakes(people - 1)
        return ____


    print(count_shakes(4))
  optionFormat: code
  options:
    - earlier + (people - 1)
    - earlier + people
    - earlier * (people - 1)
    - earlier + 1
  correctIndex: 0
  explanation: Trust the smaller call to count the earlier handshakes, and add one for each of the others that the newcomer meets. `earlier + people` would have the newcomer shake their own hand too, and gives 9.
  proof: { kind: completion, expectedOutput: '6' }

- id: daily-palindrome-smaller-problem
  lessonId: thinking-recursively
  category: problem-solving
  stem: A palindrome reads the same both ways. Which argument makes this print `True`?
  code: |
    def is_palindrome(word):
        if len(word) < 2:
            return True
        if word[0] != word[-1]:
            return False
        return is_palindrome(____)


    print(is_palindrome("level"))
  optionFormat: code
  options:
    - word[::-1]
    - word[:-1]
    - word[1:-1]
    - word[1:]
  correctIndex: 2
  explanation: Both ends have been checked, so the smaller problem is what lies between them, `eve`. `word[1:]` drops only one end, and would go on to compare `e` with `l`.
  proof:
    kind: completion
    expectedOutput: 'True'

- id: daily-pass-answer-back
  lessonId: thinking-recursively
  category: syntax
  stem: Which line strips the zeros from the front, so that the program prints `7`?
  code: |
    def trim_zeros(code):
        if code[0] != "0":
            return code
        ____


    print(trim_zeros("007"))
  optionFormat: code
  options:
    - return trim_zeros(code[1:])
    - trim_zeros(code[1:])
    - trim_zeros(return code[1:])
    - code = trim_zeros(code[1:])
  correctIndex: 0
  explanation: Every call has to return the answer that it receives. A bare `trim_zeros(code[1:])` does reach `"7"`, but throws it away, and the first call gives `None`.
  proof:
    kind: completion
    expectedOutput: '7'

- id: daily-correct-recursion-exceeds-limit
  lessonId: call-stack
  category: concept
  stem: A recursive function adds up a list, with one call for each item. It works for 50 prices, but raises `RecursionError` for 5,000. Why?
  optionFormat: text
  options:
    - A function can be called only 1,000 times
    - The total is too big for an integer
    - The function does not have a base case
    - Too many calls are unfinished at once
  correctIndex: 3
  explanation: 'Each call waits for the next, so their frames pile up past the recursion limit. That limit is on the height of the stack, not on the number of calls: a loop could call a function 5,000 times.'

- id: daily-base-case-too-late
  lessonId: call-stack
  category: logic
  stem: What is the result of running this program?
  code: |
    def count_steps(stairs):
        below = count_steps(stairs - 1)
        if stairs == 0:
            return 0
        return below + 1


    print(count_steps(2))
  optionFormat: code
  options:
    - RecursionError
    - '0'
    - '3'
    - '2'
  correctIndex: 0
  explanation: Each call makes the next before it reaches the `if`, so the base case is never tested and the stack fills up. Move the test to the top, and the answer is 2.
  proof: { kind: output }

- id: daily-deepest-stack-count
  lessonId: call-stack
  category: concept
  stem: At most, how many frames of `fold_sheet` are on the stack at the same time?
  code: |
    def fold_sheet(width):
        if width > 1:
            fold_sheet(width // 2)


    fold_sheet(8)
  optionFormat: text
  options:
    - '1 frame'
    - '4 frames'
    - '2 frames'
    - '3 frames'
  correctIndex: 1
  explanation: The calls with 8, 4 and 2 are all still waiting when the call with 1 begins. That last call folds nothing, but it needs a frame too, so the answer is not 3.

- id: daily-each-frame-keeps-value
  lessonId: call-stack
  category: logic
  stem: What is the result of running this program?
  code: |
    def climb_hill(height):
        if height < 3:
            climb_hill(height + 1)
        return height


    print(climb_hill(1))
  optionFormat: code
  options:
    - 'None'
    - '2'
    - '3'
    - '1'
  correctIndex: 3
  explanation: Each frame has its own `height`, and the first is still 1 when the others have been popped. The deepest call does return 3, but its caller ignores that value.
  proof: { kind: output }

- id: daily-two-calls-per-frame
  lessonId: call-stack
  category: output
  stem: What is the result of running this program?
  code: |
    def show_ruler(size):
        if size > 0:
            show_ruler(size - 1)
            print(size, end=" ")
            show_ruler(size - 1)


    show_ruler(2)
  optionFormat: code
  options:
    - '2 1 2'
    - '1 1 2'
    - '1 2 1'
    - '2 1 1'
  correctIndex: 2
  explanation: The call with 2 waits for a whole call with 1, prints, and then makes another. It starts first, but does not print first, because its `print` comes after a recursive call.
  proof: { kind: output }

- id: daily-test-for-inner-list
  lessonId: recursion-on-nested-data
  category: syntax
  stem: Which condition makes this program print `Open it`?
  code: |
    parcel = ["socks", "book"]
    if ____:
        print("Open it")
  optionFormat: code
  options:
    - isinstance(parcel, "list")
    - isinstance(parcel, list)
    - type(parcel) == "list"
    - parcel is list
  correctIndex: 1
  explanation: '`isinstance` takes the value and then the type itself, with no quotation marks. `parcel is list` reads well, but asks whether the parcel is the very type `list`, and it is not.'
  proof:
    kind: completion
    expectedOutput: Open it

- id: daily-nested-search-returns-too-soon
  lessonId: recursion-on-nested-data
  category: logic
  stem: You are searching a box, and the boxes inside it, for a key. What is the result of running this program?
  code: |
    def has_key(box):
        for item in box:
            if isinstance(item, list):
                return has_key(item)
            if item == "key":
                return True
        return False


    print(has_key([["pen"], "key"]))
  optionFormat: code
  options:
    - 'False'
    - 'True'
    - None
    - RecursionError
  correctIndex: 0
  explanation: The inner box has no key, and the outer call returns that answer at once, without looking at its next item. To get `True`, return early only when the inner search succeeds.
  proof: { kind: output }

- id: daily-count-replies
  lessonId: recursion-on-nested-data
  category: output
  stem: Each key is someone who posted, and its value holds the replies. What is the result of running this program?
  code: |
    def count_posts(thread):
        total = len(thread)
        for replies in thread.values():
            total += count_posts(replies)
        return total


    print(count_posts({
        "Al": {"Bo": {"Cy": {}}},
        "Di": {},
    }))
  optionFormat: code
  options:
    - '3'
    - '2'
    - '4'
    - RecursionError
  correctIndex: 2
  explanation: 'Each call counts its own keys and adds everything beneath them, so all four people are counted. No `if` is needed to avoid a `RecursionError`: an empty dictionary makes no more calls.'
  proof: { kind: output }

- id: daily-when-recursion-fits
  lessonId: recursion-on-nested-data
  category: concept
  stem: For which job is recursion a better fit than one or two plain loops?
  optionFormat: text
  options:
    - Labelling the seats in every row of a cinema
    - Asking for a PIN until it is right
    - Listing files in folders of unknown depth
    - Adding up a flat list of a million prices
  correctIndex: 2
  explanation: Recursion goes down as many levels as the data has, so you need not know the depth beforehand. A million prices is big but flat, and one call for each would pass the recursion limit.

- id: daily-cached-dice-roll
  lessonId: memoisation
  category: concept
  stem: What is the result of running this program?
  code: |
    import random
    from functools import cache


    @cache
    def roll_die(sides):
        return random.randint(1, sides)


    print(roll_die(6), roll_die(6))
  optionFormat: text
  options:
    - One number, followed by `None`
    - Two numbers that only sometimes match
    - Two numbers that never match
    - Two numbers that always match
  correctIndex: 3
  explanation: The second call has the same argument, so it gets the stored result and the body does not run. Real rolls would only sometimes match, which is why `@cache` is for pure functions.

- id: daily-hashable-cache-argument
  lessonId: memoisation
  category: problem-solving
  stem: Which argument lets this cached function print `7`?
  code: |
    from functools import cache


    @cache
    def add_fares(fares):
        return sum(fares)


    print(add_fares(____))
  optionFormat: code
  options:
    - (3, 4)
    - '[3, 4]'
    - '"3, 4"'
    - '{3, 4}'
  correctIndex: 0
  explanation: The cache uses arguments as dictionary keys, and a tuple of numbers is hashable. `sum` would be happy with `[3, 4]`, but the cache raises a `TypeError` before the body runs.
  proof:
    kind: completion
    expectedOutput: '7'

- id: daily-cache-fills-on-the-way-back
  lessonId: memoisation
  category: logic
  stem: In which order are the results stored? Choose the value of `list(known)`.
  code: |
    known = {1: 1}


    def count_cans(rows):
        if rows not in known:
            above = count_cans(rows - 1)
            known[rows] = above + rows
        return known[rows]


    count_cans(4)
  optionFormat: code
  options:
    - '[4, 3, 2, 1]'
    - '[1, 4, 3, 2]'
    - '[1, 4]'
    - '[1, 2, 3, 4]'
  correctIndex: 3
  explanation: 'A result is stored only after the smaller call returns, so the cache fills on the way back: 2, then 3, then 4. The call for 4 starts first, but is the last to have an answer.'
  proof:
    kind: value
    expression: list(known)
