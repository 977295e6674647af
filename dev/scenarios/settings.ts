import type { Transaction } from '@/src/database/database';
import { updateSettings } from '@/src/database/repositories/settings';

import { seedLessonProgress } from './learn';
import type { Scenario } from './scenario';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';

export function seedReminder(transaction: Transaction): Promise<void> {
  return updateSettings(transaction, { reminderEnabled: true });
}

/** The first request is denied. Opening the system settings grants the permission. */
export const notificationsDenied: Scenario = {
  overrideServices() {
    const reminderScheduler = createFakeReminderScheduler({
      isPermissionGranted: false,
      openPermissionSettings() {
        reminderScheduler.isPermissionGranted = true;
        return Promise.resolve();
      },
    });
    return { reminderScheduler };
  },
};

export const reminderOnAndroid14: Scenario = {
  seedDatabase: (transaction) =>
    updateSettings(transaction, { reminderEnabled: true, codeFontSize: 20 }),
  overrideServices: () => ({
    reminderScheduler: createFakeReminderScheduler({
      openExactAlarmSettings: () => Promise.resolve(),
    }),
  }),
};

/** Returns a scenario whose database fails to open with `errorMessage` until it is deleted. */
function createStorageFailureScenario(errorMessage: string): Scenario {
  return {
    seedDatabase: (transaction, services) => seedLessonProgress(transaction, services, 3),
    overrideServices({ databaseDriver }) {
      let isDeleted = false;
      return {
        databaseDriver: {
          async openConnection() {
            const connection = await databaseDriver.openConnection();
            if (isDeleted) return connection;
            await connection.close();
            throw new Error(errorMessage);
          },
          async deleteDatabase() {
            await databaseDriver.deleteDatabase();
            isDeleted = true;
          },
        },
      };
    },
  };
}

export const corruptStorage = createStorageFailureScenario('database disk image is malformed');
export const fullDisk = createStorageFailureScenario('database or disk is full');
export const unreadableStorage = createStorageFailureScenario('disk I/O error');
