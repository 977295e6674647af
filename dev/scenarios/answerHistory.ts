import type { Transaction } from '@/src/database/database';
import { insertAnswerEvents } from '@/src/database/repositories/answerEvents';
import { createAnswerEvent } from '@/src/domain/answerEvents';
import type { Services } from '@/src/services/services';
import { toLocalDate } from '@/src/time/localDate';
import { subDays } from 'date-fns/subDays';
import { sql } from 'drizzle-orm';

import { seedLessonProgress } from './learn';
import { learner } from './learner';
import { seedMistakes } from './practice';
import type { Scenario } from './scenario';

const STUDIED_LESSON_COUNT = 33;
const WEAK_LESSON_IDS = ['slicing', 'while-loops', 'nested-loops', 'loop-patterns'];
const ANSWERS_PER_DAY = 28;

/** `learner`, who has also practised one lesson about every third day. */
export const practisedLearner: Scenario = {
  async seedDatabase(transaction, services) {
    const { catalog, clock } = services;
    const items = [...catalog.tasks, ...catalog.questions.filter(({ pool }) => pool === 'check')];
    const events = catalog.lessons.slice(0, STUDIED_LESSON_COUNT).flatMap((lesson, lessonIndex) =>
      items
        .filter(({ lessonId }) => lessonId === lesson.id)
        .map(({ id: itemId, lessonId }, itemIndex) => {
          const isCorrect = !WEAK_LESSON_IDS.includes(lessonId) || itemIndex % 3 === 0;
          const isOnSecondDate = lessonIndex % 2 === 1 && itemIndex % 2 === 1;
          const dayCount = 3 * (STUDIED_LESSON_COUNT - lessonIndex) - (isOnSecondDate ? 1 : 0);
          return createAnswerEvent(
            { source: 'practice', itemId, lessonId, response: 0, isCorrect },
            subDays(clock.getNow(), dayCount),
          );
        }),
    );
    await insertAnswerEvents(transaction, events);
    await learner.seedDatabase?.(transaction, services);
  },
};

/** Cycles through every item until yesterday, missing one in seven. Each missed item gets a card. */
async function seedAnswerHistory(
  transaction: Transaction,
  { catalog, clock }: Services,
  eventCount: number,
): Promise<void> {
  const items = [...catalog.questions, ...catalog.tasks].map(({ id, lessonId }) => [id, lessonId]);
  const today = toLocalDate(clock.getNow());
  // With the default 2 MB cache, the preview takes minutes to seed. The app opens a new connection.
  await transaction.run(sql`PRAGMA cache_size = -65536`);
  await transaction.run(sql`
    WITH RECURSIVE
      cycles(first_index) AS (
        SELECT 0 UNION ALL
        SELECT first_index + ${items.length} FROM cycles WHERE first_index < ${eventCount}
      ),
      events(event_index, item, local_date) AS (
        SELECT first_index + key, value, date(
          julianday(${today}) - (${eventCount} - first_index - key) * 1.0 / ${ANSWERS_PER_DAY}
        )
        FROM cycles CROSS JOIN json_each(${JSON.stringify(items)})
      )
    INSERT INTO answer_events (item_id, lesson_id, source, response, is_correct, answered_at, local_date)
    SELECT item ->> 0, item ->> 1, 'practice', '0', event_index % 7 != 0, unixepoch(local_date) * 1000, local_date
    FROM events WHERE event_index < ${eventCount}
  `);
  await transaction.run(sql`
    INSERT INTO practice_cards (id, stability, difficulty, reviewed_date, due_date)
    SELECT item_id, 60, 5, max(local_date), date(max(local_date), '+60 days')
    FROM answer_events GROUP BY item_id HAVING min(is_correct) = 0
  `);
}

/** The course is complete, and five quick checks are due. */
function createAnswerHistoryScenario(eventCount: number): Scenario {
  return {
    async seedDatabase(transaction, services) {
      await seedAnswerHistory(transaction, services, eventCount);
      await seedMistakes(transaction, services, 5);
      await seedLessonProgress(transaction, services, services.catalog.lessons.length);
    },
  };
}

export const tenThousandAnswers = createAnswerHistoryScenario(10_000);
export const hundredThousandAnswers = createAnswerHistoryScenario(100_000);
