import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
