import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCallout } from '@/components/python/HintCallout';
import type { OrderingProblem } from '@/src/domain/lineOrdering';

export function describeOrderingProblem(t: TFunction, problem: OrderingProblem): string {
  return problem.kind === 'missing'
    ? t('exercises.lines.problems.missing', { count: problem.lineCount })
    : t(`exercises.lines.problems.${problem.kind}`, { lineNumber: problem.lineIndex + 1 });
}

/** Replaces the hint for an error, which would advise on typing. */
export function OrderingHint({ problem }: { problem: OrderingProblem }): ReactNode {
  const { t } = useTranslation();
  return <HintCallout title={t('run.hintTitle')} text={describeOrderingProblem(t, problem)} />;
}
