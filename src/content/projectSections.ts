/** The sections of Project Detail, in display order. */
export const PROJECT_SECTIONS = [
  'overview',
  'guidance',
  'starterCode',
  'solution',
  'explanation',
  'expectedOutput',
] as const;

export type ProjectSection = (typeof PROJECT_SECTIONS)[number];

/** Splits a project's `explanation` into its topics, each of which starts with bold text. */
export function splitExplanation(explanation: string): string[] {
  return explanation.split(/\n\n(?=\*\*)/);
}
