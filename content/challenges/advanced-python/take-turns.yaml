title: Take turns
kind: write
difficulty: hard
lessonId: generators
estMinutes: 14
task: |
  Yield one item from each of several iterables in turn.

  At a party, everyone's playlist gets a fair turn. This is called **round robin**.

  Define a generator function `take_turns(*playlists)`. It yields the first item of each playlist, then the second of each, and so on. When a playlist ends, the others continue without it.

  A playlist can be any iterable, even an endless one, and can hold any values. Take an item only when it's asked for. With no playlists, yield nothing.

  `take_turns("abc", "d", "ef")` yields `a`, `d`, `e`, `b`, `f` and `c`.
solutionCode: |
  from collections import deque


  def take_turns(*playlists):
      queue = deque(map(iter, playlists))
      while queue:
          iterator = queue.popleft()
          try:
              item = next(iterator)
          except StopIteration:
              continue
          yield item
          queue.append(iterator)
solutionNote: An iterator goes to the back of the queue only after it has given an item, so finished ones leave by themselves.
wrongAnswers:
  - code: |
      def take_turns(*playlists):
          for items in zip(*playlists):
              yield from items
    message: Everything stops when the shortest playlist ends. The longer ones still have items to give.
  - code: |
      from collections import deque


      def take_turns(*playlists):
          queue = deque(map(iter, playlists))
          while queue:
              iterator = queue.popleft()
              item = next(iterator, None)
              if item is None:
                  continue
              yield item
              queue.append(iterator)
    message: A playlist is dropped when it gives `None`. That can be a real item, so it can't mark the end.
  - code: |
      from collections import deque


      def take_turns(*playlists):
          queue = deque(map(iter, map(list, playlists)))
          while queue:
              iterator = queue.popleft()
              try:
                  item = next(iterator)
              except StopIteration:
                  continue
              yield item
              queue.append(iterator)
    message: The order is right, but you read whole playlists in advance. An endless one would never let the party start.
hints:
  - How can you remember where you are in each playlist, without using an index?
  - Call `iter()` once on each playlist, and keep the iterators in a queue.
  - Take the first iterator and call `next()`. If that raises `StopIteration`, forget it. Otherwise yield the item, and put the iterator at the back.
cases:
  - testCode: list(take_turns("abc", "d", "ef"))
    expectedValue: '["a", "d", "e", "b", "f", "c"]'
  - testCode: |
      songs = iter([1, 2, 3])
      mix = take_turns("xy", songs)
      first = [next(mix) for _ in range(3)]
      (first, list(songs))
    expectedValue: '(["x", 1, "y"], [2, 3])'
  - testCode: list(take_turns([], "ab", [], "cd"))
    expectedValue: '["a", "c", "b", "d"]'
    isHidden: true
  - testCode: list(take_turns([0, None, 2], [7]))
    expectedValue: '[0, 7, None, 2]'
    isHidden: true
  - { testCode: 'list(take_turns())', expectedValue: '[]', isHidden: true }
  - { description: 'Has a generator function', requiresAnyOf: [yield] }
