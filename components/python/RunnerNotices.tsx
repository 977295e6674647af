import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';

export function PreparingNotice(): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Spinner isDecorative size="small" />
      <Text variant="bodySmall" color="textMuted" className="flex-1">
        {t('run.preparing')}
      </Text>
    </View>
  );
}

export function StartFailureNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  useAnnouncement(t('run.startFailed.title'));
  return (
    <Callout title={t('run.startFailed.title')} icon={TriangleAlert} tone="danger">
      <Text variant="bodySmall">{t('run.startFailed.message')}</Text>
      <Button
        variant="outline"
        size="small"
        icon={RotateCcw}
        label={t('run.retry')}
        className="self-start"
        onPress={onRetry}
      />
    </Callout>
  );
}
