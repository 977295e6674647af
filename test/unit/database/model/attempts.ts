import * as fc from 'fast-check';

import {
  deleteAttempt,
  getTestsOverview,
  openAttempt,
  saveAnswer,
  saveCurrentIndex,
  submitAttempt,
} from '@/src/database/repositories/testAttempts';
import { getSubmittedAttempt, listAttemptScores } from '@/src/database/repositories/testHistory';

import {
  defineAction,
  getNow,
  itemIndexes,
  optionIndexes,
  selectItem,
  type ExpectedAttempt,
  type FeatureModel,
  type ModelContext,
} from './action';
import { addExpectedMistake } from './practice';

/** Opens the Test Runner, which starts an attempt or moves one onto the bundle's questions. */
async function openTest(context: ModelContext, testIndex: number) {
  const test = selectItem(context.catalog.tests, testIndex);
  const { id: testId, questionIds } = test;
  const newAttemptId = `attempt-${context.actionIndex}`;
  await context.database.write(openAttempt, { test, newAttemptId }, getNow(context));

  const previous = context.expected.attemptsInProgress.get(testId);
  const movedIndex = questionIds.indexOf(previous?.questionIds[previous.currentIndex]);
  const attempt: ExpectedAttempt = {
    id: previous?.id ?? newAttemptId,
    testId,
    questionIds,
    answers: new Map([...(previous?.answers ?? [])].filter(([id]) => questionIds.includes(id))),
    currentIndex: movedIndex >= 0 ? movedIndex : (previous?.currentIndex ?? 0),
  };
  context.expected.attemptsInProgress.set(testId, attempt);
  return attempt;
}

async function answerQuestion(
  { database }: ModelContext,
  attempt: ExpectedAttempt,
  questionIndex: number,
  chosenIndex: number,
) {
  await database.write(saveAnswer, { attemptId: attempt.id, questionIndex, chosenIndex });
  attempt.answers.set(attempt.questionIds[questionIndex], chosenIndex);
}

function submitById(context: ModelContext, attemptId: string) {
  const { findQuestion } = context.catalog;
  return context.database.write(submitAttempt, { attemptId, findQuestion }, getNow(context));
}

async function submitAnswers(context: ModelContext, attempt: ExpectedAttempt) {
  const submission = submitById(context, attempt.id);
  if (attempt.answers.size < 20) return expect(submission).rejects.toThrow('answers are missing');
  await submission;
  const score = [...attempt.answers].filter(
    ([id, chosenIndex]) => context.catalog.getQuestion(id).correctIndex === chosenIndex,
  ).length;
  context.expected.attemptsInProgress.delete(attempt.testId);
  context.expected.submittedAttempts.push({ ...attempt, score, submittedAt: getNow(context) });
}

function toStoredAnswers({ id, questionIds, answers }: ExpectedAttempt) {
  return { id, questionIds, answers: questionIds.map((key) => answers.get(key) ?? null) };
}

async function assertOverview({ database, expected }: ModelContext) {
  const { summaries, attemptsInProgress } = await database.read(getTestsOverview);
  expect(attemptsInProgress).toHaveLength(expected.attemptsInProgress.size);
  for (const stored of attemptsInProgress) {
    const attempt = expected.attemptsInProgress.get(stored.testId);
    expect(stored).toMatchObject({
      ...toStoredAnswers(attempt),
      currentIndex: attempt.currentIndex,
    });
  }

  const testIds = new Set(expected.submittedAttempts.map(({ testId }) => testId));
  const expectedSummaries = [...testIds].map((testId) => {
    const scores = expected.submittedAttempts
      .filter((attempt) => attempt.testId === testId)
      .map(({ score }) => score);
    return { testId, attemptCount: scores.length, bestScore: Math.max(...scores) };
  });
  expect(new Set(summaries)).toEqual(new Set(expectedSummaries));
}

async function assertHistory({ database, catalog, expected }: ModelContext) {
  const testIds = catalog.tests.map(({ id }) => id);
  expect(await database.read(listAttemptScores, testIds, 1000)).toEqual(
    expected.submittedAttempts
      .filter(({ testId }) => testIds.includes(testId))
      .sort((left, right) => right.submittedAt.getTime() - left.submittedAt.getTime())
      .map(({ id, testId, score, submittedAt }) => ({ id, testId, score, submittedAt })),
  );
}

const answerInputs = fc.record({
  testIndex: itemIndexes,
  questionIndex: fc.nat(19),
  chosenIndex: optionIndexes,
});
const completionInputs = fc.record({
  testIndex: itemIndexes,
  chosenIndexes: fc.array(optionIndexes, { minLength: 20, maxLength: 20 }),
});

export const attemptModel: FeatureModel = {
  actions: [
    defineAction('answer test question', 4, answerInputs, async (context, input) => {
      const { testIndex, questionIndex, chosenIndex } = input;
      const attempt = await openTest(context, testIndex);
      await context.database.write(saveCurrentIndex, { attemptId: attempt.id, questionIndex });
      attempt.currentIndex = questionIndex;
      await answerQuestion(context, attempt, questionIndex, chosenIndex);
    }),
    defineAction('submit early', 1, itemIndexes, async (context, testIndex) => {
      await submitAnswers(context, await openTest(context, testIndex));
    }),
    defineAction('complete and submit', 3, completionInputs, async (context, input) => {
      const attempt = await openTest(context, input.testIndex);
      for (const [index, questionId] of attempt.questionIds.entries()) {
        if (attempt.answers.has(questionId)) continue;
        await answerQuestion(context, attempt, index, input.chosenIndexes[index]);
      }
      await submitAnswers(context, attempt);
      for (const [questionId, chosenIndex] of attempt.answers) {
        if (chosenIndex !== context.catalog.getQuestion(questionId).correctIndex) {
          addExpectedMistake(context, questionId);
        }
      }
    }),
    defineAction('edit submitted attempt', 2, answerInputs, async (context, input) => {
      const attempt = selectItem(context.expected.submittedAttempts, input.testIndex);
      if (!attempt) return 'skipped';
      await context.database.write(saveAnswer, { ...input, attemptId: attempt.id });
      await submitById(context, attempt.id);
      expect(await context.database.read(getSubmittedAttempt, attempt.id)).toMatchObject(
        toStoredAnswers(attempt),
      );
    }),
    defineAction('discard attempt', 1, itemIndexes, async (context, testIndex) => {
      const attempt = await openTest(context, testIndex);
      await context.database.write(deleteAttempt, attempt.id);
      context.expected.attemptsInProgress.delete(attempt.testId);
    }),
    defineAction('delete attempt', 1, itemIndexes, async ({ database, expected }, index) => {
      const attempt = selectItem(expected.submittedAttempts, index);
      if (!attempt) return 'skipped';
      await database.write(deleteAttempt, attempt.id);
      expected.submittedAttempts = expected.submittedAttempts.filter((other) => other !== attempt);
    }),
  ],

  async assertState(context) {
    await assertOverview(context);
    await assertHistory(context);
  },
};
