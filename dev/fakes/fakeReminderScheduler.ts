import type { ReminderScheduler } from '@/src/services/reminderScheduler';

interface FakeReminderScheduler extends ReminderScheduler {
  isPermissionGranted: boolean;
  scheduledReminder: { time: string; body: string } | null;
  /** Taps the notification. Without a subscriber, the tap is delivered to the next one. */
  emitTap: () => void;
}

export function createFakeReminderScheduler(
  overrides: Partial<FakeReminderScheduler> = {},
): FakeReminderScheduler {
  let tapListener: (() => void) | null = null;
  let hasPendingTap = false;

  const scheduler: FakeReminderScheduler = {
    isPermissionGranted: true,
    scheduledReminder: null,
    hasPermission: () => Promise.resolve(scheduler.isPermissionGranted),
    requestPermission: () => Promise.resolve(scheduler.isPermissionGranted),
    openPermissionSettings: () => Promise.resolve(),
    scheduleDaily(time, body) {
      scheduler.scheduledReminder = { time, body };
      return Promise.resolve();
    },
    cancel() {
      scheduler.scheduledReminder = null;
      return Promise.resolve();
    },
    subscribeToTaps(onTap) {
      tapListener = onTap;
      if (hasPendingTap) scheduler.emitTap();
      return () => {
        tapListener = null;
      };
    },
    emitTap() {
      hasPendingTap = tapListener === null;
      tapListener?.();
    },
    ...overrides,
  };
  return scheduler;
}
