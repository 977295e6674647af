import type { ReminderScheduler } from '@/src/services/reminderScheduler';

interface FakeReminderScheduler extends ReminderScheduler {
  isPermissionGranted: boolean;
  shouldFailScheduling: boolean;
  scheduledReminder: { time: string; body: string } | null;
  /** The names of the asynchronous methods that were called, in order. */
  calls: (keyof ReminderScheduler)[];
  /** Taps the notification. Without a subscriber, the tap is delivered to the next one. */
  emitTap: () => void;
}

export function createFakeReminderScheduler(
  overrides: Partial<FakeReminderScheduler> = {},
): FakeReminderScheduler {
  let tapListener: (() => void) | null = null;
  let hasPendingTap = false;

  function recordCall<Result>(name: keyof ReminderScheduler, result: Result): Promise<Result> {
    scheduler.calls.push(name);
    return Promise.resolve(result);
  }

  const scheduler: FakeReminderScheduler = {
    isPermissionGranted: true,
    shouldFailScheduling: false,
    scheduledReminder: null,
    calls: [],
    hasPermission: () => recordCall('hasPermission', scheduler.isPermissionGranted),
    requestPermission: () => recordCall('requestPermission', scheduler.isPermissionGranted),
    openPermissionSettings: () => recordCall('openPermissionSettings', undefined),
    async scheduleDaily(time, body) {
      await recordCall('scheduleDaily', undefined);
      if (scheduler.shouldFailScheduling) throw new Error(`Cannot schedule a reminder at ${time}`);
      scheduler.scheduledReminder = { time, body };
    },
    async cancel() {
      await recordCall('cancel', undefined);
      scheduler.scheduledReminder = null;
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
