import { findNextChallenge, recommendChallenges } from '@/src/domain/challenges';

const challenges = [
  { id: 'a1', moduleId: 'a', lessonId: 'first' },
  { id: 'a2', moduleId: 'a', lessonId: 'second' },
  { id: 'b1', moduleId: 'b', lessonId: 'third' },
  { id: 'b2', moduleId: 'b', lessonId: 'third' },
];

function createProgress({ lessonIds = [], moduleIds = [], solvedIds = [] }) {
  return {
    completedLessonIds: new Set(lessonIds),
    knownModuleIds: new Set(moduleIds),
    solvedExerciseIds: new Set(solvedIds),
  };
}

function findNextId({ previousId = '', ...options }) {
  const previous = challenges.find(({ id }) => id === previousId);
  return findNextChallenge(challenges, createProgress(options), previous)?.id;
}

describe('findNextChallenge', () => {
  it('starts in the furthest module that the learner is ready for', () => {
    expect(findNextId({ lessonIds: ['first', 'third'] })).toBe('b1');
  });

  it('skips solved challenges', () => {
    expect(findNextId({ moduleIds: ['a'], solvedIds: ['a1'] })).toBe('a2');
  });

  it('continues in course order after the previous challenge', () => {
    expect(findNextId({ moduleIds: ['a', 'b'], previousId: 'a1' })).toBe('a2');
  });

  it('returns an earlier challenge when no later one is ready', () => {
    expect(findNextId({ moduleIds: ['a'], previousId: 'a2' })).toBe('a1');
  });

  it('returns undefined when the unsolved challenges need incomplete lessons', () => {
    expect(findNextId({ lessonIds: ['first'], solvedIds: ['a1'] })).toBeUndefined();
  });
});

describe('recommendChallenges', () => {
  const [a1, a2, b1, b2] = challenges;

  it('lists the furthest module first, without the next challenge', () => {
    const progress = createProgress({ moduleIds: ['a', 'b'] });

    expect(recommendChallenges(challenges, progress, [])).toMatchObject({
      next: b1,
      ready: [
        ['b', [b2]],
        ['a', [a1, a2]],
      ],
    });
  });

  it('lists only upcoming challenges before the first lesson', () => {
    expect(recommendChallenges(challenges, createProgress({}), [])).toMatchObject({
      next: undefined,
      ready: [],
      upcoming: [a1, a2, b1, b2],
    });
  });

  it('lists started and solved challenges that the learner is not ready for', () => {
    const progress = createProgress({ solvedIds: ['b1'] });

    expect(recommendChallenges(challenges, progress, ['b2'])).toMatchObject({
      inProgress: [b2],
      upcoming: [a1, a2],
      solved: [b1],
    });
  });
});
