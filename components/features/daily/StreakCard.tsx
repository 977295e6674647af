import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompactWidth } from '@/components/layout/useIsCompactWidth';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { DailyStatus } from '@/src/queries/daily';

import { WeekStrip } from './WeekStrip';

interface StreakCardProps {
  status: DailyStatus;
  detail: string;
  trailing: ReactNode;
}

export function getStreakState({
  todayEntry,
  currentStreak,
}: DailyStatus): 'answered' | 'pending' | 'inactive' {
  if (todayEntry) return 'answered';
  return currentStreak > 0 ? 'pending' : 'inactive';
}

export function StreakCard({ status, detail, trailing }: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const { currentStreak, today, answeredDates } = status;
  return (
    <Card className="gap-3">
      <ListRow
        leading={
          !isCompact && <IconTile icon={Flame} tone={currentStreak > 0 ? 'streak' : 'neutral'} />
        }
        title={t('daily.streak.title', { count: currentStreak })}
        detail={detail}
        trailing={trailing}
      />
      <WeekStrip today={today} answeredDates={answeredDates} />
    </Card>
  );
}
