import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeText, HighlightedCode } from '@/components/code/CodeText';
import { blockFieldTouches } from '@/components/ui/fieldTouches';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';

interface LineQuoteProps {
  code: string;
  lineNumber: number;
  onShowLine: (lineNumber: number) => void;
}

/** Repeats a line in a hint, since the code can be off screen. Renders nothing for a blank line. */
export function LineQuote({ code, lineNumber, onShowLine }: LineQuoteProps): ReactNode {
  const line = code.split('\n')[lineNumber - 1]?.trim();
  if (!line) return null;

  function showLine(): void {
    blockFieldTouches();
    onShowLine(lineNumber);
  }

  return (
    <PressableScale pressedScale={0.98} onPress={showLine}>
      <View className="min-h-11 justify-center rounded-xl border border-border bg-surface px-3 py-1.5">
        <View className="flex-row items-center justify-between gap-1.5">
          <Text variant="caption" font="bold" color="danger" isScaleLimited>
            {t('run.goToLine', { lineNumber })}
          </Text>
          <Icon icon={ArrowUp} color="danger" size={16} />
        </View>
        <CodeText numberOfLines={1}>
          <HighlightedCode code={line} />
        </CodeText>
      </View>
    </PressableScale>
  );
}
