import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentIconTile } from '@/components/course/ContentIconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { countMistakesByLesson, type GradedAnswer } from '@/src/domain/testAttempts';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';

/** Each review card links to its own lesson, so this list names only the most missed. */
const MAX_LESSON_COUNT = 4;

export function LessonsToReread({ mistakes }: { mistakes: GradedAnswer[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const lessonMistakes = countMistakesByLesson(mistakes).slice(0, MAX_LESSON_COUNT);
  return (
    <>
      <SectionLabel label={t('tests.result.lessonsToReread')} />
      <ListCard>
        {lessonMistakes.map(({ lessonId, mistakeCount }) => {
          const lesson = catalog.getLesson(lessonId);
          const module = catalog.getModule(lesson.moduleId);
          return (
            <LinkRow
              key={lessonId}
              leading={<ContentIconTile item={module} />}
              title={lesson.title}
              detail={t('tests.result.mistakeCount', { order: module.order, count: mistakeCount })}
              onPress={() => navigation.navigate('Lesson', { lessonId, isLookup: true })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
