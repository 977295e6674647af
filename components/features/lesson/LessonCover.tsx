import type { ReactNode } from 'react';

import { CoverBanner } from '@/components/course/Cover';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';

interface LessonCoverProps {
  lesson: Lesson;
  activityCount: number;
}

export function LessonCover({ lesson, activityCount }: LessonCoverProps): ReactNode {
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
