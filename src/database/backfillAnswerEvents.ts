import type { Catalog } from '@/src/content/catalog';
import {
  createExerciseEvent,
  createQuestionEvent,
  type AnswerEvent,
} from '@/src/domain/answerEvents';
import { gradeAnswers } from '@/src/domain/testAttempts';

import type { Reader, Transaction } from './database';
import { insertAnswerEvents } from './repositories/answerEvents';
import { dailyEntries } from './schema/dailyEntries';
import { exerciseProgress } from './schema/exerciseProgress';
import { testAttempts } from './schema/testAttempts';

async function listTestEvents(reader: Reader, catalog: Catalog): Promise<AnswerEvent[]> {
  const attempts = await reader.select().from(testAttempts);
  return attempts.flatMap(({ id: attemptId, submittedAt, ...attempt }) => {
    if (!submittedAt) return [];
    return gradeAnswers(attempt, catalog.findQuestion).map((answer) => ({
      ...createQuestionEvent('test', answer, submittedAt),
      attemptId,
    }));
  });
}

async function listDailyEvents(reader: Reader, catalog: Catalog): Promise<AnswerEvent[]> {
  const entries = await reader.select().from(dailyEntries);
  return entries.flatMap(({ date, questionId, chosenIndex, correct, answeredAt }) => {
    const question = catalog.findQuestion(questionId);
    if (!question) return [];
    const event = createQuestionEvent('daily', { question, chosenIndex }, answeredAt);
    return { ...event, isCorrect: correct, localDate: date };
  });
}

async function listExerciseEvents(reader: Reader, catalog: Catalog): Promise<AnswerEvent[]> {
  const rows = await reader.select().from(exerciseProgress);
  return rows.flatMap(({ exerciseId, solvedAt }) => {
    const exercise = catalog.findExercise(exerciseId);
    if (!exercise || !solvedAt) return [];
    // The stored code may have been edited since solvedAt, so the submitted code is unknown.
    return createExerciseEvent({ exercise, code: null, isCorrect: true }, solvedAt);
  });
}

/**
 * Fills answer_events from the submitted tests, daily answers and solved exercises.
 * An item that `catalog` lacks has no known lesson, and gets no event.
 */
export async function backfillAnswerEvents(
  transaction: Transaction,
  catalog: Catalog,
): Promise<void> {
  const events = [
    ...(await listTestEvents(transaction, catalog)),
    ...(await listDailyEvents(transaction, catalog)),
    ...(await listExerciseEvents(transaction, catalog)),
  ];
  events.sort((first, second) => first.answeredAt.getTime() - second.answeredAt.getTime());
  await insertAnswerEvents(transaction, events);
}
