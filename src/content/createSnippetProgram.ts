import type { Snippet } from './cheatSheetTypes';

/**
 * Returns a complete program that prints the result of a snippet: its output, its value, then
 * "NAME is VALUE" for each variable. `wrapExpression` is applied to each expression that it prints.
 */
export function createSnippetProgram(
  { code, value, variables = {} }: Snippet,
  setupCode: string | undefined,
  wrapExpression: (expression: string) => string = (expression) => expression,
): string {
  const statements = [
    value === undefined ? code : code.replace(/.+$/, (line) => `print(${wrapExpression(line)})`),
    ...Object.keys(variables).map((name) => `print("${name} is", ${wrapExpression(name)})`),
  ].join('\n');
  if (setupCode === undefined) return statements;
  return [setupCode, statements].join(setupCode.includes('\n') ? '\n\n' : '\n');
}
