import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Connector } from '@/src/domain/trace/memoryDiagram';
import { useColors } from '@/src/theme/ThemeContext';

import {
  ARROW_LENGTH,
  ARROWHEAD_LENGTH,
  CONNECTOR_SPACING,
  NAME_GAP,
  STROKE_WIDTH,
} from './metrics';

function Stroke({
  width,
  height,
  path,
}: {
  width: number;
  height: number;
  path: string;
}): ReactNode {
  const { primaryGraphic } = useColors();
  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height}>
        <Path
          d={path}
          fill="none"
          stroke={primaryGraphic}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** The part of an arrow that fills the free width of a row. */
export function HorizontalLine(): ReactNode {
  return <View className="grow bg-primary-graphic" style={{ height: STROKE_WIDTH }} />;
}

interface MergingArrowProps {
  nameCount: number;
  nameHeight: number;
  hasHead: boolean;
}

/** Curves from a column of names to the middle of its right side. */
export function MergingArrow({ nameCount, nameHeight, hasHead }: MergingArrowProps): ReactNode {
  const height = nameCount * (nameHeight + NAME_GAP) - NAME_GAP;
  const endX = hasHead ? ARROW_LENGTH - 3 : ARROW_LENGTH;
  const endY = height / 2;
  const curves = Array.from({ length: nameCount }, (_, index) => {
    const startY = index * (nameHeight + NAME_GAP) + nameHeight / 2;
    return `M0 ${startY}C10 ${startY} 4 ${endY} 15 ${endY}H${endX}`;
  });
  const head = hasHead ? 'm-5 -4.5l5 4.5l-5 4.5' : '';
  return <Stroke width={ARROW_LENGTH} height={height} path={curves.join('') + head} />;
}

export function DownArrow(): ReactNode {
  return <Stroke width={12} height={18} path="M6 2V15m-4.5 -5l4.5 5l4.5 -5" />;
}

export function LeftArrowhead(): ReactNode {
  return <Stroke width={ARROWHEAD_LENGTH} height={12} path="M10 6H3m5 -4.5l-5 4.5l5 4.5" />;
}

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
