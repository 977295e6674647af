import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { WrappedCode } from '@/components/code/WrappedCode';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Text } from '@/components/ui/Text';

interface OptionTextProps {
  text: string;
  isCode: boolean;
  caption: string | undefined;
}

export function OptionText({ text, isCode, caption }: OptionTextProps): ReactNode {
  const [textWidth, setTextWidth] = useState(Infinity);

  function handleTextLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report a width of 0, and wrapping to it would move the scroll position.
    if (layout.width > 0) setTextWidth(layout.width);
  }

  return (
    <View
      className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3"
      onLayout={isCode ? handleTextLayout : undefined}
    >
      {isCode ? (
        <WrappedCode code={text} width={textWidth} />
      ) : (
        <InlineMarkdown source={text} variant="label" font="regular" className="shrink" />
      )}
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </View>
  );
}
