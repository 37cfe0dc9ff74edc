import type { Clock } from '@/core/services/platform';

export interface TestClock extends Clock {
  /** The `delayMs` of every `waitFor` call, in order. */
  requestedDelaysMs: number[];
  setCurrentTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
}

/** Returns a clock that moves only when told to. `waitFor` advances it and resolves without a real delay. */
export function createTestClock(initialTime: Date | string = '2026-06-17T14:30:00Z'): TestClock {
  let currentTimeMs = new Date(initialTime).getTime();
  const requestedDelaysMs: number[] = [];

  return {
    requestedDelaysMs,
    getCurrentTime: () => new Date(currentTimeMs),
    setCurrentTime(time) {
      currentTimeMs = new Date(time).getTime();
    },
    advanceTime(durationMs) {
      currentTimeMs += durationMs;
    },
    async waitFor(delayMs, signal) {
      requestedDelaysMs.push(delayMs);
      const endTimeMs = currentTimeMs + delayMs;
      await new Promise((resolve) => setTimeout(resolve, 0));
      // Concurrent waits overlap instead of adding up.
      if (!signal?.aborted) currentTimeMs = Math.max(currentTimeMs, endTimeMs);
    },
  };
}
