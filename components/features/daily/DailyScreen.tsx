import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderButton } from '@/components/layout/HeaderButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { getBestStreak, getCurrentStreak, isStreakMilestone } from '@/src/domain/streak';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useDailyStatus } from '@/src/queries/daily';

import { DailyPage } from './DailyPage';
import { NewDayBanner } from './NewDayBanner';
import { useDailyPage } from './useDailyPage';

export function DailyScreen(): ReactNode {
  const navigation = useRootNavigation();
  const status = useDailyStatus();
  const [milestone, setMilestone] = useState<number | null>(null);
  const page = useDailyPage(status);
  const isToday = page.date === status.today;
  const currentStreak = getCurrentStreak(status.streaks, page.date);
  const bestStreak = getBestStreak(status.streaks);
  return (
    <Screen hasHeaderGradient>
      <TabHeader
        title={t('daily.title')}
        caption={t('daily.streak.summary', { currentStreak, bestStreak })}
      >
        <HeaderButton
          icon={CalendarDays}
          label={t('daily.openHistory')}
          onPress={() => navigation.navigate('DailyHistory')}
        />
      </TabHeader>
      <View className="flex-1">
        <DailyPage
          key={page.date}
          page={page}
          entry={status.recentEntries.find((entry) => entry.date === page.date)}
          isToday={isToday}
          currentStreak={currentStreak}
          onAnswered={(streak) => setMilestone(isStreakMilestone(streak) ? streak : null)}
        />
        {!isToday && <NewDayBanner onPress={page.showToday} />}
      </View>
      {milestone !== null && (
        <Dialog
          isCelebration
          title={t('daily.milestone.title', { count: milestone })}
          message={t('daily.milestone.message', { nextCount: milestone + 1 })}
          onDismiss={() => setMilestone(null)}
        >
          <Button label={t('daily.milestone.dismiss')} onPress={() => setMilestone(null)} />
        </Dialog>
      )}
    </Screen>
  );
}
