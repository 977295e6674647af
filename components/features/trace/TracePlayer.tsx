import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { DrawingPanel } from '@/components/code/drawing/DrawingPanel';
import { OutputPanel } from '@/components/code/OutputPanel';
import { useResultScroll } from '@/components/editor/useResultScroll';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ErrorHintCard } from '@/components/python/ErrorHintCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { stripInlineMarkdown } from '@/src/content/parseMarkdown';
import { mergeChunks } from '@/src/python/chunks';
import { createTimeline } from '@/src/python/drawing/timeline';
import { getRunError } from '@/src/python/errors';
import type { OutputChunk, RunResult } from '@/src/python/types';

import { getMarkedLine } from './getMarkedLine';
import { MemoryCard } from './memory/MemoryCard';
import { listNarrations } from './narration/listNarrations';
import { NarrationCard } from './narration/NarrationCard';
import { getStepOutput } from './stepOutput';
import { TraceCode } from './TraceCode';
import { TraceControls } from './TraceControls';

interface TracePlayerProps {
  code: string;
  result: RunResult;
  /** The whole output of the run. */
  chunks: OutputChunk[];
}

export function TracePlayer({ code, result, chunks }: TracePlayerProps): ReactNode {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const { scrollViewRef, setViewportHeight, handleResultLayout, enableAutoScroll } =
    useResultScroll();
  const mergedChunks = useMemo(() => mergeChunks(chunks), [chunks]);
  const timeline = useMemo(() => result.drawing && createTimeline(result.drawing), [result]);

  const { steps = [] } = result;
  const step = steps[stepIndex];
  const isLastStep = stepIndex >= steps.length - 1;
  const error = getRunError(result);
  const output = getStepOutput(result, mergedChunks, stepIndex);
  const narrations = listNarrations({ code, result, stepIndex, printedText: output.printedText });
  useAnnouncement(
    narrations.map(({ title, detail }) => `${title}. ${stripInlineMarkdown(detail)}`).join(' '),
  );

  function revealHint(event: LayoutChangeEvent): void {
    handleResultLayout(event);
    enableAutoScroll();
  }

  return (
    <>
      <TraceCode code={code} markedLine={getMarkedLine(step, result.error)} />
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        {timeline && (
          <DrawingPanel
            size="compact"
            timeline={timeline}
            commandCount={step?.drawingLength ?? 0}
          />
        )}
        {narrations.map((narration, index) => (
          <NarrationCard key={index} {...narration} />
        ))}
        {isLastStep && error && (
          <View onLayout={revealHint}>
            <ErrorHintCard error={error} code={code} />
          </View>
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
      </ScreenScrollView>
      {steps.length > 1 && (
        <TraceControls
          stepIndex={stepIndex}
          stepCount={steps.length}
          onStepIndexChange={setStepIndex}
        />
      )}
    </>
  );
}
