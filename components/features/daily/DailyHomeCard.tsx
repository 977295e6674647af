import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { getCurrentStreak } from '@/src/domain/streak';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useDailyStatus } from '@/src/queries/daily';
import { useFontScale } from '@/src/theme/useFontScale';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';
import { includesDate } from '@/src/time/localDate';

import { WeekStrip } from './WeekStrip';

/** Scales with system text. Below this width, the trailing element wraps to its own line. */
const MIN_TITLE_WIDTH = 120;

/** Not a `Button`, because the whole card is one and buttons must not nest. */
function AnswerPill({ isFilled }: { isFilled: boolean }): ReactNode {
  return (
    <View className="min-h-11 justify-center overflow-hidden rounded-full bg-primary-soft px-[18px]">
      {isFilled && <GradientFill />}
      <Text variant="labelSmall" color={isFilled ? 'onPrimary' : 'primary'} isScaleLimited>
        {t('daily.homeCard.answer')}
      </Text>
    </View>
  );
}

export function DailyHomeCard(): ReactNode {
  const navigation = useRootNavigation();
  const fontScale = useFontScale();
  const isCompact = useIsCompactWidth();
  const status = useDailyStatus();
  const currentStreak = getCurrentStreak(status.streaks, status.today);
  const isAnswered = includesDate(status.streaks, status.today);
  const unansweredState = currentStreak > 0 ? 'pending' : 'inactive';
  const detail = t(`daily.homeCard.states.${isAnswered ? 'answered' : unansweredState}`);
  const tone = currentStreak > 0 ? 'streak' : 'neutral';
  return (
    <PressableScale
      aria-label={t('daily.homeCard.label', { count: currentStreak, detail })}
      pressedScale={0.98}
      onPress={() => navigation.navigate('Tabs', { screen: 'DailyTab' })}
    >
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="flex-1" style={{ minWidth: MIN_TITLE_WIDTH * fontScale }}>
            <ListRow
              leading={!isCompact && <IconTile icon={Flame} tone={tone} />}
              title={t('daily.streak.title', { count: currentStreak })}
              detail={detail}
            />
          </View>
          {isAnswered ? (
            <Icon icon={ChevronRight} color="textMuted" />
          ) : (
            <AnswerPill isFilled={currentStreak > 0} />
          )}
        </View>
        <WeekStrip today={status.today} streaks={status.streaks} />
      </Card>
    </PressableScale>
  );
}
