import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRootNavigation } from './useRootNavigation';

/**
 * `usePreventRemove` for a screen that answers with a dialog. While `isEnabled`, it disables iOS's
 * swipe back: presenting a Modal while that swipe is being cancelled can freeze the screen
 * (https://github.com/software-mansion/react-native-screens/issues/2125).
 */
export function useRemovalGuard(
  isEnabled: boolean,
  onRemovalPrevented: Parameters<typeof usePreventRemove>[1],
): void {
  const navigation = useRootNavigation();
  usePreventRemove(isEnabled, onRemovalPrevented);

  useEffect(() => {
    if (!isEnabled) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isEnabled]);
}
