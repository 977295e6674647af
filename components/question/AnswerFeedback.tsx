import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';

import { LessonLink } from '@/components/course/LessonLink';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { t } from '@/src/i18n/i18n';

const APPEARANCES = {
  correct: { icon: CircleCheck, tone: 'primary', linkColor: 'primary' },
  incorrect: { icon: CircleX, tone: 'danger', linkColor: 'danger' },
  unanswered: { icon: CircleMinus, tone: 'neutral', linkColor: 'primary' },
} as const;

interface AnswerFeedbackProps {
  isCorrect: boolean;
  /** False for a missed daily question or a task's "Show me". isCorrect is then ignored. */
  isAnswered?: boolean;
  explanation: string;
  /** Adds a link to this lesson. */
  lessonId?: string;
  /** The quick check at which that link opens. */
  questionId?: string;
  /** False for a stored answer that is shown again. */
  isAnnounced?: boolean;
  /** A `TextButton` in place of the lesson link. */
  action?: ReactNode;
}

/** The result and explanation under a revealed `QuestionCard`. It is announced when it appears. */
export function AnswerFeedback({
  isCorrect,
  isAnswered = true,
  explanation,
  lessonId,
  questionId,
  isAnnounced = true,
  action,
}: AnswerFeedbackProps): ReactNode {
  const answerResult = isCorrect ? 'correct' : 'incorrect';
  const result = isAnswered ? answerResult : 'unanswered';
  const resultLabel = t(`content.question.${result}`);
  const { icon, tone, linkColor } = APPEARANCES[result];
  useAnnouncement(isAnnounced ? `${resultLabel}. ${stripInlineMarkdown(explanation)}` : undefined);
  return (
    <Callout
      title={resultLabel}
      icon={icon}
      tone={tone}
      action={
        action ??
        (lessonId !== undefined && (
          <LessonLink lessonId={lessonId} questionId={questionId} color={linkColor} />
        ))
      }
    >
      <InlineMarkdown source={explanation} variant="bodySmall" />
    </Callout>
  );
}
