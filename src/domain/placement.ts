import { differenceInHours } from 'date-fns/differenceInHours';

import type { Catalog } from '@/src/content/catalog';
import { PLACEMENT_CHECK_IDS } from '@/src/content/placementCheckIds';
import type { Module, Question } from '@/src/content/types';

import { estimateLevel, type Observation } from './levelEstimate';
import { rateAnswers, type Mastery, type RatedAnswer } from './mastery';
import { shuffleItems } from './shuffle';

export const MAX_PLACEMENT_QUESTION_COUNT = 12;

/** Half of a module's entries in PLACEMENT_CHECK_IDS, so that a second placement repeats none. */
const MAX_QUESTIONS_PER_MODULE = 3;

const RESUME_PERIOD_HOURS = 24;

export interface PlacementAnswer {
  questionId: string;
  /** Null for "I don't know". */
  chosenIndex: number | null;
}

export interface Placement {
  /** Ascends from 1. */
  id: number;
  answers: PlacementAnswer[];
  /** As in LevelEstimate. Null until the last answer. */
  level: number | null;
}

export interface PlacementCandidate {
  question: Question;
  moduleOrder: number;
}

export interface PlacementSession {
  placement: Placement;
  /** The questions that `placement` can ask, in order of preference within a module. */
  candidates: PlacementCandidate[];
}

/** Prefers the questions that earlierPlacements asked least recently. */
function listCandidates(catalog: Catalog, earlierPlacements: Placement[]): PlacementCandidate[] {
  const askedIds = earlierPlacements.flatMap(({ answers }) =>
    answers.map(({ questionId }) => questionId),
  );
  return catalog.modules.flatMap(({ id: moduleId, order: moduleOrder }) =>
    shuffleItems(PLACEMENT_CHECK_IDS[moduleId] ?? [], `${moduleId}:${earlierPlacements.length}`)
      .sort((left, right) => askedIds.lastIndexOf(left) - askedIds.lastIndexOf(right))
      .flatMap((questionId) => catalog.findQuestion(questionId) ?? [])
      .slice(0, MAX_QUESTIONS_PER_MODULE)
      .map((question) => ({ question, moduleOrder })),
  );
}

/** Resumes the last of `placements` if it is unfinished and recent, or else starts another. */
export function openPlacement(
  catalog: Catalog,
  placements: (Placement & { updatedAt: Date })[],
  now: Date,
): PlacementSession {
  const latest = placements.at(-1);
  if (latest?.level === null && differenceInHours(now, latest.updatedAt) < RESUME_PERIOD_HOURS) {
    return { placement: latest, candidates: listCandidates(catalog, placements.slice(0, -1)) };
  }
  return {
    placement: { id: (latest?.id ?? 0) + 1, answers: [], level: null },
    candidates: listCandidates(catalog, placements),
  };
}

/** Omits the answers to questions that `catalog` lacks. */
function listObservations(
  catalog: Catalog,
  answers: PlacementAnswer[],
): (Observation & RatedAnswer)[] {
  return answers.flatMap(({ questionId, chosenIndex }) => {
    const question = catalog.findQuestion(questionId);
    if (!question) return [];
    const { lessonId, correctIndex } = question;
    const moduleOrder = catalog.getModule(catalog.getLesson(lessonId).moduleId).order;
    return { itemId: questionId, lessonId, moduleOrder, isCorrect: chosenIndex === correctIndex };
  });
}

/** Returns an unasked question of the module that is closest to an even chance of being known. */
export function selectQuestion(
  catalog: Catalog,
  { placement: { id, answers }, candidates }: PlacementSession,
): Question {
  const estimate = estimateLevel(listObservations(catalog, answers), catalog.modules.length);
  const [closest] = candidates
    .filter(({ question }) => !answers.some(({ questionId }) => questionId === question.id))
    .map(({ question, moduleOrder }) => ({
      question,
      distance: Math.abs(estimate.getKnownProbability(moduleOrder) - 0.5),
    }))
    .sort((left, right) => left.distance - right.distance);
  if (!closest) throw new Error(`Placement ${id} has asked all ${candidates.length} candidates`);
  return closest.question;
}

/** Appends `answer`, and sets `level` if no further question is needed or allowed. */
export function addPlacementAnswer(
  catalog: Catalog,
  placement: Placement,
  answer: PlacementAnswer,
): Placement {
  const answers = [...placement.answers, answer];
  const estimate = estimateLevel(listObservations(catalog, answers), catalog.modules.length);
  const isFinished = estimate.isConclusive || answers.length >= MAX_PLACEMENT_QUESTION_COUNT;
  return { id: placement.id, answers, level: isFinished ? estimate.level : null };
}

/** Returns the module whose order is `level`, or the last one for a level beyond the course. */
export function getStartModule({ modules }: Catalog, level: number): Module {
  const module = modules[Math.min(level, modules.length) - 1];
  if (!module) throw new RangeError(`level ${level} is below 1`);
  return module;
}

export interface ModuleRangeScore {
  firstOrder: number;
  lastOrder: number;
  mastery: Mastery;
}

/** Scores the modules below `level`, and those from it on. Omits a range that has no answer. */
export function scoreModuleRanges(
  catalog: Catalog,
  answers: PlacementAnswer[],
  level: number,
): ModuleRangeScore[] {
  const observations = listObservations(catalog, answers);
  return [
    { firstOrder: 1, lastOrder: level - 1 },
    { firstOrder: level, lastOrder: catalog.modules.length },
  ].flatMap((range) => {
    const rangeObservations = observations.filter(
      ({ moduleOrder }) => moduleOrder >= range.firstOrder && moduleOrder <= range.lastOrder,
    );
    if (rangeObservations.length === 0) return [];
    return { ...range, mastery: rateAnswers(rangeObservations) };
  });
}
