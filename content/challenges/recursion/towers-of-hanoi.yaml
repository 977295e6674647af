title: Towers of Hanoi
kind: write
difficulty: hard
isClassic: true
lessonId: call-stack
estMinutes: 14
task: |
  Print the moves that carry a tower of discs from one peg to another.

  There are three pegs. The discs are numbered from 1, the smallest, which is on top. You may move only one top disc at a time, and never onto a smaller one.

  Define `move_tower(n, start, end, spare)`. It prints the fewest moves that take `n` discs from the peg `start` to the peg `end`. `spare` is the third peg. With 0 discs, it prints nothing.

  Each line has the disc, the peg that it leaves, and the peg that it goes to. `move_tower(2, "A", "C", "B")` prints `1 A B`, `2 A C` and `1 B C`.
solutionCode: |
  def move_tower(n, start, end, spare):
      if n == 0:
          return
      top = n - 1
      move_tower(top, start, spare, end)
      print(n, start, end)
      move_tower(top, spare, end, start)
solutionNote: Each call moves only its largest disc, and the pegs change roles for the two smaller towers.
wrongAnswers:
  - code: |
      def move_tower(n, start, end, spare):
          if n == 0:
              return
          top = n - 1
          move_tower(top, start, end, spare)
          print(n, start, end)
          move_tower(top, spare, end, start)
    message: The smaller discs go to the end peg first, so the largest would land on them. They need to wait somewhere else.
  - code: |
      def move_tower(n, start, end, spare):
          if n == 0:
              return
          top = n - 1
          move_tower(top, start, spare, end)
          print(n, start, end)
    message: The largest disc arrives, but the others stay on the spare peg. They still have to be moved on top of it.
hints:
  - Before the largest disc can move, where must all the other discs be?
  - 'There are three steps: move the smaller tower away, move the largest disc, and move the smaller tower on top of it.'
  - The first step is `move_tower(n - 1, start, spare, end)`. For the last, work out which peg has each role.
cases:
  - { testCode: 'move_tower(2, "A", "C", "B")', expectedOutput: "1 A B\n2 A C\n1 B C" }
  - { testCode: 'move_tower(1, "A", "B", "C")', expectedOutput: '1 A B' }
  - testCode: move_tower(3, "L", "R", "M")
    expectedOutput: |
      1 L R
      2 L M
      1 R M
      3 L R
      1 M L
      2 M R
      1 L R
    isHidden: true
  - { testCode: 'move_tower(0, "A", "C", "B")', expectedOutput: '', isHidden: true }
