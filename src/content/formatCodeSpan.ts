/** A code span has no escapes, so its delimiter must be longer than any backtick run in `code`. */
export function formatCodeSpan(code: string): string {
  const runLengths = (code.match(/`+/g) ?? []).map((run) => run.length);
  if (runLengths.length === 0) return code && `\`${code}\``;
  const delimiter = '`'.repeat(Math.max(...runLengths) + 1);
  return `${delimiter} ${code} ${delimiter}`;
}
