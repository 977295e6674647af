import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScrollIntoView } from '@/components/layout/useScrollIntoView';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { LinkRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { useSettings, useUpdateSettings } from '@/src/queries/settings';
import { useServices } from '@/src/services/ServicesContext';

import {
  reportPermissionDenied,
  reportPermissionGranted,
  usePermissionStore,
} from './permissionStore';
import { ReminderTimeRow } from './ReminderTimeRow';

export function ReminderCard(): ReactNode {
  const { requestPermission, openPermissionSettings, openExactAlarmSettings } =
    useServices().reminderScheduler;
  const { reminderEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const isPermissionDenied = usePermissionStore((state) => state.isDenied);
  const [isEnabling, setIsEnabling] = useState(false);
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const hasExactAlarmRow = reminderEnabled && openExactAlarmSettings !== undefined;
  const cardRef = useScrollIntoView(
    hasRequestedPermission && !isEnabling && (isPermissionDenied || hasExactAlarmRow),
  );

  /** useReminderSync schedules the reminder once the setting is stored. */
  async function enableReminder(): Promise<void> {
    setIsEnabling(true);
    setHasRequestedPermission(true);
    const isGranted = await requestPermission().catch((error: unknown) => {
      logError('Cannot request the notification permission', error);
      return false;
    });
    if (isGranted) {
      reportPermissionGranted();
      updateSettings.mutate({ reminderEnabled: true }, { onSettled: () => setIsEnabling(false) });
    } else {
      setIsEnabling(false);
      reportPermissionDenied();
    }
  }

  function handleSwitchChange(isChecked: boolean): void {
    if (isEnabling) return;
    if (isChecked) void enableReminder();
    else updateSettings.mutate({ reminderEnabled: false });
  }

  return (
    <View ref={cardRef}>
      <ListCard>
        <SwitchRow
          title={t('settings.reminder.dailyReminder')}
          leading={<IconTile icon={Bell} tone="primary" />}
          isChecked={reminderEnabled || isEnabling}
          onChange={handleSwitchChange}
        />
        <ReminderTimeRow />
        {isPermissionDenied && (
          <LinkRow
            title={t('settings.reminder.openSystemSettings')}
            detail={t('settings.reminder.openSystemSettingsDetail')}
            leading={<IconTile icon={BellOff} tone="warning" />}
            onPress={() => void openPermissionSettings()}
          />
        )}
        {hasExactAlarmRow && (
          <LinkRow
            title={t('settings.reminder.exactAlarms')}
            detail={t('settings.reminder.exactAlarmsDetail')}
            leading={<IconTile icon={AlarmClock} tone="info" />}
            onPress={() => void openExactAlarmSettings()}
          />
        )}
      </ListCard>
    </View>
  );
}
