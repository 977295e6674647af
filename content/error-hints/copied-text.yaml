# These hints read the code, so they precede those that read only the message.

- id: shell-command
  exceptionType: SyntaxError
  linePattern: '^(?:[$%!>] ?)?((?:sudo |python3? -m |py -m )?(?:pip3?|conda|uv|brew|apt|npm) [a-z-][^=(]*)$'
  hintTemplate: "`$1` is a command for a computer's terminal, not a line of Python, so remove it. This app cannot install packages, but it comes with Python's standard library, such as `math`, `random` and `json`."
  lessonId: packages-and-environments
  sampleCode: |
    pip install requests

- id: terminal-command
  exceptionType: SyntaxError
  linePattern: '^(?:[$%!>] ?)?((?:python[\d.]*|py|cd|ls|dir|mkdir|git|sudo|source) [\w./~"-][^=(]*)$'
  hintTemplate: &terminal-command "`$1` is a command for a computer's terminal, not a line of Python, so remove it. Here you write the program itself, and the app runs it for you."
  lessonId: packages-and-environments
  sampleCode: |
    python hello.py

- id: terminal-command-as-name
  exceptionType: NameError
  linePattern: '^((?:ls|cls|clear|pwd|pip3?)(?: -[\w -]+)?|(?:python3?|py) -[\w -]+)$'
  hintTemplate: *terminal-command
  lessonId: packages-and-environments
  sampleCode: |
    python --version

- id: copied-prompt
  exceptionType: SyntaxError
  linePattern: &prompt '^(>>>|(?:In ?|Out)?\[[\d *]+\]:)'
  hintTemplate: &copied-prompt '`$1` is a prompt. A Python shell or a notebook shows it beside what you type, but it is not part of the code. Remove the prompts, and the lines of output between them.'
  lessonId: syntax-and-indentation
  sampleCode: |
    >>> print("Hello")

- id: copied-notebook-prompt
  exceptionType: NameError
  linePattern: *prompt
  hintTemplate: *copied-prompt
  lessonId: syntax-and-indentation
  sampleCode: |
    In [1]: total = 5

- id: copied-backticks
  exceptionType: SyntaxError
  linePattern: '^`|```'
  hintTemplate: Chats and web pages put backticks around code to mark where it starts and ends. They are not part of the program, so keep only what is between them.
  lessonId: syntax-and-indentation
  sampleCode: |
    `print("Hello")`

- id: copied-button-label
  exceptionType: SyntaxError
  linePattern: '^(?:[Pp]ython ?)?(Copy [Cc]ode)'
  hintTemplate: &copied-label '`$1` looks like a label that was copied from above the code. It is not part of the program, so remove it.'
  lessonId: syntax-and-indentation
  sampleCode: |
    Copy code
    print("Hello")

- id: copied-language-label
  exceptionType: NameError
  linePattern: ^([Pp]ython3?|Copy|CopyEdit)$
  hintTemplate: *copied-label
  lessonId: syntax-and-indentation
  sampleCode: |
    python
    print("Hello")

- id: copied-line-number
  exceptionType: SyntaxError
  linePattern: '^(\d+)[.:)]?\s+(?:[a-z_][\w.]*(?:\(| *= )|(?:import|from|def|class|for|while) )'
  hintTemplate: The `$1` at the start of this line looks like a line number. Books and web pages show them beside the code, but they are not part of it, so remove them.
  lessonId: syntax-and-indentation
  sampleCode: |
    1 print("Hello")
