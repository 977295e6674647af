import { dailyStatusQuery } from './daily';
import type { DatabaseQuery } from './databaseQuery';
import { solvedExerciseIdsQuery, unsolvedWorkQuery } from './exerciseProgress';
import { levelEvidenceQuery } from './learnerLevel';
import { lessonProgressQuery } from './lessonProgress';
import { masteryAnswersQuery } from './mastery';
import { reviewStateQuery } from './practice';
import { startedProjectIdsQuery } from './projectPrograms';
import { settingsQuery } from './settings';
import { testsOverviewQuery } from './testAttempts';

/** Loaded before the splash screen is hidden. Each must stay fast after years of use. */
export const STARTUP_QUERIES: DatabaseQuery<unknown>[] = [
  settingsQuery,
  lessonProgressQuery,
  levelEvidenceQuery,
  solvedExerciseIdsQuery,
  unsolvedWorkQuery,
  dailyStatusQuery,
  reviewStateQuery,
  masteryAnswersQuery,
  testsOverviewQuery,
  startedProjectIdsQuery,
];
