import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { recordPracticeAnswer } from '@/src/database/repositories/answerEvents';
import { countReviewedItems, listLatestAnswers } from '@/src/database/repositories/answerHistory';
import { listPracticeCards } from '@/src/database/repositories/practiceCards';
import { getStudiedLessonIds } from '@/src/domain/courseMastery';
import { listPracticeItems, type PracticeItem } from '@/src/domain/practiceItems';
import {
  createReviewRound,
  createTopicRound,
  type PracticeAnswer,
  type Round,
} from '@/src/domain/practiceRound';
import { getReviewQueue, type CardSchedule, type ReviewQueue } from '@/src/domain/reviewQueue';
import type { PracticeRoundParams } from '@/src/navigation/routes';
import { useCatalog } from '@/src/services/useCatalog';
import { useToday } from '@/src/services/useToday';
import { toLocalDate, type LocalDate } from '@/src/time/localDate';
import { toWallClock } from '@/src/time/wallClock';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useOneTimeQuery, useStartupQuery, type DatabaseQuery } from './databaseQuery';
import { useLearnerLevel } from './learnerLevel';
import { useCourseProgress } from './lessonProgress';
import { useMasteryAnswers } from './mastery';
import { ANSWER_RESOURCES } from './queryKeys';
import { testsOverviewQuery } from './testAttempts';

interface ReviewState {
  cards: CardSchedule[];
  /** The date of the read, to which reviewedCount applies. */
  date: LocalDate;
  reviewedCount: number;
}

export const reviewStateQuery: DatabaseQuery<ReviewState> = {
  key: ['practiceCards'],
  async read(reader, now) {
    const date = toLocalDate(toWallClock(now));
    const cards = await listPracticeCards(reader);
    return { cards, date, reviewedCount: await countReviewedItems(reader, date) };
  },
};

function usePracticeItems(): PracticeItem[] {
  const catalog = useCatalog();
  const today = useToday();
  const { summaries } = useStartupQuery(testsOverviewQuery);
  const takenTestIds = summaries.map(({ testId }) => testId);
  return listPracticeItems(catalog, takenTestIds, today);
}

export function useReviewQueue(): ReviewQueue {
  const today = useToday();
  const items = usePracticeItems();
  const answers = useMasteryAnswers();
  const { completedLessonIds } = useCourseProgress();
  const { cards, date, reviewedCount } = useStartupQuery(reviewStateQuery);
  return getReviewQueue(cards, {
    items,
    completedLessonIds,
    studiedLessonIds: getStudiedLessonIds(completedLessonIds, answers),
    reviewedCount: date === today ? reviewedCount : 0,
    today,
  });
}

/** Selects the items once, when the caller mounts. */
export function usePracticeRound(params: PracticeRoundParams): UseQueryResult<Round> {
  const today = useToday();
  const items = usePracticeItems();
  const queue = useReviewQueue();
  const { practiceLessons, levelLessons } = useLearnerLevel();

  function listLessonIds(): string[] {
    if (params.type === 'lessons') return params.lessonIds;
    if (params.type === 'review') return queue.lessonIds;
    return (params.type === 'mixed' ? practiceLessons : levelLessons).map(({ id }) => id);
  }

  return useOneTimeQuery({
    key: ['answerEvents', 'round'],
    async read(reader) {
      const lessonIds = new Set(listLessonIds());
      const lessonItems = items.filter(({ lessonId }) => lessonIds.has(lessonId));
      const itemIds = lessonItems.map(({ id }) => id);
      const history = { latestAnswers: await listLatestAnswers(reader, itemIds), today };
      return params.type === 'review'
        ? createReviewRound(queue.mistakes, lessonItems, history)
        : createTopicRound(lessonItems, history, params.itemCount);
    },
  });
}

/** Succeeds at the commit, because the feedback needs none of the data that is then refetched. */
export function useRecordPracticeAnswer(): DatabaseMutation<PracticeAnswer> {
  const queryClient = useQueryClient();
  return useDatabaseMutation(recordPracticeAnswer, [], {
    onCommit() {
      for (const resource of ANSWER_RESOURCES) {
        void queryClient.invalidateQueries({ queryKey: [resource], refetchType: 'all' });
      }
    },
  });
}
