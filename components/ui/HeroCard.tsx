import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShadow } from '@/src/theme/shadows';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Mascot, type MascotPose } from './Mascot';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  hero: { shadowName: 'glow', actionColor: 'onHeroButton' },
  review: { shadowName: 'card', actionColor: 'reviewGradientEnd' },
} as const;

interface HeroCardProps {
  variant?: keyof typeof VARIANTS;
  overline: string;
  title: string;
  detail: string;
  actionLabel: string;
  pose?: MascotPose;
  onPress: () => void;
}

/** The whole card is one button; the white pill only shows what a tap does. */
export function HeroCard({
  variant = 'hero',
  overline,
  title,
  detail,
  actionLabel,
  pose = 'default',
  onPress,
}: HeroCardProps): ReactNode {
  const { shadowName, actionColor } = VARIANTS[variant];
  const shadow = useShadow(shadowName);
  const mascotSize = useIsCompactWidth() ? 84 : 124;
  return (
    <PressableScale
      aria-label={`${actionLabel}: ${title}, ${detail}`}
      pressedScale={0.98}
      onPress={onPress}
    >
      <View className="rounded-hero" style={shadow}>
        <View className="overflow-hidden rounded-hero p-[22px]">
          <GradientFill name={variant} />
          <View className="absolute -bottom-28 -right-24 h-[290px] w-[290px] rounded-full bg-on-hero/5" />
          <View className="absolute -bottom-16 -right-14 h-[200px] w-[200px] rounded-full bg-on-hero/10" />
          <View className="absolute bottom-1.5 right-2">
            <Mascot pose={pose} size={mascotSize} />
          </View>
          <Text variant="overline" color="onHero">
            {overline}
          </Text>
          <Text
            variant="title"
            color="onHero"
            className="mt-1.5"
            style={{ marginRight: mascotSize - 44 }}
          >
            {title}
          </Text>
          <Text
            variant="labelSmall"
            font="medium"
            color="onHero"
            className="mt-1"
            style={{ marginRight: mascotSize - 20 }}
          >
            {detail}
          </Text>
          <View className="mt-5 min-h-12 flex-row items-center gap-2 self-start rounded-full bg-on-hero px-[18px]">
            <Icon icon={Play} color={actionColor} size={15} isFilled />
            <Text variant="label" font="bold" color={actionColor} isScaleLimited>
              {actionLabel}
            </Text>
          </View>
        </View>
      </View>
    </PressableScale>
  );
}
