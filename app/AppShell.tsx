import type { ReactNode } from 'react';

import { useSettings } from '@/src/queries/settings';
import { useServices } from '@/src/services/ServicesContext';

import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './providers/ThemeProvider';

/** The app once its storage is open. */
export function AppShell(): ReactNode {
  const { PythonHost } = useServices();
  const { theme } = useSettings();
  return (
    <ThemeProvider preference={theme}>
      <RootNavigator />
      <PythonHost />
    </ThemeProvider>
  );
}
