import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';

import { enqueueOverlay, useOverlayStore } from '@/src/stores/openOverlays';

/** On iOS even an unanimated dismissal is asynchronous, and an unmounted Modal emits no event. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 100 : 0;

/** False while the enclosing screen is covered, or its opening transition is in progress. */
export const IsScreenActiveContext = createContext(true);

interface OverlayGateProps {
  /** Called by dismissOverlays. */
  onDismiss: () => void;
  children: ReactNode;
}

function QueuedOverlay({ onDismiss, children }: OverlayGateProps): ReactNode {
  const id = useId();
  const isBlocked = useOverlayStore(({ queue }) => (queue[0]?.id ?? id) !== id);
  const [isWaiting, setIsWaiting] = useState(isBlocked);
  if (isBlocked && !isWaiting) setIsWaiting(true);

  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => enqueueOverlay({ id, onDismiss: () => handleDismiss() }), [id]);

  useEffect(() => {
    if (isBlocked || !isWaiting) return undefined;
    const timeoutId = setTimeout(() => setIsWaiting(false), DISMISSAL_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocked, isWaiting]);

  return isWaiting ? null : children;
}

/**
 * Mounts an `Overlay` only while its screen is active and no earlier one is open. Otherwise UIKit
 * can refuse the presentation, which React Native's Modal never retries.
 */
export function OverlayGate(props: OverlayGateProps): ReactNode {
  const isScreenActive = useContext(IsScreenActiveContext);
  return isScreenActive ? <QueuedOverlay {...props} /> : null;
}
