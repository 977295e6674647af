import type { ReactNode } from 'react';

import { OutputPanel } from '@/components/code/OutputPanel';
import { Badge } from '@/components/ui/Badge';
import type { ExerciseCase } from '@/src/content/exerciseTypes';
import { t } from '@/src/i18n/i18n';
import type { CaseResult, OutputChunk } from '@/src/python/types';

import { getPrintedText } from './caseFields';

interface CaseOutputProps {
  cases: ExerciseCase[];
  caseResults: CaseResult[];
  caseIndex: number;
}

/** All that the program printed in one case, and the traceback if that failed it. */
export function CaseOutput({ cases, caseResults, caseIndex }: CaseOutputProps): ReactNode {
  const exerciseCase = cases[caseIndex];
  const caseResult = caseResults[caseIndex];
  if (!exerciseCase || !caseResult) return null;

  const printedText = getPrintedText(exerciseCase, caseResult);
  const { error, traceback = '' } = caseResult.passed ? {} : caseResult;
  if (printedText === '' && traceback === '') return null;

  const chunks: OutputChunk[] = [
    { stream: 'stdout', text: printedText },
    { stream: 'stderr', text: traceback },
  ];
  const lineNumber = error?.lineNumber;
  return (
    <OutputPanel
      label={
        printedText
          ? t('exercises.result.output', { count: cases.length, number: caseIndex + 1 })
          : t('exercises.result.error')
      }
      chunks={chunks.filter(({ text }) => text !== '')}
      error={traceback ? error : undefined}
      badge={
        lineNumber ? <Badge tone="danger" label={t('run.errorOnLine', { lineNumber })} /> : null
      }
    />
  );
}
