import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeCode } from '@/components/code/describeCode';
import { PressableScale } from '@/components/ui/PressableScale';
import type { Filling } from '@/src/domain/filling';
import { t } from '@/src/i18n/i18n';
import { playSnapHaptic } from '@/src/services/haptics';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { TokenText } from './TokenText';

interface TokenListProps {
  tokens: string[];
  filling: Filling;
  isFinished: boolean;
  isDisabled: boolean;
  onTokenPress: (tokenIndex: number) => void;
}

/** A used token leaves a placeholder of its size, which also keeps the screen reader's focus. */
export function TokenList({
  tokens,
  filling,
  isFinished,
  isDisabled,
  onTokenPress,
}: TokenListProps): ReactNode {
  return (
    <View
      role="group"
      aria-label={t('tasks.blanks.tokens')}
      className="flex-row flex-wrap gap-2 px-1"
    >
      {tokens.map((token, tokenIndex) => {
        const gapNumber = filling.tokenIndexes.indexOf(tokenIndex) + 1;
        const isUsed = gapNumber > 0;
        const label = describeCode(token);
        return (
          <PressableScale
            key={tokenIndex}
            aria-label={isUsed ? t('tasks.blanks.usedToken', { token: label, gapNumber }) : label}
            disabled={isUsed || isDisabled}
            className="max-w-full"
            playHaptic={playSnapHaptic}
            onPress={() => onTokenPress(tokenIndex)}
          >
            <View
              className={mergeClasses(
                'min-h-12 min-w-12 items-center justify-center rounded-2xl border border-b-[3px] px-3.5 py-1.5',
                isUsed
                  ? 'border-surface-muted bg-surface-muted'
                  : 'border-text-muted/30 bg-surface',
                isFinished && !isUsed && 'opacity-40',
              )}
            >
              <View className={isUsed ? 'opacity-0' : 'opacity-100'}>
                <TokenText token={token} />
              </View>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}
