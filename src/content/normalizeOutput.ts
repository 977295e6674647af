/** Removes the white space that a reader cannot see: at the end of each line and of the text. */
export function normalizeOutput(output: string): string {
  return output.replace(/[ \t]+$/gm, '').trimEnd();
}
