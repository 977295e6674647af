import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '@/src/theme/colors';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useShadow } from '@/src/theme/shadows';
import { useColors } from '@/src/theme/ThemeContext';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  filled: { className: '', color: 'onPrimary' },
  outline: { className: 'border border-border bg-surface', color: 'text' },
  soft: { className: 'bg-primary-soft', color: 'primary' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
  ghost: { className: '', color: 'textMuted' },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

const DISABLED_APPEARANCE = { className: 'bg-border', color: 'textMuted' } as const;

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  /** A view has at most one `filled` button. */
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  trailingIcon?: LucideIcon;
  /** Shows a spinner in place of `icon`. The button stays pressable. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  size = 'regular',
  icon,
  isIconFilled,
  trailingIcon,
  isBusy = false,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const glow = useShadow('glow');
  const { className, color } = props.disabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const hasGradient = variant === 'filled' && !props.disabled;
  const isSmall = size === 'small';
  const iconSize = isSmall || isIconFilled ? 17 : 20;
  return (
    <PressableScale aria-label={label} aria-busy={isBusy} {...props}>
      <View className="rounded-full" style={hasGradient && glow}>
        <View
          className={mergeClasses(
            'flex-row items-center justify-center gap-2 overflow-hidden rounded-full px-4 py-1.5',
            // Android clips away every child of a view that loses its borderWidth.
            'border-0',
            isSmall ? 'min-h-11 min-w-[72px]' : 'min-h-[54px] min-w-[88px]',
            className,
          )}
        >
          {hasGradient && <GradientFill />}
          {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
          {icon && !isBusy && (
            <Icon icon={icon} color={color} size={iconSize} isFilled={isIconFilled} />
          )}
          <Text
            variant={isSmall ? 'labelSmall' : 'label'}
            font="bold"
            color={color}
            isScaleLimited
            className="shrink text-center"
          >
            {label}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} color={color} size={iconSize} />}
        </View>
      </View>
    </PressableScale>
  );
}
