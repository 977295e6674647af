import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeCode } from '@/components/code/describeCode';
import { FeedbackMotion } from '@/components/ui/FeedbackMotion';
import { PressableScale, type PressableScaleProps } from '@/components/ui/PressableScale';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { TokenText } from './TokenText';

/** Sets the size of a gap that has never been filled. */
const INITIAL_PLACEHOLDER = '___';

interface GapButtonProps extends Pick<PressableScaleProps, 'disabled' | 'onLayout' | 'onPress'> {
  gapNumber: number;
  token: string | undefined;
  /** True when the learner has just inserted `token`. */
  isTokenNew: boolean;
  isSelected: boolean;
  isCorrect: boolean;
}

export function GapButton({
  gapNumber,
  token,
  isTokenNew,
  isSelected,
  isCorrect,
  onPress,
  ...props
}: GapButtonProps): ReactNode {
  // A cleared gap keeps the width of its last token, so that the press causes no layout shift.
  const [placeholder, setPlaceholder] = useState(INITIAL_PLACEHOLDER);
  const isEmpty = token === undefined;
  const label = isEmpty
    ? t('tasks.blanks.emptyGap', { gapNumber })
    : t('tasks.blanks.filledGap', { gapNumber, token: describeCode(token) });

  return (
    <PressableScale
      aria-label={isSelected ? t('tasks.blanks.selectedGap', { gap: label }) : label}
      accessibilityHint={isEmpty || isCorrect ? undefined : t('tasks.blanks.clearGapHint')}
      className="px-0.5 py-1"
      onPress={() => {
        setPlaceholder(token ?? placeholder);
        onPress();
      }}
      {...props}
    >
      <View
        className={mergeClasses(
          'min-h-9 min-w-10 items-center justify-center rounded-xl border-2 border-text-muted/60 bg-surface px-2',
          isEmpty && !isSelected ? 'border-dashed' : 'border-solid',
          isSelected && 'border-accent bg-accent-soft',
          isCorrect && 'border-primary-graphic',
        )}
      >
        <View className={isEmpty ? 'opacity-0' : 'opacity-100'}>
          <FeedbackMotion key={token} name={isTokenNew && !isEmpty ? 'insert' : undefined}>
            <TokenText token={token ?? placeholder} />
          </FeedbackMotion>
        </View>
      </View>
    </PressableScale>
  );
}
