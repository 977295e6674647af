import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface TextButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon: LucideIcon;
  color?: ColorToken;
  /** Shows only the icon, with a touch target that extends into the gaps beside it. */
  isLabelHidden?: boolean;
}

/** A borderless action inside a card or panel. */
export function TextButton({
  label,
  icon,
  color = 'primary',
  isLabelHidden = false,
  className,
  ...props
}: TextButtonProps): ReactNode {
  return (
    <PressableScale
      aria-label={label}
      className={mergeClasses('max-w-full self-start', isLabelHidden && '-mx-2', className)}
      {...props}
    >
      <View
        className={mergeClasses(
          'min-h-11 min-w-11 flex-row items-center gap-1.5',
          isLabelHidden && 'justify-center',
          props.disabled && 'opacity-40',
        )}
      >
        <Icon icon={icon} color={color} size={16} />
        {!isLabelHidden && (
          <Text variant="caption" font="bold" color={color} isScaleLimited className="shrink">
            {label}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}
