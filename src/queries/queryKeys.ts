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
  'answerEvents',
] as const;

export type Resource = (typeof RESOURCES)[number];

/** What a mutation that calls `recordAnswers` must invalidate. */
export const ANSWER_RESOURCES: Resource[] = ['answerEvents', 'practiceCards'];

export type DatabaseQueryKey = readonly [Resource, ...unknown[]];
