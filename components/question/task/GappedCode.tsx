import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AutoScrollCodeView, type HorizontalRange } from '@/components/code/AutoScrollCodeView';
import { CodeScrollView } from '@/components/code/CodeScrollView';
import { CodeSpans, CodeText } from '@/components/code/CodeText';

import { GapButton } from './GapButton';
import { groupLines, hasGap, splitAtGaps, type LineSegment } from './splitAtGaps';

interface GappedCodeProps {
  code: string;
  gapTokens: (string | undefined)[];
  selectedGapIndex: number;
  /** The gap that received the latest token. */
  insertedGapIndex: number | undefined;
  isFinished: boolean;
  isDisabled: boolean;
  onGapPress: (gapIndex: number) => void;
}

/** Code with a button for each gap. Only the selected gap's line scrolls to keep it visible. */
export function GappedCode({
  code,
  gapTokens,
  selectedGapIndex,
  insertedGapIndex,
  isFinished,
  isDisabled,
  onGapPress,
}: GappedCodeProps): ReactNode {
  const lineGroups = groupLines(splitAtGaps(code));
  const [gapRanges, setGapRanges] = useState<Record<number, HorizontalRange>>({});

  function renderLine(segments: LineSegment[], lineIndex: number): ReactNode {
    return (
      <View key={lineIndex} className="min-h-3 flex-row items-center">
        {segments.map(({ spans, gapIndex }, segmentIndex) => (
          <Fragment key={segmentIndex}>
            {spans.length > 0 && (
              <CodeText>
                <CodeSpans spans={spans} />
              </CodeText>
            )}
            {gapIndex !== undefined && (
              <GapButton
                gapNumber={gapIndex + 1}
                token={gapTokens[gapIndex]}
                isTokenNew={gapIndex === insertedGapIndex}
                isSelected={!isFinished && gapIndex === selectedGapIndex}
                isCorrect={isFinished}
                disabled={isDisabled}
                onLayout={({ nativeEvent: { layout } }) =>
                  setGapRanges((ranges) => ({ ...ranges, [gapIndex]: layout }))
                }
                onPress={() => onGapPress(gapIndex)}
              />
            )}
          </Fragment>
        ))}
      </View>
    );
  }

  return (
    <View className="pb-3">
      {lineGroups.map((lines, groupIndex) => {
        const hasSelectedGap = lines.flat().some(({ gapIndex }) => gapIndex === selectedGapIndex);
        const content = <View className="gap-0.5">{lines.map(renderLine)}</View>;
        return hasGap(lines) ? (
          <AutoScrollCodeView
            key={groupIndex}
            isStacked
            targetRange={hasSelectedGap ? gapRanges[selectedGapIndex] : undefined}
          >
            {content}
          </AutoScrollCodeView>
        ) : (
          <CodeScrollView key={groupIndex} isStacked>
            {content}
          </CodeScrollView>
        );
      })}
    </View>
  );
}
