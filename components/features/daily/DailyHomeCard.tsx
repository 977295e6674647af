import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/GradientFill';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { getCurrentStreak } from '@/src/domain/streak';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useDailyStatus } from '@/src/queries/daily';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';
import { includesDate } from '@/src/time/localDate';

import { StreakCard } from './StreakCard';

/** Not a `Button`, because the whole card is one and buttons must not nest. */
function AnswerPill(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 justify-center overflow-hidden rounded-full px-[18px]">
      <GradientFill />
      <Text variant="labelSmall" color="onPrimary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('daily.homeCard.answer')}
      </Text>
    </View>
  );
}

export function DailyHomeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useDailyStatus();
  const currentStreak = getCurrentStreak(status.streaks, status.today);
  const isAnswered = includesDate(status.streaks, status.today);
  const unansweredState = currentStreak > 0 ? 'pending' : 'inactive';
  const detail = t(`daily.homeCard.states.${isAnswered ? 'answered' : unansweredState}`);
  return (
    <PressableScale
      aria-label={t('daily.homeCard.label', { count: currentStreak, detail })}
      pressedScale={0.98}
      onPress={() => navigation.navigate('Tabs', { screen: 'DailyTab' })}
    >
      <StreakCard
        status={status}
        currentStreak={currentStreak}
        detail={detail}
        trailing={isAnswered ? <Icon icon={ChevronRight} color="textMuted" /> : <AnswerPill />}
      />
    </PressableScale>
  );
}
