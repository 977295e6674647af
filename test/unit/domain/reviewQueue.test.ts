import { getReviewQueue } from '@/src/domain/reviewQueue';

const lessonIds = Array.from({ length: 30 }, (_, index) => `completed-${index}`);
const checks = lessonIds.map((_, index) => ({ id: `check-${index}`, lessonId: 'loops' }));
const backlogIds = [...lessonIds.map((id) => `lesson/${id}`), ...checks.map(({ id }) => id)];

function getQueue(cardIds: string[], contextOverrides = {}, cardOverrides = {}) {
  const cards = cardIds.map((id) => ({
    id,
    reviewedDate: '2026-06-01',
    dueDate: '2026-06-02',
    ...cardOverrides,
  }));
  return getReviewQueue(cards, {
    items: [...checks, { id: 'daily', lessonId: 'classes', pool: 'daily' }],
    completedLessonIds: new Set([...lessonIds, 'loops']),
    studiedLessonIds: new Set(),
    reviewedCount: 0,
    today: '2027-01-08',
    ...contextOverrides,
  });
}

describe('getReviewQueue', () => {
  it('splits ten reviews evenly between a backlog of mistakes and one of lessons', () => {
    const { mistakes, lessonIds } = getQueue(backlogIds);

    expect([mistakes.length, lessonIds.length]).toEqual([5, 5]);
  });

  it('gives lessons the share that mistakes leave unused', () => {
    const { mistakes, lessonIds } = getQueue(backlogIds.slice(0, 32));

    expect([mistakes.length, lessonIds.length]).toEqual([2, 8]);
  });

  it('defers the backlog to tomorrow after ten reviews', () => {
    expect(getQueue(backlogIds, { reviewedCount: 10 })).toMatchObject({
      dueCount: 0,
      daysUntilNextReview: 1,
    });
  });

  it('omits a lesson that has a due mistake', () => {
    expect(getQueue(['lesson/loops', 'check-0'])).toMatchObject({ dueCount: 1, lessonIds: [] });
  });

  it.each(['lesson/incomplete', 'not-among-the-items', 'daily'])('omits the card %s', (cardId) => {
    expect(getQueue([cardId])).toMatchObject({ dueCount: 0, daysUntilNextReview: undefined });
  });

  it('includes a daily question once its lesson has been studied', () => {
    expect(getQueue(['daily'], { studiedLessonIds: new Set(['classes']) }).dueCount).toBe(1);
  });

  it('counts the days until a card is due', () => {
    expect(getQueue(['check-0'], {}, { dueDate: '2027-01-11' }).daysUntilNextReview).toBe(3);
  });
});
