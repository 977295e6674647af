import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { getFrameAtTime } from '@/src/python/drawing/frame';
import type { Timeline } from '@/src/python/drawing/timeline';

import { LayeredDrawing } from './LayeredDrawing';

/** A longer animation is sped up to take this long. */
const MAX_PLAYBACK_MS = 4_000;

interface AnimatedDrawingProps {
  timeline: Timeline;
  /** Shows the end at once. */
  isSkipped: boolean;
  /** Called when the animation has reached the end of a timeline of `durationMs`. */
  onEnd: (durationMs: number) => void;
}

/** Plays `timeline` from its start, and continues when it grows. */
export function AnimatedDrawing({ timeline, isSkipped, onEnd }: AnimatedDrawingProps): ReactNode {
  const { durationMs } = timeline;
  const [timeMs, setTimeMs] = useState(0);
  const getTimeMs = useEffectEvent(() => timeMs);

  useEffect(() => {
    if (isSkipped) return;
    const initialTimeMs = getTimeMs();
    const rate = Math.max(1, (durationMs - initialTimeMs) / MAX_PLAYBACK_MS);
    const startedAt = performance.now();
    let requestId = requestAnimationFrame(showNextFrame);

    function showNextFrame(): void {
      const elapsedMs = performance.now() - startedAt;
      const nextTimeMs = Math.min(durationMs, initialTimeMs + elapsedMs * rate);
      setTimeMs(nextTimeMs);
      if (nextTimeMs < durationMs) requestId = requestAnimationFrame(showNextFrame);
      else onEnd(durationMs);
    }
    return () => cancelAnimationFrame(requestId);
  }, [durationMs, isSkipped, onEnd]);

  const frame = getFrameAtTime(timeline, isSkipped ? durationMs : timeMs);
  return <LayeredDrawing timeline={timeline} frame={frame} />;
}
