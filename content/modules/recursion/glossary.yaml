- id: recursion
  term: Recursion
  definition: Solving a problem with a function that calls itself on a smaller version of the same problem.
  lessonId: thinking-recursively
  aliases: [recursive function, recursive case, recurse, factorial]
  code: |
    def count_tins(rows):
        if rows == 0:
            return 0
        return rows + count_tins(rows - 1)


    print(count_tins(3))
  expectedOutput: '6'
- id: base-case
  term: Base case
  definition: The version of a problem that a recursive function answers directly, without calling itself. Every chain of calls must reach one.
  lessonId: thinking-recursively
  aliases: [stopping condition, terminating case, exit condition]
- id: call-stack
  term: Call stack
  definition: The frames of all the unfinished calls, with the running one on top. A call pushes a frame, and returning pops it.
  lessonId: call-stack
  aliases: [stack, execution stack, push, unwind]
- id: recursion-limit
  term: Recursion limit
  definition: The most frames that Python allows on the call stack at once, usually 1,000. A call beyond it causes a `RecursionError`.
  lessonId: call-stack
  aliases: [RecursionError, stack overflow, maximum recursion depth, infinite recursion]
- id: isinstance
  term: isinstance()
  definition: A built-in function that returns `True` if a value is of the given type.
  lessonId: recursion-on-nested-data
  aliases: [instanceof, type check]
  code: |
    print(isinstance([4, 2], list))
  expectedOutput: 'True'
- id: tree
  term: Tree
  definition: Data that branches from one root, such as lists inside lists. The items directly inside another are its children, and an item with no children is a leaf.
  lessonId: recursion-on-nested-data
  aliases: [root, leaf, node, children, hierarchy]
- id: depth-first-walk
  term: Depth-first walk
  definition: A visit to every part of a tree that finishes each branch completely before it starts the next.
  lessonId: recursion-on-nested-data
  aliases: [DFS, depth-first search, traversal, tree walk, flatten]
- id: memoisation
  term: Memoisation
  definition: Storing the result of a call in a cache, so that a later call with the same arguments can reuse it. `@cache` from `functools` does it for you.
  lessonId: memoisation
  aliases: [memoization, memoize, cache, '@cache', lru_cache, functools, dynamic programming]
  code: |
    from functools import cache


    @cache
    def get_fare(zone):
        print("Working")
        return zone * 2


    print(get_fare(3), get_fare(3))
  expectedOutput: |
    Working
    6 6
- id: pure-function
  term: Pure function
  definition: A function that always returns the same result for the same arguments and has no side effects, which makes it safe to cache.
  lessonId: memoisation
  aliases: [deterministic, referential transparency]
