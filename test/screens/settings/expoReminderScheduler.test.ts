import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from '@/src/services/expoReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP_RESPONSE = { notification: { request: { identifier: 'daily-reminder' } } };

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

describe('permission', () => {
  it('is read without a prompt', async () => {
    expect(await createExpoReminderScheduler().hasPermission()).toBe(true);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('uses `status` when `granted` differs from it', async () => {
    library.requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });

    expect(await createExpoReminderScheduler().requestPermission()).toBe(false);
  });
});

if (Platform.OS === 'android') {
  describe('channel', () => {
    it('is created before the permission request', async () => {
      await createExpoReminderScheduler().requestPermission();

      expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
        library.requestPermissionsAsync.mock.invocationCallOrder[0]!,
      );
    });

    it('may fail to be created', async () => {
      library.setNotificationChannelAsync.mockRejectedValueOnce(new Error('No channel provider'));

      expect(await createExpoReminderScheduler().requestPermission()).toBe(true);
    });

    it('counts as a denied permission when the user has blocked it', async () => {
      library.setNotificationChannelAsync.mockResolvedValueOnce({
        importance: Notifications.AndroidImportance.NONE,
      });

      expect(await createExpoReminderScheduler().hasPermission()).toBe(false);
    });
  });
}

describe('schedule', () => {
  it('uses a daily trigger', async () => {
    await createExpoReminderScheduler().scheduleDaily('07:05', 'Keep your streak going');

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily-reminder',
      content: { title: 'Your daily Python question', body: 'Keep your streak going', sound: true },
      trigger: { type: 'daily', channelId: 'daily-reminder', hour: 7, minute: 5 },
    });
  });

  // expo-notifications replaces a scheduled request that has the same identifier.
  it('reuses its identifier after a restart and a change of time', async () => {
    await createExpoReminderScheduler().scheduleDaily('19:00', 'Keep your streak going');
    await createExpoReminderScheduler().scheduleDaily('20:00', 'Keep your streak going');

    expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ identifier: 'daily-reminder', trigger: { hour: 19 } }],
      [{ identifier: 'daily-reminder', trigger: { hour: 20 } }],
    ]);
  });

  it('is cancelled by its identifier', async () => {
    await createExpoReminderScheduler().cancel();

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
  });
});

describe('notification', () => {
  it('shows in the foreground', async () => {
    createExpoReminderScheduler();

    const [handler] = library.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports the tap that started the app', () => {
    const onTap = jest.fn();
    library.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    createExpoReminderScheduler().subscribeToTaps(onTap);

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  it('clears a response that it has reported', () => {
    library.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    createExpoReminderScheduler().subscribeToTaps(jest.fn());

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports each later tap', () => {
    const onTap = jest.fn();
    createExpoReminderScheduler().subscribeToTaps(onTap);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(TAP_RESPONSE);
    emitResponse(TAP_RESPONSE);

    expect(onTap).toHaveBeenCalledTimes(2);
  });
});
