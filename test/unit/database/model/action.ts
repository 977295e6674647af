import * as fc from 'fast-check';

import type { Catalog } from '@/src/content/catalog';
import type { DailyEntry } from '@/src/domain/daily';
import type { ExerciseWork } from '@/src/domain/exercises';
import type { Settings } from '@/src/domain/settings';
import type { Draft, DraftHistoryEntry } from '@/src/editor/drafts';
import type { TestDatabase } from '@/test/support/testDatabase';

export interface ExpectedAttempt {
  id: string;
  testId: string;
  questionIds: string[];
  /** The chosen index by question id. */
  answers: Map<string, number>;
  currentIndex: number;
}

/** The expected state of everything that Reset progress deletes. */
export function createExpectedProgress() {
  return {
    /** By lesson id, with the last opened lesson last. */
    lessons: new Map<string, { completed: boolean; scrollOffset: number }>(),
    /** By test id. */
    attemptsInProgress: new Map<string, ExpectedAttempt>(),
    submittedAttempts: [] as (ExpectedAttempt & { score: number; submittedAt: Date })[],
    /** By dayIndex. `streak` is the streak that the answer reached. */
    dailyAnswers: new Map<number, { entry: DailyEntry; streak: number }>(),
    /** The last answer by question id. `isPractised` is false for one outside a practice round. */
    practiceCards: new Map<string, { dayIndex: number; isPractised: boolean }>(),
    tabDraft: null as Draft | null,
    draftHistory: new Map<string, DraftHistoryEntry>(),
    exerciseWork: new Map<string, ExerciseWork>(),
    solvedExerciseIds: new Set<string>(),
  };
}

export interface ModelContext {
  database: TestDatabase;
  catalog: Catalog;
  /** The clock, as days since 2024-01-01. */
  dayIndex: number;
  /** The position of the current action in its run. */
  actionIndex: number;
  expected: ReturnType<typeof createExpectedProgress>;
  expectedSettings: Partial<Settings>;
}

export function getNow({ dayIndex, actionIndex }: ModelContext) {
  return new Date(2024, 0, 1 + dayIndex, 12, 0, actionIndex);
}

export function formatDayIndex(dayIndex: number) {
  return new Date(Date.UTC(2024, 0, 1 + dayIndex)).toISOString().slice(0, 10);
}

/** Wraps `index` in both directions. Returns undefined when `items` is empty. */
export function selectItem<Item>(items: Item[], index: number) {
  return items.at(index % items.length);
}

/** Changes the database and the expected state. Returns 'skipped' when its precondition fails. */
type ApplyAction<Input> = (context: ModelContext, input: Input) => Promise<'skipped' | void>;

export function defineAction<Input>(
  name: string,
  weight: number,
  inputs: fc.Arbitrary<Input>,
  applyAction: ApplyAction<Input>,
) {
  return { name, weight, inputs, applyAction };
}

export interface FeatureModel {
  actions: ReturnType<typeof defineAction>[];
  /** Compares what the repositories return with the expected state. */
  assertState: (context: ModelContext) => Promise<void>;
}

export const itemIndexes = fc.nat(99);
export const optionIndexes = fc.nat(3);
