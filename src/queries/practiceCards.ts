import { useMemo } from 'react';

import { listPracticeCards, recordPracticeAnswer } from '@/src/database/repositories/practiceCards';
import type { QuestionAnswer } from '@/src/domain/answerEvents';
import { getPracticeQueue, type PracticeCard, type PracticeQueue } from '@/src/domain/practice';
import { useCatalog } from '@/src/services/useCatalog';
import { useToday } from '@/src/services/useToday';

import { useDatabaseMutation, type DatabaseMutation } from './databaseMutation';
import { useStartupQuery, type DatabaseQuery } from './databaseQuery';
import { useCourseProgress } from './lessonProgress';

export const practiceCardsQuery: DatabaseQuery<PracticeCard[]> = {
  key: ['practiceCards'],
  read: listPracticeCards,
};

export function usePracticeQueue(): PracticeQueue {
  const catalog = useCatalog();
  const today = useToday();
  const { completedLessonIds } = useCourseProgress();
  const cards = useStartupQuery(practiceCardsQuery);
  return useMemo(
    () => getPracticeQueue(cards, { catalog, completedLessonIds, today }),
    [cards, catalog, completedLessonIds, today],
  );
}

export function useRecordPracticeAnswer(): DatabaseMutation<QuestionAnswer> {
  return useDatabaseMutation(recordPracticeAnswer, ['practiceCards']);
}
