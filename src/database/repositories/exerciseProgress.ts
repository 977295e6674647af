import { desc, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';

import type { ExerciseWork, SavedExerciseState } from '@/src/domain/exercises';
import { getExerciseKey, type WithVersions } from '@/src/editor/versions';

import type { Reader, Transaction } from '../database';
import { addVersion } from './programVersions';
import { exerciseProgress } from '../schema/exerciseProgress';

const { exerciseId, mode, code, orderedLines, revealedHintCount, solvedAt } = exerciseProgress;
const WORK_COLUMNS = { exerciseId, mode, code, orderedLines, revealedHintCount };

export async function listSolvedExerciseIds(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ exerciseId })
    .from(exerciseProgress)
    .where(isNotNull(solvedAt));
  return rows.map((row) => row.exerciseId);
}

/** The most recently started first. */
export function listUnsolvedWork(reader: Reader): Promise<ExerciseWork[]> {
  return reader
    .select(WORK_COLUMNS)
    .from(exerciseProgress)
    .where(isNull(solvedAt))
    .orderBy(desc(exerciseProgress.startedAt), exerciseId);
}

/** A challenge has only one mode, so `challengeIds` neither set nor receive lastMode. */
export async function getSavedExerciseState(
  reader: Reader,
  id: string,
  challengeIds: string[] = [],
): Promise<SavedExerciseState> {
  const [work] = await reader.select(WORK_COLUMNS).from(exerciseProgress).where(eq(exerciseId, id));
  if (challengeIds.includes(id)) return { work, lastMode: undefined };
  const [lastStarted] = await reader
    .select({ mode })
    .from(exerciseProgress)
    .where(notInArray(exerciseId, challengeIds))
    .orderBy(desc(exerciseProgress.startedAt), exerciseId)
    .limit(1);
  return { work, lastMode: lastStarted?.mode };
}

/** Leaves solvedAt alone, so a solved exercise stays solved through later edits. */
export async function saveExerciseWork(
  transaction: Transaction,
  { versions = [], ...work }: WithVersions<ExerciseWork>,
  now: Date,
): Promise<void> {
  await transaction
    .insert(exerciseProgress)
    .values({ ...work, startedAt: now })
    .onConflictDoUpdate({ target: exerciseId, set: work });
  const documentKey = getExerciseKey(work.exerciseId);
  for (const version of versions) await addVersion(transaction, documentKey, version, now);
}

export async function markExerciseSolved(
  transaction: Transaction,
  work: ExerciseWork,
  now: Date,
): Promise<void> {
  // An existing row can be newer than `work`, because editing continues during grading.
  await transaction
    .insert(exerciseProgress)
    .values({ ...work, startedAt: now, solvedAt: now })
    .onConflictDoUpdate({ target: exerciseId, set: { solvedAt: now }, setWhere: isNull(solvedAt) });
}
