/** `lineNumber` is 1-based. */
export function replaceLine(code: string, lineNumber: number, replacement: string): string {
  return code
    .split('\n')
    .map((line, index) => (index === lineNumber - 1 ? replacement : line))
    .join('\n');
}
