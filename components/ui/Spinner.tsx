import type { ReactNode } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { t } from '@/src/i18n/i18n';
import { useColors } from '@/src/theme/ThemeContext';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** Hides the spinner from screen readers, for use beside a text that states the status. */
  isDecorative?: boolean;
}

export function Spinner({ isDecorative = false, ...props }: SpinnerProps): ReactNode {
  const color = useColors().primaryGraphic;
  const accessibilityProps = isDecorative
    ? { 'aria-hidden': true }
    : { accessible: true, accessibilityLabel: t('common.loading') };
  return <ActivityIndicator color={color} {...accessibilityProps} {...props} />;
}
