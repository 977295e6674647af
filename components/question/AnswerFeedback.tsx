import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonLink } from '@/components/course/LessonLink';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';

interface AnswerFeedbackProps {
  isCorrect: boolean;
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
  explanation,
  lessonId,
  questionId,
  isAnnounced = true,
  action,
}: AnswerFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const resultLabel = t(isCorrect ? 'content.question.correct' : 'content.question.incorrect');
  const tone = isCorrect ? 'primary' : 'danger';
  useAnnouncement(isAnnounced ? `${resultLabel}. ${stripInlineMarkdown(explanation)}` : undefined);
  return (
    <Callout
      title={resultLabel}
      icon={isCorrect ? CircleCheck : CircleX}
      tone={tone}
      action={
        action ??
        (lessonId !== undefined && (
          <LessonLink lessonId={lessonId} questionId={questionId} color={tone} />
        ))
      }
    >
      <InlineMarkdown source={explanation} variant="bodySmall" />
    </Callout>
  );
}
