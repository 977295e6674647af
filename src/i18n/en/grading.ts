export const grading = {
  nameKinds: { def: 'function', class: 'class', variable: 'variable' },
  missingName:
    "This check needs a {{kind}} called `{{name}}`, and your program doesn't create one. Check its spelling and its indentation.",
  misnamed:
    'This check needs a {{kind}} called `{{name}}`, but you wrote `{{similarName}}`. The name has to match exactly.',
  missingVariable:
    'This check runs your program with another value for `{{name}}`. It needs a line that starts with `{{name}} =`, with no indentation.',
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
