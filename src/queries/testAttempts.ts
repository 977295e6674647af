import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Test } from '@/src/content/types';
import {
  deleteAttempt,
  getTestsOverview,
  openAttempt,
  saveAnswer,
  saveCurrentIndex,
  submitAttempt,
  type AttemptAnswer,
  type AttemptPosition,
} from '@/src/database/repositories/testAttempts';
import { getAttemptResult, listAttemptScores } from '@/src/database/repositories/testHistory';
import type { AttemptResult, AttemptScore, TestsOverview } from '@/src/domain/testAttempts';
import { getTestStatus, type TestStatus } from '@/src/domain/testStatus';
import { useCatalog } from '@/src/services/useCatalog';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import {
  useDatabaseQuery,
  usePagedQuery,
  useStartupQuery,
  type DatabaseQuery,
} from './databaseQuery';
import { ANSWER_RESOURCES } from './queryKeys';

export const testsOverviewQuery: DatabaseQuery<TestsOverview> = {
  key: ['testAttempts', 'overview'],
  read: getTestsOverview,
};

export function useTestStatus(test: Test): TestStatus {
  const overview = useStartupQuery(testsOverviewQuery);
  return getTestStatus(test, overview);
}

/** Returns the status of each test of the bundle, in order. */
export function useTestStatuses(): TestStatus[] {
  const overview = useStartupQuery(testsOverviewQuery);
  return useCatalog().tests.map((test) => getTestStatus(test, overview));
}

export function useAttemptResult(attemptId: string): UseQueryResult<AttemptResult> {
  return useDatabaseQuery({
    key: ['testAttempts', 'submitted', attemptId],
    read: (reader) => getAttemptResult(reader, attemptId),
  });
}

export interface AttemptHistory {
  /** The test that `attempts` belong to, or null for every test of the bundle. */
  testId: string | null;
  /** Newest first. */
  attempts: AttemptScore[];
}

export function useAttemptHistory(
  testId: string | null,
  limit: number,
): UseQueryResult<AttemptHistory> {
  const { tests } = useCatalog();
  const testIds = testId === null ? tests.map(({ id }) => id) : [testId];
  return usePagedQuery({
    key: ['testAttempts', 'history', testId, limit],
    read: async (reader) => ({ testId, attempts: await listAttemptScores(reader, testIds, limit) }),
  });
}

export function useOpenAttempt(): DatabaseMutation<Test> {
  return useDatabaseMutation(
    (transaction, test, now) => openAttempt(transaction, { test, newAttemptId: randomUUID() }, now),
    ['testAttempts'],
    { hasErrorToast: false },
  );
}

export function useSaveAnswer(): DatabaseMutation<AttemptAnswer> {
  return useDatabaseMutation(saveAnswer, ['testAttempts']);
}

export function useSaveCurrentIndex(): DatabaseMutation<AttemptPosition> {
  return useDatabaseMutation(saveCurrentIndex, ['testAttempts']);
}

export function useSubmitAttempt(): DatabaseMutation<string> {
  const { findQuestion } = useCatalog();
  return useDatabaseMutation(
    (transaction, attemptId, now) => submitAttempt(transaction, { attemptId, findQuestion }, now),
    ['testAttempts', 'levelEvidence', ...ANSWER_RESOURCES],
  );
}

export function useDeleteAttempt(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteAttempt, ['testAttempts', 'levelEvidence', 'answerEvents']);
}
