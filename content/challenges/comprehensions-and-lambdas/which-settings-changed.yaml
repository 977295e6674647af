title: Which settings changed?
kind: write
difficulty: medium
lessonId: dict-and-set-comprehensions
estMinutes: 9
task: |
  Compare two dictionaries of settings, and return what changed.

  Your brother borrowed your phone. You have its settings from before and after.

  Define `find_changes(old, new)` with a dict comprehension. The result has a key for each setting that was changed, added or removed. Its value is a tuple of the old value and the new one. Use `None` for a side where the setting is missing. No real setting is `None`.

  For `{"zoom": 1, "font": 9}` and `{"zoom": 3, "font": 9}`, it returns `{"zoom": (1, 3)}`.
solutionCode: |
  def find_changes(old, new):
      return {
          key: (old.get(key),
                new.get(key))
          for key in set(old) | set(new)
          if old.get(key) != new.get(key)
      }
solutionNote: '`get` gives `None` for a missing key, so one comparison finds changed, added and removed settings.'
wrongAnswers:
  - code: |
      def find_changes(old, new):
          return {
              key: (old.get(key),
                    new.get(key))
              for key in old
              if old.get(key) != new.get(key)
          }
    message: A setting that was added is missed. Its key is only in the new dictionary.
  - code: |
      def find_changes(old, new):
          return {
              key: (old.get(key),
                    new.get(key))
              for key in new
              if old.get(key) != new.get(key)
          }
    message: A setting that was removed is missed. Its key is only in the old dictionary.
  - code: |
      def find_changes(old, new):
          return {
              key: (old[key],
                    new[key])
              for key in set(old) | set(new)
              if old[key] != new[key]
          }
    message: A setting that is in only one dictionary raises a `KeyError`. Which way of looking up gives `None` instead?
hints:
  - Which keys do you have to look at? Are the keys of one dictionary enough?
  - '`set(old) | set(new)` has every key from both.'
  - '`get` returns `None` for a missing key. Keep a key only if its two values differ.'
cases:
  - testCode: |
      find_changes(
          {"zoom": 1, "font": 9},
          {"zoom": 3, "font": 9},
      )
    expectedValue: '{"zoom": (1, 3)}'
  - { testCode: 'find_changes({}, {"alarm": 5})', expectedValue: '{"alarm": (None, 5)}' }
  - testCode: 'find_changes({"volume": 0}, {})'
    expectedValue: '{"volume": (0, None)}'
    isHidden: true
  - testCode: 'find_changes({"wifi": "on"}, {"wifi": "ON".lower()})'
    expectedValue: '{}'
    isHidden: true
  - testCode: |
      find_changes(
          {"left": 1, "right": 2},
          {"left": 2, "right": 1},
      )
    expectedValue: '{"left": (1, 2), "right": (2, 1)}'
    isHidden: true
  - testCode: 'find_changes({"alarm": 7}, {})'
    expectedValue: '{"alarm": (7, None)}'
    isHidden: true
  - testCode: 'find_changes({"alarm": 7}, {"zoom": 0})'
    expectedValue: '{"alarm": (7, None), "zoom": (None, 0)}'
    isHidden: true
  - { description: Uses a dict comprehension, requiresAnyOf: [dict-comprehension] }
