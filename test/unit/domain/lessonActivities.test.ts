import { getLessonScore, listLessonActivities } from '@/src/domain/lessonActivities';

const LESSON = {
  blocks: [
    { type: 'text', text: 'Prose' },
    { type: 'task', taskId: 'task' },
    { type: 'check', checkId: 'check' },
  ],
  exercises: [{ id: 'exercise' }],
  answers: {},
  solvedExerciseIds: new Set<string>(),
};

function scoreLesson(overrides) {
  return getLessonScore(listLessonActivities({ ...LESSON, ...overrides }));
}

describe('listLessonActivities', () => {
  it('lists tasks, checks and exercises in page order', () => {
    expect(listLessonActivities(LESSON)).toMatchObject([
      { id: 'task', blockIndex: 1 },
      { id: 'check', blockIndex: 2 },
      { id: 'exercise' },
    ]);
  });

  it('marks each activity as done independently', () => {
    const activities = listLessonActivities({
      ...LESSON,
      answers: { check: { isDone: true } },
      solvedExerciseIds: new Set(['exercise']),
    });

    expect(activities.map(({ isDone }) => isDone)).toEqual([false, true, true]);
  });
});

describe('getLessonScore', () => {
  it('counts the correct first answers', () => {
    const answers = {
      task: { isFirstAnswerCorrect: false },
      check: { isFirstAnswerCorrect: true },
    };

    expect(scoreLesson({ answers })).toMatchObject({ correctItemCount: 1, answeredItemCount: 2 });
  });

  it('ignores an answer to an item that the lesson lacks', () => {
    const answers = { removed: { isFirstAnswerCorrect: true } };

    expect(scoreLesson({ answers })).toMatchObject({ correctItemCount: 0, answeredItemCount: 0 });
  });

  it("counts only the lesson's own solved exercises", () => {
    expect(
      scoreLesson({ solvedExerciseIds: new Set(['exercise', 'other']) }).solvedExerciseCount,
    ).toBe(1);
  });
});
