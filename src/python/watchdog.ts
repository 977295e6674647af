import { setActiveTimeout } from './activeTimeout';

interface Deadline {
  durationMs: number;
  onTimeout: () => void;
}

interface Watchdog {
  /** Replaces the current deadline. */
  setDeadline: (deadline: Deadline | null) => void;
  /** A paused deadline starts again with its whole duration. */
  setPaused: (isPaused: boolean) => void;
}

export function createWatchdog(): Watchdog {
  let deadline: Deadline | null = null;
  let isPaused = false;
  let cancelTimeout: (() => void) | undefined;

  function restartTimeout(): void {
    cancelTimeout?.();
    if (!deadline || isPaused) return;
    cancelTimeout = setActiveTimeout(deadline.onTimeout, deadline.durationMs);
  }

  return {
    setDeadline: (nextDeadline) => {
      deadline = nextDeadline;
      restartTimeout();
    },
    setPaused: (nextIsPaused) => {
      isPaused = nextIsPaused;
      restartTimeout();
    },
  };
}
