import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/src/theme/metrics';

export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_GUTTER,
};

/** The screen's gutters on a phone, and a centred column on a tablet. */
export function Column({ style, ...props }: ViewProps): ReactNode {
  return <View style={[COLUMN_STYLE, style]} {...props} />;
}
