import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, TextSpan } from '@/components/ui/Text';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { CodeScrollView } from './CodeScrollView';
import { CodeText } from './CodeText';

interface CodeOutputProps {
  label: string;
  text?: string;
  traceback?: string;
  /** False for the first section of a `CodePanel`. */
  hasDivider?: boolean;
}

/** A labelled section of input or output in a `CodePanel`. */
export function CodeOutput({
  label,
  text = '',
  traceback,
  hasDivider = true,
}: CodeOutputProps): ReactNode {
  return (
    <View className={mergeClasses('gap-1 border-border pt-3', hasDivider && 'border-t')}>
      <Text variant="overline" className="px-3.5">
        {label}
      </Text>
      <CodeScrollView>
        <CodeText>
          {traceback === undefined ? text.trimEnd() : text}
          {traceback !== undefined && <TextSpan color="danger">{traceback.trimEnd()}</TextSpan>}
        </CodeText>
      </CodeScrollView>
    </View>
  );
}
