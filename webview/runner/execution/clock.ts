/** Times are microseconds since the epoch. */
export interface Clock {
  /** Returns the next recorded reading or, after the last of them, the current time. */
  readTime: () => number;
  getLastTime: () => number;
  /** True while recorded readings remain. */
  isReplaying: () => boolean;
  /** Returns the encoded new readings since the previous call. */
  takeNewReadings: () => number[];
}

/**
 * Readings are encoded as pairs: the increase over the previous reading, and how many consecutive
 * readings have that value. A loop that polls the clock thus adds one pair for each tick of it.
 */
export function createClock(recordedReadings: number[]): Clock {
  let recordedIndex = 0;
  let repeatCount = 0;
  let lastTime = 0;
  let newReadings: number[] = [];
  let timeOrigin = (Date.now() - performance.now()) * 1000;

  function isReplaying(): boolean {
    return repeatCount > 0 || recordedIndex < recordedReadings.length;
  }

  function replayReading(): void {
    if (repeatCount === 0) {
      lastTime += recordedReadings[recordedIndex++] ?? 0;
      repeatCount = recordedReadings[recordedIndex++] ?? 1;
    }
    repeatCount--;
  }

  function recordReading(): void {
    const elapsedTime = performance.now() * 1000;
    // The device clock may have been set back since the recorded readings.
    timeOrigin = Math.max(timeOrigin, lastTime - elapsedTime);
    const increase = Math.round(timeOrigin + elapsedTime) - lastTime;
    if (increase === 0 && newReadings.length > 0) newReadings.push((newReadings.pop() ?? 0) + 1);
    else newReadings.push(increase, 1);
    lastTime += increase;
  }

  return {
    isReplaying,
    getLastTime: () => lastTime,
    readTime: () => {
      if (isReplaying()) replayReading();
      else recordReading();
      return lastTime;
    },
    takeNewReadings: () => {
      const readings = newReadings;
      newReadings = [];
      return readings;
    },
  };
}
