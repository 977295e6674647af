import type { NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useRootNavigation } from './useRootNavigation';

interface BlockedNavigation {
  blockedAction: NavigationAction | null;
  blockAction: (action: NavigationAction) => void;
  cancelAction: () => void;
  resumeAction: (action: NavigationAction) => void;
}

/** Holds an action that `useRemovalGuard` has intercepted, until a dialog decides on it. */
export function useBlockedNavigation(): BlockedNavigation {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  return {
    blockedAction,
    blockAction: setBlockedAction,
    cancelAction: () => setBlockedAction(null),
    resumeAction: (action) => {
      setBlockedAction(null);
      // React Navigation marks a blocked action, and does not intercept it a second time.
      navigation.dispatch(action);
    },
  };
}
