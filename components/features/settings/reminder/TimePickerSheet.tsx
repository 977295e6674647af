import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { t } from '@/src/i18n/i18n';
import type { TimePickerProps } from '@/src/services/timePicker';

interface TimePickerSheetProps extends TimePickerProps {
  renderInput: (time: string, onChange: (time: string) => void) => ReactNode;
}

/** Wraps an input that reports every change, so that only the saved time is confirmed. */
export function TimePickerSheet({
  initialTime,
  onConfirm,
  onDismiss,
  renderInput,
}: TimePickerSheetProps): ReactNode {
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet title={t('settings.reminder.pickerTitle')} onDismiss={onDismiss}>
      <View className="gap-3 px-5 pb-5">
        <View className="items-center">{renderInput(time, setTime)}</View>
        <Button label={t('settings.reminder.save')} onPress={() => onConfirm(time)} />
      </View>
    </Sheet>
  );
}
