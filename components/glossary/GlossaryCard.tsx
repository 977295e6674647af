import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { CodeBlock } from '@/components/code/CodeBlock';
import { CodeOutput } from '@/components/code/CodeOutput';
import { ProgramActions } from '@/components/code/ProgramActions';
import { LessonLink } from '@/components/course/LessonLink';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import type { GlossaryEntry } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import { findTermBlockIndex } from '@/src/search/findTermBlockIndex';
import { useCatalog } from '@/src/services/useCatalog';

interface GlossaryCardProps {
  entry: GlossaryEntry;
  /** The term and its definition. */
  children: ReactNode;
}

/** Expands to the entry's example and lesson link. */
export function GlossaryCard({ entry, children }: GlossaryCardProps): ReactNode {
  const catalog = useCatalog();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleExpanded(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  return (
    <Card className="px-0 py-0">
      <PressableScale
        aria-label={`${entry.term}: ${stripInlineMarkdown(entry.definition)}`}
        aria-expanded={isExpanded}
        className="px-[18px] py-4"
        pressedScale={0.98}
        onPress={toggleExpanded}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-1">{children}</View>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </View>
      </PressableScale>
      {isExpanded && (
        <View className="gap-1 px-2.5 pb-2">
          {entry.code !== undefined && (
            <CodeBlock code={entry.code}>
              {Boolean(entry.expectedOutput) && (
                <CodeOutput label={t('content.code.output')} text={entry.expectedOutput} />
              )}
              <ProgramActions name={entry.term} code={entry.code} />
            </CodeBlock>
          )}
          <View className="px-2">
            <LessonLink
              lessonId={entry.lessonId}
              blockIndex={findTermBlockIndex(catalog.getLesson(entry.lessonId).blocks, entry.term)}
            />
          </View>
        </View>
      )}
    </Card>
  );
}
