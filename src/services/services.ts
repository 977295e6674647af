import type { ComponentType } from 'react';

import type { Catalog } from '@/src/content/catalog';
import type { PythonRunner } from '@/src/python/types';
import type { LocalWebViewProps } from '@/src/webview/bridge';

import type { Clock } from './clock';
import type { DatabaseDriver } from './databaseDriver';
import type { ReminderScheduler } from './reminderScheduler';
import type { TimePickerProps } from './timePicker';

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  catalog: Catalog;
  clock: Clock;
  databaseDriver: DatabaseDriver;
  pythonRunner: PythonRunner;
  /** Renders the hidden view in which pythonRunner runs code. */
  PythonHost: ComponentType;
  reminderScheduler: ReminderScheduler;
  TimePicker: ComponentType<TimePickerProps>;
  /** Returns the height that the keyboard covers: 0 when it is hidden or floats. */
  useKeyboardHeight: () => number;
  WebView: ComponentType<LocalWebViewProps>;
}
