import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore } from 'react';

/**
 * Like useSyncExternalStore, but a caller in an unfocused screen renders a change only when the
 * screen regains focus. `freezeOnBlur` does not cover the screen directly under the top one.
 */
export function useFocusedStore<Snapshot>(
  subscribe: (onChange: () => void) => () => void,
  getSnapshot: () => Snapshot,
): Snapshot {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore((onChange) => {
    if (!navigation) return subscribe(onChange);
    const removeFocusListener = navigation.addListener('focus', onChange);
    const unsubscribe = subscribe(() => {
      if (navigation.isFocused()) onChange();
    });
    return () => {
      removeFocusListener();
      unsubscribe();
    };
  }, getSnapshot);
}
