import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/layout/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import type { RootScreenProps } from '@/src/navigation/routes';
import { useOpenAttempt, useTestStatus } from '@/src/queries/testAttempts';
import { useCatalog } from '@/src/services/useCatalog';

import { AttemptQuestions } from './AttemptQuestions';

export function TestAttemptScreen({ route }: RootScreenProps<'TestAttempt'>): ReactNode {
  const { t } = useTranslation();
  const test = useCatalog().getTest(route.params.testId);
  const { attemptInProgress } = useTestStatus(test);
  const { mutate: openAttempt, isSuccess, isError, variables: openedTest } = useOpenAttempt();
  const isOpen = isSuccess && openedTest === test;

  // Submit and Discard end the attempt. Its last state stays visible while the screen closes.
  const [attempt, setAttempt] = useState(attemptInProgress);
  if (attemptInProgress && attemptInProgress !== attempt) setAttempt(attemptInProgress);

  useEffect(() => openAttempt(test), [openAttempt, test]);

  return (
    <Screen>
      {isError && <StackHeader title={t('tests.name', { order: test.order })} />}
      <QueryBoundary
        query={{ data: isOpen ? attempt : undefined, isError, refetch: () => openAttempt(test) }}
      >
        {(openedAttempt) => <AttemptQuestions test={test} attempt={openedAttempt} />}
      </QueryBoundary>
    </Screen>
  );
}
