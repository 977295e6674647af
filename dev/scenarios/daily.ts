import type { Question } from '@/src/content/types';
import type { Transaction } from '@/src/database/database';
import { recordDailyAnswer } from '@/src/database/repositories/dailyEntries';
import { dailyEntries } from '@/src/database/schema/dailyEntries';
import { getDailyQuestion, type DailyEntry } from '@/src/domain/daily';
import type { Services } from '@/src/services/services';
import { addLocalDays, toLocalDate } from '@/src/time/localDate';
import { parseISO } from 'date-fns/parseISO';

import type { Scenario } from './scenario';

const INCORRECT_ANSWER_INTERVAL = 5;

/**
 * Stores a streak of `dayCount` answers whose last one was `daysSinceLastAnswer` days ago.
 * The last answer and every fifth before it are wrong. No practice cards are created.
 */
export async function seedDailyHistory(
  transaction: Transaction,
  { catalog, clock }: Pick<Services, 'catalog' | 'clock'>,
  dayCount: number,
  daysSinceLastAnswer = 1,
): Promise<void> {
  const lastAnsweredDate = addLocalDays(toLocalDate(clock.getNow()), -daysSinceLastAnswer);
  const entries = Array.from({ length: dayCount }, (_, index): DailyEntry => {
    const date = addLocalDays(lastAnsweredDate, -index);
    const { id, correctIndex, options } = getDailyQuestion(catalog.dailyPool, date);
    const correct = index % INCORRECT_ANSWER_INTERVAL !== 0;
    const chosenIndex = correct ? correctIndex : (correctIndex + 1) % options.length;
    return { date, questionId: id, chosenIndex, correct, answeredAt: parseISO(date) };
  }).reverse();
  await transaction.insert(dailyEntries).values(entries);
}

/** A streak of 12, one missed day, then a streak of 4 that ends yesterday. */
export async function seedLearnerDailyHistory(
  transaction: Transaction,
  services: Services,
): Promise<void> {
  await seedDailyHistory(transaction, services, 12, 6);
  await seedDailyHistory(transaction, services, 4);
}

export const activeStreak: Scenario = { seedDatabase: seedLearnerDailyHistory };

export const brokenStreak: Scenario = {
  seedDatabase: (transaction, services) => seedDailyHistory(transaction, services, 5, 2),
};

export const dayBeforeMilestone: Scenario = {
  seedDatabase: (transaction, services) => seedDailyHistory(transaction, services, 6),
};

export const tenYearStreak: Scenario = {
  seedDatabase: (transaction, services) => seedDailyHistory(transaction, services, 3650),
};

export const removedDailyQuestion: Scenario = {
  async seedDatabase(transaction, { clock }) {
    const now = clock.getNow();
    const question = { id: 'removed-question', lessonId: 'first-program', correctIndex: 0 };
    await recordDailyAnswer(transaction, { date: toLocalDate(now), question, chosenIndex: 0 }, now);
  },
};

function countOptionLines({ options }: Question): number {
  return options.flatMap((option) => option.trim().split('\n')).length;
}

/** Every date has the daily question whose options have the most lines. */
export const tallDailyOptions: Scenario = {
  overrideServices({ catalog }) {
    const question = catalog.dailyPool.reduce((tallest, candidate) =>
      countOptionLines(candidate) > countOptionLines(tallest) ? candidate : tallest,
    );
    return { catalog: { ...catalog, dailyPool: [question] } };
  },
};
