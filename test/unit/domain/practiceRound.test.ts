import { listPracticeItems, shuffleTaskChoices } from '@/src/domain/practiceItems';
import { createReviewRound, createTopicRound, gradeRound } from '@/src/domain/practiceRound';

const today = '2024-01-11';
const NO_HISTORY = { latestAnswers: [], today };

function createItems(lessonId: string, count: number) {
  return Array.from({ length: count }, (_, index) => ({ id: `${lessonId}${index}`, lessonId }));
}

function createHistory(itemIds: string[], localDate = today) {
  const latestAnswers = itemIds.map((itemId, index) => ({ id: index + 1, itemId, localDate }));
  return { latestAnswers, today };
}

function listIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

describe('listPracticeItems', () => {
  const catalog = { lessons: [{ id: 'a' }], questions: [], tasks: [], tests: [], dailyPool: [] };

  it('omits the daily questions of today and the next 30 days', () => {
    const dailyPool = createItems('a', 33);

    const items = listPracticeItems({ ...catalog, questions: dailyPool, dailyPool }, [], today);

    expect(listIds(items)).toEqual(['a8', 'a9']);
  });

  it('omits the questions of a test that has not been taken', () => {
    const questions = createItems('a', 2);
    const tests = [
      { id: 'untaken', questionIds: ['a0'] },
      { id: 'taken', questionIds: ['a1'] },
    ];

    const items = listPracticeItems({ ...catalog, questions, tests }, ['taken'], today);

    expect(listIds(items)).toEqual(['a1']);
  });

  it('omits an item whose lessonId is not a lesson of the course', () => {
    const tasks = [...createItems('a', 1), ...createItems('guide', 1)];

    expect(listIds(listPracticeItems({ ...catalog, tasks }, [], today))).toEqual(['a0']);
  });
});

describe('shuffleTaskChoices', () => {
  it('moves correctIndex with the correct repair', () => {
    const task = { id: 'q', kind: 'faultyLine', repairs: ['a', 'b', 'c', 'd'], correctIndex: 0 };

    expect(shuffleTaskChoices(task, 'seed')).toMatchObject({
      repairs: ['c', 'a', 'd', 'b'],
      correctIndex: 1,
    });
  });
});

describe('createTopicRound', () => {
  it('asks unseen items first, then the least recently answered', () => {
    const round = createTopicRound(createItems('a', 4), createHistory(['a2', 'a0', 'a1']), 3);

    expect(listIds(round.items)).toEqual(['a3', 'a2', 'a0']);
  });

  it('alternates between lessons for ten items', () => {
    const round = createTopicRound([...createItems('a', 9), ...createItems('b', 9)], NO_HISTORY);

    expect(round.items.map(({ lessonId }) => lessonId).join('')).toMatch(
      /^(ababababab|bababababa)$/,
    );
  });

  it.each([
    [today, true],
    ['2024-01-10', false],
  ])('after 1 of 11 items was answered on %s, sets isPoolExhausted to %s', (date, expected) => {
    const round = createTopicRound(createItems('a', 11), createHistory(['a0'], date));

    expect(round.isPoolExhausted).toBe(expected);
  });
});

describe('createReviewRound', () => {
  it('interleaves the mistakes with one unseen item of each lesson', () => {
    const history = createHistory(['b0', 'b2']);

    const round = createReviewRound(createItems('a', 2), createItems('b', 3), history);

    expect(listIds(round.items)).toEqual(['a0', 'b1', 'a1']);
  });
});

describe('gradeRound', () => {
  it.each([
    [10, 'perfect'],
    [7, 'good'],
    [6, 'mixed'],
    [2, 'poor'],
  ])('grades %i of 10 as %s', (correctCount, expectedGrade) => {
    expect(gradeRound(correctCount, 10)).toBe(expectedGrade);
  });
});
