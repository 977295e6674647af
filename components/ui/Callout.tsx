import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { scaleWithText } from '@/src/theme/scaleWithText';
import { TONES, type Tone } from '@/src/theme/tones';

import { Icon } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface CalloutProps {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  /** A `TextButton` in the last row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Callout({ title, icon, tone, action, children }: CalloutProps): ReactNode {
  const color = TONES[tone].foreground;
  return (
    <TintedView tone={tone} className="gap-2 rounded-panel p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color={color} size={scaleWithText(18)} />
        <Text role="heading" variant="label" font="bold" color={color} className="flex-1">
          {title}
        </Text>
      </View>
      {children}
      {/* The touch target is taller than its text, so it overlaps the gap and the padding. */}
      {action ? <View className="-mb-2.5 -mt-2">{action}</View> : null}
    </TintedView>
  );
}
