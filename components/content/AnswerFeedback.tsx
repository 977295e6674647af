import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { InlineMarkdown } from './InlineMarkdown';
import { LessonLink } from './LessonLink';

interface AnswerFeedbackProps {
  isCorrect: boolean;
  explanation: string;
  /** Adds a link to this lesson. */
  lessonId?: string;
}

/** The verdict and explanation under a revealed `QuestionCard`. It is announced when it appears. */
export function AnswerFeedback({
  isCorrect,
  explanation,
  lessonId,
}: AnswerFeedbackProps): ReactNode {
  const { t } = useTranslation();
  const verdict = t(isCorrect ? 'content.question.correct' : 'content.question.incorrect');
  const tone = isCorrect ? 'primary' : 'danger';
  useAnnouncement(`${verdict}. ${stripInlineMarkdown(explanation)}`);
  return (
    <Callout
      title={verdict}
      icon={isCorrect ? CircleCheck : CircleX}
      tone={tone}
      action={lessonId !== undefined && <LessonLink lessonId={lessonId} color={tone} />}
    >
      <InlineMarkdown source={explanation} variant="bodySmall" />
    </Callout>
  );
}
