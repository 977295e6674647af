import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AutoScrollCodeView, type HorizontalRange } from '@/components/code/AutoScrollCodeView';
import { CodeSpans, CodeText } from '@/components/code/CodeText';

import { GapButton } from './GapButton';
import { splitAtGaps } from './splitAtGaps';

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

/** Code with a button for each gap. It scrolls sideways to keep the selected gap visible. */
export function GappedCode({
  code,
  gapTokens,
  selectedGapIndex,
  insertedGapIndex,
  isFinished,
  isDisabled,
  onGapPress,
}: GappedCodeProps): ReactNode {
  const lines = useMemo(() => splitAtGaps(code), [code]);
  const [gapRanges, setGapRanges] = useState<Record<number, HorizontalRange>>({});
  return (
    <AutoScrollCodeView targetRange={gapRanges[selectedGapIndex]}>
      <View className="gap-0.5">
        {lines.map((segments, lineIndex) => (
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
        ))}
      </View>
    </AutoScrollCodeView>
  );
}
