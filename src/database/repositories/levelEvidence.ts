import { and, desc, gte, isNotNull, lte, sql } from 'drizzle-orm';

import { HIGH_SCORE, type LevelEvidence } from '@/src/domain/learnerLevel';

import type { Reader } from '../database';
import { placements } from '../schema/placements';
import { testAttempts } from '../schema/testAttempts';

/** Ignores a time after `now`, which would count as later than every lesson opened. */
export async function getLevelEvidence(reader: Reader, now: Date): Promise<LevelEvidence> {
  const [placement] = await reader
    .select({ level: placements.level, updatedAt: placements.updatedAt })
    .from(placements)
    .where(isNotNull(placements.level))
    .orderBy(desc(placements.id))
    .limit(1);
  const { testId, score, submittedAt } = testAttempts;
  const highScores = await reader
    .select({ testId, submittedAt: sql`max(${submittedAt})`.mapWith(submittedAt) })
    .from(testAttempts)
    .where(and(gte(score, HIGH_SCORE), lte(submittedAt, now)))
    .groupBy(testId);
  const placedAt = placement && placement.updatedAt <= now ? placement.updatedAt : null;
  return { placementLevel: placement?.level ?? null, placedAt, highScores };
}
