import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import type { Connector, NameNode, ValueRow } from '@/src/python/trace/memoryDiagram';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { DownArrow, HorizontalLine, LeftArrowhead, MergingArrow } from './arrows';
import { ConnectorRow } from './ConnectorRow';
import { DiagramText } from './DiagramText';
import {
  ARROW_LENGTH,
  ARROWHEAD_LENGTH,
  estimateNamesWidth,
  estimateValueWidth,
  getNameHeight,
  NAME_GAP,
} from './metrics';
import { useTextScale } from './textScale';
import { ValueBox } from './ValueBox';

function NamePill({ name, height }: { name: NameNode; height: number }): ReactNode {
  return (
    <View
      className={mergeClasses(
        'min-w-11 max-w-full flex-row items-center justify-center rounded-full border-2 px-2',
        name.isResult ? 'border-accent-soft bg-accent-soft' : 'border-info-soft bg-info-soft',
        name.isChanged && !name.isResult && 'border-streak-graphic',
      )}
      style={{ minHeight: height }}
    >
      <DiagramText font="monoBold" color={name.isResult ? 'accent' : 'info'}>
        {name.text}
      </DiagramText>
    </View>
  );
}

interface ValueRowViewProps {
  row: ValueRow;
  rowIndex: number;
  connectors: Connector[];
  rowWidth: number;
  /** The width that aligns the values of all rows, where they have the space. */
  nameColumnWidth: number;
}

/** Names with an arrow to their value, which is beside them if it fits and otherwise below. */
export function ValueRowView({
  row: { names, value },
  rowIndex,
  connectors,
  rowWidth,
  nameColumnWidth,
}: ValueRowViewProps): ReactNode {
  const textScale = useTextScale();
  const nameHeight = getNameHeight(textScale);
  const isSource = connectors.some(({ sourceRowIndexes }) => sourceRowIndexes.includes(rowIndex));
  const isTarget = connectors.some(({ targetRowIndex }) => targetRowIndex === rowIndex);
  const arrowsWidth = ARROW_LENGTH + (isTarget ? ARROWHEAD_LENGTH : 0);
  const freeWidth = rowWidth - arrowsWidth - estimateValueWidth(value, textScale);
  const isStacked =
    estimateNamesWidth(names, textScale) > (isSource ? rowWidth - ARROW_LENGTH : freeWidth);

  return (
    <>
      {isStacked && (
        <ConnectorRow connectors={connectors} rowIndex={rowIndex} isAboveValue>
          <View className="-mb-1 flex-row items-end gap-1.5 pt-1">
            {names.map((name) => (
              <View key={name.text} className="shrink items-center">
                <NamePill name={name} height={nameHeight} />
                <DownArrow />
              </View>
            ))}
          </View>
        </ConnectorRow>
      )}
      <ConnectorRow connectors={connectors} rowIndex={rowIndex}>
        <View className="flex-row items-center py-1">
          {!isStacked && names.length > 0 && (
            <>
              <View
                style={{
                  gap: NAME_GAP,
                  minWidth: Math.min(nameColumnWidth, Math.max(freeWidth, 0)),
                }}
              >
                {names.map((name) => (
                  <View key={name.text} className="flex-row items-center">
                    <NamePill name={name} height={nameHeight} />
                    <HorizontalLine />
                  </View>
                ))}
              </View>
              <MergingArrow nameCount={names.length} nameHeight={nameHeight} hasHead={!isSource} />
            </>
          )}
          {isSource ? (
            <Text variant="caption" color="primary" numberOfLines={1} className="shrink px-1.5">
              {t('trace.memory.sameObject', { typeName: value.typeName })}
            </Text>
          ) : (
            <ValueBox node={value} isChanged={value.type === 'scalar' && names[0]?.isChanged} />
          )}
          {isTarget && <LeftArrowhead />}
          {(isSource || isTarget) && <HorizontalLine />}
        </View>
      </ConnectorRow>
    </>
  );
}
