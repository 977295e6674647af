import { useState, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useResultScroll } from '@/components/editor/useResultScroll';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import type { PythonRun } from '@/components/python/usePythonRun';
import { mergeChunks } from '@/src/python/chunks';

import { getMarkedLine } from './getMarkedLine';
import { StepDetails } from './StepDetails';
import { TraceCode } from './TraceCode';
import { TraceControls } from './TraceControls';

interface TracePlayerProps {
  code: string;
  /** `undefined` until the run has a result. */
  run: PythonRun | undefined;
  /** Shown under the code until then. */
  notice: ReactNode;
}

export function TracePlayer({ code, run, notice }: TracePlayerProps): ReactNode {
  const result = run?.result;
  const chunks = result ? mergeChunks(run.chunks) : [];
  const [position, setPosition] = useState({ result, stepIndex: 0 });
  const stepIndex = position.result === result ? position.stepIndex : 0;
  const stepCount = result?.steps?.length ?? 0;
  const { scrollViewRef, setViewportHeight, handleResultLayout, enableAutoScroll } =
    useResultScroll();

  function revealError(event: LayoutChangeEvent): void {
    handleResultLayout(event);
    enableAutoScroll();
  }

  return (
    <>
      <TraceCode
        code={code}
        markedLine={getMarkedLine(result?.steps?.[stepIndex], result?.error)}
      />
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        {result ? (
          <StepDetails
            code={code}
            result={result}
            chunks={chunks}
            stepIndex={stepIndex}
            onErrorLayout={revealError}
          />
        ) : (
          notice
        )}
      </ScreenScrollView>
      {stepCount > 1 && (
        <TraceControls
          stepIndex={stepIndex}
          stepCount={stepCount}
          onStepIndexChange={(nextIndex) => setPosition({ result, stepIndex: nextIndex })}
        />
      )}
    </>
  );
}
