import {
  CommonActions,
  usePreventRemoveContext,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { limitStack } from '@/src/navigation/limitStack';

interface StackLimiterProps {
  state: NavigationState;
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** A navigator layout that applies limitStack. It keeps each screen that guards its removal. */
export function StackLimiter({ state, navigation, children }: StackLimiterProps): ReactNode {
  const { preventedRoutes } = usePreventRemoveContext();

  useEffect(() => {
    const routes = limitStack(
      state.routes,
      ({ key }) => preventedRoutes[key]?.preventRemove === true,
    );
    if (routes.length < state.routes.length) {
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    }
  }, [state, navigation, preventedRoutes]);

  return children;
}
