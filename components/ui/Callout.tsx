import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/src/theme/tones';

import { Icon } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface CalloutProps {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  children?: ReactNode;
}

export function Callout({ title, icon, tone, children }: CalloutProps): ReactNode {
  const color = TONES[tone].foreground;
  return (
    <TintedView tone={tone} className="gap-2 rounded-panel p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color={color} size={18} />
        <Text role="heading" variant="label" font="bold" color={color} className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </TintedView>
  );
}
