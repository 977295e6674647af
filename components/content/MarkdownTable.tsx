import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getNodeText, type MarkdownNode } from '@/src/content/parseMarkdown';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { InlineNodes } from './InlineMarkdown';

const CELL_PADDING_IN_CHARACTERS = 3;

/** Returns a column's share of the width. Its longest word counts most, since words cannot wrap. */
function getColumnWeight(rows: MarkdownNode[], columnIndex: number): number {
  const texts = rows.flatMap((row) => row.children[columnIndex] ?? []).map(getNodeText);
  const maxWordLength = Math.max(
    ...texts.flatMap((text) => text.split(' ')).map((word) => word.length),
  );
  const maxTextLength = Math.max(...texts.map((text) => text.length));
  return maxWordLength + (maxTextLength - maxWordLength) / 4 + CELL_PADDING_IN_CHARACTERS;
}

export function MarkdownTable({ node }: { node: MarkdownNode }): ReactNode {
  const rows = node.children.flatMap((rowGroup) => rowGroup.children);
  const columnWeights = rows[0]?.children.map((_, columnIndex) =>
    getColumnWeight(rows, columnIndex),
  );
  return (
    <View className="overflow-hidden rounded-panel border border-border">
      {rows.map((row, rowIndex) => (
        <View
          accessible
          key={rowIndex}
          className={mergeClasses(
            'flex-row gap-2.5 border-border px-3.5 py-2.5',
            rowIndex === 0 ? 'bg-surface-muted' : 'border-t bg-surface',
          )}
        >
          {row.children.map((cell, columnIndex) => (
            <InlineNodes
              key={columnIndex}
              nodes={cell.children}
              variant={rowIndex === 0 ? 'labelSmall' : 'bodySmall'}
              style={{ flex: columnWeights?.[columnIndex] }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
