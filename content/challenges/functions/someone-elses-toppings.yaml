title: Someone else's toppings
kind: debug
difficulty: medium
lessonId: passing-mutable-objects
estMinutes: 6
task: |
  Fix the pizza orders, which keep getting toppings that nobody asked for.

  `make_pizza(extra, base)` should return a new list: the toppings in `base`, and then `extra`. If no `base` is given, it's only `"cheese"`. A list that the caller passes must stay as it is, and may be empty.

  `make_pizza("ham")` returns `["cheese", "ham"]`, which is right. But the next customer asks for `"corn"`, and gets ham too.
starterCode: |
  def make_pizza(extra, base=["cheese"]):
      base.append(extra)
      return base
solutionCode: |
  def make_pizza(extra, base=None):
      if base is None:
          base = ["cheese"]
      return base + [extra]
solutionNote: Joining two lists with `+` builds a new one, so no call can change a list that another call uses.
wrongAnswers:
  - code: |
      def make_pizza(extra, base=["cheese"]):
          base.append(extra)
          return base
    message: Toppings stay from one call to the next. A default list is made only once, when the function is defined.
  - code: |
      def make_pizza(extra, base=None):
          if base is None:
              base = ["cheese"]
          base.append(extra)
          return base
    message: The default works now, but a list that the caller passes is still changed. The pizza has to be a new list.
  - code: |
      def make_pizza(extra, base=None):
          if not base:
              base = ["cheese"]
          return base + [extra]
    message: A customer who asks for an empty base gets cheese. An empty list counts as false, but it isn't the same as giving no list.
hints:
  - How many lists exist after two calls that use the default?
  - '`append` changes the list itself, whether that''s the default or the caller''s. Build a new list instead.'
cases:
  - testCode: |
      make_pizza("ham")
      make_pizza("corn")
    expectedValue: '["cheese", "corn"]'
  - { testCode: 'make_pizza("egg", ["tomato"])', expectedValue: '["tomato", "egg"]' }
  - testCode: |
      usual = ["tomato", "basil"]
      make_pizza("egg", usual)
      usual
    expectedValue: '["tomato", "basil"]'
    isHidden: true
  - { testCode: 'make_pizza("garlic", [])', expectedValue: '["garlic"]', isHidden: true }
