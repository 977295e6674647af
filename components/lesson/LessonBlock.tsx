import type { ReactNode } from 'react';

import { Diagram } from '@/components/markdown/Diagram';
import { MarkdownText } from '@/components/markdown/MarkdownText';
import type { ContentBlock } from '@/src/content/types';

import { CodeExample } from './CodeExample';
import { LessonTask } from './LessonTask';
import { QuickCheck } from './QuickCheck';

interface LessonBlockProps {
  block: ContentBlock;
  lessonTitle: string;
}

export function LessonBlock({ block, lessonTitle }: LessonBlockProps): ReactNode {
  switch (block.type) {
    case 'text':
      return (
        <MarkdownText source={block.text} variant={block.calloutType ? 'bodySmall' : 'body'} />
      );
    case 'code':
      return <CodeExample block={block} lessonTitle={lessonTitle} />;
    case 'image':
      return <Diagram block={block} />;
    case 'check':
      return <QuickCheck questionId={block.checkId} />;
    case 'task':
      return <LessonTask taskId={block.taskId} />;
  }
}
