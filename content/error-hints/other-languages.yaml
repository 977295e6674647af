# These hints read the code, so they precede those that read only the message.

- id: foreign-comment
  exceptionType: SyntaxError
  linePattern: ^(//|/\*|<!--)
  hintTemplate: A comment in Python starts with `#`, not `$1`, and runs to the end of its line. Put `#` before each line of the comment.
  lessonId: syntax-and-indentation
  sampleCode: |
    // Say hello
    print("Hello")

- id: foreign-function-keyword
  exceptionType: SyntaxError
  linePattern: ^(function|func|fun|fn|void|define) (\w+) ?\(
  hintTemplate: A function in Python starts with `def`, not `$1`. Write `def $2(...):`, and indent its lines underneath.
  lessonId: defining-functions
  sampleCode: |
    function greet():
        print("Hello")

- id: foreign-declaration
  exceptionType: SyntaxError
  linePattern: ^(var|let|const|int|float|double|bool|boolean|char|str|[Ss]tring) (\w+) *=
  hintTemplate: Python needs no word such as `$1` before a new variable. Giving the name a value creates it, so start the line with `$2 =`.
  lessonId: variables
  sampleCode: |
    let score = 0

- id: increment-operator
  exceptionType: SyntaxError
  linePattern: ^([\w.]+) ?([+-])\2;?$
  hintTemplate: Python has no `$2$2`. To change `$1` by one, write `$1 $2= 1`.
  lessonId: naming-and-reassigning
  sampleCode: |
    score = 0
    score++

- id: foreign-logical-operator
  exceptionType: SyntaxError
  messagePattern: ^invalid syntax
  linePattern: (&&|\|\|)|[ (](!)[\w(]
  hintTemplate: 'Python has no `$1$2`. It uses words: `and` for `&&`, `or` for `||`, and `not` for `!`.'
  lessonId: and-or-not
  sampleCode: |
    print(1 < 2 && 2 < 3)

- id: foreign-comparison-operator
  exceptionType: SyntaxError
  linePattern: '[\w")\]] *(===|!==|=>|=<|=!|<>|[<>=!] =) *[\w"(\[-]'
  hintTemplate: Python has no `$1`. Its comparisons are `==`, `!=`, `<`, `>`, `<=` and `>=`, each written in that order and with no space inside.
  lessonId: comparisons-and-booleans
  sampleCode: |
    if 20 => 18:
        print("Adult")

- id: curly-bracket-block
  exceptionType: SyntaxError
  linePattern: ^(?:\} *)?(if|elif|else|for|while|def|class)\b[^{]*\{$
  hintTemplate: Python does not put braces around a block. End the `$1` line with a colon, indent the lines that belong to it, and remove the `{` and `}`.
  lessonId: syntax-and-indentation
  sampleCode: |
    if (2 > 1) {
        print("More")
    }

- id: foreign-print
  exceptionType: SyntaxError
  linePattern: ^(Print|PRINT|echo|puts|println|printf|cout) [\w"<]
  hintTemplate: To show something, Python uses `print`, not `$1`. Write it in small letters and with parentheses, as in `print("Hello")`.
  lessonId: printing-output
  sampleCode: |
    echo "Hello"

- id: foreign-block-word
  exceptionType: SyntaxError
  linePattern: '^(if|elif|while|for)\b.* (then|do):?$'
  hintTemplate: Python has no `$2`. Remove it, and end the `$1` line with a colon.
  lessonId: syntax-and-indentation
  sampleCode: |
    if 2 > 1 then:
        print("More")

- id: foreign-loop-word
  exceptionType: SyntaxError
  linePattern: '^for (\w+) (of|on|from|=) '
  hintTemplate: A `for` loop needs `in`, not `$2`, after its variable. To count, write something like `for $1 in range(5):`.
  lessonId: for-and-range
  sampleCode: |
    for pet of ["cat", "dog"]:
        print(pet)
