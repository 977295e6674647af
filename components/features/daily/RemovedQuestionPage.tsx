import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatePage } from '@/components/layout/StatePage';
import { Button } from '@/components/ui/Button';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';

import { EXTRA_ROUND_PARAMS } from './extraRound';

export function RemovedQuestionPage(): ReactNode {
  const { t } = useTranslation();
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
