import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SearchButton } from '@/components/layout/SearchButton';
import { TabHeader } from '@/components/layout/TabHeader';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useCourseProgress } from '@/src/queries/lessonProgress';
import { useMasteryAnswers } from '@/src/queries/mastery';
import { useReviewQueue } from '@/src/queries/practice';
import { useClockValue } from '@/src/services/useClockValue';
import { formatWeekdayDate, getDayPeriod } from '@/src/time/formatDate';

import { ContinueCard } from './ContinueCard';
import { CourseProgressCard } from './CourseProgressCard';
import { HomeTiles } from './HomeTiles';
import { PlacementCard } from './PlacementCard';
import { Suggestions } from './Suggestions';

/** `children` are the cards that other features contribute. */
export function HomeScreen({ children }: { children?: ReactNode }): ReactNode {
  const navigation = useRootNavigation();
  const dateLabel = useClockValue(formatWeekdayDate);
  const dayPeriod = useClockValue(getDayPeriod);
  const { lastOpenedLesson } = useCourseProgress();
  const answers = useMasteryAnswers();
  const { dueCount } = useReviewQueue();
  const isFirstUse = !lastOpenedLesson && answers.length === 0;

  return (
    <Screen hasHeaderGradient>
      <TabHeader
        caption={isFirstUse ? t('learn.home.welcome') : dateLabel}
        title={isFirstUse ? t('learn.home.firstTitle') : t(`learn.home.greeting.${dayPeriod}`)}
      >
        <SearchButton />
      </TabHeader>
      <ScreenScrollView>
        <ContinueCard />
        <PlacementCard />
        <CourseProgressCard />
        {children}
        <HomeTiles dueCount={dueCount} />
        <Suggestions dueCount={dueCount} />
        <ListCard>
          <LinkRow
            leading={<IconTile icon={ChartNoAxesColumn} tone="primary" />}
            title={t('progress.title')}
            detail={t('learn.home.progressDetail')}
            onPress={() => navigation.navigate('Progress')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
