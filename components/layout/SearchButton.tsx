import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

export function SearchButton(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
