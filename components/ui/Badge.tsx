import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { TONES, type Tone } from '@/src/theme/tones';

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
  return (
    <TintedView
      tone={tone}
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
    >
      {icon && <Icon icon={icon} color={color} size={13} strokeWidth={2.4} />}
      <Text variant="badge" color={color} isScaleLimited={isScaleLimited} className="shrink">
        {label}
      </Text>
    </TintedView>
  );
}
