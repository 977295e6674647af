import { NativeTimePicker } from '@/components/features/settings/reminder/NativeTimePicker';
import { contentBundle } from '@/src/content/bundle';
import { createCatalog } from '@/src/content/catalog';
import { systemClock } from '@/src/services/clock';
import { expoDatabaseDriver } from '@/src/services/expoDatabaseDriver';
import { createExpoReminderScheduler } from '@/src/services/expoReminderScheduler';
import type { Services } from '@/src/services/services';
import { useSystemKeyboardHeight } from '@/src/services/useSystemKeyboardHeight';
import { LocalWebView } from '@/src/webview/LocalWebView';

import { createPythonServices } from './pythonServices';

export function createDeviceServices(): Services {
  return {
    catalog: createCatalog(contentBundle),
    clock: systemClock,
    databaseDriver: expoDatabaseDriver,
    reminderScheduler: createExpoReminderScheduler(),
    TimePicker: NativeTimePicker,
    useKeyboardHeight: useSystemKeyboardHeight,
    ...createPythonServices(LocalWebView),
  };
}
