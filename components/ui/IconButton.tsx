import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/src/theme/mergeClasses';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const VARIANT_CLASSES = {
  outline: 'h-12 w-12 rounded-full border border-border bg-surface',
  tile: 'h-11 w-11 rounded-tile bg-surface-muted',
  plain: 'h-11 w-11',
};

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANT_CLASSES;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <PressableScale aria-label={label} pressedScale={0.9} {...props}>
      <View
        className={mergeClasses(
          'items-center justify-center',
          VARIANT_CLASSES[variant],
          props.disabled && 'opacity-40',
        )}
      >
        <Icon icon={icon} size={22} color={variant === 'outline' ? 'text' : 'textMuted'} />
      </View>
    </PressableScale>
  );
}
