export const grading = {
  nameKinds: { def: 'function', class: 'class', variable: 'variable' },
  missingName:
    "This check needs a {{kind}} called `{{name}}`, and your program doesn't create one. Check its spelling and its indentation.",
  misnamed:
    'This check needs a {{kind}} called `{{name}}`, but you wrote `{{similarName}}`. The name has to match exactly.',
  missingVariable:
    'This check runs your program with another value for `{{name}}`. It needs a line that starts with `{{name}} =`, with no indentation.',
  overwrittenVariable:
    'This check starts `{{name}}` with another value, but line {{lineNumber}} replaces it before your program has used it.',
  typeMismatch:
    'This check expects a value of type `{{expectedType}}`, but yours has type `{{actualType}}`.',
  unreadInput:
    "Your program finished without asking for the last answer in this check's input. Each `input` reads one line.",
  extraOutput:
    'Everything we expect is there, but your program prints more as well. All that you print counts, even a value that you only wanted to look at.',
  printedPrompt:
    "Everything we expect is there, but your program prints more as well. All that you show with `print` counts, so put any question inside `input`'s parentheses instead.",
  exited:
    "Your code ends the whole program, so this check couldn't finish. To leave just a function, use `return` in place of `exit`.",
  printedValue:
    'Your function prints something, but gives back `None`. The check needs the answer itself, so hand it back with `return`.',
  returnedOutput:
    'Your function returns its answer, but prints nothing. This task asks you to show it with `print`.',
  returnedNone:
    'Your function gave back `None`. That happens when it ends without reaching a `return` that has a value.',
  unfinishedCall:
    "{{call}} on line {{lineNumber}} never finished, so the check couldn't start. Look for something that repeats for ever, or remove that line.",
  skippedCalls_one: 'This check left out your own try, {{call}} on line {{lineNumber}}.',
  skippedCalls_other:
    'This check left out your own tries, starting with {{call}} on line {{lineNumber}}.',
} as const;
