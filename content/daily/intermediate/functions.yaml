- id: daily-mention-without-call
  lessonId: defining-functions
  category: output
  stem: What does this program give, as output or as an error?
  code: |
    def boil_kettle():
        print("Click")


    boil_kettle
    print("Tea?")
  optionFormat: code
  options:
    - SyntaxError
    - Tea?
    - "Click\nTea?"
    - "Tea?\nClick"
  correctIndex: 1
  explanation: 'Without brackets, `boil_kettle` only mentions the function, which is allowed and does nothing. To hear the `Click`, call it: `boil_kettle()`.'
  proof: { kind: output }

- id: daily-definition-first-line
  lessonId: defining-functions
  category: syntax
  stem: Which line starts the definition, so that the program prints `Locked`?
  code: |
    ____
        print("Locked")


    lock_door()
  optionFormat: code
  options:
    - 'def lock_door:'
    - 'define lock_door:'
    - 'define lock_door():'
    - 'def lock_door():'
  correctIndex: 3
  explanation: A definition needs `def`, the name, round brackets and a colon. The brackets are required even with nothing in them, so `def lock_door:` is a syntax error.
  proof:
    kind: completion
    expectedOutput: Locked

- id: daily-helper-defined-later
  lessonId: defining-functions
  category: concept
  stem: What does this program give, as output or as an error?
  code: |
    def start_day():
        make_toast()


    def make_toast():
        print("Toast is ready")


    start_day()
  optionFormat: code
  options:
    - NameError
    - Toast is ready
    - (no output)
    - make_toast()
  correctIndex: 1
  explanation: A body looks its names up when it runs, and by the last line both definitions have run. There would be a `NameError` only if `start_day()` were called above the second `def`.
  proof: { kind: output }

- id: daily-print-inside-print
  lessonId: parameters-and-return
  category: output
  stem: What does this program print?
  code: |
    def show_change(paid, cost):
        print(paid - cost)


    print(show_change(10, 7))
  optionFormat: code
  options:
    - "3\nNone"
    - "3\n3"
    - '3'
    - "None\n3"
  correctIndex: 0
  explanation: The call runs first and prints 3. It has no `return`, so it hands `None` to the outer `print`. Printing a value does not send it back, so there is no second 3.
  proof: { kind: output }

- id: daily-arguments-by-position
  lessonId: parameters-and-return
  category: logic
  stem: What does this program give, as output or as an error?
  code: |
    def get_lead(home, away):
        return home - away


    home = 1
    away = 4
    print(get_lead(away, home))
  optionFormat: code
  options:
    - '3'
    - '-3'
    - '0'
    - TypeError
  correctIndex: 0
  explanation: Arguments fill parameters by position, so the parameter `home` gets 4 and `away` gets 1. The caller's names play no part, so they are not matched up to give -3.
  proof: { kind: output }

