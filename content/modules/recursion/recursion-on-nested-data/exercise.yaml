id: find-the-kettle
title: Find the kettle
estMinutes: 5
task: |
  Search for an item in boxes inside boxes.

  You're in your new home, and you need to find one thing in all the boxes. A box is a list that holds strings and other boxes, to any depth.

  At the moment, `has_item` looks only at the top level. Change it so that it returns `True` if a string equal to `target` is anywhere in `box`, and `False` if not.
starterCode: |
  def has_item(box, target):
      for item in box:
          if item == target:
              return True
      return False
solutionCode: |
  def has_item(box, target):
      for item in box:
          if isinstance(item, list):
              if has_item(item, target):
                  return True
          elif item == target:
              return True
      return False
solutionNote: It returns early only when it finds the item, so `False` means that every box was searched.
wrongAnswers:
  - code: |
      def has_item(box, target):
          for item in box:
              if isinstance(item, list):
                  return has_item(item, target)
              if item == target:
                  return True
          return False
    message: The search gives up after the first inner box. When the item isn't in that box, it could still be in a later one.
  - code: |
      def has_item(box, target):
          for item in box:
              if isinstance(item, list):
                  if target in item:
                      return True
              elif item == target:
                  return True
          return False
    message: You look inside the first level of boxes, but not inside the boxes that they hold. Let the function search each inner box in the same way.
distractorLines:
  - '            if target in item:'
hints:
  - When `isinstance(item, list)` is true, ask `has_item` to search that inner box.
  - Return `True` if the inner search succeeds. If it fails, do not return yet, because the target may be in a later item.
cases:
  - testCode: |
      box = ["rug", ["pan", [["kettle"]]]]
      has_item(box, "kettle")
    expectedValue: 'True'
  - testCode: |
      box = [["lamp"], [], ["pan", "mug"]]
      has_item(box, "mug")
    expectedValue: 'True'
  - testCode: |
      box = ["rug", ["teapot", ["fork"]]]
      has_item(box, "tea")
    expectedValue: 'False'
  - testCode: has_item([["pan"], "rug"], "rug")
    expectedValue: 'True'
  - testCode: has_item([], "kettle")
    expectedValue: 'False'
  - testCode: has_item([[[[[["cup"], "key"]]]], ["pan"]], "key")
    expectedValue: 'True'
    isHidden: true
  - { testCode: 'has_item([["red mug"], "mugs"], "mug")', expectedValue: 'False', isHidden: true }
