import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverBanner } from '@/components/course/Cover';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/src/content/types';
import { useCatalog } from '@/src/services/useCatalog';

interface LessonCoverProps {
  lesson: Lesson;
  activityCount: number;
}

export function LessonCover({ lesson, activityCount }: LessonCoverProps): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const lessonCount = catalog.getModuleLessons(lesson.moduleId).length;
  return (
    <CoverBanner
      module={catalog.getModule(lesson.moduleId)}
      overline={t('learn.lessonPosition', { order: lesson.order, total: lessonCount })}
      title={lesson.title}
      titleRole="heading"
      className="rounded-card"
    >
      <Text variant="caption" color="onHero">
        {t('learn.lesson.coverDetail', { minutes: lesson.estMinutes, count: activityCount })}
      </Text>
    </CoverBanner>
  );
}
