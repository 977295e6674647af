import { PLACEMENT_CHECK_IDS } from '@/src/content/placementCheckIds';
import type { Question } from '@/src/content/types';
import {
  addPlacementAnswer,
  openPlacement,
  scoreModuleRanges,
  selectQuestion,
} from '@/src/domain/placement';
import { catalog } from '@/test/support/testDatabase';

const now = new Date(2027, 0, 8, 12);
const LEVELS = Array.from({ length: 19 }, (_, index) => index + 1);
const LEARNERS_PER_LEVEL = 100;
const FIRST_SESSION = openPlacement(catalog, [], now);

type Learner = (question: Question) => number | null;

function getModuleOrder({ lessonId }: Question) {
  return catalog.getModule(catalog.getLesson(lessonId).moduleId).order;
}

function runPlacement(chooseOption: Learner, { placement, candidates } = FIRST_SESSION) {
  while (placement.level === null) {
    const question = selectQuestion(catalog, { placement, candidates });
    placement = addPlacementAnswer(catalog, placement, {
      questionId: question.id,
      chosenIndex: chooseOption(question),
    });
  }
  return placement;
}

function createExactLearner(level: number): Learner {
  return (question) => (getModuleOrder(question) < level ? question.correctIndex : null);
}

/** Slips on 10% of known questions, and guesses at `guessRate` of the others. */
function createNoisyLearner(level: number, guessRate: number): Learner {
  // The Park–Miller generator.
  let state = level;
  const getRandom = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return (question) => {
    if (getModuleOrder(question) < level) {
      return getRandom() < 0.1 ? (question.correctIndex + 1) % 4 : question.correctIndex;
    }
    return getRandom() < guessRate ? Math.floor(4 * getRandom()) : null;
  };
}

function simulatePlacements(level: number, guessRate: number) {
  const learner = createNoisyLearner(level, guessRate);
  return Array.from({ length: LEARNERS_PER_LEVEL }, () => runPlacement(learner));
}

describe('placement of 100 simulated learners a level, who slip and guess', () => {
  const placementsByLevel = new Map(LEVELS.map((level) => [level, simulatePlacements(level, 0.5)]));

  it.each(LEVELS)('puts at least 85 of level %i within two modules', (level) => {
    const accuratePlacements = placementsByLevel
      .get(level)
      .filter((placement) => Math.abs(placement.level - level) <= 2);

    expect(accuratePlacements.length).toBeGreaterThanOrEqual(85);
  });

  it('puts at least 95 who know every module beyond module 12', () => {
    expect(
      placementsByLevel.get(19).filter(({ level }) => level > 12).length,
    ).toBeGreaterThanOrEqual(95);
  });

  it('asks at most 12 questions', () => {
    const answerCounts = [...placementsByLevel.values()]
      .flat()
      .map(({ answers }) => answers.length);

    expect(Math.max(...answerCounts)).toBe(12);
  });
});

describe('placement', () => {
  it('finds the exact level of a learner who neither slips nor guesses', () => {
    expect(LEVELS.map((level) => runPlacement(createExactLearner(level)).level)).toEqual(LEVELS);
  });

  it.each([1, 7, 19])('repeats no question in a second placement at level %i', (level) => {
    const learner = createExactLearner(level);
    const first = runPlacement(learner);

    const second = runPlacement(
      learner,
      openPlacement(catalog, [{ ...first, updatedAt: now }], now),
    );

    const questionIds = [...first.answers, ...second.answers].map(({ questionId }) => questionId);
    expect(questionIds.filter((id, index) => questionIds.indexOf(id) !== index)).toEqual([]);
  });

  it('has six quick checks of each module, and no test or daily question', () => {
    for (const { id, order } of catalog.modules) {
      const questions = [...new Set(PLACEMENT_CHECK_IDS[id])].map(catalog.getQuestion);

      expect(questions.map((question) => [question.pool, getModuleOrder(question)])).toEqual(
        Array(6).fill(['check', order]),
      );
    }
  });
});

describe('openPlacement', () => {
  const unfinishedPlacement = { id: 1, answers: [], level: null, updatedAt: now };

  it('resumes an unfinished placement after 23 hours', () => {
    expect(
      openPlacement(catalog, [unfinishedPlacement], new Date(2027, 0, 9, 11)).placement.id,
    ).toBe(1);
  });

  it('starts another placement after 24 hours', () => {
    expect(
      openPlacement(catalog, [unfinishedPlacement], new Date(2027, 0, 9, 12)).placement.id,
    ).toBe(2);
  });
});

describe('scoreModuleRanges', () => {
  it('splits the answers at the level, and ignores a removed question', () => {
    const questionId = 'for-range-excludes-stop';
    const answers = [
      { questionId, chosenIndex: catalog.getQuestion(questionId).correctIndex },
      { questionId: 'creating-lists-plus-concatenates', chosenIndex: null },
      { questionId: 'removed', chosenIndex: 0 },
    ];

    expect(scoreModuleRanges(catalog, answers, 7)).toMatchObject([
      { firstOrder: 1, lastOrder: 6, mastery: { correctCount: 1, answerCount: 1 } },
      { firstOrder: 7, lastOrder: 18, mastery: { correctCount: 0, answerCount: 1 } },
    ]);
  });

  it.each([
    [3, 'gettingThere'],
    [4, 'strong'],
  ])('rates %i correct answers as %s', (answerCount, expectedLevel) => {
    const answers = PLACEMENT_CHECK_IDS['getting-started']
      .slice(0, answerCount)
      .map(catalog.getQuestion)
      .map(({ id, correctIndex }) => ({ questionId: id, chosenIndex: correctIndex }));

    expect(scoreModuleRanges(catalog, answers, 2)[0].mastery.level).toBe(expectedLevel);
  });
});
