import type { ReactNode } from 'react';

import { useReminderNavigation } from '@/components/features/settings/reminder/useReminderNavigation';
import { useReminderSync } from '@/components/features/settings/reminder/useReminderSync';
import { useSettings } from '@/src/queries/settings';
import { useServices } from '@/src/services/ServicesContext';

import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './providers/ThemeProvider';

/** A leaf component, so that the state of its mutations does not re-render the navigator. */
function ReminderEffects(): ReactNode {
  useReminderSync();
  useReminderNavigation();
  return null;
}

/** The app once its storage is open. */
export function AppShell(): ReactNode {
  const { PythonHost } = useServices();
  const { theme } = useSettings();
  return (
    <ThemeProvider preference={theme}>
      <RootNavigator />
      <ReminderEffects />
      <PythonHost />
    </ThemeProvider>
  );
}
