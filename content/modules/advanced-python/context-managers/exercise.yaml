id: borrow-a-tool
title: Borrow a tool
estMinutes: 5
task: |
  Write a context manager that always puts a tool back.

  Make a context manager for a shared shed, a small building for tools, to be used as `with borrow_tool(shed, "saw") as tool:`.

  Before the block, it removes the tool from the set `shed` and gives it to the name after `as`. After the block, it puts the tool back, even if the block raises an exception. It must not stop that exception.
starterCode: |
  from contextlib import contextmanager


  def borrow_tool(shed, tool):
      shed.remove(tool)
solutionCode: |
  from contextlib import contextmanager


  @contextmanager
  def borrow_tool(shed, tool):
      shed.remove(tool)
      try:
          yield tool
      finally:
          shed.add(tool)
solutionNote: '`finally` puts the tool back however the block ends, and lets any exception carry on.'
wrongAnswers:
  - code: |
      from contextlib import contextmanager


      @contextmanager
      def borrow_tool(shed, tool):
          shed.remove(tool)
          yield tool
          shed.add(tool)
    message: The tool isn't put back when the block fails. The exception is raised at your `yield`, so the ordinary lines after it are skipped.
  - code: |
      from contextlib import contextmanager


      @contextmanager
      def borrow_tool(shed, tool):
          shed.remove(tool)
          try:
              yield
          finally:
              shed.add(tool)
    message: The name after `as` gets `None`. It receives whatever the generator yields.
distractorLines:
  - '        return tool'
  - '    except ValueError:'
hints:
  - Decorate the function with `@contextmanager`, and yield the tool after removing it.
  - Put the `yield` in a `try` block, and add the tool back under `finally`.
cases:
  - testCode: |
      shed = {"saw", "axe"}
      with borrow_tool(shed, "saw") as tool:
          print(tool, sorted(shed))
      print(sorted(shed))
    expectedOutput: |
      saw ['axe']
      ['axe', 'saw']
  - testCode: |
      shed = {"hoe"}
      try:
          with borrow_tool(shed, "hoe"):
              raise ValueError("rain")
      except ValueError as error:
          print(error, sorted(shed))
    expectedOutput: |
      rain ['hoe']
  - testCode: |
      shed = {"axe", "rake"}
      try:
          with borrow_tool(shed, "rake") as tool:
              print(tool, sorted(shed))
              raise KeyError(tool)
      except KeyError:
          print(sorted(shed))
    expectedOutput: "rake ['axe']\n['axe', 'rake']"
    isHidden: true
  - testCode: |
      shed = {"saw"}
      with borrow_tool(shed, "saw"):
          shed.add("axe")
      sorted(shed)
    expectedValue: '["axe", "saw"]'
    isHidden: true
