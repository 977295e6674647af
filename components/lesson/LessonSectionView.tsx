import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { TargetOutline, type OutlineShape } from '@/components/ui/TargetOutline';
import type { LessonSection } from '@/src/content/lessonSections';
import type { ContentBlock } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';

import { LessonBlock } from './LessonBlock';

const CALLOUT_STYLES = {
  why: { icon: Lightbulb, tone: 'info' },
  mistake: { icon: TriangleAlert, tone: 'warning' },
  recap: { icon: ListChecks, tone: 'primary' },
} as const;

function getOutlineShape(block: ContentBlock): OutlineShape {
  if (block.type === 'image') return 'card';
  // A listing in a callout extends beyond its parent, as far as the outline of a text does.
  return block.type === 'code' && !block.calloutType ? 'panel' : 'text';
}

interface LessonSectionViewProps {
  section: LessonSection;
  lessonTitle: string;
  markedBlockIndex: number | undefined;
  /** Receives the view at which each block starts. */
  registerBlock: (blockIndex: number, view: View | null) => void;
}

/** Memoised, because every saved scroll position or completion re-renders the screen. */
export const LessonSectionView = memo(function LessonSectionView({
  section: { startIndex, calloutType, blocks },
  lessonTitle,
  markedBlockIndex,
  registerBlock,
}: LessonSectionViewProps): ReactNode {
  const [firstBlock, ...otherBlocks] = blocks.map((block, index) => {
    const content = <LessonBlock key={index} block={block} lessonTitle={lessonTitle} />;
    if (startIndex + index !== markedBlockIndex) return content;
    return (
      <View key={index}>
        {content}
        <TargetOutline shape={getOutlineShape(block)} />
      </View>
    );
  });
  return (
    // The first block of a callout starts above the callout's title.
    <View ref={(view) => registerBlock(startIndex, view)}>
      {calloutType ? (
        <Callout title={t(`learn.lesson.callouts.${calloutType}`)} {...CALLOUT_STYLES[calloutType]}>
          {firstBlock}
          {otherBlocks.map((block, index) => (
            <View key={index} ref={(view) => registerBlock(startIndex + 1 + index, view)}>
              {block}
            </View>
          ))}
        </Callout>
      ) : (
        firstBlock
      )}
    </View>
  );
});
