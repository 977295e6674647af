sections:
  - id: create
    title: Create
    rows:
      - id: literal
        code: a = [3, 1, 2]
        variables: { a: '[3, 1, 2]' }
        explanation: Square brackets make a list. Its items stay in this order.
        lessonId: creating-lists
      - id: empty
        code: a = []
        variables: { a: '[]' }
        explanation: An empty list, ready to be filled.
        lessonId: creating-lists
      - id: from-range
        code: list(range(1, 5))
        value: '[1, 2, 3, 4]'
        explanation: Turns a range into a list of its numbers.
        lessonId: creating-lists
      - id: from-string
        code: list("tea")
        value: "['t', 'e', 'a']"
        explanation: Turns a string into a list of its characters.
        lessonId: creating-lists
      - id: repeat
        code: '[0] * 4'
        value: '[0, 0, 0, 0]'
        explanation: Repeats the items to make a longer list.
        lessonId: creating-lists
      - id: nested
        code: |
          grid = [[1, 2], [3, 4]]
          grid[1][0]
        value: '3'
        explanation: A list of lists is a grid. Choose the row, then the column.
        lessonId: creating-lists
    traps:
      - text: '`[[0] * 2] * 2` holds the same row twice, so a change shows in both. Build each row separately, in a loop.'
        proof:
          code: |
            grid = [[0] * 2] * 2
            grid[0][0] = 9
          variables: { grid: '[[9, 0], [9, 0]]' }
      - text: Don't name a variable `list`. After that, `list("tea")` stops working.
        proof:
          code: |
            list = [1]
            list("tea")
          error: "TypeError: 'list' object is not callable"

  - id: add-and-remove
    title: Add and remove
    setupCode: a = [3, 1, 2]
    rows:
      - id: append
        code: a.append(4)
        variables: { a: '[3, 1, 2, 4]' }
        changes: [a]
        explanation: Adds one item at the end.
        lessonId: changing-a-list
      - id: extend
        code: a.extend([4, 5])
        variables: { a: '[3, 1, 2, 4, 5]' }
        changes: [a]
        explanation: Adds each item of another list. `a += [4, 5]` does the same.
        lessonId: changing-a-list
      - id: concatenate
        code: a + [4, 5]
        value: '[3, 1, 2, 4, 5]'
        explanation: Combines two lists into a new one.
        lessonId: creating-lists
      - id: insert
        code: a.insert(1, 9)
        variables: { a: '[3, 9, 1, 2]' }
        changes: [a]
        explanation: Puts 9 at index 1. The later items move right.
        lessonId: changing-a-list
      - id: replace-item
        code: a[0] = 9
        variables: { a: '[9, 1, 2]' }
        changes: [a]
        explanation: Replaces the item at index 0.
        lessonId: changing-a-list
      - id: pop
        code: a.pop()
        value: '2'
        variables: { a: '[3, 1]' }
        changes: [a]
        explanation: Removes the last item and returns it.
        lessonId: changing-a-list
      - id: pop-index
        code: a.pop(0)
        value: '3'
        variables: { a: '[1, 2]' }
        changes: [a]
        explanation: Removes the item at index 0 and returns it.
        lessonId: changing-a-list
      - id: remove
        code: a.remove(2)
        variables: { a: '[3, 1]' }
        changes: [a]
        explanation: Removes the first item that equals 2.
        lessonId: changing-a-list
      - id: del
        code: del a[0]
        variables: { a: '[1, 2]' }
        changes: [a]
        explanation: Deletes the item at index 0. It works on a slice too.
        lessonId: changing-a-list
      - id: clear
        code: a.clear()
        variables: { a: '[]' }
        changes: [a]
        explanation: Removes every item.
        lessonId: changing-a-list
    traps:
      - text: '`a = a.append(4)` loses the list, because `append` returns `None`.'
        proof:
          code: a = a.append(4)
          variables: { a: None }
      - text: '`a.append([4, 5])` adds one item, which is a list. Use `extend` to add both numbers.'
        proof:
          code: a.append([4, 5])
          variables: { a: '[3, 1, 2, [4, 5]]' }
      - text: "`a.remove(7)` stops with a `ValueError`, because 7 isn't there. Check with `in` first."
        proof:
          code: a.remove(7)
          error: 'ValueError: list.remove(x): x not in list'

  - id: index-and-slice
    title: Index and slice
    setupCode: a = [10, 20, 30, 40]
    rows:
      - id: first-item
        code: a[0]
        value: '10'
        explanation: The first item. Indexes start at 0.
        lessonId: creating-lists
      - id: last-item
        code: a[-1]
        value: '40'
        explanation: The last item. Negative indexes count from the end.
        lessonId: creating-lists
      - id: len
        code: len(a)
        value: '4'
        explanation: 'The length of the list: how many items it has.'
        lessonId: creating-lists
      - id: index-error
        code: a[4]
        error: 'IndexError: list index out of range'
        explanation: Four items have the indexes 0 to 3, so 4 is too far.
        lessonId: creating-lists
      - id: slice
        code: a[1:3]
        value: '[20, 30]'
        explanation: A new list that starts at index 1 and stops before index 3.
        lessonId: creating-lists
      - id: slice-start
        code: a[:2]
        value: '[10, 20]'
        explanation: The first two items.
        lessonId: creating-lists
      - id: slice-end
        code: a[-2:]
        value: '[30, 40]'
        explanation: The last two items.
        lessonId: creating-lists
      - id: slice-step
        code: a[::2]
        value: '[10, 30]'
        explanation: Every second item, starting with the first.
        lessonId: creating-lists
      - id: replace-slice
        code: a[1:3] = [0]
        variables: { a: '[10, 0, 40]' }
        changes: [a]
        explanation: Replaces a whole slice. The length can change.
        lessonId: changing-a-list
    traps:
      - text: A slice of a list is always a list. `a[:1]` is `[10]`, but `a[0]` is `10`.
        proof:
          code: print(a[:1], a[0])
          output: '[10] 10'

  - id: search
    title: Search
    setupCode: a = [5, 8, 5, 2]
    rows:
      - id: in
        code: 8 in a
        value: 'True'
        explanation: Checks whether the list contains an item. `not in` checks the opposite.
        lessonId: creating-lists
      - id: index
        code: a.index(5)
        value: '0'
        explanation: Finds the index of the first item that equals 5.
        lessonId: creating-lists
      - id: count
        code: a.count(5)
        value: '2'
        explanation: Counts the items that equal 5.
        lessonId: creating-lists
      - id: min
        code: min(a)
        value: '2'
        explanation: The smallest item.
        lessonId: creating-lists
      - id: max
        code: max(a)
        value: '8'
        explanation: The largest item.
        lessonId: creating-lists
      - id: sum
        code: sum(a)
        value: '20'
        explanation: Adds up all the items.
        lessonId: creating-lists
      - id: average
        code: sum(a) / len(a)
        value: '5.0'
        explanation: The average, or mean, of the items.
        lessonId: creating-lists
      - id: median
        code: |
          import statistics
          statistics.median(a)
        value: '5.0'
        explanation: 'The median: the middle value in sorted order, or the mean of the middle two.'
        lessonId: what-to-learn-next
      - id: is-empty
        code: not a
        value: 'False'
        explanation: Checks whether the list is empty. An empty list counts as false.
        lessonId: creating-lists
    traps:
      - text: "`a.index(7)` stops with a `ValueError`, because 7 isn't there. Check with `in` first."
        proof:
          code: a.index(7)
          error: 'ValueError: list.index(x): x not in list'

  - id: sort
    title: Sort
    setupCode: a = [3, 1, 2]
    rows:
      - id: sort
        code: a.sort()
        variables: { a: '[1, 2, 3]' }
        changes: [a]
        explanation: Sorts the list itself, smallest first.
        lessonId: sort-split-and-join
      - id: sort-descending
        code: a.sort(reverse=True)
        variables: { a: '[3, 2, 1]' }
        changes: [a]
        explanation: Sorts in descending order, largest first.
        lessonId: sort-split-and-join
      - id: sorted
        code: sorted(a)
        value: '[1, 2, 3]'
        explanation: Builds a new sorted list.
        lessonId: sort-split-and-join
      - id: reverse
        code: a.reverse()
        variables: { a: '[2, 1, 3]' }
        changes: [a]
        explanation: Reverses the list itself. It doesn't sort.
        lessonId: sort-split-and-join
      - id: reversed-copy
        code: a[::-1]
        value: '[2, 1, 3]'
        explanation: Builds a new list in reverse order.
        lessonId: creating-lists
    traps:
      - text: '`b = a.sort()` makes `b` refer to `None`. Write `b = sorted(a)`.'
        proof:
          code: b = a.sort()
          variables: { b: None }
      - text: Strings sort character by character, with capitals first. So `"Zoe"` comes before `"amy"`, and `"10"` before `"9"`.
        proof:
          code: sorted(["amy", "Zoe", "9", "10"])
          value: "['10', '9', 'Zoe', 'amy']"

  - id: copy
    title: Copy
    setupCode: a = [3, 1, 2]
    rows:
      - id: alias
        code: |
          b = a
          b.append(4)
        variables: { a: '[3, 1, 2, 4]' }
        changes: [a]
        explanation: '`=` makes an alias: a second name for the same list.'
        lessonId: aliases-and-copies
      - id: copy
        code: |
          b = a.copy()
          b.append(4)
        variables: { a: '[3, 1, 2]', b: '[3, 1, 2, 4]' }
        explanation: Makes a separate list. `a[:]` and `list(a)` do the same.
        lessonId: aliases-and-copies
      - id: equal
        code: a == a.copy()
        value: 'True'
        explanation: '`==` asks whether two lists have equal items in the same order.'
        lessonId: aliases-and-copies
      - id: identical
        code: a is a.copy()
        value: 'False'
        explanation: '`is` asks whether they are the same list.'
        lessonId: aliases-and-copies
      - id: deepcopy
        code: |
          import copy
          grid = [a, [4]]
          b = copy.deepcopy(grid)
          b[0] is a
        value: 'False'
        explanation: A deep copy also copies the lists inside a list.
        lessonId: aliases-and-copies
    traps:
      - text: '`copy` is shallow. The copy of a list of lists still shares the inner lists.'
        proof:
          code: '[a].copy()[0] is a'
          value: 'True'

  - id: loop
    title: Loop
    setupCode: a = ["tea", "jam"]
    rows:
      - id: for
        code: |
          for item in a:
              print(item)
        output: |
          tea
          jam
        explanation: Visits each item in order.
        lessonId: looping-over-lists
      - id: enumerate
        code: |
          for i, item in enumerate(a):
              print(i, item)
        output: |
          0 tea
          1 jam
        explanation: Gives each item with its index. `enumerate(a, 1)` counts from 1.
        lessonId: looping-over-lists
      - id: zip
        code: |
          for item, n in zip(a, [2, 5]):
              print(item, n)
        output: |
          tea 2
          jam 5
        explanation: Loops over two lists together, until the shorter one ends.
        lessonId: looping-over-lists
      - id: reversed
        code: |
          for item in reversed(a):
              print(item)
        output: |
          jam
          tea
        explanation: Loops backwards, from the last item to the first.
        lessonId: looping-over-lists
      - id: update-each
        code: |
          for i in range(len(a)):
              a[i] = a[i].upper()
        variables: { a: "['TEA', 'JAM']" }
        changes: [a]
        explanation: To replace each item, assign to its index.
        lessonId: looping-over-lists
    traps:
      - text: Removing items from a list while you loop over it skips some of them. Loop over `a.copy()` instead.
        proof:
          code: |
            for item in a:
                a.remove(item)
          variables: { a: "['jam']" }

  - id: split-and-join
    title: Split and join
    rows:
      - id: split
        code: '"to be  or".split()'
        value: "['to', 'be', 'or']"
        explanation: Splits a string into a list of words, at any whitespace.
        lessonId: sort-split-and-join
      - id: split-separator
        code: '"4,,7".split(",")'
        value: "['4', '', '7']"
        explanation: Splits at each comma, and keeps the empty pieces.
        lessonId: sort-split-and-join
      - id: join
        code: '", ".join(["tea", "jam"])'
        value: "'tea, jam'"
        explanation: Joins a list into one string, with the separator between the items.
        lessonId: sort-split-and-join
    traps:
      - text: '`join` takes only strings, so `"-".join([1, 2])` is a `TypeError`. Convert each number with `str` first.'
        proof:
          code: '"-".join([1, 2])'
          error: 'TypeError: sequence item 0: expected str instance, int found'
