/** The sections of Project Detail, in display order. */
export const PROJECT_SECTIONS = [
  'overview',
  'guidance',
  'starterCode',
  'solution',
  'explanation',
  'expectedOutput',
  'extensions',
] as const;

export type ProjectSection = (typeof PROJECT_SECTIONS)[number];
