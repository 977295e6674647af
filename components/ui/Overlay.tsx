import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { registerOverlay } from '@/src/stores/openOverlays';

import { Pressable } from './Pressable';
import { ThemeVariables } from './ThemeVariables';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  /** Called on a tap outside `children`, on Android's Back and by dismissOverlays. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer over a scrim. It is visible for as long as it is mounted. */
export function Overlay({ onDismiss, children }: OverlayProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  useEffect(() => registerOverlay(onDismiss), [onDismiss]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      {/* A modal is a separate view root: it needs its own variables, and covers the app's toast. */}
      <ThemeVariables>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-scrim/60"
          onPress={onDismiss}
        />
        {children}
        <ToastHost />
      </ThemeVariables>
    </Modal>
  );
}
