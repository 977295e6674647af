import { useState, type ReactNode } from 'react';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { StatePage } from '@/components/layout/StatePage';
import { usePythonWarmUp } from '@/components/python/usePythonWarmUp';
import { Button } from '@/components/ui/Button';
import { t } from '@/src/i18n/i18n';
import type { PracticeRoundParams, RootScreenProps } from '@/src/navigation/routes';
import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { usePracticeRound } from '@/src/queries/practice';

import { PracticeRound } from './PracticeRound';

interface RoundLoaderProps {
  params: PracticeRoundParams;
  onStartRound: () => void;
}

function RoundLoader({ params, onStartRound }: RoundLoaderProps): ReactNode {
  const navigation = useRootNavigation();
  const roundQuery = usePracticeRound(params);
  if (roundQuery.data?.items.length) {
    const source = params.type === 'review' ? 'review' : 'practice';
    return <PracticeRound round={roundQuery.data} source={source} onStartRound={onStartRound} />;
  }
  return (
    <>
      <StackHeader title={t('practice.title')} />
      <QueryBoundary query={roundQuery}>
        {() => (
          <StatePage
            pose="empty"
            title={t('practice.round.emptyTitle')}
            message={t('practice.round.emptyMessage')}
          >
            <Button
              label={t('practice.round.openPractice')}
              onPress={() => navigation.popTo('Practice')}
            />
          </StatePage>
        )}
      </QueryBoundary>
    </>
  );
}

export function PracticeRoundScreen({ route }: RootScreenProps<'PracticeRound'>): ReactNode {
  const [roundIndex, setRoundIndex] = useState(0);
  usePythonWarmUp();
  return (
    <Screen>
      <RoundLoader
        key={roundIndex}
        params={route.params}
        onStartRound={() => setRoundIndex(roundIndex + 1)}
      />
    </Screen>
  );
}
