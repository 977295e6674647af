import * as fc from 'fast-check';

import type { Transaction } from '@/src/database/database';
import {
  listPracticeCards,
  recordMistakes,
  recordPracticeAnswer,
} from '@/src/database/repositories/practiceCards';
import { addLocalDays } from '@/src/time/localDate';
import { openTestDatabase } from '@/test/support/testDatabase';

type AnswerEvent = [kind: 'mistake' | 'correct' | 'incorrect', date: string];

const question = { id: 'question', lessonId: 'lesson', correctIndex: 0 };

function recordEvent(transaction: Transaction, [kind, date]: AnswerEvent) {
  const now = new Date(`${date}T12:00`);
  return kind === 'mistake'
    ? recordMistakes(transaction, [question.id], now)
    : recordPracticeAnswer(transaction, { question, chosenIndex: kind === 'correct' ? 0 : 1 }, now);
}

/** Returns the card's dueDate after each of `events`. */
async function listDueDates(events: AnswerEvent[]) {
  const database = await openTestDatabase();
  const dueDates: string[] = [];
  for (const event of events) {
    await database.write(recordEvent, event);
    dueDates.push(...(await database.read(listPracticeCards)).map((card) => card.dueDate));
  }
  await database.close();
  return dueDates;
}

const LEARNED_CARD_EVENTS: AnswerEvent[] = [
  ['mistake', '2027-01-01'],
  ['correct', '2027-01-02'],
  ['correct', '2027-01-04'],
  ['correct', '2027-01-10'],
];

describe('practice card repository', () => {
  it('makes a new mistake due at once', async () => {
    expect(await listDueDates([['mistake', '2027-01-01']])).toEqual(['2027-01-01']);
  });

  it('lengthens the interval with each correct answer', async () => {
    const dueDates = await listDueDates(LEARNED_CARD_EVENTS);

    expect(dueDates.slice(1)).toEqual(['2027-01-04', '2027-01-10', '2027-01-27']);
  });

  it('schedules a new card for tomorrow after an incorrect practice answer', async () => {
    const dueDates = await listDueDates([
      ['mistake', '2027-01-01'],
      ['incorrect', '2027-01-01'],
    ]);

    expect(dueDates.at(-1)).toBe('2027-01-02');
  });

  it('makes a learned card due at once when the mistake is repeated', async () => {
    const dueDates = await listDueDates([...LEARNED_CARD_EVENTS, ['mistake', '2027-01-12']]);

    expect(dueDates.at(-1)).toBe('2027-01-12');
  });

  it('schedules a practised card after its answer date, for dates in any order', async () => {
    const dates = fc
      .integer({ min: -2000, max: 2000 })
      .map((offset) => addLocalDays('2027-01-01', offset));
    const events = fc.array(fc.tuple(fc.constantFrom('correct', 'incorrect'), dates));
    await fc.assert(
      fc.asyncProperty(events, async (answerEvents) => {
        const dueDates = await listDueDates(answerEvents);
        return answerEvents.every(([, date], index) => (dueDates[index] ?? '') > date);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
