import { useEffect, useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ErrorPage, LoadingPage } from '@/components/layout/StatePage';
import type { Test } from '@/src/content/types';
import { t } from '@/src/i18n/i18n';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useOpenAttempt, useTestStatus } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

import { AttemptQuestions } from './AttemptQuestions';

function AttemptPage({ test }: { test: Test }): ReactNode {
  const { attemptInProgress } = useTestStatus(test);
  const { mutate: openAttempt, isSuccess, isError } = useOpenAttempt();

  // Submit and Discard end the attempt. Its last state stays visible while the screen closes.
  const [attempt, setAttempt] = useState(attemptInProgress);
  if (attemptInProgress && attemptInProgress !== attempt) setAttempt(attemptInProgress);

  useEffect(() => openAttempt(test), [openAttempt, test]);

  if (isError) {
    return (
      <>
        <StackHeader title={t('tests.name', { order: test.order })} />
        <ErrorPage textKey="tests.openFailed" onRetry={() => openAttempt(test)} />
      </>
    );
  }
  if (isSuccess && attempt) return <AttemptQuestions test={test} attempt={attempt} />;
  return <LoadingPage />;
}

export function TestAttemptScreen({ route }: RootScreenProps<'TestAttempt'>): ReactNode {
  const test = useCatalog().getTest(route.params.testId);
  return (
    <Screen>
      <AttemptPage key={test.id} test={test} />
    </Screen>
  );
}
