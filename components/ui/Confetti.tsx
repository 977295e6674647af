import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/src/theme/ThemeContext';

/** The frames run natively, but JavaScript creates two views and seven interpolations a piece. */
const PIECE_COUNT = 30;

/** Plays once over its parent when it mounts, unless Reduce Motion is on. */
export function Confetti(): ReactNode {
  const { width } = useWindowDimensions();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);
  // ConfettiCannon regenerates its pieces when the identity of `colors` changes.
  const pieceColors = useMemo(
    () => [colors.primaryGraphic, colors.streakGraphic, colors.info, colors.accent, colors.danger],
    [colors],
  );

  if (isMotionReduced || hasEnded) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <ConfettiCannon
        fadeOut
        count={PIECE_COUNT}
        origin={{ x: width / 2, y: -20 }}
        fallSpeed={2400}
        colors={pieceColors}
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}
