import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { logError } from '@/src/logging/logError';
import type { TimePickerProps } from '@/src/services/timePicker';
import { useThemeScheme } from '@/src/theme/ThemeContext';
import { formatTimeOfDay, parseTimeOfDay, TIME_OF_DAY_ZONE } from '@/src/time/timeOfDay';

import { TimePickerSheet } from './TimePickerSheet';

function AndroidTimePicker({ initialTime, onConfirm, onDismiss }: TimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      timeZoneName: TIME_OF_DAY_ZONE,
      value: parseTimeOfDay(initialTime),
      onValueChange: (_event, date) => onConfirm(formatTimeOfDay(date)),
      onDismiss,
      onError: (error) => {
        logError(`Cannot open the time picker at initialTime ${initialTime}`, error);
        onDismiss();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

function IosTimePicker(props: TimePickerProps): ReactNode {
  const scheme = useThemeScheme();
  return (
    <TimePickerSheet
      {...props}
      renderInput={(time, onChange) => (
        <DateTimePicker
          testID="time-picker"
          mode="time"
          display="spinner"
          // iOS has no `is24Hour`; this locale gives the 24-hour clock that Settings shows.
          locale="en-GB"
          themeVariant={scheme}
          timeZoneName={TIME_OF_DAY_ZONE}
          value={parseTimeOfDay(time)}
          onValueChange={(_event, date) => onChange(formatTimeOfDay(date))}
        />
      )}
    />
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
