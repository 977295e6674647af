import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/src/theme/ThemeContext';

import { ARROW_LENGTH, ARROWHEAD_LENGTH, NAME_GAP, STROKE_WIDTH } from './metrics';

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
