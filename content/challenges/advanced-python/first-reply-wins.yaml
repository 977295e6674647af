title: The first reply wins
kind: write
difficulty: medium
lessonId: async-and-await
estMinutes: 10
task: |
  Ask several servers at once, and return the first reply.

  Define `async def get_first(jobs, timeout)`. `jobs` is a list of one or more coroutines. Run them concurrently, and return the result of the first to finish, without waiting for the others. If none finishes within `timeout` seconds, return `"No reply"`.

  One new tool helps. `asyncio.as_completed(jobs, timeout=timeout)` returns an iterator. Awaiting its first item gives the earliest result, or raises `TimeoutError` when the time is over.

  Our checks use `sleep(0.3, "far")` from `asyncio` as a server that replies `"far"` after 0.3 seconds. If another replies `"near"` after 0.01 seconds, return `"near"`.
solutionCode: |
  import asyncio


  async def get_first(jobs, timeout):
      replies = asyncio.as_completed(
          jobs, timeout=timeout
      )
      try:
          return await next(replies)
      except TimeoutError:
          return "No reply"
solutionNote: It awaits only the earliest reply, so a slow server never delays the answer.
wrongAnswers:
  - code: |
      import asyncio


      async def get_first(jobs, timeout):
          replies = asyncio.as_completed(
              jobs
          )
          try:
              return await next(replies)
          except TimeoutError:
              return "No reply"
    message: A reply that comes too late is still returned. Nothing limits how long you wait.
  - code: |
      import asyncio


      async def get_first(jobs, timeout):
          replies = asyncio.as_completed(
              jobs, timeout=timeout
          )
          return await next(replies)
    message: When the time is over, the `TimeoutError` reaches the caller. They should get `"No reply"` instead.
hints:
  - '`gather` waits for every job. How do you take only the first item of an iterator?'
  - Call `next()` on the iterator from `as_completed`, and `await` what it gives you.
  - Put that `await` in a `try` block, with a handler for `TimeoutError`.
cases:
  - testCode: |
      from asyncio import run, sleep
      jobs = [
          sleep(0.3, "far"),
          sleep(0.01, "near"),
      ]
      run(get_first(jobs, 3))
    expectedValue: '"near"'
  - testCode: |
      from asyncio import run, sleep
      jobs = [
          sleep(0.3, "far"),
      ]
      run(get_first(jobs, 0.01))
    expectedValue: '"No reply"'
  - testCode: |
      from asyncio import run, sleep
      async def reply_late():
          await sleep(0.3)
          print("Waited too long")

      jobs = [sleep(0, "here"), reply_late()]
      print(run(get_first(jobs, 3)))
    expectedOutput: here
    isHidden: true
  - testCode: |
      from asyncio import run, sleep
      jobs = [sleep(0.02, "near"), sleep(0.03, "far")]
      run(get_first(jobs, 0.01))
    expectedValue: '"No reply"'
    isHidden: true
