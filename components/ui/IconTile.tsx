import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { TONES, type Tone } from '@/src/theme/tones';
import { useIsLargeText } from '@/src/theme/useIsLargeText';

import { Icon } from './Icon';
import { TintedView } from './TintedView';

/** Decorative, so it renders nothing when large system text needs the width. */
export function IconTile({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return null;
  return (
    <TintedView tone={tone} className="h-11 w-11 items-center justify-center rounded-tile">
      <Icon icon={icon} color={TONES[tone].foreground} size={22} />
    </TintedView>
  );
}
