import { findNextChallenge } from '@/src/domain/challenges';

const challenges = [
  { id: 'a1', moduleId: 'a', lessonId: 'first' },
  { id: 'a2', moduleId: 'a', lessonId: 'second' },
  { id: 'b1', moduleId: 'b', lessonId: 'third' },
  { id: 'b2', moduleId: 'b', lessonId: 'third' },
];

function findNextId({ lessonIds = [], moduleIds = [], solvedIds = [], previousId = '' }) {
  const progress = {
    completedLessonIds: new Set(lessonIds),
    knownModuleIds: new Set(moduleIds),
    solvedExerciseIds: new Set(solvedIds),
  };
  const previous = challenges.find(({ id }) => id === previousId);
  return findNextChallenge(challenges, progress, previous)?.id;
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
