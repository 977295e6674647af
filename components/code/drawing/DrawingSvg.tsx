import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import type { Bounds, Label, PictureElement } from '@/src/python/drawing/types';

const TEXT_ANCHORS = { 0: 'start', 0.5: 'middle', 1: 'end' } as const;

/** iOS has no generic family names. */
const IOS_FONT_FAMILIES = {
  'sans-serif': 'Arial',
  serif: 'Times New Roman',
  monospace: 'Courier New',
};

function LabelText({ text, x, y, alignment, fill, ...font }: Label): ReactNode {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={TEXT_ANCHORS[alignment]}
      fill={fill ?? 'none'}
      fontFamily={Platform.OS === 'ios' ? IOS_FONT_FAMILIES[font.fontFamily] : font.fontFamily}
      fontSize={font.fontSize}
      fontWeight={font.isBold ? 'bold' : 'normal'}
      fontStyle={font.isItalic ? 'italic' : 'normal'}
    >
      {/* SVG collapses ordinary spaces. */}
      {text.replaceAll(' ', '\u00a0')}
    </SvgText>
  );
}

const SvgElement = memo(function SvgElement(element: PictureElement): ReactNode {
  if (element.kind === 'text') return <LabelText {...element.label} />;
  return (
    <Path
      d={element.pathData}
      fill={element.fill ?? 'none'}
      fillRule="evenodd"
      stroke={element.stroke ?? 'none'}
      strokeWidth={element.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface DrawingSvgProps {
  bounds: Bounds;
  /** An element that keeps its index and its values is not rendered again. */
  elements: (PictureElement | undefined)[];
}

/** A transparent layer that fits `bounds` into its parent. */
export function DrawingSvg({ bounds, elements }: DrawingSvgProps): ReactNode {
  const { left, top, right, bottom } = bounds;
  return (
    // Hit testing would compute the outline of every path at each touch.
    <View style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${right - left} ${bottom - top}`}>
        {elements.map((element, index) => element && <SvgElement key={index} {...element} />)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
