import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

import { FONT_SIZE, LINE_HEIGHT } from './metrics';

/** Monospace text that wraps when its row is too narrow. */
export function DiagramText({ style, ...props }: Omit<TextProps, 'variant'>): ReactNode {
  return (
    <Text
      font="mono"
      color="text"
      style={[
        { fontSize: FONT_SIZE, lineHeight: LINE_HEIGHT, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...props}
    />
  );
}
