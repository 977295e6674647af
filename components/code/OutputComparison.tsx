import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { mergeClasses } from '@/src/theme/mergeClasses';

import { CodeSection } from './CodeSection';
import { CodeText } from './CodeText';
import { diffOutput, type MarkedOutput } from './diffOutput';
import { MarkedOutputText } from './MarkedOutputText';

interface OutputComparisonProps {
  expectedLabel: string;
  expectedOutput: string;
  actualLabel: string;
  actualOutput: string;
  /** The last line of the traceback that followed actualOutput. */
  errorSummary?: string;
  /** False at the start of a `CodePanel`. */
  hasDivider?: boolean;
}

/** Two sections of a `CodePanel`: the expected and the actual output, with differences marked. */
export function OutputComparison({
  expectedLabel,
  expectedOutput,
  actualLabel,
  actualOutput,
  errorSummary,
  hasDivider,
}: OutputComparisonProps): ReactNode {
  const { expected, actual } = diffOutput(expectedOutput, actualOutput);
  const hasOutput = actual.lineCount > 0;

  function formatLabel(label: string, { lineCount }: MarkedOutput): string {
    if (!hasOutput || expected.lineCount === actual.lineCount) return label;
    return t('code.comparison.labelWithLineCount', { label, count: lineCount });
  }

  return (
    <>
      <CodeSection label={formatLabel(expectedLabel, expected)} hasDivider={hasDivider}>
        <MarkedOutputText output={expected} differenceKind="missing" />
      </CodeSection>
      <CodeSection label={formatLabel(actualLabel, actual)}>
        {hasOutput && <MarkedOutputText output={actual} differenceKind="unexpected" />}
        {errorSummary !== undefined && (
          <CodeText color="danger" className={mergeClasses('px-3.5 pb-3.5', hasOutput && '-mt-3')}>
            {errorSummary}
          </CodeText>
        )}
        {!hasOutput && errorSummary === undefined && (
          <Text variant="bodySmall" font="italic" color="textMuted" className="px-3.5 pb-3.5">
            {t('code.comparison.empty')}
          </Text>
        )}
      </CodeSection>
    </>
  );
}
