import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { FeedbackMotion } from '@/components/ui/FeedbackMotion';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { Question } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { OptionText } from './OptionText';

const OPTION_LETTERS = 'ABCD';

const APPEARANCES = {
  idle: {
    card: 'border-border bg-surface',
    marker: 'bg-surface-muted',
    color: 'textMuted',
    icon: null,
  },
  selected: {
    card: 'border-primary-graphic bg-primary-soft',
    marker: 'bg-primary',
    color: 'onPrimary',
    icon: null,
  },
  correct: {
    card: 'border-primary-graphic bg-primary-soft',
    marker: 'bg-primary',
    color: 'onPrimary',
    icon: Check,
  },
  incorrect: {
    card: 'border-danger bg-danger-soft',
    marker: 'bg-danger',
    color: 'surface',
    icon: X,
  },
} as const;

interface QuestionOptionProps {
  ref?: Ref<View>;
  question: Pick<Question, 'options' | 'optionFormat' | 'correctIndex'>;
  index: number;
  /** Selects the letter. The default is `index`. */
  displayIndex?: number;
  /** What a screen reader says in place of the option's text. */
  accessibleText?: string;
  isChosen: boolean;
  isRevealed: boolean;
  /** False omits "Your answer" and "Correct answer", which can add a row. */
  hasCaption?: boolean;
  onPress: () => void;
}

function getOptionState({
  question,
  index,
  isChosen,
  isRevealed,
}: QuestionOptionProps): keyof typeof APPEARANCES {
  if (isRevealed && index === question.correctIndex) return 'correct';
  if (!isChosen) return 'idle';
  return isRevealed ? 'incorrect' : 'selected';
}

export function QuestionOption(props: QuestionOptionProps): ReactNode {
  const { ref, question, index, isChosen, isRevealed, hasCaption = true, onPress } = props;
  const [wasPressed, setWasPressed] = useState(false);
  const state = getOptionState(props);
  const { card, marker, color, icon } = APPEARANCES[state];
  const isNewAnswer = wasPressed && isChosen && isRevealed;
  const motionName = state === 'correct' ? 'correct' : 'incorrect';
  const letter = OPTION_LETTERS.charAt(props.displayIndex ?? index);
  const option = (question.options[index] ?? '').replace(/\n$/, '');
  const isCode = question.optionFormat === 'code';

  return (
    <PressableScale
      role="radio"
      aria-label={t(`content.question.option.${state}`, {
        letter,
        text: props.accessibleText ?? (isCode ? option : stripInlineMarkdown(option)),
      })}
      aria-checked={isChosen}
      disabled={isRevealed}
      pressedScale={0.98}
      onPress={() => {
        setWasPressed(true);
        onPress();
      }}
    >
      <FeedbackMotion name={isNewAnswer ? motionName : undefined}>
        <View
          ref={ref}
          className={mergeClasses(
            'min-h-[58px] flex-row items-center gap-3 rounded-panel border-2 px-3.5 py-2.5',
            card,
          )}
        >
          <View
            className={mergeClasses('h-8 w-8 items-center justify-center rounded-full', marker)}
          >
            {icon ? (
              <Icon icon={icon} color={color} size={18} strokeWidth={2.4} />
            ) : (
              <Text variant="labelSmall" color={color} isScaleLimited>
                {letter}
              </Text>
            )}
          </View>
          <OptionText
            text={option}
            isCode={isCode}
            caption={
              icon && hasCaption
                ? t(`content.question.${isChosen ? 'yourAnswer' : 'correctAnswer'}`)
                : undefined
            }
          />
        </View>
      </FeedbackMotion>
    </PressableScale>
  );
}
