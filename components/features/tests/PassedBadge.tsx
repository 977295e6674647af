import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function PassedBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge icon={Trophy} tone="warning" label={t('tests.passed')} />;
}
