import { useEffect, type ReactNode } from 'react';

import { useRootNavigation } from '@/src/navigation/useRootNavigation';
import { useAttemptResult } from '@/src/queries/testAttempts';

/** Replaces the route with TestResult once its query has settled, so that it shows no spinner. */
export function ResultRedirect({ attemptId }: { attemptId: string }): ReactNode {
  const navigation = useRootNavigation();
  const { isPending } = useAttemptResult(attemptId);
  useEffect(() => {
    if (!isPending) navigation.replace('TestResult', { attemptId, isNewResult: true });
  }, [isPending, navigation, attemptId]);
  return null;
}
