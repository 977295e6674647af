import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion, type AnimatedStyle } from 'react-native-reanimated';

import { registerOverlay } from '@/src/stores/openOverlays';
import { mixColors } from '@/src/theme/colors';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useColors } from '@/src/theme/ThemeContext';

import { Pressable } from './Pressable';
import { ThemeVariables } from './ThemeVariables';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  /** Replaces the system's fade. Its onRequestClose receives the tap outside and Android's Back. */
  transition?: { scrimStyle: AnimatedStyle<ViewStyle>; onRequestClose: () => void };
  /** Called on a tap outside `children`, on Android's Back and by dismissOverlays. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal layer over a scrim. It is visible for as long as it is mounted. */
export function Overlay({ transition, onDismiss, children }: OverlayProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const requestClose = transition?.onRequestClose ?? onDismiss;
  useEffect(() => registerOverlay(onDismiss), [onDismiss]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced || transition ? 'none' : 'fade'}
      onRequestClose={requestClose}
    >
      {/* A modal is a separate view root, with its own gesture root, variables and toast. */}
      <GestureHandlerRootView>
        <ThemeVariables>
          <Animated.View style={[StyleSheet.absoluteFill, transition?.scrimStyle]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="flex-1 bg-scrim/60"
              onPress={requestClose}
            />
          </Animated.View>
          {children}
          <ToastHost />
        </ThemeVariables>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The panel of a sheet or a dialog. In the dark theme it is lighter than the cards behind it. */
export function OverlaySurface({ className, style, ...props }: ViewProps): ReactNode {
  const { surface, surfaceMuted } = useColors();
  return (
    <View
      className={mergeClasses('shrink overflow-hidden border border-text-muted/30', className)}
      style={[{ backgroundColor: mixColors(surface, surfaceMuted, 0.5) }, style]}
      {...props}
    />
  );
}
