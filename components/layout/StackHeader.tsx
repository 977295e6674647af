import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useIsCompactWidth } from '@/src/theme/useIsCompactWidth';

import { HeaderBar } from './HeaderBar';

interface StackHeaderProps {
  /** Without a title, `children` fill the header. */
  title?: string;
  children?: ReactNode;
}

export function StackHeader({ title, children }: StackHeaderProps): ReactNode {
  const navigation = useRootNavigation();
  const isCompact = useIsCompactWidth();
  return (
    <HeaderBar>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      {title !== undefined && (
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          isScaleLimited
          className="flex-1"
        >
          {title}
        </Text>
      )}
      {children}
    </HeaderBar>
  );
}
