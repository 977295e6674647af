import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { Mascot } from '@/components/ui/Mascot';
import type { Lesson } from '@/src/content/types';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';

interface CompletionBannerProps {
  lesson: Lesson;
  onOpenLesson: (lessonId: string) => void;
}

/** Ends a completed lesson with the next step. */
export function CompletionBanner({ lesson, onOpenLesson }: CompletionBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { lessons } = useCatalog();
  const isCompleted = useCourseProgress().completedLessonIds.has(lesson.id);
  if (!isCompleted) return null;

  const nextLesson = lessons[lessons.indexOf(lesson) + 1];
  return (
    <ListCard>
      <LinkRow
        leading={<Mascot pose="success" size={64} />}
        title={t('learn.lesson.completeTitle')}
        titleColor="primary"
        detail={
          nextLesson
            ? t('learn.lesson.nextLesson', { title: nextLesson.title })
            : t('learn.lesson.browseModules')
        }
        onPress={() => (nextLesson ? onOpenLesson(nextLesson.id) : navigation.popTo('Modules'))}
      />
    </ListCard>
  );
}
