import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintCallout } from '@/components/python/HintCallout';
import { LineQuote } from '@/components/python/LineQuote';
import type { OrderingProblem } from '@/src/domain/lineOrdering';

export function describeOrderingProblem(t: TFunction, problem: OrderingProblem): string {
  return problem.kind === 'missing'
    ? t('exercises.lines.problems.missing', { count: problem.lineCount })
    : t(`exercises.lines.problems.${problem.kind}`, { lineNumber: problem.lineIndex + 1 });
}

interface OrderingHintProps {
  problem: OrderingProblem;
  code: string;
  onShowLine: (lineNumber: number) => void;
}

/** The line that `problem` names, if there is one. */
export function OrderingLineQuote({ problem, ...quoteProps }: OrderingHintProps): ReactNode {
  return (
    problem.kind !== 'missing' && <LineQuote lineNumber={problem.lineIndex + 1} {...quoteProps} />
  );
}

/** Replaces the hint for an error, which would advise on typing. */
export function OrderingHint(props: OrderingHintProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HintCallout
      title={t('run.hintTitle')}
      quote={<OrderingLineQuote {...props} />}
      text={describeOrderingProblem(t, props.problem)}
    />
  );
}
