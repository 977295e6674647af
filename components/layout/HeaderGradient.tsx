import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addAlpha, mixColors } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

const GRADIENT_HEIGHT = 220;
const GRADIENT_START_ALPHA = 0.13;

export const HEADER_FADE_HEIGHT = 16;

/** The green gradient at the top of a screen, behind its header. */
export function HeaderGradient(): ReactNode {
  const { primaryGraphic } = useColors();
  return (
    <LinearGradient
      colors={[addAlpha(primaryGraphic, GRADIENT_START_ALPHA), addAlpha(primaryGraphic, 0)]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: GRADIENT_HEIGHT }}
    />
  );
}

/**
 * Fades the top of the scroll view that follows it into `HeaderGradient`. Both start in the bottom
 * padding of the header.
 */
export function HeaderFade(): ReactNode {
  const { background, primaryGraphic } = useColors();
  const viewRef = useRef<View>(null);
  const [top, setTop] = useState(GRADIENT_HEIGHT / 2);

  function getBackdropColor(y: number): string {
    const alpha = GRADIENT_START_ALPHA * Math.max(0, 1 - y / GRADIENT_HEIGHT);
    return mixColors(background, primaryGraphic, alpha);
  }

  function measureTop(): void {
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY));
  }

  return (
    <View
      ref={viewRef}
      className="pointer-events-none z-10 -mt-2"
      style={{ height: HEADER_FADE_HEIGHT, marginBottom: -HEADER_FADE_HEIGHT }}
      onLayout={measureTop}
    >
      <LinearGradient
        colors={[getBackdropColor(top), addAlpha(getBackdropColor(top + HEADER_FADE_HEIGHT), 0)]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
