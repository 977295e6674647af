import type { ReactNode } from 'react';

import { HintCallout } from '@/components/python/HintCallout';
import { LineQuote } from '@/components/python/LineQuote';
import type { OrderingProblem } from '@/src/domain/lineOrdering';
import { t } from '@/src/i18n/i18n';

export function describeOrderingProblem(problem: OrderingProblem): string {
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
  return (
    <HintCallout
      title={t('run.hintTitle')}
      quote={<OrderingLineQuote {...props} />}
      text={describeOrderingProblem(props.problem)}
    />
  );
}
