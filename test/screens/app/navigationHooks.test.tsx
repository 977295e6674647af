import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createStore } from 'zustand';

import { navigationRef } from '@/src/navigation/navigationRef';
import { useFocusedStore } from '@/src/navigation/useFocusedStore';
import { useRemovalGuard } from '@/src/navigation/useRemovalGuard';

const Stack = createNativeStackNavigator();

function StackScreen({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
        <Stack.Screen name="Settings">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

describe('useRemovalGuard', () => {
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
});

describe('useFocusedStore', () => {
  function renderStore() {
    const store = createStore(() => 'initial');
    const { result } = renderHook(() => useFocusedStore(store.subscribe, store.getState), {
      wrapper: StackScreen,
    });
    return { result, changeStore: () => act(() => store.setState('changed')) };
  }

  it('renders a change in the focused screen', () => {
    const { result, changeStore } = renderStore();

    changeStore();

    expect(result.current).toBe('changed');
  });

  it('does not render a change in a covered screen', () => {
    const { result, changeStore } = renderStore();
    act(() => navigationRef.navigate('Settings'));

    changeStore();

    expect(result.current).toBe('initial');
  });

  it('renders a missed change when the screen regains focus', () => {
    const { result, changeStore } = renderStore();
    act(() => navigationRef.navigate('Settings'));
    changeStore();

    act(() => navigationRef.goBack());

    expect(result.current).toBe('changed');
  });
});
