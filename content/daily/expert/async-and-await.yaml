- id: daily-coroutine-starts-when-awaited
  lessonId: async-and-await
  category: logic
  stem: The coroutines are created in one order and awaited in another. What does this print?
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
  stem: Two singers are gathered. What does this program print?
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

- id: daily-stale-value-across-await
  lessonId: async-and-await
  category: logic
  stem: Two donations arrive together. What is the value of `fund["total"]` at the end?
  code: |
    import asyncio

    fund = {"total": 0}


    async def add_gift(pounds, delay):
        before = fund["total"]
        await asyncio.sleep(delay)
        fund["total"] = before + pounds


    async def collect_gifts():
        await asyncio.gather(
            add_gift(5, 0.4),
            add_gift(20, 0),
        )


    asyncio.run(collect_gifts())
  optionFormat: code
  options:
    - '20'
    - '0'
    - '5'
    - '25'
  correctIndex: 2
  explanation: Both coroutines read 0 before they pause. The quick one stores 20, and the slow one overwrites that with 0 + 5. To reach 25, read and update the total with no `await` in between.
  proof:
    kind: value
    expression: fund["total"]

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
    - await asyncio.gather(*jobs)
    - await asyncio.run(jobs)
    - await asyncio.gather(jobs)
    - await asyncio.run(*jobs)
  correctIndex: 0
  explanation: '`gather` takes each coroutine as a separate argument, so a list must be unpacked with `*`. `asyncio.run()` is for starting one coroutine from ordinary code, not from inside another.'
  proof:
    kind: completion
    expectedOutput: '[4, 3]'

- id: daily-which-work-async-speeds-up
  lessonId: async-and-await
  category: concept
  stem: Which job would `asyncio.gather()` speed up the most?
  optionFormat: text
  options:
    - Solving 50 hard sudoku puzzles
    - Asking 50 websites for their prices
    - Sorting 50 long lists of surnames
    - Finding the factors of 50 huge numbers
  correctIndex: 1
  explanation: Coroutines overlap their waiting, and fetching from a website is nearly all waiting. Calculations such as sorting keep Python busy, and only one coroutine runs at any moment.

- id: daily-overlap-only-independent-steps
  lessonId: async-and-await
  category: problem-solving
  stem: Boiling water takes 5 minutes, and then the pasta needs 10. The sauce simmers for 12. All three are only waiting. With the best use of `await` and `gather`, when is dinner ready?
  optionFormat: text
  options:
    - After 17 minutes
    - After 12 minutes
    - After 15 minutes
    - After 27 minutes
  correctIndex: 2
  explanation: 'Await the water and then the pasta in one coroutine, and gather that with the sauce: the longer branch takes 15. Gathering all three would take 12, but would put the pasta into cold water.'
