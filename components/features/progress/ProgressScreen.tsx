import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StackHeader } from '@/components/layout/StackHeader';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { MAX_PLACEMENT_QUESTION_COUNT } from '@/src/domain/placement';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useStudyDays } from '@/src/queries/studyCalendar';

import { ProgressTotals } from './ProgressTotals';
import { StudyCalendar } from './StudyCalendar';
import { WeakLessons } from './WeakLessons';

export function ProgressScreen({ navigation }: RootScreenProps<'Progress'>): ReactNode {
  const studyDaysQuery = useStudyDays();
  return (
    <Screen>
      <StackHeader title={t('progress.title')} />
      <QueryBoundary query={studyDaysQuery}>
        {(studyDays) => (
          <ScreenScrollView>
            <ProgressTotals />
            <StudyCalendar days={studyDays} />
            <WeakLessons />
            <ListCard>
              <LinkRow
                leading={<IconTile icon={Compass} tone="accent" />}
                title={t('progress.placement.title')}
                detail={t('progress.placement.detail', { count: MAX_PLACEMENT_QUESTION_COUNT })}
                onPress={() => navigation.navigate('Placement')}
              />
            </ListCard>
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}
