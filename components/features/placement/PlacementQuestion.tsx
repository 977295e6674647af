import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactNode } from 'react';

import { OverflowScrollView } from '@/components/layout/OverflowScrollView';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { QuestionCard } from '@/components/question/QuestionCard';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { Question } from '@/src/content/types';
import { MAX_PLACEMENT_QUESTION_COUNT } from '@/src/domain/placement';
import { t } from '@/src/i18n/i18n';

interface PlacementQuestionProps {
  question: Question;
  questionNumber: number;
  /** `chosenIndex` is null for "I don't know". */
  onSubmit: (chosenIndex: number | null) => void;
}

/** Never reveals the answer, because the question is also a quick check of a lesson. */
export function PlacementQuestion({
  question,
  questionNumber,
  onSubmit,
}: PlacementQuestionProps): ReactNode {
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const position = t('placement.position', {
    number: questionNumber,
    total: MAX_PLACEMENT_QUESTION_COUNT,
  });
  useAnnouncement(`${position}. ${stripInlineMarkdown(question.stem)}`);
  return (
    <>
      <OverflowScrollView>
        {questionNumber === 1 && (
          <Callout icon={Compass} tone="accent" title={t('placement.title')}>
            <Text variant="bodySmall">{t('placement.introduction')}</Text>
          </Callout>
        )}
        <Text variant="overline" color="primary" className="-mb-1 mt-2">
          {position}
        </Text>
        <QuestionCard
          question={question}
          chosenIndex={chosenIndex}
          isRevealed={false}
          onChoose={setChosenIndex}
        />
      </OverflowScrollView>
      <ScreenFooter>
        <Button variant="outline" label={t('placement.skip')} onPress={() => onSubmit(null)} />
        <Button
          label={t('placement.next')}
          trailingIcon={ArrowRight}
          disabled={chosenIndex === null}
          className="flex-1"
          onPress={() => onSubmit(chosenIndex)}
        />
      </ScreenFooter>
    </>
  );
}
