import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { isPassingScore } from '@/src/domain/testAttempts';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useSubmittedAttempt } from '@/src/queries/testAttempts';

import { AttemptReview } from './AttemptReview';

export function TestResultScreen({ route, navigation }: RootScreenProps<'TestResult'>): ReactNode {
  const { t } = useTranslation();
  const { attemptId, isNewResult = false } = route.params;
  const query = useSubmittedAttempt(attemptId);
  return (
    <Screen hasHeaderGradient>
      {(!isNewResult || query.isError) && <StackHeader title={t('tests.result.reviewTitle')} />}
      <QueryBoundary query={query}>
        {(attempt) => (
          <>
            <AttemptReview attempt={attempt} isNewResult={isNewResult} />
            <ScreenFooter>
              <Button
                variant="outline"
                icon={RotateCcw}
                label={t('tests.actions.retake')}
                onPress={() => navigation.replace('TestAttempt', { testId: attempt.testId })}
              />
              <Button
                label={t('tests.result.backToTests')}
                className="flex-1"
                onPress={() => navigation.popTo('Tabs', { screen: 'TestsTab' })}
              />
            </ScreenFooter>
            {isNewResult && isPassingScore(attempt.score) && <Confetti />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
