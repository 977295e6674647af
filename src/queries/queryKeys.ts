/** The first element of every query key. A mutation invalidates whole resources. */
export const RESOURCES = [
  'settings',
  'lessonProgress',
  'lessonAnswers',
  'testAttempts',
  'levelEvidence',
  'daily',
  'programs',
  'programVersions',
  'programFiles',
  'tabProgram',
  'exerciseProgress',
  'practiceCards',
] as const;

export type Resource = (typeof RESOURCES)[number];

export type DatabaseQueryKey = readonly [Resource, ...unknown[]];
