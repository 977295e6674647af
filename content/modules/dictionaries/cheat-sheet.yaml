sections:
  - id: look-up
    title: Look up
    setupCode: 'd = {"tea": 2, "pie": 4}'
    rows:
      - id: look-up
        code: d["tea"]
        value: '2'
        explanation: Looks up the value for a key.
        lessonId: keys-and-values
      - id: key-error
        code: d["jam"]
        error: "KeyError: 'jam'"
        explanation: With square brackets, a missing key stops the program.
        lessonId: keys-and-values
      - id: get
        code: d.get("tea")
        value: '2'
        explanation: "`get` returns the key's value, if the key exists."
        lessonId: keys-and-values
      - id: get-missing
        code: d.get("jam")
        value: None
        explanation: '`get` returns `None` for a missing key, with no error.'
        lessonId: keys-and-values
      - id: get-default
        code: d.get("jam", 0)
        value: '0'
        explanation: "`get` returns your default value for a missing key. It doesn't add the key."
        lessonId: keys-and-values
      - id: in
        code: '"tea" in d'
        value: 'True'
        explanation: Checks whether a key exists in the dictionary. `not in` checks the opposite.
        lessonId: keys-and-values
      - id: len
        code: len(d)
        value: '2'
        explanation: 'The length of a dictionary: how many pairs it has.'
        lessonId: keys-and-values
    traps:
      - text: '`in` searches only the keys, so `2 in d` is `False`. To search the values, write `2 in d.values()`.'
        proof:
          code: print(2 in d, 2 in d.values())
          output: False True
      - text: A dictionary has no indexes. `d[0]` looks for the key 0, so here it's a `KeyError`.
        proof:
          code: d[0]
          error: 'KeyError: 0'

  - id: create
    title: Create
    rows:
      - id: literal
        code: 'd = {"tea": 2, "pie": 4}'
        variables: { d: "{'tea': 2, 'pie': 4}" }
        explanation: Braces make a dictionary of key-value pairs, with a colon after each key.
        lessonId: keys-and-values
      - id: empty
        code: d = {}
        variables: { d: '{}' }
        explanation: An empty dictionary. `dict()` makes one too.
        lessonId: updating-a-dictionary
      - id: from-lists
        code: |
          names = ["tea", "pie"]
          dict(zip(names, [2, 4]))
        value: "{'tea': 2, 'pie': 4}"
        explanation: 'Makes a dictionary from two lists: one of keys and one of values.'
        lessonId: keys-and-values
      - id: fromkeys
        code: dict.fromkeys(["Jo", "Al"], 0)
        value: "{'Jo': 0, 'Al': 0}"
        explanation: Gives every key the same starting value.
        lessonId: keys-and-values
      - id: remove-duplicates
        code: |
          a = [3, 1, 3, 2]
          list(dict.fromkeys(a))
        value: '[3, 1, 2]'
        explanation: Removes duplicates from a list, and keeps the order.
        lessonId: keys-and-values
    traps:
      - text: Keys must be hashable, as strings, numbers and tuples of them are. A list as a key is a `TypeError`.
        proof:
          code: '{[1, 2]: "ship"}'
          error: "TypeError: cannot use 'list' as a dict key (unhashable type: 'list')"
      - text: '`dict.fromkeys(names, [])` gives every key the same list, so an item added for one key appears for all.'
        proof:
          code: |
            d = dict.fromkeys(["Jo", "Al"], [])
            d["Jo"].append(1)
          variables: { d: "{'Jo': [1], 'Al': [1]}" }

  - id: add-and-remove
    title: Add and remove
    setupCode: 'd = {"tea": 2, "pie": 4}'
    rows:
      - id: add
        code: d["jam"] = 3
        variables: { d: "{'tea': 2, 'pie': 4, 'jam': 3}" }
        changes: [d]
        explanation: Assign to a new key to add a pair at the end.
        lessonId: updating-a-dictionary
      - id: overwrite
        code: d["tea"] = 9
        variables: { d: "{'tea': 9, 'pie': 4}" }
        changes: [d]
        explanation: Assign to an existing key to change its value.
        lessonId: updating-a-dictionary
      - id: increase
        code: d["tea"] += 1
        variables: { d: "{'tea': 3, 'pie': 4}" }
        changes: [d]
        explanation: Adds to a value. The key must exist already.
        lessonId: updating-a-dictionary
      - id: update
        code: 'd.update({"pie": 5, "jam": 3})'
        variables: { d: "{'tea': 2, 'pie': 5, 'jam': 3}" }
        changes: [d]
        explanation: Adds or overwrites each pair from another dictionary.
        lessonId: updating-a-dictionary
      - id: merge
        code: 'd | {"pie": 5, "jam": 3}'
        value: "{'tea': 2, 'pie': 5, 'jam': 3}"
        explanation: Merges two dictionaries into a new one. For a shared key, the right-hand value wins.
        lessonId: updating-a-dictionary
      - id: setdefault
        code: d.setdefault("jam", 0)
        value: '0'
        variables: { d: "{'tea': 2, 'pie': 4, 'jam': 0}" }
        changes: [d]
        explanation: Adds the key only if it's missing, then returns the key's value.
        lessonId: counting-and-grouping
      - id: del
        code: del d["tea"]
        variables: { d: "{'pie': 4}" }
        changes: [d]
        explanation: Deletes a key and its value. A missing key is a `KeyError`.
        lessonId: updating-a-dictionary
      - id: pop
        code: d.pop("tea")
        value: '2'
        variables: { d: "{'pie': 4}" }
        changes: [d]
        explanation: Removes a key and returns its value.
        lessonId: updating-a-dictionary
      - id: pop-default
        code: d.pop("jam", 0)
        value: '0'
        explanation: With a default, `pop` is safe for a missing key.
        lessonId: updating-a-dictionary
      - id: popitem
        code: d.popitem()
        value: ('pie', 4)
        variables: { d: "{'tea': 2}" }
        changes: [d]
        explanation: Removes the pair that was added last, and returns it as a tuple.
        lessonId: updating-a-dictionary
      - id: clear
        code: d.clear()
        variables: { d: '{}' }
        changes: [d]
        explanation: Removes every pair.
        lessonId: updating-a-dictionary
      - id: copy
        code: |
          other = d.copy()
          other["tea"] = 9
        variables: { d: "{'tea': 2, 'pie': 4}", other: "{'tea': 9, 'pie': 4}" }
        explanation: Makes a separate dictionary. `other = d` would only make an alias.
        lessonId: updating-a-dictionary
    traps:
      - text: '`d = d.update(other)` loses the dictionary, because `update` returns `None`.'
        proof:
          code: 'd = d.update({"jam": 3})'
          variables: { d: None }

  - id: loop
    title: Loop and sort
    setupCode: 'd = {"tea": 2, "pie": 4}'
    rows:
      - id: for
        code: |
          for key in d:
              print(key)
        output: |
          tea
          pie
        explanation: Looping over a dictionary gives its keys, in the order that they were added.
        lessonId: looping-over-dictionaries
      - id: items
        code: |
          for key, value in d.items():
              print(key, value)
        output: |
          tea 2
          pie 4
        explanation: '`items` loops over the keys and values together.'
        lessonId: looping-over-dictionaries
      - id: keys
        code: list(d.keys())
        value: "['tea', 'pie']"
        explanation: All the keys, as a list. `list(d)` does the same.
        lessonId: looping-over-dictionaries
      - id: values
        code: list(d.values())
        value: '[2, 4]'
        explanation: All the values, as a list.
        lessonId: looping-over-dictionaries
      - id: sum
        code: sum(d.values())
        value: '6'
        explanation: Adds up the values. `min` and `max` work in the same way.
        lessonId: looping-over-dictionaries
      - id: sort-by-key
        code: dict(sorted(d.items()))
        value: "{'pie': 4, 'tea': 2}"
        explanation: Sorts a dictionary by key, into a new one. `sorted(d)` lists only the keys.
        lessonId: looping-over-dictionaries
      - id: sort-by-value
        code: sorted(d, key=d.get)
        value: "['tea', 'pie']"
        explanation: Sorts a dictionary's keys by value, lowest first. Add `reverse=True` for highest first.
        lessonId: lambda-and-sort-keys
      - id: largest-value
        code: max(d, key=d.get)
        value: "'pie'"
        explanation: Finds the key with the largest value.
        lessonId: lambda-and-sort-keys
    traps:
      - text: Adding or removing keys while you loop over a dictionary causes a `RuntimeError`. Loop over `list(d)` instead.
        proof:
          code: |
            for key in d:
                del d[key]
          error: 'RuntimeError: dictionary changed size during iteration'
      - text: '`max(d)` compares the keys, not the values. Here it gives `"tea"`, which comes later in the alphabet.'
        proof:
          code: max(d)
          value: "'tea'"
      - text: '`keys`, `values` and `items` return views, which have no indexes. Write `list(d.keys())[0]`, not `d.keys()[0]`.'
        proof:
          code: d.keys()[0]
          error: "TypeError: 'dict_keys' object is not subscriptable"

  - id: count-and-group
    title: Count and group
    setupCode: pets = ["cat", "dog", "cat"]
    rows:
      - id: count
        code: |
          tally = {}
          for pet in pets:
              count = tally.get(pet, 0)
              tally[pet] = count + 1
        variables: { tally: "{'cat': 2, 'dog': 1}" }
        explanation: 'Counts how often each item appears: a tally, or frequency table.'
        lessonId: counting-and-grouping
      - id: group
        code: |
          groups = {}
          for i, pet in enumerate(pets):
              groups.setdefault(pet, [])
              groups[pet].append(i)
        variables: { groups: "{'cat': [0, 2], 'dog': [1]}" }
        explanation: Groups values in a list for each key. Here each pet gets its indexes.
        lessonId: counting-and-grouping
    traps:
      - text: "`tally[pet] += 1` is a `KeyError` the first time, because there's no old count to add to. Read it with `get(pet, 0)`."
        proof:
          code: |
            tally = {}
            tally["cat"] += 1
          error: "KeyError: 'cat'"
      - text: "`groups.get(key, []).append(item)` loses the item for a new key, because `get` doesn't store its default. Use `setdefault`."
        proof:
          code: |
            groups = {}
            groups.get("cat", []).append(0)
          variables: { groups: '{}' }

  - id: nested
    title: Nested data
    setupCode: 'trip = {"stops": [{"km": 5}]}'
    rows:
      - id: nested-look-up
        code: trip["stops"][0]["km"]
        value: '5'
        explanation: 'Reads nested data from the outside in: a key for each dictionary, an index for each list.'
        lessonId: nested-data
      - id: nested-change
        code: trip["stops"][0]["km"] = 8
        variables: { trip: "{'stops': [{'km': 8}]}" }
        changes: [trip]
        explanation: Assign at the end of a path to change an inner value.
        lessonId: nested-data
      - id: records
        code: |
          for stop in trip["stops"]:
              print(stop["km"])
        output: '5'
        explanation: Loops over a list of dictionaries, one record at a time.
        lessonId: nested-data
      - id: nested-get
        code: trip.get("car", {}).get("seats")
        value: None
        explanation: Reads a nested dictionary safely when the outer key may be missing.
        lessonId: nested-data
    traps:
      - text: Don't skip a level. `trip["stops"]` is a list, so `trip["stops"]["km"]` is a `TypeError`. Choose an item first.
        proof:
          code: trip["stops"]["km"]
          error: 'TypeError: list indices must be integers or slices, not str'
