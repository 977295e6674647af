/** Splits a project's `explanation` into its topics, each of which starts with bold text. */
export function splitExplanation(explanation: string): string[] {
  return explanation.split(/\n\n(?=\*\*)/);
}
