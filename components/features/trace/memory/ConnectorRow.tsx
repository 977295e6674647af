import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Connector } from '@/src/python/trace/memoryDiagram';

import { CONNECTOR_SPACING, STROKE_WIDTH } from './metrics';

const VERTICAL_STYLE: ViewStyle = { top: 0, bottom: 0 };
const SOURCE_STYLE: ViewStyle = {
  top: '50%',
  bottom: 0,
  marginTop: -STROKE_WIDTH / 2,
  borderTopWidth: STROKE_WIDTH,
  borderTopRightRadius: CONNECTOR_SPACING,
};
const TARGET_STYLE: ViewStyle = {
  top: 0,
  bottom: '50%',
  marginBottom: -STROKE_WIDTH / 2,
  borderBottomWidth: STROKE_WIDTH,
  borderBottomRightRadius: CONNECTOR_SPACING,
};

interface ConnectorRowProps {
  connectors: Connector[];
  rowIndex: number;
  /** True for the names above a value, which connectors only pass. */
  isAboveValue?: boolean;
  children: ReactNode;
}

/** Draws `children` beside their row's segments of the `connectors`. */
export function ConnectorRow({
  connectors,
  rowIndex,
  isAboveValue = false,
  children,
}: ConnectorRowProps): ReactNode {
  const segmentStyles = connectors.flatMap(({ sourceRowIndexes, targetRowIndex }, index) => {
    const styles: ViewStyle[] = [];
    if (!isAboveValue && sourceRowIndexes.includes(rowIndex)) styles.push(SOURCE_STYLE);
    if (!isAboveValue && rowIndex === targetRowIndex) styles.push(TARGET_STYLE);
    else if (sourceRowIndexes[0] < rowIndex && rowIndex <= targetRowIndex)
      styles.push(VERTICAL_STYLE);
    return styles.map((style) => ({
      ...style,
      width: (index + 1) * CONNECTOR_SPACING,
      borderRightWidth: STROKE_WIDTH,
    }));
  });
  return (
    <View className="flex-row">
      <View className="flex-1">{children}</View>
      <View style={{ width: connectors.length * CONNECTOR_SPACING }}>
        {segmentStyles.map((style, index) => (
          <View key={index} className="absolute left-0 border-primary-graphic" style={style} />
        ))}
      </View>
    </View>
  );
}
