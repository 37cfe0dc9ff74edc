import type { Clock } from '@/core/services/platform';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  waitFor: (delayMs, signal) =>
    new Promise((resolve) => {
      function endWait(): void {
        clearTimeout(timeoutId);
        signal?.removeEventListener('abort', endWait);
        resolve();
      }
      const timeoutId = setTimeout(endWait, delayMs);
      signal?.addEventListener('abort', endWait);
      if (signal?.aborted) endWait();
    }),
};
