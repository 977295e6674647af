import { and, desc, eq, inArray, isNotNull, max, ne, sql } from 'drizzle-orm';

import { isBestScore, type AttemptResult, type AttemptScore } from '@/src/domain/testAttempts';

import type { Reader } from '../database';
import { testAttempts } from '../schema/testAttempts';

const IS_SUBMITTED = isNotNull(testAttempts.submittedAt);

/** The table's constraints make submittedAt and score non-null in a submitted row. */
const SCORE_COLUMNS = {
  id: testAttempts.id,
  testId: testAttempts.testId,
  submittedAt: sql`${testAttempts.submittedAt}`.mapWith(testAttempts.submittedAt),
  score: sql<number>`${testAttempts.score}`,
};

/** Returns the `limit` most recently submitted attempts of `testIds`, newest first. */
export async function listAttemptScores(
  reader: Reader,
  testIds: string[],
  limit: number,
): Promise<AttemptScore[]> {
  return reader
    .select(SCORE_COLUMNS)
    .from(testAttempts)
    .where(and(IS_SUBMITTED, inArray(testAttempts.testId, testIds)))
    .orderBy(desc(testAttempts.submittedAt))
    .limit(limit);
}

export async function getAttemptResult(reader: Reader, attemptId: string): Promise<AttemptResult> {
  const { questionIds, answers, hasShuffledOptions } = testAttempts;
  const [attempt] = await reader
    .select({ ...SCORE_COLUMNS, questionIds, answers, hasShuffledOptions })
    .from(testAttempts)
    .where(and(eq(testAttempts.id, attemptId), IS_SUBMITTED));
  if (!attempt) throw new Error(`attemptId "${attemptId}" matches no submitted attempt`);

  const [others] = await reader
    .select({ bestScore: max(testAttempts.score) })
    .from(testAttempts)
    .where(
      and(eq(testAttempts.testId, attempt.testId), ne(testAttempts.id, attemptId), IS_SUBMITTED),
    );
  return { attempt, isBestScore: isBestScore(attempt.score, others?.bestScore ?? null) };
}
