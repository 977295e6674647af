import type { ReactNode } from 'react';

import { StatePage } from '@/components/layout/StatePage';
import { Button } from '@/components/ui/Button';
import { t } from '@/src/i18n/i18n';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

import { EXTRA_ROUND_PARAMS } from './extraRound';

export function RemovedQuestionPage(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <StatePage pose="success" {...t('daily.removedQuestion', { returnObjects: true })}>
      <Button
        label={t('daily.practice.title')}
        onPress={() => navigation.navigate('PracticeRound', EXTRA_ROUND_PARAMS)}
      />
    </StatePage>
  );
}
