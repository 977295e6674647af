/** Manages the app's one notification, which is local and repeats daily. */
export interface ReminderScheduler {
  /** Reads the permission without a prompt. */
  hasPermission: () => Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Replaces the reminder with one at the local `time`, given as `HH:mm`. */
  scheduleDaily: (time: string, body: string) => Promise<void>;
  cancel: () => Promise<void>;
  /** Reports each tap, including one that started the app. Returns a function that unsubscribes. */
  subscribeToTaps: (onTap: () => void) => () => void;
  openPermissionSettings: () => Promise<void>;
  /** Defined only on a system that denies exact alarms by default. */
  openExactAlarmSettings?: () => Promise<void>;
}
