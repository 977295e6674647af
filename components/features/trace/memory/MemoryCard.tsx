import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DEFAULT_SETTINGS } from '@/src/domain/settings';
import type { TraceStep } from '@/src/python/trace/types';
import { useSettings } from '@/src/queries/settings';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '@/src/theme/metrics';
import { useFontScale } from '@/src/theme/useFontScale';

import { ConnectorRow } from './ConnectorRow';
import { describeRow } from './describeRow';
import { HeadingRow } from './HeadingRow';
import { CONNECTOR_SPACING, estimateNamesWidth, getUnusedWidth } from './metrics';
import { CodeScaleContext } from './textScale';
import { TagContext } from './TypeLabel';
import { useMemoryDiagram } from './useMemoryDiagram';
import { ValueRowView } from './ValueRowView';

/** The padding and border of the card, on one side. */
const CARD_INSET = 13;

/** A name wider than this share of a row does not widen the column of the others. */
const MAX_NAME_COLUMN_RATIO = 0.4;

interface MemoryCardProps {
  step: TraceStep;
  previousStep: TraceStep | undefined;
}

export function MemoryCard({ step, previousStep }: MemoryCardProps): ReactNode {
  const { width } = useWindowDimensions();
  const codeScale = useSettings().codeFontSize / DEFAULT_SETTINGS.codeFontSize;
  const textScale = codeScale * useFontScale();
  const diagram = useMemoryDiagram(step, previousStep);
  const { rows, connectors } = diagram;

  const cardWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_GUTTER;
  const rowWidth = cardWidth - 2 * CARD_INSET - connectors.length * CONNECTOR_SPACING;
  const nameWidths = rows
    .map((row) => (row.type === 'value' ? estimateNamesWidth(row.names, textScale) : 0))
    .filter((nameWidth) => nameWidth <= rowWidth * MAX_NAME_COLUMN_RATIO);
  const nameColumnWidth = Math.max(getUnusedWidth(rowWidth, textScale), ...nameWidths);

  return (
    <Card className="p-3">
      <CodeScaleContext value={codeScale}>
        <TagContext value={diagram.tagsById}>
          {rows.map((row, rowIndex) =>
            row.type === 'value' ? (
              <View key={rowIndex} accessible role="img" aria-label={describeRow(row, diagram)}>
                <ValueRowView
                  row={row}
                  rowIndex={rowIndex}
                  connectors={connectors}
                  rowWidth={rowWidth}
                  nameColumnWidth={nameColumnWidth}
                />
              </View>
            ) : (
              <ConnectorRow key={rowIndex} connectors={connectors} rowIndex={rowIndex}>
                <View className={rowIndex === 0 ? 'py-1' : 'pb-1 pt-3'}>
                  <HeadingRow row={row} />
                </View>
              </ConnectorRow>
            ),
          )}
        </TagContext>
      </CodeScaleContext>
    </Card>
  );
}
