import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow, PressableRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useSettings, useUpdateSettings } from '@/src/queries/settings';
import { useServices } from '@/src/services/ServicesContext';

export function ReminderTimeRow(): ReactNode {
  const { TimePicker } = useServices();
  const { reminderTime } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveTime(time: string): void {
    setIsPickerOpen(false);
    updateSettings.mutate({ reminderTime: time });
  }

  return (
    <>
      <PressableRow
        aria-label={t('settings.reminder.timeValue', { time: reminderTime })}
        onPress={() => setIsPickerOpen(true)}
      >
        <ListRow
          title={t('settings.reminder.time')}
          leading={<IconTile icon={Clock} tone="primary" />}
          trailing={
            <View className="min-h-11 justify-center rounded-full bg-surface-muted px-[18px]">
              <Text variant="labelSmall" isScaleLimited>
                {reminderTime}
              </Text>
            </View>
          }
        />
      </PressableRow>
      {isPickerOpen && (
        <TimePicker
          initialTime={reminderTime}
          onConfirm={saveTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
