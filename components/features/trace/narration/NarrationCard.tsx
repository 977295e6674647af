import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Terminal from 'lucide-react-native/icons/terminal';
import type { ReactNode } from 'react';

import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Callout } from '@/components/ui/Callout';
import type { Tone } from '@/src/theme/tones';

import type { Narration } from './narration';

const APPEARANCES: Record<Narration['kind'], { icon: LucideIcon; tone: Tone }> = {
  progress: { icon: Footprints, tone: 'info' },
  change: { icon: Pencil, tone: 'streak' },
  output: { icon: Terminal, tone: 'info' },
  enter: { icon: CornerDownRight, tone: 'accent' },
  leave: { icon: CornerUpLeft, tone: 'accent' },
  pause: { icon: Pause, tone: 'accent' },
  error: { icon: CircleAlert, tone: 'danger' },
  limit: { icon: Hourglass, tone: 'warning' },
  finish: { icon: CircleCheck, tone: 'primary' },
};

export function NarrationCard({ kind, title, detail }: Narration): ReactNode {
  return (
    <Callout title={title} {...APPEARANCES[kind]}>
      {detail !== '' && <InlineMarkdown variant="bodySmall" source={detail} />}
    </Callout>
  );
}
