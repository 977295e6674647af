import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { getNodeText, type MarkdownNode } from '@/src/content/parseMarkdown';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useCharacterWidth } from '@/src/theme/useCharacterWidth';

import { InlineNodes } from './InlineMarkdown';

/** The size of inline code in a cell, rounded up. Other text is narrower on average. */
const CODE_FONT_SIZE = 13;
const CELL_GAP = 10;
const ROW_PADDING = 12;

/** A column fits its longest word, which cannot wrap. Longer texts get more of the free space. */
function getColumnStyle(
  rows: MarkdownNode[],
  columnIndex: number,
  characterWidth: number,
): { flexBasis: number; flexGrow: number } {
  const texts = rows.flatMap((row) => row.children[columnIndex] ?? []).map(getNodeText);
  const maxWordLength = Math.max(
    ...texts.flatMap((text) => text.split(' ')).map((word) => word.length),
  );
  return {
    // The extra character allows for a word of wide or bold letters.
    flexBasis: (maxWordLength + 1) * characterWidth,
    flexGrow: Math.max(...texts.map((text) => text.length)) - maxWordLength + 1,
  };
}

/** Fills the available width, and scrolls sideways when its words need more. */
export function MarkdownTable({ node }: { node: MarkdownNode }): ReactNode {
  const characterWidth = useCharacterWidth(CODE_FONT_SIZE);
  const rows = node.children.flatMap((rowGroup) => rowGroup.children);
  const columnStyles = (rows[0]?.children ?? []).map((_, columnIndex) =>
    getColumnStyle(rows, columnIndex, characterWidth),
  );
  const minWidth = columnStyles.reduce(
    (width, { flexBasis }) => width + flexBasis + CELL_GAP,
    2 * ROW_PADDING - CELL_GAP,
  );
  return (
    <View className="overflow-hidden rounded-panel border border-border">
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        contentContainerStyle={{ width: '100%', minWidth, flexDirection: 'column' }}
      >
        {rows.map((row, rowIndex) => (
          <View
            accessible
            key={rowIndex}
            className={mergeClasses(
              'flex-row border-border py-2.5',
              rowIndex === 0 ? 'bg-surface-muted' : 'border-t bg-surface',
            )}
            style={{ gap: CELL_GAP, paddingHorizontal: ROW_PADDING }}
          >
            {row.children.map((cell, columnIndex) => (
              <InlineNodes
                key={columnIndex}
                nodes={cell.children}
                variant={rowIndex === 0 ? 'labelSmall' : 'bodySmall'}
                style={columnStyles[columnIndex]}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
