import { useState } from 'react';

/** Rejects a write whose input can be data that Reset progress has deleted. */
export class StaleWriteError extends Error {}

let resetCount = 0;

export function recordReset(): void {
  resetCount += 1;
}

/** Returns a function that throws when progress has been reset since the caller mounted. */
export function useStaleWriteCheck(): () => void {
  const [resetCountAtMount] = useState(resetCount);
  return () => {
    if (resetCount !== resetCountAtMount) {
      throw new StaleWriteError(
        `Cannot write after a reset: resetCount is ${resetCount}, and was ${resetCountAtMount} at mount`,
      );
    }
  };
}
