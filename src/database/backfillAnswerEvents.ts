import { sql } from 'drizzle-orm';

import type { Catalog } from '@/src/content/catalog';

import type { Transaction } from './database';

/**
 * Fills answer_events from the submitted tests, daily answers and solved exercises.
 * An item that `catalog` lacks has no known lesson, and gets no event.
 * Ten years of use give over 40,000 events, so SQLite creates them without JavaScript.
 */
export async function backfillAnswerEvents(
  transaction: Transaction,
  catalog: Catalog,
): Promise<void> {
  const questions = catalog.questions.map(({ id, lessonId, correctIndex }) => [
    id,
    lessonId,
    correctIndex,
  ]);
  const exercises = catalog.exercises.map(({ id, lessonId }) => [id, lessonId]);
  // The response of an exercise is NULL, because its code may have been edited since solved_at.
  await transaction.run(sql`
    INSERT INTO answer_events
      (item_id, lesson_id, source, response, is_correct, answered_at, local_date, attempt_id)
    WITH
      questions(item_id, lesson_id, correct_index) AS MATERIALIZED (
        SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(${JSON.stringify(questions)})
      ),
      exercises(item_id, lesson_id) AS MATERIALIZED (
        SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(exercises)})
      ),
      attempts AS MATERIALIZED (
        SELECT id AS attempt_id, question_ids, answers, submitted_at AS answered_at,
          date(submitted_at / 1000, 'unixepoch', 'localtime') AS local_date
        FROM test_attempts WHERE status = 'submitted'
      ),
      events AS (
        SELECT item_id, lesson_id, 'test' AS source, answers ->> key AS response,
          answers ->> key = correct_index AS is_correct, answered_at, local_date, attempt_id,
          key AS question_index
        FROM attempts CROSS JOIN json_each(question_ids) CROSS JOIN questions ON item_id = value
        UNION ALL
        SELECT item_id, lesson_id, 'daily', chosen_index, correct, answered_at, date, NULL, 0
        FROM daily_entries JOIN questions ON item_id = question_id
        UNION ALL
        SELECT item_id, lesson_id, 'exercise', NULL, TRUE, solved_at,
          date(solved_at / 1000, 'unixepoch', 'localtime'), NULL, 0
        FROM exercise_progress JOIN exercises ON item_id = exercise_id
        WHERE solved_at IS NOT NULL
      )
    SELECT item_id, lesson_id, source, response, is_correct, answered_at, local_date, attempt_id
    FROM events ORDER BY answered_at, attempt_id NULLS LAST, question_index
  `);
}
