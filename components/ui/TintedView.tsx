import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useColors } from '@/src/theme/ThemeContext';
import { TONES, type Tone } from '@/src/theme/tones';

/** A view filled with the background colour of `tone`. */
export function TintedView({ tone, style, ...props }: ViewProps & { tone: Tone }): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return <View style={[{ backgroundColor }, style]} {...props} />;
}
