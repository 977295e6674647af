import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';

import { InlineMarkdown } from './InlineMarkdown';
import { LessonLink } from './LessonLink';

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
