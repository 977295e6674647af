import { listSuggestions } from '@/src/domain/suggestions';
import { catalog } from '@/test/support/testDatabase';

const TODAY = '2027-01-08';
const DATES = Array.from({ length: 14 }, (_, index) => `2027-01-${index + 10}`);

function createMistakes(count: number, source = 'check') {
  return Array.from({ length: count }, (_, index) => ({
    itemId: `item-${index}`,
    lessonId: 'slicing',
    source,
    isCorrect: false,
    localDate: TODAY,
  }));
}

function listIds(items) {
  return items.map(({ id }) => id);
}

/** Returns the suggestions by type, in order. Tests are identified by their `order`. */
function getSuggestions({
  knownModuleCount = 0,
  passedTestOrder = 0,
  unfinishedTestOrder = 0,
  solvedIds = [],
  ...overrides
}) {
  const knownModuleIds = new Set(listIds(catalog.modules.slice(0, knownModuleCount)));
  const suggestions = listSuggestions({
    catalog,
    today: TODAY,
    level: { knownModuleIds },
    progress: {
      knownModuleIds,
      completedLessonIds: new Set(),
      solvedExerciseIds: new Set(solvedIds),
    },
    dueCount: 0,
    testStatuses: catalog.tests.map((test) => ({
      test,
      isPassed: test.order === passedTestOrder,
      attemptInProgress: test.order === unfinishedTestOrder ? { testId: test.id } : undefined,
    })),
    inProgressExerciseIds: [],
    startedProjectIds: [],
    answers: [],
    ...overrides,
  });
  return Object.fromEntries(suggestions.map((suggestion) => [suggestion.type, suggestion]));
}

function listTypes(options) {
  return Object.keys(getSuggestions(options));
}

describe('listSuggestions', () => {
  const everyType = {
    knownModuleCount: 6,
    dueCount: 5,
    inProgressExerciseIds: ['fizzbuzz'],
    answers: createMistakes(2),
  };
  const courseComplete = { knownModuleCount: 18, passedTestOrder: 10 };

  it('suggests nothing on a fresh install', () => {
    expect(listTypes({})).toEqual([]);
  });

  it('returns three, with the review and unfinished work first', () => {
    expect(listTypes(everyType)).toEqual(['review', 'unfinishedExercise', expect.any(String)]);
  });

  it('varies the third suggestion with the date', () => {
    const types = DATES.map((today) => listTypes({ ...everyType, today })[2]);

    expect(new Set(types)).toEqual(new Set(['test', 'weakTopic', 'challenge']));
  });

  it('suggests an unfinished attempt instead of a new test', () => {
    const { test } = getSuggestions({ knownModuleCount: 6, unfinishedTestOrder: 1 });

    expect(test.status.test.order).toBe(1);
  });

  it('suggests the furthest test that the learner is ready for', () => {
    expect(getSuggestions({ knownModuleCount: 5 }).test.status.test.order).toBe(2);
  });

  it('suggests a project and a challenge after the final test', () => {
    expect(listTypes(courseComplete).sort()).toEqual(['challenge', 'project']);
  });

  it('suggests only a project that the learner is ready for', () => {
    const { project } = getSuggestions({ knownModuleCount: 6, passedTestOrder: 3 }).project;

    expect(project.afterModuleId).toBe('loops');
  });

  it('suggests the weakest lesson', () => {
    expect(getSuggestions({ answers: createMistakes(2) }).weakTopic.lesson.id).toBe('slicing');
  });

  it('does not suggest a lesson for a single mistake', () => {
    expect(listTypes({ answers: createMistakes(1) })).toEqual([]);
  });

  it('skips a weak lesson that was practised today', () => {
    expect(listTypes({ answers: createMistakes(2, 'practice') })).toEqual([]);
  });

  it('does not suggest an unfinished challenge twice', () => {
    const solvedIds = listIds(catalog.challenges).filter((id) => id !== 'fizzbuzz');

    const types = listTypes({ ...courseComplete, solvedIds, inProgressExerciseIds: ['fizzbuzz'] });

    expect(types).toEqual(['unfinishedExercise', 'project']);
  });

  it('suggests a mixed round when every challenge is solved and every project started', () => {
    const types = listTypes({
      ...courseComplete,
      solvedIds: listIds(catalog.challenges),
      startedProjectIds: listIds(catalog.projects),
    });

    expect(types).toEqual(['mixedRound']);
  });
});
