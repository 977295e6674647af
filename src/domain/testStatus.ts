import type { Catalog } from '@/src/content/catalog';
import type { Test } from '@/src/content/types';

import type { LearnerLevel } from './learnerLevel';
import {
  isPassingScore,
  type AttemptInProgress,
  type TestsOverview,
  type TestSummary,
} from './testAttempts';

export interface TestStatus {
  test: Test;
  summary?: TestSummary;
  attemptInProgress?: AttemptInProgress;
  isPassed: boolean;
}

export function getTestStatus(test: Test, overview: TestsOverview): TestStatus {
  const summary = overview.summaries.find(({ testId }) => testId === test.id);
  return {
    test,
    summary,
    attemptInProgress: overview.attemptsInProgress.find(({ testId }) => testId === test.id),
    isPassed: summary !== undefined && isPassingScore(summary.bestScore),
  };
}

/** Returns what opening the test does. */
export function getTestAction({
  summary,
  attemptInProgress,
}: TestStatus): 'start' | 'resume' | 'retake' {
  if (attemptInProgress) return 'resume';
  return summary ? 'retake' : 'start';
}

/** Returns the id of the last module of `test` that the learner does not know yet. */
export function findLastUnknownModuleId(test: Test, level: LearnerLevel): string | undefined {
  return test.moduleIds.filter((moduleId) => !level.knownModuleIds.has(moduleId)).at(-1);
}

export function isTestReady(test: Test, level: LearnerLevel): boolean {
  return findLastUnknownModuleId(test, level) === undefined;
}

/**
 * Returns the first test in progress, or else the furthest ready one after the last passed one, so
 * that a skipped test is not suggested for ever. `statuses` are in course order.
 */
export function findSuggestedTest(
  statuses: TestStatus[],
  level: LearnerLevel,
): TestStatus | undefined {
  const lastPassedIndex = statuses.map(({ isPassed }) => isPassed).lastIndexOf(true);
  const readyStatuses = statuses
    .slice(lastPassedIndex + 1)
    .filter(({ test }) => isTestReady(test, level));
  return statuses.find(({ attemptInProgress }) => attemptInProgress) ?? readyStatuses.at(-1);
}

/** Returns the first of `tests` that covers `moduleId` and is ready. */
export function findReadyTest(
  tests: Test[],
  moduleId: string,
  level: LearnerLevel,
): Test | undefined {
  return tests.find((test) => test.moduleIds.includes(moduleId) && isTestReady(test, level));
}

/** Returns the orders of the first and last modules of `test`, and the number of its modules. */
export function getModuleRange(
  catalog: Catalog,
  test: Test,
): Record<'first' | 'last' | 'count', number> {
  const orders = test.moduleIds.map((moduleId) => catalog.getModule(moduleId).order);
  return { first: Math.min(...orders), last: Math.max(...orders), count: orders.length };
}
