title: Apps in memory
kind: write
difficulty: medium
isClassic: true
lessonId: collections
estMinutes: 9
task: |
  Count how often a phone has to load an app.

  A phone's memory starts empty, and has room for `size` apps, which is at least 1. When you open an app that isn't in memory, the phone loads it. If the memory is full, it first removes the app that you haven't opened for the longest time. This is called a **least recently used** (LRU) cache.

  Define `count_loads(apps, size)`. `apps` is a list of the apps that you open, in order, and may be empty. Return the number of loads.

  For `["map", "chat", "map", "game", "map"]` and a size of `2`, return `3`. Each app is loaded once, because `game` replaces `chat`.
solutionCode: |
  from collections import deque


  def count_loads(apps, size):
      memory = deque(maxlen=size)
      load_count = 0
      for app in apps:
          if app in memory:
              memory.remove(app)
          else:
              load_count += 1
          memory.append(app)
      return load_count
solutionNote: Each app that you open goes to the right end, so the one that a full deque drops on the left is the least recently used.
wrongAnswers:
  - code: |
      from collections import deque


      def count_loads(apps, size):
          memory = deque(maxlen=size)
          load_count = 0
          for app in apps:
              if app not in memory:
                  load_count += 1
                  memory.append(app)
          return load_count
    message: The phone removes the app that was loaded first, even if you've just used it. Opening an app again makes it the most recent one.
  - code: |
      from collections import deque


      def count_loads(apps, size):
          memory = deque(maxlen=size)
          load_count = 0
          for app in apps:
              if app not in memory:
                  load_count += 1
              memory.append(app)
          return load_count
    message: An app that you open again pushes another one out. It's in memory already, so it needs no more room.
  - code: |
      def count_loads(apps, size):
          return len(set(apps))
    message: Each app is counted only once. An app that has been removed from memory must be loaded again.
hints:
  - If you keep the apps in the order in which you last opened them, where is the one to remove?
  - A `deque` with a `maxlen` drops its oldest item when you append to it and it's full.
  - When an app is in memory already, `remove` it and append it again, without counting a load.
cases:
  - testCode: |
      apps = ["map", "chat", "map",
              "game", "map"]
      count_loads(apps, 2)
    expectedValue: '3'
  - testCode: |
      apps = ["map", "chat", "map"]
      count_loads(apps, 1)
    expectedValue: '3'
  - testCode: |
      apps = ["map", "chat", "chat", "map"]
      count_loads(apps, 2)
    expectedValue: '2'
    isHidden: true
  - testCode: |
      apps = ["map", "map", "chat", "game", "map"]
      (count_loads(apps.copy(), 2), count_loads(apps, 3))
    expectedValue: '(4, 3)'
    isHidden: true
  - { testCode: 'count_loads(list("abcbdabc"), 3)', expectedValue: '6', isHidden: true }
  - { testCode: 'count_loads([], 4)', expectedValue: '0', isHidden: true }
