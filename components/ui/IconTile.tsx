import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { TONES, type Tone } from '@/src/theme/tones';

import { Icon } from './Icon';
import { TintedView } from './TintedView';

export function IconTile({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  return (
    <TintedView tone={tone} className="h-11 w-11 items-center justify-center rounded-tile">
      <Icon icon={icon} color={TONES[tone].foreground} size={22} />
    </TintedView>
  );
}
