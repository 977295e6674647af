import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeSpans } from '@/components/code/CodeText';
import { Text } from '@/components/ui/Text';
import { highlightPython } from '@/src/content/highlightPython';
import type { ProgramSummary } from '@/src/editor/programs';

const LINE_COUNT = 4;

/** Wider than the tile, so that a line is clipped without an ellipsis. */
const LINE_STYLE = { width: 120, fontSize: 7, lineHeight: 11 };

export function ProgramThumbnail({ program }: { program: ProgramSummary }): ReactNode {
  const lines = highlightPython(program.codePrefix.replaceAll('    ', '  '))
    .filter((spans) => spans.some(({ text }) => text.trim()))
    .slice(0, LINE_COUNT);
  return (
    <View
      aria-hidden
      className="h-16 w-16 justify-center overflow-hidden rounded-tile border border-border bg-code-background"
    >
      {lines.map((spans, index) => (
        <Text
          key={index}
          font="mono"
          color="codeText"
          allowFontScaling={false}
          numberOfLines={1}
          className="ml-2"
          style={LINE_STYLE}
        >
          <CodeSpans spans={spans} />
        </Text>
      ))}
    </View>
  );
}
