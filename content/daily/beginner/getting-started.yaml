- id: daily-print-in-small-letters
  lessonId: first-program
  category: syntax
  stem: Which line prints `Doors open`?
  optionFormat: code
  options:
    - Print("Doors open")
    - Print(Doors open)
    - print(Doors open)
    - print("Doors open")
  correctIndex: 3
  explanation: Python knows `print` only in small letters, and text needs quotation marks around it. `Print` looks like the proper way to start a sentence, but to Python it is a different, unknown word.
  proof:
    kind: completion
    template: ____
    expectedOutput: Doors open

- id: daily-interpreter-job
  lessonId: first-program
  category: concept
  stem: You write three statements and tap **Run**. What does the interpreter do with them?
  optionFormat: text
  options:
    - Carries them all out at the same time
    - Puts them in a sensible order first
    - Corrects them, then carries them out
    - Carries them out from top to bottom
  correctIndex: 3
  explanation: The interpreter finishes each statement before it starts the next, in the order that you wrote them. It may suggest a fix when it meets an error, but it never corrects your code for you.

- id: daily-separator-with-one-value
  lessonId: printing-output
  category: output
  stem: What does this program print?
  code: |
    print("fish and chips", sep="-")
  optionFormat: code
  options:
    - fish and chips-
    - fish and chips
    - fish-and-chips
    - fish-and-chips-
  correctIndex: 1
  explanation: '`sep` goes between arguments, and this call has only one value to show. The spaces are part of that string, so they stay. `fish-and-chips` would need three separate strings.'
  proof: { kind: output }

- id: daily-end-lasts-one-call
  lessonId: printing-output
  category: logic
  stem: How are the three words laid out?
  code: |
    print("Ready", end=" ")
    print("steady")
    print("go")
  optionFormat: code
  options:
    - "Ready\nsteady\ngo"
    - Ready steady go
    - "Ready steady\ngo"
    - "Ready\nsteady go"
  correctIndex: 2
  explanation: The first call ends with a space, so `steady` joins its line. The setting lasts for that call only. The second call ends with the usual newline, so the three words do not all share a line.
  proof: { kind: output }

- id: daily-web-address-dots
  lessonId: printing-output
  category: problem-solving
  stem: What goes in the gap to print `example.org`?
  code: |
    print("example", "org", ____)
  optionFormat: code
  options:
    - sep="."
    - end="."
    - '"sep=."'
    - '"end=."'
  correctIndex: 0
  explanation: '`sep` replaces the space between the values, which is where the dot belongs. `end="."` would keep that space and put the dot after `org`.'
  proof:
    kind: completion
    expectedOutput: example.org

- id: daily-hash-inside-and-outside
  lessonId: comments
  category: output
  stem: What does this program give, as output or as an error?
  code: |
    print("Flat #2")  # ring twice
  optionFormat: code
  options:
    - 'Flat #2 ring twice'
    - 'Flat #2'
    - Flat
    - SyntaxError
  correctIndex: 1
  explanation: The first `#` is inside a string, so it is an ordinary character and does not cut the text down to `Flat`. The second is outside the quotation marks, so it starts a comment.
  proof: { kind: output }

- id: daily-comment-cuts-sum
  lessonId: comments
  category: logic
  stem: Someone has been editing this bill. What does it print now?
  code: |
    # Always add 5 for delivery.
    print(20 + 3)  # + 8 for pudding
  optionFormat: code
  options:
    - '28'
    - '31'
    - '36'
    - '23'
  correctIndex: 3
  explanation: Only `20 + 3` is code. Python does not act on anything after a `#`, so the note about delivery does not raise the bill to 28, and the pudding is never added either.
  proof: { kind: output }

- id: daily-colon-announces-block
  lessonId: syntax-and-indentation
  category: syntax
  stem: Which line completes this program so that it prints `Lights on`?
  code: |
    ____
        print("Lights on")
  optionFormat: code
  options:
    - If True;
    - if True
    - 'If True:'
    - 'if True:'
  correctIndex: 3
  explanation: 'A colon announces the indented block, and `if` is written in small letters. Indentation alone is not enough: `if True` with no colon is a syntax error.'
  proof:
    kind: completion
    expectedOutput: Lights on

- id: daily-two-separate-blocks
  lessonId: syntax-and-indentation
  category: output
  stem: What does this program print?
  code: |
    if False:
        print("Wellies")
    if True:
        print("Sandals")
    print("Sun hat")
  optionFormat: code
  options:
    - Sun hat
    - Sandals
    - "Sandals\nSun hat"
    - (no output)
  correctIndex: 2
  explanation: '`if False` skips only its own block, which ends when line 3 returns to the left edge. The second `if` is a fresh start, so `Sandals` is not skipped along with `Wellies`.'
  proof: { kind: output }

- id: daily-output-before-name-error
  lessonId: reading-error-messages
  category: logic
  stem: Line 2 has a misspelt word. What is printed before the error report?
  code: |
    print("Wash")
    prnt("Rinse")
    print("Spin")
  optionFormat: text
  options:
    - '`Wash` and `Rinse`'
    - Only `Wash`
    - Nothing
    - '`Wash` and `Spin`'
  correctIndex: 1
  explanation: An unknown name is discovered only when its line is reached, so line 1 has already run, and line 3 never does. Nothing would be printed if this were a syntax error, but line 2 has the shape of a proper call.
