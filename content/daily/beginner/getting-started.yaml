- id: daily-typo-inside-or-outside-string
  lessonId: first-program
  category: syntax
  stem: Each of these lines has a typing slip. Which one stops the program with an error?
  optionFormat: code
  options:
    - print("Helo")
    - print("hELLO")
    - print("Hel lo")
    - pirnt("Hello")
  correctIndex: 3
  explanation: Python has to recognise the word before the parentheses, and it does not know `pirnt`. It never checks the spelling inside a string, so `"Helo"` is printed just as it was typed.
  proof: { kind: completion, template: ____, expectedError: NameError }

- id: daily-string-is-not-an-instruction
  lessonId: first-program
  category: concept
  stem: What is the result of running this program?
  code: |
    print("Skip line 2")
    print("Surprise!")
  optionFormat: code
  options:
    - Skip line 2
    - Surprise!
    - (no output)
    - "Skip line 2\nSurprise!"
  correctIndex: 3
  explanation: The interpreter carries out both statements, in order. It shows a string without looking at what the words mean, so the first message cannot make it leave out `Surprise!`.
  proof: { kind: output }

- id: daily-separator-with-one-value
  lessonId: printing-output
  category: output
  stem: What is the result of running this program?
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

- id: daily-empty-print-ends-open-line
  lessonId: printing-output
  category: logic
  stem: What is the result of running this program?
  code: |
    print("Tea", end="")
    print()
    print("Cake")
  optionFormat: code
  options:
    - "Tea\n\nCake"
    - TeaCake
    - "Tea\nCake"
    - Tea Cake
  correctIndex: 2
  explanation: The first call leaves its line unfinished, and `print()` writes the one newline that ends it. You would get a blank line only if the line with `Tea` had ended already.
  proof: { kind: output }

- id: daily-price-touches-pound-sign
  lessonId: printing-output
  category: problem-solving
  stem: A sandwich is £4 and a drink is £3. Which line prints exactly `£7`, with no space?
  optionFormat: code
  options:
    - print("£", 4 + 3, sep="")
    - print("£", 4 + 3, end="")
    - print("£", "4 + 3", sep="")
    - print("£", "4 + 3", end="")
  correctIndex: 0
  explanation: Without quotation marks the sum is worked out, and an empty `sep` makes the two values touch. `end=""` only removes the newline after them, so you would still see `£ 7`.
  proof: { kind: completion, template: ____, expectedOutput: £7 }

- id: daily-comment-hides-closing-bracket
  lessonId: comments
  category: syntax
  stem: What is the result of running this program?
  code: |
    print("Soup"  # no cream)
  optionFormat: code
  options:
    - Soup
    - SyntaxError
    - Soup no cream
    - 'Soup  # no cream'
  correctIndex: 1
  explanation: A comment runs to the very end of its line, so the closing parenthesis is part of the note and the call is never closed. To print `Soup`, put the parenthesis before the `#`.
  proof: { kind: output }

- id: daily-comment-cuts-sum
  lessonId: comments
  category: logic
  stem: Someone has been editing this bill. What is the result of running this program?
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

- id: daily-block-lines-must-align
  lessonId: syntax-and-indentation
  category: syntax
  stem: Line 2 starts with four spaces, and line 3 with two. What is the result of running this program?
  code: |
    if True:
        print("Lights on")
      print("Radio on")
  optionFormat: code
  options:
    - "Lights on\nRadio on"
    - Lights on
    - Radio on
    - IndentationError
  correctIndex: 3
  explanation: Line 3 lines up with neither the block nor the `if`, so Python refuses the program before any of it runs. Being indented a little is not enough to join the block and print both messages.
  proof: { kind: output }

- id: daily-two-separate-blocks
  lessonId: syntax-and-indentation
  category: output
  stem: What is the result of running this program?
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
