import '@/global.css';
// Loads the grammar behind the splash screen, because nearly every screen after Home shows code.
import '@lezer/python';

import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StorageFailureScreen } from '@/components/features/settings/StorageFailureScreen';
import { Screen } from '@/components/layout/Screen';
import { ErrorPage } from '@/components/layout/StatePage';
import { logError } from '@/src/logging/logError';
import type { Services } from '@/src/services/services';
import { ServicesContext } from '@/src/services/ServicesContext';
import { FONT_ASSETS } from '@/src/theme/fonts';

import { AppShell } from './AppShell';
import { StorageProvider } from './providers/StorageProvider';
import { ThemeProvider } from './providers/ThemeProvider';

// ThemeProvider hides the splash screen once there is a themed screen to show.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (fontError) logError('Cannot load FONT_ASSETS', fontError);
  }, [fontError]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ErrorBoundary
              onError={(error) => logError('Cannot render the app', error)}
              fallbackRender={({ resetErrorBoundary }) => (
                <ThemeProvider preference="system">
                  <Screen>
                    <ErrorPage textKey="common.unexpectedError" onRetry={resetErrorBoundary} />
                  </Screen>
                </ThemeProvider>
              )}
            >
              <StorageProvider
                renderFallback={(failure) =>
                  areFontsSettled && (
                    <ThemeProvider preference="system">
                      <StorageFailureScreen {...failure} />
                    </ThemeProvider>
                  )
                }
              >
                {areFontsSettled && <AppShell />}
              </StorageProvider>
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
