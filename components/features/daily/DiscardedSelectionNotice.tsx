import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/src/i18n/i18n';

export function DiscardedSelectionNotice(): ReactNode {
  const title = t('daily.newDay.title');
  useAnnouncement(title);
  return (
    <Callout icon={Sunrise} tone="info" title={title}>
      <Text variant="bodySmall">{t('daily.newDay.discardedSelection')}</Text>
    </Callout>
  );
}
