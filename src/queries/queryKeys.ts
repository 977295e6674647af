/** The first element of every query key. A mutation invalidates whole resources. */
export type Resource =
  | 'settings'
  | 'lessonProgress'
  | 'testAttempts'
  | 'daily'
  | 'drafts'
  | 'exerciseProgress'
  | 'practiceCards';

export type DatabaseQueryKey = readonly [Resource, ...unknown[]];
