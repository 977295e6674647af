# These hints read the code, so they precede those that read only the message.

- id: else-if
  exceptionType: SyntaxError
  linePattern: ^([Ee]lse ?[Ii]f)\b
  hintTemplate: Python spells `$1` as one short word, `elif`. Write that in its place, followed by the condition and a colon.
  lessonId: elif-and-nesting
  sampleCode: |
    if 1 > 2:
        print("More")
    else if 1 < 2:
        print("Less")

- id: misspelt-keyword
  exceptionType: SyntaxError
  messagePattern: ^(?:invalid syntax|expected 'except'|illegal target for annotation)
  matchesKeywordTypo: true
  hintTemplate: &misspelt-keyword Python does not know `$1`, which looks like the keyword `$2`. Keywords must be spelt exactly, and capital letters matter.
  lessonId: syntax-and-indentation
  sampleCode: |
    whille True:
        print("Again")

- id: misspelt-keyword-as-name
  exceptionType: NameError
  matchesKeywordTypo: true
  hintTemplate: *misspelt-keyword
  lessonId: syntax-and-indentation
  sampleCode: |
    while True:
        brake

- id: keyword-as-name
  exceptionType: SyntaxError
  linePattern: ^(and|as|break|class|continue|def|del|for|from|global|if|import|in|is|lambda|not|or|pass|raise|return|try|while|with|yield) *=(?!=)
  hintTemplate: '`$1` is a keyword, which has a meaning of its own in Python, so it cannot be a name. Choose another name, such as `my_$1`.'
  lessonId: naming-and-reassigning
  sampleCode: |
    class = "7B"

- id: branch-without-if
  exceptionType: SyntaxError
  messagePattern: ^invalid syntax$
  linePattern: '^(else(?= *:$)|elif(?= [\w."]+(?: *(?:[=!<>]=|[<>%]) *[\w."]+)*:$))'
  hintTemplate: This `$1` has no `if` to belong to. Line it up exactly with its `if`, and indent every line between the two. An `if` can have only one `else`, which comes last.
  lessonId: if-and-else
  sampleCode: |
    if 1 > 2:
        print("More")
        else:
            print("Less")
