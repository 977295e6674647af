import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { CodePanel } from '@/components/code/CodePanel';
import { diffOutput } from '@/components/code/diffOutput';
import { describeDrawingDifference } from '@/components/code/drawing/describeDrawingDifference';
import { DrawingComparison } from '@/components/code/drawing/DrawingComparison';
import { MarkedOutputText } from '@/components/code/MarkedOutputText';
import { OutputComparison } from '@/components/code/OutputComparison';
import { InlineMarkdown } from '@/components/markdown/InlineMarkdown';
import { Text } from '@/components/ui/Text';
import { t } from '@/src/i18n/i18n';
import { hasTimedOut, type CaseFailure } from '@/src/python/grading';
import { useIsShortWindow } from '@/src/theme/useIsShortWindow';

import { CaseFieldList, LabelledRow } from './CaseFieldList';
import { formatAsRepr, listActualFields, listExpectedFields, listInputFields } from './caseFields';

/** A longer value needs the card's whole width. */
const MAX_INLINE_VALUE_LENGTH = 14;

function TextComparison(
  props: Pick<
    ComponentProps<typeof OutputComparison>,
    'expectedOutput' | 'actualOutput' | 'actualLabel'
  >,
): ReactNode {
  return (
    // The negative margin offsets the card padding.
    <CodePanel className="-mx-2">
      <OutputComparison
        hasDivider={false}
        expectedLabel={t('exercises.result.expected')}
        {...props}
      />
    </CodePanel>
  );
}

function ValueRow({
  label,
  ...props
}: ComponentProps<typeof MarkedOutputText> & { label: string }): ReactNode {
  return (
    <LabelledRow label={label}>
      {/* The negative margins offset the padding of the scroll view. */}
      <View className="-mx-3.5 -mb-3.5 flex-1">
        <MarkedOutputText {...props} />
      </View>
    </LabelledRow>
  );
}

function ValueComparison({
  expectedValue,
  actualValue,
}: Record<'expectedValue' | 'actualValue', string>): ReactNode {
  const actualLabel = t('exercises.result.actualValue');
  if (Math.max(expectedValue.length, actualValue.length) > MAX_INLINE_VALUE_LENGTH) {
    return (
      <TextComparison
        expectedOutput={expectedValue}
        actualOutput={actualValue}
        actualLabel={actualLabel}
      />
    );
  }
  const { expected, actual } = diffOutput(expectedValue, actualValue);
  return (
    <>
      <ValueRow label={t('exercises.result.expected')} output={expected} differenceKind="missing" />
      <ValueRow label={actualLabel} output={actual} differenceKind="unexpected" />
    </>
  );
}

/** For a case that ran to its end. */
function ResultComparison({ caseIndex, exerciseCase, caseResult }: CaseFailure): ReactNode {
  const isShortWindow = useIsShortWindow();
  const { expectedOutput, expectedValue, expectedDrawing } = exerciseCase;
  const { actualOutput, actualValue = '', drawing = [], drawingDifference } = caseResult;
  return (
    <>
      {expectedValue !== undefined && (
        <ValueComparison expectedValue={formatAsRepr(expectedValue)} actualValue={actualValue} />
      )}
      {expectedOutput !== undefined && (
        <TextComparison
          expectedOutput={expectedOutput}
          actualOutput={actualOutput}
          actualLabel={t('exercises.result.actualOutput')}
        />
      )}
      {/* The pictures of the first case are above the editor, which is off screen in a short window. */}
      {expectedDrawing && (caseIndex > 0 || isShortWindow) && (
        <DrawingComparison
          expectedDrawing={expectedDrawing}
          drawing={drawing}
          difference={drawingDifference}
        />
      )}
      {drawingDifference && (
        <Text variant="bodySmall">{describeDrawingDifference(drawingDifference)}</Text>
      )}
    </>
  );
}

/** What a failed case tried and expected, and what the program gave. */
export function FailedCase({ failure }: { failure: CaseFailure }): ReactNode {
  const { exerciseCase, caseResult } = failure;
  const { description, expectedError } = exerciseCase;
  if (description !== undefined) {
    return (
      <InlineMarkdown
        variant="bodySmall"
        source={t('exercises.result.construct', { description })}
      />
    );
  }

  const isComparable = !caseResult.error && !caseResult.missingVariable && !expectedError;
  return (
    <View className="gap-1.5">
      <CaseFieldList
        fields={listInputFields(exerciseCase)}
        testCodeLabel={t('exercises.result.testCode')}
      />
      {isComparable ? (
        <ResultComparison {...failure} />
      ) : (
        <CaseFieldList
          fields={[
            ...listExpectedFields(exerciseCase),
            ...listActualFields(exerciseCase, caseResult),
          ]}
        />
      )}
      {hasTimedOut(caseResult) && (
        <Text variant="labelSmall" color="danger">
          {t('run.status.timeout')}
        </Text>
      )}
    </View>
  );
}
