import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { LessonLink } from '@/components/course/LessonLink';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';

interface HintCalloutProps {
  title: string;
  /** A `LineQuote`, shown before `text`. */
  quote?: ReactNode;
  /** Inline Markdown. */
  text: string;
  /** Adds a link to this lesson. */
  lessonId?: string;
}

export function HintCallout({ title, quote, text, lessonId }: HintCalloutProps): ReactNode {
  return (
    <Callout
      title={title}
      icon={Lightbulb}
      tone="warning"
      action={lessonId !== undefined && <LessonLink lessonId={lessonId} color="warning" />}
    >
      {quote}
      <InlineMarkdown variant="bodySmall" source={text} />
    </Callout>
  );
}
