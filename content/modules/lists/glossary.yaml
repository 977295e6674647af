- id: list
  term: List
  definition: An object that holds items in order and can be changed. It is written between square brackets.
  lessonId: creating-lists
  aliases: ['[]', array, vector, ArrayList, square brackets]
  code: |
    stops = ["Ely", "York", "Hull"]
    print(stops[1])
  expectedOutput: York
- id: item
  term: Item
  definition: One of the values held in a list or another collection. `len` counts them.
  lessonId: creating-lists
  aliases: [element]
- id: mutable
  term: Mutable
  definition: Able to be changed after it is made. Lists are mutable, while strings and numbers are not.
  lessonId: changing-a-list
  aliases: [mutation, mutate, changeable]
  code: |
    order = ["bun", "tart"]
    order[0] = "pie"
    print(order)
  expectedOutput: "['pie', 'tart']"
- id: in-place
  term: In place
  definition: By changing the existing object instead of making a new one. The list methods `append`, `insert`, `extend` and `remove` work in place and return `None`.
  lessonId: changing-a-list
  aliases: [in-place, append, push, insert, splice]
  code: |
    queue = ["Ada"]
    queue.append("Ben")
    print(queue)
  expectedOutput: "['Ada', 'Ben']"
- id: alias
  term: Alias
  definition: A second name for the same object. A change made through one name shows through the other.
  lessonId: aliases-and-copies
  aliases: [aliasing, shared reference, pointer]
  code: |
    mine = ["feta"]
    yours = mine
    yours.append("ham")
    print(mine)
  expectedOutput: "['feta', 'ham']"
- id: identity
  term: Identity
  definition: Which object something is, as opposed to what it contains. `is` compares identity, and `==` compares contents.
  lessonId: aliases-and-copies
  aliases: [is, is not, same object, reference equality]
  code: |
    ana = [3, 5]
    raj = [3, 5]
    print(ana == raj, ana is raj)
  expectedOutput: True False
- id: shallow-copy
  term: Shallow copy
  definition: A new list whose slots refer to the same items as the original. Any lists inside it are still shared.
  lessonId: aliases-and-copies
  aliases: [copy, clone, '[:]']
  code: |
    mine = ["feta"]
    yours = mine.copy()
    yours.append("ham")
    print(mine)
  expectedOutput: "['feta']"
- id: deep-copy
  term: Deep copy
  definition: A new list that also has its own copy of every list inside it. `copy.deepcopy()` makes one.
  lessonId: aliases-and-copies
  aliases: [deepcopy]
- id: enumerate
  term: enumerate
  definition: A built-in function that gives a loop each item together with a count. The count starts at 0 unless you pass another number.
  lessonId: looping-over-lists
  aliases: [loop with index, each_with_index, withIndex]
  code: |
    legs = ["swim", "run"]
    for number, leg in enumerate(legs, 1):
        print(number, leg)
  expectedOutput: |
    1 swim
    2 run
- id: zip
  term: zip
  definition: A built-in function that pairs the items of lists by position. It stops when the shortest runs out.
  lessonId: looping-over-lists
  aliases: [parallel lists, parallel iteration]
  code: |
    names = ["Mo", "Ivy"]
    times = [21, 24]
    for name, time in zip(names, times):
        print(name, time)
  expectedOutput: |
    Mo 21
    Ivy 24
- id: split-and-join
  term: split and join
  definition: Two string methods that work in opposite directions. `split` cuts a string into a list at a separator, and `join` makes one string from a list of strings.
  lessonId: sort-split-and-join
  aliases: [explode, implode, delimiter, tokenize]
  code: |
    words = "tea jam".split()
    print(", ".join(words))
  expectedOutput: tea, jam
- id: collection
  term: Collection
  definition: An object that holds items, such as a list, a tuple, a set or a dictionary.
  lessonId: creating-lists
  aliases: [container, data structure]
- id: sequence
  term: Sequence
  definition: A value whose items are in a numbered order, so that it can be indexed and sliced. Strings, lists and tuples are sequences.
  lessonId: creating-lists
  aliases: [ordered collection]
- id: removing-items
  term: pop, remove and del
  definition: Three ways to take an item out of a list. `pop` takes an index and returns the item, `remove` takes out the first item equal to a value, and `del` deletes the item at an index.
  lessonId: changing-a-list
  aliases: [pop, remove, del, delete, shift]
  code: |
    jobs = ["wash", "dry"]
    print(jobs.pop(0))
    print(jobs)
  expectedOutput: |
    wash
    ['dry']
- id: sorting
  term: Sorting
  definition: Putting items in order, normally smallest first. `sorted` returns a new list, while the method `sort` changes a list in place and returns `None`.
  lessonId: sort-split-and-join
  aliases: [sort, sorted, alphabetical order, ascending, descending, order by]
  code: |
    print(sorted([8, 2, 5]))
  expectedOutput: |
    [2, 5, 8]
