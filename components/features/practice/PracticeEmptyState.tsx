import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatePage } from '@/components/layout/StatePage';
import { Button } from '@/components/ui/Button';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

export function PracticeEmptyState({
  daysUntilNextDue,
}: {
  daysUntilNextDue: number | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasCards = daysUntilNextDue !== undefined;
  return (
    <StatePage
      pose={hasCards ? 'success' : 'empty'}
      title={t(hasCards ? 'practice.empty.caughtUpTitle' : 'practice.empty.title')}
      message={
        hasCards ? t('practice.nextDue', { count: daysUntilNextDue }) : t('practice.empty.message')
      }
    >
      <Button label={t('practice.empty.action')} onPress={() => navigation.popTo('Tabs')} />
    </StatePage>
  );
}
