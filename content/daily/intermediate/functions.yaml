- id: daily-second-definition-replaces-first
  lessonId: defining-functions
  category: output
  stem: Two definitions use the same name. What is the result of running this program?
  code: |
    def show_special():
        print("Soup")


    show_special()


    def show_special():
        print("Pie")


    show_special()
  optionFormat: code
  options:
    - "Pie\nPie"
    - "Soup\nPie"
    - "Soup\nSoup"
    - "Soup\nSoup\nPie"
  correctIndex: 1
  explanation: Each `def` runs in its turn and points the name at a new function. Python does not read ahead, so the first call still finds the soup, and `Pie` is not printed twice.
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
  explanation: A definition needs `def`, the name, parentheses and a colon. The parentheses are required even with nothing in them, so `def lock_door:` is a syntax error.
  proof:
    kind: completion
    expectedOutput: Locked

- id: daily-helper-defined-later
  lessonId: defining-functions
  category: concept
  stem: What is the result of running this program?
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

- id: daily-argument-call-runs-first
  lessonId: parameters-and-return
  category: output
  stem: What is the result of running this program?
  code: |
    def count_guests():
        print("Counting")
        return 4


    def lay_table(plates):
        print("Laying", plates)


    lay_table(count_guests())
  optionFormat: code
  options:
    - "Counting\nLaying 4"
    - "Laying 4\nCounting"
    - Laying 4
    - "Counting\nLaying None"
  correctIndex: 0
  explanation: An argument is worked out before the call that receives it, so `count_guests` runs to its end and hands over 4. `lay_table` is written first on the line, but it cannot start until it has that value.
  proof: { kind: output }

- id: daily-arguments-by-position
  lessonId: parameters-and-return
  category: logic
  stem: What is the result of running this program?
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
  stem: What is the result of running this program?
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
  stem: What is the result of running this program?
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
  stem: What is the result of running this program?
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

- id: daily-one-star-refuses-keywords
  lessonId: args-and-kwargs
  category: logic
  stem: What is the result of running this program?
  code: |
    def add_costs(*costs):
        return sum(costs)


    print(add_costs(8, 4, tip=2))
  optionFormat: code
  options:
    - '14'
    - TypeError
    - '12'
    - SyntaxError
  correctIndex: 1
  explanation: One star collects only positional arguments, so `tip=2` has no parameter to go to and the call fails. It is not added in to make 14. Leftover keyword arguments need a parameter with two stars.
  proof: { kind: output }

- id: daily-local-gone-after-return
  lessonId: scope
  category: concept
  stem: What is the result of running this program?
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
  stem: What is the result of running this program?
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

- id: daily-global-statement-allows-assignment
  lessonId: scope
  category: syntax
  stem: Which line lets the function change the variable outside it, so that this prints `off`?
  code: |
    def stop_alarm():
        ____
        alarm = "off"


    alarm = "on"
    stop_alarm()
    print(alarm)
  optionFormat: code
  options:
    - return alarm
    - global "alarm"
    - global alarm
    - alarm = global
  correctIndex: 2
  explanation: "`global alarm` makes the assignment below it move the global name, instead of creating a local one. `return` cannot do that job: it hands back a value and never changes the caller's variables."
  proof: { kind: completion, expectedOutput: 'off' }

- id: daily-returned-list-is-the-argument
  lessonId: passing-mutable-objects
  category: output
  stem: This tries to find how much the tip added to the bill. What is the result of running this program?
  code: |
    def add_tip(costs):
        costs.append(2)
        return costs


    before = [10, 5]
    after = add_tip(before)
    print(sum(after) - sum(before))
  optionFormat: code
  options:
    - '2'
    - '17'
    - '-2'
    - '0'
  correctIndex: 3
  explanation: The function mutates the caller's list and returns that same list, so `before` and `after` both add up to 17. Returning makes no copy. To see a difference of 2, append to `costs.copy()` and return that.
  proof: { kind: output }

- id: daily-none-default-keeps-empty-list
  lessonId: passing-mutable-objects
  category: problem-solving
  stem: Which condition makes a new table only when the caller gives none, so that this prints `['Al']`?
  code: |
    def add_guest(name, table=None):
        if ____:
            table = []
        table.append(name)
        return table


    window = []
    add_guest("Al", window)
    print(window)
  optionFormat: code
  options:
    - not table
    - table is None
    - len(table) == 0
    - table is not None
  correctIndex: 1
  explanation: "`table is None` is false here, so Al joins the caller's own list. `not table` is true for an empty list as well as for `None`, so it would move the local name to a new list and leave `window` empty."
  proof: { kind: completion, expectedOutput: "['Al']" }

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
