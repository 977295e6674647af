sections:
  - id: print
    title: Print
    rows:
      - id: text
        code: print("Hello, world!")
        output: Hello, world!
        explanation: Shows text on the screen. The quotation marks aren't printed.
        lessonId: first-program
      - id: number
        code: print(42)
        output: '42'
        explanation: Prints a number. It needs no quotation marks.
        lessonId: printing-output
      - id: several-values
        code: print("Platform", 4)
        output: Platform 4
        explanation: Prints several values on one line, with a space between them.
        lessonId: printing-output
      - id: calculation
        code: print("Seats:", 3 * 60)
        output: 'Seats: 180'
        explanation: Python calculates first, then prints the answer.
        lessonId: printing-output
      - id: sep
        code: print(9, 45, sep=":")
        output: 9:45
        explanation: '`sep` is the separator: what goes between the values.'
        lessonId: printing-output
      - id: no-spaces
        code: print("£", 18, sep="")
        output: £18
        explanation: An empty separator prints the values without spaces.
        lessonId: printing-output
      - id: end
        code: |
          print("Next:", end=" ")
          print("York")
        output: 'Next: York'
        explanation: '`end` replaces the newline, so the next `print` stays on the same line.'
        lessonId: printing-output
      - id: blank-line
        code: |
          print("Menu")
          print()
          print("Soup")
        output: |
          Menu

          Soup
        explanation: With no arguments, `print()` makes a blank line.
        lessonId: printing-output
      - id: quotation-marks
        code: print('Say "hello"')
        output: Say "hello"
        explanation: To print double quotation marks, put single ones around the string.
        lessonId: syntax-and-indentation
    traps:
      - text: A calculation inside quotation marks is only text. `print("3 * 60")` shows `3 * 60`, not `180`.
        proof:
          code: print("3 * 60")
          output: 3 * 60
      - text: '`sep` and `end` go after the values. `print(sep=":", 9, 45)` is a `SyntaxError`.'
        proof:
          code: print(sep=":", 9, 45)
          error: 'SyntaxError: positional argument follows keyword argument'

  - id: comments
    title: Comments
    rows:
      - id: comment
        code: |
          # Two kilos, 45 minutes each
          print(2 * 45)
        output: '90'
        explanation: A comment starts with `#`. It's a note for people, and Python skips it.
        lessonId: comments
      - id: inline-comment
        code: 'print(180)  # 200 burns it'
        output: '180'
        explanation: A comment can follow a statement. It runs to the end of the line.
        lessonId: comments
      - id: comment-out
        code: |
          # print("Bread")
          # print("Butter")
          print("Soup")
        output: Soup
        explanation: Comment out a line to switch it off. For several lines, put `#` on each.
        lessonId: comments
    traps:
      - text: 'Inside a string, `#` is an ordinary character. `print("Table #4")` prints all of it.'
        proof:
          code: 'print("Table #4")'
          output: 'Table #4'

  - id: indentation
    title: Indentation
    rows:
      - id: block
        code: |
          if True:
              print("Shut the window")
              print("Find a coat")
        output: |
          Shut the window
          Find a coat
        explanation: A colon starts a block. Indent each of its lines by four spaces.
        lessonId: syntax-and-indentation
      - id: end-of-block
        code: |
          if False:
              print("Shut the window")
          print("Feed the cat")
        output: Feed the cat
        explanation: The block ends where the indentation ends, so the last line always runs.
        lessonId: syntax-and-indentation
      - id: unexpected-indent
        code: |
          print("Tea")
           print("Cake")
        error: 'IndentationError: unexpected indent'
        explanation: Even one extra space at the start of a line counts. Delete it.
        lessonId: syntax-and-indentation
      - id: missing-indent
        code: |
          if True:
          print("Tea")
        error: "IndentationError: expected an indented block after 'if' statement on line 1"
        explanation: A block can't be empty. Indent the line after the colon.
        lessonId: syntax-and-indentation
    traps:
      - text: The lines of one block must line up exactly. Four spaces on one line and two on the next is an `IndentationError`.
        proof:
          code: |
            if True:
                print("Tea")
              print("Cake")
          error: 'IndentationError: unindent does not match any outer indentation level'

  - id: error-messages
    title: Error messages
    rows:
      - id: capital-letter
        code: Print("Hello")
        error: "NameError: name 'Print' is not defined. Did you mean: 'print'?"
        explanation: 'Python is case-sensitive: capital letters matter. Write `print` with a small `p`.'
        lessonId: first-program
      - id: missing-quotation-marks
        code: print(Hello)
        error: "NameError: name 'Hello' is not defined"
        explanation: Without quotation marks, Python reads a word as a name. Write `"Hello"`.
        lessonId: reading-error-messages
      - id: unterminated-string
        code: print("Hello)
        error: 'SyntaxError: unterminated string literal (detected at line 1)'
        explanation: The string never ends. Add the closing quotation mark.
        lessonId: reading-error-messages
      - id: unclosed-parenthesis
        code: print("Hello"
        error: "SyntaxError: '(' was never closed"
        explanation: Every opening parenthesis needs a closing one.
        lessonId: reading-error-messages
      - id: missing-comma
        code: print("Platform" 4)
        error: 'SyntaxError: invalid syntax. Perhaps you forgot a comma?'
        explanation: A space doesn't separate arguments. Put a comma between them.
        lessonId: printing-output
      - id: missing-colon
        code: |
          if True
              print("Tea")
        error: "SyntaxError: expected ':'"
        explanation: The line that starts a block must end with a colon.
        lessonId: syntax-and-indentation
      - id: divide-by-zero
        code: |
          print("Each pays")
          print(30 / 0)
        output: Each pays
        error: 'ZeroDivisionError: division by zero'
        explanation: You can't divide by zero. The lines before the error have already run.
        lessonId: reading-error-messages
    traps:
      - text: Read a traceback from the bottom. The last line says what went wrong, and the lines above it say where.
      - text: A `SyntaxError` stops the program before it starts, so even the correct lines above it print nothing.
        proof:
          code: |
            print("Tea")
            print("Cake"
          error: "SyntaxError: '(' was never closed"
