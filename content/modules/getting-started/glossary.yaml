- id: program
  term: Program
  definition: A list of instructions for a computer. The text of those instructions is the program's source code.
  lessonId: first-program
  aliases: [source code, code, script]
- id: python
  term: Python
  definition: A programming language that is designed to be easy to read. People use it for websites, games, science and everyday chores.
  lessonId: first-program
  aliases: [programming language, coding]
  code: |
    print("Hello, world!")
  expectedOutput: |
    Hello, world!
- id: interpreter
  term: Interpreter
  definition: The program that reads your Python code and does what it says, one statement after another.
  lessonId: first-program
  aliases: [run, execute, runtime, compiler]
- id: statement
  term: Statement
  definition: One complete instruction, usually on a line of its own. Statements run from top to bottom.
  lessonId: first-program
  aliases: [instruction, command, line of code]
- id: print
  term: print()
  definition: The function that shows values as output. It puts `sep` between them and `end` after the last; these are normally a space and a newline.
  lessonId: printing-output
  aliases: [output, sep, end, console.log, echo, println, printf, stdout]
  code: |
    print("Kick-off", end=" ")
    print(19, 45, sep=":")
  expectedOutput: |
    Kick-off 19:45
- id: call
  term: Call
  definition: To make a function do its job, by writing its name followed by parentheses.
  lessonId: printing-output
  aliases: ['()', function call, invoke]
- id: argument
  term: Argument
  definition: A value that you give to a function, between the parentheses of a call. Commas separate one argument from the next.
  lessonId: printing-output
  aliases: [arg, comma]
  code: |
    print("Gate", 12)
  expectedOutput: |
    Gate 12
- id: comment
  term: Comment
  definition: A note for people that Python skips. It runs from a `#` outside a string to the end of the line.
  lessonId: comments
  aliases: ['#', hash, comment out, '/* */', remark]
  code: |
    # print("Coffee")
    print("Tea")  # no sugar
  expectedOutput: |
    Tea
- id: syntax
  term: Syntax
  definition: The rules for how code must be written. A program that breaks them gives a `SyntaxError`, and none of it runs.
  lessonId: syntax-and-indentation
  aliases: [grammar, SyntaxError, invalid syntax, parse error]
- id: indentation
  term: Indentation
  definition: The spaces at the start of a line, which tell Python which block the line belongs to. The standard step is four spaces.
  lessonId: syntax-and-indentation
  aliases: [indent, whitespace, tab, IndentationError]
- id: block
  term: Block
  definition: A group of statements indented under a line that ends with a colon. It ends at the first statement that moves back to the left.
  lessonId: syntax-and-indentation
  aliases: [':', colon, suite, body, curly braces]
  code: |
    if False:
        print("Inside the block")
    print("After the block")
  expectedOutput: |
    After the block
- id: traceback
  term: Traceback
  definition: The report that Python gives when an error stops a program. Its last line says what went wrong, and the lines above say where.
  lessonId: reading-error-messages
  aliases: [error message, stack trace, backtrace, crash]
- id: string
  term: String
  definition: A piece of text, written between double or single quotation marks. Its type is `str`. The empty string, `""`, has no characters.
  lessonId: first-program
  aliases: [str, text, quotes, quotation marks, string literal, empty string]
  code: |
    print("Mind the step")
  expectedOutput: |
    Mind the step
- id: function
  term: Function
  definition: A job with a name, such as `print`. It does that job each time that you call it.
  lessonId: printing-output
  aliases: [procedure, subroutine]
- id: character
  term: Character
  definition: One letter, digit, space or symbol in a piece of text. The newline, which starts a new line, is a character too.
  lessonId: printing-output
  aliases: [char, letter]
- id: bug
  term: Bug
  definition: A mistake in a program, which makes it stop with an error or do the wrong thing.
  lessonId: first-program
  aliases: [mistake, fault, defect]
- id: name-error
  term: NameError
  definition: The error caused by a name that Python does not know. The name may be misspelt or not yet assigned, or it may be text that needs quotation marks.
  lessonId: reading-error-messages
  aliases: [not defined, undefined variable, ReferenceError]
- id: keyword-argument
  term: Keyword argument
  definition: An argument with a name and `=` in front, such as `sep=":"`. The name tells the function what the value is for.
  lessonId: printing-output
  aliases: [named argument, named parameter]
  code: |
    print(7, 15, sep=":")
  expectedOutput: |
    7:15
