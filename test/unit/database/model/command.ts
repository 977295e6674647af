import * as fc from 'fast-check';

import type { Catalog } from '@/src/content/catalog';
import type { AnswerEvent } from '@/src/domain/answerEvents';
import type { DailyEntry } from '@/src/domain/daily';
import type { ExerciseWork } from '@/src/domain/exercises';
import type { Placement } from '@/src/domain/placement';
import type { Settings } from '@/src/domain/settings';
import type { Picture } from '@/src/python/drawing/types';
import type { TestDatabase } from '@/test/support/testDatabase';

export interface ExpectedAttempt {
  id: string;
  testId: string;
  questionIds: string[];
  /** The chosen index by question id. */
  answers: Map<string, number>;
  currentIndex: number;
  hasShuffledOptions: boolean;
}

export type ExpectedAnswer = Omit<AnswerEvent, 'response' | 'answeredAt'>;

export interface ExpectedCard {
  lessonId: string;
  /** The day of the last answer. */
  dayIndex: number;
  /** True when the last answer was a miss outside a practice round. */
  isDueAtOnce: boolean;
  isCorrect: boolean;
}

export interface ExpectedProgram {
  id: string;
  name: string;
  code: string;
  stdin: string;
  updatedAt: Date;
  /** Newest first. */
  versionCodes: string[];
  filePaths: string[];
  thumbnail?: Picture | null;
}

/** The expected state of everything that Reset progress deletes. */
export function createExpectedProgress() {
  return {
    /** By lesson id, with the last opened lesson last. */
    lessons: new Map<string, { completed: boolean; scrollOffset: number }>(),
    /** By test id. */
    attemptsInProgress: new Map<string, ExpectedAttempt>(),
    submittedAttempts: [] as (ExpectedAttempt & { score: number; submittedAt: Date })[],
    placements: [] as Placement[],
    /** By dayIndex. */
    dailyAnswers: new Map<number, DailyEntry>(),
    /** Oldest first. */
    answers: [] as ExpectedAnswer[],
    /** By the id of the question or task. */
    practiceCards: new Map<string, ExpectedCard>(),
    /** The dayIndex of the last review of each lesson that has been completed at some time. */
    lessonReviewDays: new Map<string, number>(),
    tabProgramId: undefined as string | undefined,
    programs: new Map<string, ExpectedProgram>(),
    exerciseWork: new Map<string, { work: ExerciseWork; startedAt: Date }>(),
    /** By exercise id, newest first. */
    exerciseVersionCodes: new Map<string, string[]>(),
    solvedExerciseIds: new Set<string>(),
  };
}

export interface Model {
  catalog: Catalog;
  /** The clock, as days since 2024-01-01. */
  dayIndex: number;
  /** The index of the current command in its sequence. */
  commandIndex: number;
  expected: ReturnType<typeof createExpectedProgress>;
  expectedSettings: Partial<Settings>;
}

export function getNow({ dayIndex, commandIndex }: Model) {
  return new Date(2024, 0, 1 + dayIndex, 12, 0, commandIndex);
}

export function formatDayIndex(dayIndex: number) {
  return new Date(Date.UTC(2024, 0, 1 + dayIndex)).toISOString().slice(0, 10);
}

/** Wraps `index` in both directions. Returns undefined when `items` is empty. */
export function selectItem<Item>(items: Item[], index: number) {
  return items.at(index % items.length);
}

/** `run` changes the database and the model alike. */
export function defineCommand<Input>(
  name: string,
  weight: number,
  inputs: fc.Arbitrary<Input>,
  run: (model: Model, database: TestDatabase, input: Input) => Promise<void>,
) {
  return { name, weight, inputs, run };
}

export interface FeatureModel {
  /** `check` is the precondition of a command. */
  commands: (ReturnType<typeof defineCommand> & { check?: (model: Model) => boolean })[];
  /** Compares what the repositories return with the model. Runs after each of `commands`. */
  assertState: (model: Model, database: TestDatabase) => Promise<void>;
}

export const itemIndexes = fc.nat(99);
export const optionIndexes = fc.nat(3);
export const versionCodeLists = fc.subarray(['old = 1', 'old = 2'], { maxLength: 1 });
