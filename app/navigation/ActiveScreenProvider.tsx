import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';

import { IsScreenActiveContext } from '@/components/ui/OverlayGate';

interface ActiveScreenProviderProps {
  /** False until the transition that reveals the screen has ended. */
  hasAppeared?: boolean;
  children: ReactNode;
}

/** The `screenLayout` of every navigator. */
export function ActiveScreenProvider({
  hasAppeared = true,
  children,
}: ActiveScreenProviderProps): ReactNode {
  const isParentActive = useContext(IsScreenActiveContext);
  const isFocused = useIsFocused();
  return (
    <IsScreenActiveContext value={isParentActive && isFocused && hasAppeared}>
      {children}
    </IsScreenActiveContext>
  );
}
