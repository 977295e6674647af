import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, TextSpan } from '@/components/ui/Text';

import { CodeScrollView } from './CodeScrollView';
import { CodeText } from './CodeText';

interface CodeOutputProps {
  label: string;
  text?: string;
  traceback?: string;
}

/** A labelled section under the code of a `CodeBlock`. */
export function CodeOutput({ label, text = '', traceback }: CodeOutputProps): ReactNode {
  return (
    <View className="gap-1 border-t border-border pt-3">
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
