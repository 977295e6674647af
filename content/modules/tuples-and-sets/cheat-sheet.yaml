sections:
  - id: tuples
    title: Tuples
    setupCode: t = (1998, 7, 14)
    rows:
      - id: tuple
        code: seat = "F", 12
        variables: { seat: "('F', 12)" }
        explanation: Commas make a tuple, with or without parentheses. The empty tuple is `()`.
        lessonId: tuples
      - id: one-item
        code: single = (5,)
        variables: { single: '(5,)' }
        explanation: A tuple with one item needs a comma. `(5)` is only the number 5.
        lessonId: tuples
      - id: item
        code: t[0]
        value: '1998'
        explanation: Reads an item by index. Slices, `len`, `in` and `for` also work as on a list.
        lessonId: tuples
      - id: concatenate
        code: t + (9,)
        value: (1998, 7, 14, 9)
        explanation: You can't append to a tuple, but `+` builds a longer one.
        lessonId: tuples
      - id: tuple-index
        code: t.index(7)
        value: '1'
        explanation: Finds the index of the first item that equals 7.
        lessonId: tuples
      - id: tuple-count
        code: t.count(7)
        value: '1'
        explanation: Counts the items that equal 7.
        lessonId: tuples
      - id: from-list
        code: tuple([1, 2])
        value: (1, 2)
        explanation: Converts a list to a tuple. `list(t)` goes the other way.
        lessonId: tuples
      - id: compare-tuples
        code: (9, 40) < (14, 5)
        value: 'True'
        explanation: Tuples compare item by item. The first difference decides.
        lessonId: tuples
    traps:
      - text: 'Tuples are immutable, so `t[2] = 15` is a `TypeError`. Build a new one: `t = t[:2] + (15,)`.'
        proof:
          code: t[2] = 15
          error: "TypeError: 'tuple' object does not support item assignment"
      - text: A list inside a tuple can still change. The tuple only fixes which objects it holds.
        proof:
          code: |
            bag = ("Jo", [])
            bag[1].append("map")
          variables: { bag: "('Jo', ['map'])" }

  - id: unpack
    title: Unpack
    rows:
      - id: unpack
        code: row, seat = ("F", 12)
        variables: { row: "'F'", seat: '12' }
        explanation: Unpacking assigns several variables at once, one for each item.
        lessonId: unpacking
      - id: swap
        code: |
          a, b = 1, 2
          a, b = b, a
        variables: { a: '2', b: '1' }
        explanation: Swaps two variables, with no temporary one.
        lessonId: unpacking
      - id: star
        code: first, *rest = (7, 8, 9)
        variables: { first: '7', rest: '[8, 9]' }
        explanation: A starred name collects the remaining items, always in a list.
        lessonId: unpacking
      - id: ignore
        code: year, _, day = (1998, 7, 14)
        variables: { year: '1998', day: '14' }
        explanation: By custom, `_` takes a value that you want to ignore.
        lessonId: unpacking
      - id: loop
        code: |
          menu = [("tea", 2), ("pie", 4)]
          for dish, price in menu:
              print(dish, price)
        output: |
          tea 2
          pie 4
        explanation: Loops over a list of tuples, and unpacks each one.
        lessonId: unpacking
      - id: sequence-pattern
        code: |
          match "go north".split():
              case ["go", direction]:
                  print(direction)
        output: north
        explanation: A sequence pattern checks a list or tuple and unpacks it in one step.
        lessonId: unpacking
    traps:
      - text: Without a starred name, you need exactly one name for each item. `a, b = (1, 2, 3)` is a `ValueError`.
        proof:
          code: a, b = (1, 2, 3)
          error: 'ValueError: too many values to unpack (expected 2, got 3)'

  - id: sets
    title: Create a set
    rows:
      - id: set
        code: '{1, 2, 2, 3}'
        value: '{1, 2, 3}'
        explanation: Braces make a set, which holds each value only once.
        lessonId: sets
      - id: empty-set
        code: seen = set()
        variables: { seen: set() }
        explanation: An empty set, ready to be filled.
        lessonId: sets
      - id: remove-duplicates
        code: sorted(set([3, 1, 3, 2]))
        value: '[1, 2, 3]'
        explanation: Removes duplicates from a list. The set loses the order, so `sorted` gives it one.
        lessonId: sets
      - id: count-unique
        code: len(set("banana"))
        value: '3'
        explanation: Counts the unique, or distinct, values.
        lessonId: sets
      - id: in
        code: 2 in {1, 2, 3}
        value: 'True'
        explanation: Checks whether a set contains a value. It's quick, however large the set is.
        lessonId: sets
    traps:
      - text: '`{}` is an empty dictionary, not an empty set. Write `set()`.'
        proof:
          code: type({})
          value: <class 'dict'>
      - text: A set has no order and no indexes, so `seen[0]` is a `TypeError`. Use `sorted(seen)` to get a list.
        proof:
          code: |
            seen = {1, 2}
            seen[0]
          error: "TypeError: 'set' object is not subscriptable"
      - text: Members must be hashable, so a set can't hold lists or other sets. Use a tuple, or a `frozenset`, which is a set that can't change.
        proof:
          code: |
            print(len({(1, 2), frozenset({3})}))
            {[1, 2]}
          output: '2'
          error: "TypeError: cannot use 'list' as a set element (unhashable type: 'list')"

  - id: add-and-remove
    title: Add and remove
    setupCode: a = {1, 2, 3}
    rows:
      - id: add
        code: a.add(4)
        variables: { a: '{1, 2, 3, 4}' }
        changes: [a]
        explanation: Adds one value to a set. Nothing happens if it's already there.
        lessonId: sets
      - id: update
        code: a.update([3, 4, 5])
        variables: { a: '{1, 2, 3, 4, 5}' }
        changes: [a]
        explanation: Adds every item of a list, or of another set.
        lessonId: sets
      - id: discard
        code: a.discard(2)
        variables: { a: '{1, 3}' }
        changes: [a]
        explanation: Removes a value from a set. Nothing happens if it's missing.
        lessonId: sets
      - id: remove
        code: a.remove(2)
        variables: { a: '{1, 3}' }
        changes: [a]
        explanation: Removes a value, but a missing one is a `KeyError`.
        lessonId: sets
      - id: pop
        code: a.pop()
        value: '1'
        variables: { a: '{2, 3}' }
        changes: [a]
        explanation: Removes one member and returns it. You can't choose which.
        lessonId: sets
      - id: clear
        code: a.clear()
        variables: { a: set() }
        changes: [a]
        explanation: Removes every member.
        lessonId: sets
      - id: copy
        code: |
          b = a.copy()
          b.add(4)
        variables: { a: '{1, 2, 3}', b: '{1, 2, 3, 4}' }
        explanation: Makes a separate set. `b = a` would only make an alias.
        lessonId: sets
    traps:
      - text: '`update("tea")` adds three separate letters. To add the whole word, use `add("tea")`.'
        proof:
          code: |
            words = set()
            words.update("tea")
            sorted(words)
          value: "['a', 'e', 't']"

  - id: combine
    title: Combine sets
    setupCode: |
      a = {1, 2, 3}
      b = {3, 4}
    rows:
      - id: union
        code: a.union(b)
        value: '{1, 2, 3, 4}'
        explanation: "The union, also written `a | b`: everything that's in either set."
        lessonId: set-operations
      - id: intersection
        code: a.intersection(b)
        value: '{3}'
        explanation: 'The intersection, also written `a & b`: the common items, which are in both sets.'
        lessonId: set-operations
      - id: difference
        code: a.difference(b)
        value: '{1, 2}'
        explanation: "The difference, also written `a - b`: what's in `a` but not in `b`."
        lessonId: set-operations
      - id: symmetric-difference
        code: a.symmetric_difference(b)
        value: '{1, 2, 4}'
        explanation: "The symmetric difference, also written `a ^ b`: what's in exactly one of the sets."
        lessonId: set-operations
      - id: difference-update
        code: a -= b
        variables: { a: '{1, 2}' }
        changes: [a]
        explanation: Removes several values from the set itself, as `a.difference_update(b)` does.
        lessonId: set-operations
      - id: intersection-update
        code: a &= b
        variables: { a: '{3}' }
        changes: [a]
        explanation: Keeps only the shared members, as `a.intersection_update(b)` does. `|=` and `^=` also work in place.
        lessonId: set-operations
    traps:
      - text: '`a and b` doesn''t compare members. Here it gives the whole of `b`. Use `&` for "in both", and `|` for "in either".'
        proof:
          code: a and b
          value: '{3, 4}'
      - text: 'The operators need a set on each side, so `a | [4]` is a `TypeError`. The methods also accept a list: `a.union([4])`.'
        proof:
          code: |
            print(a.union([4]))
            a | [4]
          output: '{1, 2, 3, 4}'
          error: "TypeError: unsupported operand type(s) for |: 'set' and 'list'"

  - id: compare
    title: Compare sets
    setupCode: |
      a = {1, 2}
      b = {1, 2, 3}
    rows:
      - id: issubset
        code: a.issubset(b)
        value: 'True'
        explanation: 'A subset, also written `a <= b`: is every member of `a` in `b`?'
        lessonId: set-operations
      - id: issuperset
        code: a.issuperset(b)
        value: 'False'
        explanation: 'A superset, also written `a >= b`: does `a` hold every member of `b`?'
        lessonId: set-operations
      - id: isdisjoint
        code: a.isdisjoint({5, 6})
        value: 'True'
        explanation: Checks whether two sets have nothing in common.
        lessonId: set-operations
      - id: equal
        code: a == {2, 1}
        value: 'True'
        explanation: Sets are equal when they have the same members, in any order.
        lessonId: set-operations
    traps:
      - text: "`<` between sets asks about members, so `{9} < b` is `False`: 9 isn't in `b`. To compare sizes, use `len`."
        proof:
          code: '{9} < b'
          value: 'False'
