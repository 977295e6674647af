import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeVariables } from '@/components/ui/ThemeVariables';
import { ToastHost } from '@/components/ui/ToastHost';
import type { ThemePreference } from '@/src/domain/settings';
import { COLORS } from '@/src/theme/colors';
import { ThemeContext } from '@/src/theme/ThemeContext';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Applies `preference` to the app and the system's own views, then hides the splash screen. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';

  // The keyboard, the time picker and scroll indicators follow the native appearance.
  useEffect(() => nativeColorScheme.set(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(COLORS[scheme].background), [scheme]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeContext value={scheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <ThemeVariables>
        {children}
        <ToastHost />
      </ThemeVariables>
    </ThemeContext>
  );
}
