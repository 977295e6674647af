import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { mixColors } from '@/src/theme/colors';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useColors } from '@/src/theme/ThemeContext';

import { blockFieldTouches } from './fieldTouches';
import { Pressable } from './Pressable';
import { ThemeVariables } from './ThemeVariables';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  scrimStyle: AnimatedStyle<ViewStyle>;
  /** Called on a tap outside `children` and on Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal layer over a scrim, visible while it is mounted. Render it inside an `OverlayGate`. */
export function Overlay({ scrimStyle, onRequestClose, children }: OverlayProps): ReactNode {
  // Closing can uncover a field between the taps of a double tap.
  useEffect(() => blockFieldTouches, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // UIKit refuses a presentation or a dismissal while it animates another.
      animationType="none"
      onRequestClose={onRequestClose}
    >
      {/* A modal is a separate view root, with its own gesture root, variables and toast. */}
      <GestureHandlerRootView>
        <ThemeVariables>
          <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="flex-1 bg-scrim/60"
              onPress={onRequestClose}
            />
          </Animated.View>
          {children}
          <ToastHost isInOverlay />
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
