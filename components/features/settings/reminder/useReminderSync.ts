import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { t } from '@/src/i18n/i18n';
import { useSettings, useUpdateSettings } from '@/src/queries/settings';
import { useServices } from '@/src/services/ServicesContext';
import { useAppStateChange } from '@/src/services/useAppStateChange';

import { reportPermissionDenied } from './permissionStore';

/** Keeps the system's schedule equal to the stored settings, and turns off a reminder that fails. */
export function useReminderSync(): void {
  const { reminderScheduler } = useServices();
  const { reminderEnabled, reminderTime } = useSettings();
  const updateSettings = useUpdateSettings();
  const activeTime = reminderEnabled ? reminderTime : null;

  const { mutate: syncSchedule } = useMutation({
    // Mutations of one scope run in sequence, so the latest `time` is applied last.
    scope: { id: 'reminder' },
    async mutationFn(time: string | null) {
      if (time === null) return reminderScheduler.cancel();
      if (!(await reminderScheduler.hasPermission())) {
        throw new Error(`Cannot schedule a reminder at time ${time}: permission is denied`);
      }
      return reminderScheduler.scheduleDaily(time, t('settings.reminder.notificationBody'));
    },
    onError(_error, time) {
      // A failed cancellation is retried on the next return to the foreground.
      if (time === null) return;
      reportPermissionDenied();
      updateSettings.mutate({ reminderEnabled: false });
    },
  });

  useEffect(() => syncSchedule(activeTime), [syncSchedule, activeTime]);
  // The permission or the time zone may have changed, and Android keeps the old zone's instant.
  useAppStateChange((status) => {
    if (status === 'active') syncSchedule(activeTime);
  });
}
