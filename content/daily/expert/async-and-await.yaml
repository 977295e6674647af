- id: daily-coroutine-starts-when-awaited
  lessonId: async-and-await
  category: logic
  stem: The coroutines are created in one order and awaited in another. What is the result of running this program?
  code: |
    import asyncio


    async def do_chore(name):
        print(name)


    async def clean_house():
        wash = do_chore("wash")
        dust = do_chore("dust")
        print("tea")
        await dust
        await wash


    asyncio.run(clean_house())
  optionFormat: code
  options:
    - "wash\ndust\ntea"
    - "tea\nwash\ndust"
    - "dust\nwash\ntea"
    - "tea\ndust\nwash"
  correctIndex: 3
  explanation: Calling an `async def` function only creates a coroutine, so `wash` is not printed at the call. Each body runs when it is awaited, which puts the tea break first.
  proof: { kind: output }

- id: daily-gather-switches-only-at-await
  lessonId: async-and-await
  category: output
  stem: Two singers are gathered. What is the result of running this program?
  code: |
    import asyncio


    async def sing_note(note):
        for _ in range(2):
            print(note, end=" ")
        await asyncio.sleep(0.1)


    async def sing_duet():
        await asyncio.gather(
            sing_note("do"),
            sing_note("mi"),
        )


    asyncio.run(sing_duet())
  optionFormat: code
  options:
    - do do mi mi
    - mi do mi do
    - do mi do mi
    - do mi mi do
  correctIndex: 0
  explanation: 'The event loop can switch only at an `await`, and this one comes after the whole loop. Indent it into the loop, and the singers take turns: `do mi do mi`.'
  proof: { kind: output }

- id: daily-gather-a-list-of-coroutines
  lessonId: async-and-await
  category: syntax
  stem: Which expression runs every job, so that this prints `[4, 3]`?
  code: |
    import asyncio


    async def count_letters(town):
        return len(town)


    async def run_jobs():
        jobs = [
            count_letters("Oban"),
            count_letters("Ayr"),
        ]
        print(____)


    asyncio.run(run_jobs())
  optionFormat: code
  options:
    - await asyncio.run(jobs)
    - await asyncio.gather(jobs)
    - await asyncio.gather(*jobs)
    - await asyncio.run(*jobs)
  correctIndex: 2
  explanation: '`gather` takes each coroutine as a separate argument, so a list must be unpacked with `*`. `asyncio.run()` is for starting one coroutine from ordinary code, not from inside another.'
  proof:
    kind: completion
    expectedOutput: '[4, 3]'

- id: daily-overlap-only-independent-steps
  lessonId: async-and-await
  category: problem-solving
  stem: Boiling water takes 5 minutes, and then the pasta needs 10. The sauce simmers for 12. All three are only waiting. With the best use of `await` and `gather`, when is dinner ready?
  optionFormat: text
  options:
    - After 15 minutes
    - After 17 minutes
    - After 12 minutes
    - After 27 minutes
  correctIndex: 0
  explanation: 'Await the water and then the pasta in one coroutine, and gather that with the sauce: the longer branch takes 15. Gathering all three would take 12, but would put the pasta into cold water.'

- id: daily-exception-crosses-an-await
  lessonId: async-and-await
  category: logic
  stem: The call is outside the `try` block. What is the result of running this program?
  code: |
    import asyncio


    async def fetch_price(fruit):
        return {"plum": 2}[fruit]


    async def show_price():
        job = fetch_price("yuzu")
        try:
            print(await job)
        except KeyError:
            print("Not sold")


    asyncio.run(show_price())
  optionFormat: code
  options:
    - KeyError
    - Not sold
    - 'None'
    - "None\nNot sold"
  correctIndex: 1
  explanation: The call above `try` only creates a coroutine, so it cannot raise the `KeyError`. The body runs at the `await`, and its exception comes out there, where the handler is ready.
  proof: { kind: output }

- id: daily-blocking-wait-holds-up-the-loop
  lessonId: async-and-await
  category: concept
  stem: You gather two coroutines. The first awaits a 1-second sleep and then rings a bell. The second calculates for 5 seconds with no `await`. When does the bell ring?
  optionFormat: text
  options:
    - After about 3 seconds
    - After about 6 seconds
    - After about 5 seconds
    - After about 1 second
  correctIndex: 2
  explanation: The sleep is over after 1 second, but the event loop cannot interrupt a coroutine that never awaits. The bell rings as soon as the calculation ends, with no further second to wait.
