id: cook-everything-at-once
title: Cook everything at once
estMinutes: 5
task: |
  Cook all the dishes concurrently, and return the results.

  `cook_meal` receives a dictionary that maps each dish to its cooking time. Right now it finishes one dish before it starts the next.

  Change it to cook all the dishes concurrently, so that the meal takes only as long as its slowest dish, and the quickest is announced first. It must still return the list of results in the dictionary's order. Leave `cook_dish` as it is.
starterCode: |
  import asyncio


  async def cook_dish(name, seconds):
      await asyncio.sleep(seconds)
      print(name, "ready")
      return f"hot {name}"


  async def cook_meal(dishes):
      results = []
      for name, time in dishes.items():
          job = cook_dish(name, time)
          results.append(await job)
      return results
solutionCode: |
  import asyncio


  async def cook_dish(name, seconds):
      await asyncio.sleep(seconds)
      print(name, "ready")
      return f"hot {name}"


  async def cook_meal(dishes):
      jobs = []
      for name, time in dishes.items():
          job = cook_dish(name, time)
          jobs.append(job)
      return await asyncio.gather(*jobs)
solutionNote: '`gather` runs all the dishes together, and still returns their results in the order given.'
wrongAnswers:
  - code: |
      import asyncio


      async def cook_dish(name, seconds):
          await asyncio.sleep(seconds)
          print(name, "ready")
          return f"hot {name}"


      async def cook_meal(dishes):
          jobs = []
          for name, time in dishes.items():
              job = cook_dish(name, time)
              jobs.append(job)
          await asyncio.gather(*jobs)
    message: The dishes now cook together, but `cook_meal` gives back `None`. Awaiting the results doesn't pass them on to the caller.
  - code: |
      import asyncio


      async def cook_dish(name, seconds):
          await asyncio.sleep(seconds)
          print(name, "ready")
          return f"hot {name}"


      async def cook_meal(dishes):
          jobs = []
          for name, time in dishes.items():
              job = cook_dish(name, time)
              jobs.append(await job)
          return jobs
    message: The dishes are still cooked one after another. Each one is awaited before the next has started.
distractorLines:
  - '    return await asyncio.gather(jobs)'
hints:
  - An `await` inside the loop makes each dish wait for the one before. Collect the coroutines in a list without awaiting them.
  - After the loop, unpack the list into `asyncio.gather` with `*`. Await that, and return the result.
cases:
  - testCode: |
      import asyncio
      menu = {"pie": 0.03, "peas": 0.01}
      print(asyncio.run(cook_meal(menu)))
    expectedOutput: |
      peas ready
      pie ready
      ['hot pie', 'hot peas']
  - testCode: |
      import asyncio
      menu = {
          "rice": 0.02,
          "dal": 0.04,
          "naan": 0,
      }
      print(asyncio.run(cook_meal(menu)))
    expectedOutput: |
      naan ready
      rice ready
      dal ready
      ['hot rice', 'hot dal', 'hot naan']
  - testCode: |
      import asyncio
      asyncio.run(cook_meal({}))
    expectedValue: '[]'
    isHidden: true
  - testCode: |
      from asyncio import run, wait_for
      menu = {"egg": 0.03, "bun": 0.04}
      # Allow 0.06 seconds for the meal.
      run(wait_for(cook_meal(menu), 0.06))
    expectedValue: '["hot egg", "hot bun"]'
    isHidden: true
