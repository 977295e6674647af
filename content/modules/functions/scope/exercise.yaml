id: mend-the-step-counter
title: Mend the step counter
estMinutes: 3
task: |
  Make `log_walk` update two global variables.

  `log_walk` should add `steps` to the global variable `total_steps`, and add 1 to the global variable `walk_count`. At the moment, calling it causes an `UnboundLocalError`.

  Fix the function so that both global variables keep count from one call to the next. Leave them both starting at `0`.
starterCode: |
  total_steps = 0
  walk_count = 0


  def log_walk(steps):
      total_steps += steps
      walk_count += 1
solutionCode: |
  total_steps = 0
  walk_count = 0


  def log_walk(steps):
      global total_steps
      global walk_count
      total_steps += steps
      walk_count += 1
solutionNote: The `global` lines tell Python, and the reader, which outside names the function changes.
wrongAnswers:
  - code: |
      total_steps = 0
      walk_count = 0


      def log_walk(steps):
          total_steps = 0
          walk_count = 0
          total_steps += steps
          walk_count += 1
    message: The error has gone, but the global counts stay at 0. A name that you assign to inside a function is local, unless you say otherwise.
  - code: |
      total_steps = 0
      walk_count = 0


      def log_walk(steps):
          global total_steps
          total_steps += steps
          walk_count += 1
    message: There's still an `UnboundLocalError`. Every global name that the function assigns to has to be declared.
distractorLines:
  - '    global steps'
  - '    total_steps = steps'
hints:
  - '`+=` is an assignment, so Python treats both names as local to the function.'
  - At the top of the body, write a `global` statement for each of the two names.
cases:
  - testCode: |
      log_walk(800)
      total_steps
    expectedValue: '800'
  - testCode: |
      log_walk(1200)
      log_walk(300)
      total_steps
    expectedValue: '1500'
  - testCode: |
      log_walk(500)
      log_walk(40)
      walk_count
    expectedValue: '2'
  - testCode: |
      before = total_steps, walk_count
      log_walk(60)
      before, (total_steps, walk_count)
    expectedValue: '((0, 0), (60, 1))'
    isHidden: true
