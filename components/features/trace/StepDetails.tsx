import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { DrawingPanel } from '@/components/code/drawing/DrawingPanel';
import { OutputPanel } from '@/components/code/OutputPanel';
import { ErrorHintCard } from '@/components/python/ErrorHintCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { t } from '@/src/i18n/i18n';
import { createTimeline } from '@/src/python/drawing/timeline';
import { getRunError } from '@/src/python/errors';
import type { OutputChunk, RunResult } from '@/src/python/types';

import { MemoryCard } from './memory/MemoryCard';
import { listNarrations } from './narration/listNarrations';
import { NarrationCard } from './narration/NarrationCard';
import { getStepOutput } from './stepOutput';

interface StepDetailsProps {
  code: string;
  result: RunResult;
  /** The whole output of the run. */
  chunks: OutputChunk[];
  stepIndex: number;
  /** The `onLayout` of an error's narration and hint together. */
  onErrorLayout: (event: LayoutChangeEvent) => void;
}

export function StepDetails({
  code,
  result,
  chunks,
  stepIndex,
  onErrorLayout,
}: StepDetailsProps): ReactNode {
  const timeline = result.drawing && createTimeline(result.drawing);
  const { steps = [] } = result;
  const step = steps[stepIndex];
  const isLastStep = stepIndex >= steps.length - 1;
  const error = !result.wasMostlyAsleep && getRunError(result);
  const output = getStepOutput(result, chunks, stepIndex);
  const narrations = listNarrations({ code, result, stepIndex, printedText: output.printedText });
  useAnnouncement(
    narrations.map(({ title, detail }) => `${title}. ${stripInlineMarkdown(detail)}`).join(' '),
  );
  const narrationCards = narrations.map((narration, index) => (
    <NarrationCard key={index} {...narration} />
  ));

  return (
    <>
      {timeline && (
        <DrawingPanel size="compact" timeline={timeline} commandCount={step?.drawingLength ?? 0} />
      )}
      {isLastStep && error ? (
        <View className="gap-3" onLayout={onErrorLayout}>
          {narrationCards}
          <ErrorHintCard error={error} code={code} />
        </View>
      ) : (
        narrationCards
      )}
      {step && (
        <>
          <SectionLabel label={t('trace.memory.title')} />
          <MemoryCard step={step} previousStep={steps[stepIndex - 1]} />
        </>
      )}
      <OutputPanel
        label={t('trace.output.title')}
        chunks={output.chunks}
        error={isLastStep ? result.error : undefined}
      >
        {output.chunks.length === 0 && (
          <Text variant="bodySmall" color="textMuted">
            {t('trace.output.empty')}
          </Text>
        )}
      </OutputPanel>
    </>
  );
}
