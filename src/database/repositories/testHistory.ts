import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { AttemptScore, SubmittedAttempt } from '@/src/domain/testAttempts';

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

function matchTestIds(testIds: string[]): SQL {
  if (testIds.length === 1) return inArray(testAttempts.testId, testIds);
  // The unary plus disqualifies the indexes on test_id, with which SQLite would sort every match.
  return inArray(sql`+${testAttempts.testId}`, testIds);
}

/** Returns the `limit` most recently submitted attempts of `testIds`, newest first. */
export async function listAttemptScores(
  reader: Reader,
  testIds: string[],
  limit: number,
): Promise<AttemptScore[]> {
  return reader
    .select(SCORE_COLUMNS)
    .from(testAttempts)
    .where(and(IS_SUBMITTED, matchTestIds(testIds)))
    .orderBy(desc(testAttempts.submittedAt), desc(sql`rowid`))
    .limit(limit);
}

export async function getSubmittedAttempt(
  reader: Reader,
  attemptId: string,
): Promise<SubmittedAttempt> {
  const { questionIds, answers } = testAttempts;
  const [attempt] = await reader
    .select({ ...SCORE_COLUMNS, questionIds, answers })
    .from(testAttempts)
    .where(and(eq(testAttempts.id, attemptId), IS_SUBMITTED));
  if (!attempt) throw new Error(`No submitted attempt has the id "${attemptId}"`);
  return attempt;
}
