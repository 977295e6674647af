import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';
import { useShadow } from '@/src/theme/shadows';

/** Appears without a tap, so it floats over the top of its parent and causes no layout shift. */
export function NewDayBanner({ onPress }: { onPress: () => void }): ReactNode {
  const shadow = useShadow('floating');
  const title = t('daily.newDay.title');
  const action = t('daily.newDay.showToday');
  useAnnouncement(title);
  return (
    <View className="absolute inset-x-0 top-0 z-20">
      <Column>
        <PressableScale aria-label={`${title}, ${action}`} pressedScale={0.98} onPress={onPress}>
          <View
            className="min-h-11 flex-row items-center gap-3 rounded-panel bg-text px-4 py-1.5"
            style={shadow}
          >
            <Icon icon={Sunrise} color="background" />
            <View className="flex-1">
              <Text variant="labelSmall" font="bold" color="background" isScaleLimited>
                {title}
              </Text>
              <Text variant="caption" color="background" isScaleLimited>
                {action}
              </Text>
            </View>
            <Icon icon={ArrowRight} color="background" />
          </View>
        </PressableScale>
      </Column>
    </View>
  );
}
