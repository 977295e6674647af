import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { Confetti } from '@/components/ui/Confetti';
import { useIsCounting } from '@/components/ui/countUp';
import { isPassingScore } from '@/src/domain/testAttempts';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useAttemptResult } from '@/src/queries/testAttempts';

import { AttemptReview } from './AttemptReview';
import { RetakeButton } from './RetakeButton';

/** Mounts when the score's count ends, so that its views do not delay the result. */
function DelayedConfetti(): ReactNode {
  const isCounting = useIsCounting(true);
  return isCounting ? null : <Confetti />;
}

export function TestResultScreen({ route, navigation }: RootScreenProps<'TestResult'>): ReactNode {
  const { attemptId, isNewResult = false } = route.params;
  const query = useAttemptResult(attemptId);
  return (
    <Screen hasHeaderGradient>
      {(!isNewResult || query.isError) && <StackHeader title={t('tests.result.reviewTitle')} />}
      <QueryBoundary query={query}>
        {({ attempt, isBestScore }) => (
          <>
            <AttemptReview attempt={attempt} isBestScore={isBestScore} isNewResult={isNewResult} />
            <ScreenFooter>
              <RetakeButton testId={attempt.testId} />
              <Button
                label={t('tests.result.backToTests')}
                className="flex-1"
                onPress={() => navigation.popTo('Tabs', { screen: 'TestsTab' })}
              />
            </ScreenFooter>
            {isNewResult && isPassingScore(attempt.score) && <DelayedConfetti />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
