import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, pressByRole } from '@/test/support/interactions';
import { flushUpdates, renderApp } from '@/test/support/renderApp';

const route = { name: 'Settings' } as const;
const openAndroidPicker = jest.mocked(DateTimePickerAndroid.open);

async function pickTime(hour: number, minute: number) {
  const date = new Date(Date.UTC(2027, 0, 15, hour, minute));
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  await pressButton(/^Reminder time/);
  if (Platform.OS === 'android') {
    await act(async () => openAndroidPicker.mock.lastCall?.[0].onValueChange?.(event, date));
    await flushUpdates();
  } else {
    fireEvent(screen.getByTestId('time-picker'), 'valueChange', event, date);
    await pressButton('Save');
  }
}

describe('reminder', () => {
  it('is rescheduled when the time changes', async () => {
    const { reminderScheduler } = await renderApp({ route });
    await pressByRole('switch', 'Daily reminder');

    await pickTime(20, 0);

    expect(screen.getByRole('button', { name: 'Reminder time, 20:00' })).toBeVisible();
    expect(reminderScheduler.scheduledReminder?.time).toBe('20:00');
  });

  it('stays off when only the time changes', async () => {
    const { reminderScheduler } = await renderApp({ route });

    await pickTime(0, 5);

    expect(screen.getByRole('button', { name: 'Reminder time, 00:05' })).toBeVisible();
    expect(reminderScheduler.scheduledReminder).toBeNull();
  });
});
