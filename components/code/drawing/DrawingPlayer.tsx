import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';

import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/src/i18n/i18n';
import { createTimeline } from '@/src/python/drawing/timeline';
import type { DrawingCommand } from '@/src/python/drawing/types';

import { AnimatedDrawing } from './AnimatedDrawing';
import { DrawingPanel } from './DrawingPanel';

/** New commands can change the scale, which redraws every layer, so they are applied in groups. */
const UPDATE_DELAY_MS = 100;
const MAX_UPDATE_DELAY_MS = 400;

/** Animates the drawing of one run, whose `commands` can still grow. Mount one for each run. */
export const DrawingPlayer = memo(function DrawingPlayer({
  commands,
  isEmbedded,
}: {
  commands: DrawingCommand[];
  isEmbedded?: boolean;
}): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [shownCommands] = useDebounce(commands, UPDATE_DELAY_MS, { maxWait: MAX_UPDATE_DELAY_MS });
  const timeline = useMemo(() => createTimeline(shownCommands), [shownCommands]);
  const [replayCount, setReplayCount] = useState(0);
  const [isSkipped, setIsSkipped] = useState(isMotionReduced);
  const [playedDurationMs, setPlayedDurationMs] = useState(0);

  function restartAnimation(): void {
    setReplayCount(replayCount + 1);
    setIsSkipped(false);
    setPlayedDurationMs(0);
  }

  const hasUnplayedCommands = playedDurationMs < timeline.durationMs || shownCommands !== commands;
  const actions = !isMotionReduced && timeline.durationMs > 0 && (
    <>
      <TextButton icon={RotateCcw} label={t('drawing.replay')} onPress={restartAnimation} />
      {!isSkipped && hasUnplayedCommands && (
        <TextButton
          icon={SkipForward}
          label={t('drawing.skip')}
          onPress={() => setIsSkipped(true)}
        />
      )}
    </>
  );
  return (
    <DrawingPanel timeline={timeline} isEmbedded={isEmbedded} actions={actions}>
      <AnimatedDrawing
        key={replayCount}
        timeline={timeline}
        isSkipped={isSkipped}
        onEnd={setPlayedDurationMs}
      />
    </DrawingPanel>
  );
});
