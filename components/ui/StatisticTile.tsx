import type { ReactNode } from 'react';

import { TONES, type Tone } from '@/src/theme/tones';
import { useFontScale } from '@/src/theme/useFontScale';

import { Text } from './Text';
import { TintedView } from './TintedView';

/** Three tiles of this width fit a row at 320 pt. */
const MIN_WIDTH = 80;

interface StatisticTileProps {
  value: string;
  label: string;
  tone: Tone;
}

/** A number over its label. Tiles share the width of a `flex-wrap` row. */
export function StatisticTile({ value, label, tone }: StatisticTileProps): ReactNode {
  const fontScale = useFontScale();
  const color = TONES[tone].foreground;
  return (
    <TintedView
      accessible
      tone={tone}
      className="grow items-center rounded-panel px-1 py-2.5"
      style={{ flexBasis: MIN_WIDTH * fontScale }}
    >
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="badge" font="semibold" color={color} className="text-center">
        {label}
      </Text>
    </TintedView>
  );
}
