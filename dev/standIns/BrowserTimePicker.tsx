import { TimePickerSheet } from '@/components/features/settings/reminder/TimePickerSheet';
import { t } from '@/src/i18n/i18n';
import type { TimePickerProps } from '@/src/services/timePicker';
import { FONT_FAMILIES } from '@/src/theme/fonts';
import { useColors, useThemeScheme } from '@/src/theme/ThemeContext';
import type { ReactNode } from 'react';

/** Stands in for the native time picker, which has no browser build. */
export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  const colors = useColors();
  const colorScheme = useThemeScheme();
  return (
    <TimePickerSheet
      {...props}
      renderInput={(_time, onChange) => (
        <input
          type="time"
          aria-label={t('settings.reminder.time')}
          defaultValue={props.initialTime}
          // `value` is empty while the time is incomplete.
          onChange={({ target }) => onChange(target.value || props.initialTime)}
          style={{
            colorScheme,
            margin: 16,
            padding: '16px 24px',
            borderRadius: 20,
            border: `1px solid ${colors.border}`,
            background: colors.surface,
            color: colors.text,
            font: `32px ${FONT_FAMILIES.bold}`,
          }}
        />
      )}
    />
  );
}
