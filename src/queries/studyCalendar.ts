import type { UseQueryResult } from '@tanstack/react-query';

import { countAnswersByDate } from '@/src/database/repositories/answerHistory';
import { getStudyRange, listStudyDays, type StudyDay } from '@/src/domain/studyCalendar';
import { useToday } from '@/src/services/useToday';

import { usePagedQuery, useStartupQuery } from './databaseQuery';
import { lessonProgressQuery } from './lessonProgress';

interface StudyDaysQuery extends Pick<UseQueryResult, 'isError' | 'refetch'> {
  data: StudyDay[] | undefined;
}

export function useStudyDays(): StudyDaysQuery {
  const range = getStudyRange(useToday());
  const lessonRecords = useStartupQuery(lessonProgressQuery);
  const { data, isError, refetch } = usePagedQuery({
    key: ['answerEvents', 'countsByDate', range],
    read: (reader) => countAnswersByDate(reader, range),
  });
  return { data: data && listStudyDays(range, data, lessonRecords), isError, refetch };
}
