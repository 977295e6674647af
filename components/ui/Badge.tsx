import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { scaleWithText } from '@/src/theme/scaleWithText';
import { TONES, type Tone } from '@/src/theme/tones';
import { BAR_MAX_FONT_SCALE } from '@/src/theme/typography';

import { Icon } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  /** For a badge in a bar. */
  isScaleLimited?: boolean;
}

export function Badge({ label, tone, icon, isScaleLimited }: BadgeProps): ReactNode {
  const color = TONES[tone].foreground;
  const maxFontScale = isScaleLimited ? BAR_MAX_FONT_SCALE : undefined;
  return (
    <TintedView
      tone={tone}
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
    >
      {icon && (
        <Icon icon={icon} color={color} size={scaleWithText(13, maxFontScale)} strokeWidth={2.4} />
      )}
      <Text variant="badge" color={color} isScaleLimited={isScaleLimited} className="shrink">
        {label}
      </Text>
    </TintedView>
  );
}
