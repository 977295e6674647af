import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CodeSpans } from '@/components/code/CodeText';
import { StaticDrawing } from '@/components/code/drawing/StaticDrawing';
import { Text } from '@/components/ui/Text';
import { highlightPython } from '@/src/content/highlightPython';
import type { ProgramSummary } from '@/src/editor/programs';
import { useThumbnail } from '@/src/queries/programThumbnails';

const LINE_COUNT = 4;

/** Wider than the tile, so that a line is clipped without an ellipsis. */
const LINE_STYLE = { width: 120, fontSize: 7, lineHeight: 11 };

function CodeThumbnail({ code }: { code: string }): ReactNode {
  return highlightPython(code.replaceAll('    ', '  '))
    .filter((spans) => spans.some(({ text }) => text.trim()))
    .slice(0, LINE_COUNT)
    .map((spans, index) => (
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
    ));
}

/** Has its own query, so that only the pictures of rendered rows are in memory. */
function DrawingThumbnail({ programId }: { programId: string }): ReactNode {
  const { data: picture } = useThumbnail(programId);
  return picture && <StaticDrawing picture={picture} />;
}

export function ProgramThumbnail({ program }: { program: ProgramSummary }): ReactNode {
  return (
    <View
      aria-hidden
      className="h-16 w-16 justify-center overflow-hidden rounded-tile border border-border bg-code-background"
    >
      {program.hasDrawing ? (
        <DrawingThumbnail programId={program.id} />
      ) : (
        <CodeThumbnail code={program.codePrefix} />
      )}
    </View>
  );
}
