import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { WrappedCode } from '@/components/code/WrappedCode';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { skipHiddenLayout } from '@/components/ui/skipHiddenLayout';
import { Text } from '@/components/ui/Text';

interface OptionTextProps {
  text: string;
  isCode: boolean;
  caption: string | undefined;
}

export function OptionText({ text, isCode, caption }: OptionTextProps): ReactNode {
  const [textWidth, setTextWidth] = useState(Infinity);

  return (
    <View
      className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3"
      onLayout={isCode ? skipHiddenLayout(({ width }) => setTextWidth(width)) : undefined}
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
