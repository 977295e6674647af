import { useEffect } from 'react';

import { navigationRef } from '@/src/navigation/navigationRef';
import { useServices } from '@/src/services/ServicesContext';
import { dismissOverlays } from '@/src/stores/openOverlays';

function openDailyTab(): void {
  dismissOverlays();
  navigationRef.navigate('Tabs', { screen: 'DailyTab' }, { pop: true });
}

/** Opens Daily on a tap on the reminder. The caller must mount after the navigator. */
export function useReminderNavigation(): void {
  const { reminderScheduler } = useServices();
  useEffect(() => reminderScheduler.subscribeToTaps(openDailyTab), [reminderScheduler]);
}
