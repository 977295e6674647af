import { getLearnerLevel, type LevelEvidence } from '@/src/domain/learnerLevel';
import { getCourseProgress, type LessonProgress } from '@/src/domain/progress';
import { findReadyTest, findSuggestedTest } from '@/src/domain/testStatus';
import { catalog } from '@/test/support/testDatabase';

const BEFORE_STUDY = new Date(-1);
const AFTER_STUDY = new Date(1000);
const NO_EVIDENCE: LevelEvidence = { placementLevel: null, placedAt: null, highScores: [] };

/** Returns records of the modules' lessons, opened in course order. */
function createRecords(moduleIds: string[], completed = true) {
  return moduleIds
    .flatMap(catalog.getModuleLessons)
    .map(
      ({ id }, index) =>
        ({ lessonId: id, completed, lastOpenedAt: new Date(index) }) as LessonProgress,
    );
}

function getLevel(records: LessonProgress[], evidence: Partial<LevelEvidence> = {}) {
  const progress = getCourseProgress(catalog.lessons, records);
  return getLearnerLevel(catalog, progress, { ...NO_EVIDENCE, ...evidence });
}

describe('nextLesson', () => {
  const openedRecords = createRecords(['getting-started'], false).slice(0, 2);

  it('starts the placed module when no lesson has been opened', () => {
    expect(getLevel([], { placementLevel: 7 }).nextLesson).toMatchObject({
      moduleId: 'lists',
      order: 1,
    });
  });

  it('follows a completed lesson of the placed module', () => {
    const records = createRecords(['lists']).slice(0, 1);

    expect(getLevel(records, { placementLevel: 7 }).nextLesson).toMatchObject({
      moduleId: 'lists',
      order: 2,
    });
  });

  it('skips a lesson that was opened before the placement', () => {
    const evidence = { placementLevel: 7, placedAt: AFTER_STUDY };

    expect(getLevel(openedRecords, evidence).nextLesson?.moduleId).toBe('lists');
  });

  it('is a lesson that was opened after the placement', () => {
    const evidence = { placementLevel: 7, placedAt: BEFORE_STUDY };

    expect(getLevel(openedRecords, evidence).nextLesson?.id).toBe('printing-output');
  });

  it('wraps to a skipped lesson only outside the known modules', () => {
    const records = createRecords(['advanced-python']);

    expect(getLevel(records, { placementLevel: 17 }).nextLesson?.id).toBe('inheritance');
  });

  it('skips the modules of a later high score', () => {
    const highScores = [{ testId: 'first-steps', submittedAt: AFTER_STUDY }];

    expect(getLevel(openedRecords, { highScores }).nextLesson?.moduleId).toBe(
      'numbers-and-operators',
    );
  });

  it('is undefined after a high score in the final test', () => {
    const highScores = [{ testId: 'final-challenge', submittedAt: AFTER_STUDY }];

    expect(getLevel(openedRecords, { highScores }).nextLesson).toBeUndefined();
  });

  it('is a lesson that was opened after the high score', () => {
    const highScores = [{ testId: 'final-challenge', submittedAt: BEFORE_STUDY }];

    expect(getLevel(openedRecords, { highScores }).nextLesson?.id).toBe('printing-output');
  });
});

describe('practiceLessons', () => {
  it('includes every lesson of the known modules', () => {
    expect(getLevel([], { placementLevel: 7 }).practiceLessons).toHaveLength(31);
  });

  it('is the next lesson when none is known', () => {
    expect(getLevel([]).practiceLessons).toMatchObject([{ id: 'first-program' }]);
  });
});

describe('findReadyTest', () => {
  it('finds no test while one of its modules is incomplete', () => {
    const level = getLevel(createRecords(['getting-started']));

    expect(findReadyTest(catalog.tests, 'getting-started', level)).toBeUndefined();
  });

  it('finds a test whose modules are complete or below the placed one', () => {
    const level = getLevel(createRecords(['loops']), { placementLevel: 6 });

    expect(findReadyTest(catalog.tests, 'loops', level)?.id).toBe('conditions-and-loops');
  });
});

describe('findSuggestedTest', () => {
  const statuses = catalog.tests.map((test) => ({ test, isPassed: test.order === 2 }));

  it('suggests no test when none is ready', () => {
    expect(findSuggestedTest(statuses, getLevel([]))).toBeUndefined();
  });

  it('suggests no test before a passed one', () => {
    expect(findSuggestedTest(statuses, getLevel([], { placementLevel: 5 }))).toBeUndefined();
  });
});
