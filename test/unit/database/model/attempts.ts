import * as fc from 'fast-check';

import {
  deleteAttempt,
  getTestsOverview,
  openAttempt,
  saveAnswer,
  saveCurrentIndex,
  submitAttempt,
} from '@/src/database/repositories/testAttempts';
import { getAttemptResult, listAttemptScores } from '@/src/database/repositories/testHistory';

import { addExpectedAnswer } from './answers';
import {
  defineCommand,
  getNow,
  itemIndexes,
  optionIndexes,
  selectItem,
  type ExpectedAttempt,
  type FeatureModel,
  type Model,
} from './command';

/** Starts an attempt, or aligns the one in progress with the bundle's questionIds. */
async function openTest(model: Model, database, testIndex: number) {
  const test = selectItem(model.catalog.tests, testIndex);
  const { id: testId, questionIds } = test;
  const newAttemptId = `attempt-${model.commandIndex}`;
  await database.write(openAttempt, { test, newAttemptId }, getNow(model));

  const previous = model.expected.attemptsInProgress.get(testId);
  const movedIndex = questionIds.indexOf(previous?.questionIds[previous.currentIndex]);
  const isRetake = model.expected.submittedAttempts.some((other) => other.testId === testId);
  const attempt: ExpectedAttempt = {
    id: previous?.id ?? newAttemptId,
    testId,
    questionIds,
    answers: new Map([...(previous?.answers ?? [])].filter(([id]) => questionIds.includes(id))),
    currentIndex: movedIndex >= 0 ? movedIndex : (previous?.currentIndex ?? 0),
    hasShuffledOptions: previous?.hasShuffledOptions ?? isRetake,
  };
  model.expected.attemptsInProgress.set(testId, attempt);
  return attempt;
}

async function answerQuestion(
  database,
  attempt: ExpectedAttempt,
  questionIndex: number,
  chosenIndex: number,
) {
  await database.write(saveAnswer, { attemptId: attempt.id, questionIndex, chosenIndex });
  attempt.answers.set(attempt.questionIds[questionIndex], chosenIndex);
}

function submitById(model: Model, database, attemptId: string) {
  const { findQuestion } = model.catalog;
  return database.write(submitAttempt, { attemptId, findQuestion }, getNow(model));
}

async function submitAnswers(model: Model, database, attempt: ExpectedAttempt) {
  const submission = submitById(model, database, attempt.id);
  if (attempt.answers.size < 20) return expect(submission).rejects.toThrow('answers are missing');
  await submission;
  let score = 0;
  for (const itemId of attempt.questionIds) {
    const { lessonId, correctIndex } = model.catalog.getQuestion(itemId);
    const isCorrect = attempt.answers.get(itemId) === correctIndex;
    if (isCorrect) score += 1;
    addExpectedAnswer(model, {
      itemId,
      lessonId,
      source: 'test',
      isCorrect,
      attemptId: attempt.id,
    });
  }
  model.expected.attemptsInProgress.delete(attempt.testId);
  model.expected.submittedAttempts.push({ ...attempt, score, submittedAt: getNow(model) });
}

function toStoredAnswers({ id, questionIds, answers, hasShuffledOptions }: ExpectedAttempt) {
  const chosenIndexes = questionIds.map((key) => answers.get(key) ?? null);
  return { id, questionIds, hasShuffledOptions, answers: chosenIndexes };
}

async function assertOverview({ expected }: Model, database) {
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

async function assertHistory({ catalog, expected }: Model, database) {
  const testIds = catalog.tests.map(({ id }) => id);
  expect(await database.read(listAttemptScores, testIds, 1000)).toEqual(
    expected.submittedAttempts
      .filter(({ testId }) => testIds.includes(testId))
      .sort((left, right) => right.submittedAt.getTime() - left.submittedAt.getTime())
      .map(({ id, testId, score, submittedAt }) => ({ id, testId, score, submittedAt })),
  );
}

function hasSubmittedAttempt({ expected }: Model) {
  return expected.submittedAttempts.length > 0;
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
  commands: [
    defineCommand('answer test question', 3, answerInputs, async (model, database, input) => {
      const { testIndex, questionIndex, chosenIndex } = input;
      const attempt = await openTest(model, database, testIndex);
      await database.write(saveCurrentIndex, { attemptId: attempt.id, questionIndex });
      attempt.currentIndex = questionIndex;
      await answerQuestion(database, attempt, questionIndex, chosenIndex);
    }),
    defineCommand('submit early', 1, itemIndexes, async (model, database, testIndex) => {
      await submitAnswers(model, database, await openTest(model, database, testIndex));
    }),
    defineCommand('complete and submit', 3, completionInputs, async (model, database, input) => {
      const attempt = await openTest(model, database, input.testIndex);
      for (const [index, questionId] of attempt.questionIds.entries()) {
        if (attempt.answers.has(questionId)) continue;
        await answerQuestion(database, attempt, index, input.chosenIndexes[index]);
      }
      await submitAnswers(model, database, attempt);
    }),
    {
      check: hasSubmittedAttempt,
      ...defineCommand(
        'edit submitted attempt',
        2,
        answerInputs,
        async (model, database, input) => {
          const attempt = selectItem(model.expected.submittedAttempts, input.testIndex);
          await database.write(saveAnswer, { ...input, attemptId: attempt.id });
          await submitById(model, database, attempt.id);
          const result = await database.read(getAttemptResult, attempt.id);
          expect(result.attempt).toMatchObject(toStoredAnswers(attempt));
        },
      ),
    },
    defineCommand('discard attempt', 1, itemIndexes, async (model, database, testIndex) => {
      const attempt = await openTest(model, database, testIndex);
      await database.write(deleteAttempt, attempt.id);
      model.expected.attemptsInProgress.delete(attempt.testId);
    }),
    {
      check: hasSubmittedAttempt,
      ...defineCommand('delete attempt', 2, itemIndexes, async ({ expected }, database, index) => {
        const attempt = selectItem(expected.submittedAttempts, index);
        await database.write(deleteAttempt, attempt.id);
        expected.answers = expected.answers.filter(({ attemptId }) => attemptId !== attempt.id);
        expected.submittedAttempts = expected.submittedAttempts.filter(
          (other) => other !== attempt,
        );
      }),
    },
  ],

  async assertState(model, database) {
    await assertOverview(model, database);
    await assertHistory(model, database);
  },
};
