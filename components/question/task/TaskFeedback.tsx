import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FeedbackMotion } from '@/components/ui/FeedbackMotion';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { t } from '@/src/i18n/i18n';

import { ScrollTarget } from './ScrollTarget';
import type { TaskProps } from './taskAnswerState';

const CALLOUT_STYLES = {
  correct: { icon: CircleCheck, tone: 'primary', motionName: 'correct' },
  repaired: { icon: CircleCheck, tone: 'primary', motionName: 'correct' },
  incorrect: { icon: CircleX, tone: 'danger', motionName: 'incorrect' },
  solution: { icon: Lightbulb, tone: 'info', motionName: undefined },
} as const;

interface FeedbackCalloutProps extends TaskProps {
  /** Inline Markdown about the latest answer, before the task's hint or explanation. */
  note?: string;
}

interface TaskFeedbackProps extends FeedbackCalloutProps {
  /** Hides the callout of a latest answer that the learner has since corrected. */
  isAnswerStale?: boolean;
  /** The result of the answer, above the callout. */
  children?: ReactNode;
}

function getOutcome({ task, answerState }: TaskProps): keyof typeof CALLOUT_STYLES {
  if (answerState.isSolutionShown) return 'solution';
  if (!answerState.latestAnswer?.isCorrect) return 'incorrect';
  return task.kind === 'faultyLine' ? 'repaired' : 'correct';
}

function FeedbackCallout({ task, answerState, note }: FeedbackCalloutProps): ReactNode {
  const outcome = getOutcome({ task, answerState });
  const { icon, tone, motionName } = CALLOUT_STYLES[outcome];
  // A new answer is rendered before its mutation succeeds.
  const [isAnimated] = useState(answerState.isNewAnswer || answerState.isSaving);
  const title = t(`tasks.feedback.${outcome}`);
  const text = outcome === 'incorrect' ? task.hint : task.explanation;
  const paragraphs = note === undefined ? [text] : [note, text];
  useAnnouncement(
    answerState.isNewAnswer ? `${title}. ${stripInlineMarkdown(paragraphs.join(' '))}` : undefined,
  );
  return (
    <FeedbackMotion name={isAnimated ? motionName : undefined}>
      <Callout
        title={title}
        icon={icon}
        tone={tone}
        action={
          <View className="flex-row flex-wrap justify-between gap-x-4">
            <TextButton
              label={t(answerState.latestAnswer?.isCorrect ? 'tasks.repeat' : 'common.tryAgain')}
              icon={RotateCcw}
              color={tone}
              onPress={answerState.startRetry}
            />
            {outcome === 'incorrect' && (
              <TextButton
                label={t('tasks.showSolution')}
                icon={Lightbulb}
                color={tone}
                onPress={answerState.showSolution}
              />
            )}
          </View>
        }
      >
        {paragraphs.map((paragraph) => (
          <InlineMarkdown key={paragraph} source={paragraph} variant="bodySmall" />
        ))}
      </Callout>
    </FeedbackMotion>
  );
}

/** The end of a task card: the result, the feedback on the latest answer, and "Show me". */
export function TaskFeedback({
  isAnswerStale = false,
  children,
  ...props
}: TaskFeedbackProps): ReactNode {
  const { latestAnswer, isNewAnswer, showSolution } = props.answerState;
  return (
    <View className="gap-2">
      {children}
      {latestAnswer && !isAnswerStale ? (
        // The key repeats the scroll and the announcement for consecutive incorrect answers.
        <ScrollTarget key={latestAnswer.id} isActive={isNewAnswer}>
          <FeedbackCallout {...props} />
        </ScrollTarget>
      ) : (
        <Button
          variant="ghost"
          size="small"
          label={t('tasks.showSolution')}
          className="-my-1 self-center"
          onPress={showSolution}
        />
      )}
    </View>
  );
}
