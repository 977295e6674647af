import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { t } from '@/src/i18n/i18n';
import { logError } from '@/src/logging/logError';
import { parseTimeOfDay } from '@/src/time/timeOfDay';

import type { ReminderScheduler } from './reminderScheduler';

/** Scheduling under the same identifier replaces the earlier request. */
const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';
const ANDROID_14_API_LEVEL = 34;

/**
 * Creates the Android channel, without which Android 13 shows no permission prompt.
 * An existing channel keeps the importance that the user gave it.
 */
async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  try {
    return await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('settings.reminder.dailyReminder'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  } catch (error) {
    // Expo Go can reject the call. The notification then uses the library's fallback channel.
    logError(`Cannot create the notification channel ${CHANNEL_ID}`, error);
    return null;
  }
}

async function checkPermission(
  getPermission: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<boolean> {
  const channel = await createChannel();
  const { status } = await getPermission();
  // On Android, `granted` stays true when notifications are switched off and `status` does not.
  return (
    status === Notifications.PermissionStatus.GRANTED &&
    channel?.importance !== Notifications.AndroidImportance.NONE
  );
}

async function scheduleDaily(time: string, body: string): Promise<void> {
  const date = parseTimeOfDay(time);
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: t('settings.reminder.notificationTitle'), body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      hour: date.getUTCHours(),
      minute: date.getUTCMinutes(),
    },
  });
}

function subscribeToTaps(onTap: () => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.notification.request.identifier !== NOTIFICATION_ID) return;
    // A response that is not cleared would be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    onTap();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

function openExactAlarmSettings(): Promise<void> {
  // Where the system cannot resolve the intent, the app's own settings page has the same switch.
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(
    (error: unknown) => {
      logError('Cannot open the exact alarm settings', error);
      return Linking.openSettings();
    },
  );
}

export function createExpoReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  const deniesExactAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  return {
    hasPermission: () => checkPermission(Notifications.getPermissionsAsync),
    requestPermission: () => checkPermission(Notifications.requestPermissionsAsync),
    scheduleDaily,
    cancel: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
    subscribeToTaps,
    openPermissionSettings: () => Linking.openSettings(),
    openExactAlarmSettings: deniesExactAlarms ? openExactAlarmSettings : undefined,
  };
}
