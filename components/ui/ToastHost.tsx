import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from '@/src/stores/openOverlays';
import { dismissToast, useToastStore } from '@/src/stores/toastStore';
import { HEADER_HEIGHTS } from '@/src/theme/metrics';
import { useShadow } from '@/src/theme/shadows';
import { useColors } from '@/src/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_KINDS = {
  success: { icon: CircleCheck, color: 'primary', durationMs: 2000 },
  error: { icon: CircleAlert, color: 'danger', durationMs: 6000 },
} as const;

interface ToastHostProps {
  /** True for the host of an `Overlay`, which replaces the screen's while the overlay is open. */
  isInOverlay?: boolean;
}

/** Shows the current toast under the header, clear of its controls. Touches pass through it. */
export function ToastHost({ isInOverlay = false }: ToastHostProps): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const isCovered = useOverlayStore(({ queue }) => !isInOverlay && queue.length > 0);
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const shadow = useShadow('floating');

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(dismissToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast || isCovered) return null;
  const { icon, color } = TOAST_KINDS[toast.kind];
  return (
    <View
      className="pointer-events-none absolute inset-x-5 items-center"
      style={{ top: insets.top + HEADER_HEIGHTS[isInOverlay ? 'sheet' : 'screen'] }}
    >
      <Animated.View entering={FadeInUp.duration(180)} style={{ maxWidth: '100%' }}>
        <View
          accessible
          role="alert"
          className="min-h-12 max-w-[480px] flex-row items-center gap-2.5 rounded-3xl border bg-surface px-4 py-2.5"
          style={[shadow, { borderColor: colors[color] }]}
        >
          <Icon icon={icon} color={color} />
          <Text variant="labelSmall" font="semibold" isScaleLimited className="shrink">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
