import type { Question } from '@/src/content/types';

import { groupBy } from './groupBy';
import { getOptionOrder } from './shuffle';

export const QUESTION_COUNT = 20;

/** 70% of QUESTION_COUNT. */
export const PASS_SCORE = 14;

export interface AttemptAnswers {
  questionIds: string[];
  /** The chosen option of the entry of `questionIds` at the same index, or null if unanswered. */
  answers: (number | null)[];
}

export interface AttemptProgress extends AttemptAnswers {
  currentIndex: number;
}

interface AttemptShuffle {
  id: string;
  /** True for a retake. */
  hasShuffledOptions: boolean;
}

export interface AttemptInProgress extends AttemptProgress, AttemptShuffle {
  testId: string;
}

export interface AttemptScore {
  id: string;
  testId: string;
  submittedAt: Date;
  score: number;
}

export interface AttemptResult {
  attempt: AttemptScore & AttemptAnswers & AttemptShuffle;
  isBestScore: boolean;
}

/** Exists for each test that has a submitted attempt. */
export interface TestSummary {
  testId: string;
  attemptCount: number;
  bestScore: number;
}

export interface GradedAnswer {
  /** The index of the question in its attempt. */
  index: number;
  question: Question;
  chosenIndex: number | null;
  isCorrect: boolean;
}

export type QuestionLookup = (questionId: string) => Question | undefined;

export function getScorePercent(score: number): number {
  return (100 * score) / QUESTION_COUNT;
}

export function isPassingScore(score: number): boolean {
  return score >= PASS_SCORE;
}

/** A tie is no best score, nor is an only attempt, for which `bestOtherScore` is null. */
export function isBestScore(score: number, bestOtherScore: number | null): boolean {
  return bestOtherScore !== null && score > bestOtherScore;
}

export function countUnanswered({ answers }: AttemptAnswers): number {
  return answers.filter((answer) => answer === null).length;
}

export function countAnswered(attempt: AttemptAnswers): number {
  return attempt.answers.length - countUnanswered(attempt);
}

export function getCurrentQuestionId({ questionIds, currentIndex }: AttemptProgress): string {
  const questionId = questionIds[currentIndex];
  if (questionId === undefined) {
    throw new RangeError(`currentIndex ${currentIndex} is outside [0, ${questionIds.length})`);
  }
  return questionId;
}

/** Returns `undefined` for the source order. */
export function getAttemptOptionOrder(
  attempt: AttemptShuffle,
  question: Question,
): number[] | undefined {
  return attempt.hasShuffledOptions ? getOptionOrder(question, attempt.id) : undefined;
}

/** Omits the questions that `findQuestion` does not know, which a newer bundle has removed. */
export function gradeAnswers(
  { questionIds, answers }: AttemptAnswers,
  findQuestion: QuestionLookup,
): GradedAnswer[] {
  return questionIds.flatMap((questionId, index) => {
    const question = findQuestion(questionId);
    if (!question) return [];
    const chosenIndex = answers[index] ?? null;
    return { index, question, chosenIndex, isCorrect: chosenIndex === question.correctIndex };
  });
}

/** Maps `progress` onto `questionIds`. Each answer, and currentIndex, follows its question id. */
export function alignProgress(progress: AttemptProgress, questionIds: string[]): AttemptProgress {
  const currentIndex = questionIds.indexOf(getCurrentQuestionId(progress));
  return {
    questionIds,
    answers: questionIds.map((id) => progress.answers[progress.questionIds.indexOf(id)] ?? null),
    currentIndex: currentIndex === -1 ? progress.currentIndex : currentIndex,
  };
}

export interface LessonMistakes {
  lessonId: string;
  mistakeCount: number;
}

/** Returns the lessons of the incorrect answers, in descending order of mistakeCount. */
export function countMistakesByLesson(gradedAnswers: GradedAnswer[]): LessonMistakes[] {
  const mistakes = gradedAnswers.filter(({ isCorrect }) => !isCorrect);
  return [...groupBy(mistakes, ({ question }) => question.lessonId)]
    .map(([lessonId, lessonMistakes]) => ({ lessonId, mistakeCount: lessonMistakes.length }))
    .sort((first, second) => second.mistakeCount - first.mistakeCount);
}

export interface TestsOverview {
  summaries: TestSummary[];
  attemptsInProgress: AttemptInProgress[];
}
