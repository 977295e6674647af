import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { t } from '@/src/i18n/i18n';

export function PassedBadge(): ReactNode {
  return <Badge icon={Trophy} tone="warning" label={t('tests.passed')} />;
}
