import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeText, HighlightedCode } from '@/components/code/CodeText';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';

export function SetupCode({ code }: { code: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5 p-3">
      <Text variant="caption">{t('reference.sheet.setup')}</Text>
      {code.includes('\n') ? (
        <View className="w-full">
          <CodeBlock code={code} />
        </View>
      ) : (
        <View className="max-w-full rounded-lg bg-code-background px-2 py-0.5">
          <CodeText>
            <HighlightedCode code={code} />
          </CodeText>
        </View>
      )}
    </View>
  );
}
