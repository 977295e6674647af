- id: input-exhausted
  exceptionType: EOFError
  messagePattern: ^EOF when reading a line
  hintTemplate: The program called `input`, but there was no answer left to read. In the Playground, that happens after you tap **End input**, so run it again and answer each question. In an exercise the answers are fixed, so check that you do not ask more often than the task says.
  lessonId: asking-for-input
  sampleCode: |
    name = input("Name? ")
    town = input("Town? ")
  sampleStdin: |
    Ada

- id: eof-error
  exceptionType: EOFError
  hintTemplate: The program tried to read more data, but had already reached the end. Check that the file or input is not empty and has not been read already.
  lessonId: writing-and-reading-files
  sampleCode: |
    import pickle
    pickle.loads(b"")

- id: time-limit
  exceptionType: TimeLimit
  hintTemplate: The program was stopped because it ran for too long. The usual cause is a loop that never ends, so check that something inside each `while` makes its condition false or reaches a `break`. A huge calculation can use up the time too, but waiting for your answer does not.
  lessonId: while-loops
  sampleCode: |
    count = 3
    while count > 0:
        total = count + 1

- id: recursion-limit
  exceptionType: RecursionError
  messagePattern: ^maximum recursion depth exceeded
  hintTemplate: Calls piled up too deeply, which usually means that a function keeps calling itself. Check that it has a base case and that each call moves closer to it, or use a loop for a very deep job. A property calls itself if it uses its own name, so store its value under another, such as `self._price`.
  lessonId: thinking-recursively
  sampleCode: |
    def count_down(number):
        count_down(number - 1)

    count_down(3)

- id: recursion-error
  exceptionType: RecursionError
  hintTemplate: Calls or data were nested more deeply than Python can follow. Look for a function that calls itself without reaching a base case.
  lessonId: call-stack
  sampleCode: |
    raise RecursionError("too deep")

- id: memory-error
  exceptionType: MemoryError
  hintTemplate: The program needed more memory than this app can give it. Look for a huge list or string, or a loop that keeps adding to one and never stops. Try it with smaller numbers first.
  lessonId: while-loops
  sampleCode: |
    seats = [0] * 1_000_000_000

- id: interpreter-crash
  exceptionType: SystemError
  hintTemplate: Python itself stopped unexpectedly, which can happen with very deep recursion or very large data. Run the program again, and if the same thing happens, try a smaller version of it.
  lessonId: debugging
  sampleCode: |
    raise SystemError("internal error")