- id: daily-return-two-results
  lessonId: parameters-and-return
  category: problem-solving
  stem: Which body hands back both results, so that the program prints `2 50`?
  code: |
    def split_pence(total):
        ____


    pounds, pence = split_pence(250)
    print(pounds, pence)
  optionFormat: code
  options:
    - return total // 100, total % 100
    - "return total // 100\nreturn total % 100"
    - return total // 100 and total % 100
    - print(total // 100, total % 100)
  correctIndex: 0
  explanation: The comma makes one tuple, which the caller unpacks. Two `return` lines do not work, because the first ends the call and the second never runs.
  proof:
    kind: completion
    expectedOutput: '2 50'

- id: daily-skip-middle-default
  lessonId: default-and-keyword-arguments
  category: problem-solving
  stem: Which call prints `2 A4 True`?
  code: |
    def order_copies(
        count, size="A4", colour=False
    ):
        print(count, size, colour)


    ____
  optionFormat: code
  options:
    - order_copies(2, , True)
    - order_copies(2, colour=True)
    - order_copies(2, None, True)
    - order_copies(2, True)
  correctIndex: 1
  explanation: Naming `colour` lets you skip `size`, which keeps its default. In `order_copies(2, True)`, the `True` is second, so it lands in `size`. Even `None` is a value, and would replace `"A4"`.
  proof:
    kind: completion
    expectedOutput: '2 A4 True'

- id: daily-parameter-given-twice
  lessonId: default-and-keyword-arguments
  category: logic
  stem: What does this program give, as output or as an error?
  code: |
    def set_alarm(hour, minute=0):
        print(hour, minute)


    set_alarm(30, hour=7)
  optionFormat: code
  options:
    - '30 7'
    - '7 30'
    - TypeError
    - '7 0'
  correctIndex: 2
  explanation: Positional arguments are dealt out first, so 30 goes to `hour`, and then the keyword gives `hour` a second value. Python does not move the 30 along to make `7 30`.
  proof: { kind: output }

- id: daily-positional-after-keyword
  lessonId: default-and-keyword-arguments
  category: syntax
  stem: Which call does Python refuse?
  code: |
    def send_card(name, note="Hi"):
        print(note, name)


    ____
  optionFormat: code
  options:
    - send_card(note="Bye", name="Jo")
    - send_card("Jo", "Bye")
    - send_card(name="Jo", "Bye")
    - send_card("Jo", note="Bye")
  correctIndex: 2
  explanation: A positional argument cannot follow a keyword argument, even when the meaning seems plain. Putting `note` before `name` is fine as long as both are named.
  proof:
    kind: completion
    expectedError: SyntaxError

- id: daily-star-parameter-single-value
  lessonId: args-and-kwargs
  category: concept
  stem: What does this program print?
  code: |
    def list_toppings(*toppings):
        print(toppings)


    list_toppings("ham")
  optionFormat: code
  options:
    - ('ham',)
    - '[''ham'']'
    - '{''ham''}'
    - ham
  correctIndex: 0
  explanation: A starred parameter always packs its arguments into a tuple, even when there is only one. It is a starred name in an assignment that gets a list such as `['ham']`.
  proof: { kind: output }

- id: daily-kwargs-takes-leftovers
  lessonId: args-and-kwargs
  category: output
  stem: What does this program give, as output or as an error?
  code: |
    def order_coffee(size, **extras):
        print(extras)


    order_coffee(shots=2, size=8)
  optionFormat: code
  options:
    - '{''shots'': 2, ''size'': 8}'
    - '{''size'': 8}'
    - '{''shots'': 2}'
    - TypeError
  correctIndex: 2
  explanation: '`size=8` matches an ordinary parameter by name, wherever it comes in the call. Two stars collect only the keyword arguments that are left over, so `size` is not in the dictionary.'
  proof: { kind: output }

- id: daily-spread-a-record
  lessonId: args-and-kwargs
  category: syntax
  stem: What goes in the gap to print `Hull to Ely`?
  code: |
    def show_trip(start, end):
        print(start, "to", end)


    trip = {"end": "Ely", "start": "Hull"}
    show_trip(____)
  optionFormat: code
  options:
    - '*trip'
    - '**trip'
    - trip
    - '*trip.values()'
  correctIndex: 1
  explanation: Two stars turn each pair into a keyword argument, so the order of the keys does not matter. One star would spread the keys themselves, and print `end to start`.
  proof:
    kind: completion
    expectedOutput: Hull to Ely

- id: daily-local-gone-after-return
  lessonId: scope
  category: concept
  stem: What does this program give, as output or as an error?
  code: |
    def weigh_parcel():
        grams = 750
        return grams


    weigh_parcel()
    print(grams)
  optionFormat: code
  options:
    - 'None'
    - NameError
    - '750'
    - (no output)
  correctIndex: 1
  explanation: '`return` hands back the value, not the name, and the local `grams` is gone when the call ends. To print 750, keep the result: `grams = weigh_parcel()`.'
  proof: { kind: output }

- id: daily-global-read-at-call
  lessonId: scope
  category: logic
  stem: What does this program print?
  code: |
    rate = 2


    def get_pay(hours):
        return hours * rate


    before = get_pay(10)
    rate = 3
    print(before, get_pay(10))
  optionFormat: code
  options:
    - '30 30'
    - '20 30'
    - '20 20'
    - '30 20'
  correctIndex: 1
  explanation: The body looks up the global `rate` afresh on each call, so the second call finds 3. A function does not keep the value from when it was defined, which would give `20 20`.
  proof: { kind: output }

- id: daily-assignment-makes-name-local
  lessonId: scope
  category: logic
  stem: What does this program give, as output or as an error?
  code: |
    def change_channel():
        print(channel)
        channel = 4


    channel = 1
    change_channel()
  optionFormat: code
  options:
    - '1'
    - 'None'
    - UnboundLocalError
    - '4'
  correctIndex: 2
  explanation: An assignment anywhere in the body makes `channel` local throughout it, even on the line above. So `print` does not fall back on the global 1, and the local has no value yet.
  proof: { kind: output }

- id: daily-number-and-list-arguments
  lessonId: passing-mutable-objects
  category: output
  stem: What does this program print?
  code: |
    def record_goal(count, scorers):
        count += 1
        scorers.append("Kerr")


    count = 0
    scorers = []
    record_goal(count, scorers)
    print(count, len(scorers))
  optionFormat: code
  options:
    - '1 0'
    - '0 0'
    - '1 1'
    - '0 1'
  correctIndex: 3
  explanation: '`append` mutates the list that both frames share. A number cannot be mutated, so `count += 1` only moves the local name, and the caller''s `count` does not become 1.'
  proof: { kind: output }

- id: daily-shared-default-skips-own-list
  lessonId: passing-mutable-objects
  category: logic
  stem: What does this program print?
  code: |
    def add_guest(name, table=[]):
        table.append(name)
        print(len(table), end=" ")


    add_guest("Al")
    add_guest("Bo", [])
    add_guest("Cy")
  optionFormat: code
  options:
    - '1 1 1'
    - '1 1 2'
    - '1 2 3'
    - '1 1 3'
  correctIndex: 1
  explanation: The default list is made once, so Al and Cy share it, while Bo's call brings a list of its own. You would see `1 1 1` only if the default were new on each call.
  proof: { kind: output }

- id: daily-undo-in-callers-basket
  lessonId: passing-mutable-objects
  category: problem-solving
  stem: Which line takes the last item out of the caller's basket, so that it prints `['tea']`?
  code: |
    def undo_last(items):
        ____


    basket = ["tea", "cake"]
    undo_last(basket)
    print(basket)
  optionFormat: code
  options:
    - items = items[:-1]
    - items[:-1]
    - return items[:-1]
    - del items[-1]
  correctIndex: 3
  explanation: '`del` mutates the list that `items` and `basket` share. `items = items[:-1]` builds a shorter list and moves only the local name to it, so the basket would keep its cake.'
  proof:
    kind: completion
    expectedOutput: '[''tea'']'
