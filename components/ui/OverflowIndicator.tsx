import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addAlpha } from '@/src/theme/colors';
import { useColors } from '@/src/theme/ThemeContext';

import { Icon } from './Icon';

/** A fade and a chevron over the `side` of a row beyond which it has more content. */
export function OverflowIndicator({ side }: { side: 'left' | 'right' }): ReactNode {
  const { background } = useColors();
  const edgeX = side === 'left' ? 0 : 1;
  return (
    <LinearGradient
      colors={[background, addAlpha(background, 0)]}
      locations={[0.45, 1]}
      start={{ x: edgeX, y: 0 }}
      end={{ x: 1 - edgeX, y: 0 }}
      style={[styles.indicator, styles[side]]}
    >
      <Icon icon={side === 'left' ? ChevronLeft : ChevronRight} color="textMuted" size={18} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 44,
    paddingHorizontal: 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
});
