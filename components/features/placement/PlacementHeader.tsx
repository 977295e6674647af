import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { HeaderBar } from '@/components/layout/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MAX_PLACEMENT_QUESTION_COUNT } from '@/src/domain/placement';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

export function PlacementHeader({ answeredCount }: { answeredCount: number }): ReactNode {
  const navigation = useRootNavigation();
  return (
    <HeaderBar>
      <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      <ProgressBar
        value={answeredCount}
        maxValue={MAX_PLACEMENT_QUESTION_COUNT}
        label={t('placement.title')}
        className="h-3 flex-1"
      />
    </HeaderBar>
  );
}
