import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColors } from '@/src/theme/ThemeContext';

interface SpinnerProps extends Pick<ActivityIndicatorProps, 'size' | 'style'> {
  /** Hides the spinner from screen readers, for use beside a text that states the status. */
  isDecorative?: boolean;
}

export function Spinner({ isDecorative = false, ...props }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const color = useColors().primaryGraphic;
  const accessibilityProps = isDecorative
    ? { 'aria-hidden': true }
    : { accessible: true, accessibilityLabel: t('common.loading') };
  return <ActivityIndicator color={color} {...accessibilityProps} {...props} />;
}
