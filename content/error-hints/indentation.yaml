- id: missing-function-body
  exceptionType: IndentationError
  messagePattern: ^expected an indented block after (function|class) definition on line (\d+)
  hintTemplate: The $1 that starts on line $2 has no body. Indent the lines that belong to it four spaces further than line $2. A comment does not count, so write `pass` if you have nothing to put there yet.
  lessonId: defining-functions
  sampleCode: |
    def greet():
    print("Hello")

- id: missing-block
  exceptionType: IndentationError
  messagePattern: ^expected an indented block after '([^']+)' statement on line (\d+)
  hintTemplate: The `$1` on line $2 needs at least one indented line of code under it, and a comment does not count. Indent the lines that belong to it four spaces further than the `$1`.
  lessonId: syntax-and-indentation
  sampleCode: |
    if 5 > 2:
    print("Bigger")

- id: unexpected-indent
  exceptionType: IndentationError
  messagePattern: ^unexpected indent
  hintTemplate: This line starts further to the right than Python expected. Indentation can grow only after a line that opens a block with a colon. Remove the extra spaces so that it lines up with the other lines of its block.
  lessonId: syntax-and-indentation
  sampleCode: |
    print("One")
      print("Two")

- id: inconsistent-dedent
  exceptionType: IndentationError
  messagePattern: ^unindent does not match
  hintTemplate: This line moves back to the left, but does not line up with any block that is still open. Compare its spaces with those of the lines above, and use four for each level.
  lessonId: syntax-and-indentation
  sampleCode: |
    if 5 > 2:
        print("Bigger")
      print("Done")

- id: indentation-error
  exceptionType: IndentationError
  hintTemplate: The indentation here does not fit the lines around it. Line up the lines of each block, with four spaces for each level, and check that the block above is complete.
  lessonId: syntax-and-indentation
  sampleCode: |
    class Ticket:
        @property
    print("Done")

- id: mixed-tabs-and-spaces
  exceptionType: TabError
  messagePattern: ^inconsistent use of tabs
  hintTemplate: Some lines are indented with tabs and others with spaces, which look alike but are different characters. Delete the indentation of this block and type it again, with four spaces for each level.
  lessonId: syntax-and-indentation
  sampleCode: |
    if 5 > 2:
        print("One")
    	print("Two")
