import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { DailyStatus } from '@/src/domain/daily';
import { useFontScale } from '@/src/theme/useFontScale';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { WeekStrip } from './WeekStrip';

/** Scales with system text. When less is left, `trailing` wraps to its own line. */
const MIN_TITLE_WIDTH = 120;

interface StreakCardProps {
  status: DailyStatus;
  currentStreak: number;
  detail: string;
  trailing: ReactNode;
}

export function StreakCard({
  status,
  currentStreak,
  detail,
  trailing,
}: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const isCompact = useIsCompactWidth();
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="flex-1" style={{ minWidth: MIN_TITLE_WIDTH * fontScale }}>
          <ListRow
            leading={
              !isCompact && (
                <IconTile icon={Flame} tone={currentStreak > 0 ? 'streak' : 'neutral'} />
              )
            }
            title={t('daily.streak.title', { count: currentStreak })}
            detail={detail}
          />
        </View>
        {trailing}
      </View>
      <WeekStrip today={status.today} streaks={status.streaks} />
    </Card>
  );
}
