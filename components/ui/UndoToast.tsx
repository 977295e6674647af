import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/src/i18n/i18n';
import { SCREEN_GAP } from '@/src/theme/metrics';
import { useShadow } from '@/src/theme/shadows';

import { PassThroughView } from './PassThroughView';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const UNDO_TIMEOUT_MS = 10_000;

interface UndoToastProps {
  message: string;
  onUndo: () => void;
  /** Called UNDO_TIMEOUT_MS after the mount. */
  onTimeout: () => void;
}

/** Renders at the bottom of its screen, outside `ToastHost`, so no other toast replaces it. */
export function UndoToast({ message, onUndo, onTimeout }: UndoToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const shadow = useShadow('floating');
  useAnnouncement(message);

  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleTimeout(), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <PassThroughView
      className="absolute inset-x-5 items-center"
      style={{ bottom: insets.bottom + SCREEN_GAP }}
    >
      <Animated.View entering={FadeInDown.duration(180)} style={{ width: '100%', maxWidth: 480 }}>
        <View className="flex-row items-center rounded-card bg-text pl-[22px]" style={shadow}>
          <Text
            role="alert"
            variant="labelSmall"
            font="medium"
            color="background"
            numberOfLines={2}
            isScaleLimited
            className="my-2 flex-1"
          >
            {message}
          </Text>
          <PressableScale className="min-h-[54px] justify-center px-[22px]" onPress={onUndo}>
            <Text variant="labelSmall" color="background" isScaleLimited>
              {t('common.undo')}
            </Text>
          </PressableScale>
        </View>
      </Animated.View>
    </PassThroughView>
  );
}
