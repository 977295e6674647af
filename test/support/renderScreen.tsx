import '@/global.css';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';

import { StorageProvider } from '@/app/providers/StorageProvider';
import { ThemeProvider } from '@/app/providers/ThemeProvider';
import { applyScenario } from '@/dev/scenarios/applyScenario';
import { useSettings } from '@/src/queries/settings';
import { ServicesContext } from '@/src/services/ServicesContext';

import { createTestServices, flushUpdates, unmountApp, type RenderOptions } from './renderApp';

type ProviderOptions = Omit<RenderOptions, 'route'>;

const Stack = createNativeStackNavigator();

/** Receives the `{ name, params }` of each route that the rendered screen tries to open. */
export const onNavigate = jest.fn();

function StoredThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider preference={useSettings().theme}>{children}</ThemeProvider>;
}

/** Renders `Screen` as the only route of a stack, with the app's providers and real SQLite. */
export async function renderScreen<Props extends { route: { params?: object } }>(
  Screen: ComponentType<Props>,
  {
    services = createTestServices(),
    scenario,
    params,
  }: ProviderOptions & { params?: Props['route']['params'] } = {},
) {
  render(
    <ServicesContext value={scenario ? applyScenario(scenario, services) : services}>
      <StorageProvider renderFallback={() => null}>
        <StoredThemeProvider>
          <NavigationContainer onUnhandledAction={({ payload }) => onNavigate(payload)}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="Screen"
                component={Screen as ComponentType}
                initialParams={params}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </StoredThemeProvider>
      </StorageProvider>
    </ServicesContext>,
  );
  await flushUpdates();
  return services;
}

/** Renders a screen again on the database file of `options.services`. */
export const restartScreen: typeof renderScreen = async (Screen, options) => {
  await unmountApp();
  return renderScreen(Screen, options);
};

/** Renders `element` as the content of a screen; see renderScreen. */
export function renderComponent(element: ReactNode, options?: ProviderOptions) {
  return renderScreen(() => element, options);
}
