import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverTile } from '@/components/course/Cover';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SearchButton } from '@/components/layout/SearchButton';
import { TabHeader } from '@/components/layout/TabHeader';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Lesson } from '@/src/content/types';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useLearnerLevel } from '@/src/queries/learnerLevel';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useCatalog } from '@/src/services/useCatalog';
import { useClockValue } from '@/src/services/useClockValue';
import { formatWeekdayDate, getDayPeriod } from '@/src/time/formatDate';

import { ContinueCard } from './ContinueCard';
import { CourseProgressCard } from './CourseProgressCard';

const UP_NEXT_COUNT = 3;

function UpNextRow({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const module = useCatalog().getModule(lesson.moduleId);
  return (
    <LinkRow
      leading={<CoverTile module={module} />}
      title={lesson.title}
      detail={t('learn.home.upNextDetail', { order: module.order, minutes: lesson.estMinutes })}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}

/** `children` are the cards that other features contribute. */
export function HomeScreen({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dateLabel = useClockValue(formatWeekdayDate);
  const dayPeriod = useClockValue(getDayPeriod);
  const { lastOpenedLesson, remainingLessons } = useCourseProgress();
  const { nextLesson } = useLearnerLevel();
  // nextLesson is on the Continue card.
  const upNextLessons = nextLesson
    ? remainingLessons.slice(remainingLessons.indexOf(nextLesson) + 1).slice(0, UP_NEXT_COUNT)
    : [];

  return (
    <Screen hasHeaderGradient>
      <TabHeader
        caption={lastOpenedLesson ? dateLabel : t('learn.home.welcome')}
        title={
          lastOpenedLesson ? t(`learn.home.greeting.${dayPeriod}`) : t('learn.home.firstTitle')
        }
      >
        <SearchButton />
      </TabHeader>
      <ScreenScrollView>
        <ContinueCard />
        <CourseProgressCard />
        {children}
        {upNextLessons.length > 0 && (
          <>
            <SectionLabel label={t('learn.home.upNext')} />
            <ListCard>
              {upNextLessons.map((lesson) => (
                <UpNextRow key={lesson.id} lesson={lesson} />
              ))}
            </ListCard>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
