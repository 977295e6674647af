import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { CoverTile } from '@/components/course/Cover';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { countMistakesByLesson, type GradedAnswer } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCatalog } from '@/src/services/useCatalog';

const COLLAPSED_LESSON_COUNT = 4;

/** `reread` applies only when the learner has opened the lesson of every mistake. */
export type ReadingVerb = 'read' | 'reread';

interface LessonsToReadProps {
  mistakes: GradedAnswer[];
  readingVerb: ReadingVerb;
}

export function LessonsToRead({ mistakes, readingVerb }: LessonsToReadProps): ReactNode {
  const navigation = useRootNavigation();
  const catalog = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);
  const lessonMistakes = countMistakesByLesson(mistakes);
  const visibleCount = isExpanded ? lessonMistakes.length : COLLAPSED_LESSON_COUNT;
  return (
    <>
      <SectionLabel label={t(`tests.result.${readingVerb}.title`)} />
      <ListCard>
        {lessonMistakes.slice(0, visibleCount).map(({ lessonId, mistakeCount }) => {
          const lesson = catalog.getLesson(lessonId);
          const module = catalog.getModule(lesson.moduleId);
          return (
            <LinkRow
              key={lessonId}
              leading={<CoverTile module={module} />}
              title={lesson.title}
              detail={t('tests.result.mistakeCount', { order: module.order, count: mistakeCount })}
              onPress={() => navigation.navigate('Lesson', { lessonId, isLookup: true })}
            />
          );
        })}
        {visibleCount < lessonMistakes.length && (
          <LinkRow
            title={t('tests.result.showAllLessons', { count: lessonMistakes.length })}
            titleColor="primary"
            trailing={<Icon icon={ChevronDown} color="primary" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  );
}
