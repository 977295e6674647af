# These hints read the code, so they precede those that read only the message.

- id: name-with-space
  exceptionType: SyntaxError
  messagePattern: ^invalid syntax$
  linePattern: '^(?!(?:if|elif|else|for|while|def|class|return|global|nonlocal|del|assert) )([A-Za-z]\w*) (\w+)(?: \w+)* *=(?!=)'
  hintTemplate: A name cannot contain a space, so Python reads `$1` and `$2` as separate things. Join the words with underscores, as in `$1_$2`.
  lessonId: naming-and-reassigning
  sampleCode: |
    my name = "Ada"

- id: text-without-print
  exceptionType: SyntaxError
  linePattern: '^(?!(?:if|elif|else|for|while|def|class|try|except|finally|with|import|from|return|raise|assert|del|global|nonlocal|yield|await|async|match|case|lambda|not|break|continue|pass|print|input)\b)(?=.*[ !?''’])([A-Za-z][\w ,.!?''’]{0,59})$'
  hintTemplate: &text-without-print This line looks like plain text, which Python tries to read as code. To show it, write `print("$1")`. To keep it as a note, put `#` before it.
  lessonId: printing-output
  sampleCode: |
    Hello world

- id: text-without-print-as-name
  exceptionType: NameError
  messagePattern: is not defined\.?$
  linePattern: '^((?:[A-Z][a-z]*|hello|hi)(?:,? [A-Za-z]+)*)$'
  hintTemplate: *text-without-print
  lessonId: printing-output
  sampleCode: |
    Hello, world

- id: sentence-without-print
  exceptionType: SyntaxError
  linePattern: '^(?:[-*•]|\d+[.)]|[A-Z][\w''’"]*[,.!:]?)(?: [A-Za-z][\w''’"]*[,.!:]?){2}(?:[ :][^=]*)?$'
  hintTemplate: This line looks like a sentence, which Python tries to read as code. To show it, put it inside `print("...")`. To keep it as a note, put `#` before it.
  lessonId: printing-output
  sampleCode: |
    Here is a program that says hello:
    print("Hello")

- id: unquoted-argument
  exceptionType: SyntaxError
  messagePattern: ^invalid syntax
  linePattern: '\b(print|input)\(([A-Z][a-z]*,?(?: [A-Za-z]+,?)*[.!?:]* ?)\)+$'
  hintTemplate: Text needs quotation marks around it, or Python tries to read it as code. Write `$1("$2")`.
  lessonId: printing-output
  sampleCode: |
    print(Good morning everyone)

- id: unquoted-value
  exceptionType: SyntaxError
  messagePattern: ^invalid syntax$
  linePattern: '^(\w+) *= *([A-Z][a-z]*(?: [A-Za-z]+)+[.!?]*)$'
  hintTemplate: Text needs quotation marks around it, or Python tries to read it as code. Write `$1 = "$2"`.
  lessonId: creating-strings
  sampleCode: |
    city = New York
