import { getCourseMastery, listTopicChanges, listWeakestLessons } from '@/src/domain/courseMastery';

const lessons = ['a', 'b', 'c', 'd'].map((id) => ({ id, title: id, moduleId: 'loops' }));

/** Each character of `results` is an answer to another item: 1 is correct and 0 is incorrect. */
function createAnswers(lessonId: string, results: string, source = 'practice') {
  return results.split('').map((result, index) => ({
    itemId: `${lessonId}${index}`,
    lessonId,
    source,
    isCorrect: result === '1',
    localDate: '2027-01-08',
  }));
}

function listWeakIds(answers, completedIds: string[] = []) {
  return listWeakestLessons(lessons, answers, new Set(completedIds)).map(({ lesson }) => lesson.id);
}

describe('getCourseMastery', () => {
  it('rates a module from the answers of its own lessons', () => {
    const answers = ['a', 'b', 'guide'].flatMap((lessonId) => createAnswers(lessonId, '10'));

    expect(getCourseMastery(lessons, answers).getModuleMastery('loops').answerCount).toBe(4);
  });

  it.each([
    ['1', 'strong'],
    ['01', 'gettingThere'],
  ])('rates a module whose weakest lesson has the results "%s" as %s', (results, expectedLevel) => {
    const answers = [
      ...createAnswers('a', results),
      ...['b', 'c', 'd'].flatMap((lessonId) => createAnswers(lessonId, '1111')),
    ];

    expect(getCourseMastery(lessons, answers).getModuleMastery('loops').level).toBe(expectedLevel);
  });
});

describe('listWeakestLessons', () => {
  it('ranks five misses in six answers before a single miss', () => {
    const answers = [...createAnswers('a', '0'), ...createAnswers('b', '100000')];

    expect(listWeakIds(answers)).toEqual(['b', 'a']);
  });

  it('omits lessons without a miss', () => {
    expect(listWeakIds(createAnswers('a', '11'), ['a', 'b'])).toEqual([]);
  });

  it.each(['daily', 'placement'])('omits an unread lesson with a miss of source %s', (source) => {
    expect(listWeakIds(createAnswers('a', '0', source))).toEqual([]);
  });
});

describe('listTopicChanges', () => {
  const catalog = { lessons, getModule: () => module };
  const module = { id: 'loops', title: 'Loops' };
  const previous = getCourseMastery(lessons, []);
  const current = getCourseMastery(lessons, createAnswers('a', '11'));

  it.each([
    [['a'], 'a'],
    [['a', 'b', 'c', 'd'], 'Loops'],
  ])('reports a round over %j under the title %s', (lessonIds, title) => {
    expect(listTopicChanges(catalog, lessonIds, previous, current)).toMatchObject([
      { title, previousLevel: 'new', mastery: { level: 'gettingThere' } },
    ]);
  });

  it('omits a lesson whose answers in the round were all retries', () => {
    expect(listTopicChanges(catalog, ['a'], current, current)).toEqual([]);
  });
});
