import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeOutput } from '@/components/code/CodeOutput';
import { ProgramActions } from '@/components/code/ProgramActions';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import type { Question } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { useCatalog } from '@/src/services/useCatalog';
import type { TextVariant } from '@/src/theme/typography';

import { QuestionOption } from './QuestionOption';

interface QuestionCardProps {
  question: Question;
  /** The indexes of `question.options` in display order. chosenIndex and onChoose ignore it. */
  optionOrder?: number[];
  chosenIndex: number | null;
  chosenOptionRef?: Ref<View>;
  /** Locks the options, marks the correct one and offers to run the code. */
  isRevealed: boolean;
  /** Shows the code's actions, disabled, before the reveal, so the pressed option does not shift. */
  isRevealedOnChoice?: boolean;
  /** Omits the options that are neither chosen nor correct. */
  isCondensed?: boolean;
  stemVariant?: TextVariant;
  onChoose?: (index: number) => void;
}

/** The stem, code and options of any question: a quick check, a test, the daily or practice. */
export function QuestionCard({
  question,
  optionOrder,
  chosenIndex,
  chosenOptionRef,
  isRevealed,
  isRevealedOnChoice = false,
  isCondensed = false,
  stemVariant = 'heading',
  onChoose,
}: QuestionCardProps): ReactNode {
  const lesson = useCatalog().findLesson(question.lessonId);
  const { code, completedCode, stdin } = question;
  const orderedIndexes = optionOrder ?? [...question.options.keys()];
  const visibleIndexes = orderedIndexes.filter(
    (index) => !isCondensed || index === chosenIndex || index === question.correctIndex,
  );
  return (
    <View className="gap-3">
      <InlineMarkdown source={question.stem} role="heading" variant={stemVariant} />
      {code !== undefined && (
        <CodeBlock code={code}>
          {stdin !== undefined && <CodeOutput label={t('content.code.input')} text={stdin} />}
          {(isRevealed || isRevealedOnChoice) && (
            <ProgramActions
              name={lesson?.title}
              code={isRevealed ? (completedCode ?? code) : code}
              stdin={stdin}
              isRunDisabled={!isRevealed}
            />
          )}
        </CodeBlock>
      )}
      <View role="radiogroup" aria-label={t('content.question.options')} className="gap-2.5">
        {visibleIndexes.map((index) => (
          <QuestionOption
            key={index}
            ref={index === chosenIndex ? chosenOptionRef : undefined}
            question={question}
            index={index}
            displayIndex={orderedIndexes.indexOf(index)}
            isChosen={index === chosenIndex}
            isRevealed={isRevealed}
            onPress={() => onChoose?.(index)}
          />
        ))}
      </View>
    </View>
  );
}
