import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, SheetScrollView, type SheetHandle } from '@/components/ui/Sheet';
import { listHeadings } from '@/src/content/lessonSections';
import type { ContentBlock } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

interface ContentsSheetProps {
  /** The label above the headings of `blocks`. */
  label: string;
  blocks: ContentBlock[];
  onSelectBlock: (blockIndex: number) => void;
  onDismiss: () => void;
  children?: ReactNode;
}

export function ContentsSheet({
  label,
  blocks,
  onSelectBlock,
  onDismiss,
  children,
}: ContentsSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const headings = [
    { blockIndex: 0, text: t('learn.lesson.introduction') },
    ...listHeadings(blocks),
    {
      blockIndex: blocks.findIndex(
        (block) => block.type === 'text' && block.calloutType === 'recap',
      ),
      text: t('learn.lesson.callouts.recap'),
    },
  ];
  return (
    <Sheet ref={sheetRef} title={t('learn.lesson.contents')} onDismiss={onDismiss}>
      <SheetScrollView>
        <SectionLabel label={label} />
        <Card className="py-2">
          {headings.map(({ blockIndex, text }) => (
            <PressableScale
              key={blockIndex}
              pressedScale={0.98}
              onPress={() => {
                sheetRef.current?.closeSheet();
                onSelectBlock(blockIndex);
              }}
            >
              <View className="min-h-11 flex-row items-center gap-3 py-1 pl-1.5">
                <View className="h-1.5 w-1.5 rounded-full bg-primary-graphic" />
                <InlineMarkdown source={text} variant="label" font="medium" className="flex-1" />
              </View>
            </PressableScale>
          ))}
        </Card>
        {children}
      </SheetScrollView>
    </Sheet>
  );
}
