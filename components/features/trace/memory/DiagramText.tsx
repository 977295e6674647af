import { useContext, type ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

import { FONT_SIZE, LINE_HEIGHT } from './metrics';
import { CodeScaleContext } from './textScale';

interface DiagramTextProps extends Omit<TextProps, 'variant'> {
  /** The size at the default code font size. */
  fontSize?: number;
}

/** Monospace text that wraps when its row is too narrow. */
export function DiagramText({
  fontSize = FONT_SIZE,
  style,
  ...props
}: DiagramTextProps): ReactNode {
  const codeScale = useContext(CodeScaleContext);
  return (
    <Text
      font="mono"
      color="text"
      style={[
        {
          fontSize: fontSize * codeScale,
          lineHeight: LINE_HEIGHT * codeScale,
          flexShrink: 1,
          maxWidth: '100%',
        },
        style,
      ]}
      {...props}
    />
  );
}
