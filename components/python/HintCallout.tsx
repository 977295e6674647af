import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { LessonLink } from '@/components/course/LessonLink';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';

interface HintCalloutProps {
  title: string;
  /** Inline Markdown. */
  text: string;
  /** Adds a link to this lesson. */
  lessonId?: string;
}

export function HintCallout({ title, text, lessonId }: HintCalloutProps): ReactNode {
  return (
    <Callout
      title={title}
      icon={Lightbulb}
      tone="warning"
      action={lessonId !== undefined && <LessonLink lessonId={lessonId} color="warning" />}
    >
      <InlineMarkdown variant="bodySmall" source={text} />
    </Callout>
  );
}
