import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { navigationRef } from '@/src/navigation/navigationRef';
import { useRemovalGuard } from '@/src/navigation/useRemovalGuard';

const Stack = createNativeStackNavigator();

function StackScreen({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Guarded">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderEnabledGuard() {
  return renderHook((isEnabled: boolean) => useRemovalGuard(isEnabled, jest.fn()), {
    initialProps: true,
    wrapper: StackScreen,
  });
}

it('disables the swipe back while a removal guard is enabled', () => {
  renderEnabledGuard();

  expect(navigationRef.getCurrentOptions()).toEqual({ gestureEnabled: false });
});

it('restores the swipe back when the guard is disabled', () => {
  renderEnabledGuard().rerender(false);

  expect(navigationRef.getCurrentOptions()).toEqual({ gestureEnabled: true });
});
